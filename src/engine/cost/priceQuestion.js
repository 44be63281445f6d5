import { greatest, sum } from 'd3-array';
import { isLocatedSpot } from './places';

export const isWorthAsking = (estimatedCents, cents) =>
  estimatedCents > 0 && estimatedCents * 10 >= cents;

/**
 * The price that would settle the most estimated dollars, or null. `subject` is
 * place, fast or default. What rests on a price that the owner gave is settled.
 */
export function nextPriceQuestion(
  places,
  { fastKwhPrice, hasOwnDefaultPrice },
) {
  const fast = {
    subject: 'fast',
    estimatedCents: sum(places, place => place.fastEstimatedCents),
  };
  const slow = places.map(place => ({
    subject: isLocatedSpot(place.id) ? 'place' : 'default',
    place,
    estimatedCents: place.estimatedCents - place.fastEstimatedCents,
  }));
  const open = [
    ...slow.filter(({ subject }) => subject === 'place' || !hasOwnDefaultPrice),
    ...(fastKwhPrice === null ? [fast] : []),
  ];
  return isWorthAsking(
    sum(open, question => question.estimatedCents),
    sum(places, place => place.cents),
  )
    ? greatest(open, question => question.estimatedCents)
    : null;
}
