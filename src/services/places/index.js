import { greatest } from 'd3-array';
import { readFastSpots, readTotalsBySpot } from '@/db/places';
import { readSettings } from '@/db/settings';
import { isLocatedSpot } from '@/engine/cost/places';
import { nextPriceQuestion } from '@/engine/cost/priceQuestion';
import { readPeriod } from '../totals/periods';
import { readPlace } from '../costs/placeEdits';
import { readDirectory, readNames } from './names';

async function readTotalsByPlace(reader, vin, range) {
  const { placeOf } = await readDirectory(reader);
  const totals = new Map();
  for (const row of await readTotalsBySpot(reader, vin, range)) {
    const place = placeOf(row[0], row[1]);
    const total = totals.get(place);
    totals.set(place, {
      id: place.id,
      isSupercharger: place.isSupercharger,
      sessions: row[2] + (total?.sessions ?? 0),
      kwh: row[3] + (total?.kwh ?? 0),
      cents: row[4] + (total?.cents ?? 0),
      estimatedCents: row[5] + (total?.estimatedCents ?? 0),
      fastEstimatedCents: row[6] + (total?.fastEstimatedCents ?? 0),
    });
  }
  const names = await readNames(reader, [...totals.keys()]);
  const places = [...totals.values()];
  places.forEach((place, index) => {
    place.name = names[index];
  });
  return places.sort((a, b) => b.cents - a.cents || b.kwh - a.kwh);
}

async function readHomeId(reader) {
  const fast = new Set(await readFastSpots(reader));
  const candidates = [...(await readDirectory(reader)).sessionCounts()].filter(
    ([{ id, spots }]) =>
      isLocatedSpot(id) && !spots.every(spot => fast.has(spot)),
  );
  return greatest(candidates, ([, sessions]) => sessions)?.[0].id ?? null;
}

export function createPlaceService({ db, clock }) {
  async function readList(reader, vin, choice) {
    const periodRead = await readPeriod(reader, vin, choice, clock.now());
    const places = await readTotalsByPlace(
      reader,
      vin,
      periodRead.period.range,
    );
    return { ...periodRead, places };
  }
  return {
    /** The period's places, dearest first. */
    list: (vin, choice) => db.read(reader => readList(reader, vin, choice)),

    priceQuestion: (vin, choice) =>
      db.read(async reader =>
        nextPriceQuestion(
          (await readList(reader, vin, choice)).places,
          await readSettings(reader),
        ),
      ),

    one: id => db.read(reader => readPlace(reader, id, clock.now())),

    /** The busiest place that is not a fast charger, or null. */
    homeId: () => db.read(readHomeId),
  };
}
