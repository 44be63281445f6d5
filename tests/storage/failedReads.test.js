import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

test('a read that fails at once does not fail the next one', async () => {
  const { db } = await world.owner();
  const readOne = reader => reader.one('SELECT 1 AS answer');
  const bug = new TypeError('Cannot read properties of null');

  await expect(db.read(() => Promise.reject(bug))).rejects.toBe(bug);

  expect((await db.read(readOne)).answer).toBe(1);
});
