import assert from 'node:assert';
import { DAY } from '@/config/constants';
import { MOST_DELETIONS, REASON } from '@/config/counting';
import { readCoverage } from '@/services/totals';
import { overlap } from './ChangingList';

// What a sync promises, checked from outside: from Tessie's records, the stored
// rows, and what the app calls complete. Times here are Tessie's, in seconds.

const STORED = {
  drives: 'distance_mi AS odometer_distance FROM drives',
  charges: `energy_added_kwh AS energy_added,
    (SELECT cents FROM cost_overrides WHERE vin = session.vin AND session_id = session.id) AS typedCents
    FROM charge_sessions session`,
};
const ABSENT = new Map([
  [REASON.merged, 'merged'],
  [REASON.deleted, 'deleted'],
]);
const FOUR_DAYS = (4 * DAY) / 1000;

const byId = records => new Map(records.map(record => [record.id, record]));
const isAbsent = row => ABSENT.has(row.reason);
const contains = (a, b) =>
  a.started_at <= b.started_at && b.ended_at <= a.ended_at;

function check(holds, promise, ...records) {
  if (!holds) {
    assert.fail(`${promise}: ${JSON.stringify(records)}`);
  }
}

/** What the app has stored of one car, and which starts it calls complete. */
export const readStored = ({ db, clock }, vin) =>
  db.read(async reader => {
    const rows = {};
    for (const [kind, source] of Object.entries(STORED)) {
      rows[kind] = await reader.all(
        `SELECT CAST(id AS INTEGER) AS id, started_at / 1000 AS started_at, ended_at / 1000 AS ended_at,
          left_out AS reason, ${source} WHERE vin = ? ORDER BY started_at`,
        [vin],
      );
    }
    const { of, syncedThrough } = await readCoverage(reader, vin, clock.now());
    const covers = seconds =>
      of({ from: seconds * 1000, to: seconds * 1000 + 1 }).complete;
    return { ...rows, syncedThrough, covers };
  });

/** A row changes only into what Tessie holds now, or leaves for a reason that Tessie gives now. */
function expectOnlyTessiesChanges(list, before, after, isSame) {
  const served = byId(list.records);
  const rows = byId(after);
  before.forEach(old => check(rows.has(old.id), 'No row is lost', old));
  const olds = byId(before);
  for (const row of after) {
    const old = olds.get(row.id);
    if (old && isSame(old, row) && isAbsent(old) === isAbsent(row)) {
      continue;
    }
    if (!isAbsent(row)) {
      const isServed = isSame(row, served.get(row.id));
      const isBack = isSame(row, old) && list.wasEditedNear(row);
      check(isServed || isBack, "A row is Tessie's", row, served.get(row.id));
      continue;
    }
    const hasReason =
      row.reason === REASON.merged
        ? list.records.some(record => overlap(record, row))
        : list.records[0]?.started_at < row.started_at &&
          list.records.at(-1).started_at > row.started_at;
    check(!served.has(row.id) && hasReason, 'A row leaves for a reason', row);
  }
}

/** Wherever `wasRead`, the rows are Tessie's records, less what it may only have forgotten. */
function expectReadPartsToMatch(list, after, wasRead, isSame) {
  const rows = byId(after);
  const wellFormed = list.wellFormed();
  for (const record of wellFormed) {
    const row = rows.get(record.id);
    if (wasRead(record.started_at, record)) {
      check(
        isSame(record, row) && !isAbsent(row),
        'What was read is stored',
        record,
        row,
      );
    }
  }
  const served = byId(list.records);
  const gone = after.filter(row => !served.has(row.id) && !isAbsent(row));
  if (gone.length > MOST_DELETIONS) {
    gone.forEach(row => list.lostIds.add(row.id));
  }
  for (const row of gone.filter(
    one => !one.reason && wasRead(one.started_at),
  )) {
    const near = wellFormed.filter(
      record =>
        Math.abs(record.started_at - row.started_at) < FOUR_DAYS &&
        wasRead(record.started_at),
    );
    const isWithheld = list.records.some(
      record =>
        list.defects.has(record.id) && record.started_at === row.started_at,
    );
    const isReplaced = near.some(
      one => contains(one, row) || contains(row, one),
    );
    const isDeleted =
      !list.lostIds.has(row.id) &&
      near.some(one => one.started_at < row.started_at) &&
      near.some(
        one =>
          one.started_at > row.started_at &&
          one.ended_at < row.started_at + FOUR_DAYS,
      );
    check(
      isWithheld || list.wasEditedNear(row) || !(isReplaced || isDeleted),
      'What is gone stops counting',
      row,
    );
  }
}

/**
 * After a sync, however it ended. A part that has just become complete equals
 * Tessie's state now, and other rows stay as they were or move to that state. So
 * every complete range equals Tessie's state as of when each part was read.
 * `wasDue(start, record)` names what else this sync had to read.
 */
export function expectSyncToKeepItsPromises(list, before, after, wasDue) {
  const isSame = (a, b) =>
    ['started_at', 'ended_at', list.amount].every(key => a[key] === b?.[key]);
  const wasRead = (start, record) =>
    wasDue(start, record) || (after.covers(start) && !before.covers(start));
  const rows = after[list.kind];
  expectOnlyTessiesChanges(list, before[list.kind], rows, isSame);
  expectReadPartsToMatch(list, rows, wasRead, isSame);
}

/** A period that is called complete has no hole, and its figures are those of the rows that count. */
export async function expectFiguresOfTheRows(owner, car, stored, choice) {
  const report = await owner.reports.savings(car.vin, choice);
  const { range, openEnded } = report.period;
  const isIn = ({ started_at }) =>
    openEnded ||
    (started_at * 1000 >= range.from && started_at * 1000 < range.to);
  const counted = rows => rows.filter(row => !row.reason && isIn(row));
  const sum = values => values.reduce((total, value) => total + value, 0);
  const miles = sum(counted(stored.drives).map(row => row.odometer_distance));
  assert.equal(report.evCents, sum(counted(stored.charges).map(car.centsOf)));
  check(
    Math.abs(report.miles - miles) < 1e-6,
    'Miles add up',
    report.miles,
    miles,
  );

  const unread = car.lists
    .flatMap(list => list.records)
    .find(
      record =>
        isIn(record) &&
        record.started_at * 1000 < report.syncedThrough &&
        !stored.covers(record.started_at),
    );
  check(!(report.complete && unread), 'A complete period has no hole', unread);
}
