import assert from 'node:assert/strict';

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
    pageOptions: { viewport: { width: 320, height: 568 } },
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
];
