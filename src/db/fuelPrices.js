import { upsertRows } from './statements';

/** Each stored Series of a grade, by region: all of them, or those of `regions`. */
export const readSeries = (reader, grade, regions = null) =>
  reader.json(
    `SELECT '{' || ifnull(group_concat(json_quote(region) || ':{"knownFrom":' || known_from
      || ',"firstWeek":' || first_week || ',"prices":' || prices || '}'), '') || '}' AS json
    FROM fuel_series WHERE grade = ?
    ${regions ? 'AND region IN (SELECT value FROM json_each(?))' : ''}`,
    regions ? [grade, JSON.stringify(regions)] : [grade],
  );

const SERIES_COLUMNS = {
  region: 'region',
  known_from: 'knownFrom',
  first_week: 'firstWeek',
  prices: 'prices',
};

export const putSeries = (grade, region, series, fetchedAt) =>
  upsertRows(
    {
      table: 'fuel_series',
      key: ['grade', 'region'],
      shared: { grade, fetched_at: fetchedAt },
      columns: SERIES_COLUMNS,
    },
    [{ ...series, region }],
  );

/**
 * What has been asked of the EIA for a grade, or null: all areas from the week
 * `knownFrom`, of which the newest with a price was `latestWeek`.
 */
export async function readFuelProgress(reader, grade) {
  const row = await reader.one(
    `SELECT known_from AS knownFrom, latest_week AS latestWeek, reread_due AS rereadDue
    FROM fuel_progress WHERE grade = ?`,
    [grade],
  );
  return row && { ...row, rereadDue: Boolean(row.rereadDue) };
}

export const putFuelProgress = (grade, progress) =>
  upsertRows(
    {
      table: 'fuel_progress',
      key: ['grade'],
      shared: { grade },
      columns: {
        known_from: 'knownFrom',
        latest_week: 'latestWeek',
        reread_due: 'rereadDue',
      },
    },
    [progress],
  );

export const markPricesDue = () => [
  'UPDATE fuel_progress SET reread_due = 1 WHERE NOT reread_due',
  [[]],
];
