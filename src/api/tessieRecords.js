import { maskedIfAddress, townOf } from './address';
import { nameOf, numberBetween, positionOf } from './values';

// Far beyond any real record, and small enough to keep every sum finite.
const LARGEST = 1e7;
const EARLIEST_SECONDS = Date.UTC(2000, 0, 1) / 1000;
const LATEST_SECONDS = Date.UTC(2100, 0, 1) / 1000;
const LONGEST_ID = 100;

const isBlank = value => value === null || value === undefined;
const amount = value => numberBetween(value, -LARGEST, LARGEST);
const percent = value => numberBetween(value, 0, 100);
// An odometer that reads 0 is a blank: no car is delivered with none.
const odometer = value => numberBetween(value, 0, LARGEST) || null;

function instant(value) {
  const seconds = numberBetween(value, EARLIEST_SECONDS, LATEST_SECONDS);
  return seconds === null ? null : Math.round(seconds * 1000);
}

const idOf = value =>
  typeof value === 'number' ||
  (typeof value === 'string' && value && value.length <= LONGEST_ID)
    ? String(value)
    : null;

function toDrive(raw, id, startedAt, endedAt) {
  const distanceMi = numberBetween(raw.odometer_distance, 0, LARGEST);
  if (distanceMi === null) {
    return null;
  }
  const start = positionOf(raw.starting_latitude, raw.starting_longitude);
  const end = positionOf(raw.ending_latitude, raw.ending_longitude);
  return {
    id,
    startedAt,
    endedAt,
    distanceMi,
    energyUsedKwh: amount(raw.energy_used),
    startOdometerMi: odometer(raw.starting_odometer),
    endOdometerMi: odometer(raw.ending_odometer),
    startPct: percent(raw.starting_battery),
    endPct: percent(raw.ending_battery),
    startLat: start.lat,
    startLon: start.lon,
    endLat: end.lat,
    endLon: end.lon,
  };
}

function toSession(raw, id, startedAt, endedAt) {
  const energyAddedKwh = amount(raw.energy_added);
  const cost = amount(raw.cost);
  if (energyAddedKwh === null || (cost === null && !isBlank(raw.cost))) {
    return null;
  }
  const { lat, lon } = positionOf(raw.latitude, raw.longitude);
  return {
    id,
    startedAt,
    endedAt,
    lat,
    lon,
    energyAddedKwh,
    energyUsedKwh: amount(raw.energy_used),
    startPct: percent(raw.starting_battery),
    endPct: percent(raw.ending_battery),
    odometerMi: odometer(raw.odometer),
    isSupercharger: raw.is_supercharger === true,
    isFastCharger: raw.is_fast_charger === true || raw.is_supercharger === true,
    savedLocation: maskedIfAddress(nameOf(raw.saved_location)),
    town: townOf(raw.location),
    sourceCost: cost,
  };
}

/**
 * Sorts a reply into `records`, `malformed` ones, the starts of unfinished ones,
 * and the ids of all that came back but cannot be used. `count` is the reply's
 * length, and `firstStart` and `lastStart` are its ends, or null.
 */
function readList(list, toRecord) {
  const records = new Map();
  const malformed = [];
  const unfinishedStarts = [];
  const withheldIds = new Set();
  const lookalikes = new Map();
  let firstStart = null;
  let lastStart = null;
  for (const raw of list) {
    const id = idOf(raw?.id);
    const startedAt = instant(raw?.started_at);
    const endedAt = instant(raw?.ended_at);
    if (startedAt !== null) {
      firstStart = Math.min(firstStart ?? startedAt, startedAt);
      lastStart = Math.max(lastStart ?? startedAt, startedAt);
    }
    const identified = id !== null && startedAt !== null;
    const record =
      identified &&
      endedAt !== null &&
      endedAt >= startedAt &&
      toRecord(raw, id, startedAt, endedAt);
    if (record) {
      records.set(id, record);
      continue;
    }
    if (id === null) {
      lookalikes.set(startedAt, (lookalikes.get(startedAt) ?? 0) + 1);
    } else {
      withheldIds.add(id);
    }
    if (identified && !raw.ended_at) {
      unfinishedStarts.push(startedAt);
    } else {
      const key = id ?? `no id: ${startedAt} #${lookalikes.get(startedAt)}`;
      malformed.push({ key, startedAt, endedAt });
    }
  }
  return {
    records: [...records.values()],
    malformed,
    unfinishedStarts,
    withheldIds,
    count: list.length,
    firstStart,
    lastStart,
  };
}

export const readDrives = list => readList(list, toDrive);

export const readCharges = list => readList(list, toSession);

export const readPath = points =>
  points
    .map(point =>
      positionOf(
        ...String(point)
          .split(',')
          .map(part => part.trim()),
      ),
    )
    .filter(point => point.lat !== null);
