import { HOUR } from '@/config/constants';
import { charge, daysAgo, metresFromHome } from '../support/records';
import { keyOf, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const flatRate = usdPerKwh => ({ usdPerKwh, firstDay: null, windows: [] });

// Pricing works in steps, and this is enough for a first, a middle and a last.
describe('with 3,200 sessions of 10 kWh at one place', () => {
  let owner;
  let placeId;
  const evCents = async () => (await owner.report()).evCents;

  beforeEach(async () => {
    owner = await world.synced({
      charges: Array.from({ length: 3200 }, (_, index) =>
        charge(daysAgo(1) - index * 6 * HOUR, 10),
      ),
    });
    await owner.costEdits.setDefaultPrice(0.15);
    [{ placeId }] = await owner.sessions();
  });

  test('a default price reprices every one', async () => {
    await owner.costEdits.setDefaultPrice(0.2);
    expect(await evCents()).toBe(3200 * 200);
  });

  test('a rate reprices every one as it is set, changed and removed', async () => {
    await owner.costEdits.saveRate(placeId, flatRate(0.3));
    expect(await evCents()).toBe(3200 * 300);
    await owner.costEdits.saveRate(placeId, flatRate(0.4));
    expect(await evCents()).toBe(3200 * 400);
    await owner.costEdits.removeRate(placeId, null);
    expect(await evCents()).toBe(3200 * 150);
  });

  test('the previews of a rate and of its removal count every one', async () => {
    const { previewRate, saveRate, previewRemoval } = owner.costEdits;
    expect(await previewRate(placeId, flatRate(0.3))).toMatchObject({
      sessions: 3200,
      beforeCents: 3200 * 150,
      afterCents: 3200 * 300,
    });
    await saveRate(placeId, flatRate(0.3));
    expect(await previewRemoval(placeId, null)).toMatchObject({
      sessions: 3200,
      beforeCents: 3200 * 300,
      afterCents: 3200 * 150,
    });
  });
});

test("a rate's preview passes over a left-out session, as the total does", async () => {
  const [kept, unwanted] = [charge(daysAgo(2), 10), charge(daysAgo(3), 40)];
  const owner = await world.synced({ charges: [kept, unwanted] });
  await owner.costEdits.setDefaultPrice(0.15);
  await owner.counting.leaveOut('session', keyOf(unwanted));
  const { placeId } = await owner.lists.session(keyOf(kept));

  expect(
    await owner.costEdits.previewRate(placeId, flatRate(0.3)),
  ).toMatchObject({ sessions: 1, beforeCents: 150, afterCents: 300 });
  await owner.costEdits.saveRate(placeId, flatRate(0.3));
  expect(await owner.report()).toMatchObject({ sessions: 1, evCents: 300 });
});

test('a session in reach of two pins takes the rate of the nearer, whichever was set first', async () => {
  const at = (metres, day) => charge(daysAgo(day), 10, metresFromHome(metres));
  const [south, north] = [at(0, 5), at(70, 4)];
  const owner = await world.synced({ charges: [south, north] });
  await owner.setRate(south, { usdPerKwh: 0.1 });
  await owner.setRate(north, { usdPerKwh: 0.4 });

  // Each is 25 m from one pin and 45 m from the other.
  world.car.charges.push(at(25, 3), at(45, 2));
  await owner.sync.run();
  const oldestFirst = (await owner.sessions()).reverse();
  expect(oldestFirst.map(session => session.costCents)).toEqual([
    100, 400, 100, 400,
  ]);
});
