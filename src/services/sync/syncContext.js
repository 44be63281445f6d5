import ProviderError from '@/api/ProviderError';
import {
  MAX_REQUESTS_PER_SYNC,
  RATE_LIMIT_RETRIES,
  RATE_LIMIT_WAIT,
} from '@/config/syncLimits';

const isRateLimit = error =>
  error instanceof ProviderError && error.kind === 'rate-limited';

/** How one sync asks and writes: within its limits, and not once cancelled. */
export function createSyncContext({ db, clock, signal, onProgress }) {
  let requests = 0;

  function checkNotCancelled() {
    if (signal.aborted) {
      throw new Error('The sync was cancelled.');
    }
  }

  async function ask(request, onWait, retriesLeft = RATE_LIMIT_RETRIES) {
    checkNotCancelled();
    if (++requests > MAX_REQUESTS_PER_SYNC) {
      throw new Error(
        `The sync stopped after ${MAX_REQUESTS_PER_SYNC} requests. The next one carries on.`,
      );
    }
    try {
      return await request();
    } catch (error) {
      if (!isRateLimit(error) || retriesLeft === 0 || signal.aborted) {
        throw error;
      }
    }
    onWait?.(clock.now() + RATE_LIMIT_WAIT);
    await clock.sleep(RATE_LIMIT_WAIT, signal);
    onWait?.(null);
    return ask(request, onWait, retriesLeft - 1);
  }

  return {
    now: clock.now(),
    onProgress,
    askTessie: request =>
      ask(request, waitingUntil => onProgress({ waitingUntil })),
    askEia: request => ask(request),
    read: db.read,
    write: plan =>
      db.write(async reader => {
        const commands = await plan(reader);
        checkNotCancelled();
        return commands;
      }),
  };
}
