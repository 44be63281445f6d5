export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MAX_VEHICLES = 5;
export const COMPARISON_SLOTS = [1, 2, 3, 4, 5];
export const LIST_PAGE_SIZE = 50;
export const MAP_DAYS = 90;

export const PERIODS = {
  '3M': { label: '3M', name: 'last 3 months', days: 91 },
  '1Y': { label: '1Y', name: 'last 12 months', days: 365 },
  forever: { label: 'Forever', name: 'all time', days: null },
};

export const CAR_CATEGORIES = {
  economy: 'Economy',
  midsize: 'Midsize',
  suv: 'SUV',
  truck: 'Truck',
};

export const FUEL_GRADES = {
  regular: 'Regular',
  midgrade: 'Midgrade',
  premium: 'Premium',
};

/** As a spot and a pin store it. No two kinds are ever one place. */
export const CHARGER = { slow: 0, supercharger: 1, fast: 2 };

// Dollars a kWh. The first holds until the EIA's prices have come, and the second is from surveys.
export const STARTING_PRICE = 0.15;
export const TYPICAL_FAST_PRICE = 0.45;

export const MAX_RATE_WINDOWS = 6;
export const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const WINDOW_DAYS = {
  all: 'Every day',
  weekdays: 'Weekdays',
  weekends: 'Weekends',
};

export const DEFAULT_SETTINGS = {
  fuelRegion: null,
  fuelGrade: 'regular',
  fuelKeyRefused: false,
  defaultKwhPrice: null,
  fastKwhPrice: null,
  passedQuestions: [],
  units: 'mi',
  needsVehicleChoice: false,
  sampleSince: null,
  lastBackupAt: null,
  backupSuggested: false,
  tipUnsettledSince: null,
  rulesVersion: null,
};
