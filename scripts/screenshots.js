import { openPhone } from '../tests/support/browser';
import { launchChromium } from './chromium.mjs';
import { servePreview } from './preview.mjs';

const SETTLE_MS = 800;

const SHOTS = [
  {
    name: 'dashboard',
    colorScheme: 'light',
    open: phone => phone.tap('Keep it'),
  },
  {
    name: 'savings',
    colorScheme: 'light',
    async open(phone) {
      await phone.tab('Savings');
      await phone.page
        .getByText('The same driving on gas')
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  {
    name: 'cost-chart',
    colorScheme: 'dark',
    open: phone => phone.tab('Savings'),
  },
  { name: 'charges', colorScheme: 'dark', open: phone => phone.tab('Charges') },
];

const preview = await servePreview({ port: 0 });
const browser = await launchChromium();
for (const { name, colorScheme, open } of SHOTS) {
  const phone = await openPhone(browser, preview.url, {
    colorScheme,
    deviceScaleFactor: 1.5,
  });
  await phone.trySample();
  await phone.tap('1Y');
  await open(phone);
  await phone.page.mouse.move(0, 0);
  await phone.page.waitForTimeout(SETTLE_MS);
  await phone.page.screenshot({ path: `docs/screenshots/${name}.png` });
  await phone.context.close();
}
await browser.close();
await preview.close();
