import { useNavigation } from '@react-navigation/native';
import Caption from '@/components/common/Caption';
import Notice from '@/components/common/Notice';
import { BLOCKER_REASONS } from '@/config/wording';
import useStatusNotice from '@/hooks/sync/useStatusNotice';
import { useRetryActions, useSyncStatus } from '@/hooks/sync/useSync';

const ICON = 'gas-station-outline';

/** Why a report has dashes, and what to do, unless the notice above says that. */
export default function BlockerNotice({ blocker }) {
  const navigation = useNavigation();
  const { fuelProblem, problem, running, isConnected } = useSyncStatus();
  const retry = useRetryActions();
  const above = useStatusNotice();
  const quiet = Boolean(above);
  // One car's failure says nothing about pump prices.
  const syncIsExplained = running || !isConnected || problem?.vin === null;

  if (blocker === 'history-loading') {
    return <Caption>{BLOCKER_REASONS[blocker]}</Caption>;
  }
  if (blocker === 'key-refused' && above?.actions?.['Check key']) {
    return <Caption>Savings need a working EIA key.</Caption>;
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
    const openKeys = () => navigation.navigate('Keys');
    const actions = {
      'no-key': { 'Add key': openKeys },
      'key-refused': { 'Check key': openKeys },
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
