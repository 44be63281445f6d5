import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import { Provider } from 'react-redux';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { charge, daysAgo, numberedVehicle, vehicle } from '../support/records';
import {
  gone,
  see,
  setUpPhone,
  syncNow,
  tap,
  verify,
} from '../support/testPhone';

const phone = setUpPhone();

test("NetInfo's own polling is off", () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('a pasted key is cleaned, and a key page opens in the app', async () => {
  phone.providers.vehicles = [vehicle()];
  Clipboard.getString.mockResolvedValueOnce(` Bearer ${TOKEN}\r\n`);
  await phone.launch();
  await tap('Get your EIA key');
  await tap('Paste Tessie token');
  await screen.findByDisplayValue(new RegExp(TOKEN));
  await tap('Verify');
  await see('Choose vehicles');
  expect([...phone.keychain.values()].map(entry => entry.password)).toEqual([
    TOKEN,
  ]);
  expect(InAppBrowser.open).toHaveBeenCalledWith(
    'https://www.eia.gov/opendata/register.php',
  );
});

test('no network and a wrong key are different messages, each naming its key', async () => {
  await phone.launch();
  phone.setConnected(false);
  await verify(TOKEN, 'wrong');
  await see(/^The Tessie token could not be checked\. No network/);
  await see(/^The EIA key could not be checked\. No network/);
  phone.setConnected(true);
  await tap('Verify');
  await see(/^The EIA key was refused/);
  await gone(/No network/);
  expect(phone.keychain.size).toBe(0);
});

test('the store holds neither key, even after both are refused', async () => {
  await phone.connect({});
  Object.assign(phone.providers, { token: 'revoked', fuelKey: 'revoked' });
  phone.clock.time = daysAgo(-7);
  await syncNow();
  const state = screen.UNSAFE_getByType(Provider).props.store.getState();
  expect(state.sync).toMatchObject({
    outcome: 'unauthorized',
    fuelProblem: { kind: 'unauthorized' },
  });
  expect(JSON.stringify(state)).not.toMatch(/MARK/);
});

test('an account with no vehicles offers Retry', async () => {
  await phone.launch();
  await verify(TOKEN, FUEL_KEY);
  await see('No vehicles in this account');
  phone.providers.vehicles = [vehicle()];
  await tap('Retry');
  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Blue/);
});

test('a token for other vehicles returns to the picker; removing it leaves history readable', async () => {
  await phone.connect({ charges: [charge(daysAgo(1), 40)] });
  Object.assign(phone.providers, {
    token: 'other',
    vehicles: [numberedVehicle(2)],
  });
  await tap('Settings');
  await tap(/^Keys/);
  await verify('other');
  expect(
    await screen.findByLabelText(/^Blue.*not in this account/),
  ).toBeChecked();
  await tap('Save');
  await tap('Show Blue');
  await see(/Tessie no longer lists this vehicle/);

  await tap('Settings');
  await tap(/^Keys/);
  await tap('Remove Tessie token');
  await tap('Remove');
  await waitFor(() => expect(phone.keychain.size).toBe(1));
  await phone.launch();
  await see(/There is no Tessie token/);
  await see('$6.00');
});

test('sample data is labelled, survives a relaunch, and is easy to leave', async () => {
  await phone.launch();
  await tap('Try with sample data');
  await screen.findByLabelText(/^Sync now\. Last synced/);
  await phone.launch();
  await see('Sample data');
  await see(/^Charging cost/);
  await tap('Leave sample');
  await see('Try with sample data');
  expect([phone.keychain.size, phone.providers.requests]).toEqual([0, []]);
});

test('a database that cannot be opened gets an explanation', async () => {
  writeFileSync(
    join(phone.folder, 'ev-cost-tracker.sqlite'),
    'damaged '.repeat(200),
  );
  await phone.launch();
  expect(
    await see(/could not be opened\. It has been left as it is/),
  ).toBeOnTheScreen();
});
