import {
  FIRST_WINDOW,
  LATE_RECORD_MARGIN,
  REREAD_INTERVAL,
  WINDOW_OVERLAP,
} from '@/config/syncLimits';

// A pass is one reading of all history, newest first. A vehicle's progress is:
//   historyFrom    how far back any pass has come (0: to the beginning)
//   passFrom       how far back the latest pass has come
//   passStartedAt  when that pass began
//   catchUpFrom    where the next ordinary sync starts reading

/** Progress as a sync begins: unchanged, or with a new pass if one is due. */
export function beginSync(stored, now) {
  if (stored && Math.abs(now - stored.passStartedAt) < REREAD_INTERVAL) {
    return {
      ...stored,
      catchUpFrom: Math.min(stored.catchUpFrom, now - LATE_RECORD_MARGIN),
    };
  }
  return {
    historyFrom: stored?.historyFrom ?? now,
    passFrom: now,
    passStartedAt: now,
    catchUpFrom: Math.min(stored?.catchUpFrom ?? now, now - FIRST_WINDOW),
  };
}

export function afterPassWindow(progress, { from }) {
  return {
    ...progress,
    historyFrom: Math.min(progress.historyFrom, from),
    passFrom: Math.min(progress.passFrom, from),
  };
}

/** After a window of the walk back from now to `catchUpFrom`. */
export function afterCatchUpWindow(progress, window, { now, earliestChange }) {
  const advanced = afterPassWindow(progress, window);
  if (window.from > progress.catchUpFrom) {
    return { progress: advanced, caughtUp: false };
  }
  // The other half of a merge or split at the edge may lie just beyond it.
  const passGoesOn = window.from <= progress.passFrom;
  const edgeChanged = earliestChange < window.from + WINDOW_OVERLAP;
  return edgeChanged && !passGoesOn
    ? {
        progress: {
          ...advanced,
          catchUpFrom: Math.max(0, window.from - 2 * WINDOW_OVERLAP),
        },
        caughtUp: false,
      }
    : {
        progress: { ...advanced, catchUpFrom: now - LATE_RECORD_MARGIN },
        caughtUp: true,
      };
}
