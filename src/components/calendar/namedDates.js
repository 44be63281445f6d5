import { range } from 'd3-array';
import { onClock } from '@/engine/calendar';

const whole = (unit, clock) => ({
  firstDay: clock.startOf(unit).format('YYYY-MM-DD'),
  lastDay: clock.endOf(unit).format('YYYY-MM-DD'),
});

/** This month, last month, and each calendar year back to `firstDay`'s, as `[name, dates]`. */
export function namedDates(today, firstDay) {
  const now = onClock(today);
  const years = range(now.year(), onClock(firstDay).year() - 1, -1);
  return [
    ['This month', whole('month', now)],
    ['Last month', whole('month', now.subtract(1, 'month'))],
    ...years.map(year => [String(year), whole('year', now.year(year))]),
  ];
}
