import NetInfo from '@react-native-community/netinfo';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createHttpSources } from '@/api/httpSources';
import App from '../../App';
import { entries } from './keychainMock';
import { FUEL_KEY, TOKEN } from './providerServer';
import { vehicle } from './records';
import { setUpWorld, testClock } from './testOwner';

configure({ asyncUtilTimeout: 15000 });

export const see = async text => (await screen.findAllByText(text)).at(-1);
export const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
// A handler's promise is not awaited: a finger does not wait for one either.
export async function tap(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
}
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const tab = name => tap(`${name} tab`);
export const syncEnds = () =>
  screen.findByLabelText(/^Sync now\. (Last|Not) synced/);

export async function syncNow() {
  await syncEnds();
  await tap(/^Sync now/);
  await syncEnds();
}

export async function verify(token, fuelKey = '') {
  await type('Tessie token', token);
  await type('EIA key', fuelKey);
  await tap('Verify');
}

/** The whole app, on real SQLite and the real adapters. Only native modules are mocked. */
export function setUpPhone() {
  // Declared first, so that the app closes before its folder goes.
  afterEach(() => phone.quit());
  const world = setUpWorld();
  const networkListeners = new Set();
  let isConnected;
  let running = null;

  const phone = Object.assign(world, {
    keychain: entries,

    async launch({ hasMapsKey = true, ...parts } = {}) {
      await phone.quit();
      const sources = createHttpSources(world.providers.origins);
      running = render(
        <App
          hasMapsKey={hasMapsKey}
          parts={{
            location: world.folder,
            sources,
            clock: phone.clock,
            ...parts,
          }}
        />,
      );
    },

    async quit() {
      running?.unmount();
      running = null;
      await new Promise(resolve => setTimeout(resolve, 20));
    },

    /** Through Onboarding and the Vehicle Picker, to the end of the first sync. */
    async connect(history, { fuelKey = FUEL_KEY, ...parts } = {}) {
      phone.car = vehicle(history);
      world.providers.vehicles = [phone.car, ...world.providers.vehicles];
      await phone.launch(parts);
      await verify(TOKEN, fuelKey);
      for (const box of await screen.findAllByRole('checkbox')) {
        fireEvent.press(box);
      }
      await tap('Save');
      await screen.findByLabelText(/^Sync now\. Last synced/);
    },

    setConnected(connected) {
      isConnected = connected;
      world.providers.intercept = () => !connected && 'reset';
      act(() =>
        networkListeners.forEach(listener => listener({ isConnected })),
      );
    },
  });

  beforeEach(() => {
    // The app updates from real sockets and timers, between the test's own steps.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    entries.clear();
    isConnected = true;
    phone.clock = testClock();
    NetInfo.addEventListener.mockImplementation(listener => {
      networkListeners.add(listener);
      listener({ isConnected });
      return () => networkListeners.delete(listener);
    });
  });
  return phone;
}
