import { createSampleSources } from '@/api/local/sampleSources';
import { planSampleRates } from '@/services/costs/sampleRates';
import { NOW } from '../support/records';
import { setUpWorld, testClock } from '../support/testOwner';

const world = setUpWorld();

test('the sample has named places, a time-of-use home and free charging at work', async () => {
  const clock = testClock();
  const owner = await world.owner({
    clock,
    sources: createSampleSources(NOW, clock),
  });
  await owner.db.write(planSampleRates);
  await owner.sync.run();
  const [{ vin }] = (await owner.overview()).vehicles;
  const { places } = await owner.places.list(vin, 'forever');
  const named = name => places.find(place => place.name === name);
  expect(places.map(place => place.name).sort()).toEqual([
    'Home',
    'Supercharger, Columbus',
    'Supercharger, San Marcos',
    'Supercharger, Waco',
    'Work',
  ]);
  expect(named('Work').cents).toBe(0);
  expect(
    (await owner.places.one(named('Home').id)).rates[0].windows,
  ).toHaveLength(2);
  expect(await owner.report('forever', vin)).toMatchObject({
    estimatedCents: 0,
    unloggedMiles: 0,
  });
});
