import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { TOUCH_TARGET } from '@/config/theme';
import useServices from '@/hooks/common/useServices';
import { useSyncNow, useSyncStatus } from '@/hooks/sync/useSync';
import { useVehicleChoice } from '@/hooks/view/useView';
import { date, shortDateTime } from '@/utils/format';

// The short form has no year, so it would pass for this year's.
const whenOf = (instant, now) =>
  dayjs(instant).isSame(now, 'year') ? shortDateTime(instant) : date(instant);

/** When the vehicle on screen was last read, and a button to sync. */
export default function LastSynced() {
  const { colors } = useTheme();
  const { clock } = useServices();
  const { vehicle, vehicles } = useVehicleChoice();
  const { running } = useSyncStatus();
  const syncNow = useSyncNow();
  const { syncedThrough, displayName } = vehicle;
  const when = syncedThrough && whenOf(syncedThrough, clock.now());
  const idle = when ? ['Last synced', when] : ['Not synced yet'];
  const lines = running ? ['Syncing…'] : idle;
  const name = vehicles.length > 1 && !running ? [displayName] : [];
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={['Sync now', lines.join(' '), ...name].join('. ')}
      onPress={syncNow}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          {name.length > 0 && (
            <Caption maxFontSizeMultiplier={1.1} numberOfLines={1}>
              {displayName}
            </Caption>
          )}
          <Caption maxFontSizeMultiplier={1.1} style={styles.status}>
            {name.length > 0 ? lines.at(-1) : lines.join('\n')}
          </Caption>
        </View>
        <Icon source="sync" size={18} color={colors.onSurfaceVariant} />
      </View>
    </TouchableRipple>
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
  words: { alignItems: 'flex-end', maxWidth: 128 },
  status: { textAlign: 'right' },
});
