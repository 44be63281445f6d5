import assert from 'node:assert/strict';
import { DAY } from '@/config/constants';
import { FUEL_KEY, TOKEN, tooManyRequests } from '../support/providerServer';
import { charge, flatPrices, numberedVehicle } from '../support/records';

async function connectTwoCars({ phone, providers }) {
  const now = Date.now();
  Object.assign(providers, {
    vehicles: [1, 2].map(number =>
      numberedVehicle(number, { charges: [charge(now - 2 * DAY, 40)] }),
    ),
    prices: flatPrices(3.5, now),
  });
  await phone.verify(TOKEN, FUEL_KEY);
  await phone.chooseAllVehicles();
}

export default [
  {
    name: "one car's failure is named, and a long Retry-After outlasts a reload",
    async run({ phone, providers }) {
      await connectTwoCars({ phone, providers });
      providers.intercept = ({ path }) => path.includes('000002/') && 500;
      await phone.tap(/^Sync now/);
      await phone.see('Sync failed. Car 2: Tessie answered with error 500.');

      providers.intercept = () => tooManyRequests(3600);
      await phone.tap('Retry');
      await phone.see(/Tessie is limiting requests/);
      await phone.synced();
      providers.requests = [];
      await phone.page.reload();
      await phone.see(/Tessie is limiting requests/);
      await phone.see('$6.00');
      assert.deepEqual(providers.requestsTo('tessie'), []);
    },
  },
];
