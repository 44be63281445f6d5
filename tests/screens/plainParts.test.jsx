import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, SectionList } from 'react-native';
import { createLocalTipStore } from '@/api/local/localTipStore';
import { createPhoneParts } from '@/services/phoneParts';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  stateOf,
} from '../support/records';
import { gone, see, setUpPhone, syncNow, tab, tap } from '../support/testPhone';

const phone = setUpPhone();

test('E1: the Dashboard shows efficiency as a ratio of totals, in either unit', async () => {
  const drives = [
    [1, 0.6],
    [99, 24.4],
    [100, null],
  ].map(([miles, energy_used], index) =>
    drive(daysAgo(index + 3), miles, { energy_used }),
  );
  await phone.connect({ drives, charges: [charge(daysAgo(1), 10)] });
  await see('250 Wh/mi');
  await see('20,411 mi');
  await tap('Settings');
  await tap('Kilometers');
  await tap('Back');
  for (const text of [
    '155 Wh/km',
    '32,848 km',
    '351 km range',
    'less than 8 km',
  ]) {
    expect(await see(text)).toBeOnTheScreen();
  }
});

test('E2: the Dashboard labels the battery health fallback', async () => {
  await phone.connect({ last_state: stateOf({ range: 240, level: 80 }) });
  for (const [range, level] of [
    [17, 5],
    [232, 80],
  ]) {
    phone.car.last_state = stateOf({ range, level, at: NOW + range });
    await syncNow();
  }
  await see('96.7%');
  expect(screen.getByText('since tracking began')).toBeOnTheScreen();
});

test("E3: three wandering positions are one dot, whose list opens a session; Android's back closes it", async () => {
  const positions = [
    [37.77494, -122.4194],
    [37.77496, -122.4194],
    [37.77503, -122.41952],
  ];
  await phone.connect({
    charges: positions.map(([latitude, longitude], index) =>
      charge(daysAgo(index + 1), 10, { latitude, longitude }),
    ),
  });
  expect(
    screen.queryByTestId('map', { includeHiddenElements: true }),
  ).toBeNull();
  await tab('Routes');
  await tap('Charging dot, 3 sessions');
  await tap(/Jun 29.*10\.0 kWh/);
  await see('Charging session');
  fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');
  await gone('Charging session');
  await see('3 sessions here');
});

test('a swipe changes the vehicle, and vehicle and period carry across tabs', async () => {
  phone.providers.vehicles = [
    numberedVehicle(2, { charges: [charge(daysAgo(200), 80)] }),
  ];
  await phone.connect({});
  fireEvent(screen.getByTestId('vehicle-pager'), 'pageSelected', {
    nativeEvent: { position: 1 },
  });
  await tap('1Y');
  await tab('Charges');
  expect(await screen.findByLabelText(/80\.0 kWh.*\$12\.00/)).toBeOnTheScreen();
  await tap('Show Blue');
  await see('No charging in this period');
});

test('a drive opens its map: dashed until its path is fetched, and then stored for offline use', async () => {
  await phone.connect({
    drives: [drive(daysAgo(1), 10), drive(daysAgo(40), 40)],
  });
  const routeIs = (points, dashes) =>
    waitFor(() => {
      const { coordinates, lineDashPattern } =
        screen.getByTestId('route').props;
      expect([coordinates.length, Boolean(lineDashPattern)]).toEqual([
        points,
        dashes,
      ]);
    });
  const openDrive = async () => {
    await tab('Drives');
    await tap(/40\.0 mi/);
    await see('40.0 mi in 1 drive');
  };
  phone.setConnected(false);
  await openDrive();
  await routeIs(2, true);
  await see(/The map could not load/);
  phone.setConnected(true);
  await routeIs(3, false);

  phone.setConnected(false);
  await phone.launch();
  await openDrive();
  await routeIs(3, false);
});

test('with no Maps key there is a message, and the date picker offers only days with drives', async () => {
  await phone.connect(
    { drives: [drive(daysAgo(1), 10), drive(daysAgo(100), 40)] },
    { hasMapsKey: false },
  );
  await tab('Routes');
  await see(/no Google Maps key/);
  await tap(/^Pick a day/);
  expect(await screen.findByLabelText('Sun, Jun 28, 2026')).toBeDisabled();
  await tap('Earlier month');
  await waitFor(() =>
    expect(screen.getByLabelText('Sun, Mar 22, 2026')).toBeEnabled(),
  );
  await tap('Sun, Mar 22, 2026');
  await see('40.0 mi in 1 drive');
  expect(screen.queryByTestId('map')).toBeNull();
});

test('the Drive List reads a page at a time', async () => {
  await phone.connect(dailyHistory(30));
  await tab('Drives');
  await see('Mon, Jun 29, 2026');
  const list = () => screen.UNSAFE_getByType(SectionList);
  for (const rows of [50, 100, 120]) {
    await waitFor(() =>
      expect(
        list().props.sections.flatMap(section => section.data),
      ).toHaveLength(rows),
    );
    fireEvent(list(), 'endReached');
  }
});

test.each([
  ['success', 'Thank you for your support!', 1],
  ['failed', 'The tip did not go through. Please try again.', 0],
])('a tip that ends as %s says so', async (outcome, message, receipts) => {
  await phone.connect({}, { tipStore: createLocalTipStore(outcome) });
  await tap('Settings');
  await tap('Support the app');
  await tap('Tip $0.99');
  await see(message);
  const { db } = await phone.owner({
    file: { name: 'ev-cost-tracker.sqlite', location: phone.folder },
  });
  expect(
    await db.read(reader => reader.all('SELECT * FROM tip_purchases')),
  ).toHaveLength(receipts);
});

test('a release build has no tip store, and says so', async () => {
  const release = jest.replaceProperty(global, '__DEV__', false);
  const { tipStore } = createPhoneParts();
  release.restore();
  await phone.connect({}, { tipStore });
  await tap('Settings');
  await tap('Support the app');
  await see('Tips are not available in this build.');
  expect(screen.queryByLabelText(/^Tip \$/)).toBeNull();
});
