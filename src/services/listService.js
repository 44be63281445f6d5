import { readSession, readSessionPage } from '@/db/chargeSessions';
import { readReviews } from '@/db/costReviews';
import { readDrivePage } from '@/db/drives';
import { ratesAt, sessionCost } from '@/engine/sessionCost';
import { readMonthlyCosts, readPeriod } from './periodReads';
import { readPriced, readPricing } from './pricing';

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
    typedCosts: reviews.filter(review => review.sessionId === key.id),
  };
}

/** A page is `{ after, size }`: the records that follow `after`, newest first. */
export function createListService({ db, clock }) {
  const inPeriod = read => (vin, period, page) =>
    readPriced(db, async reader => {
      const { range } = await readPeriod(reader, vin, period, clock.now());
      return read(reader, vin, range, page);
    });
  return {
    drivePage: inPeriod(readDrivePage),
    sessionPage: inPeriod(readSessionPage),
    monthlyCosts: inPeriod((reader, vin, range) =>
      readMonthlyCosts(reader, vin, range, clock.now()),
    ),
    session: key => readPriced(db, reader => readSessionDetails(reader, key)),
  };
}
