import { charge, daysAgo, HOME } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const NEW_YORK = { latitude: 40.7128, longitude: -74.006 };

// Throughout, it is July 1 in UTC. The phone keeps California's time.
test.each([
  ['California', HOME, '2026-07-01T00:00-07:00'],
  ['New York', NEW_YORK, '2026-07-01T00:00-04:00'],
])(
  'today at a place in %s turns at its own midnight',
  async (_, position, midnight) => {
    const owner = await world.synced({
      charges: [charge(daysAgo(2), 10, position)],
    });
    const [{ placeId }] = await owner.sessions();

    owner.clock.time = Date.parse(midnight) - 1;
    expect((await owner.places.one(placeId)).today).toBe('2026-06-30');
    owner.clock.time += 1;
    expect((await owner.places.one(placeId)).today).toBe('2026-07-01');
  },
);
