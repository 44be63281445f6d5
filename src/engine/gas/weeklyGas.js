import { sum } from 'd3-array';
import { mondayOf } from '../calendar';
import { mileDollars } from '../money';
import { priceIndex } from './priceSeries';

// Miles are whole millionths here, so that any grouping adds up alike.
const ONE_MILE = 1e6;

// A price is read on Monday morning, so miles three weeks on are already over three weeks from it.
const isOverThreeWeeks = weeksOld => weeksOld >= 3 || weeksOld <= -4;

/**
 * Prices the millionths of a mile in each of `spans` by the series in use.
 * `regions` are those that priced any, or will, by their miles.
 */
export function priceMiles(spans, millionths, seriesByRegion, monthCount) {
  const { weeks, regions, monthIndexes } = spans;
  const monthlyMileDollars = new Array(monthCount).fill(0);
  const byRegion = {};
  let [unpriced, substituted, stale] = [0, 0, 0];
  for (let span = 0; span < millionths.length; span++) {
    const driven = millionths[span];
    if (driven === 0) {
      continue;
    }
    const region = regions[span];
    const series = seriesByRegion[region];
    const index = priceIndex(series, weeks[span]);
    const pricedBy = index < 0 ? region : series.region;
    byRegion[pricedBy] = (byRegion[pricedBy] ?? 0) + driven;
    if (index < 0) {
      unpriced += driven;
      continue;
    }
    monthlyMileDollars[monthIndexes[span]] += mileDollars(
      driven,
      series.prices[index],
    );
    const weeksOld = weeks[span] - series.firstWeek - index;
    if (weeksOld !== 0 || pricedBy !== region) {
      substituted += driven;
      stale += isOverThreeWeeks(weeksOld) || pricedBy !== region ? driven : 0;
    }
  }
  return {
    monthlyMileDollars,
    miles: sum(Object.values(byRegion)) / ONE_MILE,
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
    ? { region, price: null, isStandIn: false }
    : {
        region: series.region,
        price: series.prices[index],
        isStandIn:
          series.region !== region || series.firstWeek + index !== week,
      };
}

/** One row for each week and region with miles, oldest first. */
export function weeklyRows({ weeks, regions }, millionths, seriesByRegion) {
  const rows = [];
  let [week, monday, firstOfWeek] = [null, null, 0];
  for (let span = 0; span < millionths.length; span++) {
    if (millionths[span] === 0) {
      continue;
    }
    if (weeks[span] !== week) {
      week = weeks[span];
      monday = mondayOf(week);
      firstOfWeek = rows.length;
    }
    const { region, price, isStandIn } = pumpPrice(
      seriesByRegion,
      week,
      regions[span],
    );
    let row = firstOfWeek;
    while (row < rows.length && rows[row].region !== region) {
      row++;
    }
    rows[row] ??= { week: monday, region, miles: 0, price, isStandIn };
    rows[row].isStandIn ||= isStandIn;
    rows[row].miles += millionths[span];
  }
  for (const row of rows) {
    row.miles /= ONE_MILE;
  }
  return rows;
}
