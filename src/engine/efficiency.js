export const MEANINGFUL_MILES = 5;

/** A ratio of totals, over the drives that have an energy figure. */
export const whPerMile = ({ energyKwh, milesWithEnergy }) =>
  milesWithEnergy > 0 ? (energyKwh * 1000) / milesWithEnergy : null;

export const sinceLastCharge = totals => ({
  miles: totals.miles,
  whPerMile: whPerMile(totals),
  // A millionth of a mile absorbs float noise in a sum that is exactly 5.
  tooShort: totals.miles < MEANINGFUL_MILES - 1e-6,
});

// Over less, waking the car outweighs moving it.
const SHORTEST_RATED_MILES = 0.1;

export const driveWhPerMile = ({ energyUsedKwh, distanceMi }) =>
  energyUsedKwh === null || distanceMi < SHORTEST_RATED_MILES
    ? null
    : whPerMile({ energyKwh: energyUsedKwh, milesWithEnergy: distanceMi });
