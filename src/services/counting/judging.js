import { DAY } from '@/config/constants';
import { readRecord } from '@/db/counting';
import { readEntries, readLongestDuration, readParticulars } from '@/db/trail';
import { isImpossible, neighboursAmong } from '@/engine/counting/evidence';
import { judge } from '@/engine/counting/reasons';
import { LONGEST_BEARING, rangeTouchedBy } from '@/engine/counting/spans';
import { ALL_TIME } from '@/engine/periods';

export const widened = ({ from, to }, by) => ({
  from: from - by,
  to: Math.min(to + by, ALL_TIME.to),
});

/** How far apart two records near `range` can start, and still bear on each other. */
export const readReach = async (reader, vin, range) =>
  DAY +
  Math.min(
    LONGEST_BEARING,
    await readLongestDuration(reader, vin, widened(range, 2 * LONGEST_BEARING)),
  );

/**
 * A range's `entries`, and those among them that needed to be `judged`. Each of
 * these has its particulars, its `event`, and the `verdict` that its reason should be.
 */
export async function readJudged(reader, vin, kind, range) {
  const entries = await readEntries(reader, vin, kind, range);
  const neighbours = neighboursAmong(entries);
  const doubtful = entries.filter(
    entry =>
      entry.reason ||
      entry.absence ||
      neighbours.has(entry) ||
      isImpossible(entry),
  );
  const particulars = new Map(
    (
      await readParticulars(
        reader,
        vin,
        kind,
        doubtful.map(entry => entry.rowId),
      )
    ).map(row => [row.rowId, row]),
  );
  const judged = entries
    .filter(entry => particulars.has(entry.rowId))
    .map(entry =>
      Object.assign(entry, particulars.get(entry.rowId), {
        neighbours: neighbours.get(entry) ?? [],
      }),
    );
  judge(judged).forEach((verdict, index) =>
    Object.assign(judged[index], { verdict }),
  );
  return { entries, judged };
}

/** The ids of a stored record and of its twins. */
export async function readTwinIds(reader, kind, key) {
  const range = rangeTouchedBy([await readRecord(reader, kind, key)]);
  const reach = await readReach(reader, key.vin, range);
  const { judged } = await readJudged(
    reader,
    key.vin,
    kind,
    widened(range, reach),
  );
  return (
    judged
      .find(entry => entry.id === key.id)
      ?.event.twins.map(twin => twin.id) ?? [key.id]
  );
}
