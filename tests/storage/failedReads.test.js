import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

const holdThread = duration =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, duration);

test('a read that fails at once on a busy thread does not fail the next one', async () => {
  const { db } = await world.owner();
  const readOne = reader => reader.one('SELECT 1 AS answer');
  const bug = new TypeError('Cannot read properties of null');

  // After a long hold, statements wait for the thread's next turn: BEGIN too.
  await new Promise(resolve => setTimeout(resolve, 0));
  await db.read(readOne);
  holdThread(50);
  await expect(db.read(() => Promise.reject(bug))).rejects.toBe(bug);

  expect((await db.read(readOne)).answer).toBe(1);
});
