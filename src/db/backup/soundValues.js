import { CAR_CATEGORIES } from '@/config/constants';

// What the app takes for granted about stored values. No rule is stricter than
// what a provider or a form lets in, or a good backup would be refused.
// A condition that comes out as NULL passes: the schema says what may be blank.

const between = (lowest, highest) => column =>
  `${column} BETWEEN ${lowest} AND ${highest}`;
const oneOf = choices => column =>
  `${column} IN (${Object.keys(choices).map(choice => `'${choice}'`)})`;

const isText = column => `typeof(${column}) IN ('text', 'null')`;
const isNumber = between(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
const isAmount = between(0, 1e7);

const BY_COLUMN_NAME = [
  [/_at$/, between(-1e13, 1e13)],
  [/^(started|ended)_at$/, between(Date.UTC(2000, 0), Date.UTC(2100, 0))],
  [/^ended_at$/, () => 'ended_at >= started_at'],
  [/(^|_)lat$/, between(-90, 90)],
  [/(^|_)lon$/, between(-180, 180)],
  [
    /(^|_)lon$/,
    column => `(${column} IS NULL) = (${column.replace('lon', 'lat')} IS NULL)`,
  ],
  [/^distance_mi$|^usd_per_/, isAmount],
  [/cents$/, column => `${column} = round(${column})`],
  [/^mpg$/, between(1, 150)],
  [/^category$/, oneOf(CAR_CATEGORIES)],
  [
    /_day$|^week_of$/,
    column => `${column} IN ('', ifnull(date(${column}), ''))`,
  ],
  [/_week$|^known_from$/, between(-1e4, 1e4)],
  [/^json$/, () => 'json_valid(json)'],
  [
    /^prices$/,
    () => `json_type(prices) = 'array' AND NOT EXISTS
      (SELECT 1 FROM json_each(prices) WHERE NOT ${isAmount('value')})`,
  ],
];

const conditionsFor = ({ name, type }) => [
  (type === 'TEXT' ? isText : isNumber)(name),
  ...BY_COLUMN_NAME.filter(([pattern]) => pattern.test(name)).map(
    ([, condition]) => condition(name),
  ),
];

/** The first of `tables`, a Map of names to columns, that holds a value the app never writes. */
export async function findUnsoundTable(reader, tables) {
  for (const [table, columns] of tables) {
    const isSound = columns.flatMap(conditionsFor).join(' AND ');
    if (
      await reader.one(`SELECT 1 FROM ${table} WHERE NOT (${isSound}) LIMIT 1`)
    ) {
      return table;
    }
  }
  return null;
}
