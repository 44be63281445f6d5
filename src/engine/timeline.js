import { dayOf, monthsIn, rangeOfDays, weekEnds, weekOf } from './calendar';

/**
 * The range cut at each month's start. A month is partial when the range, or
 * today, leaves out some of its days. `through` is where its days so far end.
 */
export function monthSpans(range, now) {
  const today = dayOf(now);
  const tomorrow = rangeOfDays(today, today).to;
  return monthsIn(range).map(({ month, startsAt, endsAt }) => {
    const from = startsAt < range.from ? range.from : startsAt;
    const to = endsAt < range.to ? endsAt : range.to;
    const through = from < tomorrow && tomorrow < to ? tomorrow : to;
    const partial = from > startsAt || through < endsAt;
    return { month, from, to, through, partial, isFuture: from >= tomorrow };
  });
}

/**
 * Months cut at each Monday and each change of region, so that a span has one
 * month and one pump price. `route` is a Route, see gas/regions.js.
 */
export function priceSpans(range, months, { regions, ends }) {
  const firstWeek = weekOf(range.from);
  const mondays = weekEnds(firstWeek, range.to);
  const spans = [];
  let weeks = 0;
  let leg = 0;
  months.forEach(({ from, to: monthEnd }, monthIndex) => {
    while (from < monthEnd) {
      while (ends[leg] <= from) {
        leg++;
      }
      const weekEnd = mondays[weeks];
      const next = ends[leg] < weekEnd ? ends[leg] : weekEnd;
      const to = next < monthEnd ? next : monthEnd;
      const week = firstWeek + weeks;
      spans.push({ from, to, monthIndex, week, region: regions[leg] });
      if (to === weekEnd) {
        weeks++;
      }
      from = to;
    }
  });
  return spans;
}
