import { format } from 'd3-format';
import { DAY } from '@/config/constants';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { coverageNote } from './shortfalls';
import { counted, date, dateRange, NO_FIGURE, wholeDistance } from './format';

// Over less than this, one charge more or less can move the savings by much.
const SHORT_RANGE = 89 * DAY;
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

export const quotedCar = ({ cars, quotedSlot }) =>
  cars.find(car => car.slot === quotedSlot) ?? null;

/** "24,124 of 50,396 mi" */
export const odometerCovered = ({ miles, uncoveredOdometerMi }, units) =>
  `${wholeDistance(miles, units).split(' ')[0]} of ${wholeDistance(uncoveredOdometerMi, units)}`;

function lacking({ unloggedMiles, unloggedCharges, staleMiles }, units) {
  const gaps = [
    unloggedMiles > 0 && wholeDistance(unloggedMiles, units),
    unloggedCharges > 0 && counted(unloggedCharges, 'charge'),
  ].filter(Boolean);
  const effect = unloggedCharges > 0 ? ', so this may be too high' : '';
  return [
    gaps.length > 0 && `${gaps.join(' and ')} not logged${effect}.`,
    staleMiles > 0 && 'Some pump prices are over three weeks old.',
  ]
    .filter(Boolean)
    .join(' ');
}

export const shortRangeNote = ({ name, range }) =>
  name === 'dates' && range.to - range.from < SHORT_RANGE
    ? 'Charging just outside these dates is not counted.'
    : null;

/** What someone who quotes a report's savings should know, a sentence to a line. */
export const savingsNotes = (report, units) =>
  [
    report.throughDay !== null && `Runs through ${date(report.throughDay)}.`,
    report.uncoveredOdometerMi !== null &&
      `Covers ${odometerCovered(report, units)} on the odometer.`,
    shortRangeNote(report.period),
    lacking(report, units),
  ].filter(Boolean);

/** Whose figures a working holds, and how far they run. */
export const workingScope = (vehicle, working) =>
  [vehicle.displayName, dateRange(working.period.range), coverageNote(working)]
    .filter(Boolean)
    .join(', ');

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
