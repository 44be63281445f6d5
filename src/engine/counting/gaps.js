import { GAP_REACH, SMALLEST_GAP } from '@/config/counting';

// Readings are whole thousandths, so that sums and limits are exact.
const ONE = 1000;

// Records that share a start share the gap before it.
function addGap(gaps, kind, earlier, { startedAt: endedAt }, thousandths) {
  if (gaps.at(-1)?.endedAt !== endedAt) {
    const startedAt = Math.min(earlier.endedAt, endedAt);
    gaps.push({ kind, startedAt, endedAt, amount: 0 });
  }
  gaps.at(-1).amount += thousandths / ONE;
}

// The owner knows of a record that they left out, so no gap runs across one.
function odometerGaps(drives) {
  const gaps = [];
  let expected = null;
  let readAt = 0;
  let previous = null;
  for (const drive of drives) {
    const { startedAt, startOdometer, endOdometer, isLeftOut } = drive;
    const carried = startedAt - readAt <= GAP_REACH ? expected : null;
    const start = startOdometer ?? carried;
    const unlogged = (start ?? 0) - (expected ?? Infinity);
    if (!isLeftOut && unlogged >= SMALLEST_GAP.miles * ONE) {
      addGap(gaps, 'drive', previous, drive, unlogged);
    }
    if (startOdometer !== null || endOdometer !== null) {
      readAt = startedAt;
    }
    const end = endOdometer ?? (start === null ? null : start + drive.distance);
    expected = isLeftOut ? null : end;
    previous = drive;
  }
  return gaps;
}

function batteryGaps(records) {
  const gaps = [];
  let level = null;
  let chargingUntil = 0;
  let previous = null;
  for (const record of records) {
    const { startedAt, endedAt, isLeftOut } = record;
    const rise = (record.startLevel ?? 0) - (level ?? Infinity);
    if (
      !isLeftOut &&
      rise >= SMALLEST_GAP.batteryPoints * ONE &&
      chargingUntil <= previous.endedAt &&
      previous.endedAt <= startedAt
    ) {
      addGap(gaps, 'session', previous, record, rise);
    }
    if (record.isSession) {
      const until = Math.min(endedAt, startedAt + GAP_REACH);
      chargingUntil = Math.max(chargingUntil, until);
    }
    level = isLeftOut ? null : record.endLevel;
    previous = record;
  }
  return gaps;
}

/**
 * Where a drive or a session must have happened, in a trail of both, oldest
 * first. A gap's `amount` is miles, or the points by which the battery rose.
 */
export const gapsIn = trail => [
  ...odometerGaps(trail.filter(record => !record.isSession)),
  ...batteryGaps(trail),
];
