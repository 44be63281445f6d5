import { decode, encode } from '@googlemaps/polyline-codec';
import { sum } from 'd3-array';
import { MAP_DAYS } from '@/config/constants';
import { readSessions } from '@/db/chargeSessions';
import { putDrivePath } from '@/db/drivePaths';
import {
  readDrivesAround,
  readDrivesWithPaths,
  readDriveTimes,
  readLatestDriveStart,
} from '@/db/drives';
import { dayOf, rangeOfDays, rangeOfMonth } from '@/engine/calendar';
import { lastDays } from '@/engine/periods';
import { hasPosition } from '@/engine/cost/places';
import { groupIntoDots } from '@/engine/dots';
import { openVehicleSource } from './openVehicleSource';

const dayOrNull = instant => (instant === null ? null : dayOf(instant));

function withLine({ polyline, startLat, startLon, endLat, endLon, ...drive }) {
  const path = decode(polyline ?? '').map(([lat, lon]) => ({ lat, lon }));
  const ends = [
    { lat: startLat, lon: startLon },
    { lat: endLat, lon: endLon },
  ].filter(hasPosition);
  const traced = path.length > 1;
  return {
    ...drive,
    traced,
    needsPath: polyline === null,
    line: traced ? path : ends,
  };
}

async function readNeighbours(reader, vin, range) {
  const { earlier, later } = await readDrivesAround(reader, vin, range);
  return { earlierDay: dayOrNull(earlier), laterDay: dayOrNull(later) };
}

export const createRouteService = ({ db, secrets, sources, clock }) => ({
  dots: vin =>
    db.read(async reader =>
      groupIntoDots(
        await readSessions(reader, vin, lastDays(MAP_DAYS, clock.now())),
      ),
    ),

  /** A day's drives: by default the latest day that has any. Null with no drives at all. */
  day: (vin, chosenDay) =>
    db.read(async reader => {
      const day =
        chosenDay ?? dayOrNull(await readLatestDriveStart(reader, vin));
      if (day === null) {
        return null;
      }
      const range = rangeOfDays(day, day);
      const drives = (await readDrivesWithPaths(reader, vin, range)).map(
        withLine,
      );
      return {
        day,
        drives,
        miles: sum(drives, drive => drive.distanceMi),
        ...(await readNeighbours(reader, vin, range)),
      };
    }),

  daysWithDrives: (vin, month) =>
    db.read(async reader => {
      const range = rangeOfMonth(month);
      const drives = await readDriveTimes(reader, vin, range);
      return {
        days: [...new Set(drives.map(drive => dayOf(drive.startedAt)))],
        ...(await readNeighbours(reader, vin, range)),
      };
    }),

  /** Stores a drive's path, even an empty one, so that it is asked for once. */
  async fetchPath(vin, drive, signal) {
    const source = await openVehicleSource({ secrets, sources }, signal);
    const path = await source.getPath(vin, drive.startedAt, drive.endedAt);
    const polyline = encode(path.map(({ lat, lon }) => [lat, lon]));
    await db.write(() =>
      signal.aborted ? [] : [putDrivePath(vin, drive, polyline)],
    );
  },
});
