// In format 1 each rate covered the 50 m around its own position, Superchargers
// included. This keeps its own geometry, since a migration must never change.

const RADIANS = Math.PI / 180;
const REACH = 50;

const metresBetween = (a, b) =>
  6371008.8 *
  RADIANS *
  Math.hypot(a.lat - b.lat, (a.lon - b.lon) * Math.cos(a.lat * RADIANS));

const nearest = (pins, position) =>
  pins
    .filter(pin => metresBetween(pin, position) <= REACH)
    .sort((a, b) => metresBetween(a, position) - metresBetween(b, position))[0];

/** `rates` are in the order in which they take over from each other. */
const priceAt = (rates, session) =>
  rates.findLast(rate => rate.starts_at <= session.started_at)?.usd_per_kwh;

function groupIntoPins(rates) {
  const pins = [];
  for (const rate of rates) {
    if (!nearest(pins, rate)) {
      pins.push({ lat: rate.lat, lon: rate.lon, isSupercharger: 0, rates: [] });
    }
    nearest(pins, rate).rates.push(rate);
  }
  return pins;
}

const readSessions = (reader, condition) =>
  reader.all(
    `SELECT vin, id, started_at, lat, lon, is_supercharger, cost_cents FROM charge_sessions
    WHERE lat IS NOT NULL AND cost_origin <> 'override' AND ${condition}`,
  );

/** Where one pin cannot stand for rates at several positions, a session keeps its cost as an override. */
async function readUnfitSessions(reader, rates, pins) {
  const overlap = rates.some(a =>
    rates.some(
      b => metresBetween(a, b) > 0 && metresBetween(a, b) <= 2 * REACH,
    ),
  );
  const sessions = overlap
    ? await readSessions(
        reader,
        'NOT (is_supercharger AND ifnull(source_cost, 0) > 0)',
      )
    : [];
  return sessions.filter(session => {
    const before = rates.filter(rate => metresBetween(rate, session) <= REACH);
    const ofItsKind = pins.filter(
      pin => pin.isSupercharger === session.is_supercharger,
    );
    const after = nearest(ofItsKind, session)?.rates ?? [];
    return priceAt(before, session) !== priceAt(after, session);
  });
}

export default async function ratesToPins(reader) {
  const rates = await reader.all(
    'SELECT * FROM place_rates ORDER BY starts_at, id',
  );
  const ordinary = groupIntoPins(rates);
  const covered = await readSessions(
    reader,
    "is_supercharger AND cost_origin = 'rate'",
  );
  const twins = ordinary
    .filter(pin => covered.some(session => nearest(ordinary, session) === pin))
    .map(pin => ({ ...pin, isSupercharger: 1 }));
  const pins = [...ordinary, ...twins];
  return [
    [
      'INSERT INTO pins (id, lat, lon, is_supercharger) VALUES (?, ?, ?, ?)',
      pins.map((pin, index) => [
        index + 1,
        pin.lat,
        pin.lon,
        pin.isSupercharger,
      ]),
    ],
    [
      "INSERT OR REPLACE INTO rates (pin_id, first_day, usd_per_kwh, windows) VALUES (?, ?, ?, '[]')",
      pins.flatMap((pin, index) =>
        pin.rates.map(rate => [
          index + 1,
          rate.first_day ?? '',
          rate.usd_per_kwh,
        ]),
      ),
    ],
    [
      'INSERT OR IGNORE INTO cost_overrides (vin, session_id, cents) VALUES (?, ?, ?)',
      (await readUnfitSessions(reader, rates, pins)).map(session => [
        session.vin,
        session.id,
        session.cost_cents,
      ]),
    ],
  ];
}
