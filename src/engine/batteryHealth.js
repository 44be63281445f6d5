const LOWEST_TRUSTED_LEVEL = 50;
const LONGEST_FULL_RANGE_MI = 700;
// Below this, one point of rounding is too large a part of the level.
const LOWEST_TELLING_LEVEL = 5;

/**
 * A snapshot's rated range, or null if no car has it, and that range at 100%,
 * or null: at a low charge the reading is too coarse.
 */
export function readRanges({ batteryLevelPct, ratedRangeMi }) {
  const level = Math.max(batteryLevelPct ?? 100, LOWEST_TELLING_LEVEL);
  const atFull = (ratedRangeMi * 100) / level;
  if (atFull > LONGEST_FULL_RANGE_MI) {
    return { ratedRangeMi: null, fullRangeMi: null };
  }
  const isTrusted = batteryLevelPct >= LOWEST_TRUSTED_LEVEL && atFull > 0;
  return { ratedRangeMi, fullRangeMi: isTrusted ? atFull : null };
}

export function batteryHealth({
  sourceHealthPct,
  latestFullRangeMi,
  highestFullRangeMi,
  fullRangeReadings,
}) {
  if (sourceHealthPct !== null) {
    return { percent: sourceHealthPct, origin: 'source' };
  }
  // A lone reading is its own highest, so it would give 100% for any battery.
  return fullRangeReadings < 2
    ? null
    : {
        percent: (latestFullRangeMi / highestFullRangeMi) * 100,
        origin: 'tracked',
      };
}
