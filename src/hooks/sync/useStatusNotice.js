import { useNavigation } from '@react-navigation/native';
import { BLOCKER_REASONS, TOKEN_REFUSED } from '@/config/wording';
import { dayOf } from '@/engine/calendar';
import {
  useSessionsToReview,
  useHasKey,
  useOverviewFailure,
  useSettings,
} from '@/hooks/storage/useOverview';
import useToday from '@/hooks/view/useToday';
import { useVehicleChoice } from '@/hooks/view/useView';
import {
  counted,
  dateTime,
  monthName,
  shortDateTime,
  time,
} from '@/utils/wording/format';
import { useRetryActions, useSyncStatus } from './useSync';

function limiting(provider, until, today) {
  const when =
    dayOf(until) === today ? `at ${time(until)}` : `on ${shortDateTime(until)}`;
  return {
    icon: 'timer-sand',
    children: `${provider} is limiting requests. Trying again ${when}.`,
  };
}

function offline({ syncedThrough, displayName }, isOneOfSeveral) {
  const when = syncedThrough
    ? `last synced at ${dateTime(syncedThrough)}`
    : 'not synced yet';
  return {
    icon: 'cloud-off-outline',
    children: `Offline, ${when}${isOneOfSeveral ? ` (${displayName})` : ''}`,
  };
}

/** A Notice's props for whatever keeps Tessie from being read, if anything does. */
function useTessieNotice(openKeys, today) {
  const hasKey = useHasKey();
  const { vehicle, vehicles } = useVehicleChoice();
  const status = useSyncStatus();
  const actions = useRetryActions();
  const { isConnected, running, waitingUntil, retryAt, problems } = status;
  const isShown = ({ vin }) => vin === null || vin === vehicle.vin;
  const problem = problems.find(isShown) ?? status.problem;
  const isUnderWay = waitingUntil || status.loadingByVin[vehicle.vin];

  if (!hasKey.vehicleToken) {
    return {
      icon: 'key-outline',
      actions: { 'Add token': openKeys },
      children: 'There is no Tessie token, so nothing new can sync.',
    };
  }
  if (
    !isConnected ||
    (problem?.kind === 'offline' && isShown(problem) && !isUnderWay)
  ) {
    return { ...offline(vehicle, vehicles.length > 1), actions };
  }
  if (running || !problem) {
    return waitingUntil && limiting('Tessie', waitingUntil, today);
  }
  if (problem.kind === 'rate-limited') {
    return limiting('Tessie', retryAt, today);
  }
  if (problem.kind === 'unauthorized' || problem.cause === 'keychain') {
    return {
      alert: true,
      icon: 'key-alert-outline',
      actions: { Keys: openKeys },
      children: problem.cause === 'keychain' ? problem.message : TOKEN_REFUSED,
    };
  }
  return {
    alert: true,
    icon: 'alert-circle-outline',
    actions,
    children: `Sync failed. ${problem.message}`,
  };
}

/** A Notice's props for the most pressing thing that every tab has to say, if there is one. */
export default function useStatusNotice() {
  const { failure, retry } = useOverviewFailure();
  const navigation = useNavigation();
  const today = useToday();
  const { fuelKeyRefused } = useSettings();
  const hasKey = useHasKey();
  const { vehicle } = useVehicleChoice();
  const { fuelWaitingUntil, loadingByVin } = useSyncStatus();
  const loadingBackTo = loadingByVin[vehicle.vin];
  const toReview = useSessionsToReview().filter(
    session => session.vin === vehicle.vin,
  );
  const openKeys = () => navigation.navigate('Keys');

  return [
    failure && {
      alert: true,
      icon: 'database-alert-outline',
      actions: { Retry: retry },
      detail: failure,
      children: 'What is shown may be out of date.',
    },
    useTessieNotice(openKeys, today),
    fuelWaitingUntil && limiting('The EIA', fuelWaitingUntil, today),
    loadingBackTo && {
      icon: 'history',
      children: `Loading history, back to ${monthName(loadingBackTo)}`,
    },
    hasKey.fuelKey &&
      fuelKeyRefused && {
        alert: true,
        icon: 'gas-station-outline',
        actions: { 'Check key': openKeys },
        children: BLOCKER_REASONS['key-refused'],
      },
    toReview.length > 0 && {
      icon: 'flag-outline',
      actions: {
        Review: () =>
          navigation.navigate('Tabs', {
            screen: 'Charges',
            params: { session: toReview[0] },
          }),
      },
      children: `Tessie merged or split charging that you had edited: ${counted(toReview.length, 'session')} to check.`,
    },
    !vehicle.inAccount && {
      icon: 'car-off',
      actions: { Vehicles: () => navigation.navigate('VehiclePicker') },
      children: 'Tessie no longer lists this vehicle. Its history is kept.',
    },
  ].find(Boolean);
}
