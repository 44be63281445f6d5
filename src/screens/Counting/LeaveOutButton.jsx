import { useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureText from '@/components/common/FailureText';
import useAction from '@/hooks/common/useAction';
import { useCountingEdits } from '@/hooks/counting/useCounting';

/** `kind` is 'drive' or 'session', and `record` is `{ vin, id }`. */
export default function LeaveOutButton({ kind, record, onDone }) {
  const { leaveOut } = useCountingEdits();
  const { perform, busy, failure } = useAction();
  // The record is held, in case another takes its place while the question is open.
  const [asked, setAsked] = useState(null);

  function confirm() {
    setAsked(null);
    perform(async () => {
      await leaveOut(kind, asked);
      onDone?.();
    });
  }

  return (
    <>
      <ActionButton mode="text" busy={busy} onPress={() => setAsked(record)}>
        Leave out
      </ActionButton>
      <FailureText>{failure}</FailureText>
      {asked && (
        <ConfirmDialog
          title={`Leave out this ${kind}?`}
          confirmLabel="Leave it out"
          onConfirm={confirm}
          onCancel={() => setAsked(null)}
        >
          No figure will include it. You can count it again from Savings, under
          “How this was worked out”.
        </ConfirmDialog>
      )}
    </>
  );
}
