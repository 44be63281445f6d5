// Every total of dollars comes from here, with what it lacks. A `scope` is what readPeriod gives.
import { readBatteryEnds, readLacks, readPointsCharged } from '@/db/shortfalls';
import { readSumsInSpans } from '@/db/totals';
import { readVehicles } from '@/db/vehicles';
import { addUp } from '@/engine/cost/totals';
import { lastDays, reachOf } from '@/engine/periods';
import {
  acrossVehicles,
  asTotal,
  daysBehind,
  isShortRange,
} from '@/engine/shortfalls';
import { monthSpans } from '@/engine/timeline';
import { howFarRead, readCoverage } from './periods';

export {
  howFarRead,
  inReach,
  readBelievedStretches,
  readCoverage,
  readPeriod,
} from './periods';

/** For each range: the `evidence` that bears on its charging, and what its driving lacks. */
export async function readEvidence(reader, { vin, coverage }, ranges, filter) {
  const lacks = await readLacks(reader, vin, ranges, coverage.holes, filter);
  return lacks.map(({ drive, session }, index) => ({
    drive,
    evidence: { ...coverage.of(ranges[index]), session },
  }));
}

/** The period's `total` of the sessions that pass the filter, its evidence, and the Sums of its `months`. */
export async function readTotal(
  reader,
  scope,
  filter,
  spans = monthSpans(scope.period.range, scope.now),
) {
  const { vin, period } = scope;
  const edges = [period.range.from, ...spans.map(span => span.to)];
  const [sums, [{ evidence, drive }]] = await Promise.all([
    readSumsInSpans(reader, vin, edges, filter),
    readEvidence(reader, scope, [reachOf(period)], filter),
  ]);
  return {
    total: asTotal(addUp(sums), evidence),
    months: sums.map((each, index) => Object.assign(each, spans[index])),
    evidence,
    drive,
  };
}

/** The same `total`, where each of the `months` is a Total too. */
export async function readMonthTotals(reader, scope, filter) {
  const { total, months, evidence } = await readTotal(reader, scope, filter);
  // No month lacks a record unless the period does.
  const found = Object.values(evidence.session).some(Boolean)
    ? await readEvidence(reader, scope, months, filter)
    : months.map(month => ({ evidence: scope.coverage.of(month) }));
  return {
    total,
    months: months.map((month, index) => asTotal(month, found[index].evidence)),
  };
}

/** How a short range left the battery, as evidence. A longer one has none. */
export async function readBattery(reader, { vin, now }, range) {
  if (
    !isShortRange({
      from: range.from,
      to: Math.min(range.to, lastDays(1, now).to),
    })
  ) {
    return null;
  }
  return {
    ...(await readBatteryEnds(reader, vin, range)),
    charged: await readPointsCharged(
      reader,
      vin,
      daysBehind(Math.min(range.to, now)),
    ),
  };
}

/** A vehicle's coverage in a total over several. One that has left the account has nothing more to read. */
async function readShareOfCoverage(reader, { vin, inAccount }, now) {
  const coverage = await readCoverage(reader, vin, now);
  const end = coverage.syncedThrough;
  return inAccount
    ? coverage
    : {
        ...coverage,
        of: ({ from, to }) => coverage.of({ from, to: Math.min(to, end) }),
      };
}

/** The vehicles that a total for all can hold, each as `{ vehicle, coverage }`. */
export async function readFleet(reader, now) {
  const vehicles = (await readVehicles(reader)).filter(
    vehicle => vehicle.selected || vehicle.hasHistory,
  );
  return Promise.all(
    vehicles.map(async vehicle => ({
      vehicle,
      coverage: await readShareOfCoverage(reader, vehicle, now),
    })),
  );
}

/** What a sync could still add to a range, for any chosen vehicle, as Shortfalls. */
export async function readUnreadOfFleet(reader, range, now) {
  const chosen = (await readFleet(reader, now)).filter(
    ({ vehicle }) => vehicle.selected,
  );
  // A range that starts after the last sync today has nothing to read yet.
  const from = Math.min(range.from, lastDays(1, now).from);
  return acrossVehicles(
    chosen.map(({ vehicle, coverage }) => ({
      vehicle,
      total: howFarRead(coverage, { ...range, from }),
    })),
  ).shortfalls;
}
