import { DAY, HOUR } from '@/config/constants';
import { shortfallSentences as notesOf } from '@/utils/wording/shortfalls';
import { commuter } from '../support/commuter';
import {
  charge,
  daysAgo,
  drive,
  flatPrices,
  NOW,
  numberedVehicle,
  vehicle,
  VIN,
} from '../support/records';
import { dropsAfter } from '../support/syncChecks';
import { keyOf, setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

async function atHome(owner, period) {
  const [{ placeId }] = await owner.sessions();
  return (await owner.lists.monthsAtPlace(VIN, period, placeId)).total;
}

test('history that starts inside a period dates it, and Forever lacks nothing', async () => {
  const owner = await world.synced(commuter(35));
  const year = await owner.report('1Y');
  expect(year).toMatchObject({ historyStarts: '2026-05-26', evCents: 2000 });
  expect(year.months).toHaveLength(12);
  expect(year.months.at(-2)).toMatchObject({ month: '2026-05', partial: true });
  expect(await owner.report()).toMatchObject({
    historyStarts: null,
    shortfalls: [],
  });
});

test('after a first sync that was cut short in the evening, a place’s whole period is not fully read', async () => {
  Object.assign(world.providers, {
    vehicles: [vehicle(commuter(1005))],
    intercept: dropsAfter(2),
  });
  const owner = await world.owner({ clock: testClock(NOW + 12 * HOUR) });
  await owner.sync.run();
  expect(notesOf(await atHome(owner, 'forever'))).toEqual([
    'History is not fully read.',
  ]);
  // Its oldest record is five days into 3M, but older ones are still to be read.
  expect(notesOf(await atHome(owner, '3M'))).toEqual([]);
});

describe('cars that share a meter', () => {
  const failFor = number => {
    world.providers.intercept = ({ path }) =>
      path.includes(`${number}/`) && 500;
  };
  let owner;
  beforeEach(async () => {
    world.providers.vehicles = [1, 2, 3].map(number =>
      numberedVehicle(number, commuter(125)),
    );
    owner = await world.owner();
  });

  test('are not fully read while one has nothing stored', async () => {
    failFor(3);
    await owner.sync.run();
    const { shortfalls, allVehicles } = await atHome(owner, '3M');
    expect(shortfalls).toEqual([]);
    expect(allVehicles.cents).toBe(9000);
    expect(notesOf(allVehicles)).toEqual(['Car 3: History is not fully read.']);
  });

  test('name one that is behind, unless it has left the account', async () => {
    await owner.sync.run();
    owner.clock.time += 2 * DAY;
    failFor(2);
    world.providers.vehicles.pop();
    await owner.sync.run();
    expect(notesOf((await atHome(owner, '3M')).allVehicles)).toEqual([
      'Car 2: Read only through Jun 30, 2026.',
    ]);
  });

  test('add up their estimates, over all of each one’s history', async () => {
    world.providers.vehicles[2] = numberedVehicle(3, commuter(405));
    world.providers.vehicles.forEach(car =>
      Object.assign(car.charges[0], { cost: 0 }),
    );
    await owner.sync.run();
    const { allVehicles } = await atHome(owner, 'forever');
    expect(allVehicles.sessions).toBe(13 + 13 + 41);
    expect(notesOf(allVehicles)).toEqual(['$9.00 estimated at $0.15/kWh.']);
  });
});

test.each([
  [49, ['The battery ended 41 points lower, about $10.']],
  [80, ['The battery ended 10 points lower, about $3.']],
  [81, []],
  [null, []],
])(
  'a day trip from 90%% to %s says what the battery lost, and adds nothing',
  async (level, notes) => {
    const owner = await world.synced({
      charges: [
        charge(daysAgo(200), 30, { cost: 50 }),
        charge(daysAgo(5), 30, {
          cost: 10,
          starting_battery: 50,
          ending_battery: 90,
        }),
      ],
      drives: [
        drive(daysAgo(3), 150, {
          hours: 3,
          starting_battery: 90,
          ending_battery: level,
        }),
      ],
    });
    const trip = await owner.report({
      firstDay: '2026-06-27',
      lastDay: '2026-06-27',
    });
    expect([trip.evCents, notesOf(trip)]).toEqual([0, notes]);
    expect(notesOf(await owner.report('3M'))).toEqual([]);
  },
);

test('the owner’s own choices are no shortfall, and a skipped record is one', async () => {
  const history = commuter(125);
  history.drives.push(drive(daysAgo(2), -1));
  const owner = await world.synced(history);
  await owner.counting.leaveOut('session', keyOf(history.charges.at(-2)));
  expect(notesOf(await owner.report())).toEqual([
    '1 record could not be read.',
  ]);
});

test('a pump price from over three weeks later, or from another region, stands in', async () => {
  const fromJune = () =>
    flatPrices(3.5)().filter(([week]) => week >= '2026-06-01');
  const drives = ['2026-05-10T12:00-07:00', '2026-05-11T12:00-07:00'].map(
    start => drive(start, 10),
  );
  const later = await world.synced({ drives }, { prices: fromJune });
  expect(notesOf(await later.report())).toEqual([
    '10 mi at a stand-in pump price.',
  ]);
  const elsewhere = await world.synced(commuter(125), {
    prices: region => (region === 'NUS' ? flatPrices(3)() : []),
  });
  expect(notesOf(await elsewhere.report())).toEqual([
    '1,300 mi at a stand-in pump price.',
  ]);
});

test('the working has a line for each assumed price, and the note gives their range', async () => {
  const owner = await world.synced({
    charges: [
      charge(daysAgo(200), 40),
      charge(daysAgo(2), 10, { is_fast_charger: true }),
    ],
  });
  await owner.costEdits.setFastPrice(0.5);
  const report = await owner.report();
  expect(
    report.origins.map(line => [line.assumedPrice, line.kwh, line.cents]),
  ).toEqual([
    [0.15, 40, 600],
    [0.5, 10, 500],
  ]);
  expect(notesOf(report)).toEqual(['$11.00 estimated at $0.15–$0.50/kWh.']);
});
