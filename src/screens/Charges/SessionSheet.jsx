import { useState } from 'react';
import EmptyState from '@/components/common/EmptyState';
import WhenRead from '@/components/common/WhenRead';
import Sheet from '@/components/layout/Sheet';
import { useSession } from '@/hooks/charges/useCharges';
import useJustLeftOut from '@/hooks/common/useJustLeftOut';
import LeftOutNotice from '@/screens/Counting/LeftOutNotice';
import RateEditor from '@/screens/Places/RateEditor';
import OverrideForm from './OverrideForm';
import SessionDetails from './SessionDetails';

const titleOf = (view, session) =>
  ({
    details: 'Charging session',
    override: 'Override the cost',
    rate: `Rate at ${session?.placeName}`,
  })[view];

export default function SessionSheet({ sessionKey, onClose }) {
  const read = useSession(sessionKey);
  const [chosenView, setView] = useState('details');
  const view = read.data ? chosenView : 'details';
  const showDetails = () => setView('details');
  const [leftOut, setLeftOut] = useJustLeftOut(() => Boolean(read.data));

  function draw(session) {
    if (leftOut) {
      return <LeftOutNotice kind="session" record={leftOut} />;
    }
    if (!session) {
      return (
        <EmptyState
          icon="call-merge"
          title="This session no longer counts"
          advice="“How this was worked out”, on the Savings tab, says why."
        />
      );
    }
    return {
      details: (
        <SessionDetails
          session={session}
          onEdit={setView}
          onLeftOut={() => setLeftOut(session)}
        />
      ),
      override: <OverrideForm session={session} onDone={showDetails} />,
      rate: (
        <RateEditor
          placeId={session.placeId}
          draft={session.rate ?? { firstDay: null }}
          onDone={showDetails}
        />
      ),
    }[view];
  }

  return (
    <Sheet
      title={titleOf(view, read.data)}
      hasForm={view !== 'details'}
      onClose={onClose}
    >
      <WhenRead read={read}>{draw}</WhenRead>
    </Sheet>
  );
}
