import assert from 'node:assert/strict';
import { DAY } from '@/config/constants';
import { lastDays } from '@/engine/periods';
import { monthName } from '@/utils/wording/format';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import {
  charge,
  drive,
  flatPrices,
  numberedVehicle,
  vehicle,
} from '../support/records';
import tour from './tour';

/** Runs in the page: controls that are too small or unnamed, and text that is cut off. */
function layoutFaults() {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  const controls = shown(
    '[role=button], [role=radio], [role=checkbox], [role=tab], button',
  );
  const nameOf = element => element.ariaLabel ?? element.textContent;
  return [
    ...controls
      // The map itself takes a tap that misses a dot.
      .filter(control => !control.closest('.marker'))
      .filter(
        control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map(control => `small: ${nameOf(control)}`),
    ...controls
      .filter(control => !/\w/.test(nameOf(control)))
      .map(control => `unnamed: ${control.outerHTML}`),
    ...shown('[dir=auto]')
      .filter(
        text =>
          text.scrollWidth > text.clientWidth + 1 &&
          text.clientWidth > 0 &&
          /\w/.test(text.textContent),
      )
      .map(text => `cut off: ${text.textContent}`),
  ];
}

const sampleTour = (name, pageOptions) => ({
  name: `sample data: every screen, ${name}, with no console error or layout fault`,
  pageOptions,
  async run({ phone, providers }) {
    const faults = new Set();
    await phone.trySample();
    await phone.page.reload();
    await phone.see(/^Savings against Midsize sedan/);
    await tour(phone, {
      hasHistory: true,
      look: async () =>
        (await phone.page.evaluate(layoutFaults)).forEach(fault =>
          faults.add(fault),
        ),
    });
    assert.deepEqual(
      [[...faults], phone.errors, providers.requests],
      [[], [], []],
    );
  },
});

export default [
  {
    name: 'keys in, vehicles picked, cost and savings on screen, and again after a reload offline',
    async run({ phone, providers }) {
      const yesterday = Date.now() - DAY;
      providers.prices = flatPrices(3.5, Date.now());
      providers.vehicles = [
        vehicle({
          drives: [drive(yesterday, 300), drive(yesterday - 200 * DAY, 5)],
          charges: [charge(yesterday - DAY, 40)],
        }),
        numberedVehicle(2, { charges: [charge(yesterday, 80)] }),
      ];
      await phone.verify(`Bearer ${TOKEN} `, FUEL_KEY);
      await phone.chooseAllVehicles();
      await phone.see('$26.81');

      providers.intercept = () => 'reset';
      await phone.page.reload();
      await phone.see(/^Offline, last synced at/);
      await phone.see('$26.81');
      await phone.page
        .getByTestId('vehicle-pager')
        .evaluate(pager => pager.scrollBy(pager.clientWidth, 0));
      await phone.page.getByLabel('Car 2, shown').waitFor();
      await phone.tab('Savings');
      await phone.tap('Show Blue');
      const chart = phone.page.getByRole('slider', { name: /^EV cost/ });
      await chart.locator('canvas').waitFor();
      await chart.click({ position: { x: 60, y: 60 } });
      await phone.see(monthName(lastDays(91, Date.now()).from));
      assert.equal(
        await phone.page
          .getByLabel(/^SUV, 30 MPG, gas cost \$35/)
          .getAttribute('aria-label'),
        'SUV, 30 MPG, gas cost $35.00, savings $29.00',
      );
    },
  },
  sampleTour('light', { colorScheme: 'light' }),
  sampleTour('dark at 320 pt', {
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  }),
  {
    name: 'an account with no history: every screen, with no console error',
    async run({ phone, providers }) {
      providers.vehicles = [vehicle({ last_state: undefined })];
      await phone.verify(TOKEN, FUEL_KEY);
      await phone.chooseAllVehicles();
      await tour(phone, { hasHistory: false });
      assert.deepEqual(phone.errors, []);
    },
  },
];
