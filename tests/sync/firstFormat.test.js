import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DAY, SECOND } from '@/config/constants';
import { readStretches } from '@/db/syncProgress';
import { daysAgo, NOW, vehicle, VIN } from '../support/records';
import { completeness } from '../support/syncChecks';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

function openFirstFormat(sql, ...params) {
  const file = { name: 'data.sqlite', location: world.folder };
  const path = join(file.location, file.name);
  copyFileSync(join(__dirname, '../fixtures/format-1.sqlite'), path);
  const raw = new Sqlite(path);
  raw.prepare(sql).run(...params);
  raw.close();
  return world.owner({ file });
}

const withMarks = marks =>
  openFirstFormat(
    `UPDATE sync_progress
    SET history_from = ?, pass_from = ?, pass_started_at = ?, catch_up_from = ?`,
    ...marks,
  );

const after = days => daysAgo(days) + SECOND;

test.each([
  [
    'a whole sync',
    [0, 0, daysAgo(20), daysAgo(14)],
    [[0, NOW]],
    [true, true, true],
  ],
  [
    'a first sync cut after one chunk',
    [daysAgo(93), daysAgo(93), NOW, daysAgo(14)],
    [[after(93), NOW]],
    [true, false, false],
  ],
  [
    'a first sync cut within its first 93 days',
    [daysAgo(46), daysAgo(46), NOW, daysAgo(93)],
    [[after(46), NOW]],
    [false, false, false],
  ],
  [
    'a monthly re-read that was cut',
    [0, daysAgo(93), NOW, daysAgo(14)],
    [[0, NOW]],
    [true, true, true],
  ],
  [
    'two years away and then one chunk',
    [0, daysAgo(93), NOW, daysAgo(744)],
    [
      [0, daysAgo(730)],
      [after(93), NOW],
    ],
    [true, false, false],
  ],
  [
    'the same and a request to re-read',
    [0, daysAgo(93), 0, daysAgo(744)],
    [
      [0, daysAgo(730)],
      [after(93), daysAgo(85)],
    ],
    [true, false, false],
  ],
  [
    'a sync with the clock at 1970',
    [-88 * DAY, -88 * DAY, 5 * DAY, -9 * DAY],
    [],
    [false, false, false],
  ],
])(
  "format 1's progress after %s carries over, all of it due",
  async (_name, marks, stretches, complete) => {
    const owner = await withMarks(marks);
    expect(await owner.db.read(reader => readStretches(reader, VIN))).toEqual(
      stretches.map(([from, to]) => ({ from, to, dueAt: 0 })),
    );
    expect(await completeness(owner)).toEqual(complete);
  },
);

test('the first sync after the upgrade reads all history again', async () => {
  const owner = await withMarks([0, 0, NOW, daysAgo(14)]);
  world.providers.vehicles = [vehicle()];
  await owner.sync.run();
  expect(world.providers.requests.map(({ query }) => query.from)).toContain(
    '0',
  );
});

test('a range that no car has, stored by format 1, is dropped', async () => {
  const owner = await openFirstFormat(
    'UPDATE snapshots SET rated_range_mi = 1500, full_range_mi = 2000',
  );
  expect((await owner.reports.vehicleFigures(VIN)).ratedRangeMi).toBeNull();
});
