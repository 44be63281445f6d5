import { extent } from 'd3-array';
import { GAP_REACH, LONG_RECORD, RECORDS_PER_STEP } from '@/config/counting';
import { readOverrides } from '@/db/costOverrides';
import { putReviews, readReviews } from '@/db/costReviews';
import {
  KINDS,
  putReasons,
  readRecordsToJudge,
  readStartAfter,
  readVinsWithRecords,
} from '@/db/counting';
import { readTrail, readTrailEnds, replaceGaps } from '@/db/gaps';
import { gapsIn } from '@/engine/counting/gaps';
import { judgeRecords } from '@/engine/counting/reasons';
import { durationOf, middleOf } from '@/engine/counting/spans';
import { ALL_TIME } from '@/engine/periods';
import { reviewsForHeirs } from '@/engine/sync/reviews';
import { relocateSessions } from '../reports/regionBlocks';

/** Each session's own override, and those that it already needs review for. */
export const readTypedCosts = async (reader, vin) => [
  ...(await readOverrides(reader, vin)),
  ...(await readReviews(reader, vin)),
];

/** `range` in parts that are each quick to go through. */
async function readSteps(reader, vin, range) {
  const start = await readStartAfter(reader, vin, range, RECORDS_PER_STEP);
  if (start === null) {
    return [range];
  }
  return [
    { from: range.from, to: start + 1 },
    ...(await readSteps(reader, vin, { from: start + 1, to: range.to })),
  ];
}

const isIn = ({ from, to }, instant) => instant >= from && instant < to;

async function readReviewsDue(reader, vin, sessions, isNewlyThere) {
  return sessions.some(session => session.reason)
    ? reviewsForHeirs(sessions, await readTypedCosts(reader, vin), isNewlyThere)
    : [];
}

/**
 * Whatever covers a record holds its middle and is at least as long. So those
 * with their middle in `range`, and the long ones, are read with all their covers.
 */
async function judgeStep(reader, vin, kind, range, arrivedIds) {
  const records = await readRecordsToJudge(reader, vin, kind, range);
  const reasonFor = judgeRecords(kind, records);
  const changed = [];
  const turned = new Set();
  for (const record of records) {
    const reason = reasonFor(record);
    if (
      reason !== record.reason &&
      (isIn(range, middleOf(record)) || durationOf(record) >= LONG_RECORD)
    ) {
      if (!reason || !record.reason) {
        turned.add(record);
      }
      record.reason = reason;
      changed.push(record);
    }
  }
  const isNewlyThere = one => turned.has(one) || arrivedIds.has(one.id);
  const reviews =
    kind === 'session'
      ? await readReviewsDue(reader, vin, records, isNewlyThere)
      : [];
  return {
    commands: [putReasons(vin, kind, changed), putReviews(vin, reviews)],
    changedStarts: changed.map(record => record.startedAt),
    turnedStarts: [...turned].map(record => record.startedAt),
  };
}

/** Finds again every gap that a record which starts in `range` can bear on. */
const planGaps = (vin, range) => async reader => {
  // With no record beyond an end, there is nothing more to read on that side.
  const { first, last } = await readTrailEnds(reader, vin, {
    from: range.from,
    to: range.to + GAP_REACH,
  });
  const affected = {
    from: range.from,
    to: last === null ? ALL_TIME.to : last + 1,
  };
  const trail = await readTrail(reader, vin, {
    from: first === null ? ALL_TIME.from : first - GAP_REACH,
    to: affected.to,
  });
  const gaps = gapsIn(trail).filter(gap => isIn(affected, gap.endedAt));
  return replaceGaps(vin, affected, gaps);
};

/**
 * A plan that works out again what counts, and the gaps, after records changed
 * within `range`. Of a long record only the start need be in it. `arrivals` are
 * the sessions that were added or moved, in their old and new forms.
 */
export const recount =
  (vin, range, { kinds = KINDS, arrivals = [] } = {}) =>
  async reader => {
    const steps = await readSteps(reader, vin, range);
    const arrivedIds = new Set(arrivals.map(session => session.id));
    const sessionStarts = arrivals.map(session => session.startedAt);
    const startsOutside = new Set();

    const judging = (kind, step) => async stepReader => {
      const judged = await judgeStep(stepReader, vin, kind, step, arrivedIds);
      judged.changedStarts
        .filter(start => !isIn(range, start))
        .forEach(start => startsOutside.add(start));
      if (kind === 'session') {
        sessionStarts.push(...extent(judged.turnedStarts));
      }
      return judged.commands;
    };
    const following = () => {
      const outside = [...startsOutside].map(from => ({ from, to: from + 1 }));
      const [first, last] = extent(sessionStarts);
      return [
        ...[...steps, ...outside].map(step => planGaps(vin, step)),
        ...(first === undefined
          ? []
          : [relocateSessions(vin, { from: first, to: last + 1 })]),
      ];
    };
    return [
      ...kinds.flatMap(kind => steps.map(step => judging(kind, step))),
      following,
    ];
  };

/** A plan that does so for all that is stored. */
export const recountAll = async reader =>
  (await readVinsWithRecords(reader)).map(vin => recount(vin, ALL_TIME));
