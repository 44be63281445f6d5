import { useNavigation } from '@react-navigation/native';
import Caption from '@/components/common/Caption';
import Notice from '@/components/common/Notice';
import { BLOCKER_REASONS } from '@/config/wording';
import useStatusNotice from '@/hooks/sync/useStatusNotice';
import { useRetryActions, useSyncStatus } from '@/hooks/sync/useSync';

const ICON = 'gas-station-outline';

// The notice above every tab gives the cause and the next step of these.
const IN_BRIEF = {
  'key-refused': 'Savings need a working EIA key.',
  'history-loading': BLOCKER_REASONS['history-loading'],
};

/** Why a report has dashes, and what to do, unless the notice above says that. */
export default function BlockerNotice({ blocker }) {
  const navigation = useNavigation();
  const { fuelProblem, problem, running, isConnected } = useSyncStatus();
  const retry = useRetryActions();
  const quiet = Boolean(useStatusNotice());
  const syncIsExplained = running || !isConnected || Boolean(problem);

  if (blocker in IN_BRIEF) {
    return <Caption>{IN_BRIEF[blocker]}</Caption>;
  }
  if (blocker === 'no-prices' && syncIsExplained) {
    return (
      <Caption>
        {running && isConnected
          ? 'Loading pump prices.'
          : BLOCKER_REASONS[blocker]}
      </Caption>
    );
  }
  if (blocker !== null) {
    const actions = {
      'no-key': { 'Add key': () => navigation.navigate('Keys') },
      'no-prices': retry,
      'outside-us': { 'Pick region': () => navigation.navigate('FuelRegion') },
    };
    return (
      <Notice
        icon={ICON}
        quiet={quiet}
        actions={actions[blocker]}
        detail={blocker === 'no-prices' && fuelProblem?.message}
      >
        {BLOCKER_REASONS[blocker]}
      </Notice>
    );
  }
  return fuelProblem && !syncIsExplained ? (
    <Notice
      icon={ICON}
      quiet={quiet}
      actions={retry}
      detail={fuelProblem.message}
    >
      Using stored pump prices.
    </Notice>
  ) : null;
}
