import { screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import * as connections from '@/db/connection';
import { readsOutdated } from '@/store/slices/storageSlice';
import * as format from '@/utils/wording/format';
import {
  charge,
  dailyHistory,
  daysAgo,
  numberedVehicle,
} from '../support/records';
import { gone, see, setUpPhone, syncNow, tab, tap } from '../support/testPhone';

const phone = setUpPhone();
afterEach(() => jest.restoreAllMocks());

const QUIET_TURNS = 10;

/** Sees each read of the real database, and can hold them up or fail them. */
function watchReads() {
  const watch = { selects: [], open: 0, before: () => {} };
  const { wrapConnection } = connections;
  const counting = reader =>
    Object.fromEntries(
      Object.entries(reader).map(([name, ask]) => [
        name,
        async (sql, params) => {
          watch.selects.push(sql);
          await watch.before(sql);
          return ask(sql, params);
        },
      ]),
    );
  jest.spyOn(connections, 'wrapConnection').mockImplementation(raw => {
    const real = wrapConnection(raw);
    return {
      ...real,
      read(query) {
        watch.open++;
        return real
          .read(reader => query(counting(reader)))
          .finally(() => watch.open--);
      },
    };
  });
  watch.count = pattern =>
    watch.selects.filter(sql => pattern.test(sql)).length;
  // Turns are counted, not time: on a busy machine one drawing can outlast any
  // pause, and the reads that it starts come a turn later.
  watch.settled = async () => {
    let quietTurns = 0;
    while (quietTurns < QUIET_TURNS) {
      const seen = watch.selects.length;
      await new Promise(resolve => setTimeout(resolve, 5));
      const isQuiet = watch.open === 0 && seen === watch.selects.length;
      quietTurns = isQuiet ? quietTurns + 1 : 0;
    }
  };
  return watch;
}

function expectOnlyLogged(logged, bug) {
  expect(logged).toHaveBeenCalled();
  expect(logged.mock.calls.filter(call => !call.includes(bug))).toEqual([]);
}

const VEHICLE_FIGURES = /AS highestFullRangeMi/;
const LIST_PAGE = /started_at DESC, \S*id DESC/;

test('with five tabs open, a sync that finds nothing reloads the screen in front once, and no other', async () => {
  const watch = watchReads();
  phone.providers.vehicles = [numberedVehicle(2, dailyHistory(5))];
  await phone.connect(dailyHistory(5));
  for (const name of ['Savings', 'Routes', 'Drives', 'Charges', 'Dashboard']) {
    await tab(name);
    await watch.settled();
  }
  expect(watch.count(LIST_PAGE)).toBeGreaterThan(0);
  const syncAgain = async () => {
    watch.selects = [];
    phone.clock.time += 60000;
    await syncNow();
    await watch.settled();
  };

  await syncAgain();
  // The page on show, and the one that a swipe would bring.
  expect(watch.count(VEHICLE_FIGURES)).toBe(2);
  expect(watch.count(LIST_PAGE)).toBe(0);

  await tab('Drives');
  await watch.settled();
  await syncAgain();
  expect(watch.count(VEHICLE_FIGURES)).toBe(0);
  expect(watch.count(LIST_PAGE)).toBe(1);
});

test('a hidden screen reads when it is shown, and only if something changed', async () => {
  const watch = watchReads();
  await phone.connect({ charges: [charge(daysAgo(1), 40)] });
  await see('$6.00');
  await watch.settled();
  await tab('Drives');
  await watch.settled();
  watch.selects = [];
  await tab('Dashboard');
  await tab('Drives');
  await watch.settled();
  expect(watch.selects).toEqual([]);

  phone.car.charges.push(charge(daysAgo(2), 20));
  await syncNow();
  await tab('Dashboard');
  await see('$9.00');
});

test("one car's figures never show under another's name", async () => {
  const watch = watchReads();
  phone.providers.vehicles = [
    numberedVehicle(2, { charges: [charge(daysAgo(1), 80)] }),
  ];
  await phone.connect({ charges: [charge(daysAgo(1), 40)] });
  await tab('Savings');
  await see('$6.00');
  await watch.settled();
  let release;
  const held = new Promise(resolve => (release = resolve));
  watch.before = () => held;
  try {
    await tap(/^Show /);
    await gone('$6.00');
  } finally {
    release();
  }
  await see('$12.00');
});

test('a failed overview read leaves the app up, and a bug is put in plain words', async () => {
  const watch = watchReads();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await phone.connect({ charges: [charge(daysAgo(1), 40)] });
  const bug = new TypeError('Cannot read properties of null');
  await tap('Settings');
  await watch.settled();
  watch.before = () => Promise.reject(bug);
  await tap('Kilometers');
  await waitFor(() => expect(logged).toHaveBeenCalledWith(bug));
  await watch.settled();
  watch.before = () => {};
  await tap('Back');
  await see('What is shown may be out of date.');
  await see(/^Something went wrong in the app/);
  await see('$6.00');
  expect(screen.queryByText(/Cannot read/)).toBeNull();
  await tap('Retry');
  await gone('What is shown may be out of date.');
  await see('351 km range');
  expectOnlyLogged(logged, bug);
});

test.each([
  ['monthTitle', 'Savings', 'The chart', 'The same driving on gas'],
  ['duration', 'Drives', 'This screen', null],
])(
  'a bug in drawing (%s, on %s) is contained, and Retry recovers',
  async (broken, name, what, stillShown) => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await phone.connect(dailyHistory(3));
    const bug = new TypeError('Cannot read properties of null');
    const fault = jest.spyOn(format, broken).mockImplementation(() => {
      throw bug;
    });
    await tab(name);
    await see(`${what} could not be shown`);
    if (stillShown) {
      await see(stillShown);
    }
    fault.mockRestore();
    while (screen.queryAllByLabelText('Retry').length > 0) {
      await tap('Retry');
    }
    await gone(/could not be shown/);
    await see(/^Charging cost/);
    expectOnlyLogged(logged, bug);
  },
);

test('a write during a read is not missed', async () => {
  const watch = watchReads();
  await phone.connect({ charges: [charge(daysAgo(1), 40)] });
  await tab('Drives');
  await watch.settled();
  const { store } = screen.UNSAFE_getByType(Provider).props;
  let outdatings = 3;
  watch.selects = [];
  watch.before = sql =>
    LIST_PAGE.test(sql) && outdatings-- > 0 && store.dispatch(readsOutdated());
  store.dispatch(readsOutdated());
  await watch.settled();
  expect(watch.count(LIST_PAGE)).toBe(4);
});
