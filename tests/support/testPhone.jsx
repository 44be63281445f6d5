import NetInfo from '@react-native-community/netinfo';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createHttpSources } from '@/api/httpSources';
import * as stores from '@/store/store';
import App from '../../App';
import { entries } from './keychainMock';
import { FUEL_KEY, TOKEN } from './providerServer';
import { vehicle } from './records';
import { setUpWorld, testClock } from './testOwner';

configure({ asyncUtilTimeout: 15000 });

// The app runs on between a find and its answer, and may redraw what was found.
// A press on an element that has left the screen is dropped without a sign.
async function findLast(by, wanted) {
  const found = await screen[`findAllBy${by}`](wanted);
  return screen[`queryAllBy${by}`](wanted).at(-1) ?? found.at(-1);
}

export const see = text => findLast('Text', text);
export const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
// A handler's promise is not awaited: a finger does not wait for one either.
export async function tap(label) {
  fireEvent.press(await findLast('LabelText', label));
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

/** Draws the app, and gives a way to quit it that resolves once its files are closed. */
function start(element) {
  const creating = jest.spyOn(stores, 'createAppStore');
  const { unmount } = render(element);
  const { app } = creating.mock.results[0].value;
  creating.mockRestore();
  const { close } = app;
  const closed = new Promise(resolve => {
    app.close = () => resolve(close());
  });
  return () => {
    unmount();
    return closed;
  };
}

/** The whole app, on real SQLite and the real adapters. Only native modules are mocked. */
export function setUpPhone() {
  // Declared first, so that the app closes before its folder goes.
  afterEach(() => phone.quit());
  const world = setUpWorld();
  const networkListeners = new Set();
  let isConnected;
  let quitRunning = null;

  const phone = Object.assign(world, {
    keychain: entries,

    async launch({ hasMapsKey = true, ...parts } = {}) {
      await phone.quit();
      const sources = createHttpSources(world.providers.origins);
      quitRunning = start(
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
      const closing = quitRunning?.();
      quitRunning = null;
      await closing;
    },

    /** Through Onboarding and the Vehicle Picker, to the end of the first sync. */
    async connect(history, { fuelKey = FUEL_KEY, ...parts } = {}) {
      phone.car = vehicle(history);
      world.providers.vehicles = [phone.car, ...world.providers.vehicles];
      await phone.launch(parts);
      await verify(TOKEN, fuelKey);
      await screen.findAllByRole('checkbox');
      for (const box of screen.queryAllByRole('checkbox', { checked: false })) {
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
    AppState.currentState = 'active';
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
