import { max, min } from 'd3-array';
import Papa from 'papaparse';
import { DAY } from '@/config/constants';
import { readVehicles } from '@/db/vehicles';
import { dayOf, inOneZone, phoneZone } from '@/engine/calendar';
import { mayUsePrices } from '../reports/gasPricing';
import { readPeriod } from '../totals';
import { LAYOUTS } from './layouts';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's own pattern misses text with a line break in it.
const FORMULA = /^(\s*[=+\-@]|[\t\r\n])/;
// Few enough records to write out without holding the thread.
const SLICE = 14 * DAY;

const asLines = rows =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** The phone's clock time, as a spreadsheet reads a date. dayjs is too slow for every record. */
const clockTime = instant =>
  new Date(instant + phoneZone().offsetAt(instant))
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');

async function openVehicle(reader, layout, { choice, ...request }) {
  const { vin, now } = request;
  const { period, coverage } = await readPeriod(reader, vin, choice, now);
  const { range } = period;
  const { first, last } = coverage.stored;
  const { displayName } = (await readVehicles(reader)).find(
    vehicle => vehicle.vin === vin,
  );
  const read = await layout.open(reader, request);
  const columns = Object.values(layout.columns);
  const asEntry = record => ({
    startedAt: record.startedAt,
    row: [
      displayName,
      vin,
      clockTime(record.startedAt),
      clockTime(record.endedAt),
      ...columns.map(valueOf => valueOf(record)),
    ],
  });
  return {
    from: Math.max(range.from, first ?? Infinity),
    to: Math.min(range.to, last + 1),
    entriesIn: async (from, to) =>
      (
        await read({
          from: Math.max(from, range.from),
          to: Math.min(to, range.to),
        })
      ).map(asEntry),
  };
}

async function readLines(vehicles) {
  const lines = [];
  const end = max(vehicles, vehicle => vehicle.to);
  for (
    let from = min(vehicles, vehicle => vehicle.from);
    from < end;
    from += SLICE
  ) {
    let entries = [];
    for (const vehicle of vehicles) {
      entries = entries.concat(await vehicle.entriesIn(from, from + SLICE));
    }
    if (entries.length > 0) {
      entries.sort((a, b) => a.startedAt - b.startedAt);
      lines.push(asLines(entries.map(entry => entry.row)));
    }
  }
  return lines;
}

/** The export of `kind`, charges or drives: what counts in a period, oldest first, under one header, in short pieces. */
export async function readCsvPieces(
  { db, clock, secrets },
  kind,
  vins,
  choice,
  filter,
) {
  const layout = LAYOUTS[kind];
  const request = {
    choice,
    filter,
    now: clock.now(),
    hasFuelKey: await mayUsePrices(secrets),
  };
  const header = [
    'vehicle',
    'vin',
    'start',
    'end',
    ...Object.keys(layout.columns),
  ];
  async function readAll(reader) {
    const vehicles = [];
    for (const vin of vins) {
      vehicles.push(await openVehicle(reader, layout, { ...request, vin }));
    }
    return readLines(vehicles);
  }
  const lines = await inOneZone(() => db.read(readAll));
  return [asLines([header]), ...lines];
}

/** The same as one text. */
export const readCsv = async (...request) =>
  BYTE_ORDER_MARK + (await readCsvPieces(...request)).join('');

/** As in charges-estimated-000001-3M-2026-06-30.csv. A place's name stays out of it. */
export function exportName({ kind, vin, choice, filter = {} }, now) {
  const parts = [
    kind,
    filter.estimated && 'estimated',
    'placeId' in filter && 'one-place',
    vin.replace(/\W/g, '').slice(-6),
    choice.firstDay
      ? `${choice.firstDay}-to-${choice.lastDay}`
      : `${choice}-${dayOf(now)}`,
  ];
  return `${parts.filter(Boolean).join('-')}.csv`;
}
