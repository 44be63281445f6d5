import { WINDOW_OVERLAP } from '@/config/syncLimits';
import {
  markSessionsCounted,
  markSessionsReplaced,
  readSessionTimes,
} from '@/db/chargeSessions';
import { readOverrides } from '@/db/costOverrides';
import { putReviews, readReviews } from '@/db/costReviews';
import { markDrivesReplaced, putDrives, readDriveTimes } from '@/db/drives';
import { dropSkipped, putSkipped, readSkipped } from '@/db/skippedRecords';
import { reviewsAfter } from '@/engine/sync/reviews';
import { reconcile } from '@/engine/sync/reconcile';
import { storeSessions } from '../costs/pricing';

async function reconcileStored(reader, readTimes, vin, window, reply) {
  // A returned record may have started before the window, or have moved into it.
  const around = {
    from: window.from - WINDOW_OVERLAP,
    to: window.to + WINDOW_OVERLAP,
  };
  const stored = await readTimes(reader, vin, around);
  return reconcile({
    stored,
    returned: reply.records,
    withheldIds: reply.withheldIds,
    window,
  });
}

async function planSkipped(reader, vin, kind, window, reply) {
  const skipped = await readSkipped(reader, vin, kind);
  const idsAndStarts = new Set(
    skipped.length > 0
      ? reply.records.flatMap(record => [record.id, record.startedAt])
      : [],
  );
  const mended = skipped.filter(
    ({ key, datedAt }) => idsAndStarts.has(key) || idsAndStarts.has(datedAt),
  );
  const malformed = reply.malformed.map(({ key, startedAt }) => ({
    key,
    datedAt: startedAt ?? Math.round((window.from + window.to) / 2),
  }));
  return [
    dropSkipped(
      vin,
      kind,
      mended.map(({ key }) => key),
    ),
    putSkipped(vin, kind, malformed),
  ];
}

async function planSessions(reader, vin, sessions, reshapes) {
  const overrides = [
    ...(await readOverrides(reader, vin)),
    ...(await readReviews(reader, vin)),
  ];
  return [
    storeSessions(vin, sessions),
    markSessionsCounted(
      vin,
      sessions.map(session => session.id),
    ),
    putReviews(vin, reviewsAfter(reshapes, overrides)),
  ];
}

/** The commands that store one completely read window. */
export async function planWindow(reader, vin, { window, drives, charges }) {
  const ofDrives = await reconcileStored(
    reader,
    readDriveTimes,
    vin,
    window,
    drives,
  );
  const ofSessions = await reconcileStored(
    reader,
    readSessionTimes,
    vin,
    window,
    charges,
  );
  return {
    earliestChange: Math.min(
      ofDrives.earliestChange,
      ofSessions.earliestChange,
    ),
    commands: [
      putDrives(vin, drives.records),
      markDrivesReplaced(vin, ofDrives.replacedIds),
      ...(await planSessions(
        reader,
        vin,
        charges.records,
        ofSessions.reshapes,
      )),
      markSessionsReplaced(vin, ofSessions.replacedIds),
      ...(await planSkipped(reader, vin, 'drive', window, drives)),
      ...(await planSkipped(reader, vin, 'charge', window, charges)),
    ],
  };
}
