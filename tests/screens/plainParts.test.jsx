import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  NOW,
  numberedVehicle,
  stateOf,
} from '../support/records';
import { see, setUpPhone, syncNow, tab, tap } from '../support/testPhone';

const phone = setUpPhone();

test('the Dashboard shows efficiency as a ratio of totals, in either unit', async () => {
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

test('the Dashboard gives no battery health from one reading, and labels the fallback', async () => {
  await phone.connect({ last_state: stateOf({ range: 240, level: 80 }) });
  await see('Needs two readings at 50% or more');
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
