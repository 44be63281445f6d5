import { ALL_MONTHS, WINDOW_DAYS } from '@/config/constants';
import { date, kwhPrice } from './format';

export const MONTH_NAMES =
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function timeOfDay(minute) {
  const hour = Math.floor(minute / 60);
  const minutes = String(minute % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const hoursOf = ({ fromMinute, toMinute }) =>
  fromMinute === toMinute
    ? 'all day'
    : `${timeOfDay(fromMinute)} to ${timeOfDay(toMinute)}`;

const describeWindow = each =>
  [
    `${kwhPrice(each.usdPerKwh)} ${hoursOf(each)}`,
    each.days !== 'all' && WINDOW_DAYS[each.days].toLowerCase(),
    each.months.length < ALL_MONTHS.length &&
      each.months.map(month => MONTH_NAMES[month - 1]).join(' '),
  ]
    .filter(Boolean)
    .join(', ');

export const rateStartOf = ({ firstDay }) =>
  firstDay === null ? 'from the start' : `from ${date(firstDay)}`;

export const rateTitle = rate =>
  `${rate.usdPerKwh === 0 && rate.windows.length === 0 ? 'Free' : kwhPrice(rate.usdPerKwh)} ${rateStartOf(rate)}`;

export const rateDetail = ({ windows }) =>
  windows.map(describeWindow).join('\n');

export const averageKwhPrice = ({ cents, kwh }) =>
  kwh > 0 ? `$${(cents / 100 / kwh).toFixed(3)}/kWh` : '';
