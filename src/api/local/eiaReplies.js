/** The EIA's reply to a GET. `getPrices` gives a series' [Monday, value] pairs. */
export function answerAsEia(getPrices, query) {
  const duoarea = query['facets[duoarea][]'];
  const product = query['facets[product][]'];
  const rows = getPrices(duoarea, product).filter(
    ([period]) => period >= (query.start ?? ''),
  );
  const offset = Number(query.offset ?? 0);
  return {
    response: {
      total: String(rows.length),
      data: rows
        .slice(offset, offset + Number(query.length))
        .map(([period, value]) => ({
          period,
          duoarea,
          product,
          value: value && String(value),
        })),
    },
  };
}
