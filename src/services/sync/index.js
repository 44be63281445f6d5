import { HEALTH_GRACE, RETRY_DELAYS } from '@/config/syncLimits';
import { makeRereadDue } from '@/db/syncProgress';
import { createElectricitySync, makeElectricityDue } from './electricitySync';
import { asProblem, resultOf } from './problems';
import { runSync } from './runSync';

const CANCELLED = { ...resultOf([]), outcome: 'cancelled' };
const IDLE = {
  running: false,
  loadingByVin: {},
  waitingUntil: null,
  fuelWaitingUntil: null,
};

/** One sync at a time. `run` never rejects: its result says what happened. */
export function createSyncService(parts) {
  const { db, clock, onSyncStatus = () => {} } = parts;
  const electricity = createElectricitySync(parts);
  let current = null;
  let changes = Promise.resolve();
  let pauses = 0;
  let isStopped = false;
  let vinOnScreen = null;
  let failuresInARow = 0;
  // A pull is owed until a sync has done it, whoever starts that one.
  let isPullOwed = false;

  /** When to try again unasked, or null. A refused fuel key waits for the owner. */
  function planRetry({ problem, fuelProblem }) {
    const cause =
      problem ?? (fuelProblem?.kind === 'unauthorized' ? null : fuelProblem);
    if (!cause || cause.retryAfter === null) {
      failuresInARow = 0;
      return null;
    }
    const delay = RETRY_DELAYS[failuresInARow++] ?? RETRY_DELAYS.at(-1);
    return clock.now() + Math.max(delay, cause.retryAfter);
  }

  async function runOnce(signal, allCharges) {
    onSyncStatus({ running: true, retryAt: null });
    electricity.start();
    const result = await runSync(
      { ...parts, signal, onProgress: onSyncStatus },
      { allCharges, vinOnScreen },
    ).catch(error => resultOf([asProblem(error)]));
    current = null;
    isPullOwed &&= !allCharges || result.outcome !== 'ok' || signal.aborted;
    if (signal.aborted) {
      onSyncStatus({ ...IDLE, ...CANCELLED });
      return CANCELLED;
    }
    onSyncStatus({ ...IDLE, ...result, retryAt: planRetry(result) });
    return result;
  }

  async function startOrJoin() {
    while (pauses > 0) {
      await changes;
    }
    if (isStopped) {
      return CANCELLED;
    }
    if (!current) {
      const controller = new AbortController();
      current = { controller, result: runOnce(controller.signal, isPullOwed) };
    }
    return current.result;
  }

  /** A sync that was already running is only the answer if it did all that is asked. */
  async function run({ allCharges = false } = {}) {
    isPullOwed ||= allCharges;
    const joined = current;
    if (joined) {
      const result = await joined.result;
      const wasDying = ['offline', 'failed', 'cancelled'].includes(
        result.outcome,
      );
      const didLess = result.outcome === 'ok' && allCharges && isPullOwed;
      if (!wasDying && !didLess) {
        return result;
      }
    }
    return startOrJoin();
  }

  async function cancel() {
    current?.controller.abort();
    await Promise.all([current?.result, electricity.stop()]);
  }

  /** Cancels any sync, and lets none start, while `change` runs. */
  function pausedFor(change) {
    pauses++;
    const done = Promise.all([cancel(), changes])
      .then(change)
      .finally(() => pauses--);
    changes = Promise.allSettled([done]);
    return done;
  }

  return {
    run,
    pausedFor,

    /** For a program that is about to end: waits a moment for electricity prices that are on their way. */
    finish: () => electricity.stop(HEALTH_GRACE),
    /** Resolves when the new sync has begun, not when it ends. */
    async restart() {
      await pausedFor(() => {});
      startOrJoin();
    },
    /** For good: nothing is written after it resolves. */
    stop() {
      isStopped = true;
      return cancel();
    },
    /** Later syncs read this vehicle before the others. */
    putFirst(vin) {
      vinOnScreen = vin;
    },
    requestReread: () =>
      pausedFor(() => db.write(() => [makeRereadDue(), makeElectricityDue()])),
  };
}
