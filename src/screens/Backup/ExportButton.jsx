import ConfirmDialog from '@/components/common/ConfirmDialog';
import IconAction from '@/components/common/IconAction';
import useExport from '@/hooks/backup/useExport';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { shortfallSentence } from '@/utils/wording/shortfalls';

/** Exports the shown vehicle, period and `filter`. `kind` is charges or drives. */
export default function ExportButton({ kind, filter, isOffered }) {
  const { vehicle } = useVehicleChoice();
  const { period } = usePeriodChoice();
  const { start, accept, dismiss, busy, shortfall, failure } = useExport(
    kind,
    vehicle?.vin,
    period,
    filter,
  );
  return (
    <>
      {isOffered && (
        <IconAction
          icon="tray-arrow-down"
          label={`Export ${kind}`}
          loading={busy}
          onPress={start}
        />
      )}
      {shortfall && (
        <ConfirmDialog
          title="This period is incomplete"
          confirmLabel="Export anyway"
          harmless
          onConfirm={accept}
          onCancel={dismiss}
        >
          {`${shortfallSentence(shortfall)} The file may lack some ${kind}.`}
        </ConfirmDialog>
      )}
      {failure && (
        <ConfirmDialog
          title="Not exported"
          confirmLabel="Try again"
          harmless
          onConfirm={start}
          onCancel={dismiss}
        >
          {failure}
        </ConfirmDialog>
      )}
    </>
  );
}
