import { REASON } from '@/config/counting';
import {
  dropChoices,
  putChoice,
  readLeftOutPage,
  readRecord,
} from '@/db/counting';
import { readGapPage } from '@/db/shortfalls';
import { rangeTouchedBy } from '@/engine/counting/spans';
import { ExpectedError } from '@/utils/wording/failures';
import { inReach, readCoverage } from '../totals';
import { readTwinIds } from './judging';
import { recount } from './recount';

/** `choose` gives the commands for a record's present reason. */
const planChoice = (kind, key, choose) => async reader => {
  const record = await readRecord(reader, kind, key);
  if (!record) {
    throw new ExpectedError(`This ${kind} is no longer stored.`);
  }
  return [...choose(record.reason), recount(key.vin, rangeTouchedBy([record]))];
};

// A copy that the owner had counted only goes back to being a copy, and its twin stays.
const leaveOut = (kind, key) => () =>
  [dropChoices(kind, key.vin, [key.id]), putChoice(kind, key, false)].map(
    command =>
      planChoice(kind, key, reason =>
        reason === REASON.none ? [command] : [],
      ),
  );

const dropTwinsChoices = (kind, key) => async reader => [
  dropChoices(kind, key.vin, await readTwinIds(reader, kind, key)),
];

const countIt = (kind, key) =>
  planChoice(kind, key, reason => {
    if (reason === REASON.merged) {
      throw new ExpectedError(
        `Tessie merged this ${kind} into another, which takes its place.`,
      );
    }
    // Undoing "Leave out" is not a choice to count it whatever else holds the same miles.
    if (reason === REASON.owner) {
      return [dropTwinsChoices(kind, key)];
    }
    return reason === REASON.none ? [] : [putChoice(kind, key, true)];
  });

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

    leaveOut: (kind, key) => db.write(leaveOut(kind, key)),

    countIt: (kind, key) => db.write(countIt(kind, key)),
  };
}
