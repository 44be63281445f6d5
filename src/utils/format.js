import { format } from 'd3-format';
import dayjs from 'dayjs';
import { FUEL_GRADES, MINUTE, PERIODS } from '@/config/constants';
import { FUEL_REGIONS } from '@/config/fuelRegions';

export const NO_FIGURE = '—';

const KM_PER_MILE = 1.609344;
const whole = format(',.0f');
const tenths = format(',.1f');
const money = format('$,.2f');
const orNoFigure =
  write =>
  (value, ...rest) =>
    value === null ? NO_FIGURE : write(value, ...rest);

export const dollars = orNoFigure(cents => money(cents / 100));
export const axisDollars = cents =>
  format(Math.abs(cents) >= 1e6 ? '$,~s' : '$,~f')(cents / 100);
export const kwhPrice = usd => `$${usd.toFixed(4).replace(/0{1,2}$/, '')}/kWh`;
export const pumpPrice = usd => `$${usd.toFixed(3)}/gal`;
export const gallons = count => `${tenths(count)} gal`;
export const percent = orNoFigure(value => `${format('.1~f')(value)}%`);
export const energy = orNoFigure(kwh => `${tenths(kwh)} kWh`);
/** Every digit, for a working that must multiply out to the cent. */
export const exactEnergy = kwh => `${format(',.8~f')(kwh)} kWh`;

const perMile = units => (units === 'km' ? KM_PER_MILE : 1);

export const distance = orNoFigure(
  (miles, units) => `${tenths(miles * perMile(units))} ${units}`,
);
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

export const date = moment => dayjs(moment).format('MMM D, YYYY');
export const weekdayDate = moment => dayjs(moment).format('ddd, MMM D, YYYY');
export const time = moment => dayjs(moment).format('h:mm A');
export const dateTime = moment => dayjs(moment).format('MMM D, YYYY, h:mm A');
export const shortDateTime = moment => dayjs(moment).format('MMM D, h:mm A');
export const dayTime = moment => dayjs(moment).format('ddd, MMM D, h:mm A');
export const monthName = moment => dayjs(moment).format('MMMM YYYY');
export const shortMonth = moment => dayjs(moment).format('MMM ’YY');

export const dateRange = ({ from, to }) =>
  from < to ? `${date(from)} – ${date(to - 1)}` : 'No history yet';

export const periodTitle = ({ name }) =>
  name === 'dates' ? 'chosen dates' : PERIODS[name].name;

export const monthTitle = ({ month, partial, from, to }) =>
  partial
    ? `${monthName(month)} (partial: ${dayjs(from).date()}–${dayjs(to - 1).date()})`
    : monthName(month);

export const seriesName = ({ region, grade }) =>
  `${FUEL_REGIONS[region].name}, ${FUEL_GRADES[grade].toLowerCase()}`;

export const maskedVin = vin => `VIN ••••${vin.slice(-6)}`;
