import {
  dropChoice,
  putChoice,
  readLeftOutPage,
  readRecord,
} from '@/db/counting';
import { readGapPage } from '@/db/shortfalls';
import { rangeTouchedBy } from '@/engine/counting/spans';
import { reachOf } from '@/engine/periods';
import { ExpectedError } from '@/utils/failures';
import { recount } from './counting/recount';
import { readHoles, readShortfalls } from './counting/shortfalls';
import { readPeriod } from './periodReads';

/** A plan that makes a record count or not, unless it already is so. */
const planIfNeeded = (kind, key, counts, command) => async reader => {
  const record = await readRecord(reader, kind, key);
  if (!record) {
    throw new ExpectedError(`This ${kind} is no longer stored.`);
  }
  return Boolean(record.reason) === counts
    ? [command, recount(key.vin, rangeTouchedBy([record]), { kinds: [kind] })]
    : [];
};

/** What is left out and what was never logged. `kind` is 'drive' or 'session'. */
export function createCountingService({ db, clock }) {
  const inPeriod = read => (vin, choice, page) =>
    db.read(async reader => {
      const { period } = await readPeriod(reader, vin, choice, clock.now());
      return read(reader, vin, period, page);
    });
  return {
    shortfalls: inPeriod(async (reader, vin, period) => ({
      period,
      ...(await readShortfalls(reader, vin, period)),
    })),

    leftOutPage: inPeriod((reader, vin, period, page) =>
      readLeftOutPage(reader, vin, reachOf(period), page),
    ),

    gapPage: inPeriod(async (reader, vin, period, page) =>
      readGapPage(
        reader,
        vin,
        reachOf(period),
        await readHoles(reader, vin),
        page,
      ),
    ),

    leaveOut: (kind, key) =>
      db.write(planIfNeeded(kind, key, false, putChoice(kind, key, false))),

    // Undoing "Leave out" is not a choice to count it for ever: a later merge would then count twice.
    countIt: (kind, key) =>
      db.write(() => [
        planIfNeeded(kind, key, true, dropChoice(kind, key)),
        planIfNeeded(kind, key, true, putChoice(kind, key, true)),
      ]),
  };
}
