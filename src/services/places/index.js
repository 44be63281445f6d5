import { greatest, groups } from 'd3-array';
import { readFastSpots } from '@/db/places';
import { readSettings } from '@/db/settings';
import { readSumsBySpot } from '@/db/totals';
import { isLocatedSpot } from '@/engine/cost/places';
import { nextPriceQuestion } from '@/engine/cost/priceQuestion';
import { addUp } from '@/engine/cost/totals';
import { reachOf } from '@/engine/periods';
import { asTotal } from '@/engine/shortfalls';
import { readEvidence, readPeriod } from '../totals';
import { readPlace } from '../costs/placeEdits';
import { readDirectory, readNames } from './names';

async function readTotalsByPlace(reader, vin, range) {
  const { placeOf } = await readDirectory(reader);
  const parts = groups(
    await readSumsBySpot(reader, vin, range),
    ({ spot, pinId }) => placeOf(spot, pinId),
  );
  const names = await readNames(
    reader,
    parts.map(([place]) => place),
  );
  const places = parts.map(([{ id, isSupercharger }, sums], index) => ({
    ...addUp(sums),
    id,
    isSupercharger,
    name: names[index],
    fastEstimatedCents: addUp(sums.filter(each => each.isFast)).estimatedCents,
  }));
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
    const scope = await readPeriod(reader, vin, choice, clock.now());
    const places = await readTotalsByPlace(reader, vin, scope.period.range);
    const [{ evidence }] = await readEvidence(reader, scope, [
      reachOf(scope.period),
    ]);
    return { places, total: asTotal(addUp(places), evidence) };
  }
  return {
    /** The period's places, dearest first. Their `total` says what they lack. */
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
