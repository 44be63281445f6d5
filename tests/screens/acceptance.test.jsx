import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createLocalTipStore } from '@/api/local/localTipStore';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import {
  AWAY,
  charge,
  daysAgo,
  drive,
  numberedVehicle,
  vehicle,
} from '../support/records';
import {
  gone,
  see,
  setUpPhone,
  tab,
  tap,
  type,
  verify,
} from '../support/testPhone';

const phone = setUpPhone();

test('1. Fresh install, invalid token', async () => {
  phone.providers.vehicles = [vehicle()];
  await phone.launch();
  await verify('wrong', FUEL_KEY);
  await see(/Token invalid or subscription inactive\. Check the Tessie token/);
  expect(phone.keychain.size).toBe(0);
  await phone.launch();
  await see('Try with sample data');
});

test('2. Seven vehicles returned', async () => {
  phone.providers.vehicles = [1, 2, 3, 4, 5, 6, 7].map(number =>
    numberedVehicle(number),
  );
  await phone.launch();
  await verify(TOKEN);
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await tap(`Car ${number}, 2023 Model Y · VIN ••••00000${number}`);
  }
  await see('Up to 5 vehicles');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  expect(screen.getByLabelText(/^Car 6/)).not.toBeChecked();
});

test('3. Synced vehicle, 3M selected', async () => {
  await phone.connect({
    charges: [
      [10, 11],
      [200, 22],
      [400, 44],
    ].map(([days, cost]) => charge(daysAgo(days), 40, { cost })),
  });
  await see('$11.00');
  await tap('1Y');
  await see('$33.00');
  expect(screen.queryByText('$11.00')).toBeNull();
});

test('4. Session with no cost, default $0.15/kWh, 40 kWh added', async () => {
  await phone.connect({
    charges: [charge(daysAgo(1), 40, { cost: null, energy_used: 44 })],
  });
  await tap('Settings');
  await tap(/^Default electricity price, Automatic/);
  await type('Dollars per kWh', '0.15');
  await tap('Save');
  await screen.findByLabelText('Default electricity price, $0.15/kWh');
  await tap('Back');
  await tab('Charges');
  await tap(/44\.0 kWh/);
  await see('40 kWh added × $0.15/kWh, your default price');
  const sheet = within(screen.getByTestId('sheet'));
  expect(sheet.getByText('$6.00')).toBeOnTheScreen();
  expect(sheet.getByText('estimated')).toBeOnTheScreen();
});

test('5. Last charge followed by 3 mi of drives', async () => {
  await phone.connect({
    charges: [charge(daysAgo(2), 40)],
    drives: [drive(daysAgo(3), 97), drive(daysAgo(1), 3, { energy_used: 1.2 })],
  });
  const card = await see('less than 5 mi');
  expect(screen.queryByText('400 Wh/mi')).toBeNull();
  fireEvent.press(card);
  await see('400 Wh/mi');
});

test('6. Three sessions at the same home location', async () => {
  await phone.connect({
    charges: [1, 2, 3].map(days => charge(daysAgo(days), 40)),
  });
  await tab('Routes');
  const dots = await screen.findAllByLabelText(/^Charging dot/);
  expect(dots).toHaveLength(1);
  expect(dots[0]).toHaveTextContent('3');
  fireEvent.press(dots[0]);
  await see('3 sessions here');
  expect(
    screen
      .getAllByText(/so far/)
      .map(line => /\$\S+/.exec(line.props.children)[0]),
  ).toEqual(['$18.00', '$12.00', '$6.00']);
});

test('7. Session 120 days old', async () => {
  await phone.connect({ charges: [charge(daysAgo(120), 40, AWAY)] });
  await tab('Routes');
  await see('No charging to map in the last 90 days.');
  await screen.findByTestId('map');
  expect(screen.queryByLabelText(/^Charging dot/)).toBeNull();
});

test('8. Car with MPG 30, 300 mi of drives, price $3.50', async () => {
  await phone.connect({
    drives: [drive(daysAgo(1), 100), drive(daysAgo(20), 200)],
    charges: [charge(daysAgo(2), 40)],
  });
  await tab('Savings');
  expect(
    await screen.findByLabelText(/^SUV, 30 MPG, gas cost \$35\.00/),
  ).toHaveTextContent(/\$35\.00\$29\.00$/);
});

test('9. No fuel key', async () => {
  await phone.connect({ drives: [drive(daysAgo(1), 300)] }, { fuelKey: '' });
  await tab('Savings');
  expect(await screen.findByLabelText(/^SUV, 30 MPG/)).toHaveTextContent(/——$/);
  await tap('Add key');
  await verify('', FUEL_KEY);
  await screen.findByLabelText(/^SUV, 30 MPG, gas cost \$35\.00/);
});

test('10. Airplane mode', async () => {
  await phone.connect({ charges: [charge(daysAgo(1), 40)] });
  await phone.quit();
  phone.setConnected(false);
  phone.clock.time += 3600000;
  await phone.launch();
  expect(
    await see('Offline, last synced at Jun 30, 2026, 8:00 AM'),
  ).toBeOnTheScreen();
  expect(await see('$6.00')).toBeOnTheScreen();
});

test('11. Tip sheet', async () => {
  const tipStore = createLocalTipStore('cancelled');
  jest.spyOn(tipStore, 'purchase');
  await phone.connect({ drives: [drive(daysAgo(1), 300)] }, { tipStore });
  await tap('Settings');
  await tap('Support the app');
  await tap('Tip $2.99');
  await waitFor(() => expect(screen.getByLabelText('Tip $2.99')).toBeEnabled());
  expect(tipStore.purchase).toHaveBeenCalledWith('tip.medium');
  await gone(/Thank you|did not go through/);
  await tap('Close');
  await tap('Back');
  await tab('Savings');
  await screen.findByLabelText(/gas cost \$35\.00/);
});

test('12. Delete all data', async () => {
  await phone.connect({ charges: [charge(daysAgo(1), 40)] });
  expect([...phone.keychain.values()].map(entry => entry.accessible)).toEqual(
    Array(2).fill('AccessibleWhenUnlockedThisDeviceOnly'),
  );
  await tap('Settings');
  await tap('Delete all data');
  await tap('Delete everything');
  await see('Try with sample data');
  await phone.launch();
  await see('Try with sample data');
  expect(phone.keychain.size).toBe(0);
});
