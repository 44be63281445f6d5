import pLimit from 'p-limit';
import { TIP_WATCH } from '@/config/tips';
import { putSettings, putTipPurchase, readSettings } from '@/db/settings';
import { ExpectedError } from '@/utils/wording/failures';

function unreachable(cause) {
  throw new ExpectedError('The store could not be reached.', { cause });
}

/**
 * `tipStore` is null in a build with no store behind it. A tip is real even
 * while sample data shows, so it is noted in the owner's own database.
 */
export function createTipService({ db, ownDb = db, clock, tipStore }) {
  // Android comes back to the front while a purchase ends. Only one may finish it.
  const inTurn = pLimit(1);
  let listeners = [];

  const readMark = async () =>
    (await ownDb.read(readSettings)).tipUnsettledSince;

  /** False if it could not be saved, which undoes no payment. */
  const record = (productIds, tipUnsettledSince) =>
    ownDb
      .write(() => [
        ...productIds.map(id => putTipPurchase(id, clock.now())),
        putSettings({ tipUnsettledSince }),
      ])
      .then(
        () => true,
        () => false,
      );

  async function settle() {
    const mark = await readMark();
    const settled = await tipStore.settle();
    if (settled === null) {
      return {};
    }
    const { finished, waiting } = settled;
    // One tip's end does not end the watch: Apple may be holding another, unlisted.
    const isRecent = mark !== null && clock.now() - mark <= TIP_WATCH;
    const keptMark = isRecent ? mark : null;
    const isSaved = await record(
      finished,
      waiting.length > 0 ? clock.now() : keptMark,
    );
    if (finished.length > 0) {
      return { outcome: 'success', isSaved };
    }
    return waiting.length > 0 ? { outcome: 'pending', isSaved } : {};
  }

  async function give(productId) {
    const earlierMark = await readMark();
    // Before the store is asked, since the app may be killed while it is.
    await ownDb.write(() => [putSettings({ tipUnsettledSince: clock.now() })]);

    const outcome = await tipStore.purchase(productId);
    if (outcome === 'success' || outcome === 'cancelled') {
      const paid = outcome === 'success' ? [productId] : [];
      return { outcome, isSaved: await record(paid, earlierMark) };
    }

    // The store may hold a payment all the same: one that was cut off, or is "already owned".
    const settled = await tipStore.settle();
    if (settled === null) {
      return { outcome };
    }
    const { finished, waiting } = settled;
    const isOpen = outcome === 'pending' || waiting.includes(productId);
    const isSaved = await record(
      finished,
      isOpen || waiting.length > 0 ? clock.now() : earlierMark,
    );
    if (finished.includes(productId)) {
      return { outcome: 'success', isSaved };
    }
    if (finished.length > 0) {
      // The sheet is about to speak of the new tip, so the app's own thanks take this one.
      listeners[0]?.({ outcome: 'success', isSaved });
    }
    return { outcome: isOpen ? 'pending' : 'failed', isSaved };
  }

  return {
    /** The tiers, and as `earlier` how a tip from before stands. */
    offer: () =>
      inTurn(async () => ({
        tiers: tipStore ? await tipStore.getTiers().catch(unreachable) : [],
        earlier: tipStore ? await settle() : {},
        takesNoMoney: Boolean(tipStore?.takesNoMoney),
      })),

    /** Gives the `outcome`, and whether the receipt `isSaved`. */
    give: productId => inTurn(() => give(productId)),

    /** Contacts the store only if a tip is known to be unsettled. */
    settleKnown: () =>
      inTurn(async () => {
        if (tipStore && (await readMark()) !== null) {
          const result = await settle();
          if (result.outcome === 'success') {
            listeners.at(-1)?.(result);
          }
        }
      }),

    /** The newest listener alone hears of a tip that settles later, so it is thanked once. */
    onLateTip(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
  };
}
