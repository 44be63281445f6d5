import { fireEvent, screen } from '@testing-library/react-native';
import { AWAY, charge, daysAgo, drive, flatPrices } from '../support/records';
import { gone, see, setUpPhone, tab, tap, type } from '../support/testPhone';

const phone = setUpPhone();

const history = () => ({
  charges: [
    charge(daysAgo(2), 40, { energy_used: 44 }),
    charge(daysAgo(40), 40, { energy_used: 44 }),
  ],
  drives: [drive(daysAgo(1), 300)],
});

test('cars can be edited, deleted and added, and with none the EV cost still shows', async () => {
  await phone.connect(history());
  await tab('Savings');
  await tap(/^SUV, 30 MPG/);
  await type('MPG', '151');
  await tap('Save');
  await see(/151 is too high/);
  await tap('Delete car');
  for (const label of [
    'Economy car',
    'Midsize sedan',
    'Midsize hybrid',
    'Pickup truck',
  ]) {
    await gone('Edit car');
    await tap(new RegExp(`^${label}, \\w+, `));
    await tap('Delete car');
  }
  await gone('Pickup truck');
  expect(screen.getAllByText('Add car')).toHaveLength(5);
  await tap('Back');
  await see('$12.00');

  await tap('Add car');
  await see('Comparison Set');
  await tap('Add car');
  await type('Label', ' Old  van ');
  await type('MPG', '17,5');
  await tap('Truck');
  await tap('Save');
  await screen.findByLabelText('Old van, Truck, 17.5 MPG');
  await tap('Back');
  await screen.findByLabelText(
    'Old van, 17.5 MPG, gas cost $60.00, savings $48.00',
  );
});

test('the working shows the lines that apply, and no others', async () => {
  await phone.connect(history());
  await tab('Savings');
  await tap(/^How this was worked out/);
  await see('300.0 mi ÷ 30 MPG = 10.0 gal');
  await see('$3.500/gal');
  await see(/fuel only, in US dollars/);
  expect(
    screen.queryByText(
      /Free by|not logged|Could not be read|another week|From Tessie/,
    ),
  ).toBeNull();

  const logged = (days, starting_odometer) =>
    drive(daysAgo(days), 100, {
      starting_odometer,
      ending_odometer: starting_odometer + 100,
    });
  phone.car.drives.push(
    logged(5, 1000),
    logged(4, 1300),
    drive(daysAgo(3), 'far'),
    drive(daysAgo(-7), 10),
  );
  phone.car.charges.push(
    charge(daysAgo(6), 40, { ...AWAY, is_supercharger: true }),
  );
  phone.clock.time = daysAgo(-8);
  phone.setConnected(false);
  phone.setConnected(true);
  for (const line of [
    'Free by Tessie’s word',
    '200 mi not logged',
    '1 record',
    'Priced from another week',
  ]) {
    await see(line);
  }
});

test('a new region shows dashes with the reason until its prices are there', async () => {
  await phone.connect(history());
  phone.providers.prices = flatPrices(3);
  phone.setConnected(false);
  await tab('Savings');
  await tap('Settings');
  await tap('Fuel region, California (suggested)');
  await tap('Houston');
  await screen.findByLabelText('Fuel region, Houston');
  await tap('Back');
  await see(/not downloaded yet/);
  await screen.findByLabelText('SUV, 30 MPG, gas cost —, savings —');
  phone.setConnected(true);
  expect(
    await screen.findByLabelText(/^SUV, 30 MPG, gas cost \$30\.00/),
  ).toBeOnTheScreen();
});

test.each([
  [0, 'June 2026 (partial: 28–30)'],
  [3620, 'July 2016 (partial: 30–31)'],
])(
  'touching a chart that reaches %d days further back gives its first month',
  async (days, title) => {
    await phone.connect({ charges: [charge(daysAgo(2 + days), 40)] });
    await tap('Forever');
    await tab('Savings');
    const chart = await screen.findByRole('adjustable', { name: /^EV cost/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 0 } });
    expect(chart).toHaveAccessibilityValue({
      text: `${title}: Charging cost $6.00`,
    });
  },
);
