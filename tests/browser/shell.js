import assert from 'node:assert/strict';
import { DAY, HOUR } from '@/config/constants';
import { DOUBLE_TAP_MS } from '@/components/common/singleTap';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { charge, drive, numberedVehicle, stateOf } from '../support/records';
import { connect, SMALL_PHONE } from './setUp';

const LIST_END = 'That is all in this period.';

/** Scrolls as steadily as a thumb, and gives up where the list stands still for good. */
async function scrollToEnd(page) {
  const list = page.getByTestId('grouped-list').filter({ visible: true });
  const end = list.last().getByText(LIST_END);
  await list.last().hover();
  for (let still = 0, top = -1; still < 200;) {
    await page.mouse.wheel(0, 500);
    const now = await list.last().evaluate(element => element.scrollTop);
    still = now === top ? still + 1 : 0;
    top = now;
    if (still > 5 && (await end.count()) > 0) {
      return;
    }
    await page.waitForTimeout(50);
  }
  assert.fail('The list stopped short of its end.');
}

async function assertInView(locator, { page }) {
  const { x, y, width, height } = await locator.boundingBox();
  const uncovered = await locator.evaluate(
    (element, point) => element.contains(document.elementFromPoint(...point)),
    [x + width / 2, y + height / 2],
  );
  assert.ok(uncovered && y + height <= page.viewportSize().height);
}

/** Two taps on one spot, 150 ms apart by their own stamps, however slow the machine is. */
async function doubleTap({ page, context }, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const devtools = await context.newCDPSession(page);
  const start = Date.now();
  for (const delay of [0, 150]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await devtools.send('Input.dispatchMouseEvent', {
        type,
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
        timestamp: (start + delay) / 1000,
      });
    }
    await page.waitForTimeout(DOUBLE_TAP_MS);
  }
}

export default [
  {
    name: 'Drives and Charges scroll to their oldest record',
    async run(world) {
      const { phone } = world;
      const history = { drives: [], charges: [] };
      for (let day = 1; day <= 160; day++) {
        const start = Date.now() - day * DAY;
        const isOldest = day === 160;
        history.drives.push(
          drive(start, isOldest ? 77.7 : 10),
          drive(start + HOUR, 10),
        );
        history.charges.push(charge(start + 3 * HOUR, isOldest ? 66.6 : 10));
      }
      await connect(world, [numberedVehicle(1, history)]);
      await phone.tap('Forever');
      for (const [tab, oldest] of [
        ['Drives', /77\.7\smi/],
        ['Charges', /66\.6\skWh/],
      ]) {
        await phone.tab(tab);
        await phone.see(/10\.0\s(mi|kWh)/);
        await scrollToEnd(phone.page);
        await assertInView(phone.page.getByText(oldest), phone);
      }
    },
  },
  {
    name: 'the second half of a double tap does nothing, except on an arrow',
    pageOptions: SMALL_PHONE,
    async run(world) {
      const { phone } = world;
      const button = name => phone.page.getByRole('button', { name }).last();
      await connect(world, [numberedVehicle(1)]);

      // The sheet covers the button, with its backdrop or a control of its own.
      await doubleTap(phone, button('Choose dates'));
      await phone.see('Tap a first and a last day');
      const month = phone.page.getByRole('heading', { name: /\d{4}$/ });
      const year = async () => Number((await month.textContent()).slice(-4));
      const thisYear = await year();
      await doubleTap(phone, button('Earlier year'));
      assert.equal(await year(), thisYear - 2);

      // The tab bar lies under this button.
      await phone.tap(/ 12, \d{4}$/);
      await doubleTap(phone, button(/^Show \w+ 12/));
      await assertInView(phone.page.getByText(/^Charging cost, /), phone);

      await phone.tap('Settings');
      await doubleTap(phone, button('Delete all data'));
      await assertInView(button('Delete everything'), phone);
    },
  },
  {
    name: 'on a small phone the vehicle limit, the period switch and like names are all in view',
    pageOptions: SMALL_PHONE,
    async run({ phone, providers }) {
      const { page } = phone;
      const names = [
        'Blue',
        'Blue',
        'The Hendersons’ company car, north',
        'The Hendersons’ company car, south',
      ];
      providers.vehicles = [1, 2, 3, 4, 5, 6, 7, 8].map(number =>
        numberedVehicle(number, {
          last_state: stateOf({ name: names[number - 1] ?? `Car ${number}` }),
        }),
      );
      await phone.verify(TOKEN, FUEL_KEY);
      await phone.see('Choose vehicles');
      for (const box of (await page.getByRole('checkbox').all()).slice(0, 6)) {
        await phone.press(box);
      }
      await assertInView(page.getByText('Up to 5 vehicles'), phone);
      await phone.tap('Save');
      await phone.synced();
      for (const name of ['Blue 000001', 'Blue 000002', /north$/, /south$/]) {
        await phone.see(name);
      }

      Object.assign(providers, { token: 'revoked', fuelKey: 'revoked' });
      await phone.tap(/^Sync now/);
      await phone.see('Token invalid or subscription inactive');
      await assertInView(page.getByRole('button', { name: 'Forever' }), phone);
    },
  },
  {
    name: 'each refused submit brings the first refusal into view, and Return moves on',
    pageOptions: SMALL_PHONE,
    async run({ phone }) {
      const { page } = phone;
      async function refused(button) {
        await phone.tap(button);
        const first = page.getByRole('alert').first();
        await page.waitForFunction(
          element => {
            const { left, top, bottom } = element.getBoundingClientRect();
            return [top + 1, bottom - 1].every(y =>
              element.contains(document.elementFromPoint(left + 1, y)),
            );
          },
          await first.elementHandle(),
        );
      }
      await refused('Verify');
      await phone.type('Tessie token', 'wrong');
      await refused('Verify');

      await phone.trySample();
      await phone.tap('Show Sample 3');
      await phone.tap('Set price');
      await phone.tap('Add a time window');
      await phone.tap('Add a time window');
      await refused('Save rate');
      await refused('Save rate');
      await phone.type('Dollars per kWh', '0.3');
      for (const text of ['0.1', '11pm', '6am', '0.2', '1pm', '2pm']) {
        await page.keyboard.press('Enter');
        await page.keyboard.type(text);
      }
      await page.getByRole('alert').first().waitFor({ state: 'detached' });
      await phone.tapFirst('Only in some months');
      await refused('Save rate');
    },
  },
  {
    name: 'a dialog that is taller than the screen keeps its buttons in view',
    pageOptions: { viewport: { width: 320, height: 240 } },
    async run(world) {
      const { phone } = world;
      await connect(world, [numberedVehicle(1)]);
      await phone.tap('Settings');
      await phone.tap('Delete all data');
      for (const name of ['Cancel', 'Delete everything']) {
        await assertInView(phone.page.getByRole('button', { name }), phone);
      }
    },
  },
  {
    name: 'an arrow leads to the years that do not fit',
    pageOptions: SMALL_PHONE,
    async run(world) {
      const { phone } = world;
      const start = Date.now() - 1500 * DAY;
      await connect(world, [
        numberedVehicle(1, { drives: [drive(start, 10)] }),
      ]);
      await phone.tap('Choose dates');
      const arrow = phone.page.getByLabel('More dates to the right');
      do {
        await phone.press(arrow);
      } while (await arrow.isVisible());
      const name = String(new Date(start).getFullYear());
      await assertInView(phone.page.getByRole('button', { name }), phone);
    },
  },
];
