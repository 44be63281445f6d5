// Weeks are numbered from the one that starts on Monday, 1969-12-29.
// Format 1 read each series from its very first week, and kept future ones.
const copyPrices = async reader => {
  const stored = await reader.all(
    `SELECT grade, region, max(fetched_at) AS fetchedAt, min(week) AS firstWeek,
      max(week) AS lastWeek, json_group_object(CAST(week AS TEXT), usd_per_gallon) AS byWeek
    FROM (SELECT *, CAST((julianday(week_of) - julianday('1969-12-29')) / 7 AS INTEGER) AS week
      FROM fuel_prices WHERE week_of BETWEEN '1970' AND date(fetched_at / 1000, 'unixepoch', '+1 day'))
    GROUP BY grade, region`,
  );
  const rows = stored.map(({ firstWeek, lastWeek, ...series }) => {
    const byWeek = JSON.parse(series.byWeek);
    const prices = Array.from(
      { length: lastWeek - firstWeek + 1 },
      (_, index) => byWeek[firstWeek + index] ?? null,
    );
    const { grade, region, fetchedAt } = series;
    return [grade, region, firstWeek, JSON.stringify(prices), fetchedAt];
  });
  return [
    [
      `INSERT INTO fuel_series (grade, region, known_from, first_week, prices, fetched_at)
      VALUES (?, ?, 0, ?, ?, ?)`,
      rows,
    ],
  ];
};

export default [
  `CREATE TABLE fuel_series (
    grade TEXT NOT NULL,
    region TEXT NOT NULL,
    known_from INTEGER NOT NULL,
    first_week INTEGER NOT NULL,
    prices TEXT NOT NULL,
    fetched_at INTEGER NOT NULL,
    PRIMARY KEY (grade, region)
  )`,
  copyPrices,
  'DROP TABLE fuel_prices',

  `CREATE TABLE fuel_progress (
    grade TEXT PRIMARY KEY,
    known_from INTEGER NOT NULL,
    latest_week INTEGER NOT NULL,
    reread_due INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE region_blocks (
    vin TEXT NOT NULL,
    block INTEGER NOT NULL,
    arrivals TEXT NOT NULL,
    in_us INTEGER NOT NULL,
    abroad INTEGER NOT NULL,
    PRIMARY KEY (vin, block)
  ) WITHOUT ROWID`,
  "DELETE FROM settings WHERE key IN ('suggestedRegion', 'mostlyOutsideUs')",

  'ALTER TABLE comparison_cars ADD COLUMN is_picked INTEGER NOT NULL DEFAULT 0',
];
