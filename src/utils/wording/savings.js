import { format } from 'd3-format';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { counted, NO_FIGURE, wholeDistance } from './format';

const MOST_REGIONS_NAMED = 3;

/** Every digit, for a working that must multiply out to the cent. */
export const exactNumber = format(',.9~f');

export const exactMiles = miles => format(',.6f')(miles).replace(/0{1,4}$/, '');

export const exactPumpPrice = usd =>
  usd === null ? NO_FIGURE : `$${usd.toFixed(6).replace(/0{1,3}$/, '')}`;

export function regionNames(regions) {
  const names = regions.map(region => FUEL_REGIONS[region].name);
  return names.length > MOST_REGIONS_NAMED
    ? `${names[0]} and ${counted(names.length - 1, 'other region')}`
    : names.join(', ');
}

/** "24,124 of 50,396 mi" */
export const odometerCovered = ({ miles, uncoveredOdometerMi }, units) =>
  `${wholeDistance(miles, units).split(' ')[0]} of ${wholeDistance(uncoveredOdometerMi, units)}`;

export const weeksForSpreadsheet = weeks =>
  [
    ['Week of', 'Region', 'Miles', 'Dollars per gallon'],
    ...weeks.map(({ week, region, miles, price }) => [
      week,
      FUEL_REGIONS[region].name,
      miles,
      price,
    ]),
  ]
    .map(cells => cells.join('\t'))
    .join('\n');
