import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { HOUR } from '@/config/constants';
import firstFormat from '@/db/migrations/001-first-format';
import { charge, daysAgo, vehicle, VIN } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

/** Opens a file of the first format with one car, and whatever `statements` add. */
function upgraded(...statements) {
  const file = { name: 'old', location: world.folder };
  const old = new Sqlite(join(file.location, file.name));
  [
    ...firstFormat,
    'PRAGMA user_version = 1',
    `INSERT INTO vehicles VALUES ('${VIN}', 'Blue', 'Model Y', 2023, 1, 1, NULL, 0)`,
    ...statements,
  ].forEach(sql => old.exec(sql));
  old.close();
  return world.owner({ file });
}

test('a charge that the first format skipped is no longer called skipped once Tessie mends it', async () => {
  const mended = charge(daysAgo(3), 10);
  const owner = await upgraded(
    `INSERT INTO skipped_records VALUES ('${VIN}', 'charge', '${mended.id}', ${daysAgo(3)}, 0)`,
  );
  expect(await owner.report('3M')).toMatchObject({ sessions: 0, skipped: 1 });

  world.providers.vehicles = [vehicle({ charges: [mended] })];
  await owner.sync.run();
  expect(await owner.report('3M')).toMatchObject({ sessions: 1, skipped: 0 });
});

describe('after an upgrade from the first format, the default price', () => {
  async function questionAfter(askedForPrice) {
    const owner = await upgraded(
      `INSERT INTO settings VALUES ('askedForPrice', '${askedForPrice}')`,
      // With no position, only the default price can settle its cost.
      `INSERT INTO charge_sessions (vin, id, started_at, ended_at, energy_added_kwh, is_supercharger, cost_cents, cost_origin)
      VALUES ('${VIN}', '1', ${daysAgo(3)}, ${daysAgo(3) + HOUR}, 10, 0, 150, 'estimated')`,
    );
    return owner.places.priceQuestion(VIN, 'forever');
  }

  test('is not asked of an owner who has answered', async () => {
    expect(await questionAfter(true)).toBeNull();
  });

  test('is asked of one who has not', async () => {
    expect(await questionAfter(false)).toMatchObject({ subject: 'default' });
  });
});
