import { max, min } from 'd3-array';
import { readSession, readSessionPage } from '@/db/chargeSessions';
import { readReviews } from '@/db/costReviews';
import { readDrivePage } from '@/db/drives';
import { inOneZone } from '@/engine/calendar';
import { sessionCost } from '@/engine/cost/sessionCost';
import { rateStart } from '@/engine/cost/tariffs';
import { reachOf, resolvePeriod } from '@/engine/periods';
import { pinFor } from '@/engine/places/pins';
import { acrossVehicles, isUnread } from '@/engine/shortfalls';
import { readPricing } from '../costs/repricing';
import {
  mayBeHome,
  readDirectory,
  resolveFilter,
  withPlaceNames,
} from '../places/directory';
import {
  howFarRead,
  inReach,
  readFleet,
  readMonthTotals,
  readPeriod,
} from '../totals';

async function readSessionDetails(reader, key) {
  const stored = await readSession(reader, key);
  if (!stored) {
    return null;
  }
  const directory = await readDirectory(reader);
  const [session] = withPlaceNames(directory, [stored]);
  const pricing = await readPricing(reader, { states: [session.state] });
  const pin = pinFor(session, pricing.pins);
  const reviews = await readReviews(reader, key.vin);
  return {
    ...session,
    // From its position, and not from what is stored. Any rest of `costCents` is a monthly amount.
    cost: sessionCost(session, pin, pricing),
    rate: pin?.rates.findLast(
      rate => rateStart(pin, rate.firstDay) <= session.startedAt,
    ),
    mayBeHome: mayBeHome(
      directory,
      directory.placeOf(session.spot, session.pinId),
    ),
    reviews: reviews.filter(review => review.sessionId === key.id),
  };
}

async function readNamedPage(reader, vin, range, page, filter) {
  const directory = await readDirectory(reader);
  return withPlaceNames(
    directory,
    await readSessionPage(
      reader,
      vin,
      range,
      page,
      resolveFilter(directory, filter),
    ),
  );
}

/**
 * Vehicles share a meter, so each total also has `allVehicles`, if another has
 * charged there, or is chosen and may have without its being read.
 */
async function readMonthsAtPlace(reader, scope, placeId) {
  const { place } = resolveFilter(await readDirectory(reader), { placeId });
  const fleet = await readFleet(reader, scope.now);
  // Forever is each vehicle's own history, so here it is all of theirs.
  const period = scope.period.openEnded
    ? resolvePeriod('forever', scope.now, {
        first: min(fleet, ({ coverage }) => coverage.stored.first) ?? null,
        last: max(fleet, ({ coverage }) => coverage.stored.last),
      })
    : scope.period;
  const own = await readMonthTotals(reader, { ...scope, period }, { place });
  const parts = [];
  for (const { vehicle, coverage } of fleet) {
    const { vin, selected } = vehicle;
    const read =
      vin === scope.vin
        ? own
        : await readMonthTotals(
            reader,
            { ...scope, vin, period, coverage },
            { place },
          );
    if (
      read === own ||
      read.total.sessions > 0 ||
      (selected && read.total.shortfalls.some(isUnread))
    ) {
      parts.push({ vehicle, read });
    }
  }
  const withAll = pick => ({
    ...pick(own),
    allVehicles:
      parts.length > 1
        ? acrossVehicles(
            parts.map(({ vehicle, read }) => ({ vehicle, total: pick(read) })),
          )
        : null,
  });
  return {
    total: withAll(read => read.total),
    months: own.months.map((_, index) => withAll(read => read.months[index])),
  };
}

const describePeriod = (_reader, { period, coverage }) => ({
  period,
  ...howFarRead(coverage, reachOf(period)),
});

/**
 * A page is `{ after, size }`: the records that follow `after`, newest first.
 * Sessions can be filtered by `{ placeId }` or `{ estimated: true }`.
 */
export function createListService({ db, clock }) {
  const inPeriod =
    read =>
    (vin, choice, ...rest) =>
      db.read(reader =>
        inOneZone(async () =>
          read(
            reader,
            await readPeriod(reader, vin, choice, clock.now()),
            ...rest,
          ),
        ),
      );
  return {
    period: inPeriod(describePeriod),
    drivePage: inReach({ db, clock }, readDrivePage),
    sessionPage: inReach({ db, clock }, readNamedPage),
    months: inPeriod(readMonthTotals),
    monthsAtPlace: inPeriod(readMonthsAtPlace),
    session: key => db.read(reader => readSessionDetails(reader, key)),
  };
}
