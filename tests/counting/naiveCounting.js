// The rules of what counts, read off docs/rules.md and applied to every pair of
// records. Records are in Tessie's format, so times are in seconds.

const FOUR_DAYS = 4 * 86400;

const length = record => record.ended_at - record.started_at;

export const sharedTime = (a, b) =>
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
