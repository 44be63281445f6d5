import { REREAD_INTERVAL } from '@/config/syncLimits';
import { putElectricityPrices } from '@/db/electricityPrices';
import { SCOPES } from '@/db/sessionCosts';
import { putSyncNote, readSyncNotes } from '@/db/syncProgress';
import { asFailure } from '@/utils/wording/failures';
import { reprice } from '../costs/repricing';
import { waitLeft } from './providerGate';

const NOTE = 'electricityAskedAt';

export const makeElectricityDue = () => putSyncNote(NOTE, 0);

export const planElectricityPrices = prices => [
  putElectricityPrices(prices),
  reprice(SCOPES.estimated),
];

async function readPrices({ db, secrets, sources, clock }, signal) {
  const now = clock.now();
  const { [NOTE]: askedAt = 0, eiaWait } = await db.read(readSyncNotes);
  const isDue =
    Math.abs(now - askedAt) >= REREAD_INTERVAL && waitLeft(eiaWait, now) <= 0;
  const key = isDue && (await secrets.get('fuelKey'));
  if (key) {
    const prices = await sources.fuel(key, signal).getElectricityPrices();
    await db.write(
      () =>
        signal.aborted
          ? []
          : [...planElectricityPrices(prices), putSyncNote(NOTE, now)],
      'sync',
    );
  }
}

/**
 * Electricity prices are asked for beside a sync, which does not wait for them. A failure
 * is no news either: each estimate names the price that it has, and the next sync asks again.
 */
export function createElectricitySync(parts) {
  let current = null;
  return {
    start() {
      const controller = new AbortController();
      current ??= {
        controller,
        done: readPrices(parts, controller.signal)
          .catch(asFailure)
          .finally(() => (current = null)),
      };
    },

    /** Gives up on any request once `grace` has passed. Nothing is written after it resolves. */
    async stop(grace = 0) {
      const { controller, done } = current ?? {};
      if (done && grace > 0) {
        await Promise.race([done, parts.clock.sleep(grace, controller.signal)]);
      }
      controller?.abort();
      await done;
    },
  };
}
