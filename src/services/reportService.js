import { sum } from 'd3-array';
import { PERIODS } from '@/config/constants';
import { readCostsByOrigin, readLastChargeEnd } from '@/db/chargeSessions';
import { readCars } from '@/db/comparisonCars';
import {
  readDriveTotals,
  readMilesInSpans,
  readOdometerTrail,
} from '@/db/drives';
import { readPricesFrom } from '@/db/fuelPrices';
import { readSettings } from '@/db/settings';
import { countSkipped } from '@/db/skippedRecords';
import { readVehicleState } from '@/db/snapshots';
import { batteryHealth } from '@/engine/batteryHealth';
import { dayOf } from '@/engine/calendar';
import { sinceLastCharge, whPerMile } from '@/engine/efficiency';
import { averagePumpPrice } from '@/engine/money';
import { unloggedMiles } from '@/engine/odometer';
import { fuelSeries } from '@/engine/regions';
import {
  centsPerMile,
  compareCars,
  gasBlocker,
  savingsBlocker,
} from '@/engine/savings';
import { weekSpans } from '@/engine/timeline';
import { priceMiles } from '@/engine/weeklyGas';
import { readMonthlyCosts, readPeriod } from './periodReads';
import { readPriced } from './pricing';

const ALL_TIME = { from: 0, to: Number.MAX_SAFE_INTEGER };

async function readSavings(reader, { vin, period, now, hasFuelKey }) {
  const settings = await readSettings(reader);
  const series = fuelSeries(settings);
  const { range, complete } = await readPeriod(reader, vin, period, now);
  const months = await readMonthlyCosts(reader, vin, range, now);
  const spans = weekSpans(range, months);
  const milesInSpans = await readMilesInSpans(reader, vin, spans);
  const prices = await readPricesFrom(reader, series, dayOf(range.from));

  const noGas = gasBlocker({
    ...settings,
    hasFuelKey,
    hasPrices: prices.length > 0,
  });
  const noSavings = savingsBlocker({ ...settings, complete });
  const gas = noGas ? null : priceMiles(spans, milesInSpans, prices);
  const miles = milesInSpans.reduce((total, inSpan) => total + inSpan, 0);
  const evCents = sum(months, month => month.evCents);
  return {
    period,
    range,
    complete,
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
  const { vin, period } = request;
  const savings = await readSavings(reader, request);
  const { range } = savings;
  const totals = await readDriveTotals(reader, vin, range);
  const origins = await readCostsByOrigin(reader, vin, range);
  return {
    ...savings,
    drives: totals.drives,
    whPerMile: whPerMile(totals),
    origins,
    freeSessions:
      origins.find(({ origin }) => origin === 'source')?.freeSessions ?? 0,
    unloggedMiles: unloggedMiles(await readOdometerTrail(reader, vin, range)),
    // A record that could not be read may be older than any that could.
    skipped: await countSkipped(
      reader,
      vin,
      PERIODS[period].days ? range : ALL_TIME,
    ),
  };
}

async function readVehicleFigures(reader, vin) {
  const state = await readVehicleState(reader, vin);
  const lastChargeEnd = await readLastChargeEnd(reader, vin);
  return {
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
  const reporting = read => async (vin, period) => {
    const hasFuelKey = await secrets.has('fuelKey');
    return readPriced(db, reader =>
      read(reader, { vin, period, hasFuelKey, now: clock.now() }),
    );
  };
  return {
    savings: reporting(readSavings),
    /** The savings, and all that explains them. */
    working: reporting(readWorking),
    vehicleFigures: vin => db.read(reader => readVehicleFigures(reader, vin)),
  };
}
