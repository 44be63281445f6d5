/** Sums, added up. */
export function addUp(parts) {
  const all = {
    sessions: 0,
    kwh: 0,
    cents: 0,
    estimatedCents: 0,
    lowestAssumed: null,
    highestAssumed: null,
  };
  for (const part of parts) {
    all.sessions += part.sessions;
    all.kwh += part.kwh;
    all.cents += part.cents;
    all.estimatedCents += part.estimatedCents;
    if (part.lowestAssumed !== null) {
      all.lowestAssumed = Math.min(
        all.lowestAssumed ?? Infinity,
        part.lowestAssumed,
      );
      all.highestAssumed = Math.max(all.highestAssumed, part.highestAssumed);
    }
  }
  return all;
}
