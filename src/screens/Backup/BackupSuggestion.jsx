import Notice from '@/components/common/Notice';
import { BACKUP_IS_PRIVATE } from '@/config/backup';
import useTransfers from '@/hooks/backup/useTransfers';

/** Shown once there are edits to lose, until the owner answers. */
export default function BackupSuggestion() {
  const { perform, failure } = useTransfers();
  return (
    <Notice
      icon="content-save-outline"
      detail={failure ?? BACKUP_IS_PRIVATE}
      actions={{
        'No thanks': () => perform(transfers => transfers.dismissSuggestion()),
        'Save a backup': () => perform(transfers => transfers.saveBackup()),
      }}
    >
      Your edits are only on this phone.
    </Notice>
  );
}
