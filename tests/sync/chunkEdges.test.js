import { HOUR } from '@/config/constants';
import { charge } from '../support/records';
import { chunkOf, holds, isHistory } from '../support/syncChecks';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

/** How far back a sync asks when nothing is new. */
async function routineEdge() {
  const owner = await world.synced({});
  world.providers.requests = [];
  await owner.sync.run();
  const chunks = world.providers.requests.filter(isHistory).map(chunkOf);
  return Math.min(...chunks.map(chunk => chunk.from));
}

describe("when Tessie splits a session across a chunk's older edge", () => {
  let owner;
  let start;

  beforeEach(async () => {
    start = (await routineEdge()) - HOUR;
    const whole = charge(start, 40, { hours: 4 });
    owner = await world.synced({ charges: [whole] });
    await owner.costEdits.setDefaultPrice(0.15);
    world.car.charges = [
      charge(start, 30, { id: whole.id }),
      charge(start + 2 * HOUR, 10),
    ];
  });

  async function expectBothHalves() {
    const sessions = await owner.sessions();
    expect(sessions.map(session => session.costCents)).toEqual([150, 450]);
    expect(await owner.report()).toMatchObject({
      complete: true,
      sessions: 2,
      evCents: 600,
    });
  }

  test('the same sync reads the half beyond the edge', async () => {
    await owner.sync.run();
    await expectBothHalves();
  });

  test('a sync that is cut off leaves that half due for the next', async () => {
    world.providers.intercept = request =>
      isHistory(request) && holds(request, start) && 'reset';
    expect((await owner.sync.run()).problem).not.toBeNull();

    // The newer half is stored by now, so this sync sees no change at the edge.
    world.providers.intercept = () => null;
    await owner.sync.run();
    await expectBothHalves();
  });
});
