const ofVehicle = name => vin => `/${encodeURIComponent(vin)}/${name}`;

export const TESSIE_PATHS = {
  vehicles: '/vehicles',
  batteryHealth: '/battery_health',
  drives: ofVehicle('drives'),
  charges: ofVehicle('charges'),
  path: ofVehicle('path'),
};

export const EIA_WEEKLY_PRICES_PATH = '/v2/petroleum/pri/gnd/data/';

export const EIA_ELECTRICITY_PATH = '/v2/electricity/retail-sales/data/';
