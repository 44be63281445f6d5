import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  vehicle,
} from '../support/records';
import { runReport } from '../support/reportCommand';
import { setUpWorld } from '../support/testOwner';
import { importedAgain } from './histories';

const world = setUpWorld();

async function printed(history, ...flags) {
  world.providers.vehicles = [vehicle(history)];
  const { json } = await runReport(world, [
    '--json',
    '--period',
    '1Y',
    ...flags,
  ]);
  return json.vehicles[0];
}

test('a 5,000-mile drive that is deleted at Tessie stops counting', async () => {
  const drives = [drive(daysAgo(12), 10), drive(daysAgo(1), 20)];
  const bogus = drive(daysAgo(9), 5000, { hours: 80 });
  expect(await printed({ drives: [...drives, bogus] })).toMatchObject({
    miles: 5030,
    leftOut: 0,
  });
  expect(await printed({ drives })).toMatchObject({ miles: 30, leftOut: 1 });
});

test('an import that repeats 200 days changes nothing but what is left out', async () => {
  const history = dailyHistory(200);
  const before = await printed(history);
  const again = importedAgain(history);
  const twice = {
    drives: [...history.drives, ...again.drives],
    charges: [...history.charges, ...again.charges],
  };
  expect(await printed(twice, '--full')).toEqual({
    ...before,
    leftOut: 1000,
    notes: before.notes.toSpliced(1, 0, '1,000 records left out.'),
  });
});

test('a battery that rose with no session is counted in the period', async () => {
  const charges = [500, 400, 20, 10].map(days =>
    charge(daysAgo(days), 5, days === 20 ? {} : { starting_battery: 90 }),
  );
  expect(await printed({ charges })).toMatchObject({ unloggedCharges: 1 });
});
