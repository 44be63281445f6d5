import { FUEL_REGIONS } from '@/config/fuelRegions';

/** The EIA's reply to a GET. `getPrices` gives a series' [Monday, value] pairs. */
export function answerAsEia(getPrices, query) {
  const product = query['facets[product][]'];
  const { start = '', end = '9999' } = query;
  const areasByWeek = new Map();
  for (const duoarea of Object.keys(FUEL_REGIONS).sort()) {
    for (const [period, value] of getPrices(duoarea, product)) {
      if (period >= start && period <= end) {
        if (!areasByWeek.has(period)) {
          areasByWeek.set(period, []);
        }
        areasByWeek.get(period).push({ period, duoarea, product, value });
      }
    }
  }
  const weeks = [...areasByWeek.keys()].sort();
  if (query['sort[0][direction]'] === 'desc') {
    weeks.reverse();
  }
  const rows = weeks.flatMap(week => areasByWeek.get(week));
  const offset = Number(query.offset ?? 0);
  return {
    response: {
      total: String(rows.length),
      data: rows
        .slice(offset, offset + Number(query.length))
        .map(row => ({ ...row, value: row.value && String(row.value) })),
    },
  };
}

/** Its reply about electricity, from rows of [state's code, year, cents]. */
export const answerOnElectricity = rows => ({
  response: {
    total: String(rows.length),
    data: rows.map(([stateid, year, price]) => ({
      period: String(year),
      stateid,
      sectorid: 'RES',
      price,
    })),
  },
});
