import { inspect } from 'node:util';
import { createHttpSources } from '@/api/httpSources';
import { safeOrigin } from '@/api/origins.mjs';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { dailyHistory } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

function failuresFor(reply, timeout) {
  world.providers.intercept = () => reply;
  const sources = createHttpSources(world.providers.origins, timeout);
  const { signal } = new AbortController();
  const requests = [
    sources.vehicles(TOKEN, signal).listVehicles(),
    sources.fuel(FUEL_KEY, signal).verify(),
  ];
  return Promise.all(requests.map(request => request.catch(error => error)));
}

test('each key goes only to its own provider, and only by GET', async () => {
  await world.synced(dailyHistory(5));
  const sent = provider => JSON.stringify(world.providers.requestsTo(provider));
  expect(
    [TOKEN, FUEL_KEY].map(key => [
      sent('tessie').includes(key),
      sent('eia').includes(key),
    ]),
  ).toEqual([
    [true, false],
    [false, true],
  ]);
  expect(
    new Set(world.providers.requests.map(request => request.method)),
  ).toEqual(new Set(['GET']));
});

test.each([
  401,
  429,
  500,
  'reset',
  'cut',
  'html',
  response => response.end(`${FUEL_KEY} ${TOKEN}`),
])('no error after the reply %p holds a key', async reply => {
  const errors = await failuresFor(reply);
  expect(errors.map(error => error.name)).toEqual([
    'ProviderError',
    'ProviderError',
  ]);
  expect(inspect(errors, { depth: 9, showHidden: true })).not.toMatch(/MARK/);
});

test('a redirect is not followed', async () => {
  const errors = await failuresFor(response =>
    response
      .writeHead(302, { Location: `${world.providers.origins.eia}/elsewhere` })
      .end(),
  );
  expect(errors.map(error => error.kind)).toEqual(['failed', 'failed']);
  expect(world.providers.requests).toHaveLength(2);
});

function trickle(response) {
  const timer = setInterval(() => response.write(' '), 20);
  response.on('close', () => clearInterval(timer));
}

test.each(['hang', trickle])(
  'a reply that never ends (%p) is a timeout',
  async reply => {
    expect((await failuresFor(reply, 200)).map(error => error.kind)).toEqual([
      'offline',
      'offline',
    ]);
  },
);

test('a reply past the size limit is refused', async () => {
  const [error] = await failuresFor(response =>
    response.end(Buffer.alloc(26 * 2 ** 20, ' ')),
  );
  expect(error).toMatchObject({
    kind: 'failed',
    message: 'Tessie sent a reply of more than 25 MB.',
  });
});

test('plain http is for loopback alone', () => {
  expect(
    ['https://api.tessie.com/', 'http://localhost:80', 'http://[::1]:9'].map(
      safeOrigin,
    ),
  ).toEqual([
    'https://api.tessie.com',
    'http://localhost:80',
    'http://[::1]:9',
  ]);
  for (const address of [
    'http://example.invalid',
    'http://127.0.0.1.example.invalid',
    'http://localhost@example.invalid',
    'https://example.invalid/path',
    'file:///x',
  ]) {
    expect(() => safeOrigin(address)).toThrow(/https:\/\/ origin/);
  }
});
