import { max, min } from 'd3-array';
import { monthOf, onClock } from '@/engine/calendar';

/** The month `count` months on, or the nearest to it in that direction that has a day on offer. */
export function nearestMonth(month, count, { firstDay, lastDay, days }) {
  const target = onClock(month).add(count, 'month').format('YYYY-MM');
  if (days?.length > 0) {
    const months = days.map(monthOf);
    return count > 0
      ? (min(months.filter(other => other >= target)) ?? max(months))
      : (max(months.filter(other => other <= target)) ?? min(months));
  }
  const notTooEarly = max([target, firstDay && monthOf(firstDay)]);
  return min([notTooEarly, lastDay && monthOf(lastDay)]);
}
