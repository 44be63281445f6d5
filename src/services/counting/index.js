import {
  dropChoice,
  putChoice,
  readLeftOutPage,
  readRecord,
} from '@/db/counting';
import { readGapPage } from '@/db/shortfalls';
import { rangeTouchedBy } from '@/engine/counting/spans';
import { ExpectedError } from '@/utils/wording/failures';
import { readCoverage } from '../totals/periods';
import { recount } from './recount';

import { inReach } from '../totals';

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
  return {
    leftOutPage: inReach({ db, clock }, readLeftOutPage),

    gapPage: inReach({ db, clock }, async (reader, vin, range, page) =>
      readGapPage(
        reader,
        vin,
        range,
        (await readCoverage(reader, vin)).holes,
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
