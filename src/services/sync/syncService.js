import { makeRereadDue } from '@/db/syncProgress';
import { runSync } from './runSync';

const CANCELLED = { outcome: 'cancelled', problem: null, fuelProblem: null };

/** One sync at a time. `run` never rejects: its result says what happened. */
export function createSyncService(parts) {
  const { db, onSyncStatus = () => {}, onChange } = parts;
  let current = null;
  let pauses = 0;

  async function runOnce(signal) {
    onSyncStatus({ running: true });
    const result = await runSync({
      ...parts,
      signal,
      onProgress: onSyncStatus,
    });
    current = null;
    const finished = signal.aborted ? CANCELLED : result;
    onSyncStatus({
      running: false,
      loadingBackTo: null,
      waitingUntil: null,
      ...finished,
    });
    if (!signal.aborted) {
      // Even when nothing was written, the day or the time zone may have moved.
      onChange?.();
    }
    return finished;
  }

  function run() {
    if (pauses > 0) {
      return Promise.resolve(CANCELLED);
    }
    if (!current) {
      const controller = new AbortController();
      current = { controller, result: runOnce(controller.signal) };
    }
    return current.result;
  }

  async function stop() {
    pauses++;
    current?.controller.abort();
    await current?.result;
  }

  /** Cancels any sync, and lets none start, while `change` runs. */
  async function pausedFor(change) {
    await stop();
    try {
      await change();
    } finally {
      pauses--;
    }
  }

  return {
    run,
    pausedFor,
    /** Resolves when the new sync has begun, not when it ends. */
    async restart() {
      await pausedFor(() => {});
      run();
    },
    /** For good: nothing is written after it resolves. */
    stop,
    requestReread: () => pausedFor(() => db.write(() => [makeRereadDue()])),
  };
}
