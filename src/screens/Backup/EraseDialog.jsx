import ConfirmDialog from '@/components/common/ConfirmDialog';
import { useWorkspaceActions } from '@/hooks/storage/useStorage';

export default function EraseDialog({ onCancel }) {
  const { eraseEverything } = useWorkspaceActions();
  return (
    <ConfirmDialog
      title="Delete all data?"
      confirmLabel="Delete everything"
      onConfirm={eraseEverything}
      onCancel={onCancel}
    >
      This removes your keys, history, edits and settings from this phone.
      Backups that you saved, and your Tessie account, are not changed.
    </ConfirmDialog>
  );
}
