import { VIN } from './records';

export const isHistory = ({ path }) => /\/(drives|charges)$/.test(path);

/** The chunk that a request asks for, in ms. */
export const chunkOf = ({ query }) => ({
  from: query.from * 1000,
  to: query.to * 1000,
});

export const holds = (request, instant) =>
  chunkOf(request).from <= instant && instant <= chunkOf(request).to;

/** Answers the first `count` requests for history. After them the connection is dead. */
export function dropsAfter(count) {
  let seen = 0;
  return request => isHistory(request) && ++seen > count && 'reset';
}

/** Whether 3M, 1Y and Forever are complete. */
export const completeness = (owner, vin = VIN) =>
  Promise.all(
    ['3M', '1Y', 'forever'].map(
      async choice => (await owner.lists.period(vin, choice)).complete,
    ),
  );

export async function expectAllStored(owner, { vin = VIN, drives, charges }) {
  expect(await owner.report('forever', vin)).toMatchObject({
    complete: true,
    drives: drives.length,
    sessions: charges.length,
  });
}
