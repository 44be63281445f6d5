import fc from 'fast-check';
import { createHttpSources } from '@/api/httpSources';
import { DAY, HOUR } from '@/config/constants';
import { vehicle, VIN } from '../support/records';
import { openOwner, setUpWorld } from '../support/testOwner';
import ChangingList, { overlap } from './ChangingList';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 2026);
const SHORT_TIMEOUT = 25;
const STORED = {
  drives: 'distance_mi AS amount FROM drives',
  charges: 'energy_added_kwh AS amount FROM charge_sessions',
};

const world = setUpWorld();

const step = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields });
const kind = fc.constantFrom('drives', 'charges', 'charges');
// Bursts gather at the edges of windows, where records are easiest to lose or double.
const burst = fc.record({
  kind,
  daysAgo: fc.oneof(
    fc.constantFrom(0, 1, 14, 15, 89, 93, 94, 275, 279),
    fc.nat(1500),
  ),
  hours: fc.array(fc.constantFrom(1, 3, 9, 30, 90), {
    minLength: 1,
    maxLength: 4,
  }),
});
const change = step('change', {
  kind,
  how: fc.constantFrom(
    'edit',
    'merge',
    'merge',
    'split',
    'split',
    'forget',
    'unfinish',
    'corrupt',
    'mend',
  ),
  pick: fc.nat(),
  detail: fc.nat(2),
});
const fault = fc.constantFrom(
  'hang',
  401,
  429,
  500,
  'cut',
  'html',
  'reset',
  'stop',
);

const anyHistory = fc.record({
  server: fc.record({
    order: fc.constantFrom('newest', 'oldest'),
    windowTests: fc.constantFrom('start', 'end', 'both'),
    inclusive: fc.boolean(),
  }),
  bursts: fc.array(burst, { minLength: 2, maxLength: 8 }),
  steps: fc.array(
    fc.oneof(
      { weight: 6, arbitrary: change },
      { weight: 2, arbitrary: step('add', { burst }) },
      {
        weight: 2,
        arbitrary: step('wait', { days: fc.constantFrom(1, 13, 20, 31, 365) }),
      },
      {
        weight: 3,
        arbitrary: step('type', { pick: fc.nat(), usd: fc.nat(50) }),
      },
      { weight: 2, arbitrary: step('sync', { full: fc.boolean() }) },
      {
        weight: 3,
        arbitrary: step('sync', {
          full: fc.boolean(),
          fault,
          after: fc.nat(12),
          times: fc.constantFrom(1, 99),
        }),
      },
    ),
    { minLength: 5, maxLength: 25, size: 'max' },
  ),
});

async function startGame({ server }) {
  const game = {
    lists: [new ChangingList('drives'), new ChangingList('charges')],
    typed: new Map(),
    writesLeft: Infinity,
  };
  const sources = provider => (key, signal) =>
    createHttpSources(world.providers.origins, game.timeout)[provider](
      key,
      signal,
    );
  const wrapDb = db => ({
    ...db,
    write: plan =>
      game.writesLeft-- > 0
        ? db.write(plan)
        : Promise.reject(new Error('stopped')),
  });
  world.providers.reset(server);
  game.owner = await openOwner(null, {
    wrapDb,
    sources: { vehicles: sources('vehicles'), fuel: sources('fuel') },
  });
  game.listOf = name => game.lists.find(list => list.kind === name);
  return game;
}

const storedIn = ({ owner }, list) =>
  owner.db.read(reader =>
    reader.all(
      `SELECT CAST(id AS INTEGER) AS id, started_at / 1000 AS started_at, ended_at / 1000 AS ended_at,
        ${STORED[list.kind]} WHERE left_out = 0 ORDER BY 1`,
    ),
  );
const asStored = list =>
  list
    .wellFormed()
    .map(({ id, started_at, ended_at, [list.amount]: amount }) => ({
      id,
      started_at,
      ended_at,
      amount,
    }));
const byId = records => records.sort((a, b) => a.id - b.id);

async function playSync(game, { full, fault: failure, after, times }) {
  const { owner, lists } = game;
  if (full) {
    await owner.sync.requestReread();
  }
  const before = await Promise.all(lists.map(list => storedIn(game, list)));
  const lastTry = game.lastTry ?? owner.clock.time;
  game.lastTry = owner.clock.time;
  let requests = 0;
  game.timeout = failure === 'hang' ? { silence: SHORT_TIMEOUT } : undefined;
  game.writesLeft = failure === 'stop' ? after : Infinity;
  world.providers.vehicles = [
    vehicle({ drives: lists[0].served(), charges: lists[1].served() }),
  ];
  world.providers.intercept = () =>
    failure !== 'stop' &&
    ++requests > after &&
    requests <= after + times &&
    failure;
  const { outcome } = await owner.sync.run();
  game.writesLeft = Infinity;

  if (!failure) {
    expect(outcome).toBe('ok');
  }
  for (const [index, list] of lists.entries()) {
    const served = asStored(list);
    const now = await storedIn(game, list);
    const mayLeave = old =>
      served.some(record => record.id !== old.id && overlap(record, old));
    expect(
      before[index].filter(
        old => !now.some(record => record.id === old.id) && !mayLeave(old),
      ),
    ).toEqual([]);
    if (outcome === 'ok') {
      const recent = served.filter(
        record => record.started_at * 1000 > lastTry - 14 * DAY,
      );
      expect(now).toEqual(expect.arrayContaining(recent));
    }
  }
  return before;
}

const PLAY = {
  sync: playSync,

  wait({ owner }, { days }) {
    owner.clock.time += days * DAY;
  },

  add({ owner, listOf }, { burst: { kind: name, daysAgo, hours } }) {
    let start = owner.clock.time - daysAgo * DAY - 5 * HOUR;
    for (const length of hours) {
      listOf(name).add(start, length, length + 8, owner.clock.time);
      start += length * HOUR;
    }
  },

  change({ listOf }, { kind: name, how, pick, detail }) {
    const list = listOf(name);
    if (list.records.length > 0) {
      list[how](pick % list.records.length, detail);
    }
  },

  async type({ owner, typed }, { pick, usd }) {
    const sessions = (await owner.sessions()).filter(
      session => !session.needsReview,
    );
    if (sessions.length > 0) {
      const session = sessions[pick % sessions.length];
      await owner.costEdits.setOverride(session, usd);
      typed.set(session.id, usd * 100);
    }
  },
};

async function expectThePromise(game) {
  const before = await playSync(game, { full: true });
  for (const [index, list] of game.lists.entries()) {
    const served = asStored(list);
    const isWithheld = old =>
      list.defects.has(old.id) &&
      list.records.some(record => record.id === old.id);
    const kept = before[index]
      .filter(old => !served.some(record => record.id === old.id))
      .filter(
        old => isWithheld(old) || !served.some(record => overlap(record, old)),
      );
    expect(await storedIn(game, list)).toEqual(byId([...served, ...kept]));
  }

  const sessions = await Promise.all(
    (await game.owner.sessions()).map(game.owner.lists.session),
  );
  const shownAsTyped = sessions.flatMap(session =>
    session.reviews.map(cost => cost.overriddenSessionId),
  );
  const lostEdits = [...game.typed.keys()].filter(
    id =>
      !sessions.some(session => session.id === id) &&
      !shownAsTyped.includes(id),
  );
  expect(lostEdits).toEqual([]);

  const centsOf = session =>
    game.typed.get(session.id) ?? Math.round(session.energyAddedKwh * 15);
  expect(await game.owner.report('forever', VIN)).toMatchObject({
    complete: true,
    evCents: sessions.reduce((sum, session) => sum + centsOf(session), 0),
    skipped: game.lists.flatMap(list =>
      list.served().filter(record => record[list.amount] === 'corrupt'),
    ).length,
  });
}

test(
  `over ${HISTORIES} random histories and faults, a good re-read loses nothing and doubles nothing`,
  () =>
    fc.assert(
      fc.asyncProperty(anyHistory, async history => {
        const game = await startGame(history);
        try {
          history.bursts.forEach(each => PLAY.add(game, { burst: each }));
          for (const each of history.steps) {
            await PLAY[each.type](game, each);
          }
          await expectThePromise(game);
        } finally {
          await game.owner.close();
        }
      }),
      { seed: SEED, numRuns: HISTORIES },
    ),
  HISTORIES * 3000,
);
