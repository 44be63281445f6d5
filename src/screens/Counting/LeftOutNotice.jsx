import Notice from '@/components/common/Notice';
import useAction from '@/hooks/common/useAction';
import { useCountingEdits } from '@/hooks/counting/useCounting';
import { shortDateTime, unbroken } from '@/utils/wording/format';

/** Says that `record` has just been left out, with the way to undo it. */
export default function LeftOutNotice({
  kind,
  record: { vin, id, startedAt },
}) {
  const { countIt } = useCountingEdits();
  const { perform, failure } = useAction();
  return (
    <Notice
      icon="minus-circle-outline"
      alert={Boolean(failure)}
      detail={failure ?? 'No figure includes it.'}
      actions={{ Undo: () => perform(() => countIt(kind, { vin, id })) }}
    >
      {`You left out the ${kind} of ${unbroken(shortDateTime(startedAt))}.`}
    </Notice>
  );
}
