export const US_AVERAGE = 'NUS';

const area = (name, kind, states = '') => ({
  name,
  kind,
  states: states ? states.split(', ') : [],
});
const state = name => area(name, 'State', name);

// By EIA area code. `states` are those for which it is the narrowest series.
export const FUEL_REGIONS = {
  NUS: area('US average', 'Nation'),
  SCA: state('California'),
  SCO: state('Colorado'),
  SFL: state('Florida'),
  SMA: state('Massachusetts'),
  SMN: state('Minnesota'),
  SNY: area('New York State', 'State', 'New York'),
  SOH: state('Ohio'),
  STX: state('Texas'),
  SWA: area('Washington State', 'State', 'Washington'),
  YBOS: area('Boston', 'City'),
  YORD: area('Chicago', 'City'),
  YCLE: area('Cleveland', 'City'),
  YDEN: area('Denver', 'City'),
  Y44HO: area('Houston', 'City'),
  Y05LA: area('Los Angeles', 'City'),
  YMIA: area('Miami', 'City'),
  Y35NY: area('New York City', 'City'),
  Y05SF: area('San Francisco', 'City'),
  Y48SE: area('Seattle', 'City'),
  R10: area('East Coast', 'Region'),
  R1X: area(
    'New England',
    'Region',
    'Connecticut, Maine, New Hampshire, Rhode Island, Vermont',
  ),
  R1Y: area(
    'Central Atlantic',
    'Region',
    'Delaware, District of Columbia, Maryland, New Jersey, Pennsylvania',
  ),
  R1Z: area(
    'Lower Atlantic',
    'Region',
    'Georgia, North Carolina, South Carolina, Virginia, West Virginia',
  ),
  R20: area(
    'Midwest',
    'Region',
    'Illinois, Indiana, Iowa, Kansas, Kentucky, Michigan, Missouri, Nebraska, North Dakota, Oklahoma, South Dakota, Tennessee, Wisconsin',
  ),
  R30: area(
    'Gulf Coast',
    'Region',
    'Alabama, Arkansas, Louisiana, Mississippi, New Mexico',
  ),
  R40: area('Rocky Mountains', 'Region', 'Idaho, Montana, Utah, Wyoming'),
  R50: area('West Coast', 'Region'),
  R5XCA: area(
    'West Coast without California',
    'Region',
    'Alaska, Arizona, Hawaii, Nevada, Oregon',
  ),
};
