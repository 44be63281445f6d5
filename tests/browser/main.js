import { after, beforeEach, test } from 'node:test';
import { launchChromium } from '../../scripts/chromium.mjs';
import { servePreview } from '../../scripts/preview.mjs';
import { openPhone } from '../support/browser';
import { startProviders } from '../support/providerServer';
import backup from './backup';
import counting from './counting';
import journeys from './journeys';
import places from './places';
import privacy from './privacy';
import routes from './routes';
import savings from './savings';
import shell from './shell';
import sync from './sync';

const JOURNEYS = [
  journeys,
  places,
  savings,
  counting,
  routes,
  shell,
  sync,
  backup,
  privacy,
].flat();

// The zone that the pages are opened in.
process.env.TZ = 'America/Los_Angeles';

const providers = await startProviders();
const preview = await servePreview({ port: 0, origins: providers.origins });
const browser = await launchChromium();

beforeEach(() => providers.reset());

after(async () => {
  await browser.close();
  await preview.close();
  providers.close();
});

for (const { name, pageOptions, run } of JOURNEYS) {
  test(name, async () => {
    const phone = await openPhone(browser, preview.url, pageOptions);
    await run({ phone, providers, url: preview.url }).finally(() =>
      phone.context.close(),
    );
  });
}
