import { StyleSheet, View } from 'react-native';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import ListRow from '@/components/common/ListRow';
import { BACKUP_IS_PRIVATE } from '@/config/backup';
import { GUTTER } from '@/config/theme';
import useRestore from '@/hooks/backup/useRestore';
import useTransfers from '@/hooks/backup/useTransfers';
import { useSettings } from '@/hooks/storage/useOverview';
import { dateTime } from '@/utils/wording/format';
import RestoreSheet from './RestoreSheet';

const lastSaved = at => (at ? `Last saved ${dateTime(at)}` : 'None saved yet');

export default function BackupPanel() {
  const lastBackupAt = useSettings()?.lastBackupAt;
  const saving = useTransfers();
  const restore = useRestore();
  return (
    <Panel flush title="Backup">
      <ListRow
        icon="content-save-outline"
        title="Save a backup"
        detail={saving.busy ? 'Saving…' : lastSaved(lastBackupAt)}
        onPress={() =>
          restore.busy || saving.perform(transfers => transfers.saveBackup())
        }
      />
      <ListRow
        icon="backup-restore"
        title="Restore"
        detail={restore.busy ? 'Checking the file…' : 'From a backup file'}
        onPress={() => saving.busy || restore.pick()}
      />
      <View style={styles.notes}>
        <FailureText>{saving.failure}</FailureText>
        <FailureText>{restore.failure}</FailureText>
        <Caption>{BACKUP_IS_PRIVATE}</Caption>
      </View>
      {restore.picked && <RestoreSheet restore={restore} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: GUTTER, paddingBottom: 10, gap: 6 },
});
