const ONE_MILE = 1000;

/**
 * Miles between one drive's end and the next one's start. A gap under a mile is
 * noise. The lists are in thousandths of a mile, and an odometer may be null.
 */
export function unloggedMiles({ starts, ends, distances }) {
  let unlogged = 0;
  let expected = null;
  for (let index = 0; index < starts.length; index++) {
    const start = starts[index] ?? expected;
    if (expected !== null && start - expected >= ONE_MILE) {
      unlogged += start - expected;
    }
    expected =
      ends[index] ?? (start === null ? null : start + distances[index]);
  }
  return unlogged / ONE_MILE;
}
