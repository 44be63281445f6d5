/**
 * Tessie's reply to a GET. Each vehicle holds `vin`, `last_state`,
 * `health_percent`, `drives` and `charges` in Tessie's format, and `pathOf`.
 */
export function answerAsTessie(vehicles, path, query = {}) {
  const [, first, list] = path.split('/');
  if (first === 'vehicles') {
    return {
      results: vehicles.map(({ vin, last_state }) => ({
        vin,
        is_active: true,
        last_state,
      })),
    };
  }
  if (first === 'battery_health') {
    return {
      results: vehicles.map(({ vin, health_percent = null }) => ({
        vin,
        health_percent,
      })),
    };
  }
  const vehicle = vehicles.find(candidate => candidate.vin === first);
  const [from, to] = [Number(query.from), Number(query.to)];
  if (list === 'path') {
    const drive = vehicle.drives.find(
      candidate => candidate.started_at === from,
    );
    return { results: drive ? vehicle.pathOf(drive) : [] };
  }
  return {
    results: vehicle[list]
      .filter(record => record.started_at >= from && record.started_at <= to)
      .slice(0, Number(query.limit)),
  };
}
