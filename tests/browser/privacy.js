import assert from 'node:assert/strict';
import { DAY } from '@/config/constants';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { charge, drive, flatPrices, vehicle, VIN } from '../support/records';
import tour from './tour';

/** Runs in a page of the same origin: all that the browser has stored, as text. */
async function storedText() {
  const textOf = async handle =>
    handle.kind === 'file'
      ? (await handle.getFile()).text()
      : (
          await Promise.all(
            (await Array.fromAsync(handle.values())).map(textOf),
          )
        ).join();
  return (
    JSON.stringify(localStorage) +
    document.cookie +
    (await textOf(await navigator.storage.getDirectory()))
  );
}

async function readStorage(phone, url) {
  // The app must let go of its database before the file can be read.
  await phone.page.goto(
    await phone.page
      .locator('link[rel=stylesheet]')
      .first()
      .evaluate(link => link.href),
  );
  const stored = await phone.page.evaluate(storedText);
  const keychain = await phone.page.evaluate(() =>
    Object.values(sessionStorage).sort(),
  );
  await phone.page.goto(url);
  return { stored, keychain };
}

async function failInEveryWay(phone, providers, shown) {
  for (const [reply, message] of [
    [401, 'Token invalid or subscription inactive'],
    [500, /answered with error 500/],
    ['html', /could not be read/],
    ['reset', /^Offline/],
  ]) {
    providers.intercept = () => reply;
    await phone.tap(/^Sync now/);
    await phone.see(message);
    shown.push(await phone.page.content());
    await phone.synced();
  }
  providers.intercept = () => null;
}

export default {
  name: 'only the providers are contacted, only by GET, and each key goes to its own alone',
  async run({ phone, providers, url }) {
    const ago = days => Date.now() - days * DAY;
    const shown = [];
    // Prices that are out of date make every sync ask the EIA too.
    providers.prices = flatPrices(3.5, ago(30));
    providers.vehicles = [
      vehicle({
        drives: [drive(ago(1), 30)],
        charges: [charge(ago(2), 40), charge(ago(3), 40)],
      }),
    ];

    await phone.verify(`${TOKEN}x`, `${FUEL_KEY}x`);
    await phone.see(/The EIA key was refused/);
    shown.push(await phone.page.innerText('body'));
    await phone.verify(TOKEN, FUEL_KEY);
    await phone.chooseAllVehicles();
    await tour(phone, {
      hasHistory: true,
      look: async () => shown.push(await phone.page.content()),
    });
    await failInEveryWay(phone, providers, shown);

    const before = await readStorage(phone, url);
    assert.deepEqual(before.keychain, [FUEL_KEY, TOKEN]);
    assert.ok(before.stored.includes(VIN));
    assert.ok(
      ![before.stored, ...shown, ...phone.consoleLines, ...phone.errors]
        .join()
        .includes('MARK'),
    );

    await phone.tap('Settings');
    await phone.tap('Delete all data');
    await phone.tap('Delete everything');
    await phone.see('Try with sample data');
    const erased = await readStorage(phone, url);
    assert.deepEqual(
      [erased.keychain, erased.stored.includes(VIN)],
      [[], false],
    );

    const keyFor = {
      [new URL(url).origin]: [],
      [providers.origins.tessie]: [TOKEN],
      [providers.origins.eia]: [FUEL_KEY],
    };
    for (const request of phone.requests) {
      const sent = JSON.stringify([
        request.url(),
        request.headers(),
        request.postData(),
      ]);
      assert.equal(request.method(), 'GET');
      assert.deepEqual(
        [TOKEN, FUEL_KEY].filter(key => sent.includes(key)),
        keyFor[new URL(request.url()).origin],
        request.url(),
      );
    }
    assert.ok(providers.requests.some(({ path }) => path.endsWith('/path')));
  },
};
