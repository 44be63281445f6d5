// What the queries on drives and on charge sessions share.

export const COUNTS = 'left_out = 0';
export const COUNTED = `vin = ? AND ${COUNTS}`;
export const COUNTED_IN_RANGE = `${COUNTED} AND started_at >= ? AND started_at < ?`;

export const PAGE = `${COUNTED} AND started_at >= ? AND (started_at, id) < (?, ?)
  ORDER BY started_at DESC, id DESC LIMIT ?`;
export const pageParams = (vin, range, { after, size }) => [
  vin,
  range.from,
  after?.startedAt ?? range.to,
  after?.id ?? '',
  size,
];

/** When a vehicle's first and last record start, or nulls. */
export function readStoredRange(reader, vin) {
  const edge = pick => `(SELECT ${pick}(edge) FROM (
    SELECT ${pick}(started_at) AS edge FROM drives WHERE ${COUNTED} UNION ALL
    SELECT ${pick}(started_at) FROM charge_sessions WHERE ${COUNTED}))`;
  return reader.one(`SELECT ${edge('min')} AS first, ${edge('max')} AS last`, [
    vin,
    vin,
    vin,
    vin,
  ]);
}
