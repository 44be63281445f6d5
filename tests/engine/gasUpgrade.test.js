import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import firstFormat from '@/db/migrations/001-first-format';
import { AUSTIN, LOS_ANGELES, regionalPrices } from '../support/cities';
import { charge, drive, NOW, vehicle, VIN } from '../support/records';
import { carNamed, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const history = {
  charges: [
    charge('2026-05-04T12:00Z', 40, LOS_ANGELES),
    charge('2026-06-15T12:00Z', 40, AUSTIN),
  ],
  drives: [drive('2026-05-13T12:00Z', 300), drive('2026-06-17T12:00Z', 300)],
};
// The week of the first drive is missing, and the last is in the future.
const CALIFORNIA = {
  '2026-04-27': 4,
  '2026-05-04': 5,
  '2026-06-15': 6,
  '9999-12-27': 9,
};
const MAY = { firstDay: '2026-05-01', lastDay: '2026-05-31' };

function upgraded(settings) {
  const old = new Sqlite(join(world.folder, 'old'));
  [...firstFormat, 'PRAGMA user_version = 1'].forEach(sql => old.exec(sql));
  const insert = (table, row) =>
    old.prepare(`INSERT INTO ${table} VALUES (${row.map(() => '?')})`).run(row);
  const timesOf = record => [
    VIN,
    String(record.id),
    record.started_at * 1000,
    record.ended_at * 1000,
  ];
  insert('vehicles', [VIN, 'Blue', 'Model Y', 2023, 1, 1, null, NOW]);
  for (const record of history.charges) {
    const { latitude, longitude } = record;
    const rest = [40, 40, 30, 80, 0, 0, 600, 'estimated', 0];
    insert('charge_sessions', [
      ...timesOf(record),
      latitude,
      longitude,
      ...rest,
    ]);
  }
  for (const record of history.drives) {
    insert('drives', [...timesOf(record), 300, ...Array(7).fill(null), 0]);
  }
  for (const [week, price] of Object.entries(CALIFORNIA)) {
    insert('fuel_prices', ['SCA', 'regular', week, price, NOW]);
  }
  for (const [key, value] of Object.entries(settings)) {
    insert('settings', [key, JSON.stringify(value)]);
  }
  old.close();
  return world.owner({ file: { name: 'old', location: world.folder } });
}

const suvGas = async (owner, period) =>
  carNamed(await owner.report(period), 'SUV').gasCents;

test('a picked region keeps its stored prices, offline', async () => {
  expect(await suvGas(await upgraded({ fuelRegion: 'SCA' }))).toBe(11000);
});

test('under Automatic, stored prices serve their region, and another is a dash until it arrives', async () => {
  const owner = await upgraded({ suggestedRegion: 'SCA' });
  expect([await suvGas(owner, MAY), await suvGas(owner)]).toEqual([5000, null]);
  expect((await owner.report()).blocker).toBe('no-prices');

  world.providers.vehicles = [vehicle(history)];
  world.providers.prices = regionalPrices({ SCA: 5, STX: 3 });
  await owner.sync.run();
  expect(await suvGas(owner)).toBe(8000);
});
