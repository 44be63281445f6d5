// What the car's meters and position say of two records of one kind. Time alone is no evidence.
import { DAY, HOUR, MINUTE } from '@/config/constants';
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

export const startsNear = (a, b) =>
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

/** Whether some of the same miles or kWh are in both, as after a merge or a split. */
export function shareAny(a, b) {
  if (odometersDecide(a, b)) {
    return milesShared(a, b) >= ONE / 2;
  }
  const [shorter, longer] = durationOf(a) < durationOf(b) ? [a, b] : [b, a];
  return (
    metersAgree(a, b) &&
    !isSmaller(longer, shorter) &&
    (timeShared(a, b) > 0 || holdsMiddle(longer, shorter))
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

/** Whether `others`, none of them its twin, hold more than half of a record: as larger wholes, or as its parts. */
export function isHeldBy(others, entry) {
  let [inWholes, inParts, hasFirstPart] = [0, 0, false];
  for (const other of others) {
    if (odometersDecide(other, entry)) {
      inWholes += shareByOdometer(other, entry);
    } else if (entry.amount > 0 && metersAgree(other, entry)) {
      if (isSmaller(entry, other) && !isLeftOpen(other)) {
        inWholes += shareInside(other, entry);
      } else if (isSmaller(other, entry)) {
        inParts += (shareInside(entry, other) * other.amount) / entry.amount;
        hasFirstPart ||= startsNear(other, entry);
      }
    }
  }
  // What merely happened while a record was open neither begins with it nor adds up to it.
  return (
    inWholes > 0.5 || (inParts > (hasFirstPart ? 0.5 : 0.95) && inParts <= 1.05)
  );
}

/** Whether a reading lies before the point to which a record took the odometer. */
const isBefore = (reading, { startOdometer, endOdometer }) =>
  endOdometer !== null &&
  reading <
    endOdometer + (startOdometer === endOdometer ? SAME_READING + 1 : 0);

/** For each of `entries`, oldest first, the others that may hold some of it. Most have none, and are left off. */
export function neighboursAmong(entries) {
  const neighbours = new Map();
  const link = (entry, other) =>
    neighbours.get(entry)?.push(other) ?? neighbours.set(entry, [other]);
  let lowestLater = Infinity;
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    const end = endOf(entry);
    // Where the odometer has only risen since, nothing after its end can repeat it.
    const reach = isBefore(lowestLater, entry) ? end + DAY : end;
    for (let next = index + 1; entries[next]?.startedAt <= reach; next++) {
      const other = entries[next];
      if (
        other.startedAt <= end ||
        (isBefore(other.startOdometer ?? Infinity, entry) &&
          entry.startOdometer <= other.endOdometer + SAME_READING)
      ) {
        link(entry, other);
        link(other, entry);
      }
    }
    lowestLater = Math.min(lowestLater, entry.startOdometer ?? Infinity);
  }
  return neighbours;
}
