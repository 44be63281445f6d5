const NOISE_MILES = 1;

/** `drives` are [start odometer, end odometer, distance] triples, oldest first. */
export function unloggedMiles(drives) {
  let unlogged = 0;
  let expected = null;
  for (let index = 0; index < drives.length; index++) {
    const drive = drives[index];
    const start = drive[0] ?? expected;
    if (expected !== null && start - expected > NOISE_MILES - 1e-6) {
      unlogged += start - expected;
    }
    expected = drive[1] ?? (start === null ? null : start + drive[2]);
  }
  return unlogged;
}
