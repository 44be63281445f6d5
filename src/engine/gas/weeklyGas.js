import { dayKey } from '../calendar';
import { mileDollars } from '../money';

/**
 * Prices each span's miles at its week's pump price or, without one, at the
 * nearest earlier week's, then the nearest later one's.
 *
 * `prices` are [Monday, dollars a gallon] pairs, oldest first, at least one.
 */
export function priceMiles(spans, milesInSpans, prices) {
  const monthlyMileDollars = [];
  let substitutedMiles = 0;
  let current = 0;
  let currentMonday = dayKey(prices[0][0]);
  const mondayAfter = index =>
    index + 1 < prices.length ? dayKey(prices[index + 1][0]) : Infinity;
  let nextMonday = mondayAfter(0);

  spans.forEach(({ monday, monthIndex }, index) => {
    while (nextMonday <= monday) {
      currentMonday = nextMonday;
      nextMonday = mondayAfter(++current);
    }
    const miles = milesInSpans[index];
    monthlyMileDollars[monthIndex] =
      (monthlyMileDollars[monthIndex] ?? 0) +
      mileDollars(miles, prices[current][1]);
    if (currentMonday !== monday) {
      substitutedMiles += miles;
    }
  });
  return { monthlyMileDollars, substitutedMiles };
}
