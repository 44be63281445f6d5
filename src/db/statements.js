// Each row is parsed once, not once for each field. The OFFSET keeps SQLite from undoing that.
const JSON_ROWS =
  '(SELECT jsonb(value) AS fields FROM json_each(?) LIMIT -1 OFFSET 0)';

/**
 * One statement for any number of records. `columns` maps each column to a
 * record's field, and `shared` to a value that all records have. Other columns
 * keep their values, and a row that would not change is not written.
 */
export function upsertRows({ table, key, columns, shared = {} }, records) {
  const fields = Object.values(columns);
  const names = [...Object.keys(shared), ...Object.keys(columns)];
  const values = [
    ...Object.keys(shared).map(() => '?'),
    ...fields.map((_, index) => `fields ->> ${index}`),
  ];
  const changing = names.filter(name => !key.includes(name));
  const incoming = changing.map(name => `excluded.${name}`);
  const rows = JSON.stringify(
    records.map(record => fields.map(field => record[field])),
  );
  return [
    `INSERT INTO ${table} (${names}) SELECT ${values} FROM ${JSON_ROWS} WHERE true
    ON CONFLICT (${key}) DO UPDATE SET (${changing}) = (${incoming})
    WHERE (${changing}) IS NOT (${incoming})`,
    records.length > 0 ? [[...Object.values(shared), rows]] : [],
  ];
}

/** The SELECT list that gives each column its field's name. */
export const asFields = columns =>
  Object.entries(columns)
    .map(([column, field]) => `${column} AS ${field}`)
    .join();

// Whole numbers are the quickest form to write and to parse.
const inParts = parts => amount =>
  `CAST(${amount} * ${parts} + 0.5 AS INTEGER)`;
export const thousandths = inParts(1e3);
export const millionths = inParts(1e6);
