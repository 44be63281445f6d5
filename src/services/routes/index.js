import { decode, encode } from '@googlemaps/polyline-codec';
import { sum } from 'd3-array';
import { MAP_DAYS } from '@/config/constants';
import { readSessions } from '@/db/chargeSessions';
import {
  putDrivePath,
  readDrivesAround,
  readDriveStarts,
  readDrivesWithPaths,
} from '@/db/drives';
import { readSumsBySpot } from '@/db/totals';
import { dayOf, rangeOfDays } from '@/engine/calendar';
import { hasPosition } from '@/engine/places/spots';
import { addUp } from '@/engine/cost/totals';
import { distinctDays } from '@/engine/days';
import { groupIntoDots } from '@/engine/places/dots';
import { ALL_TIME, lastDays } from '@/engine/periods';
import { asTotal } from '@/engine/shortfalls';
import { readDirectory, withPlaceNames } from '../places/directory';
import { askTessie } from '../sync/askTessie';
import { howFarRead, readCoverage, readEvidence } from '../totals';

const AFTER_EVERYTHING = { from: ALL_TIME.to, to: ALL_TIME.to };

const dayOrNull = instant => (instant === null ? null : dayOf(instant));

const isDrawable = path => path.length > 1;

function withLine({ polyline, startLat, startLon, endLat, endLon, ...drive }) {
  const path = decode(polyline ?? '').map(([lat, lon]) => ({ lat, lon }));
  const ends = [
    { lat: startLat, lon: startLon },
    { lat: endLat, lon: endLon },
  ].filter(hasPosition);
  const traced = isDrawable(path);
  return { ...drive, traced, line: traced ? path : ends };
}

async function readNeighbours(reader, vin, range) {
  const { earlier, later } = await readDrivesAround(reader, vin, range);
  return { earlierDay: dayOrNull(earlier), laterDay: dayOrNull(later) };
}

export function createRouteService(parts) {
  const { db, clock } = parts;

  const readHowFar = async (reader, vin, range) =>
    howFarRead(await readCoverage(reader, vin, clock.now()), range);

  async function readDots(reader, vin) {
    const range = lastDays(MAP_DAYS, clock.now());
    const coverage = await readCoverage(reader, vin, clock.now());
    const [{ evidence }] = await readEvidence(reader, { vin, coverage }, [
      range,
    ]);
    const sums = await readSumsBySpot(reader, vin, range);
    const sessions = withPlaceNames(
      await readDirectory(reader),
      await readSessions(reader, vin, range),
    );
    const dots = groupIntoDots(sessions, sums, evidence);
    return {
      dots,
      total: asTotal(addUp(dots.map(dot => dot.total)), evidence),
    };
  }

  return {
    /** The map's `dots`, and their `total`. */
    charging: vin => db.read(reader => readDots(reader, vin)),

    /** A day's drives: by default the latest day that has any. With no drives at all, `day` is null. */
    day: (vin, chosenDay) =>
      db.read(async reader => {
        const day =
          chosenDay ??
          (await readNeighbours(reader, vin, AFTER_EVERYTHING)).earlierDay;
        if (day === null) {
          return {
            day,
            drives: [],
            ...(await readHowFar(reader, vin, ALL_TIME)),
          };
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
          ...(await readHowFar(reader, vin, range)),
        };
      }),

    /** Oldest first. */
    daysWithDrives: async vin =>
      distinctDays(await db.read(reader => readDriveStarts(reader, vin))),

    /** False if Tessie has no path for the drive. That is not stored, as it may have one later. */
    async fetchPath(vin, drive, signal) {
      const path = await askTessie(parts, signal, source =>
        source.getPath(vin, drive.startedAt, drive.endedAt),
      );
      if (!isDrawable(path)) {
        return false;
      }
      const polyline = encode(path.map(({ lat, lon }) => [lat, lon]));
      await db.write(() =>
        signal.aborted ? [] : [putDrivePath(vin, drive, polyline)],
      );
      return true;
    },
  };
}
