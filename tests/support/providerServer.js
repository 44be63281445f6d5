import { once } from 'node:events';
import { createServer } from 'node:http';
import { parse } from 'node:querystring';
import { answerAsEia, answerOnElectricity } from '@/api/local/eiaReplies';
import { answerAsTessie } from '@/api/local/replies';

export const ELECTRICITY_PATH = '/v2/electricity/retail-sales/data/';
export const TOKEN = 'tessie-token-MARK-7f3a91';
export const FUEL_KEY = 'eiakeyMARK4c1d77e2b0';

/** Where Tessie files a record whose own times are broken. JSON leaves symbols out. */
export const FILED = Symbol('filed');

// Tessie does not say which end of a record its chunk tests.
const TESTED_ENDS = {
  start: ['started_at'],
  end: ['ended_at'],
  both: ['started_at', 'ended_at'],
  nothing: [],
};

/** The records that Tessie picks for a query, by the habits of `world`. */
export function listRecords(world, records, query) {
  const { order, chunkTests, inclusive, cap } = world;
  const [from, to] = [Number(query.from), Number(query.to)];
  const timeOf = (record, end) =>
    (record[FILED] ?? record)[end] ?? record.started_at;
  const inside = time =>
    inclusive ? time >= from && time <= to : time > from && time < to;
  const direction = order === 'oldest' ? 1 : -1;
  return records
    .filter(record =>
      TESTED_ENDS[chunkTests].every(end => inside(timeOf(record, end))),
    )
    .sort(
      (a, b) => direction * (timeOf(a, 'started_at') - timeOf(b, 'started_at')),
    )
    .slice(0, Math.min(Number(query.limit), cap));
}

function tessieReply(world, { path, query, headers }) {
  const [, vin, list] = path.split('/');
  const vehicle = world.vehicles.find(candidate => candidate.vin === vin);
  if (headers.authorization !== `Bearer ${world.token}`) {
    return 401;
  }
  if (list && !vehicle) {
    return 404;
  }
  if (list !== 'drives' && list !== 'charges') {
    return { json: answerAsTessie(world.vehicles, path, query) };
  }
  const results = listRecords(world, vehicle[list], query);
  world.recordsSent += results.length;
  return { json: { results } };
}

function eiaReply(world, { path, query }) {
  if (query.api_key !== world.fuelKey) {
    return 403;
  }
  if (path === ELECTRICITY_PATH) {
    const isSound =
      query.frequency === 'annual' &&
      query['data[0]'] === 'price' &&
      query['facets[sectorid][]'] === 'RES';
    return isSound ? { json: answerOnElectricity(world.electricity) } : 400;
  }
  if (
    path !== '/v2/petroleum/pri/gnd/data/' ||
    query.frequency !== 'weekly' ||
    query['data[0]'] !== 'value'
  ) {
    return 400;
  }
  const length = Math.min(Number(query.length), world.fuelPageCap);
  // The real service echoes the request, key and all.
  return {
    json: {
      ...answerAsEia(world.prices, { ...query, length }),
      request: { params: query },
    },
  };
}

const MISBEHAVIOURS = {
  hang: () => {},
  reset: response => response.destroy(),
  html: response =>
    response.end('<html><body>Log in to use this Wi-Fi</body></html>'),
  cut(response) {
    response.setHeader('Content-Length', 1000);
    response.write('{"results":[', () => response.destroy());
  },
};

export const tooManyRequests = retryAfter => response =>
  response.writeHead(429, { 'Retry-After': retryAfter }).end();

/** A reply is a status, a misbehaviour's name, `{ json }`, or a function of the response. */
function send(response, reply, request) {
  if (typeof reply === 'number') {
    response.statusCode = reply;
    response.end(JSON.stringify({ error: { code: 'REFUSED', request } }));
  } else if (reply.json === undefined) {
    (MISBEHAVIOURS[reply] ?? reply)(response);
  } else {
    response.setHeader('Content-Type', 'application/json');
    response.end((reply.bytes ??= Buffer.from(JSON.stringify(reply.json))));
  }
}

async function listen(world, provider, ordinaryReply) {
  const server = createServer(async (incoming, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'authorization');
    response.setHeader('Access-Control-Expose-Headers', 'retry-after, date');
    if (incoming.method === 'OPTIONS') {
      response.end();
      return;
    }
    const url = new URL(incoming.url, 'http://loopback');
    const { method, headers } = incoming;
    const request = {
      provider,
      method,
      headers,
      path: url.pathname,
      query: { ...parse(url.search.slice(1)) },
    };
    world.requests.push(request);
    const reply =
      (await world.intercept(request)) ||
      world.repliesByUrl?.get(url.href) ||
      ordinaryReply(world, request);
    world.repliesByUrl?.set(url.href, reply);
    send(response, reply, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

const defaults = () => ({
  token: TOKEN,
  fuelKey: FUEL_KEY,
  vehicles: [],
  prices: () => [],
  electricity: [],
  order: 'newest',
  chunkTests: 'start',
  inclusive: true,
  cap: Infinity,
  fuelPageCap: 5000,
  intercept: () => null,
  // Given a Map, each URL's reply is worked out once.
  repliesByUrl: null,
  requests: [],
  recordsSent: 0,
});

/** Tessie and the EIA on two loopback ports. Tests change its fields as they go. */
export async function startProviders() {
  const world = defaults();
  const servers = [
    await listen(world, 'tessie', tessieReply),
    await listen(world, 'eia', eiaReply),
  ];
  const [tessie, eia] = servers.map(
    server => `http://127.0.0.1:${server.address().port}`,
  );
  return Object.assign(world, {
    origins: { tessie, eia },
    reset: (fields = {}) => Object.assign(world, defaults(), fields),
    requestsTo: provider =>
      world.requests.filter(request => request.provider === provider),
    close() {
      for (const server of servers) {
        server.close();
        server.closeAllConnections();
      }
    },
  });
}
