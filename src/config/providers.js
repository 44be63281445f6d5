export const PROVIDER_ORIGINS = {
  tessie: 'https://api.tessie.com',
  eia: 'https://api.eia.gov',
};

export const KEY_PAGES = {
  vehicleToken: 'https://dash.tessie.com/settings/api',
  fuelKey: 'https://www.eia.gov/opendata/register.php',
};

export const KEY_NAMES = {
  vehicleToken: 'Tessie token',
  fuelKey: 'EIA key',
};
