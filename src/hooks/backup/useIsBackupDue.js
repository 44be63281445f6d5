import { useAppService } from '@/hooks/common/useServices';
import useStoredData from '@/hooks/common/useStoredData';
import { useSettings } from '@/hooks/storage/useOverview';
import { useIsSample } from '@/hooks/storage/useStorage';

/** Whether there are edits to lose, and the owner has neither saved a backup nor declined to. */
export default function useIsBackupDue() {
  const { transfers } = useAppService();
  const settings = useSettings();
  const isSample = useIsSample();
  const isOpen =
    !isSample && settings?.lastBackupAt === null && !settings.backupSuggested;
  const { data } = useStoredData(
    [isOpen],
    () => isOpen && transfers.hasEdits(),
  );
  return Boolean(data);
}
