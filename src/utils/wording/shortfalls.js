import { counted, date, dollars, kwhPrice, wholeDistance } from './format';

const pricesOf = ({ lowestAssumed, highestAssumed }) =>
  lowestAssumed === highestAssumed
    ? kwhPrice(lowestAssumed)
    : `${kwhPrice(lowestAssumed).replace('/kWh', '')}–${kwhPrice(highestAssumed)}`;

function worthOf(cents) {
  const whole = Math.round(cents / 100);
  return whole > 0 ? `, about $${whole}` : '';
}

const SENTENCES = {
  unread: () => 'History is not fully read',
  behind: ({ day }) => `Read only through ${date(day)}`,
  shortHistory: ({ day }) => `History only since ${date(day)}`,
  unloggedMiles: ({ miles }, units) =>
    `${wholeDistance(miles, units)} not logged`,
  unloggedCharges: ({ count }) => `${counted(count, 'charge')} not logged`,
  leftOut: ({ count }) => `${counted(count, 'record')} left out`,
  skipped: ({ count }) => `${counted(count, 'record')} could not be read`,
  estimated: facts => `${dollars(facts.cents)} estimated at ${pricesOf(facts)}`,
  standIn: ({ miles }, units) =>
    `${wholeDistance(Math.max(miles, 1), units)} at a stand-in pump price`,
  battery: ({ points, cents }) =>
    `The battery ended ${counted(Math.abs(points), 'point')} ${points < 0 ? 'lower' : 'higher'}${worthOf(cents)}`,
};

/** The one wording of a Shortfall, for screens, dialogs and the report command. */
export function shortfallSentence(shortfall, units = 'mi') {
  const whose = shortfall.vehicle ? `${shortfall.vehicle}: ` : '';
  return `${whose}${SENTENCES[shortfall.kind](shortfall, units)}.`;
}

/** All that a figure lacks, weightiest first. */
export const shortfallSentences = ({ shortfalls }, units) =>
  shortfalls.map(shortfall => shortfallSentence(shortfall, units));
