import { format } from 'd3-format';
import { FUEL_GRADES, MINUTE, PERIODS } from '@/config/constants';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { onClock } from '@/engine/calendar';

export const NO_FIGURE = '—';

export const KM_PER_MILE = 1.609344;
const whole = format(',.0f');
const tenths = format(',.1f');
const money = format('$,.2f');
const orNoFigure =
  write =>
  (value, ...rest) =>
    value === null ? NO_FIGURE : write(value, ...rest);

export const dollars = orNoFigure(cents => money(cents / 100));
export const kwhPrice = usd => `$${usd.toFixed(6).replace(/0{1,4}$/, '')}/kWh`;
export const percent = orNoFigure(value => `${format('.1~f')(value)}%`);
export const energy = orNoFigure(kwh => `${tenths(kwh)} kWh`);
/** Every digit, for a working that must multiply out to the cent. */
export const exactEnergy = kwh => `${format(',.8~f')(kwh)} kWh`;

const perMile = units => (units === 'km' ? KM_PER_MILE : 1);

export const distance = orNoFigure(
  (miles, units) => `${tenths(miles * perMile(units))} ${units}`,
);
/** For a distance under a limit, which rounding must not carry up to the limit or down to nothing. */
export function shortDistance(miles, units) {
  const floored = Math.floor(miles * perMile(units) * 10 + 1e-6) / 10;
  return floored === 0 ? `under 0.1 ${units}` : `${tenths(floored)} ${units}`;
}
export const wholeDistance = orNoFigure(
  (miles, units) => `${whole(miles * perMile(units))} ${units}`,
);
export const efficiency = orNoFigure(
  (whPerMile, units) => `${whole(whPerMile / perMile(units))} Wh/${units}`,
);
export const costPerDistance = orNoFigure(
  (centsPerMile, units) => `${tenths(centsPerMile / perMile(units))}¢/${units}`,
);

export const counted = (count, noun) =>
  `${whole(count)} ${noun}${count === 1 ? '' : 's'}`;

export function duration({ startedAt, endedAt }) {
  const minutes = Math.round((endedAt - startedAt) / MINUTE);
  const hours = Math.floor(minutes / 60);
  const parts = [
    hours > 0 && `${hours} h`,
    (minutes % 60 > 0 || hours === 0) && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

const level = value => (value === null ? NO_FIGURE : Math.round(value));
export const batteryChange = ({ startPct, endPct }) =>
  `${level(startPct)}→${level(endPct)}%`;

export const date = moment => onClock(moment).format('MMM D, YYYY');
export const weekdayDate = moment => onClock(moment).format('ddd, MMM D, YYYY');
export const time = moment => onClock(moment).format('h:mm A');
export const dateTime = moment => onClock(moment).format('MMM D, YYYY, h:mm A');
export const shortDateTime = moment => onClock(moment).format('MMM D, h:mm A');
export const dayTime = moment => onClock(moment).format('ddd, MMM D, h:mm A');
export const monthName = moment => onClock(moment).format('MMMM YYYY');
export const shortMonth = moment => onClock(moment).format('MMM ’YY');

export const dateRange = ({ from, to }) =>
  from < to ? `${date(from)} – ${date(to - 1)}` : 'No history yet';

/** Two days, both included, with no year said twice. */
export function dayRange({ firstDay, lastDay }) {
  if (firstDay === lastDay) {
    return date(firstDay);
  }
  const inOneYear = onClock(firstDay).isSame(onClock(lastDay), 'year');
  const first = inOneYear ? onClock(firstDay).format('MMM D') : date(firstDay);
  return `${first} – ${date(lastDay)}`;
}

export function periodTitle({ name, since }) {
  if (since) {
    return `since ${onClock(since).format('MMM D')}`;
  }
  return name === 'dates' ? 'chosen dates' : PERIODS[name].name;
}

export function monthTitle({ month, partial, from, through }) {
  if (!partial) {
    return monthName(month);
  }
  const [first, last] = [from, through - 1].map(end => onClock(end).date());
  const days = first === last ? `day\u00a0${first}` : `${first}–${last}`;
  return `${monthName(month)} (partial:\u00a0${days})`;
}

export const seriesName = ({ region, grade }) =>
  `${FUEL_REGIONS[region].name}, ${FUEL_GRADES[grade].toLowerCase()}`;

/** Keeps a line from breaking inside a value such as "10 h 35 min". */
export const unbroken = text =>
  text.replace(/\d (h( \d+ min)?|min|kWh|mi|km|[AP]M)\b/g, value =>
    value.replaceAll(' ', '\u00a0'),
  );

export const maskedVin = vin => `VIN ••••${vin.slice(-6)}`;

export const sessionsAndEnergy = ({ sessions, kwh }) =>
  `${counted(sessions, 'session')} · ${energy(kwh)}`;
