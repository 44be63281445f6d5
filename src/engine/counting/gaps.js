import { isMetered, isTooFar, ONE } from './evidence';

const SMALLEST_GAP = { miles: ONE, points: 10 * ONE };
/** How many drives with no odometer a reading is carried across. */
export const GAP_REACH = 8;

// Records that share a start share the gap before it.
function addGap(gaps, kind, since, endedAt, thousandths) {
  if (gaps.at(-1)?.endedAt !== endedAt) {
    gaps.push({
      kind,
      startedAt: Math.min(since, endedAt),
      endedAt,
      amount: 0,
    });
  }
  gaps.at(-1).amount += thousandths / ONE;
}

// A record that was left open ended at some time before the next began.
const knownOver = (entry, next) =>
  entry.endedAt <= next.startedAt ? entry.endedAt : entry.startedAt;

/** Each reading as the miles by which the odometer is `ahead` of the drives so far. Only those of one `run` compare. */
function odometerReadings(trail) {
  const readings = [];
  let [logged, blind, run] = [0, 0, 0];
  function note(entry, odometer) {
    if (odometer !== null) {
      readings.push({ entry, ahead: odometer - logged, run });
      blind = 0;
    }
  }
  for (let index = 0; index < trail.length; index++) {
    const entry = trail[index];
    if (entry.reason) {
      run += Number(!entry.isSession);
      continue;
    }
    note(entry, entry.startOdometer);
    if (isMetered(entry)) {
      logged += entry.endOdometer - entry.startOdometer;
    } else if (!entry.isSession) {
      logged += entry.amount;
      run += Number(++blind > GAP_REACH);
      note(entry, entry.endOdometer);
    }
  }
  return readings;
}

const rise = (earlier, later) =>
  earlier?.run === later?.run ? later.ahead - earlier.ahead : NaN;
const fell = (earlier, later) => rise(earlier, later) <= -SMALLEST_GAP.miles;

function odometerGaps(trail) {
  const gaps = [];
  const readings = odometerReadings(trail);
  let last = readings[0];
  for (let index = 1; index < readings.length; index++) {
    const reading = readings[index];
    const unlogged = rise(last, reading);
    if (Math.abs(unlogged) >= SMALLEST_GAP.miles) {
      const next = readings[index + 1];
      // An odometer never falls, so a reading is wrong if its neighbours agree without it.
      if (next && !fell(last, next) && (unlogged < 0 || fell(reading, next))) {
        continue;
      }
      const { entry } = reading;
      const [since, until] = [knownOver(last.entry, entry), entry.startedAt];
      if (unlogged > 0 && !isTooFar(unlogged, until - since)) {
        addGap(gaps, 'drive', since, until, unlogged);
      }
    }
    last = reading;
  }
  return gaps;
}

function batteryGaps(trail) {
  const gaps = [];
  let [level, last, pluggedUntil] = [null, null, 0];
  for (let index = 0; index < trail.length; index++) {
    const entry = trail[index];
    const risen = (entry.startLevel ?? 0) - (level ?? Infinity);
    if (!entry.reason && risen >= SMALLEST_GAP.points) {
      addGap(gaps, 'session', knownOver(last, entry), entry.startedAt, risen);
    }
    if (entry.isSession) {
      pluggedUntil = entry.endedAt;
    } else if (entry.amount >= ONE) {
      pluggedUntil = 0;
    }
    // A drive that went nowhere can be logged while the car is still charging.
    const isTelling =
      !entry.reason && (entry.isSession || entry.endedAt >= pluggedUntil);
    level = isTelling ? entry.endLevel : null;
    last = entry;
  }
  return gaps;
}

/**
 * Where a drive or a session must have happened, in a trail of both, oldest first.
 * A gap's `amount` is miles, or the points by which the battery rose. The owner
 * knows of a record that they left out, so no gap runs across one with a `reason`.
 */
export const gapsIn = trail => [...odometerGaps(trail), ...batteryGaps(trail)];
