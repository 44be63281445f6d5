import { range } from 'd3-array';
import { DAY, HOUR } from '@/config/constants';
import { offsetReader, OLDER_NAMES } from '@/engine/zoneOffsets';
import { zoneNamed } from '@/engine/zones';
import { charge } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();
const { DateTimeFormat } = Intl;
const SUMMER = Date.UTC(2025, 6, 1);
const A_YEAR = range(365).map(day => SUMMER + day * DAY);

afterEach(() => jest.restoreAllMocks());

const refuseZones = isUnknown =>
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone && isUnknown(options.timeZone)) {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat(locale, options);
  });

test.each([...OLDER_NAMES.keys()])(
  '%s keeps its clocks on a phone that knows no newer name',
  name => {
    const offsets = () => A_YEAR.map(offsetReader(name));
    const right = offsets();
    refuseZones(zone => OLDER_NAMES.has(zone));
    expect(offsets()).toEqual(right);
  },
);

test.each([
  ['Etc/GMT+8', -8],
  ['Etc/GMT-10', 10],
  ['Etc/GMT', 0],
  ['Etc/UTC', 0],
])('%s needs no help from the phone', (name, hours) => {
  refuseZones(() => true);
  expect(zoneNamed(name).offsetAt(SUMMER)).toBe(hours * HOUR);
});

test.each(['Mars/Olympus', 'constructor', '', null])(
  "the name %j gets the phone's own clocks",
  name => {
    expect(zoneNamed(name).offsetAt(SUMMER)).toBe(-7 * HOUR);
  },
);

test('a place in an unknown zone syncs, and its rate starts at its own midnight', async () => {
  refuseZones(zone => OLDER_NAMES.has(zone));
  const juarez = { latitude: 31.6, longitude: -106.5, hours: 0.25 };
  const charges = ['2026-06-19T23:30-06:00', '2026-06-20T00:15-06:00'].map(
    start => charge(start, 10, juarez),
  );
  const owner = await world.synced({ charges });
  await owner.setRate(charges[0], { usdPerKwh: 0.5, firstDay: '2026-06-20' });
  expect((await owner.sessions()).map(session => session.costCents)).toEqual([
    500, 150,
  ]);
});
