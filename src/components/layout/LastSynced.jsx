import { StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import Touchable from '@/components/common/Touchable';
import { TOUCH_TARGET } from '@/config/theme';
import { dayOf } from '@/engine/calendar';
import useServices from '@/hooks/common/useServices';
import { useSyncNow, useSyncStatus } from '@/hooks/sync/useSync';
import { useVehicleChoice } from '@/hooks/view/useView';
import { date, shortDateTime } from '@/utils/wording/format';

const yearOf = instant => dayOf(instant).slice(0, 4);

// The short form has no year, so it would pass for this year's.
const whenOf = (instant, now) =>
  yearOf(instant) === yearOf(now) ? shortDateTime(instant) : date(instant);

/** When the vehicle on screen was last read, and a button to sync. */
export default function LastSynced() {
  const { colors } = useTheme();
  const { clock } = useServices();
  const { vehicle, vehicles } = useVehicleChoice();
  const { running } = useSyncStatus();
  const syncNow = useSyncNow();
  const { syncedThrough, displayName } = vehicle;
  const when = syncedThrough && whenOf(syncedThrough, clock.now());
  const idle = when ? `Last synced\n${when}` : 'Not synced yet';
  const status = running ? 'Syncing…' : idle;
  const whose = vehicles.length > 1 && !running ? `. ${displayName}` : '';
  return (
    <Touchable
      accessibilityLabel={`Sync now. ${status.replace('\n', ' ')}${whose}`}
      onPress={syncNow}
      style={styles.row}
    >
      <Caption maxFontSizeMultiplier={1.1} style={styles.status}>
        {status}
      </Caption>
      <Icon source="sync" size={18} color={colors.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
  },
  status: { textAlign: 'right' },
});
