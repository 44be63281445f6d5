import { useNavigation } from '@react-navigation/native';
import Notice from '@/components/common/Notice';
import { BLOCKER_REASONS } from '@/config/wording';
import { useRetryActions, useSyncStatus } from '@/hooks/sync/useSync';

/** Why a report has dashes, and what to do. A refused key shows above every tab instead. */
export default function BlockerNotice({ blocker }) {
  const navigation = useNavigation();
  const { fuelProblem } = useSyncStatus();
  const retry = useRetryActions();
  const actions = {
    'no-key': { 'Add key': () => navigation.navigate('Keys') },
    'no-prices': retry,
    'outside-us': { 'Pick region': () => navigation.navigate('FuelRegion') },
    'history-loading': retry,
  }[blocker];

  if (actions) {
    return (
      <Notice
        icon="gas-station-outline"
        actions={actions}
        detail={blocker === 'no-prices' && fuelProblem?.message}
      >
        {BLOCKER_REASONS[blocker]}
      </Notice>
    );
  }
  // Being offline has its own banner, and the stored prices serve meanwhile.
  return blocker === null && fuelProblem && fuelProblem.kind !== 'offline' ? (
    <Notice
      icon="gas-station-outline"
      actions={retry}
      detail={fuelProblem.message}
    >
      Using stored pump prices.
    </Notice>
  ) : null;
}
