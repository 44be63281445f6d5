import { groups } from 'd3-array';
import { putSettings, readSettings } from '@/db/settings';
import { readSumsBySpot } from '@/db/totals';
import { phoneZone } from '@/engine/calendar';
import { nextPriceQuestion } from '@/engine/cost/priceQuestion';
import { dayAt } from '@/engine/cost/tariffs';
import { addUp } from '@/engine/cost/totals';
import { reachOf } from '@/engine/periods';
import { startingZone, zonesNear } from '@/engine/places/placeZones';
import { isLocatedSpot, positionOfSpot } from '@/engine/places/spots';
import { asTotal } from '@/engine/shortfalls';
import { readEvidence, readPeriod } from '../totals';
import { homeIn, readDirectory } from './directory';

async function readSumsByPlace(reader, { placeOf }, { vin, period }) {
  const sums = await readSumsBySpot(reader, vin, period.range);
  return groups(sums, ({ spot, pinId }) => placeOf(spot, pinId))
    .map(([{ id, kind, name, spots }, parts]) =>
      Object.assign(parts.length > 1 ? addUp(parts) : parts[0], {
        id,
        kind,
        name,
        spots,
      }),
    )
    .sort((a, b) => b.cents - a.cents || b.kwh - a.kwh);
}

/** A place as its page and the rate editor show it, or null. `today` is its own, and `zones` are those near it. */
async function readPlace(reader, id, now) {
  const place = (await readDirectory(reader)).find(id);
  if (!place) {
    return null;
  }
  const { pin, name } = place;
  const facts = {
    id: place.id,
    name,
    ownName: pin?.ownName ?? null,
    rates: pin?.rates ?? [],
    hasPosition: isLocatedSpot(place.id),
  };
  if (!facts.hasPosition) {
    return facts;
  }
  const position = pin ?? positionOfSpot(place.id);
  const zone = pin?.zone ?? startingZone(position, phoneZone(), now);
  return {
    ...facts,
    zone,
    zones: zonesNear(position, now, zone),
    today: dayAt({ zone }, now),
  };
}

export function createPlaceService({ db, clock }) {
  async function readQuestions(reader, vins, choice) {
    const [directory, settings] = await Promise.all([
      readDirectory(reader),
      readSettings(reader),
    ]);
    return Promise.all(
      vins.map(async vin => {
        const scope = await readPeriod(reader, vin, choice, clock.now());
        return nextPriceQuestion(
          await readSumsByPlace(reader, directory, scope),
          settings,
        );
      }),
    );
  }

  return {
    /** The period's places, dearest first. Their `total` says what they lack. */
    list: (vin, choice) =>
      db.read(async reader => {
        const scope = await readPeriod(reader, vin, choice, clock.now());
        const places = await readSumsByPlace(
          reader,
          await readDirectory(reader),
          scope,
        );
        const [{ evidence }] = await readEvidence(reader, scope, [
          reachOf(scope.period),
        ]);
        return { places, total: asTotal(addUp(places), evidence) };
      }),

    priceQuestion: async (vin, choice) =>
      (await db.read(reader => readQuestions(reader, [vin], choice)))[0],

    hasQuestions: async (vins, choice) =>
      (await db.read(reader => readQuestions(reader, vins, choice))).some(
        Boolean,
      ),

    passOver: ({ key }) =>
      db.write(async reader => [
        putSettings({
          passedQuestions: [
            ...(await readSettings(reader)).passedQuestions,
            key,
          ],
        }),
      ]),

    one: id => db.read(reader => readPlace(reader, id, clock.now())),

    homeId: async () => homeIn(await db.read(readDirectory))?.id ?? null,
  };
}
