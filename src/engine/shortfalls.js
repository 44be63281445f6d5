import { groups, sort } from 'd3-array';
import { DAY, HOUR } from '@/config/constants';
import { addUp } from './cost/totals';

// Over less than this, a battery's worth of charge can move a figure by much.
// The hour is for a range in which the clocks go forward.
const SHORT_RANGE = 89 * DAY - HOUR;
const TELLING_POINTS = 10;

export const isShortRange = ({ from, to }) => to - from < SHORT_RANGE;

/** The 91 days over which a point of battery is priced. */
export const daysBehind = to => ({ from: to - 91 * DAY, to });

function batteryChange({ startPct, endPct, charged }) {
  const points = startPct === null || endPct === null ? 0 : endPct - startPct;
  return (
    Math.abs(points) >= TELLING_POINTS && {
      points,
      cents:
        charged.points > 0
          ? (Math.abs(points) * charged.cents) / charged.points
          : null,
    }
  );
}

const some = (name, amount) => amount > 0 && { [name]: amount };

// Weightiest first. Each gives its facts, if the evidence shows it.
const FINDERS = Object.entries({
  unread: ({ complete }) => complete === false && {},
  behind: ({ throughDay }) => throughDay && { day: throughDay },
  shortHistory: ({ historyStarts }) => historyStarts && { day: historyStarts },
  unloggedMiles: ({ drive }) => some('miles', drive?.unlogged),
  unloggedCharges: ({ session }) => some('count', session?.unlogged),
  leftOut: ({ drive, session }) =>
    some('count', (drive?.leftOut ?? 0) + session?.leftOut),
  skipped: ({ drive, session }) =>
    some('count', (drive?.skipped ?? 0) + session?.skipped),
  estimated: ({ estimatedCents, lowestAssumed, highestAssumed }) =>
    estimatedCents > 0 && {
      cents: estimatedCents,
      lowestAssumed,
      highestAssumed,
    },
  standIn: ({ staleMiles }) => some('miles', staleMiles),
  battery: ({ battery }) => battery && batteryChange(battery),
});

/** The Shortfalls that some evidence shows. Whatever is not given does not bear on the figure. */
export function findShortfalls(evidence) {
  const shortfalls = [];
  for (const [kind, find] of FINDERS) {
    const facts = find(evidence);
    if (facts) {
      shortfalls.push({ kind, ...facts });
    }
  }
  return shortfalls;
}

/** Sums become a Total only here. */
export const asTotal = (sums, evidence) => ({
  ...sums,
  shortfalls: findShortfalls({ ...evidence, ...sums }),
});

/** Whether a sync can mend it. */
export const isUnread = ({ kind }) => kind === 'unread' || kind === 'behind';

// These have no amount, so one that all vehicles share is said once.
const isOfDates = shortfall =>
  isUnread(shortfall) || shortfall.kind === 'shortHistory';

/** One Total of several vehicles', each given as `{ vehicle, total }`. Estimates add up, and the rest are named. */
export function acrossVehicles(parts) {
  const total = asTotal(addUp(parts.map(part => part.total)));
  const ofEach = parts.flatMap(({ vehicle, total: { shortfalls } }) =>
    shortfalls
      .filter(({ kind }) => kind !== 'estimated')
      .map(shortfall => ({ ...shortfall, vehicle: vehicle.displayName })),
  );
  const named = groups(ofEach, ({ kind, day }) => `${kind} ${day}`).flatMap(
    ([, alike]) =>
      alike.length === parts.length && isOfDates(alike[0])
        ? { ...alike[0], vehicle: null }
        : alike,
  );
  return {
    ...total,
    shortfalls: sort([...named, ...total.shortfalls], shortfall =>
      FINDERS.findIndex(([kind]) => kind === shortfall.kind),
    ),
  };
}
