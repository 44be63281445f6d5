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

export const centsForEnergy = (kwh, usdPerKwh) =>
  divideHalfUp(Math.round(kwh * 1e8) * Math.round(usdPerKwh * 1e4), 1e10);

/** Miles times pump price, in billionths: unrounded, so that it can be summed. */
export const mileDollars = (miles, usdPerGallon) =>
  Math.round(miles * 1e6) * (Math.round(usdPerGallon * 1e6) / 1e3);

export const centsForGas = (summedMileDollars, mpg) =>
  divideHalfUp(summedMileDollars, Math.round(mpg * 100) * 1e5);

export const averagePumpPrice = (summedMileDollars, miles) =>
  miles > 0 ? summedMileDollars / 1e9 / miles : null;
