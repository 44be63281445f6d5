import { HOUR } from '@/config/constants';
import { charge, daysAgo } from '../support/records';
import { keyOf, setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const session = (id, startHour, hours) =>
  charge(daysAgo(3) + startHour * HOUR, hours * 10, { id, hours });
const [A, B] = [session('A', 0, 2), session('B', 2, 2)];
const [WHOLE, COPY] = [session('C', 0, 4), session('C', 0.01, 2)];
const EARLIER = session('Z', -5, 1);

async function flagsAfter(stored, typed, ...laterLists) {
  const owner = await world.synced({ charges: stored });
  await owner.costEdits.setOverride({ ...keyOf(A), id: typed }, 9);
  for (const charges of laterLists) {
    world.car.charges = charges;
    await owner.sync.run();
  }
  const flagged = await Promise.all(
    (await owner.overview()).sessionsToReview.map(owner.lists.session),
  );
  return {
    owner,
    flags: Object.fromEntries(
      flagged.map(one => [one.id, one.reviews.map(cost => cost.overrideCents)]),
    ),
  };
}

test.each([
  [
    'the edited session is merged away',
    [A, B],
    'B',
    [[session('A', 0, 4)]],
    { A: [900] },
  ],
  [
    'another is merged into the edited one',
    [A, B],
    'A',
    [[session('A', 0, 4)]],
    { A: [900] },
  ],
  ['a merge gets a new id', [A, B], 'A', [[session('C', 0, 4)]], { C: [900] }],
  [
    'a split keeps the id',
    [A],
    'A',
    [[session('A', 0, 1), session('C', 1, 1)]],
    { A: [900], C: [900] },
  ],
  [
    'a split gets new ids',
    [A],
    'A',
    [[session('C', 0, 1), session('D', 1, 1)]],
    { C: [900], D: [900] },
  ],
  [
    'a merge is merged again',
    [A, B],
    'B',
    [[session('A', 0, 4)], [session('E', 0, 5)]],
    { E: [900] },
  ],
  [
    'a longer session covers the edited one',
    [A],
    'A',
    [[A, WHOLE]],
    { C: [900] },
  ],
  [
    'a cover of the edited one goes away again',
    [A],
    'A',
    [[A, WHOLE], [A]],
    {},
  ],
  [
    'the edited one is deleted and its copy stays',
    [A, COPY],
    'A',
    [[COPY]],
    {},
  ],
  [
    'the edited one turns out impossible',
    [A, COPY],
    'A',
    [[{ ...A, energy_added: 9000 }, COPY]],
    { C: [900] },
  ],
  [
    'another takes the place of a deleted one later',
    [EARLIER, A, B],
    'A',
    [
      [EARLIER, B],
      [EARLIER, session('C', 0, 1), B],
    ],
    { C: [900] },
  ],
  ['a copy of the edited one comes and goes', [A], 'A', [[A, COPY], [A]], {}],
  [
    'the edited one is deleted and none takes its place',
    [EARLIER, A, B],
    'A',
    [[EARLIER, B]],
    {},
  ],
  ['only a bill changes', [A, B], 'A', [[{ ...A, cost: 5 }, B]], {}],
  [
    'only an end time is corrected',
    [A],
    'A',
    [[{ ...A, ended_at: A.ended_at + 60 }]],
    {},
  ],
])(
  'when %s, what remains shows what was typed',
  async (_name, stored, typed, laterLists, expected) => {
    expect((await flagsAfter(stored, typed, ...laterLists)).flags).toEqual(
      expected,
    );
  },
);

test.each([
  ['confirms', edits => edits.confirmCost(keyOf(A)), 600],
  ['changes', edits => edits.setOverride(keyOf(A), 12), 1200],
])(
  'the flag stays until the owner %s the cost',
  async (_name, settle, evCents) => {
    const merged = [session('A', 0, 4)];
    const { owner, flags } = await flagsAfter([A, B], 'B', merged, merged);
    expect(flags).toEqual({ A: [900] });
    await settle(owner.costEdits);
    await owner.reread();
    expect((await owner.overview()).sessionsToReview).toEqual([]);
    expect((await owner.report()).evCents).toBe(evCents);
  },
);

test('a cost that is confirmed on a cover stays confirmed', async () => {
  const { owner } = await flagsAfter([A], 'A', [A, WHOLE]);
  await owner.costEdits.confirmCost(keyOf(WHOLE));
  await owner.reread();
  expect((await owner.overview()).sessionsToReview).toEqual([]);
});

test.each([
  ['its position moves by a metre', { latitude: WHOLE.latitude + 1e-5 }],
  ['it gets a new id', { id: 'D' }],
])(
  'a confirmed cost is not questioned again when %s',
  async (_name, change) => {
    const { owner, flags } = await flagsAfter([A, B], 'A', [WHOLE]);
    expect(flags).toEqual({ C: [900] });
    await owner.costEdits.confirmCost(keyOf(WHOLE));
    world.car.charges = [{ ...WHOLE, ...change }];
    await owner.sync.run();
    expect((await owner.overview()).sessionsToReview).toEqual([]);
  },
);

test('the parts of a session that the owner leaves out show what was typed on it', async () => {
  const { owner } = await flagsAfter([A, B, WHOLE], 'C');
  await owner.counting.leaveOut('session', keyOf(WHOLE));
  expect((await owner.overview()).sessionsToReview).toEqual([A, B].map(keyOf));
});
