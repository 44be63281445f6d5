import { DAY } from '@/config/constants';
import { dayOf, phoneZone } from './calendar';

/** The days on which `instants` fall, given in order. Naming a day is slow, so each is named once. */
export function distinctDays(instants) {
  const zone = phoneZone();
  const days = [];
  let last = null;
  for (const instant of instants) {
    const number = Math.floor((instant + zone.offsetAt(instant)) / DAY);
    if (number !== last) {
      last = number;
      days.push(dayOf(instant));
    }
  }
  return days;
}
