import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { TOUCH_TARGET } from '@/config/theme';
import { useSettings } from '@/hooks/storage/useOverview';
import { useSyncNow, useSyncStatus } from '@/hooks/sync/useSync';
import { shortDateTime } from '@/utils/format';

export default function LastSynced() {
  const { colors } = useTheme();
  const { lastSyncAt } = useSettings();
  const { running } = useSyncStatus();
  const syncNow = useSyncNow();
  const idle =
    lastSyncAt === null
      ? 'Not synced yet'
      : `Last synced\n${shortDateTime(lastSyncAt)}`;
  const status = running ? 'Syncing…' : idle;
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={`Sync now. ${status.replace('\n', ' ')}`}
      onPress={() => syncNow()}
    >
      <View style={styles.row}>
        <Caption maxFontSizeMultiplier={1.1} style={styles.status}>
          {status}
        </Caption>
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
  status: { textAlign: 'right' },
});
