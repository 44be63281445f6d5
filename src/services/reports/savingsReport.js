import { sum } from 'd3-array';
import { readCars } from '@/db/comparisonCars';
import { readDriveTotals } from '@/db/drives';
import {
  readChargingLines,
  readCostsInSpans,
  readMilesInSpans,
} from '@/db/reportTotals';
import { readVehicleState } from '@/db/snapshots';
import { whPerMile } from '@/engine/efficiency';
import { regionAtTime } from '@/engine/gas/regions';
import {
  centsPerMile,
  compareCars,
  quotedSlot,
  savingsBlocker,
  uncoveredOdometer,
} from '@/engine/gas/savings';
import { priceMiles, weeklyRows } from '@/engine/gas/weeklyGas';
import { monthSpans, priceSpans } from '@/engine/timeline';
import { readShortfalls } from '../totals/shortfalls';
import { readCoverage, readPeriod } from '../totals/periods';
import { readGasTerms, readSeriesFor } from './gasPricing';

async function addCosts(reader, { vin, now }, periodRead, months) {
  const { period, complete, throughDay, syncedThrough } = periodRead;
  const edges = [period.range.from, ...months.map(month => month.to)];
  const costs = await readCostsInSpans(reader, vin, edges);
  const coverage = complete ? null : await readCoverage(reader, vin, now);
  months.forEach((month, index) => {
    month.sessions = costs[index][0];
    month.evCents = costs[index][1];
    month.estimatedCents = costs[index][2];
    month.incomplete =
      (throughDay !== null && month.to > syncedThrough) ||
      (!complete && !coverage.isComplete(month));
  });
}

async function readReport(reader, request) {
  const { vin, choice, now } = request;
  const [periodRead, terms, cars] = await Promise.all([
    readPeriod(reader, vin, choice, now),
    readGasTerms(reader, request),
    readCars(reader),
  ]);
  const { period, complete } = periodRead;
  const { range } = period;
  const months = monthSpans(range, now);
  const spans = priceSpans(range, months, terms.itinerary);
  const [millionths, series, shortfalls, state] = await Promise.all([
    readMilesInSpans(reader, vin, spans.edges),
    readSeriesFor(reader, terms, now),
    readShortfalls(reader, vin, period),
    period.openEnded && complete ? readVehicleState(reader, vin) : null,
    addCosts(reader, request, periodRead, months),
  ]);
  const priced = priceMiles(spans, millionths, series, months.length);

  const { miles } = priced;
  const lastRegion = regionAtTime(terms.itinerary, range.to - 1);
  const regions = miles > 0 ? priced.regions : [lastRegion];
  const hasPrices = priced.unpricedMiles === 0 && regions[0] in series;
  const noGas = terms.keyProblem ?? (hasPrices ? null : 'no-prices');
  const noSavings = savingsBlocker({ complete, outsideUs: terms.outsideUs });
  const gas = noGas ? null : priced;
  const evCents = sum(months, month => month.evCents);
  const savings = {
    ...periodRead,
    ...shortfalls,
    region: regions[0],
    regions,
    grade: terms.grade,
    blocker: noGas ?? noSavings,
    months,
    miles,
    uncoveredOdometerMi: uncoveredOdometer(miles, state?.odometerMi ?? null),
    sessions: sum(months, month => month.sessions),
    evCents,
    estimatedCents: sum(months, month => month.estimatedCents),
    evCentsPerMile: centsPerMile(evCents, miles),
    substitutedMiles: gas?.substitutedMiles ?? 0,
    staleMiles: gas?.staleMiles ?? 0,
    milesTimesPrice: gas && sum(gas.monthlyMileDollars) / 1e9,
    cars: compareCars(cars, { months, miles, gas, comparable: !noSavings }),
    quotedSlot: quotedSlot(cars),
  };
  const listWeeks = () => weeklyRows(spans, millionths, series);
  return { savings, listWeeks };
}

export const readSavings = async (reader, request) =>
  (await readReport(reader, request)).savings;

export async function readWorking(reader, request) {
  const { savings, listWeeks } = await readReport(reader, request);
  const { range } = savings.period;
  const totals = await readDriveTotals(reader, request.vin, range);
  const origins = await readChargingLines(reader, request.vin, range);
  return {
    ...savings,
    weeks: listWeeks(),
    drives: totals.drives,
    whPerMile: whPerMile(totals),
    origins,
    freeSessions:
      origins.find(({ origin }) => origin === 'free')?.sessions ?? 0,
  };
}
