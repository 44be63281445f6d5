import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { nearestMonth } from '@/components/calendar/nearestMonth';
import { charge, daysAgo, drive } from '../support/records';
import { gone, see, setUpPhone, tab, tap } from '../support/testPhone';

const phone = setUpPhone();

// Each costs a different power of two in dollars, so a total names its sessions.
const sessionsAt = (...starts) =>
  starts.map((start, index) =>
    charge(start, 10, { cost: 2 ** index, is_supercharger: true, hours: 0.01 }),
  );

const returnToForeground = () =>
  AppState.addEventListener.mock.calls.forEach(
    ([event, listener], index) =>
      event === 'change' &&
      AppState.addEventListener.mock.results[index].value.remove.mock.calls
        .length === 0 &&
      listener('active'),
  );

test('any two days, tapped in either order, drive every tab and stay in view', async () => {
  await phone.connect({
    charges: sessionsAt(
      '2025-11-11T23:59-08:00',
      '2025-11-12T00:00-08:00',
      '2025-12-11T23:59-08:00',
      '2025-12-12T00:00-08:00',
    ),
    drives: [drive('2025-11-20T09:00-08:00', 77), drive(daysAgo(1), 33)],
  });
  await tap('Choose dates');
  expect(await screen.findByLabelText('Later month')).toBeDisabled();
  await tap('Earlier year');
  for (let month = 6; month < 12; month++) {
    await tap('Later month');
  }
  await tap('Thu, Dec 11, 2025');
  await tap('Earlier month');
  await tap('Wed, Nov 12, 2025');
  await tap('Show Nov 12 – Dec 11, 2025');
  await see('$6.00');
  for (const name of ['Savings', 'Charges', 'Drives']) {
    await tab(name);
    await see('Nov 12 – Dec 11, 2025');
  }
  await see('77.0 mi');
  expect(screen.queryByText('33.0 mi')).toBeNull();
  await tap('3M');
  await see('33.0 mi');
  await gone('Nov 12 – Dec 11, 2025');
});

test('this month, last month and each year with records are one tap', async () => {
  await phone.connect({
    charges: sessionsAt(
      '2026-06-01T00:00-07:00',
      '2026-05-31T23:59-07:00',
      '2026-01-01T00:00-08:00',
      '2024-12-31T23:59-08:00',
    ),
  });
  for (const [name, dates, total] of [
    ['This month', 'Jun 1 – Jun 30, 2026', '$1.00'],
    ['Last month', 'May 1 – May 31, 2026', '$2.00'],
    ['2026', 'Jan 1 – Dec 31, 2026', '$7.00'],
    ['2024', 'Jan 1 – Dec 31, 2024', '$8.00'],
  ]) {
    await tap('Choose dates');
    await screen.findByLabelText('2024');
    expect(screen.queryByLabelText('2023')).toBeNull();
    await tap(name);
    await see(dates);
    await see(total);
  }
});

test.each([
  ['2026-06', -1, { days: ['2026-03-22', '2026-06-29'] }, '2026-03'],
  ['2026-03', 1, { days: ['2026-03-22', '2026-06-29'] }, '2026-06'],
  ['2026-06', -12, { days: ['2026-03-22', '2026-06-29'] }, '2026-03'],
  ['2026-06', 1, { days: ['2026-03-22', '2026-06-29'] }, '2026-06'],
  ['2026-01', -1, {}, '2025-12'],
  ['2026-03', -12, { firstDay: '2025-07-15' }, '2025-07'],
  ['2026-03', 12, { lastDay: '2026-06-30' }, '2026-06'],
])('from %s, a step of %i within %j lands on %s', (from, count, limits, to) => {
  expect(nearestMonth(from, count, limits)).toBe(to);
});

describe('with no sync', () => {
  const connect = async () => {
    await phone.connect({
      charges: sessionsAt('2026-04-01T01:00-07:00', daysAgo(1)),
    });
    await see('$3.00');
    phone.providers.requests.length = 0;
  };

  test('left open past midnight, the period moves on', async () => {
    phone.clock.time = Date.parse('2026-06-30T23:59:59.950-07:00');
    await connect();
    phone.clock.time += 100;
    await see('$2.00');
    expect(phone.providers.requests).toEqual([]);
  });

  test('back in the foreground in another zone, the period follows', async () => {
    await connect();
    setTimeZone('Pacific/Auckland');
    returnToForeground();
    await see('$2.00');
    await see(/Jul 1, 2026$/);
    expect(phone.providers.requests).toEqual([]);
  });
});
