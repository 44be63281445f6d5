import { extent } from 'd3-array';
import { REASON, RECORDS_PER_STEP } from '@/config/counting';
import { putOverride, readOverrides } from '@/db/costOverrides';
import { dropReviewsAbout, putReviews, readReviews } from '@/db/costReviews';
import {
  KINDS,
  putReasons,
  readStartAfter,
  readVinsWithRecords,
} from '@/db/counting';
import { replaceGaps } from '@/db/gaps';
import { readWidened } from '@/db/trail';
import { GAP_REACH, gapsIn } from '@/engine/counting/gaps';
import { ALL_TIME } from '@/engine/periods';
import { costsFromTwins, reviewsForHeirs } from '@/engine/sync/reviews';
import { repriceSessions } from '../costs/pricing';
import { repriceMonths } from '../costs/repricing';
import { relocateSessions } from '../reports/regionBlocks';
import { readJudged, readReach, widened } from './judging';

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

/** What follows for typed costs from the sessions that were judged. */
const planTypedCosts = (vin, judged) => async reader => {
  if (judged.length === 0) {
    return [];
  }
  const back = judged.filter(
    entry => entry.wasLeftOut && !entry.reason && entry.overrideCents !== null,
  );
  return [
    putReviews(vin, reviewsForHeirs(judged, await readTypedCosts(reader, vin))),
    dropReviewsAbout(
      vin,
      back.map(entry => entry.id),
    ),
    ...costsFromTwins(judged).flatMap(({ id, cents }) => [
      putOverride({ vin, id }, cents),
      repriceSessions(vin, [id]),
    ]),
  ];
};

/**
 * A change in `step` bears on the records within reach, and those on the gaps
 * beside them. As much again is read, so that each is seen with its neighbours.
 */
const planStep = (vin, step, newcomers) => async reader => {
  const newcomerIds = new Set(newcomers.map(session => session.id));
  const reach = await readReach(reader, vin, step);
  const widen = range =>
    readWidened(reader, vin, widened(range, reach), GAP_REACH + 3);
  const affected = await widen(step);
  const known = await widen(affected);
  const [drives, sessions] = await Promise.all(
    KINDS.map(kind => readJudged(reader, vin, kind, known)),
  );

  function settle(kind, { judged }) {
    const changed = judged.filter(
      entry =>
        entry.verdict !== entry.reason && isIn(affected, entry.startedAt),
    );
    for (const entry of judged) {
      entry.wasLeftOut = entry.reason !== REASON.none;
      entry.didCount = !entry.wasLeftOut && !newcomerIds.has(entry.id);
    }
    changed.forEach(entry => Object.assign(entry, { reason: entry.verdict }));
    return putReasons(vin, kind, changed);
  }

  const reasons = [settle('drive', drives), settle('session', sessions)];
  const trail = drives.entries
    .concat(sessions.entries)
    .filter(({ reason }) => reason === REASON.none || reason === REASON.owner)
    .sort((a, b) => a.startedAt - b.startedAt);
  // A session that moved has left a month too.
  const starts = [
    ...sessions.entries.filter(
      entry =>
        isIn(step, entry.startedAt) || entry.wasLeftOut === !entry.reason,
    ),
    ...newcomers.filter(session => isIn(step, session.startedAt)),
  ].map(session => session.startedAt);
  const gaps = gapsIn(trail).filter(gap => isIn(affected, gap.endedAt));
  return [
    ...reasons,
    ...replaceGaps(vin, affected, gaps),
    planTypedCosts(vin, sessions.judged),
    relocateSessions(vin, affected),
    ...(starts.length > 0 ? [repriceMonths(...extent(starts))] : []),
  ];
};

/**
 * A plan that works out again what counts, and all that rests on that, after
 * records changed within `range`. `newcomers` are the sessions that were added or moved.
 */
export const recount =
  (vin, range, newcomers = []) =>
  async reader =>
    (await readSteps(reader, vin, range)).map(step =>
      planStep(vin, step, newcomers),
    );

/** A plan that does so for all that is stored. */
export const recountAll = async reader =>
  (await readVinsWithRecords(reader)).map(vin => recount(vin, ALL_TIME));
