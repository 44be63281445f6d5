import assert from 'node:assert/strict';
import Big from 'big.js';

/** Runs in the page: the figures of every row of the weekly table, scrolling to its end. */
async function readWholeTable() {
  const rowsDrawn = () => document.querySelectorAll('[aria-label^="Week of"]');
  let list = rowsDrawn()[0];
  while (getComputedStyle(list).overflowY !== 'auto') {
    list = list.parentElement;
  }
  const rows = new Map();
  for (let unchanged = 0; unchanged < 20; unchanged++) {
    const [count, top] = [rows.size, list.scrollTop];
    for (const row of rowsDrawn()) {
      const [week, ...figures] = [...row.children].map(
        cell => cell.textContent,
      );
      rows.set(week, figures);
    }
    [...rowsDrawn()].at(-1).scrollIntoView();
    if (rows.size > count || list.scrollTop !== top) {
      unchanged = 0;
    }
    await new Promise(resolve => setTimeout(resolve, 100));
  }
  return [...rows.values()];
}

const number = text => text.replace(/[$,]/g, '');

export default [
  {
    name: 'three years of the weekly table, scrolled to the end, give each gas cost to the cent',
    async run({ phone }) {
      const { page } = phone;
      await phone.trySample();
      await phone.tab('Savings');
      await page.getByLabel('Forever').filter({ visible: true }).last().click();
      await phone.see('Savings, all time');
      await phone.tap(/^How this was worked out/);
      await phone.see('Miles × pump price');
      const text = await page.locator('body').innerText();
      const cars = [...text.matchAll(/(\$[\d,.]+)\s+÷ ([\d.]+) MPG/g)];

      await phone.tap('See it week by week');
      await phone.see('Regular, per gallon');
      const rows = await page.evaluate(readWholeTable);
      const total = rows.reduce(
        (sum, [miles, price]) =>
          sum.plus(Big(number(miles)).times(number(price))),
        Big(0),
      );
      assert.ok(cars.length === 5 && rows.length > 150);
      assert.deepEqual(
        cars.map(([, , mpg]) => total.div(mpg).toFixed(2)),
        cars.map(([, gas]) => number(gas)),
      );
      assert.deepEqual(phone.errors, []);
    },
  },
];
