import fc from 'fast-check';
import { DAY, HOUR } from '@/config/constants';
import { dayOf, mondayOf, monthsIn, weekEnds, weekOf } from '@/engine/calendar';
import { charge, daysAgo, drive, NOW } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const monthsOf = report =>
  report.months.map(({ month, partial, isFuture }) =>
    [month, partial && 'partial', isFuture && 'future']
      .filter(Boolean)
      .join(' '),
  );

test('any two days are both included', async () => {
  const starts = ['11-11T23:59', '11-12T00:00', '12-11T23:59', '12-12T00:00'];
  const charges = starts.map((start, index) =>
    charge(`2025-${start}-08:00`, 10, { hours: 0.01, cost: 2 ** index }),
  );
  const owner = await world.synced({ charges });
  const report = await owner.report({
    firstDay: '2025-11-12',
    lastDay: '2025-12-11',
  });
  expect([report.sessions, report.evCents]).toEqual([2, 600]);
  expect(monthsOf(report)).toEqual(['2025-11 partial', '2025-12 partial']);
});

test('a month is partial only while some of its days are left out or still to come', async () => {
  const owner = await world.synced({});
  const summer = { firstDay: '2026-05-01', lastDay: '2026-07-31' };
  expect(monthsOf(await owner.report(summer))).toEqual([
    '2026-05',
    '2026-06',
    '2026-07 future',
  ]);
  owner.clock.time = NOW - DAY;
  const report = await owner.report(summer);
  expect(monthsOf(report)[1]).toBe('2026-06 partial');
  expect(dayOf(report.months[1].through - 1)).toBe('2026-06-29');
});

test('a flight in the middle of a report leaves it in one zone, and the next one is in the other', async () => {
  const history = {
    drives: [drive('2026-03-09T06:30Z', 300), drive(daysAgo(1), 10)],
    charges: [charge('2026-02-01T05:30Z', 40)],
  };
  let beforeEachQuery = () => {};
  const interrupted = reader =>
    Object.fromEntries(
      Object.entries(reader).map(([name, query]) => [
        name,
        (...args) => {
          beforeEachQuery();
          return query(...args);
        },
      ]),
    );
  const owner = await world.synced(history, {
    wrapDb: db => ({
      ...db,
      read: query => db.read(reader => query(interrupted(reader))),
    }),
  });
  const atHome = await owner.report('1Y');
  setTimeZone('Asia/Tokyo');
  const away = await owner.report('1Y');
  expect(away.weeks).not.toEqual(atHome.weeks);

  for (let landsAt = 1; landsAt < 10; landsAt++) {
    let queries = 0;
    setTimeZone('America/Los_Angeles');
    beforeEachQuery = () => ++queries === landsAt && setTimeZone('Asia/Tokyo');
    expect([atHome, away]).toContainEqual(await owner.report('1Y'));
  }
});

test('a report reads none of the local fields of Date, which Hermes leaves stale', async () => {
  const owner = await world.synced({ drives: [drive(daysAgo(400), 300)] });
  const spies = ['getDate', 'getDay', 'getHours', 'getTimezoneOffset'].map(
    name => jest.spyOn(Date.prototype, name),
  );
  await owner.report('1Y');
  const calls = spies.flatMap(spy => spy.mock.calls);
  spies.forEach(spy => spy.mockRestore());
  expect(calls).toEqual([]);
});

// These include clocks that skip or repeat midnight, on a Monday or on the 1st.
test.each([
  'America/Los_Angeles',
  'America/Havana',
  'America/Asuncion',
  'Asia/Tehran',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s, weeks and months start at the first instant of their day', zone => {
  setTimeZone(zone);
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone: zone });
  const expectToStart = (day, instant) =>
    expect([format(instant - 1) < day, format(instant)]).toEqual([true, day]);
  fc.assert(
    fc.property(fc.nat(12 * 365 * 24), hours => {
      const from = NOW - hours * HOUR;
      const to = from + 800 * DAY;
      const firstWeek = weekOf(from);
      expect(dayOf(from)).toBe(format(from));
      weekEnds(firstWeek, to).forEach((end, index) =>
        expectToStart(mondayOf(firstWeek + index + 1), end),
      );
      for (const { month, startsAt } of monthsIn({ from, to })) {
        expectToStart(`${month}-01`, startsAt);
      }
    }),
    { seed: 13, numRuns: 25, interruptAfterTimeLimit: 20000 },
  );
});
