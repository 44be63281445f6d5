import { HOUR } from '@/config/constants';
import { charge, daysAgo, drive, vehicle } from '../support/records';
import { runReport } from '../support/reportCommand';
import { holds } from '../support/syncChecks';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

/** 40 miles and $1.50 on each of 360 days, newest first. */
function year() {
  const days = Array.from({ length: 360 }, (_, index) => [
    daysAgo(index + 1),
    20000 - index * 40,
  ]);
  const steady = { starting_battery: null, ending_battery: null };
  return {
    drives: days.map(([start, odometer]) =>
      drive(start, 40, {
        starting_odometer: odometer - 40,
        ending_odometer: odometer,
      }),
    ),
    charges: days.map(([start, odometer]) =>
      charge(start + 2 * HOUR, 10, { odometer, cost: 1.5, ...steady }),
    ),
  };
}
const lastMonthOf = ({ drives, charges }) => ({
  drives: drives.slice(0, 30),
  charges: charges.slice(0, 30),
});
const WHOLE = { miles: 14400, evCents: 54000, shortfalls: [] };
const isForOld = list => request =>
  request.path.endsWith(list) && holds(request, daysAgo(200));

test('a pull that finds imported charges reads their drives too', async () => {
  const history = year();
  const owner = await world.synced(lastMonthOf(history));
  Object.assign(world.car, history);
  await owner.sync.run({ allCharges: true });
  expect(await owner.report()).toMatchObject(WHOLE);
});

test.each(['/charges', '/drives'])(
  'a pull that fails at the old %s is still a pull when it is tried again',
  async list => {
    const history = year();
    const owner = await world.synced(lastMonthOf(history));
    Object.assign(world.car, history);
    world.providers.intercept = request => isForOld(list)(request) && 'html';
    expect((await owner.sync.run({ allCharges: true })).outcome).toBe('failed');
    world.providers.intercept = () => null;
    await owner.sync.run();
    expect(await owner.report()).toMatchObject(WHOLE);
  },
);

test('sessions’ odometers show the miles before the first drive, and a real gap is asked about once', async () => {
  const { drives, charges } = year();
  const owner = await world.synced({ charges, drives: drives.slice(0, 30) });
  await owner.sync.run();
  expect((await owner.report()).unloggedMiles).toBe(329 * 40);
  expect(world.providers.requests.filter(isForOld('/drives'))).toHaveLength(2);
});

test('one empty reply for old drives is mended in the same sync', async () => {
  let empties = 1;
  world.providers.intercept = request =>
    isForOld('/drives')(request) && empties-- > 0 && { json: { results: [] } };
  expect(await (await world.synced(year())).report()).toMatchObject(WHOLE);
});

test.each([5, 17000, 19500, 999999])(
  'a reading of %d that both its neighbours contradict is ignored',
  async odometer => {
    const history = year();
    history.charges[20].odometer = odometer;
    expect(await (await world.synced(history)).report()).toMatchObject(WHOLE);
  },
);

test('the report command believes no deletion at its first read with another token', async () => {
  const car = vehicle(lastMonthOf(year()));
  world.providers.vehicles = [car];
  await runReport(world, []);
  car.charges.splice(3, 2);
  world.providers.token = 'another';
  const { json } = await runReport(world, ['--json'], {
    TESSIE_TOKEN: 'another',
  });
  expect(json.vehicles[0]).toMatchObject({ sessions: 30, leftOut: 0 });
});
