import { extent } from 'd3-array';
import { US_AVERAGE } from '@/config/fuelRegions';
import { weekOfDay } from '../calendar';

/**
 * One region's and grade's pump prices. Weeks are numbers, see calendar.js.
 *
 * @typedef {object} Series
 * @property {number} knownFrom From this week on, the nearest earlier price is here if there is one.
 * @property {number} firstWeek The week of `prices[0]`.
 * @property {Array<?number>} prices Dollars a gallon by week. Neither end is null.
 */

export const NO_SERIES = { knownFrom: Infinity, firstWeek: 0, prices: [] };

/**
 * A Series with what a reply said of it, as `{ weekOf, usdPerGallon }`. The reply
 * replaces all between its first and last week, so a withdrawn price goes too.
 */
export function mergeSeries(series, replied, knownFrom) {
  const byWeek = new Map(
    replied.map(price => [weekOfDay(price.weekOf), price.usdPerGallon]),
  );
  const [first, last] = extent(byWeek.keys());
  series.prices.forEach((price, index) => {
    const week = series.firstWeek + index;
    if (price !== null && !(week >= first && week <= last)) {
      byWeek.set(week, price);
    }
  });
  const [firstWeek = 0, lastWeek = -1] = extent(byWeek.keys());
  return {
    knownFrom: Math.min(series.knownFrom, knownFrom),
    firstWeek,
    prices: Array.from(
      { length: lastWeek - firstWeek + 1 },
      (_, index) => byWeek.get(firstWeek + index) ?? null,
    ),
  };
}

/**
 * For each region, the Series that prices it, with the `region` that this is
 * from and the `lastIndex` that is not in the future. A region with no price at
 * all takes the US average. One that nothing prices yet is left out.
 */
export function seriesInUse(seriesByRegion, thisWeek) {
  const usable = region => {
    const series = seriesByRegion[region] ?? NO_SERIES;
    const lastIndex = Math.min(
      series.prices.length - 1,
      thisWeek - series.firstWeek,
    );
    return lastIndex < 0 ? null : { ...series, region, lastIndex };
  };
  const average = usable(US_AVERAGE);
  const standIn = region =>
    average && {
      ...average,
      knownFrom: Math.max(average.knownFrom, seriesByRegion[region].knownFrom),
    };
  return Object.fromEntries(
    Object.keys(seriesByRegion)
      .map(region => [region, usable(region) ?? standIn(region)])
      .filter(([, series]) => series !== null),
  );
}

/**
 * Where a week's price is in a series in use: its own, else the nearest
 * earlier, else the nearest later. -1 until that can be known.
 */
export function priceIndex(series, week) {
  if (series === undefined || week < series.knownFrom) {
    return -1;
  }
  let index = week - series.firstWeek;
  if (index > series.lastIndex) {
    index = series.lastIndex;
  }
  while (series.prices[index] === null) {
    index--;
  }
  return index < 0 ? 0 : index;
}
