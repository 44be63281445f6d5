import { HOME, OFFICES } from '@/api/local/samplePlaces';
import { ALL_MONTHS, CHARGER } from '@/config/constants';
import { putPin } from '@/db/places';
import { repriceAll } from './pricing';

const hours = (usdPerKwh, from, to, days, months) => ({
  usdPerKwh,
  fromMinute: from * 60,
  toMinute: to * 60,
  days,
  months,
});

const pin = (pinId, [lat, lon], usdPerKwh, windows) =>
  putPin({
    pinId,
    lat,
    lon,
    kind: CHARGER.slow,
    outposts: [],
    labels: [],
    zone: 'America/Chicago',
    ownName: null,
    rates: [{ firstDay: null, usdPerKwh, usdPerMonth: 0, windows }],
  });

/** The sample's owner pays by time of use at home, and nothing at work. */
export const planSampleRates = () => [
  ...pin(1, HOME, 0.14215, [
    hours(0.0893, 23, 6, 'all', ALL_MONTHS),
    hours(0.2465, 15, 20, 'weekdays', [6, 7, 8, 9]),
  ]),
  ...pin(2, OFFICES[1], 0, []),
  repriceAll,
];
