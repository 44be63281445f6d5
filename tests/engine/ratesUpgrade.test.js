import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import firstFormat from '@/db/migrations/001-first-format';
import { daysAgo, metresFromHome, VIN } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

/** Sessions are `[metres north, days ago, cents, origin, Supercharger bill]`, of 10 kWh each. */
async function upgraded(rates, sessions) {
  const old = new Sqlite(join(world.folder, 'old'));
  [...firstFormat, 'PRAGMA user_version = 1'].forEach(sql => old.exec(sql));
  const position = metres => Object.values(metresFromHome(metres));
  rates.forEach(([metres, usdPerKwh, firstDay = null], index) =>
    old
      .prepare('INSERT INTO place_rates VALUES (?, ?, ?, ?, ?, ?)')
      .run(
        index + 1,
        ...position(metres),
        usdPerKwh,
        firstDay,
        firstDay ? Date.parse(`${firstDay}T00:00-07:00`) : 0,
      ),
  );
  sessions.forEach(([metres, days, cents, origin, bill = null], index) =>
    old
      .prepare(
        'INSERT INTO charge_sessions VALUES (?, ?, ?, ?, ?, ?, 10, 10, 0, 0, ?, ?, ?, ?, 0)',
      )
      .run(
        VIN,
        String(index),
        daysAgo(days),
        daysAgo(days) + 1,
        ...position(metres),
        Number(bill !== null),
        bill,
        cents,
        origin,
      ),
  );
  old.close();
  const owner = await world.owner({
    file: { name: 'old', location: world.folder },
  });
  const stored = (await owner.sessions()).sort((a, b) => a.id - b.id);
  expect(stored.map(session => session.costCents)).toEqual(
    sessions.map(([, , cents]) => cents),
  );
  return { owner, stored, origins: stored.map(session => session.costOrigin) };
}

test('a rate becomes a place, and a free Supercharge that it covered keeps its cost', async () => {
  const { owner, stored, origins } = await upgraded(
    [
      [0, 0.1],
      [0, 0.2, '2026-06-20'],
      [900, 0.3],
    ],
    [
      [49, 30, 100, 'rate'],
      [0, 5, 200, 'rate'],
      [51, 4, 150, 'estimated'],
      [20, 3, 200, 'rate', 0],
      [20, 2, 400, 'source', 4],
      [900, 1, 300, 'rate'],
    ],
  );
  expect(origins).toEqual([
    'rate',
    'rate',
    'estimated',
    'rate',
    'source',
    'rate',
  ]);
  expect((await owner.places.one(stored[0].placeId)).rates).toMatchObject([
    { firstDay: null, usdPerKwh: 0.1, windows: [] },
    { firstDay: '2026-06-20', usdPerKwh: 0.2, windows: [] },
  ]);
  expect((await owner.places.list(VIN, 'forever')).places).toHaveLength(4);
});

test('where rates were set from different positions, what one place cannot price keeps its cost', async () => {
  const { origins } = await upgraded(
    [
      [0, 0.1],
      [40, 0.2, '2026-06-20'],
    ],
    [
      [10, 30, 100, 'rate'],
      [10, 5, 200, 'rate'],
      [-30, 4, 100, 'rate'],
      [80, 3, 200, 'rate'],
      [80, 29, 150, 'estimated'],
    ],
  );
  expect(origins).toEqual([
    'rate',
    'rate',
    'override',
    'override',
    'estimated',
  ]);
});
