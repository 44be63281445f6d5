import { readSession, readSessionPage } from '@/db/chargeSessions';
import { readReviews } from '@/db/costReviews';
import { readDrivePage } from '@/db/drives';
import { ratesAt, sessionCost } from '@/engine/cost/sessionCost';
import { readMonthlyCosts, readPeriod } from './periodReads';
import { readPricing } from './costs/pricing';

async function readSessionDetails(reader, key) {
  const session = await readSession(reader, key);
  if (!session) {
    return null;
  }
  const pricing = await readPricing(reader);
  const reviews = await readReviews(reader, key.vin);
  return {
    ...session,
    cost: sessionCost(session, pricing),
    placeRates: ratesAt(session, pricing.rates),
    reviews: reviews.filter(review => review.sessionId === key.id),
  };
}

/** A page is `{ after, size }`: the records that follow `after`, newest first. */
export function createListService({ db, clock }) {
  const inPeriod = read => (vin, choice, page) =>
    db.read(async reader => {
      const { period } = await readPeriod(reader, vin, choice, clock.now());
      return read(reader, vin, period.range, page);
    });
  return {
    period: (vin, choice) =>
      db.read(reader => readPeriod(reader, vin, choice, clock.now())),
    drivePage: inPeriod(readDrivePage),
    sessionPage: inPeriod(readSessionPage),
    monthlyCosts: inPeriod((reader, vin, range) =>
      readMonthlyCosts(reader, vin, range, clock.now()),
    ),
    session: key => db.read(reader => readSessionDetails(reader, key)),
  };
}
