import { useAppService } from '@/hooks/common/useServices';
import useStoredData from '@/hooks/common/useStoredData';
import { useSettings } from '@/hooks/storage/useOverview';
import { useIsSample } from '@/hooks/storage/useStorage';
import { useVehicleChoice } from '@/hooks/view/useView';

/** Whether there are edits to lose, no price is left to ask for, and the owner has neither saved a backup nor declined to. */
export default function useIsBackupDue(period) {
  const { transfers } = useAppService();
  const settings = useSettings();
  const isSample = useIsSample();
  const isOpen =
    !isSample && settings?.lastBackupAt === null && !settings.backupSuggested;
  const vins = useVehicleChoice().vehicles.map(vehicle => vehicle.vin);
  const { data } = useStoredData(
    [isOpen, vins, period],
    async ({ places }) =>
      isOpen &&
      (await transfers.hasEdits()) &&
      !(await places.hasQuestions(vins, period)),
    { keepsWhile: isOpen },
  );
  return Boolean(data);
}
