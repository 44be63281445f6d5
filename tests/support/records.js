// Records in Tessie's wire format. Times are ISO text or milliseconds.
import { DAY, HOUR } from '@/config/constants';

export const VIN = '7SAYGDEE0PF000001';
export const NOW = Date.parse('2026-06-30T08:00:00-07:00');
const ADDRESS =
  '1 Example Street, San Francisco, California 94103, United States';
export const HOME = { latitude: 37.77494, longitude: -122.4194 };
export const AWAY = { latitude: 38.2494, longitude: -122.04 };

const METRES_PER_DEGREE = 111195.08;

export const metresFromHome = (north, east = 0, home = HOME) => ({
  latitude: home.latitude + north / METRES_PER_DEGREE,
  longitude:
    home.longitude +
    east / METRES_PER_DEGREE / Math.cos((home.latitude * Math.PI) / 180),
});

export const daysAgo = days => NOW - days * DAY;

let lastId = 1000;

function times(start, hours) {
  const startedAt = new Date(start).getTime();
  return {
    started_at: Math.round(startedAt / 1000),
    ended_at: Math.round((startedAt + hours * HOUR) / 1000),
  };
}

export const drive = (start, miles, { hours = 0.5, ...fields } = {}) => ({
  id: ++lastId,
  ...times(start, hours),
  starting_location: ADDRESS,
  starting_latitude: HOME.latitude,
  starting_longitude: HOME.longitude,
  ending_location: ADDRESS,
  ending_latitude: AWAY.latitude,
  ending_longitude: AWAY.longitude,
  odometer_distance: miles,
  energy_used: miles / 4,
  ...fields,
});

export const charge = (start, kwh, { hours = 2, ...fields } = {}) => ({
  id: ++lastId,
  ...times(start, hours),
  location: ADDRESS,
  ...HOME,
  is_supercharger: false,
  energy_added: kwh,
  energy_used: kwh,
  starting_battery: 30,
  ending_battery: 80,
  cost: 0,
  ...fields,
});

export const stateOf = ({
  name = 'Blue',
  level = 71,
  range = 218.4,
  at = NOW,
} = {}) => ({
  display_name: name,
  vehicle_config: { car_type: 'modely' },
  vehicle_state: { odometer: 20410.52 },
  charge_state: { battery_level: level, battery_range: range, timestamp: at },
});

export const vehicle = (fields = {}) => ({
  vin: VIN,
  last_state: stateOf(),
  drives: [],
  charges: [],
  pathOf: () => [
    '37.774940,-122.419400',
    '38.000000,-122.300000',
    '38.249400,-122.040000',
  ],
  ...fields,
});

export const numberedVehicle = (number, fields) =>
  vehicle({
    vin: `7SAYGDEE0PF00000${number}`,
    last_state: stateOf({ name: `Car ${number}` }),
    ...fields,
  });

/** The same price in every week from 2015 until the week of `now`, in any region. */
export function flatPrices(usdPerGallon, now = NOW) {
  const weeks = [];
  for (let monday = Date.UTC(2015, 0, 5); monday <= now; monday += 7 * DAY) {
    weeks.push([new Date(monday).toISOString().slice(0, 10), usdPerGallon]);
  }
  return () => weeks;
}

/** `perDay` drives and one charge on each of the last `days` days. */
export function dailyHistory(days, perDay = 4) {
  const history = { drives: [], charges: [] };
  for (let day = 1; day <= days; day++) {
    for (let trip = 0; trip < perDay; trip++) {
      history.drives.push(
        drive(daysAgo(day) + (trip * 12 * HOUR) / perDay, 10, {
          hours: 6 / perDay,
        }),
      );
    }
    history.charges.push(charge(daysAgo(day) + 14 * HOUR, 10));
  }
  return history;
}
