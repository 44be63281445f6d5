const LOWEST_TRUSTED_LEVEL = 50;

/** Rated range at 100%, or null: at a low charge the reading is too coarse. */
export const fullRangeMi = ({ batteryLevelPct, ratedRangeMi }) =>
  batteryLevelPct >= LOWEST_TRUSTED_LEVEL && ratedRangeMi > 0
    ? (ratedRangeMi * 100) / batteryLevelPct
    : null;

export function batteryHealth({
  sourceHealthPct,
  latestFullRangeMi,
  highestFullRangeMi,
}) {
  if (sourceHealthPct !== null) {
    return { percent: sourceHealthPct, origin: 'source' };
  }
  return latestFullRangeMi === null
    ? null
    : {
        percent: (latestFullRangeMi / highestFullRangeMi) * 100,
        origin: 'tracked',
      };
}
