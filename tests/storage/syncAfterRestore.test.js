import { tooManyRequests } from '../support/providerServer';
import { charge, daysAgo, vehicle, VIN } from '../support/records';
import { setUpApps } from '../support/testApp';

const world = setUpApps();

test('a wait that Tessie asked for before a backup does not hold up the sync after a restore', async () => {
  const car = vehicle({ charges: [charge(daysAgo(3), 10)] });
  const phone = world.newPhone();
  const sync = async () => (await phone.workspace().sync.run()).outcome;
  await phone.connect([car]);
  await sync();
  world.providers.intercept = ({ provider }) =>
    provider === 'tessie' && tooManyRequests(3600);
  await sync();
  world.providers.intercept = () => null;
  // Tessie would answer now, so it is the stored wait that refuses.
  expect(await sync()).toBe('rate-limited');

  await phone.restore(await phone.saveBackup());
  car.charges.push(charge(daysAgo(2), 10));
  expect(await sync()).toBe('ok');
  expect(await phone.workspace().reports.working(VIN, 'forever')).toMatchObject(
    { sessions: 2 },
  );
});
