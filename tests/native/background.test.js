import { putSettings, readSettings } from '@/db/settings';
import { setUpWorld } from '../support/testOwner';

afterEach(() => jest.useRealTimers());
const world = setUpWorld();

test('a slow write commits while timers are stopped, as Android stops them in the background', async () => {
  const { db } = await world.owner();
  // Any timer from opening the file ends first.
  await new Promise(resolve => setTimeout(resolve, 5));
  jest.useFakeTimers();
  await db.write(() => {
    jest.setSystemTime(Date.now() + 1000);
    return [putSettings({ units: 'km' })];
  });
  expect((await db.read(readSettings)).units).toBe('km');
}, 20000);
