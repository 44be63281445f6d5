import { sum } from 'd3-array';
import { readCars } from '@/db/comparisonCars';
import { readLeftOutCount } from '@/db/counting';
import { readDriveCount, readDriveTotals } from '@/db/drives';
import { readVehicleState } from '@/db/snapshots';
import { readChargingLines, readMilesInSpans } from '@/db/totals';
import { startOfDay } from '@/engine/calendar';
import { whPerMile } from '@/engine/efficiency';
import { regionAtTime } from '@/engine/gas/regions';
import {
  centsPerMile,
  compareCars,
  quotedCar,
  quotedSlot,
  savingsBlocker,
  uncoveredOdometer,
} from '@/engine/gas/savings';
import { priceMiles, weeklyRows } from '@/engine/gas/weeklyGas';
import { reachOf, resolvePeriod } from '@/engine/periods';
import { acrossVehicles, findShortfalls, isUnread } from '@/engine/shortfalls';
import { monthSpans, priceSpans } from '@/engine/timeline';
import { howFarRead, readBattery, readFleet, readTotal } from '../totals';
import { readGasTerms, readSeriesFor } from './gasPricing';

/** A period whose history starts inside it is dated from that day. */
function sinceHistoryStarts(period, historyStarts) {
  const from = historyStarts && startOfDay(historyStarts);
  return from && from < period.range.to
    ? { ...period, since: historyStarts, range: { ...period.range, from } }
    : period;
}

async function readReport(reader, scope, hasFuelKey) {
  const { vin, now, period, coverage } = scope;
  const { range } = period;
  const read = coverage.of(reachOf(period));
  const { complete } = read;
  const dated = sinceHistoryStarts(period, read.historyStarts);
  const [terms, cars] = await Promise.all([
    readGasTerms(reader, { vin, hasFuelKey }),
    readCars(reader),
  ]);
  const monthRanges = monthSpans(range, now);
  const spans = priceSpans(range, monthRanges, terms.itinerary);
  const [millionths, series, charging, battery] = await Promise.all([
    readMilesInSpans(reader, vin, spans.edges),
    readSeriesFor(reader, terms, now),
    readTotal(reader, scope, {}, monthRanges),
    readBattery(reader, scope, dated.range),
  ]);
  const { total, months, evidence, drive } = charging;
  if (total.shortfalls.some(isUnread)) {
    months.forEach(month =>
      Object.assign(month, {
        unread: howFarRead(coverage, month).shortfalls[0],
      }),
    );
  }

  const firstMonth =
    dated.since && months.find(month => month.to > dated.range.from);
  if (firstMonth?.from < dated.range.from) {
    Object.assign(firstMonth, { from: dated.range.from, partial: true });
  }

  const priced = priceMiles(spans, millionths, series, months.length);

  const { miles } = priced;
  const lastRegion = regionAtTime(terms.itinerary, range.to - 1);
  const regions = miles > 0 ? priced.regions : [lastRegion];
  const hasPrices = priced.unpricedMiles === 0 && regions[0] in series;
  const noGas = terms.keyProblem ?? (hasPrices ? null : 'no-prices');
  const noSavings = savingsBlocker({ complete, outsideUs: terms.outsideUs });
  const gas = noGas ? null : priced;
  const staleMiles = gas?.staleMiles ?? 0;
  const savings = {
    ...read,
    period: dated,
    syncedThrough: coverage.syncedThrough,
    shortfalls: findShortfalls({
      ...evidence,
      ...total,
      drive,
      staleMiles,
      battery,
    }),
    skipped: drive.skipped + evidence.session.skipped,
    unloggedMiles: drive.unlogged,
    unloggedCharges: evidence.session.unlogged,
    region: regions[0],
    regions,
    grade: terms.grade,
    blocker: noGas ?? noSavings,
    months,
    miles,
    sessions: total.sessions,
    evCents: total.cents,
    estimatedCents: total.estimatedCents,
    evCentsPerMile: centsPerMile(total.cents, miles),
    substitutedMiles: gas?.substitutedMiles ?? 0,
    staleMiles,
    milesTimesPrice: gas && sum(gas.monthlyMileDollars) / 1e9,
    cars: compareCars(cars, { months, miles, gas, comparable: !noSavings }),
    quotedSlot: quotedSlot(cars),
  };
  const listWeeks = () => weeklyRows(spans, millionths, series);
  return { savings, total, listWeeks };
}

export const readSavings = async (...request) =>
  (await readReport(...request)).savings;

/** The chosen vehicles' charging as one Total, with their `savingsCents` against the quoted car, or null. */
export async function readFleetSavings(reader, { choice, now }, hasFuelKey) {
  const parts = [];
  for (const { vehicle, coverage } of await readFleet(reader, now)) {
    if (vehicle.selected) {
      const period = resolvePeriod(choice, now, coverage.stored);
      const { savings, total } = await readReport(
        reader,
        { vin: vehicle.vin, now, period, coverage },
        hasFuelKey,
      );
      parts.push({
        vehicle,
        total: { ...total, shortfalls: savings.shortfalls },
        savingsCents: quotedCar(savings)?.savingsCents ?? null,
      });
    }
  }
  const saved = parts.map(part => part.savingsCents);
  return {
    ...acrossVehicles(parts),
    savingsCents: saved.includes(null) ? null : sum(saved),
  };
}

async function explained(reader, { vin, period }, savings) {
  const [drives, origins, leftOut, state] = await Promise.all([
    readDriveCount(reader, vin, period.range),
    readChargingLines(reader, vin, period.range),
    readLeftOutCount(reader, vin, reachOf(period)),
    period.openEnded && savings.complete ? readVehicleState(reader, vin) : null,
  ]);
  return {
    ...savings,
    leftOut,
    uncoveredOdometerMi: uncoveredOdometer(
      savings.miles,
      state?.odometerMi ?? null,
    ),
    drives,
    origins,
    freeSessions:
      origins.find(({ origin }) => origin === 'free')?.sessions ?? 0,
  };
}

export const readWorking = async (reader, scope, hasFuelKey) =>
  explained(reader, scope, await readSavings(reader, scope, hasFuelKey));

export async function readInFull(reader, scope, hasFuelKey) {
  const { savings, listWeeks } = await readReport(reader, scope, hasFuelKey);
  return {
    ...(await explained(reader, scope, savings)),
    weeks: listWeeks(),
    whPerMile: whPerMile(
      await readDriveTotals(reader, scope.vin, scope.period.range),
    ),
  };
}
