import { COUNTS } from '../history';

// Where each kind of the owner's edits is kept. Tessie cannot give these back.
const EDITS = {
  overrides: 'cost_overrides',
  rates: 'rates',
  placeNames: 'pins WHERE name IS NOT NULL',
  countingChoices: 'counting_choices',
};

export const readEditCounts = reader =>
  reader.one(
    `SELECT ${Object.entries(EDITS).map(
      ([kind, rows]) => `(SELECT count(*) FROM ${rows}) AS ${kind}`,
    )}`,
  );

const startsIn = table =>
  `(SELECT json_array(count(*), min(started_at), max(started_at))
    FROM ${table} WHERE vin = vehicles.vin AND ${COUNTS})`;

/** For each vehicle, `drives` and `sessions` as [count, first start, last start]. */
export const readHistorySizes = reader =>
  reader.json(
    `SELECT json_group_array(json_object('vin', vin, 'displayName', display_name,
      'drives', json(${startsIn('drives')}), 'sessions', json(${startsIn('charge_sessions')}))) AS json
    FROM (SELECT * FROM vehicles ORDER BY rowid) vehicles`,
  );
