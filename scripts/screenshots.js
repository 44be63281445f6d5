import { openPhone } from '../tests/support/browser';
import { launchChromium } from './chromium.mjs';
import { servePreview } from './preview.mjs';

const SETTLE_MS = 800;

const preview = await servePreview({ port: 0 });
const browser = await launchChromium();

async function inSample(colorScheme, visit) {
  const phone = await openPhone(browser, preview.url, {
    colorScheme,
    deviceScaleFactor: 1.5,
  });
  await phone.trySample();
  await visit(phone, async name => {
    await phone.page.mouse.move(0, 0);
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.screenshot({ path: `docs/screenshots/${name}.png` });
  });
  await phone.context.close();
}

await inSample('light', async (phone, shoot) => {
  await phone.tap('1Y');
  await shoot('dashboard');
  await phone.tap('3M');
  await phone.tap('Show Sample 3');
  await shoot('question');
  await phone.tap('Set price');
  await phone.typeTwoPriceRate('0.31343', {
    price: '0.12',
    from: '9am',
    to: '2pm',
  });
  await shoot('rate');
  await phone.tap('Save rate');
  await phone.tab('Charges');
  await phone.tap('Places', 'tab');
  await phone.tap(/^Home, /);
  await shoot('place');
  await phone.tap('Choose dates');
  await shoot('dates');
});

await inSample('dark', async (phone, shoot) => {
  await phone.tap('1Y');
  await phone.tab('Savings');
  await shoot('savings');
  await phone.tab('Charges');
  await shoot('charges');
  await phone.tap('Places', 'tab');
  await phone.tap(/Superchargers/);
  await shoot('places');
});

await browser.close();
await preview.close();
