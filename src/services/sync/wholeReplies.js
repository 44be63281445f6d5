import ProviderError from '@/api/ProviderError';
import { TESSIE } from '@/api/vehicleSource';
import { SECOND } from '@/config/constants';
import { SMALLEST_CAP, CHUNK_OVERLAP } from '@/config/syncLimits';

const tooMany = ({ limit, isShortest }) =>
  new ProviderError(
    TESSIE,
    'failed',
    `sent ${limit} records or more at once, which no car can log`,
    { overloaded: !isShortest },
  );

function checkFiltered({ records }, { from, to }) {
  const strays = records.filter(
    record =>
      record.endedAt < from - CHUNK_OVERLAP ||
      record.startedAt > to + CHUNK_OVERLAP,
  );
  if (strays.length > records.length / 2) {
    throw new ProviderError(
      TESSIE,
      'failed',
      'sent records from other dates than were asked for',
      { ignoredChunk: true },
    );
  }
}

// A cut takes records from one end or the other.
const ENDS = [
  {
    beyond: ({ firstStart, lastStart }, { from, to }) => ({
      from,
      // Tessie may test a record's end, so this reaches back into the reply.
      to: Math.min(
        to,
        firstStart + Math.min(CHUNK_OVERLAP, (lastStart - firstStart) / 2),
      ),
    }),
    getsFurther: (next, reply) => next.firstStart < reply.firstStart,
  },
  {
    beyond: ({ lastStart }, { from, to }) => ({
      from: Math.max(from, lastStart - SECOND),
      to,
    }),
    getsFurther: (next, reply) => next.lastStart > reply.lastStart,
  },
];

/**
 * Reads one kind of record for a chunk, whatever cap Tessie may have below
 * `limit`. A reply that is shorter than another was not cut, so only the
 * longest are checked, by asking for what lies beyond their ends.
 */
export function createWholeReader(context, getList) {
  let longest = 0;

  async function ask(vin, { from, to }, limit) {
    const reply = await context.tessie.ask(() => getList(vin, from, to, limit));
    longest = Math.max(longest, reply.count);
    return reply;
  }

  const mayBeCut = ({ count, firstStart }) =>
    count >= Math.max(SMALLEST_CAP, longest) && firstStart !== null;

  async function readBeyond({ beyond, getsFurther }, vin, chunk, first) {
    const pages = [];
    for (let reply = first, total = first.count; ;) {
      const range = beyond(reply, chunk);
      if (range.from >= range.to) {
        return pages;
      }
      const next = await ask(vin, range, chunk.limit);
      pages.push(next);
      if (!mayBeCut(next) || !getsFurther(next, reply)) {
        return pages;
      }
      total += next.count;
      if (total >= chunk.limit) {
        throw tooMany(chunk);
      }
      reply = next;
    }
  }

  return async function read(vin, chunk) {
    const first = await ask(vin, chunk, chunk.limit);
    checkFiltered(first, chunk);
    if (first.count >= chunk.limit) {
      throw tooMany(chunk);
    }
    if (!mayBeCut(first)) {
      return first;
    }

    const pages = await Promise.all(
      ENDS.map(end => readBeyond(end, vin, chunk, first)),
    );
    return first.joinedWith(pages.flat());
  };
}
