import { screen } from '@testing-library/react-native';
import { AWAY, charge, daysAgo, metresFromHome } from '../support/records';
import { gone, see, setUpPhone, tab, tap, type } from '../support/testPhone';

const phone = setUpPhone();

const atHome = days =>
  charge(daysAgo(days), 40, { energy_used: 44, saved_location: 'Home' });

async function openSession(day, ...others) {
  phone.providers.electricity = [['CA', 2025, '32.54']];
  await phone.connect({ charges: [atHome(2), atHome(40), ...others] });
  await tab('Charges');
  await tap(day);
}

async function save(effect, button = 'Save rate') {
  await see(effect);
  await tap(button);
  await gone(effect);
}

test('a row shows wall energy, and an estimate names its price', async () => {
  await openSession(/Jun 28.*44\.0 kWh/s);
  expect(
    await see('40 kWh added × $0.3254/kWh, California’s average'),
  ).toBeOnTheScreen();
});

test('a price under half of the state’s is pointed out, unless it is free or has a fee, and the sheet shows the fee', async () => {
  await openSession(/Jun 28/);
  await tap('Set home rate');
  await see(/with delivery, fuel and taxes, at your top tier/);
  await type('Dollars per kWh', '0.16');
  await see(
    /^Blue, May 21, 2026 – Jun 28, 2026\. That is under half of California’s average/,
  );
  await tap('Free');
  await gone(/under half/);
  await type('Dollars per kWh', '0.1');
  await tap('Add a monthly fee');
  await type('Dollars per month', '$25,00 / month');
  await see(/\$58\.80 after/);
  expect(screen.queryByText(/under half/)).toBeNull();
  await save(/\$58\.80 after/);
  await see('$29.40');
  await see(/\+ \$25\.00 of the monthly fee$/);
});

test('a session opens the rate that prices it, and a new first day moves that rate', async () => {
  await openSession(/Jun 28/);
  await tap('Set home rate');
  await type('Dollars per kWh', '0.2');
  await save(/\$17\.60 after/);
  await see('$8.80');
  await tap('Set home rate');
  await type('Dollars per kWh', '0.3');
  await save(/\$26\.40 after/, 'Replace rate');
  await see('$13.20');
  await tap('Set home rate');
  await tap('From today');
  await save(/\$26\.04 after/, 'Replace rate');
  await see(/California’s average$/);
  await tap('Set home rate');
  await see('$0.30/kWh from Jun 30, 2026');
  expect(screen.queryByText('$0.30/kWh from the start')).toBeNull();
  expect(screen.getByLabelText('From the start')).toBeChecked();
});

test('Free keeps the windows, months go back to all year, and the sixth window says why it is the last', async () => {
  await openSession(/Jun 28/);
  await tap('Set home rate');
  await tap('Add a time window');
  await type('Window 1, From', '11pm');
  await tap('Only in some months');
  await tap('Jun');
  await tap('All year');
  await see('Only in some months');
  await tap('Free');
  expect(screen.getByLabelText('Window 1, From')).toHaveDisplayValue('11pm');
  for (let count = 2; count <= 6; count++) {
    await tap('Add a time window');
    await see(`Window ${count}`);
  }
  await see(/A rate has up to 6 windows/);
});

test('a hotel’s charger is not called home', async () => {
  await openSession(/Jun 29/, charge(daysAgo(1), 10, AWAY));
  expect(await see('Set a rate here')).toBeOnTheScreen();
});

test('giving a place its neighbour’s name shows the effect before it joins them', async () => {
  await openSession('Places', charge(daysAgo(1), 10, metresFromHome(90)));
  await tap(/^San Francisco, 1 session/);
  await tap('Name this place');
  await type('Name', 'Home');
  await tap('Save');
  await save('This becomes one place with Home.', 'Join places');
  expect(await see(/^3 sessions/)).toBeOnTheScreen();
});
