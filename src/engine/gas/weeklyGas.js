import { mondayOf } from '../calendar';
import { mileDollars } from '../money';
import { priceIndex } from './priceSeries';

// Miles are whole millionths here, so that any grouping adds up alike.
const ONE_MILE = 1e6;

// A price is read on Monday morning, so miles three weeks on are already older.
const STALE_WEEKS = 3;

/**
 * Prices the millionths of a mile in each of `spans` by the series in use.
 * `byRegion` holds the miles that each region priced, or will.
 */
export function priceMiles(spans, millionths, seriesByRegion, monthCount) {
  const monthlyMileDollars = new Array(monthCount).fill(0);
  const byRegion = {};
  let [total, unpriced, substituted, stale] = [0, 0, 0, 0];
  for (let span = 0; span < spans.length; span++) {
    const driven = millionths[span];
    if (driven === 0) {
      continue;
    }
    const { week, region, monthIndex } = spans[span];
    const series = seriesByRegion[region];
    const index = priceIndex(series, week);
    const pricedBy = index < 0 ? region : series.region;
    byRegion[pricedBy] = (byRegion[pricedBy] ?? 0) + driven;
    total += driven;
    if (index < 0) {
      unpriced += driven;
      continue;
    }
    monthlyMileDollars[monthIndex] += mileDollars(
      driven / ONE_MILE,
      series.prices[index],
    );
    const weeksOld = week - series.firstWeek - index;
    if (weeksOld !== 0 || pricedBy !== region) {
      substituted += driven;
      stale += weeksOld >= STALE_WEEKS ? driven : 0;
    }
  }
  return {
    monthlyMileDollars,
    miles: total / ONE_MILE,
    unpricedMiles: unpriced / ONE_MILE,
    substitutedMiles: substituted / ONE_MILE,
    staleMiles: stale / ONE_MILE,
    regions: Object.keys(byRegion).sort((a, b) => byRegion[b] - byRegion[a]),
  };
}

/** The region and price that `priceMiles` gives a week in a region. The price may be null. */
export function pumpPrice(seriesByRegion, week, region) {
  const series = seriesByRegion[region];
  const index = priceIndex(series, week);
  return index < 0
    ? { region, price: null }
    : { region: series.region, price: series.prices[index] };
}

/** One row for each week and region with miles, oldest first. */
export function weeklyRows(spans, millionths, seriesByRegion) {
  const rows = [];
  let rowsOfWeek = {};
  let currentWeek = null;
  let monday = null;
  spans.forEach((span, index) => {
    if (millionths[index] === 0) {
      return;
    }
    if (span.week !== currentWeek) {
      currentWeek = span.week;
      monday = mondayOf(currentWeek);
      rowsOfWeek = {};
    }
    const { region, price } = pumpPrice(seriesByRegion, span.week, span.region);
    if (rowsOfWeek[region] === undefined) {
      rowsOfWeek[region] = { week: monday, region, miles: 0, price };
      rows.push(rowsOfWeek[region]);
    }
    rowsOfWeek[region].miles += millionths[index];
  });
  rows.forEach(row => {
    row.miles /= ONE_MILE;
  });
  return rows;
}
