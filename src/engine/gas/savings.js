import { sum } from 'd3-array';
import { centsForGas } from '../money';

export const centsPerMile = (cents, miles) =>
  cents !== null && miles > 0 ? cents / miles : null;

/** Why gas cannot be priced, or null. */
export function gasBlocker({ hasFuelKey, fuelKeyRefused, hasPrices }) {
  if (!hasFuelKey) {
    return 'no-key';
  }
  if (fuelKeyRefused) {
    return 'key-refused';
  }
  return hasPrices ? null : 'no-prices';
}

/** Why gas that is priced cannot be held against the EV's cost, or null. */
export function savingsBlocker({ complete, fuelRegion, mostlyOutsideUs }) {
  if (mostlyOutsideUs && fuelRegion === null) {
    return 'outside-us';
  }
  return complete ? null : 'history-loading';
}

// Each point rounds the running total, so the line ends on the table's figure.
function cumulativeSavings(months, monthlyMileDollars, mpg) {
  let mileDollarsSoFar = 0;
  let evCentsSoFar = 0;
  return months.map((month, index) => {
    mileDollarsSoFar += monthlyMileDollars[index];
    evCentsSoFar += month.evCents;
    return centsForGas(mileDollarsSoFar, mpg) - evCentsSoFar;
  });
}

/** Each car on its own: they are alternatives. `gas` is null when unpriced. */
export function compareCars(cars, { months, miles, gas, comparable }) {
  const totalMileDollars = gas && sum(gas.monthlyMileDollars);
  return cars.map(car => {
    const gasCents = gas && centsForGas(totalMileDollars, car.mpg);
    const cumulativeCents =
      gas && comparable
        ? cumulativeSavings(months, gas.monthlyMileDollars, car.mpg)
        : null;
    return {
      ...car,
      gallons: miles / car.mpg,
      gasCents,
      centsPerMile: centsPerMile(gasCents, miles),
      savingsCents:
        cumulativeCents && (cumulativeCents[months.length - 1] ?? 0),
      cumulativeCents,
    };
  });
}
