import { greatest, sum } from 'd3-array';
import { CHARGER } from '@/config/constants';
import { isLocatedSpot } from '../places/spots';

export const isWorthAsking = (estimatedCents, cents) =>
  estimatedCents > 0 && estimatedCents * 10 >= cents;

const estimatedIn = parts => sum(parts, part => part.estimatedCents);

/**
 * The price that would settle the most estimated dollars, or null. `subject` is place,
 * fast or default. What the owner has given a price for, or passed over by its `key`, is settled.
 */
export function nextPriceQuestion(
  places,
  { defaultKwhPrice, fastKwhPrice, passedQuestions },
) {
  const isSlow = place => place.kind === CHARGER.slow;
  const about = (subject, some) => ({
    subject,
    key: subject,
    estimatedCents: estimatedIn(some),
  });
  const slow = places.filter(isSlow);
  const open = [
    ...slow
      .filter(
        place =>
          isLocatedSpot(place.id) &&
          !place.spots.some(spot => passedQuestions.includes(String(spot))),
      )
      .map(place => ({
        ...about('place', [place]),
        key: String(place.id),
        place,
      })),
    defaultKwhPrice === null &&
      about(
        'default',
        slow.filter(place => !isLocatedSpot(place.id)),
      ),
    fastKwhPrice === null &&
      about(
        'fast',
        places.filter(place => !isSlow(place)),
      ),
  ].filter(question => question && !passedQuestions.includes(question.key));
  return isWorthAsking(
    estimatedIn(open),
    sum(places, place => place.cents),
  )
    ? greatest(open, question => question.estimatedCents)
    : null;
}
