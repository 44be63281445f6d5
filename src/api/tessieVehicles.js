import { nameOf, numberBetween } from './values';

const MODEL_BY_CAR_TYPE = new Map([
  ['model3', 'Model 3'],
  ['modely', 'Model Y'],
  ['models', 'Model S'],
  ['models2', 'Model S'],
  ['lychee', 'Model S'],
  ['modelx', 'Model X'],
  ['tamarind', 'Model X'],
  ['cybertruck', 'Cybertruck'],
]);
const MODEL_BY_VIN_LETTER = {
  S: 'Model S',
  3: 'Model 3',
  X: 'Model X',
  Y: 'Model Y',
  C: 'Cybertruck',
  R: 'Roadster',
  T: 'Semi',
  A: 'Cybercab',
};
const YEAR_LETTERS_FROM_2010 = 'ABCDEFGHJKLMNPRSTVWXY123456789';

export const hasVin = raw =>
  typeof raw?.vin === 'string' && /^[\w-]{1,64}$/.test(raw.vin);

export function readVehicle({ vin, last_state: state }) {
  const yearIndex = YEAR_LETTERS_FROM_2010.indexOf(vin[9]);
  const model =
    MODEL_BY_CAR_TYPE.get(state?.vehicle_config?.car_type) ??
    MODEL_BY_VIN_LETTER[vin[3]] ??
    'Tesla';
  return {
    vin,
    displayName:
      nameOf(state?.display_name) ??
      nameOf(state?.vehicle_state?.vehicle_name) ??
      `${model} ${vin.slice(-6)}`,
    model,
    year: yearIndex < 0 ? null : 2010 + yearIndex,
    // Null when Tessie has no state to tell from.
    isDriver: state?.access_type ? state.access_type === 'DRIVER' : null,
  };
}

/** The fields that came from a vehicle's state. The rest are guesses, which must not replace what is known. */
export function beyondVin(vehicle) {
  const guess = readVehicle({ vin: vehicle.vin });
  return Object.fromEntries(
    Object.entries(vehicle).filter(([field, value]) => value !== guess[field]),
  );
}

export function readSnapshot({ vin, last_state: state }) {
  if (!state) {
    return null;
  }
  return {
    vin,
    takenAt: numberBetween(state.charge_state?.timestamp, 1e12, 1e13),
    odometerMi: numberBetween(state.vehicle_state?.odometer, 0, 1e7),
    batteryLevelPct: numberBetween(state.charge_state?.battery_level, 0, 100),
    ratedRangeMi: numberBetween(state.charge_state?.battery_range, 0, 2000),
  };
}

// The owner can lower the baseline in Tessie, so health can pass 100.
export const readHealth = raw => ({
  vin: raw.vin,
  healthPct: numberBetween(raw.health_percent, 1, 200),
});
