import { useState } from 'react';
import { asFailure } from '@/utils/wording/failures';

/** `perform(work)` runs something that can fail, and keeps its message for the screen. */
export default function useAction() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  async function perform(work) {
    setBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      setFailure(asFailure(error).message);
    } finally {
      setBusy(false);
    }
  }

  return { perform, busy, failure };
}
