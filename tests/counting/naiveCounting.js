// The rules of what counts, read off docs/rules.md and applied to every pair of
// records. Records are in Tessie's format, so times are in seconds.

const FOUR_DAYS = 4 * 86400;

const length = record => record.ended_at - record.started_at;

const sharedTime = (a, b) =>
  Math.min(a.ended_at, b.ended_at) - Math.max(a.started_at, b.started_at);

const isImpossible = record =>
  record.energy_added > 2000 ||
  (record.odometer_distance > 1000 &&
    record.odometer_distance / (length(record) / 3600) > 200);

function outranks(a, b) {
  if (length(a) !== length(b)) {
    return length(a) > length(b);
  }
  return a.started_at === b.started_at
    ? a.id < b.id
    : a.started_at < b.started_at;
}

/**
 * A Map from id to the reason why a record of one kind is left out, or null.
 * `absences` maps ids to 'merged' or 'deleted', and `choices` to whether it counts.
 */
export function naiveReasons(
  records,
  { absences = new Map(), choices = new Map() } = {},
) {
  const covers = (a, b) =>
    !absences.has(a.id) &&
    !isImpossible(a) &&
    outranks(a, b) &&
    sharedTime(a, b) > length(b) / 2 &&
    !(length(a) > FOUR_DAYS && length(a) > 2 * length(b)) &&
    !(choices.get(a.id) === false && length(b) < 0.9 * length(a));
  function reasonFor(record) {
    if (choices.has(record.id)) {
      return choices.get(record.id) ? null : 'owner';
    }
    if (absences.has(record.id)) {
      return absences.get(record.id);
    }
    if (isImpossible(record)) {
      return 'impossible';
    }
    return records.some(other => covers(other, record)) ? 'copy' : null;
  }
  return new Map(records.map(record => [record.id, reasonFor(record)]));
}

/** Those of one vehicle's drives, or of its charges, that count after a first sync. */
export function thatCount(records) {
  const reasons = naiveReasons(records);
  return records.filter(record => !reasons.get(record.id));
}

/** Where the odometer stood as `drives[index]` ended, as far as is known. */
function odometerAfter(drives, index) {
  const drive = drives[index];
  if (!drive || drive.reason) {
    return null;
  }
  const lastReading = drives
    .slice(0, index)
    .findLast(one => (one.starting_odometer ?? one.ending_odometer) !== null);
  const isRecent = drive.started_at - lastReading?.started_at <= FOUR_DAYS;
  const start =
    drive.starting_odometer ??
    (isRecent ? odometerAfter(drives, index - 1) : null);
  return drive.ending_odometer ?? (start && start + drive.odometer_distance);
}

/** The gaps among all of a vehicle's records, each with its `kind` and `reason`. */
export function naiveGaps(records) {
  const trail = records
    .filter(record => [null, 'owner'].includes(record.reason))
    .sort(
      (a, b) =>
        a.started_at - b.started_at ||
        a.ended_at - b.ended_at ||
        a.kind.localeCompare(b.kind) ||
        a.id - b.id,
    );
  const gaps = [];
  function add(kind, earlier, later, amount) {
    const start = Math.min(earlier.ended_at, later.started_at);
    const same = gaps.find(
      gap => gap.kind === kind && gap.end === later.started_at,
    );
    if (same) {
      same.amount += amount;
    } else {
      gaps.push({ kind, start, end: later.started_at, amount });
    }
  }
  const drives = trail.filter(record => record.kind === 'drive');
  drives.forEach((drive, index) => {
    const before = odometerAfter(drives, index - 1);
    if (before && !drive.reason && drive.starting_odometer - before >= 1) {
      add('drive', drives[index - 1], drive, drive.starting_odometer - before);
    }
  });
  trail.slice(1).forEach((later, index) => {
    const earlier = trail[index];
    const rise = later.starting_battery - (earlier.ending_battery ?? 100);
    const wasCharging = trail
      .slice(0, index)
      .some(
        one =>
          one.kind === 'session' &&
          Math.min(one.ended_at, one.started_at + FOUR_DAYS) > earlier.ended_at,
      );
    const apart = earlier.ended_at <= later.started_at;
    if (
      rise >= 10 &&
      apart &&
      !wasCharging &&
      !earlier.reason &&
      !later.reason
    ) {
      add('session', earlier, later, rise);
    }
  });
  return gaps;
}
