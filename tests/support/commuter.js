import { HOUR } from '@/config/constants';
import { charge, daysAgo, drive } from './records';

/**
 * A history whose meters agree, oldest first. Every ten days from `days` ago it
 * drives 100 miles from 80% to 50%, and charges back at home for $5.
 */
export function commuter(days) {
  const history = { drives: [], charges: [] };
  for (let day = days, odometer = 1000; day > 0; day -= 10, odometer += 100) {
    history.drives.push(
      drive(daysAgo(day), 100, {
        hours: 2,
        starting_odometer: odometer,
        ending_odometer: odometer + 100,
        starting_battery: 80,
        ending_battery: 50,
      }),
    );
    history.charges.push(
      charge(daysAgo(day) + 4 * HOUR, 20, {
        cost: 5,
        saved_location: 'Home',
        odometer: odometer + 100,
        starting_battery: 50,
        ending_battery: 80,
      }),
    );
  }
  return history;
}
