import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { sum } from 'd3-array';
import Papa from 'papaparse';
import { DAY } from '@/config/constants';
import { AWKWARD_NAME } from '../support/everyEdit';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import {
  AWAY,
  charge,
  drive,
  flatPrices,
  metresFromHome,
  vehicle,
} from '../support/records';

const ago = days => Date.now() - days * DAY;

const history = () => ({
  charges: [
    charge(ago(9), 40, { saved_location: 'Home' }),
    charge(ago(8), 31, { ...AWAY }),
    charge(ago(7), 32, { ...AWAY }),
    charge(ago(6), 10, { ...AWAY }),
    charge(ago(5), 20, { ...metresFromHome(900), is_fast_charger: true }),
  ],
  drives: [drive(ago(4), 300), drive(ago(3), 45000, { hours: 0.25 })],
});

async function fillIn(phone, opener, field, text) {
  await phone.tap(opener);
  await phone.type(field, text);
  await phone.tap('Save');
  await phone.page
    .getByRole('textbox', { name: field })
    .waitFor({ state: 'hidden' });
}

async function editCharges(phone) {
  await phone.tab('Charges');
  await phone.tap(/31\.0 kWh/);
  await fillIn(phone, 'Override cost', 'Cost in dollars', '12.34');
  await phone.tap('Close');
  await phone.tap(/32\.0 kWh/);
  await phone.tap('Leave out');
  await phone.tap('Leave it out');
  await phone.tap('Close');

  await phone.tap('Places', 'tab');
  await phone.tap(/^Home, 1 session/);
  await phone.tap('Set a rate');
  await phone.typeTwoPriceRate('0.40', {
    price: '0.10',
    from: '11pm',
    to: '7am',
  });
  await phone.see(/^Reprices 1 session/);
  await phone.tap('Save rate');
  await fillIn(phone, 'Name this place', 'Name', AWKWARD_NAME);
  await phone.tap('Back');
}

async function editSettings(phone) {
  await phone.tap('Settings');
  await fillIn(phone, /^Default electricity price/, 'Dollars per kWh', '0.21');
  await fillIn(phone, /^Fast-charging price/, 'Dollars per kWh', '0.45');
  await phone.tap(/^Comparison Set/);
  await fillIn(phone, /^SUV/, 'MPG', '22');
  await phone.tap('Back');
  await phone.tap(/^Fuel region/);
  await phone.tap(/^Texas/, 'radio');
  await phone.tap('Kilometers', 'radio');
  await phone.tap('Back');
  await phone.tab('Savings');
  await phone.tap(/^Against Midsize/);
  await phone.tap(/^Pickup truck, 20 MPG/, 'radio');
}

/** Each amount of money, energy and distance on the screen that shows `sign`. */
async function amountsOn(phone, sign) {
  await phone.see(sign);
  const texts = await phone.page
    .locator('[dir=auto]:not([aria-hidden=true] *)')
    .filter({ visible: true })
    .allTextContents();
  return texts.filter(text => /\$\d|\d (kWh|km|Wh)/.test(text));
}

async function readScreens(phone) {
  const screens = {};
  await phone.tab('Dashboard');
  await phone.see('Lifetime efficiency');
  screens.dashboard = await amountsOn(phone, /Pickup truck/);
  await phone.tab('Savings');
  screens.savings = await amountsOn(phone, /22 MPG/);
  await phone.tab('Drives');
  screens.drives = await amountsOn(phone, '482.8 km');
  await phone.tab('Charges');
  await phone.tap('Sessions', 'tab');
  screens.charges = await amountsOn(phone, '$12.34');
  await phone.tap('Places', 'tab');
  screens.places = await amountsOn(phone, /^2 sessions/);
  await phone.see(AWKWARD_NAME);
  return screens;
}

async function downloadFrom(phone, button) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(button),
  ]);
  return download.path();
}

export default [
  {
    name: 'every edit outlives deleting all data, restores with no keys or network, and outlasts a sync',
    async run({ phone, providers }) {
      providers.prices = flatPrices(3.5, Date.now());
      providers.vehicles = [vehicle(history())];
      await phone.verify(TOKEN, FUEL_KEY);
      await phone.chooseAllVehicles();
      await editCharges(phone);
      await editSettings(phone);
      const before = await readScreens(phone);

      const csv = await readFile(
        await downloadFrom(phone, 'Export charges'),
        'utf8',
      );
      const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
      assert.ok(csv.startsWith('\uFEFFvehicle,'));
      assert.equal(rows[0].place, `'${AWKWARD_NAME}`);
      assert.ok(
        before.dashboard.includes(
          `$${sum(rows, row => row.cost_usd).toFixed(2)}`,
        ),
      );

      await phone.tap('Settings');
      const backup = await downloadFrom(phone, /^Save a backup/);
      await phone.see(/^Last saved/);
      const bytes = await readFile(backup);
      assert.deepEqual(
        [TOKEN, FUEL_KEY].filter(key => bytes.includes(key)),
        [],
      );
      await phone.tap('Delete all data');
      await phone.tap('Delete everything');

      await phone.see('Try with sample data');
      await phone.context.setOffline(true);
      const [chooser] = await Promise.all([
        phone.page.waitForEvent('filechooser'),
        phone.tap('Restore a backup'),
      ]);
      await chooser.setFiles(backup);
      await phone.see('Blue: 1 drive, 4 charges');
      await phone.see(
        'Edits: 1 typed cost, 1 rate, 1 place name, 1 left-out or recounted record',
      );
      await phone.tap('Replace and restore');
      assert.deepEqual(await readScreens(phone), before);

      await phone.context.setOffline(false);
      providers.requests.length = 0;
      await phone.tap('Add token');
      await phone.verify(TOKEN, FUEL_KEY);
      await phone.tap(/^Sync now\. Last synced/);
      await phone.tap(/^Sync now\. Last synced/);
      assert.ok(
        providers.requests.some(({ path }) => path.endsWith('/charges')),
      );
      assert.deepEqual(await readScreens(phone), before);
      assert.deepEqual(phone.errors, []);
    },
  },
];
