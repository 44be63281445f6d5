import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { HOUR } from '@/config/constants';
import { daysAgo, VIN } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const DRIVES = 2500;

/** The first format's fixture, with more history than one step of the rebuild takes. */
function writeFirstFormat(path) {
  copyFileSync(join(__dirname, '../fixtures/format-1.sqlite'), path);
  const raw = new Sqlite(path);
  raw.exec(`BEGIN; DELETE FROM drives; DELETE FROM charge_sessions;
    DELETE FROM cost_overrides; DELETE FROM cost_reviews`);
  const addDrive = raw.prepare(
    `INSERT INTO drives (vin, id, started_at, ended_at, distance_mi, start_odometer_mi, end_odometer_mi, replaced)
    VALUES ('${VIN}', @id, @start, @start + ${HOUR}, @miles, @odometer, @odometer + @miles, @replaced)`,
  );
  for (let index = 0; index < DRIVES; index++) {
    const drive = {
      start: daysAgo(300) + index * 2 * HOUR,
      miles: 10,
      odometer: 1 + index * 10 + (index > 2200 ? 70 : 0),
      replaced: 0,
    };
    addDrive.run({ ...drive, id: `a${index}` });
    addDrive.run({ ...drive, id: `b${index}`, start: drive.start + 7000 });
  }
  const alone = { miles: 45000, odometer: null, replaced: 0 };
  addDrive.run({ ...alone, id: 'bogus', start: daysAgo(5) });
  addDrive.run({
    ...alone,
    id: 'merged',
    start: daysAgo(4),
    miles: 9,
    replaced: 1,
  });
  const addSession = raw.prepare(
    `INSERT INTO charge_sessions (vin, id, started_at, ended_at, energy_added_kwh, is_supercharger,
      source_cost, cost_cents, cost_origin) VALUES ('${VIN}', ?, ?, ?, ?, 0, 4, ?, ?)`,
  );
  addSession.run('whole', daysAgo(3), daysAgo(3) + 4 * HOUR, 20, 400, 'source');
  addSession.run('part', daysAgo(3), daysAgo(3) + HOUR, 5, 900, 'owner');
  raw.exec(`INSERT INTO cost_overrides VALUES ('${VIN}', 'part', 900); COMMIT`);
  raw.close();
}

test("a file of the first format gets today's rules and gaps as it opens, offline", async () => {
  const file = { name: 'data.sqlite', location: world.folder };
  writeFirstFormat(join(file.location, file.name));
  const owner = await world.owner({ file });
  expect(await owner.report()).toMatchObject({
    // Nothing took the place of the drive that was held to be merged.
    miles: DRIVES * 10 + 9,
    evCents: 400,
    leftOut: DRIVES + 2,
    unloggedMiles: 70,
  });
  expect((await owner.overview()).sessionsToReview).toEqual([
    { vin: VIN, id: 'whole' },
  ]);
});
