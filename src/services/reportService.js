import { sum } from 'd3-array';
import { readCostsByOrigin, readLastChargeEnd } from '@/db/chargeSessions';
import { readCars } from '@/db/comparisonCars';
import { readDriveTotals, readMilesInSpans } from '@/db/drives';
import { readPricesFrom } from '@/db/fuelPrices';
import { readSettings } from '@/db/settings';
import { readVehicleState } from '@/db/snapshots';
import { batteryHealth } from '@/engine/batteryHealth';
import { dayOf } from '@/engine/calendar';
import { sinceLastCharge, whPerMile } from '@/engine/efficiency';
import { averagePumpPrice } from '@/engine/money';
import { ALL_TIME } from '@/engine/periods';
import { fuelSeries } from '@/engine/gas/regions';
import {
  centsPerMile,
  compareCars,
  gasBlocker,
  savingsBlocker,
} from '@/engine/gas/savings';
import { weekSpans } from '@/engine/timeline';
import { priceMiles } from '@/engine/gas/weeklyGas';
import { readShortfalls } from './counting/shortfalls';
import { readCoverage, readMonthlyCosts, readPeriod } from './periodReads';

async function readSavings(reader, { vin, choice, now, hasFuelKey }) {
  const settings = await readSettings(reader);
  const series = fuelSeries(settings);
  const periodRead = await readPeriod(reader, vin, choice, now);
  const { range } = periodRead.period;
  const months = await readMonthlyCosts(reader, vin, range, now);
  const spans = weekSpans(range, months);
  const milesInSpans = await readMilesInSpans(reader, vin, spans);
  const prices = await readPricesFrom(reader, series, dayOf(range.from));

  const noGas = gasBlocker({
    ...settings,
    hasFuelKey,
    hasPrices: prices.length > 0,
  });
  const noSavings = savingsBlocker({ ...settings, ...periodRead });
  const gas = noGas ? null : priceMiles(spans, milesInSpans, prices);
  const miles = milesInSpans.reduce((total, inSpan) => total + inSpan, 0);
  const evCents = sum(months, month => month.evCents);
  return {
    ...periodRead,
    series,
    blocker: noGas ?? noSavings,
    months,
    miles,
    sessions: sum(months, month => month.sessions),
    evCents,
    estimatedCents: sum(months, month => month.estimatedCents),
    evCentsPerMile: centsPerMile(evCents, miles),
    averagePumpPrice:
      gas && averagePumpPrice(sum(gas.monthlyMileDollars), miles),
    substitutedMiles: gas?.substitutedMiles ?? 0,
    cars: compareCars(await readCars(reader), {
      months,
      miles,
      gas,
      comparable: !noSavings,
    }),
  };
}

async function readWorking(reader, request) {
  const { vin } = request;
  const savings = await readSavings(reader, request);
  const { range } = savings.period;
  const totals = await readDriveTotals(reader, vin, range);
  const origins = await readCostsByOrigin(reader, vin, range);
  return {
    ...savings,
    drives: totals.drives,
    whPerMile: whPerMile(totals),
    origins,
    freeSessions:
      origins.find(({ origin }) => origin === 'source')?.freeSessions ?? 0,
    ...(await readShortfalls(reader, vin, savings.period)),
  };
}

async function readVehicleFigures(reader, vin, now) {
  const state = await readVehicleState(reader, vin);
  const lastChargeEnd = await readLastChargeEnd(reader, vin);
  return {
    complete: (await readCoverage(reader, vin, now)).isComplete(ALL_TIME),
    odometerMi: state.odometerMi,
    batteryLevelPct: state.batteryLevelPct,
    ratedRangeMi: state.ratedRangeMi,
    health: batteryHealth(state),
    lifetimeWhPerMile: whPerMile(await readDriveTotals(reader, vin, ALL_TIME)),
    sinceLastCharge:
      lastChargeEnd === null
        ? null
        : sinceLastCharge(
            await readDriveTotals(reader, vin, {
              ...ALL_TIME,
              from: lastChargeEnd,
            }),
          ),
  };
}

export function createReportService({ db, secrets, clock }) {
  const reporting = read => async (vin, choice) => {
    const hasFuelKey = await secrets.has('fuelKey');
    return db.read(reader =>
      read(reader, { vin, choice, hasFuelKey, now: clock.now() }),
    );
  };
  return {
    savings: reporting(readSavings),
    /** The savings, and all that explains them. */
    working: reporting(readWorking),
    vehicleFigures: vin =>
      db.read(reader => readVehicleFigures(reader, vin, clock.now())),
  };
}
