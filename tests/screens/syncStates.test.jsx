import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { DAY, HOUR, MINUTE } from '@/config/constants';
import { systemClock } from '@/services/phone/clock';
import { announceAppState } from '../support/appState';
import { charge, daysAgo, drive } from '../support/records';
import {
  gone,
  see,
  setUpPhone,
  syncEnds,
  syncNow,
  tab,
  tap,
  type,
} from '../support/testPhone';

const phone = setUpPhone();

const history = () => ({
  charges: [charge(daysAgo(2), 40)],
  drives: [drive(daysAgo(1), 300)],
});
const addCharge = () =>
  phone.car.charges.push(
    charge(daysAgo(1) + phone.car.charges.length * 3 * HOUR, 40),
  );

async function seeOnEveryTab(text) {
  for (const name of ['Savings', 'Routes', 'Drives', 'Charges', 'Dashboard']) {
    await tab(name);
    expect(await see(text)).toBeOnTheScreen();
  }
}

test('every tab draws from SQLite while no request answers', async () => {
  await phone.connect(history());
  phone.providers.intercept = () => 'hang';
  await phone.launch();
  await see('$6.00');
  for (const [name, text] of [
    ['Savings', '$35.00'],
    ['Routes', '300.0 mi in 1 drive'],
    ['Drives', '250 Wh/mi'],
    ['Charges', 'estimated'],
  ]) {
    await tab(name);
    await see(text);
  }
  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
});

test('the period moves on with the days, even offline', async () => {
  await phone.connect(history());
  await see('$6.00');
  phone.setConnected(false);
  phone.clock.time += 100 * DAY;
  await syncNow();
  expect(await see(/^Jul 10, 2026 – Oct 8, 2026/)).toBeOnTheScreen();
  await gone('$6.00');
});

test('a refused token shows on every tab and links to Keys', async () => {
  await phone.connect(history());
  phone.providers.token = 'lapsed';
  await syncNow();
  await seeOnEveryTab('Token invalid or subscription inactive');
  await see('$6.00');
  await tap('Keys');
  await see('Verify');
});

test('a refused fuel key prompts on every tab, with dashes for gas', async () => {
  await phone.connect(history());
  phone.providers.fuelKey = 'revoked';
  phone.clock.time += 7 * DAY;
  await syncNow();
  await seeOnEveryTab(/The EIA refused your fuel key/);
  await tab('Savings');
  await screen.findByLabelText('SUV, 30 MPG, gas cost —, savings —');
});

test('a server error offers Retry', async () => {
  await phone.connect(history());
  phone.providers.intercept = () => 500;
  await syncNow();
  await see('Sync failed. Tessie answered with error 500.');
  phone.providers.intercept = () => null;
  addCharge();
  await tap('Retry');
  expect(await see('$12.00')).toBeOnTheScreen();
  await gone(/Sync failed/);
});

test('a 429 says that it is being waited out', async () => {
  phone.clock.sleep = systemClock.sleep;
  await phone.connect(history());
  phone.providers.intercept = () => 429;
  await tap(/^Sync now/);
  expect(
    await see('Tessie is limiting requests. Trying again at 8:00 AM.'),
  ).toBeOnTheScreen();
});

test('re-reading history shows how far back it has come', async () => {
  await phone.connect(history());
  phone.providers.intercept = ({ query }) =>
    query.from * 1000 < daysAgo(100) && 'hang';
  await tap('Settings');
  await tap(/^Re-read all history/);
  expect(await see('Loading history, back to March 2026')).toBeOnTheScreen();
});

test('a pull, the network coming back, and a return after minutes each start a sync', async () => {
  await phone.connect(history());
  addCharge();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await see('$12.00');

  await syncEnds();
  addCharge();
  phone.setConnected(false);
  await see(/^Offline/);
  phone.setConnected(true);
  await see('$18.00');

  const returnAfter = minutes => {
    announceAppState('background');
    phone.clock.time += minutes * MINUTE;
    announceAppState('active');
  };
  await syncEnds();
  addCharge();
  returnAfter(1);
  expect(screen.queryByText('Syncing…')).toBeNull();
  returnAfter(5);
  await see('$24.00');
});

test('an edited session that was merged is flagged until it is confirmed', async () => {
  const [first, second] = [
    charge(daysAgo(2), 10),
    charge(daysAgo(2) + 2 * HOUR, 15),
  ];
  await phone.connect({ charges: [first, second] });
  await tab('Charges');
  await tap(/15\.0 kWh/);
  await tap('Override cost');
  await type('Cost in dollars', '9');
  await tap('Save');
  await see('As you typed it');
  await tap('Close');
  phone.car.charges = [charge(daysAgo(2), 25, { id: first.id, hours: 4 })];
  await syncNow();

  await seeOnEveryTab(/1 session to check/);
  await tap('Review');
  await see('You typed $9.00 for Jun 28, 2026, 10:00 AM.');
  await tap(/^Confirm \$/);
  await gone(/session to check|You typed/);
});
