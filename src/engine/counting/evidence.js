// What the car's meters and position say of two records of one kind. Time alone is no evidence.
import { sum } from 'd3-array';
import { DAY, HOUR, MINUTE } from '@/config/constants';
import { link } from '../neighbours';
import { metresBetween } from '../places/spots';
import { durationOf, endOf, timeShared } from './spans';

/**
 * A drive or a session, as it is judged. Readings are whole thousandths, so that
 * sums and limits are exact, and null where Tessie gave none.
 *
 * @typedef {object} Entry
 * @property {boolean} isSession
 * @property {number} startedAt
 * @property {number} endedAt
 * @property {number} amount Miles, or kWh added.
 * @property {?number} startOdometer A session's two are the same.
 * @property {?number} endOdometer
 * @property {?number} startLevel
 * @property {?number} endLevel
 * @property {number} absence
 * @property {number} reason
 */
export const ONE = 1000;

const SAME_READING = ONE / 10;
const LONGEST_SHIFT = 14 * HOUR;
const LARGEST_TOP_UP = 20 * ONE;
const LONGEST_EVENT = 4 * DAY;
const SAME_POSITION_METRES = 1000;
// Beyond what any Tesla does on one charge.
const MOST = { miles: 600 * ONE, mph: 200 * ONE, kwh: 1000 * ONE };

const odometerRise = entry =>
  entry.startOdometer === null || entry.endOdometer === null
    ? NaN
    : entry.endOdometer - entry.startOdometer;

/** Whether a drive's odometer readings bear out its distance. */
export const isMetered = entry =>
  !entry.isSession &&
  Math.abs(odometerRise(entry) - entry.amount) <=
    Math.max(ONE, entry.amount / 10);

const isTooFast = (miles, time) => miles * HOUR > MOST.mph * time;

export const isTooFar = (miles, time) =>
  miles > MOST.miles && isTooFast(miles, time);

export function isImpossible(entry) {
  const { amount, startedAt, endedAt } = entry;
  if (entry.isSession) {
    return amount > MOST.kwh;
  }
  // One sign alone may be the fault of a wrong time, a merge or a stuck odometer.
  const signs =
    (amount > MOST.miles) +
    isTooFast(amount, endedAt - startedAt) +
    (amount > 2 * Math.abs(odometerRise(entry)) + 10 * ONE);
  return signs >= 2;
}

/** Its end says nothing of when the car stopped: no outlet gives under 1 kW, and no drive makes under 1 mph. */
export const isLeftOpen = entry =>
  durationOf(entry) >
  Math.min(LONGEST_EVENT, Math.max(LONGEST_SHIFT, (entry.amount / ONE) * HOUR));

const milesShared = (a, b) =>
  Math.min(a.endOdometer, b.endOdometer) -
  Math.max(a.startOdometer, b.startOdometer);

const mayBeNear = (a, b) =>
  a.lat === null ||
  b.lat === null ||
  metresBetween(a, b) <= SAME_POSITION_METRES;

const didCharge = entry =>
  entry.startLevel !== null && entry.endLevel > entry.startLevel;

const chargedApart = (a, b) =>
  didCharge(a) &&
  didCharge(b) &&
  (a.endLevel <= b.startLevel || b.endLevel <= a.startLevel);

/** Whether nothing that is known tells the two apart. */
function metersAgree(a, b) {
  if (isMetered(a) && isMetered(b)) {
    return 2 * milesShared(a, b) >= Math.min(odometerRise(a), odometerRise(b));
  }
  return (
    (a.startOdometer === null ||
      b.startOdometer === null ||
      Math.abs(a.startOdometer - b.startOdometer) <= ONE) &&
    a.positions.some((position, end) =>
      mayBeNear(position, b.positions[end]),
    ) &&
    !(a.isSession && chargedApart(a, b))
  );
}

// Under a mile, the readings of one drive and the next can overlap by rounding alone.
const odometersDecide = (a, b) =>
  isMetered(a) && isMetered(b) && Math.min(a.amount, b.amount) >= ONE;

const isSmaller = (a, b) => a.amount < b.amount - Math.abs(b.amount) / 10;

function holdsMiddle(holder, entry) {
  const middle = (entry.startedAt + endOf(entry)) / 2;
  return holder.startedAt <= middle && middle <= endOf(holder);
}

const startsNear = (a, b) =>
  Math.abs(a.startedAt - b.startedAt) <= LONGEST_SHIFT;

// A small top-up can be just like the last by chance, so it must also be a time zone away.
const isShifted = (a, b) =>
  a.startOdometer !== null &&
  Math.abs(a.startOdometer - b.startOdometer) <= SAME_READING &&
  Math.abs(a.amount - b.amount) <= a.amount / 100 &&
  Math.abs(durationOf(a) - durationOf(b)) <= MINUTE &&
  (a.amount >= ONE || (a.startedAt - b.startedAt) % (30 * MINUTE) === 0);

/** Twins are one event, logged twice. */
export const areTwins = (a, b) =>
  !isSmaller(a, b) &&
  !isSmaller(b, a) &&
  metersAgree(a, b) &&
  (odometersDecide(a, b) ||
    (startsNear(a, b) &&
      (holdsMiddle(a, b) || holdsMiddle(b, a) || isShifted(a, b))));

/** One night's top-up is just like the next, so a chain of such twins must not run on from its `first`. */
export const mayChain = (first, other) =>
  !first.isSession || first.amount > LARGEST_TOP_UP || startsNear(first, other);

/** Whether some of the same miles or kWh are in both, as after a merge or a split. */
export function shareAny(a, b) {
  if (
    ['startedAt', 'endedAt', 'amount'].every(field => a[field] === b[field])
  ) {
    return true;
  }
  if (odometersDecide(a, b)) {
    return milesShared(a, b) >= ONE / 2;
  }
  const [shorter, longer] = durationOf(a) < durationOf(b) ? [a, b] : [b, a];
  return (
    metersAgree(a, b) &&
    !isSmaller(longer, shorter) &&
    holdsMiddle(longer, shorter)
  );
}

const shareInside = (holder, entry) =>
  durationOf(entry) === 0
    ? Number(holdsMiddle(holder, entry))
    : Math.max(timeShared(holder, entry), 0) / durationOf(entry);

export const shareByOdometer = (holder, entry) =>
  odometersDecide(holder, entry)
    ? Math.max(milesShared(holder, entry), 0) / odometerRise(entry)
    : 0;

/** What merely happened while a record was open neither begins with it nor adds up to it. */
function areItsParts(parts, entry) {
  const share =
    sum(parts, part => shareInside(entry, part) * part.amount) / entry.amount;
  const beginsWithIt = parts.some(part => startsNear(part, entry));
  const startsAsLow =
    !(entry.isSession && didCharge(entry)) ||
    parts.some(part => part.startLevel <= entry.startLevel + 2 * ONE);
  return (
    startsAsLow &&
    share <= 1.05 &&
    (beginsWithIt ? share > 0.5 : parts.length > 1 && share > 0.95)
  );
}

/** Whether `others`, none of them its twin, hold more than half of a record: as larger wholes, or as its parts. */
export function isHeldBy(others, entry) {
  const byTime = others.filter(
    other =>
      entry.amount > 0 &&
      !odometersDecide(other, entry) &&
      metersAgree(other, entry),
  );
  // With no odometer, one that is nearly as large may be the next day's.
  const isPartOf = other =>
    entry.startOdometer === null
      ? isSmaller(entry, other)
      : entry.amount < other.amount;
  const wholes = byTime.filter(other => isPartOf(other) && !isLeftOpen(other));
  return (
    sum(others, other => shareByOdometer(other, entry)) +
      sum(wholes, whole => shareInside(whole, entry)) >
      0.5 ||
    areItsParts(
      byTime.filter(
        other => other.amount < entry.amount && shareInside(entry, other) > 0,
      ),
      entry,
    )
  );
}

/** The reading before which another record would have to start, to repeat some of this one. */
const reachedBy = ({ startOdometer, endOdometer }) =>
  endOdometer > startOdometer ? endOdometer : startOdometer + SAME_READING + 1;

/** For each of `entries`, oldest first, the others that may hold some of it. Most have none, and are left off. */
export function neighboursAmong(entries) {
  const neighbours = new Map();
  let lowestLater = Infinity;
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    const end = endOf(entry);
    const reached = reachedBy(entry);
    // Where the odometer has only risen since, nothing after its end can repeat it.
    const reach = lowestLater < reached ? end + DAY : end;
    for (let next = index + 1; entries[next]?.startedAt <= reach; next++) {
      const other = entries[next];
      if (
        other.startedAt <= end ||
        ((other.startOdometer ?? Infinity) < reached &&
          entry.startOdometer < reachedBy(other))
      ) {
        link(neighbours, entry, other);
      }
    }
    lowestLater = Math.min(lowestLater, entry.startOdometer ?? Infinity);
  }
  return neighbours;
}
