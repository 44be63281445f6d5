// Money is worked out on whole numbers, which floats hold exactly. In floats,
// 6.7 x 0.15 is just under 1.005 and would round the wrong way.

function divideHalfUp(dividend, divisor) {
  const size = Math.abs(dividend);
  const remainder = size % divisor;
  const whole =
    (size - remainder) / divisor + (2 * remainder >= divisor ? 1 : 0);
  return dividend < 0 ? 0 - whole : whole;
}

export const toCents = usd => divideHalfUp(Math.round(usd * 1e8), 1e6);

function exactCentsForEnergy(kwh, shares) {
  const whole = (value, scale) => BigInt(Math.round(value * scale));
  let weighted = BigInt(0);
  let weights = BigInt(0);
  for (const { usdPerKwh, weight } of shares) {
    weighted += whole(usdPerKwh, 1e6) * BigInt(weight);
    weights += BigInt(weight);
  }
  const half = weights * BigInt(5e11);
  return Number((whole(kwh, 1e8) * weighted + half) / (half + half));
}

/** Energy spread over prices by their weights, and rounded once. */
export function centsForEnergy(kwh, shares) {
  let weighted = 0;
  let weights = 0;
  for (let index = 0; index < shares.length; index++) {
    weighted += shares[index].usdPerKwh * shares[index].weight;
    weights += shares[index].weight;
  }
  const cents = (kwh * weighted * 100) / weights;
  const rounded = Math.round(cents);
  // Floats are quick, and in doubt only next to half a cent.
  return Math.abs(cents - rounded) < 0.4999
    ? rounded
    : exactCentsForEnergy(kwh, shares);
}

/** Millionths of a mile times a pump price, in billionths: unrounded, so that it can be summed. */
export const mileDollars = (millionths, usdPerGallon) =>
  millionths * (Math.round(usdPerGallon * 1e6) / 1e3);

export const centsForGas = (summedMileDollars, mpg) =>
  divideHalfUp(summedMileDollars, Math.round(mpg * 100) * 1e5);
