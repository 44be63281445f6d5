import { US_AVERAGE } from '@/config/fuelRegions';
import { readSeries } from '@/db/fuelPrices';
import { readWhereabouts } from '@/db/regionBlocks';
import { readSettings } from '@/db/settings';
import { mondayOf, weekOf } from '@/engine/calendar';
import { seriesInUse } from '@/engine/gas/priceSeries';
import { regionOnRoute, routeThrough, stayingIn } from '@/engine/gas/regions';
import { keyBlocker } from '@/engine/gas/savings';
import { pumpPrice } from '@/engine/gas/weeklyGas';

/** With no keys at all, as after a restore, the app shows what is stored, prices included. */
export const mayUsePrices = async secrets =>
  (await secrets.has('fuelKey')) || !(await secrets.has('vehicleToken'));

/** Where a vehicle has charged: its Route, and whether that is mostly outside the US. */
export async function readTravels(reader, vin) {
  const { arrivals, inUs, abroad } = await readWhereabouts(reader, vin);
  return { route: routeThrough(arrivals), outsideUs: abroad > inUs };
}

/** All that prices one vehicle's miles. Without a good key there are no `series`. */
export async function readGasPricing(reader, { vin, now, hasFuelKey }) {
  const { fuelRegion, fuelGrade, fuelKeyRefused } = await readSettings(reader);
  const { route, outsideUs } =
    fuelRegion === null
      ? await readTravels(reader, vin)
      : { route: stayingIn(fuelRegion), outsideUs: false };
  const keyProblem = keyBlocker({ hasFuelKey, fuelKeyRefused });
  const regions = [...new Set(route.regions).add(US_AVERAGE)];
  const series = keyProblem
    ? {}
    : seriesInUse(await readSeries(reader, fuelGrade, regions), weekOf(now));
  return { grade: fuelGrade, route, outsideUs, keyProblem, series };
}

/**
 * A function from a drive's start to the `{ week, region, price }` that reports
 * give it. `week` is its Monday, and `price` is null where they show no gas cost.
 */
export async function readPumpPrices(reader, request) {
  const { route, series } = await readGasPricing(reader, request);
  return startedAt => {
    const week = weekOf(startedAt);
    const region = regionOnRoute(route, startedAt);
    return { week: mondayOf(week), ...pumpPrice(series, week, region) };
  };
}
