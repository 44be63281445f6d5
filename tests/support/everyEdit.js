import { ALL_MONTHS, HOUR } from '@/config/constants';
import {
  AWAY,
  charge,
  dailyHistory,
  daysAgo,
  drive,
  vehicle,
  VIN,
} from './records';

export const AWKWARD_NAME = '=1+1, "Zoë’s"';

const key = id => ({ vin: VIN, id });

/** A car with a record for each kind of edit. */
export function carToEdit(days = 20) {
  const { drives, charges } = dailyHistory(days, 2);
  const at = day => daysAgo(day) + 18 * HOUR;
  const away = (id, day, fields) =>
    charge(at(day), 20, { id, ...AWAY, ...fields });
  Object.assign(drives[0], { starting_odometer: 1000, ending_odometer: 1010 });
  Object.assign(drives[1], { starting_odometer: 1050, ending_odometer: 1060 });
  return vehicle({
    drives: [
      ...drives,
      drive(at(2), 12.34, { id: 'unwanted', energy_used: -0.5 }),
      drive(at(3), 45000, { id: 'impossible', hours: 0.25 }),
    ],
    charges: [
      ...charges,
      charge(at(4), 10, { id: 'home' }),
      away('typed', 5),
      away('fast', 6, { is_fast_charger: true }),
      away('refund', 7, { cost: -1.25 }),
      away('estimated', 8),
      away('unwanted', 9),
      away('malformed', 11, { energy_added: 'some' }),
      away('merged', 10, { hours: 1 }),
      charge(at(10) + HOUR, 5, { id: 'merged-away', hours: 1, ...AWAY }),
    ],
  });
}

export const CHEAP_NIGHT = {
  usdPerKwh: 0.1,
  fromMinute: 23 * 60,
  toMinute: 7 * 60,
  days: 'all',
  months: ALL_MONTHS,
};

/** Makes every kind of edit on `car`, which the providers serve and `workspace` has synced. */
export async function makeEveryEdit(workspace, car) {
  const { costEdits, comparison, counting, lists, settings, sync } = workspace;
  const { placeId } = await lists.session(key('home'));
  await costEdits.rename(placeId, AWKWARD_NAME);
  await costEdits.saveRate(placeId, {
    usdPerKwh: 0.3,
    firstDay: null,
    windows: [],
  });
  await costEdits.saveRate(placeId, {
    usdPerKwh: 0.412345,
    firstDay: '2026-06-20',
    windows: [CHEAP_NIGHT],
  });
  await costEdits.setDefaultPrice(0.21);
  await costEdits.setFastPrice(0.45);
  await costEdits.setOverride(key('typed'), 12.34);
  await costEdits.setOverride(key('merged-away'), 9);
  await counting.leaveOut('drive', key('unwanted'));
  await counting.leaveOut('session', key('unwanted'));
  await comparison.saveCar({
    slot: 1,
    category: 'truck',
    label: 'Old van',
    mpg: 17.5,
  });
  await comparison.pickCar(1);
  await comparison.deleteCar(5);
  await settings.update({
    units: 'km',
    fuelGrade: 'premium',
    fuelRegion: 'STX',
  });
  car.charges.pop();
  car.charges.at(-1).ended_at += 3600;
  await sync.run();
}

/** What the screens would show of each vehicle, and of the settings. */
export async function readFigures({ overview, reports, lists }) {
  const { settings, vehicles, cars, sessionsToReview } = await overview();
  const { units, fuelGrade, fuelRegion, defaultKwhPrice, fastKwhPrice } =
    settings;
  const figures = {
    settings: { units, fuelGrade, fuelRegion, defaultKwhPrice, fastKwhPrice },
    cars,
    sessionsToReview,
    vehicles: [],
  };
  for (const { vin, displayName, selected, inAccount } of vehicles) {
    const sessions = await lists.sessionPage(vin, 'forever', { size: 10000 });
    figures.vehicles.push({
      vin,
      displayName,
      selected,
      inAccount,
      report: await reports.inFull(vin, 'forever'),
      dashboard: await reports.vehicleFigures(vin),
      sessions: sessions.map(session => ({ ...session, rowId: null })),
    });
  }
  return figures;
}
