import { useState } from 'react';
import EmptyState from '@/components/common/EmptyState';
import WhenRead from '@/components/common/WhenRead';
import Sheet from '@/components/layout/Sheet';
import { useSession } from '@/hooks/charges/useCharges';
import OverrideForm from './OverrideForm';
import RateForm from './RateForm';
import SessionDetails from './SessionDetails';

const VIEWS = {
  details: { title: 'Charging session', Body: SessionDetails },
  override: { title: 'Override the cost', Body: OverrideForm },
  rate: { title: 'Home rate for this place', Body: RateForm },
};

export default function SessionSheet({ sessionKey, onClose }) {
  const read = useSession(sessionKey);
  const [view, setView] = useState('details');
  const { title, Body } = VIEWS[view];
  return (
    <Sheet title={title} hasForm={view !== 'details'} onClose={onClose}>
      <WhenRead read={read}>
        {session =>
          session ? (
            <Body
              session={session}
              onEdit={setView}
              onDone={() => setView('details')}
            />
          ) : (
            <EmptyState
              icon="call-merge"
              title="Tessie merged or split this session"
              advice="The one that took its place is in the list."
            />
          )
        }
      </WhenRead>
    </Sheet>
  );
}
