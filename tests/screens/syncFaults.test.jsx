import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createHttpSources } from '@/api/httpSources';
import { DAY, MINUTE, SECOND } from '@/config/constants';
import { systemClock } from '@/services/phone/clock';
import { announceAppState } from '../support/appState';
import { FUEL_KEY, TOKEN, tooManyRequests } from '../support/providerServer';
import {
  charge,
  daysAgo,
  drive,
  numberedVehicle,
  vehicle,
} from '../support/records';
import { isHistory, chunkOf } from '../support/syncChecks';
import {
  gone,
  see,
  setUpPhone,
  syncEnds,
  syncNow,
  tab,
  tap,
  verify,
} from '../support/testPhone';

const phone = setUpPhone();

const history = () => ({
  charges: [charge(daysAgo(2), 40)],
  drives: [drive(daysAgo(1), 300)],
});

function connectTwoCars() {
  phone.providers.vehicles = [numberedVehicle(2)];
  return phone.connect(history());
}

async function toggleBlue() {
  await tap('Settings');
  await tap(/^Vehicles/);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Blue/ }));
  await tap('Save');
  await gone('Save');
  await syncEnds();
}

const realSetTimeout = setTimeout;
afterEach(() => {
  global.setTimeout = realSetTimeout;
});

/** Lets a test bring forward the timers of `delay` that are set from now on and still run. */
function watchTimers(delay) {
  const timers = [];
  global.setTimeout = (callback, duration, ...rest) => {
    const timer = realSetTimeout(callback, duration, ...rest);
    timers.push({ timer, callback, duration });
    return timer;
  };
  return () =>
    timers.filter(
      ({ timer, duration }) => duration === delay && !timer._destroyed,
    );
}

test('a car that is ticked again offline shows its own last-synced time', async () => {
  await connectTwoCars();
  await toggleBlue();
  phone.clock.time += 60 * DAY;
  await syncNow();
  await screen.findByLabelText('Sync now. Last synced Aug 29, 8:00 AM');
  phone.setConnected(false);
  await toggleBlue();
  await see('Offline, last synced at Jun 30, 2026, 8:00 AM (Blue)');
  expect(
    screen.getByLabelText('Sync now. Last synced Jun 30, 8:00 AM. Blue'),
  ).toBeOnTheScreen();
});

test('after a first sync is cut, whatever rests on unread history says so', async () => {
  phone.providers.vehicles = [numberedVehicle(2, history())];
  phone.providers.intercept = request =>
    (request.path.includes('000002/') || chunkOf(request).from < daysAgo(94)) &&
    'reset';
  await phone.connect({
    drives: [drive(daysAgo(1), 300), drive(daysAgo(200), 300)],
    charges: [charge(daysAgo(92), 40), charge(daysAgo(100), 40)],
  });
  await tap(/^1Y/);
  expect(await see('History is not fully read.')).toBeOnTheScreen();
  await tab('Savings');
  await see(/^History is not fully read/);
  await tab('Charges');
  await see(/^History is not fully read. 1 more/);
  await tab('Drives');
  await tap(/Car 2/);
  expect(await see('Nothing so far')).toBeOnTheScreen();
  expect(screen.queryByText(/No drives in this period|oading/)).toBeNull();
});

test("a 403 from battery health says nothing, and one car's names the car, not the token", async () => {
  await connectTwoCars();
  phone.providers.intercept = ({ path }) => path === '/battery_health' && 403;
  await syncNow();
  expect(screen.queryByText(/Token invalid|Sync failed/)).toBeNull();
  phone.providers.intercept = ({ path }) => path.includes('000002/') && 403;
  await syncNow();
  await see('Sync failed. Car 2: Tessie refused access to this vehicle (403).');
  expect(screen.queryByText(/Token invalid/)).toBeNull();
});

describe("after a moment's bad signal", () => {
  async function dropSignalOnce() {
    phone.providers.intercept = () => 'reset';
    await syncNow();
    await see(/^Offline/);
    phone.providers.intercept = () => null;
    phone.car.charges.push(charge(daysAgo(3), 40));
  }

  test('the sync tries again by itself', async () => {
    await phone.connect(history());
    const running = watchTimers(30 * SECOND);
    await dropSignalOnce();
    await waitFor(() => expect(running()).toHaveLength(1));
    act(() => running()[0].callback());
    expect(await see('$12.00')).toBeOnTheScreen();
    await gone(/^Offline/);
  });

  test('a return to the app tries again at once', async () => {
    await phone.connect(history());
    await dropSignalOnce();
    announceAppState('background');
    announceAppState('active');
    expect(await see('$12.00')).toBeOnTheScreen();
  });
});

test('a first sync whose requests died while the phone was locked starts afresh on unlocking', async () => {
  const locked = new Promise(resolve => {
    phone.providers.intercept = request => {
      if (isHistory(request)) {
        resolve();
      }
      return isHistory(request) && 'hang';
    };
  });
  const connecting = phone.connect(history());
  await locked;
  await see('Syncing…');
  announceAppState('background');
  phone.providers.intercept = () => null;
  announceAppState('active');
  await connecting;
  expect(await see('$6.00')).toBeOnTheScreen();
});

test('a pull picks up an old session that was repriced in Tessie', async () => {
  await phone.connect({ charges: [charge(daysAgo(60), 40)] });
  await see('$6.00');
  phone.car.charges[0].cost = 9;
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await see('$9.00')).toBeOnTheScreen();
});

test.each([
  [3600, 'at 9:00 AM'],
  [16 * 3600, 'on Jul 1, 12:00 AM'],
  [86400, 'on Jul 1, 8:00 AM'],
])('a Retry-After of %d s says that the next try is %s', async (wait, when) => {
  await phone.connect(history());
  phone.providers.intercept = () => tooManyRequests(wait);
  await syncNow();
  expect(
    await see(`Tessie is limiting requests. Trying again ${when}.`),
  ).toBeOnTheScreen();
});

test('a token that expires during a sync is named, with its link', async () => {
  await phone.connect(history());
  let lists = 0;
  phone.providers.intercept = request =>
    (isHistory(request) || (request.path === '/vehicles' && ++lists > 1)) &&
    401;
  await syncNow();
  await see('Token invalid or subscription inactive');
  await tap('Keys');
  expect(await see('Verify')).toBeOnTheScreen();
});

describe('while one car fails', () => {
  async function syncWithEiaGiving(status) {
    await connectTwoCars();
    phone.providers.intercept = ({ provider, path }) =>
      provider === 'eia' ? status : path.includes('000002/') && 404;
    phone.clock.time += 7 * DAY;
    await syncNow();
    await see(/^Sync failed\. Car 2/);
  }

  test('a refused fuel key still offers "Check key", for either car', async () => {
    await syncWithEiaGiving(403);
    await screen.findAllByLabelText('Check key');
    await tab('Savings');
    await tap('Show Car 2');
    await tap('Check key');
    expect(await see('Verify')).toBeOnTheScreen();
  });

  test("the EIA's own failure is still told", async () => {
    await syncWithEiaGiving(500);
    expect(await see(/EIA answered with error 500/)).toBeOnTheScreen();
  });
});

test('no list asks for a pull for a car that has left the account', async () => {
  await phone.connect({ charges: history().charges });
  phone.providers.vehicles = [];
  await syncNow();
  await tab('Drives');
  await see('Nothing more can be synced for this vehicle.');
  phone.clock.time += 2 * DAY;
  await syncNow();
  await tab('Charges');
  await see(/^Read only through Jun 30, 2026\. Nothing more can be synced/);
  expect(screen.queryByText(/pull down/i)).toBeNull();
});

test("the EIA's 429 says that it is being waited out", async () => {
  phone.clock.sleep = systemClock.sleep;
  await phone.connect(history());
  phone.providers.intercept = ({ provider }) => provider === 'eia' && 429;
  phone.clock.time += 7 * DAY;
  await tap(/^Sync now/);
  expect(
    await see('The EIA is limiting requests. Trying again at 8:00 AM.'),
  ).toBeOnTheScreen();
});

test('only the most pressing notice shows', async () => {
  await phone.connect(history());
  Object.assign(phone.providers, { fuelKey: 'revoked', vehicles: [] });
  phone.clock.time += 7 * DAY;
  await syncNow();
  await see('Savings need a working EIA key.');
  expect(screen.getAllByLabelText('Check key')).toHaveLength(1);
  expect(screen.queryByText(/no longer lists/)).toBeNull();
  phone.setConnected(false);
  await see(/^Offline/);
  expect(screen.queryByText(/no longer lists/)).toBeNull();
});

test('with history but no token the notice is "Add token", and nothing is retried', async () => {
  await phone.connect(history());
  await phone.quit();
  phone.keychain.clear();
  await phone.launch();
  await screen.findAllByLabelText('Add token');
  await syncEnds();
  announceAppState('background');
  phone.clock.time += MINUTE;
  announceAppState('active');
  expect(screen.queryByText('Syncing…')).toBeNull();
  expect(await see('$6.00')).toBeOnTheScreen();
});

test('a bug in a sync reaches the owner as plain words, and development as its stack', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const sources = createHttpSources(phone.providers.origins);
  let source = open => open;
  await phone.connect(history(), {
    sources: {
      ...sources,
      vehicles: (...keys) => source(sources.vehicles(...keys)),
    },
  });
  source = open => ({ ...open, getDrives: async () => null });
  await syncNow();
  await see(
    'Sync failed. Blue: Something went wrong in the app. Please try again.',
  );
  expect(logged).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'TypeError',
      stack: expect.stringContaining('wholeReplies'),
    }),
  );
  logged.mockRestore();
});

test('when Verify reaches Tessie but not the EIA, it says so, and that the key can be skipped', async () => {
  phone.providers.vehicles = [vehicle()];
  phone.providers.intercept = ({ provider }) => provider === 'eia' && 'reset';
  await phone.launch();
  await verify(TOKEN, FUEL_KEY);
  await see(
    /Tessie answered, but the EIA could not be reached\. You can leave it empty/,
  );
  expect(screen.queryByText(/network|connection/)).toBeNull();
});

test.each([
  ['with no fuel key', '', ['tessie']],
  ['while the EIA answers', FUEL_KEY, ['tessie']],
  ['and the EIA too', FUEL_KEY, ['tessie', 'eia']],
])(
  'when Verify finds Tessie down %s, it does not blame the network',
  async (_name, fuelKey, down) => {
    phone.providers.intercept = ({ provider }) =>
      down.includes(provider) && 'reset';
    await phone.launch();
    await verify(TOKEN, fuelKey);
    await see(
      'The Tessie token could not be checked. Tessie could not be reached.',
    );
    expect(screen.queryByText(/No network|Tessie answered/)).toBeNull();
  },
);
