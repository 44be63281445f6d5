import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lightTheme } from '@/config/theme';
import {
  AWAY,
  charge,
  daysAgo,
  drive,
  metresFromHome,
} from '../support/records';
import { gone, see, setUpPhone, tab, tap, type } from '../support/testPhone';

const phone = setUpPhone();

const atHome = (days, fields) =>
  charge(daysAgo(days), 40, {
    energy_used: 44,
    saved_location: 'Home',
    ...fields,
  });
const history = () => ({
  charges: [atHome(2), atHome(40, { cost: 5 })],
  drives: [drive(daysAgo(1), 300)],
});

async function openHome() {
  await tab('Charges');
  await tap('Places');
  await tap(/^Home, 2 sessions/);
  await see('Rates');
}

async function saveRate(price, effect, button = 'Save rate') {
  await type('Dollars per kWh', price);
  await see(effect);
  await tap(button);
  await gone(effect);
}

test('the Dashboard asks one question at a time, dearest first, until little is estimated', async () => {
  await phone.connect({
    charges: [
      atHome(1),
      charge(daysAgo(2), 30, { ...AWAY, saved_location: 'Work' }),
      charge(daysAgo(3), 8, { ...metresFromHome(900), is_fast_charger: true }),
    ],
    drives: [drive(daysAgo(4), 150)],
  });
  await see('What do you pay at Home?');
  expect(screen.getAllByText(/^What do you pay/)).toHaveLength(1);
  await tap('Set price');
  await type('Dollars per kWh', '15');
  await tap('Save rate');
  await see(/15 is too high\. Enter dollars per kWh from 0 to 2/);
  await saveRate('$0.31343', 'Reprices 1 session: $6.00 before, $13.79 after.');

  await see('What do you pay at Work?');
  await tap('Set price');
  await tap('Free');
  await see('Reprices 1 session: $4.50 before, $0.00 after.');
  await tap('Save rate');

  await see('What do you pay for fast charging?');
  await tap('Set price');
  await type('Dollars per kWh', '1,5');
  await tap('Save');
  await see('$25.79');
  await gone(/^What do you pay/);
  await tab('Savings');
  expect(await see('−$8.29')).toHaveStyle({ color: lightTheme.colors.error });
});

test('“Don’t ask” passes over one question for good, and a backup is suggested only after the last', async () => {
  const { charges, drives } = history();
  charges.push(
    charge(daysAgo(3), 30, { ...AWAY, saved_location: 'Work' }),
    charge(daysAgo(4), 20, { ...metresFromHome(900), saved_location: 'Gym' }),
  );
  await phone.connect({ charges, drives });
  await see('What do you pay at Home?');
  await tap('Don’t ask');
  await see('What do you pay at Work?');
  await phone.launch();
  await see('What do you pay at Work?');
  await tap('Set price');
  await saveRate('0.1', /^Reprices 1 session/);
  await see('What do you pay at Gym?');
  expect(screen.queryByText(/only on this phone/)).toBeNull();
  await tap('Don’t ask');
  await see('Your edits are only on this phone.');
});

test('a rate says what it replaces, a second one starts today, and removing one asks first', async () => {
  await phone.connect(history());
  await openHome();
  await tap('Set a rate');
  await type('Dollars per kWh', '0,10');
  await see(/It replaces \$5\.00 of Tessie’s own figures, on 1 session/);
  await saveRate('0,10', 'Reprices 2 sessions: $11.00 before, $8.80 after.');

  await tap('Add a rate');
  expect(await screen.findByLabelText('From today')).toBeChecked();
  await saveRate('0.2', 'No stored session changes.');
  await see('$0.20/kWh from Jun 30, 2026');

  await tap('Edit the rate from the start');
  await see('It takes the place of $0.10/kWh from the start.');
  await saveRate(
    '0.3',
    'Reprices 2 sessions: $8.80 before, $26.40 after.',
    'Replace rate',
  );

  await tap('Remove the rate from the start');
  await see(/Reprices 2 sessions: \$26\.40 before, \$11\.00 after/);
  await tap('Cancel');
  await see('$0.30/kWh from the start');
  await tap('Remove the rate from the start');
  await tap('Remove');
  await gone(/from the start/);
  await see('$0.20/kWh from Jun 30, 2026');
  await see('$11.00');
});

test('a rate is not saved before its effect is shown', async () => {
  await phone.connect(history());
  await openHome();
  await tap('Set a rate');
  const field = await screen.findByLabelText('Dollars per kWh');
  fireEvent.changeText(field, '0.1');
  fireEvent(screen.getByLabelText('Dollars per kWh'), 'submitEditing');
  await see(/^Reprices 2 sessions/);
  await tap('Cancel');
  await see(/^None yet/);
});

test("a session's sheet sets a time-of-use rate, and shows the split", async () => {
  await phone.connect({
    charges: [
      charge('2026-06-27T21:00-07:00', 36, { hours: 4, energy_used: 40 }),
    ],
  });
  await tab('Charges');
  await tap(/Jun 27.*San Francisco/s);
  await tap('Set home rate');
  await see('Rate at San Francisco');
  await tap('Add a time window');
  await type('Window 1, Dollars per kWh', '10¢');
  await type('Window 1, From', '11pm');
  await type('Window 1, To', '7');
  await type('Dollars per kWh', '0.40');
  await tap('Save rate');
  await see(/“7” could mean 7 AM or 7 PM/);
  await type('Window 1, To', '7:00 AM');
  await see(/That is 11:00 PM to 7:00 AM/);
  await tap('Weekdays');
  await see(/\$16\.00 after/);
  await tap('Weekends');
  await tap('Only in some months');
  await tap('Jun');
  await saveRate('0.40', 'Reprices 1 session: $5.40 before, $10.00 after.');
  await see(
    '20 kWh × $0.40/kWh + 20 kWh × $0.10/kWh, charging losses included',
  );
});

test('without wall energy, the sheet claims no charging losses', async () => {
  await phone.connect({ charges: [atHome(1, { energy_used: null })] });
  await tap('Set price');
  await saveRate('0.1', /^Reprices 1 session/);
  await tab('Charges');
  await tap(/Jun 29/);
  expect(await see('40 kWh × $0.10/kWh')).toBeOnTheScreen();
});

test('places add up to the card, Superchargers fold, and a name shows on rows', async () => {
  const billed = (days, metres, cost) =>
    charge(daysAgo(days), 20, {
      ...metresFromHome(metres),
      is_supercharger: true,
      cost,
    });
  const { charges } = history();
  await phone.connect({
    charges: [...charges, billed(3, 900, 7), billed(4, 5000, 8)],
  });
  await see('$26.00');
  await tap('Settings');
  await tap(/^Places and rates/);
  await see('All places');
  await see('$26.00');
  const rows = () =>
    screen
      .getAllByLabelText(/ kWh.*\/kWh$/s)
      .map(row => row.props.accessibilityLabel);
  expect(rows()).toEqual([
    '2 Superchargers, 2 sessions · 40.0 kWh, $15.00, $0.375/kWh',
    'Home, 2 sessions · 88.0 kWh\n$6.00 estimated, $11.00, $0.125/kWh',
  ]);
  await tap(/^2 Superchargers/);
  await waitFor(() => expect(rows()).toHaveLength(4));

  await tap(/^Home, 2 sessions/);
  await see('1 session · 44.0 kWh');
  await see('$6.00 estimated at $0.15/kWh.');
  await tap('Name this place');
  await type('Name', '  The\u200B garage ');
  await tap('Save');
  await see('The garage');
  await tap('Back');
  await tap('Sessions');
  expect(await screen.findByLabelText(/Jun 28.*The garage/s)).toBeOnTheScreen();
});

test('what is estimated opens as a list, whose receipts are typed one after another', async () => {
  await phone.connect({
    charges: [atHome(1), atHome(2, { cost: 1 }), atHome(3), atHome(4)],
  });
  await tap(/more$/);
  await tap('$18.00 estimated at $0.15/kWh.');
  await see(/^Estimated only/);
  expect(screen.queryByLabelText(/Jun 28/)).toBeNull();
  await tap(/Jun 29/);
  await type('Cost in dollars', '2');
  await tap('Save and next');
  await see(/^Home · Jun 27, 2026/);
  await tap('Skip');
  await see(/^Home · Jun 26, 2026/);
  await type('Cost in dollars', '4');
  await tap('Save and next');
  await gone('Type a receipt');
  await tap('Show all');
  expect(await see('$13.00')).toBeOnTheScreen();
});
