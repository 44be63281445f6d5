import {
  readSession,
  readSessionPage,
  readTotalsInSpans,
} from '@/db/chargeSessions';
import { readReviews } from '@/db/costReviews';
import { readDrivePage } from '@/db/drives';
import { readVehicles } from '@/db/vehicles';
import { inOneZone } from '@/engine/calendar';
import { totalOf } from '@/engine/cost/totals';
import { monthSpans } from '@/engine/timeline';
import { readDirectory, withPlaceNames } from '../places/names';
import { costOf, readPricing } from '../costs/pricing';
import { inReach, readCoverage, readPeriod } from '../totals/periods';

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

async function readMonths(
  reader,
  { vin, range, now, spans = monthSpans(range, now) },
  filter,
) {
  const [totals, { isComplete, throughDay }] = await Promise.all([
    readTotalsInSpans(reader, vin, spans, filter),
    readCoverage(reader, vin, now),
  ]);
  return spans.map((span, index) => ({
    ...span,
    ...totals[index],
    complete: isComplete(span),
    throughDay: throughDay(span),
  }));
}

/** Vehicles share a meter, so each month also has the sum of all that have charged there. */
async function readMonthsAtPlace(reader, shown, placeId) {
  const place = (await readDirectory(reader)).find(placeId) ?? NOWHERE;
  const months = await readMonths(reader, shown, { place });
  const others = [];
  for (const { vin, inAccount } of await readVehicles(reader)) {
    const theirs =
      vin === shown.vin
        ? []
        : await readMonths(reader, { ...shown, vin, spans: months }, { place });
    if (theirs.some(month => month.sessions > 0)) {
      others.push({ months: theirs, inAccount });
    }
  }
  return months.map((month, index) => {
    const all = [month, ...others.map(other => other.months[index])];
    // A car that has left the account has nothing more to read.
    const isBehind = others.some(
      other => other.inAccount && other.months[index].throughDay,
    );
    return {
      ...month,
      allVehicles:
        others.length === 0
          ? null
          : {
              ...totalOf(all),
              complete: !isBehind && all.every(each => each.complete),
            },
    };
  });
}

/**
 * A page is `{ after, size }`: the records that follow `after`, newest first.
 * Sessions can be filtered by `{ placeId }` or `{ estimated: true }`.
 */
export function createListService({ db, clock }) {
  const inPeriod =
    read =>
    (vin, choice, ...rest) =>
      db.read(reader =>
        inOneZone(async () => {
          const now = clock.now();
          const { period } = await readPeriod(reader, vin, choice, now);
          return read(reader, { vin, range: period.range, now }, ...rest);
        }),
      );
  return {
    period: (vin, choice) =>
      db.read(reader => readPeriod(reader, vin, choice, clock.now())),
    drivePage: inReach({ db, clock }, readDrivePage),
    sessionPage: inReach({ db, clock }, readNamedPage),
    months: inPeriod(readMonths),
    monthsAtPlace: inPeriod(readMonthsAtPlace),
    session: key => db.read(reader => readSessionDetails(reader, key)),
  };
}
