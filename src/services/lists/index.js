import { max, min } from 'd3-array';
import { readSession, readSessionPage } from '@/db/chargeSessions';
import { readReviews } from '@/db/costReviews';
import { readDrivePage } from '@/db/drives';
import { inOneZone } from '@/engine/calendar';
import { reachOf, resolvePeriod } from '@/engine/periods';
import { acrossVehicles, isUnread } from '@/engine/shortfalls';
import { readDirectory, withPlaceNames } from '../places/names';
import { costOf, readPricing } from '../costs/pricing';
import { inReach, readFleet, readMonthTotals, readPeriod } from '../totals';
import { howFarRead } from '../totals/periods';

const NOWHERE = { spots: [], pinId: null };

async function readSessionDetails(reader, key) {
  const stored = await readSession(reader, key);
  if (!stored) {
    return null;
  }
  const [session] = await withPlaceNames(reader, [stored]);
  const reviews = await readReviews(reader, key.vin);
  return {
    ...session,
    cost: costOf(session, await readPricing(reader)),
    reviews: reviews.filter(review => review.sessionId === key.id),
  };
}

async function readNamedPage(
  reader,
  vin,
  range,
  page,
  { placeId, estimated } = {},
) {
  if (placeId === undefined) {
    const [sessions, directory] = await Promise.all([
      readSessionPage(reader, vin, range, page, { estimated }),
      readDirectory(reader),
    ]);
    return withPlaceNames(reader, sessions, directory);
  }
  const directory = await readDirectory(reader);
  const place = directory.find(placeId) ?? NOWHERE;
  const sessions = await readSessionPage(reader, vin, range, page, { place });
  return withPlaceNames(reader, sessions, directory);
}

/**
 * Vehicles share a meter, so each total also has `allVehicles`, if another has
 * charged there, or is chosen and may have without its being read.
 */
async function readMonthsAtPlace(reader, scope, placeId) {
  const place = (await readDirectory(reader)).find(placeId) ?? NOWHERE;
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
