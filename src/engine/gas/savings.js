import { sort, sum } from 'd3-array';
import { centsForGas } from '../money';

export const centsPerMile = (cents, miles) =>
  cents !== null && miles > 0 ? cents / miles : null;

/** Why no pump price may be used, or null. */
export function keyBlocker({ hasFuelKey, fuelKeyRefused }) {
  if (!hasFuelKey) {
    return 'no-key';
  }
  return fuelKeyRefused ? 'key-refused' : null;
}

/** Why gas that is priced cannot be held against the EV's cost, or null. */
export function savingsBlocker({ complete, outsideUs }) {
  if (outsideUs) {
    return 'outside-us';
  }
  return complete ? null : 'history-loading';
}

// Each point rounds the running total, so the line ends on the table's figure.
function runningTotals(months, { monthlyMileDollars }) {
  let [mileDollars, evCents] = [0, 0];
  return months.map((month, index) => ({
    mileDollars: (mileDollars += monthlyMileDollars[index]),
    evCents: (evCents += month.cents),
  }));
}

/** Each car on its own: they are alternatives. `gas` is null when unpriced. */
export function compareCars(cars, { months, miles, gas, comparable }) {
  const totalMileDollars = gas && sum(gas.monthlyMileDollars);
  const totals = gas && comparable ? runningTotals(months, gas) : null;
  return cars.map(car => {
    const gasCents = gas && centsForGas(totalMileDollars, car.mpg);
    const cumulativeCents =
      totals &&
      totals.map(
        soFar => centsForGas(soFar.mileDollars, car.mpg) - soFar.evCents,
      );
    return {
      ...car,
      gasCents,
      centsPerMile: centsPerMile(gasCents, miles),
      savingsCents: cumulativeCents && (cumulativeCents.at(-1) ?? 0),
      cumulativeCents,
    };
  });
}

/**
 * The slot of the car to quote: the owner's pick, or else the middle MPG. Of
 * two in the middle it is the more frugal, so the figure is never flattered.
 */
export function quotedSlot(cars) {
  const middle = sort(cars, car => car.mpg)[Math.floor(cars.length / 2)];
  return (cars.find(car => car.isPicked) ?? middle)?.slot ?? null;
}

export const quotedCar = report =>
  report.cars.find(car => car.slot === report.quotedSlot) ?? null;

// A car is delivered with a few miles, and its odometer runs ahead of a sync.
const WHOLE_ODOMETER = 0.98;

/** The odometer, when the miles on record fall well short of it. Otherwise null. */
export const uncoveredOdometer = (miles, odometerMi) =>
  miles < odometerMi * WHOLE_ODOMETER ? odometerMi : null;
