/** SQL for the fields of each list in `json_each(?)`, in order. */
const jsonFields = count =>
  Array.from({ length: count }, (_, index) => `value ->> ${index}`);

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
    ...jsonFields(fields.length),
  ];
  const changing = names.filter(name => !key.includes(name));
  const incoming = changing.map(name => `excluded.${name}`);
  const rows = JSON.stringify(
    records.map(record => fields.map(field => record[field])),
  );
  return [
    `INSERT INTO ${table} (${names}) SELECT ${values} FROM json_each(?) WHERE true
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
