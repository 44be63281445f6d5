import { monthsIn, weeksIn } from './calendar';

/** The range cut at each month's start. A month that it cuts short is partial. */
export function monthSpans(range, now) {
  const months = monthsIn(range);
  return months.map(({ month, startsAt }, index) => {
    const to = months[index + 1]?.startsAt ?? range.to;
    return {
      month,
      from: Math.max(startsAt, range.from),
      to,
      partial: startsAt < range.from || to > now,
    };
  });
}

/** Months cut at each Monday, so that a span has one month and one pump price. */
export function weekSpans(range, months) {
  const weeks = weeksIn(range);
  const spans = [];
  let week = 0;
  months.forEach((month, monthIndex) => {
    for (let from = month.from; from < month.to;) {
      const nextWeek =
        week + 1 < weeks.length ? weeks[week + 1].startsAt : range.to;
      const to = nextWeek < month.to ? nextWeek : month.to;
      spans.push({ from, to, monthIndex, monday: weeks[week].monday });
      if (to === nextWeek) {
        week++;
      }
      from = to;
    }
  });
  return spans;
}
