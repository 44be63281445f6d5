import { useNavigation } from '@react-navigation/native';
import Notice from '@/components/common/Notice';
import { BLOCKER_REASONS, TOKEN_REFUSED } from '@/config/wording';
import {
  useSessionsToReview,
  useHasKey,
  useSettings,
} from '@/hooks/storage/useOverview';
import { useRetryActions, useSyncStatus } from '@/hooks/sync/useSync';
import { useVehicleChoice } from '@/hooks/view/useView';
import { counted, dateTime, monthName, time } from '@/utils/format';

function SyncNotice({ openKeys }) {
  const { lastSyncAt } = useSettings();
  const hasKey = useHasKey();
  const {
    isConnected,
    running,
    loadingBackTo,
    waitingUntil,
    outcome,
    problem,
  } = useSyncStatus();
  const retry = useRetryActions();

  if (!hasKey.vehicleToken) {
    return (
      <Notice icon="key-outline" actions={{ 'Add token': openKeys }}>
        There is no Tessie token, so nothing new can sync.
      </Notice>
    );
  }
  if (waitingUntil) {
    return (
      <Notice icon="timer-sand">
        Tessie is limiting requests. Trying again at {time(waitingUntil)}.
      </Notice>
    );
  }
  if (loadingBackTo && isConnected) {
    return (
      <Notice icon="history">
        Loading history, back to {monthName(loadingBackTo)}
      </Notice>
    );
  }
  if (!isConnected || outcome === 'offline') {
    return (
      <Notice icon="cloud-off-outline" actions={retry}>
        Offline,{' '}
        {lastSyncAt === null
          ? 'not synced yet'
          : `last synced at ${dateTime(lastSyncAt)}`}
      </Notice>
    );
  }
  if (running || !problem) {
    return null;
  }
  return outcome === 'unauthorized' ? (
    <Notice alert icon="key-alert-outline" actions={{ Keys: openKeys }}>
      {TOKEN_REFUSED}
    </Notice>
  ) : (
    <Notice alert icon="alert-circle-outline" actions={retry}>
      Sync failed. {problem.message}
    </Notice>
  );
}

/** What every tab says about the sync, the keys and the chosen vehicle. */
export default function StatusNotices() {
  const navigation = useNavigation();
  const { fuelKeyRefused } = useSettings();
  const hasKey = useHasKey();
  const { vehicle } = useVehicleChoice();
  const toReview = useSessionsToReview().filter(
    session => session.vin === vehicle.vin,
  );
  const openKeys = () => navigation.navigate('Keys');
  return (
    <>
      <SyncNotice openKeys={openKeys} />
      {hasKey.fuelKey && fuelKeyRefused && (
        <Notice
          alert
          icon="gas-station-outline"
          actions={{ 'Check key': openKeys }}
        >
          {BLOCKER_REASONS['key-refused']}
        </Notice>
      )}
      {!vehicle.inAccount && (
        <Notice
          icon="car-off"
          actions={{ Vehicles: () => navigation.navigate('VehiclePicker') }}
        >
          Tessie no longer lists this vehicle. Its history is kept.
        </Notice>
      )}
      {toReview.length > 0 && (
        <Notice
          icon="flag-outline"
          actions={{
            Review: () =>
              navigation.navigate('Charges', { session: toReview[0] }),
          }}
        >
          Tessie merged or split charging that you had edited:{' '}
          {counted(toReview.length, 'session')} to check.
        </Notice>
      )}
    </>
  );
}
