import fc from 'fast-check';
import { DAY, HOUR } from '@/config/constants';
import StorageError from '@/db/StorageError';
import { numberedVehicle } from '../support/records';
import { expectStoredCostsToBeCurrent } from '../support/storedCosts';
import { memorySecrets, openOwner } from '../support/testOwner';
import ChangingList from './model/ChangingList';
import { faultyTessie } from './model/faultyTessie';
import { anyHistory } from './model/histories';
import {
  expectFiguresOfTheRows,
  expectSyncToKeepItsPromises,
  readStored,
} from './model/promises';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 120);
const SEED = Number(process.env.SYNC_SEED ?? 2026);
const SHRINKING_TIME = 20000;
const TIME_LIMIT = HISTORIES * 3000 + SHRINKING_TIME;
const PERIODS = ['3M', '1Y', 'forever'];

function newCar(game, number) {
  return {
    ...numberedVehicle(number),
    lists: [new ChangingList('drives'), new ChangingList('charges')],
    selected: true,
    lastTriedAt: 0,
    centsOf: ({ typedCents, energy_added: kwh }) =>
      typedCents ?? Math.round(kwh * game.centsPerKwh),
  };
}

async function startGame({ cars, habits }) {
  const game = {
    habits: { ...habits },
    centsPerKwh: 15,
    turn: 0,
    rereadTurn: -1,
    writesLeft: Infinity,
    changedTables: new Set(),
    // When each form of a record first was at Tessie.
    births: new WeakMap(),
    carAt: index => game.cars[index % cars],
    listOf: ({ car, kind }) =>
      game.carAt(car).lists.find(list => list.kind === kind),
  };
  game.cars = Array.from({ length: cars }, (_, at) => newCar(game, at + 1));
  game.owner = await openOwner(null, {
    file: {
      name: 'model',
      location: ':memory:',
      onWrite: tables => tables.forEach(name => game.changedTables.add(name)),
    },
    secrets: memorySecrets({ vehicleToken: 'token' }),
    sources: { vehicles: () => game.openSource() },
    wrapDb: db => ({
      ...db,
      write: plan =>
        game.writesLeft-- > 0
          ? db.write(plan)
          : Promise.reject(new StorageError('write')),
    }),
  });
  for (const car of game.cars) {
    car.stored = await readStored(game.owner, car.vin);
  }
  return game;
}

function noteBirths({ cars, births, owner, turn }) {
  for (const record of cars
    .flatMap(car => car.lists)
    .flatMap(list => list.records)) {
    if (!births.has(record)) {
      births.set(record, { turn, time: owner.clock.time });
    }
  }
}

/** What a sync that went well for `car` had to read, by the rules for what is due. */
function dueFor(game, car, list, way) {
  const { births, rereadTurn, owner } = game;
  const recentFrom = (car.lastTriedAt - 14 * DAY) / 1000;
  const isAll = way === 'reread' || (way === 'pull' && list.kind === 'charges');
  const isOverdue = ({ turn, time }) =>
    turn < rereadTurn || time <= owner.clock.time - 30 * DAY;
  return (start, record) =>
    isAll || start >= recentFrom || (record && isOverdue(births.get(record)));
}

async function playSync(game, { way, fault, delays = [0] }) {
  const { owner, cars, habits } = game;
  if (way === 'reread') {
    await owner.sync.requestReread();
    game.rereadTurn = game.turn;
  }
  game.openSource = faultyTessie({
    habits,
    vehicles: cars.map(car => ({
      ...car,
      drives: car.lists[0].served(),
      charges: car.lists[1].served(),
    })),
    fault,
    delays,
    now: owner.clock.time,
    cancel: () => owner.sync.pausedFor(() => {}),
  });
  game.writesLeft = fault?.type === 'writes' ? fault.after : Infinity;
  const result = await owner.sync.run({ allCharges: way === 'pull' });
  game.writesLeft = Infinity;

  if (!fault || fault.type === 'length') {
    expect(result.problems).toEqual([]);
  }
  expect(result.problems.map(({ cause }) => cause)).not.toContain('bug');
  for (const car of cars) {
    const wentWell =
      car.selected &&
      result.outcome !== 'cancelled' &&
      !result.problems.some(({ vin }) => vin === null || vin === car.vin);
    const after = await readStored(owner, car.vin);
    for (const list of car.lists) {
      const wasDue = wentWell ? dueFor(game, car, list, way) : () => false;
      expectSyncToKeepItsPromises(list, car.stored, after, wasDue);
    }
    if (wentWell) {
      expect(await owner.report('forever', car.vin)).toMatchObject({
        complete: true,
        syncedThrough: owner.clock.time,
      });
    }
    car.stored = after;
    if (car.selected) {
      car.lastTriedAt = owner.clock.time;
    }
  }
}

const PLAY = {
  sync: playSync,

  wait({ owner }, { days }) {
    owner.clock.time += days * DAY;
  },

  add({ owner: { clock }, listOf }, { burst }) {
    const start = clock.time - burst.daysAgo * DAY - 5 * HOUR;
    listOf(burst).add(start, burst.hours, clock.time);
  },

  change({ listOf }, step) {
    const list = listOf(step);
    if (list.records.length > 0) {
      list[step.how](step.pick % list.records.length, step.detail);
    }
  },

  setCap({ habits }, { cap }) {
    habits.cap = cap;
  },

  async toggle({ owner, cars, carAt }, step) {
    const car = carAt(step.car);
    const others = cars.filter(other => other !== car && other.selected);
    if (others.length > 0 && car.stored.syncedThrough !== null) {
      car.selected = !car.selected;
      const chosen = cars.filter(one => one.selected);
      await owner.vehicles.select(chosen.map(({ vin }) => vin));
    }
  },

  async override({ owner, carAt }, { car, pick, usd }) {
    const { vin, stored } = carAt(car);
    const sessions = stored.charges.filter(row => !row.reason);
    if (sessions.length > 0) {
      const { id } = sessions[pick % sessions.length];
      await owner.costEdits.setOverride({ vin, id: String(id) }, usd);
      expect(
        (await owner.lists.session({ vin, id: String(id) })).costCents,
      ).toBe(usd * 100);
    }
  },

  async removeOverride({ owner, cars }, { pick }) {
    const all = cars.flatMap(car =>
      car.stored.charges
        .filter(row => !row.reason && row.typedCents !== null)
        .map(({ id }) => ({ car, id })),
    );
    if (all.length > 0) {
      const { car, id } = all[pick % all.length];
      await owner.costEdits.removeOverride({ vin: car.vin, id: String(id) });
      expect(
        (await owner.lists.session({ vin: car.vin, id: String(id) }))
          .costOrigin,
      ).toBe('estimated');
    }
  },

  async setPrice(game, { cents }) {
    await game.owner.costEdits.setDefaultPrice(cents / 100);
    game.centsPerKwh = cents;
  },
};

async function play(game, step) {
  const { owner, cars, changedTables } = game;
  game.turn++;
  await PLAY[step.type](game, step);
  noteBirths(game);
  // A step at Tessie alone changes no row and no figure, so the last checks stand.
  if (changedTables.size > 0 || step.type === 'wait') {
    for (const car of cars) {
      car.stored.charges = (await readStored(owner, car.vin)).charges;
      const choice = PERIODS[game.turn % PERIODS.length];
      await expectFiguresOfTheRows(owner, car, car.stored, choice);
    }
  }
  changedTables.delete('read_stretches');
  if (changedTables.size > 0) {
    await expectStoredCostsToBeCurrent(owner);
  }
  changedTables.clear();
}

async function playHistory(history) {
  const game = await startGame(history);
  const steps = [
    ...history.bursts.map(burst => ({ type: 'add', burst })),
    ...history.steps,
    { type: 'sync', way: 'reread' },
  ];
  try {
    for (const step of steps) {
      await play(game, step);
    }
  } finally {
    await game.owner.close();
  }
}

test(
  `over ${HISTORIES} random histories, what is called complete is what Tessie held when it was read`,
  () => {
    setTimeZone('America/Los_Angeles');
    let failedAt = Infinity;
    return fc.assert(
      fc.asyncProperty(anyHistory, async history => {
        if (Date.now() - failedAt < SHRINKING_TIME) {
          await playHistory(history).catch(error => {
            failedAt = Math.min(failedAt, Date.now());
            throw error;
          });
        }
      }),
      { seed: SEED, numRuns: HISTORIES, includeErrorInReport: true },
    );
  },
  TIME_LIMIT,
);
