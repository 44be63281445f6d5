import { useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import { useCountingEdits } from '@/hooks/counting/useCounting';

/** `kind` is 'drive' or 'session', and `record` is `{ vin, id }`. */
export default function LeaveOutButton({ kind, record, onDone }) {
  const { leaveOut } = useCountingEdits();
  // The record is held, in case another takes its place while the question is open.
  const [asked, setAsked] = useState(null);

  async function confirm() {
    await leaveOut(kind, asked);
    setAsked(null);
    onDone?.();
  }

  return (
    <>
      <ActionButton mode="text" onPress={() => setAsked(record)}>
        Leave out
      </ActionButton>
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
