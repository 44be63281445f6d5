import assert from 'node:assert/strict';
import { DAY, HOUR } from '@/config/constants';
import { importedAgain } from '../counting/histories';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { charge, drive, flatPrices, vehicle } from '../support/records';

async function connect({ phone, providers }, history) {
  providers.prices = flatPrices(3.5, Date.now());
  providers.vehicles = [vehicle(history)];
  await phone.verify(TOKEN, FUEL_KEY);
  await phone.chooseAllVehicles();
}

async function openList(phone) {
  await phone.tab('Savings');
  await phone.tap(/^How this was worked out/);
  await phone.tap('See what is not counted');
}

const doubleTap = (phone, name) =>
  phone.page.getByRole('button', { name, exact: true }).first().dblclick();

export default [
  {
    name: 'double taps leave out one session and count it again, each only when confirmed',
    async run(world) {
      const { phone } = world;
      await connect(world, {
        charges: [40, 10].map((kwh, index) =>
          charge(Date.now() - (2 + index) * DAY, kwh),
        ),
        drives: [drive(Date.now() - 5 * DAY, 45000)],
      });
      await phone.tab('Charges');
      await phone.tap(/40\.0 kWh/);
      await doubleTap(phone, 'Leave out');
      await phone.see('Leave out this session?');
      await doubleTap(phone, 'Leave it out');
      await phone.see(/^You left out the session/);
      await phone.tap('Close');

      await openList(phone);
      await doubleTap(phone, 'Count it');
      await phone.see('Count this 40.0 kWh session?');
      await doubleTap(phone, 'Yes, count it');
      await phone.page
        .getByText('40.0 kWh session', { exact: true })
        .waitFor({ state: 'detached' });
      await phone.see('Impossible for a car');
      assert.deepEqual(phone.errors, []);
    },
  },
  {
    name: 'the list of a repeated import scrolls to its end',
    async run(world) {
      const { phone } = world;
      const drives = Array.from({ length: 320 }, (_, index) =>
        drive(Date.now() - DAY - index * 6 * HOUR, index + 1),
      );
      const again = importedAgain({ drives, charges: [] });
      await connect(world, { drives: [...drives, ...again.drives] });
      await openList(phone);
      const list = phone.page.getByTestId('grouped-list').last();
      const last = phone.page.getByText('320.0 mi drive');
      for (let scrolls = 0; !(await last.isVisible()); scrolls++) {
        assert.ok(scrolls < 500, 'The list stopped short.');
        await phone.page.waitForTimeout(50);
        await list.evaluate(element => element.scrollBy(0, 2000));
      }
      await phone.see('That is all in this period.');
    },
  },
];
