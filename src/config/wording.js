import { MAX_VEHICLES } from './constants';

export const VEHICLE_LIMIT = `Up to ${MAX_VEHICLES} vehicles`;

export const TOKEN_REFUSED = 'Token invalid or subscription inactive';

export const COST_ORIGINS = {
  override: 'your cost',
  rate: 'your rate',
  source: 'from Tessie',
  estimated: 'estimated',
};

// Why a report shows "—", by its `blocker`.
export const BLOCKER_REASONS = {
  'no-key': 'Gas costs need your free EIA key.',
  'key-refused': 'The EIA refused your fuel key. Check it to see gas costs.',
  'no-prices':
    'Pump prices for these dates, region and grade are not downloaded yet.',
  'outside-us':
    'This car charges mostly outside the US, so costs may not be in US dollars. Pick a fuel region to compare anyway.',
  'history-loading': 'Savings appear once this period is complete.',
};
