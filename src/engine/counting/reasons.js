import { ascending, least } from 'd3-array';
import { ABSENCE, REASON } from '@/config/counting';
import {
  areTwins,
  isHeldBy,
  isImpossible,
  isLeftOpen,
  mayChain,
  shareAny,
  shareByOdometer,
} from './evidence';

const MOST_PRESENT_FIRST = [
  ABSENCE.none,
  ABSENCE.missing,
  ABSENCE.lost,
  ABSENCE.deleted,
  ABSENCE.merged,
];
const absenceRank = ({ absence }) => MOST_PRESENT_FIRST.indexOf(absence);

// An import is logged after what it repeats. Ids are text, so length puts 9 before 10.
const byWeight = (a, b) =>
  b.amount - a.amount || a.id.length - b.id.length || ascending(a.id, b.id);

const bestTwinFirst = (a, b) =>
  b.hasBill - a.hasBill ||
  absenceRank(a) - absenceRank(b) ||
  isLeftOpen(a) - isLeftOpen(b) ||
  byWeight(a, b);

const firstToCount = ({ lead: a }, { lead: b }) =>
  isLeftOpen(a) - isLeftOpen(b) || b.hasBill - a.hasBill || byWeight(a, b);

/** Gives each entry its `event`: all its `twins`, and the `lead` that stands for them. */
function gatherEvents(entries) {
  const events = [];
  for (const entry of entries) {
    if (!entry.event) {
      const found = new Set([entry]);
      const mayJoin = other => !found.has(other) && mayChain(entry, other);
      found.forEach(twin =>
        twin.neighbours.forEach(
          other => mayJoin(other) && areTwins(twin, other) && found.add(other),
        ),
      );
      const twins = [...found].sort(bestTwinFirst);
      const event = {
        twins,
        lead: twins[0],
        absence: least(twins, absenceRank).absence,
      };
      twins.forEach(twin => Object.assign(twin, { event }));
      events.push(event);
    }
  }
  return events;
}

// Once settled, a merge stands even if what took its place is gone too.
const isReplaced = ({ lead, absence }) =>
  absence !== ABSENCE.none &&
  lead.neighbours.some(
    other =>
      (absence === ABSENCE.merged
        ? other.event.absence !== absence
        : other.event.absence === ABSENCE.none) &&
      !isImpossible(other) &&
      shareAny(lead, other),
  );

function ownReasonOf(event) {
  if (isReplaced(event)) {
    return REASON.merged;
  }
  if (event.twins.some(twin => twin.choice === false)) {
    return REASON.owner;
  }
  if (event.absence === ABSENCE.deleted) {
    return REASON.deleted;
  }
  return isImpossible(event.lead) ? REASON.impossible : REASON.none;
}

function markCopies(events) {
  const counted = new Set();
  for (const event of events.sort(firstToCount)) {
    const { lead } = event;
    const others = lead.neighbours.filter(other => counted.has(other));
    const copies = isHeldBy(others, lead)
      ? [lead]
      : others.filter(other => shareByOdometer(lead, other) > 0.5);
    counted.add(lead);
    for (const copy of copies) {
      counted.delete(copy);
      copy.event.reason = REASON.copy;
    }
  }
}

function reasonOf(entry) {
  const { lead, twins, reason, absence } = entry.event;
  // Of twins that went together, neither took the other's place.
  const hasNewId = twin =>
    twin !== lead &&
    (absence === ABSENCE.none
      ? twin.absence !== ABSENCE.none
      : twin.absence === ABSENCE.merged);
  if (reason === REASON.merged || hasNewId(entry)) {
    return REASON.merged;
  }
  if (
    entry.choice ||
    (entry === lead &&
      entry.choice === null &&
      twins.some(twin => twin.choice && hasNewId(twin)))
  ) {
    return REASON.none;
  }
  return reason || (entry === lead ? REASON.none : REASON.copy);
}

/**
 * The REASON for each of `entries`, which are of one vehicle and kind. Each also
 * has its `neighbours`, `id`, `positions`, whether it `hasBill`, and the owner's
 * `choice`: whether it counts, or null.
 */
export function judge(entries) {
  const events = gatherEvents(entries);
  events.forEach(event => Object.assign(event, { reason: ownReasonOf(event) }));
  markCopies(events.filter(event => event.reason === REASON.none));
  return entries.map(reasonOf);
}
