import { createBillingTipStore } from '@/api/billingTipStore';
import { TIP_WATCH } from '@/config/tips';
import { createBillingStandIn, refusal } from '../support/billingStandIn';
import { readCode } from '../native/projectFiles';
import { setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();
const TIP = 'tip.medium';
let store;
let clock;

beforeEach(() => {
  store = createBillingStandIn();
  clock = testClock();
});

const launch = parts =>
  world.owner({
    file: { name: 'own.sqlite', location: world.folder },
    tipStore: createBillingTipStore(store.module),
    clock,
    ...parts,
  });

const give = async (id = TIP) => (await (await launch()).tips.give(id)).outcome;

async function receipts() {
  const { db } = await launch();
  const rows = await db.read(reader =>
    reader.all('SELECT * FROM tip_purchases'),
  );
  return rows.map(row => row.product_id);
}

async function callsAtLaunch() {
  store.calls = [];
  await (await launch()).tips.settleKnown();
  return store.calls;
}

test("the stand-in has the native module's methods", () => {
  const spec = readCode('modules/tip-billing/src/NativeTipBilling.js');
  expect(Object.keys(store.module)).toEqual(
    spec.match(/\w+(?=\(.*\): Promise)/g),
  );
});

describe('the offer', () => {
  const offer = async () => (await launch()).tips.offer();

  test("is four tiers, cheapest first, at the store's prices", async () => {
    expect((await offer()).tiers.map(tier => tier.price)).toEqual([
      '0,99 €',
      '2,99 €',
      '4,99 €',
      '9,99 €',
    ]);
  });

  test('is empty when a product is missing', async () => {
    delete store.prices['tip.large'];
    expect((await offer()).tiers).toEqual([]);
  });

  test('is empty on a phone with no store', async () => {
    store.failing = {
      getProducts: 'unavailable',
      getUnfinished: 'unavailable',
    };
    expect((await offer()).tiers).toEqual([]);
  });

  test('fails in plain words when the store cannot be reached', async () => {
    store.failing.getProducts = 'failed';
    await expect(offer()).rejects.toThrow('The store could not be reached.');
  });

  test('settles a paid tip that this phone knew nothing of', async () => {
    store.hold(TIP, 'purchased');
    expect((await offer()).earlier.outcome).toBe('success');
    expect([store.held, await receipts()]).toEqual([[], [TIP]]);
  });

  test('watches a pending tip that this phone knew nothing of', async () => {
    store.hold(TIP, 'pending');
    expect((await offer()).earlier.outcome).toBe('pending');
    expect(await callsAtLaunch()).toEqual(['getUnfinished']);
  });
});

describe('a tip that is settled at once', () => {
  afterEach(async () => expect(await callsAtLaunch()).toEqual([]));

  test('paid: is finished, and leaves one receipt', async () => {
    expect(await give()).toBe('success');
    expect([store.held, await receipts()]).toEqual([[], [TIP]]);
  });

  test('cancelled: leaves nothing', async () => {
    store.answer = productId => ({ state: 'cancelled', productId });
    expect(await give()).toBe('cancelled');
    expect(await receipts()).toEqual([]);
  });

  test('refused: fails', async () => {
    store.failing.purchase = 'failed';
    expect(await give()).toBe('failed');
    expect(await receipts()).toEqual([]);
  });

  test('paid, though the reply was an error: succeeds', async () => {
    store.answer = productId => {
      store.hold(productId, 'purchased');
      throw refusal('failed');
    };
    expect(await give()).toBe('success');
    expect(await receipts()).toEqual([TIP]);
  });

  test('still listed after it was finished: leaves no second receipt', async () => {
    const { tips } = await launch();
    await tips.give(TIP);
    store.held = [...store.finished];
    expect((await tips.offer()).earlier).toEqual({});
    expect(await receipts()).toEqual([TIP]);
  });

  test('with the app coming to the front meanwhile: is finished once', async () => {
    const { tips } = await launch();
    let settling;
    store.answer = async productId => {
      const purchase = store.hold(productId, 'purchased');
      settling = tips.settleKnown();
      await new Promise(resolve => setTimeout(resolve, 50));
      return purchase;
    };
    await tips.give(TIP);
    await settling;
    expect(store.calls).toEqual(['purchase', 'finish']);
  });
});

describe('a tip that is settled later', () => {
  async function expectSettledAtLaunch() {
    expect(await receipts()).toEqual([]);
    expect(await callsAtLaunch()).toEqual(['getUnfinished', 'finish']);
    expect([store.held, await receipts()]).toEqual([[], [TIP]]);
    clock.time += TIP_WATCH + 1;
    expect(await callsAtLaunch()).toEqual(['getUnfinished']);
    expect(await callsAtLaunch()).toEqual([]);
  }

  test('pending on Play: is not consumed until it is paid, however long that takes', async () => {
    store.answer = productId => store.hold(productId, 'pending');
    expect(await give()).toBe('pending');
    clock.time += 2 * TIP_WATCH;
    expect(await callsAtLaunch()).toEqual(['getUnfinished']);
    store.held[0].state = 'purchased';
    await expectSettledAtLaunch();
  });

  test('pending with Apple, who lists nothing until it is approved', async () => {
    store.answer = productId => ({ state: 'pending', productId });
    expect(await give()).toBe('pending');
    expect(await callsAtLaunch()).toEqual(['getUnfinished']);
    store.hold(TIP, 'purchased');
    await expectSettledAtLaunch();
  });

  test('already owned, and pending', async () => {
    store.hold(TIP, 'pending');
    expect(await give()).toBe('pending');
    store.held[0].state = 'purchased';
    await expectSettledAtLaunch();
  });

  test('paid, but not consumed: gets no thanks yet', async () => {
    store.failing.finish = 'failed';
    expect(await give()).toBe('pending');
    store.failing = {};
    await expectSettledAtLaunch();
  });

  test('failed, with the store out of reach afterwards', async () => {
    store.failing = { purchase: 'failed', getUnfinished: 'failed' };
    expect(await give()).toBe('failed');
    store.failing = {};
    store.hold(TIP, 'purchased');
    await expectSettledAtLaunch();
  });

  test('paid while the app was killed', async () => {
    const { tips } = await launch();
    await new Promise(paid => {
      store.answer = productId => {
        paid(store.hold(productId, 'purchased'));
        return new Promise(() => {});
      };
      tips.give(TIP);
    });
    await expectSettledAtLaunch();
  });

  test('is not forgotten when another that Apple did not list is paid first', async () => {
    store.answer = productId => ({ state: 'pending', productId });
    await give('tip.small');
    await give();
    for (const id of ['tip.small', TIP]) {
      store.hold(id, 'purchased');
      await callsAtLaunch();
    }
    expect(await receipts()).toEqual(['tip.small', TIP]);
  });

  test('is not forgotten when, after a long wait, Play once fails to list it', async () => {
    store.answer = productId => store.hold(productId, 'pending');
    await give();
    clock.time += 2 * TIP_WATCH;
    await callsAtLaunch();
    store.held = [];
    await callsAtLaunch();
    store.hold(TIP, 'purchased');
    await expectSettledAtLaunch();
  });

  test('is thanked for when the failure of another turns it up', async () => {
    const { tips } = await launch();
    const thank = jest.fn();
    tips.onLateTip(thank);
    store.hold('tip.small', 'purchased');
    store.failing.purchase = 'failed';
    expect((await tips.give(TIP)).outcome).toBe('failed');
    expect(thank).toHaveBeenCalledTimes(1);
  });

  test('is not forgotten when another tip is cancelled', async () => {
    store.answer = productId => store.hold(productId, 'pending');
    await give();
    store.answer = productId => ({ state: 'cancelled', productId });
    await give('tip.small');
    store.held[0].state = 'purchased';
    await expectSettledAtLaunch();
  });

  test('is not forgotten when it was made beside sample data', async () => {
    const { db: ownDb } = await launch();
    const sample = await launch({ ownDb, file: undefined });
    store.answer = productId => store.hold(productId, 'pending');
    await sample.tips.give(TIP);
    store.held[0].state = 'purchased';
    await expectSettledAtLaunch();
  });
});

test('already owned: finishes the earlier purchase, and takes no more', async () => {
  const earlier = store.hold(TIP, 'purchased');
  expect(await give()).toBe('success');
  expect([store.finished, await receipts()]).toEqual([[earlier], [TIP]]);
});

test('an unverified purchase is never finished, and the store is left alone after three days', async () => {
  store.answer = productId => store.hold(productId, 'unverified');
  expect(await give()).toBe('pending');
  clock.time += TIP_WATCH + 1;
  expect(await callsAtLaunch()).toEqual(['getUnfinished']);
  expect(await callsAtLaunch()).toEqual([]);
  expect([store.finished, await receipts()]).toEqual([[], []]);
});

test('a receipt that cannot be written is not a failed payment', async () => {
  const { db, tips } = await launch();
  await db.write(() => [['DROP TABLE tip_purchases', [[]]]]);
  expect(await tips.give(TIP)).toEqual({ outcome: 'success', isSaved: false });
});

test('a launch does not contact the store when no tip was ever begun', async () => {
  expect(await callsAtLaunch()).toEqual([]);
});
