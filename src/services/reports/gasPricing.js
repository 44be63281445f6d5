import { US_AVERAGE } from '@/config/fuelRegions';
import { readSeries } from '@/db/fuelPrices';
import { readWhereabouts } from '@/db/regionBlocks';
import { readSettings } from '@/db/settings';
import { mondayOf, weekOf } from '@/engine/calendar';
import { seriesInUse } from '@/engine/gas/priceSeries';
import {
  regionAtTime,
  itineraryThrough,
  stayingIn,
} from '@/engine/gas/regions';
import { keyBlocker } from '@/engine/gas/savings';
import { pumpPrice } from '@/engine/gas/weeklyGas';

/** With no keys at all, as after a restore, the app shows what is stored, prices included. */
export const mayUsePrices = async secrets =>
  (await secrets.has('fuelKey')) || !(await secrets.has('vehicleToken'));

/** Where a vehicle has charged: its Itinerary, and whether that is mostly outside the US. */
export async function readTravels(reader, vin) {
  const { crossings, inUs, abroad } = await readWhereabouts(reader, vin);
  return { itinerary: itineraryThrough(crossings), outsideUs: abroad > inUs };
}

/** What decides which prices one vehicle's miles get. */
export async function readGasTerms(reader, { vin, hasFuelKey }) {
  const [{ fuelRegion, fuelGrade, fuelKeyRefused }, travels] =
    await Promise.all([readSettings(reader), readTravels(reader, vin)]);
  return {
    ...(fuelRegion === null
      ? travels
      : { itinerary: stayingIn(fuelRegion), outsideUs: false }),
    grade: fuelGrade,
    keyProblem: keyBlocker({ hasFuelKey, fuelKeyRefused }),
  };
}

/** The series in use on those terms, by region. Without a good key there are none. */
export async function readSeriesFor(
  reader,
  { itinerary, grade, keyProblem },
  now,
) {
  const regions = [...new Set(itinerary.regions).add(US_AVERAGE)];
  return keyProblem
    ? {}
    : seriesInUse(await readSeries(reader, grade, regions), weekOf(now));
}

/**
 * A function from a drive's start to the `{ week, region, price }` that reports
 * give it. `week` is its Monday, and `price` is null where they show no gas cost.
 */
export async function readPumpPrices(reader, request) {
  const terms = await readGasTerms(reader, request);
  const series = await readSeriesFor(reader, terms, request.now);
  return startedAt => {
    const week = weekOf(startedAt);
    const region = regionAtTime(terms.itinerary, startedAt);
    return { week: mondayOf(week), ...pumpPrice(series, week, region) };
  };
}
