import pLimit from 'p-limit';
import ProviderError from '@/api/ProviderError';
import {
  FAILURES_BEFORE_PROBE,
  MAX_REQUESTS_PER_SYNC,
  RATE_LIMIT_RETRIES,
  RATE_LIMIT_WAIT,
  REQUESTS_AT_ONCE,
} from '@/config/syncLimits';

const isRateLimit = error => error.kind === 'rate-limited';

export const waitAfter = error => Math.max(RATE_LIMIT_WAIT, error.retryAfter);

/** What is left of a noted wait. One that has not begun yet was noted by a wrong clock. */
export const waitLeft = (note, now) =>
  note?.from <= now ? note.from + note.duration - now : 0;

/**
 * Every request of one sync to one provider goes through here: a few at once,
 * one at a time after a 429, and none after `end`, which also aborts `signal`.
 *
 * `owedWait` is what is left of an earlier sync's wait. `keepWait` stores one
 * for the next sync, and `onWait` announces when a pause will end, then null.
 */
export function createProviderGate({
  provider,
  clock,
  owedWait,
  keepWait,
  onWait,
}) {
  const controller = new AbortController();
  const sideBySide = pLimit(REQUESTS_AT_ONCE);
  const alone = pLimit(1);
  let ending = null;
  let isLimited = owedWait > 0;
  let wait = owedWait;
  let waits = 0;
  let requests = 0;
  let failures = 0;
  let firstAnswered = null;

  function end(error) {
    ending ??= error;
    controller.abort();
  }

  function checkOpen() {
    if (ending) {
      throw ending;
    }
  }

  async function noteRateLimit(error) {
    const duration = waitAfter(error);
    isLimited = true;
    wait = duration;
    if (duration > RATE_LIMIT_WAIT || waits >= RATE_LIMIT_RETRIES) {
      end(ProviderError.rateLimited(provider, duration));
    }
    await keepWait(duration);
  }

  function noteFailure(error) {
    // A refusal shows that the server is there, and a timeout has already taken long.
    if (!(error.status < 500)) {
      failures += error.timedOut ? 2 : 1;
    }
    if (failures >= FAILURES_BEFORE_PROBE && !firstAnswered) {
      end(error);
    }
  }

  async function sitOutWait() {
    if (wait > 0 && !ending) {
      waits++;
      onWait(clock.now() + wait);
      await clock.sleep(wait, controller.signal);
      onWait(null);
      wait = 0;
      checkOpen();
      await keepWait(0);
    }
  }

  const inTurn = work =>
    sideBySide(() =>
      isLimited ? alone(() => sitOutWait().then(work)) : work(),
    );

  async function send(request) {
    if (++requests > MAX_REQUESTS_PER_SYNC) {
      end(
        new ProviderError(
          provider,
          'failed',
          `was asked ${MAX_REQUESTS_PER_SYNC} times, the most for one sync. The next one carries on`,
        ),
      );
    }
    checkOpen();
    try {
      const reply = await request();
      firstAnswered ??= request;
      failures = waits = 0;
      return { reply };
    } catch (error) {
      if (!isRateLimit(error)) {
        noteFailure(error);
        throw error;
      }
      await noteRateLimit(error);
      return null;
    }
  }

  async function tryInPassing(request) {
    try {
      checkOpen();
      const reply = await request();
      waits = 0;
      return reply;
    } catch (error) {
      if (isRateLimit(error)) {
        await noteRateLimit(error);
      } else if (!(error instanceof ProviderError)) {
        throw error;
      }
      return null;
    }
  }

  async function untilAnswered(request) {
    const answer = await inTurn(() => send(request));
    return answer ? answer.reply : untilAnswered(request);
  }

  if (owedWait > RATE_LIMIT_WAIT) {
    end(ProviderError.rateLimited(provider, owedWait));
  }

  return {
    signal: controller.signal,
    end,
    close: () => end(ProviderError.offline(provider)),
    isEnding: error => error === ending,

    async ask(request) {
      try {
        return await untilAnswered(request);
      } catch (error) {
        // A bad day of history fails many chunks in a row. A dead connection
        // also fails what worked before.
        if (failures >= FAILURES_BEFORE_PROBE && !ending) {
          failures = 0;
          await untilAnswered(firstAnswered).catch(end);
        }
        throw error.kind === 'unauthorized' ? error : (ending ?? error);
      }
    },

    /** One try, whose failure gives null and counts against nothing. */
    askInPassing: request => inTurn(() => tryInPassing(request)),
  };
}
