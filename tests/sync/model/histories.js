import fc from 'fast-check';

const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const step = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields });

const car = fc.nat(2);
const kind = fc.constantFrom('drives', 'charges');
const cap = fc.constantFrom(Infinity, Infinity, 100, 100, 250);

// Records gather at the edges of chunks, where they are easiest to lose or double.
const daysAgo = fc.oneof(
  fc.constantFrom(0, 1, 14, 15, 89, 93, 94, 364, 368),
  fc.nat(1500),
);
const crowd = (kinds, counts, lengths = [0.25, 2, 8]) =>
  fc.record({
    car,
    kind: kinds,
    daysAgo,
    hours: fc
      .tuple(counts, fc.constantFrom(...lengths))
      .map(([count, hours]) => Array(count).fill(hours)),
  });
const burst = weighted(
  [
    700,
    fc.record({
      car,
      kind,
      daysAgo,
      hours: fc.array(fc.constantFrom(1, 3, 9, 30, 90), {
        minLength: 1,
        maxLength: 4,
      }),
    }),
  ],
  // Enough to meet a cap, and enough to fill the app's own limit.
  [36, crowd(fc.constant('drives'), fc.constantFrom(100, 130, 260))],
  [2, crowd(fc.constant('charges'), fc.constant(110))],
  [4, crowd(fc.constant('drives'), fc.constant(2100), [0.25])],
);

const change = step('change', {
  car,
  kind,
  how: fc.constantFrom(
    ...['edit', 'merge', 'merge', 'split', 'split', 'copy', 'copy'],
    ...['remove', 'remove', 'forgetOlder', 'makeImpossible'],
    ...['unfinish', 'corrupt', 'mend'],
  ),
  pick: fc.nat(),
  detail: fc.nat(2),
});

const status = fc.constantFrom(500, 504, 'timeout');
const fault = fc.oneof(
  step('requests', {
    reply: fc.constantFrom(401, 429, 500, 'timeout', 'offline', 'html'),
    after: fc.nat(14),
    times: fc.constantFrom(1, 3, 999),
  }),
  step('day', { reply: status, daysAgo }),
  step('length', { reply: status, days: fc.constantFrom(400, 1000) }),
  step('writes', { after: fc.nat(6) }),
  step('cancel', { after: fc.nat(14) }),
);
const way = fc.constantFrom('plain', 'plain', 'pull', 'reread');
// How many turns of the event loop each reply takes, in turn.
const delays = fc.array(fc.nat(4), { minLength: 1, maxLength: 7 });

export const anyHistory = fc.record({
  cars: fc.constantFrom(1, 2, 2, 3),
  habits: fc.record({
    order: fc.constantFrom('newest', 'oldest'),
    chunkTests: fc.constantFrom('start', 'end', 'both'),
    inclusive: fc.boolean(),
    cap,
  }),
  bursts: fc.array(burst, { minLength: 2, maxLength: 8 }),
  steps: fc.array(
    weighted(
      [12, change],
      [4, step('add', { burst })],
      [4, step('wait', { days: fc.constantFrom(1, 13, 20, 20, 31, 200, 730) })],
      [4, step('override', { car, pick: fc.nat(), usd: fc.nat(50) })],
      [1, step('removeOverride', { pick: fc.nat() })],
      [1, step('setPrice', { cents: fc.integer({ min: 1, max: 60 }) })],
      [1, step('setCap', { cap })],
      [1, step('toggle', { car })],
      [4, step('sync', { way, delays })],
      [7, step('sync', { way, delays, fault })],
    ),
    { minLength: 5, maxLength: 20, size: 'max' },
  ),
});
