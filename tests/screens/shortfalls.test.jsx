import { screen, within } from '@testing-library/react-native';
import { DAY } from '@/config/constants';
import { commuter } from '../support/commuter';
import {
  charge,
  daysAgo,
  flatPrices,
  numberedVehicle,
  VIN,
} from '../support/records';
import { runReport } from '../support/reportCommand';
import { holds, isHistory } from '../support/syncChecks';
import { see, setUpPhone, tab, tap } from '../support/testPhone';

const phone = setUpPhone();

// Every total of dollars, in the order of a walk: the taps that lead to it, and its title.
const WALK = {
  cost: [[], 'Charging cost'],
  savings: [['Savings tab'], 'Savings'],
  fleet: [[], 'Charging, all vehicles'],
  working: [[/^How this was worked out/], 'Working'],
  weeks: [['See it week by week'], 'Working'],
  dots: [['Back', 'Back', 'Routes tab'], 'Dots'],
  dot: [[/^Home, /], 'Total at Home'],
  month: [['Close', 'Charges tab'], 'June 2026'],
  places: [['Places'], 'All places'],
  place: [[/^Home, /], 'Whole period'],
  placeMonth: [[], 'June 2026'],
  meter: [[], 'All vehicles'],
  preview: [['Set a rate', 'Free'], 'Effect'],
};
const ALL = [...Object.keys(WALK), 'command'];
const SAVINGS = ['cost', 'savings', 'fleet', 'working', 'weeks', 'command'];
const OF_ALL_CARS = ['fleet', 'meter', 'preview'];
const allBut = (...names) => ALL.filter(name => !names.includes(name));

const ANY_SHORTFALL =
  /fully read|only through|only since|not logged|left out|estimated|stand-in|battery/;

const failing = isHit => () => {
  phone.providers.intercept = request =>
    isHistory(request) && isHit(request) && 500;
};

const STATES = {
  'a whole history': { bearsOn: [] },
  'a partly read history': {
    before: failing(
      request => request.path.includes(VIN) && holds(request, daysAgo(20)),
    ),
    note: 'History is not fully read.',
    bearsOn: ALL,
  },
  'a history read through an earlier day': {
    async after() {
      phone.clock.time += DAY;
      failing(request => request.path.includes(VIN))();
      await phone.launch();
      await screen.findByText(/^Sync failed/);
    },
    note: 'Read only through Jun 30, 2026.',
    bearsOn: ALL,
  },
  'a short history': {
    before: history => Object.assign(history, commuter(35)),
    note: 'History only since May 26, 2026.',
    bearsOn: allBut('month', 'placeMonth', 'preview'),
  },
  'miles with no drive': {
    before: ({ drives }) => drives.splice(-2, 1),
    note: '100 mi not logged.',
    bearsOn: SAVINGS,
  },
  'a charge with no session': {
    before: ({ charges }) => charges.splice(-2, 1),
    note: '1 charge not logged.',
    bearsOn: allBut('preview'),
  },
  'a record left out': {
    before: ({ charges }) => charges.push(charge(daysAgo(12), 5000)),
    note: '1 record left out.',
    bearsOn: allBut('preview'),
  },
  'an estimate': {
    before: ({ charges }) => Object.assign(charges.at(-1), { cost: 0 }),
    note: '$3.00 estimated at $0.15/kWh.',
    addsUp: true,
    bearsOn: allBut('preview'),
  },
  'a stand-in pump price': {
    before: () =>
      Object.assign(phone.providers, { prices: flatPrices(3.5, daysAgo(29)) }),
    note: '100 mi at a stand-in pump price.',
    bearsOn: SAVINGS,
  },
  'a failing second car': {
    before: failing(request => !request.path.includes(VIN)),
    note: 'History is not fully read.',
    whose: 'Car 2',
    bearsOn: OF_ALL_CARS,
  },
};

async function notesOnScreens() {
  const notes = {};
  for (const [name, [taps, title]] of Object.entries(WALK)) {
    for (const label of taps) {
      await tap(label);
    }
    const [total] = await screen.findAllByTestId(`total: ${title}`);
    notes[name] = within(total)
      .queryAllByText(ANY_SHORTFALL)
      .map(text => text.props.children);
  }
  return notes;
}

async function notesOfCommand() {
  const { json } = await runReport(phone, [
    ...[
      '--db',
      `${phone.folder}/ev-cost-tracker.sqlite`,
      '--offline',
      '--json',
    ],
    ...['--now', new Date(phone.clock.time).toISOString()],
  ]);
  return json.vehicles[0].notes;
}

test.each(Object.entries(STATES))(
  'with %s, each total shows the shortfalls that bear on it, and no others',
  async (_name, { before, after, note, bearsOn, addsUp, whose = 'Blue' }) => {
    const history = commuter(125);
    phone.providers.vehicles = [numberedVehicle(2, commuter(129))];
    before?.(history);
    await phone.connect(history);
    await after?.();
    const expected = name =>
      OF_ALL_CARS.includes(name) && !addsUp ? `${whose}: ${note}` : note;
    expect({
      ...(await notesOnScreens()),
      command: await notesOfCommand(),
    }).toEqual(
      Object.fromEntries(
        ALL.map(name => [name, bearsOn.includes(name) ? [expected(name)] : []]),
      ),
    );
  },
);

test('36 days of history are titled from their first day, and the chart has no earlier month', async () => {
  await phone.connect(commuter(35));
  await tap('1Y');
  await see('Charging cost, since May 26');
  await see('May 26, 2026 – Jun 30, 2026');
  await tab('Savings');
  await screen.findByLabelText('EV cost, May 2026 to June 2026');
  await screen.findByLabelText('cumulative savings, May 2026 to June 2026');
});

test('the weightiest shortfall stands alone until a tap gives them all, each leading to its details', async () => {
  const history = commuter(125);
  history.drives.splice(-2, 1);
  history.charges.at(-1).cost = 0;
  await phone.connect(history);
  await see('100 mi not logged. 1 more');
  expect(screen.queryByText(/estimated at/)).toBeNull();
  await tap(/1.more$/);
  await tap('$3.00 estimated at $0.15/kWh.');
  await see(/^Estimated only/);
});

test('with two cars, one line gives the cost of both and their savings', async () => {
  phone.providers.vehicles = [numberedVehicle(2, commuter(125))];
  await phone.connect(commuter(125));
  await tab('Savings');
  // Each has nine days in 3M: $45, and 900 mi ÷ 32 MPG × $3.50 = $98.44.
  const line = await screen.findByTestId('total: Charging, all vehicles');
  expect(line).toHaveTextContent(
    /\$90\.00Savings against Midsize sedan: \$106\.88$/,
  );
});

test('the working gives its sum once, and the weekly table names its grade, marks stand-ins and ends with a total', async () => {
  phone.providers.prices = flatPrices(3.5, daysAgo(12));
  await phone.connect(commuter(125));
  await tab('Savings');
  await tap(/^How this was worked out/);
  expect(await screen.findAllByText(/3,150/)).toHaveLength(1);
  await tap('See it week by week');
  await see('Regular, per gallon');
  expect(screen.getAllByText('California, stand-in price')).toHaveLength(1);
  await see('900.00');
  await see('3,150');
});
