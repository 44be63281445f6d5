import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen, within } from '@testing-library/react-native';
import Big from 'big.js';
import { chartGeometry } from '@/components/charts/chartGeometry';
import { DAY, HOUR } from '@/config/constants';
import { lightTheme } from '@/config/theme';
import { AUSTIN, DENVER, LOS_ANGELES, regionalPrices } from '../support/cities';
import {
  AWAY,
  charge,
  daysAgo,
  drive,
  flatPrices,
  NOW,
} from '../support/records';
import {
  gone,
  see,
  setUpPhone,
  syncEnds,
  tab,
  tap,
  type,
} from '../support/testPhone';

const phone = setUpPhone();

const history = () => ({
  charges: [
    charge(daysAgo(2), 40, { energy_used: 44 }),
    charge(daysAgo(40), 40, { energy_used: 44 }),
  ],
  drives: [drive(daysAgo(1), 300)],
});

async function openWorking() {
  await tab('Savings');
  await tap(/^How this was worked out/);
}

test('one figure is quoted, against the middle car until the owner picks another', async () => {
  await phone.connect(history());
  await see('Savings against Midsize sedan, 32 MPG');
  await see('$20.81');
  await tab('Savings');
  await see('$32.81 gas − $12.00 charging');
  await tap(/more$/);
  await see('$12.00 estimated at $0.15/kWh.');
  await tap('Against Midsize sedan, 32 MPG');
  await tap('Pickup truck, 20 MPG');
  await see('$52.50 gas − $12.00 charging');
  await phone.launch();
  await see('Savings against Pickup truck, 20 MPG');
  expect(await see('$40.50')).toBeOnTheScreen();
});

test('a loss is red wherever it is quoted', async () => {
  await phone.connect({ ...history(), drives: [drive(daysAgo(1), 32)] });
  await see('−$8.50');
  await tab('Savings');
  await see('Cumulative savings');
  const losses = screen.getAllByText('−$8.50', { includeHiddenElements: true });
  expect(losses).toHaveLength(4);
  for (const loss of losses) {
    expect(loss).toHaveStyle({ color: lightTheme.colors.error });
  }
});

test('the card says what its figure lacks, and the working for Forever how much of the odometer it covers', async () => {
  const logged = (days, starting_odometer) =>
    drive(daysAgo(days), 100, {
      starting_odometer,
      ending_odometer: starting_odometer + 100,
    });
  phone.providers.prices = flatPrices(3.5, daysAgo(40));
  await phone.connect({ drives: [logged(5, 1000), logged(4, 1300)] });
  await tab('Savings');
  await tap(/more$/);
  await see('200 mi not logged.');
  await see('200 mi at a stand-in pump price.');
  await tap('Forever');
  await openWorking();
  await see('200 of 20,411 mi');
});

test('a car is deleted only after a question, and "Add car" opens the form at once', async () => {
  await phone.connect(history());
  await tab('Savings');
  await tap(/^SUV, 30 MPG, gas/);
  await type('MPG', '151');
  await tap('Save');
  await see(/151 is too high/);
  await tap('Delete car');
  await see('Delete SUV?');
  await tap('Cancel');
  await gone('Delete SUV?');
  await see('Edit car');
  for (const next of [
    'Economy car',
    'Midsize sedan',
    'Midsize hybrid',
    'Pickup truck',
    null,
  ]) {
    await tap('Delete car');
    await tap('Delete');
    await gone('Edit car');
    if (next) {
      await tap(new RegExp(`^${next}, \\w+, `));
    }
  }
  await gone('Pickup truck');
  expect(screen.getAllByText('Add car')).toHaveLength(5);
  await tap('Back');
  await see('$12.00 charging');

  await tap('Add car');
  await type('Label', '\u200B');
  await type('MPG', '17,5');
  await tap('Save');
  await see(/label/);
  await type('Label', ' Old  van ');
  await tap('Truck');
  await tap('Save');
  await screen.findByLabelText('Old van, Truck, 17.5 MPG');
  await tap('Back');
  await screen.findByLabelText(
    'Old van, 17.5 MPG, gas cost $60.00, savings $48.00',
  );
});

test('the working shows the lines that apply, and no others, and ends on the savings', async () => {
  await phone.connect(history());
  await openWorking();
  await see('2 sessions, 80.0 kWh added × $0.15/kWh');
  await see('1,050');
  await see('÷ 30 MPG');
  await see('$35.00 − $12.00');
  expect(screen.getAllByText(/./).at(-1)).toHaveTextContent('$52.50 − $12.00');
  expect(
    screen.queryByText(/billed|Not counted|stand-in|In miles/i),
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
    'Tessie billed $0',
    /^1 session, 40\.0 kWh\. If you paid/,
    '200 mi not logged',
    '1 record',
    'At a stand-in price',
  ]) {
    await see(line);
  }
  await tap('See what is not counted');
  await gone('How this was worked out');
});

test('in kilometres the working shows the conversion', async () => {
  await phone.connect(history());
  await tap('Settings');
  await tap('Kilometers');
  await tap('Back');
  await openWorking();
  expect(await see('300 mi × 1.609344 = 482.8 km')).toBeOnTheScreen();
});

test('the weekly table on screen gives every car’s gas cost to the cent, and so does its copy', async () => {
  const places = [LOS_ANGELES, AUSTIN, DENVER];
  const starts = Array.from(
    { length: 10 },
    (_, trip) => NOW - (trip + 1) * 3 * DAY,
  );
  phone.providers.prices = region =>
    flatPrices(0)().map(([week], index) => [
      week,
      (3001 + ((index * 137 + region.charCodeAt(2) * 61) % 1999)) / 1000,
    ]);
  await phone.connect({
    charges: starts.map((start, trip) => charge(start, 40, places[trip % 3])),
    drives: starts.map((start, trip) =>
      drive(start + 3 * HOUR, (412345 + trip * 37719) / 1000, { hours: 9 }),
    ),
  });
  await tab('Savings');
  const cars = (await screen.findAllByLabelText(/MPG, gas cost/)).map(row =>
    row.props.accessibilityLabel.match(/([\d.]+) MPG, gas cost \$([\d,.]+),/),
  );
  await tap(/^How this was worked out/);
  await tap('See it week by week');
  const shown = (await screen.findAllByLabelText(/^Week of/)).map(row =>
    within(row)
      .getAllByText(/^\$?[\d,.]+$/)
      .map(cell => cell.props.children.replace(/[$,]/g, '')),
  );
  await tap('Copy for a spreadsheet');
  const [[text]] = Clipboard.setString.mock.calls;
  const copied = text
    .split('\n')
    .slice(1)
    .map(line => line.split('\t').slice(2));

  expect([cars.length, shown.length]).toEqual([5, 10]);
  for (const rows of [shown, copied]) {
    const total = rows.reduce(
      (sum, [miles, price]) => sum.plus(Big(miles).times(price)),
      Big(0),
    );
    expect(cars.map(([, mpg]) => total.div(mpg).toFixed(2))).toEqual(
      cars.map(([, , gas]) => gas.replace(',', '')),
    );
  }
});

test('Automatic says where it is now, and another region works at once offline', async () => {
  phone.providers.prices = regionalPrices({ SCA: 5, Y44HO: 3 });
  await phone.connect(history());
  phone.setConnected(false);
  await tab('Savings');
  await tap('Settings');
  await tap('Fuel region, Automatic, now California');
  await screen.findByLabelText(/^Automatic, .* Now: California$/);
  await tap('Houston');
  await screen.findByLabelText('Fuel region, Houston');
  await tap('Back');
  expect(
    await screen.findByLabelText(/^SUV, 30 MPG, gas cost \$30\.00/),
  ).toBeOnTheScreen();
});

test('a new grade shows dashes with the reason, under one Retry, until its prices are there', async () => {
  await phone.connect(history());
  phone.setConnected(false);
  await tab('Savings');
  await tap('Settings');
  await tap('Premium');
  await tap('Back');
  await see(/not downloaded yet/);
  await screen.findByLabelText('SUV, 30 MPG, gas cost —, savings —');
  expect(screen.queryAllByText('Retry').length).toBeLessThan(2);
  phone.setConnected(true);
  expect(
    await screen.findByLabelText(/^SUV, 30 MPG, gas cost \$35\.00/),
  ).toBeOnTheScreen();
});

test('an unread stretch is marked in the chart, and nothing is said to load', async () => {
  await phone.connect({ ...history(), charges: [charge(daysAgo(300), 40)] });
  phone.clock.time += 200 * DAY;
  const isOld = query => Number(query.from) * 1000 < NOW + 60 * DAY;
  phone.providers.intercept = ({ provider, query }) =>
    provider === 'tessie' && isOld(query) && 500;
  await phone.launch();
  await tap('1Y');
  await tab('Savings');
  await screen.findByLabelText('SUV, 30 MPG, gas cost $35.00, savings —');
  await see('Savings appear once this period is complete.');
  await syncEnds();
  expect(screen.queryByText(/loading/i)).toBeNull();
  for (let step = 0; step < 6; step++) {
    await tap('Earlier month of EV cost');
  }
  await see('July 2026. History is not fully read.');
});

test('a figure from before today says through which day it runs', async () => {
  await phone.connect(history());
  phone.setConnected(false);
  phone.clock.time += 3 * DAY;
  await phone.launch();
  await tab('Savings');
  await see(/^Read only through Jun 30, 2026/);
  expect(await see(/^July 2026 .*not fully read/)).toBeOnTheScreen();
});

test('a whole month is not called partial', async () => {
  await phone.connect({ ...history(), drives: [drive(daysAgo(200), 10)] });
  await tab('Savings');
  await see('June 2026');

  await tap('Choose dates');
  await tap('Last month');

  await see('$0.00 gas − $6.00 charging');
  expect(await see('May 2026')).toBeOnTheScreen();
});

test.each([
  [800000, ['$0', '$2,000', '$4,000', '$6,000', '$8,000']],
  [1000000, ['$0', '$2k', '$4k', '$6k', '$8k', '$10k']],
])('an axis up to %d cents is in one style', (highest, labels) => {
  const { amountTicks } = chartGeometry({
    months: [{ month: '2026-06' }],
    series: [{ values: [highest] }],
    width: 320,
    selected: 0,
  });
  expect(amountTicks.map(tick => tick.label)).toEqual(labels);
});

test.each([
  [0, 'June 2026 (partial:\u00a028–30)'],
  [3620, 'July 2016 (partial:\u00a030–31)'],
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
