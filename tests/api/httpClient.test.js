import { inspect } from 'node:util';
import { createHttpSources } from '@/api/httpSources';
import { safeOrigin } from '@/api/origins.mjs';
import { DAY, HOUR } from '@/config/constants';
import { FUEL_KEY, TOKEN, tooManyRequests } from '../support/providerServer';
import { dailyHistory } from '../support/records';
import { setUpWorld } from '../support/testOwner';

const world = setUpWorld();

function failuresFor(reply, timeouts) {
  world.providers.intercept = () => reply;
  const sources = createHttpSources(world.providers.origins, timeouts);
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
  const timer = setInterval(
    () => response.writableEnded || response.write(' '),
    20,
  );
  response.on('close', () => clearInterval(timer));
}

test.each([
  ['hang', { silence: 200 }],
  [trickle, { total: 200 }],
])('a reply that never ends (%p) is a timeout', async (reply, timeouts) => {
  const timeout = { kind: 'offline', timedOut: true };
  expect(await failuresFor(reply, timeouts)).toMatchObject([timeout, timeout]);
});

test('a reply may take longer than the silence allowed, while bytes keep coming', async () => {
  const slowly = response => {
    trickle(response);
    setTimeout(() => response.end('{"results":[]}'), 4000);
  };
  expect((await failuresFor(slowly, { silence: 3000 }))[0]).toEqual([]);
});

test.each([
  ['3600', HOUR],
  ['99999999999', DAY],
  ['Tue, 30 Jun 2026 16:00:00 GMT', HOUR],
  ['Tue, 30 Jun 2026 14:00:00 GMT', 0],
  ['soon', 0],
])('Retry-After: %s is a wait of %d ms', async (value, retryAfter) => {
  const [error] = await failuresFor(response => {
    response.setHeader('Date', 'Tue, 30 Jun 2026 15:00:00 GMT');
    tooManyRequests(value)(response);
  });
  expect(error).toMatchObject({ kind: 'rate-limited', retryAfter });
});

test.each(['null,', '{},', '['])(
  '24 MB of %s is refused before it is parsed',
  async value => {
    const text = `{"results":[${value.repeat(24e6 / value.length)}0]}`;
    const [error] = await failuresFor(response => response.end(text));
    expect(error.message).toBe(
      'Tessie sent a reply of more than a million values.',
    );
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
