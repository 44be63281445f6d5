import { readLastChargeEnd } from '@/db/chargeSessions';
import { readDriveTotals } from '@/db/drives';
import { readVehicleState } from '@/db/snapshots';
import { batteryHealth } from '@/engine/batteryHealth';
import { inOneZone } from '@/engine/calendar';
import { sinceLastCharge, whPerMile } from '@/engine/efficiency';
import { ALL_TIME } from '@/engine/periods';
import { howFarRead, readCoverage, readPeriod } from '../totals';
import { mayUsePrices, readTravels } from './gasPricing';
import {
  readFleetSavings,
  readInFull,
  readSavings,
  readWorking,
} from './savingsReport';

async function readSinceLastCharge(reader, vin, coverage) {
  const from = await readLastChargeEnd(reader, vin);
  if (from === null) {
    return null;
  }
  const range = { ...ALL_TIME, from };
  return {
    ...sinceLastCharge(await readDriveTotals(reader, vin, range)),
    ...howFarRead(coverage, range),
  };
}

async function readVehicleFigures(reader, vin, now) {
  const state = await readVehicleState(reader, vin);
  const coverage = await readCoverage(reader, vin, now);
  return {
    ...howFarRead(coverage, ALL_TIME),
    odometerMi: state.odometerMi,
    batteryLevelPct: state.batteryLevelPct,
    ratedRangeMi: state.ratedRangeMi,
    health: batteryHealth(state),
    lifetimeWhPerMile: whPerMile(await readDriveTotals(reader, vin, ALL_TIME)),
    sinceLastCharge: await readSinceLastCharge(reader, vin, coverage),
  };
}

export function createReportService({ db, secrets, clock }) {
  async function withPrices(read) {
    const hasFuelKey = await mayUsePrices(secrets);
    return db.read(reader => inOneZone(() => read(reader, hasFuelKey)));
  }
  const reporting = read => (vin, choice) =>
    withPrices(async (reader, hasFuelKey) =>
      read(
        reader,
        await readPeriod(reader, vin, choice, clock.now()),
        hasFuelKey,
      ),
    );

  return {
    savings: reporting(readSavings),

    fleetSavings: choice =>
      withPrices((reader, hasFuelKey) =>
        readFleetSavings(reader, { choice, now: clock.now() }, hasFuelKey),
      ),
    /** The savings, and all that explains them. */
    working: reporting(readWorking),

    /** The working with its weeks, and the period's efficiency. */
    inFull: reporting(readInFull),
    /** Where a vehicle last charged in the US, whatever region the owner has picked. */
    regionNow: async vin =>
      (await db.read(reader => readTravels(reader, vin))).itinerary.regions.at(
        -1,
      ),
    vehicleFigures: vin =>
      db.read(reader => readVehicleFigures(reader, vin, clock.now())),
  };
}
