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
 * month and one pump price. `itinerary` is an Itinerary, see gas/regions.js. The spans
 * lie between `edges`, and the other lists hold one value for each span.
 */
export function priceSpans(range, months, itinerary) {
  const firstWeek = weekOf(range.from);
  const mondays = weekEnds(firstWeek, range.to);
  const { ends } = itinerary;
  const [edges, monthIndexes, weeks, regions] = [[range.from], [], [], []];
  let [from, count, week, leg] = [range.from, 0, 0, 0];
  for (let month = 0; month < months.length; month++) {
    const monthEnd = months[month].to;
    while (from < monthEnd) {
      while (ends[leg] <= from) {
        leg++;
      }
      monthIndexes[count] = month;
      weeks[count] = firstWeek + week;
      regions[count] = itinerary.regions[leg];
      from = ends[leg] < monthEnd ? ends[leg] : monthEnd;
      if (mondays[week] <= from) {
        from = mondays[week++];
      }
      edges[++count] = from;
    }
  }
  return { edges, monthIndexes, weeks, regions };
}
