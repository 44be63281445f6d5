import { Divider } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import FailureText from '@/components/common/FailureText';
import Notice from '@/components/common/Notice';
import { hasPosition } from '@/engine/places/spots';
import { wallReadingOf } from '@/engine/cost/sessionCost';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useAction from '@/hooks/common/useAction';
import LeaveOutButton from '@/screens/Counting/LeaveOutButton';
import * as show from '@/utils/wording/format';
import SessionCost from './SessionCost';

const overridesBefore = reviews =>
  reviews
    .map(
      review =>
        `You typed ${show.dollars(review.overrideCents)} for ${show.dateTime(review.overriddenStartedAt)}.`,
    )
    .join('\n');

export default function SessionDetails({ session, onEdit, onLeftOut }) {
  const edits = useCostEdits();
  const { perform, failure } = useAction();
  return (
    <>
      <SessionCost session={session} />
      {session.reviews.length > 0 && (
        <Notice
          icon="flag-outline"
          detail={overridesBefore(session.reviews)}
          actions={{
            [`Confirm ${show.dollars(session.costCents)}`]: () =>
              perform(() => edits.confirmCost(session)),
          }}
        >
          This took the place of charging that you had edited. Is its cost
          right?
        </Notice>
      )}
      <Divider />
      <FactLine label="Place" value={session.placeName} />
      <FactLine label="Started" value={show.dateTime(session.startedAt)} />
      <FactLine label="Duration" value={show.duration(session)} />
      <FactLine label="Battery" value={show.batteryChange(session)} />
      <FactLine
        label="Energy added"
        value={show.energy(session.energyAddedKwh)}
      />
      {wallReadingOf(session) > 0 && (
        <FactLine
          label="From the wall"
          value={show.energy(session.energyUsedKwh)}
        />
      )}
      <FailureText>{failure}</FailureText>
      <ActionButton onPress={() => onEdit('override')}>
        Override cost
      </ActionButton>
      {session.overrideCents !== null && (
        <ActionButton
          mode="outlined"
          onPress={() => perform(() => edits.removeOverride(session))}
        >
          Remove override
        </ActionButton>
      )}
      {hasPosition(session) ? (
        <ActionButton mode="outlined" onPress={() => onEdit('rate')}>
          {session.mayBeHome ? 'Set home rate' : 'Set a rate here'}
        </ActionButton>
      ) : (
        <Caption>
          Tessie sent no position for this session, so it cannot take a rate.
        </Caption>
      )}
      <LeaveOutButton
        kind="session"
        record={{ vin: session.vin, id: session.id }}
        onDone={onLeftOut}
      />
    </>
  );
}
