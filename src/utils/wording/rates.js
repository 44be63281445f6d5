import { ALL_MONTHS, HOUR, WINDOW_DAYS } from '@/config/constants';
import { zoneNamed } from '@/engine/zones';
import { counted, date, dateRange, dollars, kwhPrice } from './format';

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

const isFree = ({ usdPerKwh, usdPerMonth, windows }) =>
  usdPerKwh === 0 && usdPerMonth === 0 && windows.length === 0;

export const rateTitle = rate =>
  `${isFree(rate) ? 'Free' : kwhPrice(rate.usdPerKwh)} ${rateStartOf(rate)}`;

export const rateDetail = ({ usdPerMonth, windows }) =>
  [
    ...windows.map(describeWindow),
    ...(usdPerMonth ? [`${dollars(usdPerMonth * 100)} a month`] : []),
  ].join('\n');

export const averageKwhPrice = ({ cents, kwh }) =>
  kwh > 0 ? `$${(cents / 100 / kwh).toFixed(3)}/kWh` : '';

export const describeEffect = ({ sessions, beforeCents, afterCents }) =>
  sessions === 0
    ? 'No stored session changes.'
    : `Reprices ${counted(sessions, 'session')}: ${dollars(beforeCents)} before, ${dollars(afterCents)} after.`;

export const describeReach = ({ sessions, vehicles, range }) =>
  sessions > 0 && `${vehicles.join(' and ')}, ${dateRange(range)}.`;

export const describeReplacedBills = ({ sourceSessions, sourceCents }) =>
  sourceSessions > 0 &&
  `It replaces ${dollars(sourceCents)} of Tessie’s own figures, on ${counted(sourceSessions, 'session')}.`;

/** An advertised price often leaves out much of the bill. */
export function describeLowRate(rate, { average, rateKwh, rateCents }) {
  const comesTo = rateKwh > 0 ? rateCents / 100 / rateKwh : rate.usdPerKwh;
  return (
    !isFree(rate) &&
    rate.usdPerMonth <= 0 &&
    comesTo < average?.usdPerKwh / 2 &&
    `That is under half of ${average.state}’s average, ${kwhPrice(average.usdPerKwh)}.`
  );
}

const US_CLOCKS = {
  4: 'Atlantic',
  5: 'Eastern',
  6: 'Central',
  7: 'Mountain',
  8: 'Pacific',
  9: 'Alaska',
};

/** "Pacific time", or else by its city, as "Phoenix time". */
export function zoneTitle(name, today) {
  const [winter, summer] = ['01', '07'].map(
    month =>
      -zoneNamed(name).offsetAt(
        Date.parse(`${today.slice(0, 4)}-${month}-15`),
      ) / HOUR,
  );
  return `${(winter === summer + 1 && US_CLOCKS[winter]) || name.split('/').at(-1).replaceAll('_', ' ')} time`;
}
