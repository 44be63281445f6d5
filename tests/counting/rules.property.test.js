import fc from 'fast-check';
import { readCharges, readDrives } from '@/api/tessieRecords';
import { REASON } from '@/config/counting';
import { createCountingService } from '@/services/counting';
import { recountAll } from '@/services/counting/recount';
import { planChunk } from '@/services/sync/planChunk';
import { openStoredData } from '@/services/app/upgrade';
import { naiveGaps, naiveReasons } from './naiveCounting';

// Small steps, so that a few records cross their edges.
jest.mock('@/config/counting', () => ({
  ...jest.requireActual('@/config/counting'),
  RECORDS_PER_STEP: 5,
}));

const RUNS = Number(process.env.COUNTING_HISTORIES ?? 60);
const VINS = ['first', 'second'];
const HOUR = 3600;
const DAY = 24 * HOUR;
const START = Date.UTC(2026, 0, 1) / 1000;
const KINDS = {
  drive: { table: 'drives', amount: 'odometer_distance', read: readDrives },
  session: {
    table: 'charge_sessions',
    amount: 'energy_added',
    read: readCharges,
  },
};

const maybe = arbitrary => fc.option(arbitrary, { freq: 4 });
const level = maybe(fc.constantFrom(30, 39, 40, 60));
const odometer = maybe(fc.constantFrom(100, 100.5, 101, 130));
// Few ids, days and lengths, so that cars and kinds share ids, and records meet and tie.
const anyRecord = fc.record({
  id: fc.integer({ min: 1, max: 24 }),
  day: fc.constantFrom(0, 1, 2, 8, 9, 14, 19, 20, 26, 33),
  hour: fc.nat(4),
  hours: fc.constantFrom(
    0,
    1,
    2,
    2,
    3,
    4,
    20,
    47,
    48,
    49,
    96,
    97,
    104,
    194,
    400,
  ),
  amount: fc.constantFrom(0.5, 10, 10, 1500, 2500),
  starting_battery: level,
  ending_battery: level,
  starting_odometer: odometer,
  ending_odometer: odometer,
});
const anyList = fc.uniqueArray(anyRecord, {
  selector: record => record.id,
  maxLength: 14,
  size: 'max',
});
const vin = fc.constantFrom(...VINS);
const anySync = fc.record({
  vin,
  // What Tessie now holds: the `keep` share of what it held, and these over it.
  drive: anyList,
  session: anyList,
  keep: fc.array(fc.boolean(), { minLength: 3, maxLength: 3 }),
  edges: fc.shuffledSubarray([-1, 1, 5, 9, 12, 19, 24, 30], { maxLength: 4 }),
  testedEnd: fc.constantFrom('started_at', 'ended_at'),
});
const anyChoice = fc.record({
  vin,
  kind: fc.constantFrom('drive', 'session'),
  pick: fc.nat(),
});
const anySteps = fc.array(fc.oneof(anySync, anyChoice), {
  minLength: 3,
  maxLength: 10,
  size: 'max',
});

function asTessie(kind, { day, hour, hours, amount, ...fields }) {
  const started_at = START + day * DAY + hour * HOUR;
  const ended_at = started_at + hours * HOUR;
  return { ...fields, started_at, ended_at, [KINDS[kind].amount]: amount };
}

/** Chunks that overlap by 4 days, in the order of `edges`. */
function chunksFor(edges) {
  const after = edge => Math.min(60, ...edges.filter(other => other > edge));
  return [...edges, -10].map(edge => ({
    from: START + edge * DAY,
    to: START + (after(edge) + 4) * DAY,
  }));
}

const newList = () => ({
  served: [],
  stored: new Map(),
  absences: new Map(),
  missing: new Set(),
  choices: new Map(),
});

function noteReply(list, { from, to }, reply, shownStarts) {
  for (const record of reply) {
    list.stored.set(record.id, record);
    list.absences.delete(record.id);
    list.missing.delete(record.id);
    shownStarts.push(record.started_at);
  }
  for (const old of list.stored.values()) {
    const inside = old.started_at > from && old.ended_at < to;
    if (inside && reply.length > 0 && !reply.includes(old)) {
      list.missing.add(old.id);
      const meets = one =>
        one.started_at < old.ended_at && old.started_at < one.ended_at;
      if (reply.some(meets)) {
        list.absences.set(old.id, 'merged');
      }
    }
    if (
      list.missing.has(old.id) &&
      !list.absences.has(old.id) &&
      shownStarts.some(start => start < old.started_at) &&
      shownStarts.some(start => start > old.started_at)
    ) {
      list.absences.set(old.id, 'deleted');
    }
  }
}

async function playSync(game, step) {
  const car = game.cars[step.vin];
  for (const [kind, list] of Object.entries(car)) {
    const fresh = step[kind].map(record => asTessie(kind, record));
    list.served = list.served
      .filter((_, index) => step.keep[index % 3])
      .filter(old => !fresh.some(record => record.id === old.id))
      .concat(fresh);
  }
  const shown = { drive: [], session: [] };
  let held;
  for (const { from, to } of chunksFor(step.edges)) {
    const [drives, charges] = Object.entries(car).map(([kind, list]) => {
      const reply = list.served.filter(
        one => one[step.testedEnd] >= from && one[step.testedEnd] <= to,
      );
      noteReply(list, { from, to }, reply, shown[kind]);
      return KINDS[kind].read(reply);
    });
    const chunk = { from: from * 1000, to: to * 1000 };
    const store = async reader => {
      const fetched = { chunk, drives, charges, held };
      const planned = await planChunk(reader, step.vin, fetched);
      held = planned.held;
      return planned.commands;
    };
    await game.db.write(store);
    await expectTheRules(game);
    game.writes = 0;
    await game.db.write(store);
    expect(game.writes).toBe(0);
  }
}

const reasonsIn = list => naiveReasons([...list.stored.values()], list);

async function playChoice(game, { vin: carVin, kind, pick }) {
  const list = game.cars[carVin][kind];
  const id = [...list.stored.keys()][pick % list.stored.size];
  if (id === undefined) {
    return;
  }
  const key = { vin: carVin, id: String(id) };
  if (reasonsIn(list).get(id)) {
    await game.counting.countIt(kind, key);
    list.choices.delete(id);
    if (reasonsIn(list).get(id)) {
      list.choices.set(id, true);
    }
  } else {
    await game.counting.leaveOut(kind, key);
    list.choices.set(id, false);
  }
  await expectTheRules(game);
}

async function expectTheRules({ db, cars }) {
  for (const [carVin, car] of Object.entries(cars)) {
    const select = sql => db.read(reader => reader.all(sql, [carVin]));
    const trail = [];
    for (const [kind, list] of Object.entries(car)) {
      const reasons = reasonsIn(list);
      const rows = await select(
        `SELECT id, left_out FROM ${KINDS[kind].table} WHERE vin = ?`,
      );
      expect(new Map(rows.map(row => [Number(row.id), row.left_out]))).toEqual(
        new Map([...reasons].map(([id, name]) => [id, REASON[name ?? 'none']])),
      );
      for (const record of list.stored.values()) {
        trail.push({ ...record, kind, reason: reasons.get(record.id) });
      }
    }
    expect(
      await select(
        `SELECT kind, started_at / 1000 AS start, ended_at / 1000 AS end, amount
        FROM gaps WHERE vin = ? ORDER BY kind, ended_at`,
      ),
    ).toEqual(naiveGaps(trail));
  }
}

const FORGET_VERDICTS = [
  'UPDATE drives SET left_out = 0',
  'UPDATE charge_sessions SET left_out = 0',
  'DELETE FROM gaps',
].map(sql => [sql, [[]]]);

test(
  'after every chunk and choice, and after a rebuild, what is stored equals the rules applied to every pair',
  () =>
    fc.assert(
      fc.asyncProperty(anySteps, async steps => {
        const game = { cars: {} };
        game.db = await openStoredData({
          name: 'test',
          location: ':memory:',
          onWrite: () => game.writes++,
        });
        game.counting = createCountingService(game);
        for (const each of VINS) {
          game.cars[each] = { drive: newList(), session: newList() };
        }
        try {
          for (const step of steps) {
            await (step.edges ? playSync : playChoice)(game, step);
          }
          await game.db.write(() => [...FORGET_VERDICTS, recountAll]);
          await expectTheRules(game);
        } finally {
          await game.db.close();
        }
      }),
      { seed: 11, numRuns: RUNS, interruptAfterTimeLimit: RUNS * 1000 },
    ),
  RUNS * 2000,
);
