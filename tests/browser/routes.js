import assert from 'node:assert/strict';
import { DAY, HOUR } from '@/config/constants';
import {
  AWAY,
  charge,
  drive,
  metresFromHome,
  vehicle,
} from '../support/records';
import { connect, SMALL_PHONE } from './setUp';

const isInView = control =>
  control.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(
      document.elementFromPoint(x + width / 2, y + height / 2),
    );
  });

export default [
  {
    name: 'a drive opens in view, wherever Routes was left',
    pageOptions: SMALL_PHONE,
    async run({ phone }) {
      const buttons = name =>
        phone.page.getByRole('button', { name }).filter({ visible: true });
      await phone.trySample();
      for (const visit of ['first', 'second']) {
        await phone.tab('Drives');
        const row = buttons(/Wh\/mi/).nth(3);
        const name = await row.getAttribute('aria-label');
        await row.click();
        await phone.see('Show the whole day');
        assert.ok(
          await isInView(buttons(name)),
          `hidden on the ${visit} visit`,
        );

        await phone.tap('Show all charging dots');
        await buttons(/ · latest /)
          .last()
          .scrollIntoViewIfNeeded();
      }
      assert.deepEqual(phone.errors, []);
    },
  },
  {
    name: "the busiest dot's badge is on top, and the tip buttons stay put after a tip",
    async run({ phone }) {
      await phone.trySample();
      await phone.tab('Routes');
      await phone.tap('Show all charging dots');
      const dots = phone.page.getByRole('button', { name: /^Charging dot/ });
      assert.ok(await isInView(dots.first()));

      await phone.tap('Settings');
      await phone.tap('Support the app');
      const tier = phone.page.getByRole('button', { name: 'Tip $2.99' });
      // This waits for the sheet to stop sliding.
      await tier.hover();
      const before = await tier.boundingBox();
      await tier.click();
      await phone.see('Thank you for your support!');
      assert.deepEqual(await tier.boundingBox(), before);
    },
  },
  {
    name: 'a dot beside a busier one opens itself, on a near miss or a double tap too',
    async run(world) {
      const { phone } = world;
      const { page } = phone;
      const cafe = { ...metresFromHome(0, 4500), saved_location: 'Cafe' };
      await connect(world, [
        vehicle({
          charges: [{}, {}, AWAY, cafe].map((where, index) =>
            charge(Date.now() - (index + 1) * DAY, 10 + index, where),
          ),
        }),
      ]);
      await phone.tab('Routes');
      const { x, y, width, height } = await page
        .getByLabel('Charging dot, Cafe, 1 session')
        .boundingBox();
      for (const [miss, taps] of [
        [0, 1],
        [16, 1],
        [0, 2],
      ]) {
        await page.mouse.click(x + width / 2 + miss, y + height / 2, {
          clickCount: taps,
          delay: 40,
        });
        await phone.see(/13\.0\skWh/);
        await phone.tap('Close');
      }
      assert.deepEqual(phone.errors, []);
    },
  },
  {
    name: 'on a small phone failed paths offer Retry in view, and offline the map keeps its room',
    pageOptions: SMALL_PHONE,
    async run(world) {
      const { phone, providers } = world;
      const { page } = phone;
      const morning = new Date(Date.now() - 2 * DAY).setHours(6);
      await connect(world, [
        vehicle({
          drives: [0, 1, 2, 3, 4].map(hours =>
            drive(morning + hours * HOUR, 10),
          ),
        }),
      ]);
      providers.intercept = ({ path }) => path.endsWith('/path') && 400;
      await phone.tab('Routes');
      const retry = page.getByRole('button', { name: 'Retry' });
      assert.ok(await isInView(retry));
      providers.intercept = () => null;
      await phone.press(retry);
      await retry.waitFor({ state: 'detached' });

      await phone.context.setOffline(true);
      await phone.see(/^Offline, /);
      assert.ok((await page.locator('.map').boundingBox()).height >= 180);
      assert.ok(await isInView(page.getByLabel(/^Pick a day/)));
    },
  },
];
