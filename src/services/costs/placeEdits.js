import { least } from 'd3-array';
import { readElectricityPrices } from '@/db/electricityPrices';
import { dropPin, putPin, readMiddleOfSpot, readPins } from '@/db/places';
import { SCOPES } from '@/db/sessionCosts';
import { readVehicles } from '@/db/vehicles';
import { phoneZone } from '@/engine/calendar';
import { monthAt, rateStart } from '@/engine/cost/tariffs';
import { ALL_TIME } from '@/engine/periods';
import { joinPins, metresFromPin } from '@/engine/places/pins';
import { startingZone } from '@/engine/places/placeZones';
import {
  isLocatedSpot,
  positionOfSpot,
  SAME_LABEL_METRES,
  spotOf,
  spotsAround,
} from '@/engine/places/spots';
import { stateAt } from '@/engine/states';
import { ExpectedError } from '@/utils/wording/failures';
import { readDirectory } from '../places/directory';
import { readUnreadOfFleet } from '../totals';
import { readEffect, readPricing, reprice } from './repricing';

/** A place as the Pin that it has, or would get. */
async function readAsPin(reader, directory, place, { pinId, now }) {
  if (!place || !isLocatedSpot(place.id)) {
    throw new ExpectedError(
      'No session that counts is at this place any more.',
    );
  }
  if (place.pin) {
    return place.pin;
  }
  const { centres, labels } = directory.reachOf(place);
  const [middle, ...outposts] = await Promise.all(
    [place.id, ...centres].map(spot => readMiddleOfSpot(reader, spot)),
  );
  const zone = startingZone(positionOfSpot(place.id), phoneZone(), now);
  return {
    pinId,
    ...middle,
    kind: place.kind,
    outposts,
    labels,
    zone,
    ownName: null,
    rates: [],
  };
}

/** The nearest place of the same kind, within reach, that has this name. */
function namesakeNear({ places }, place, pin, name) {
  const metresTo = other => metresFromPin(pin, positionOfSpot(other.id));
  const isCalled = given => given.toLowerCase() === name?.toLowerCase();
  return least(
    places.filter(
      other =>
        other !== place &&
        other.kind === place.kind &&
        [other.givenName, other.name].some(isCalled) &&
        metresTo(other) <= SAME_LABEL_METRES,
    ),
    metresTo,
  );
}

// An edit is handed the stored `pins` and an unused `pinId`, and gives the place's pin `before` and `after`.

const naming =
  (id, ownName) =>
  async (reader, { pinId, now }) => {
    const directory = await readDirectory(reader);
    const place = directory.find(id);
    const before = await readAsPin(reader, directory, place, { pinId, now });
    const neighbour = namesakeNear(directory, place, before, ownName);
    if (!neighbour) {
      return { before, after: { ...before, ownName } };
    }
    const host = await readAsPin(reader, directory, neighbour, {
      pinId: pinId + 1,
      now,
    });
    return {
      before,
      after: { ...joinPins(host, before), ownName: neighbour.givenName },
      joins: {
        name: neighbour.name,
        losesRates: host.rates.length > 0 && before.rates.length > 0,
      },
    };
  };

const changingRates =
  (id, { added = [], firstDays, zone }) =>
  async (reader, { pins, ...newPin }) => {
    let before = pins.find(pin => spotOf(pin, pin.kind) === id);
    if (!before) {
      const directory = await readDirectory(reader);
      before = await readAsPin(reader, directory, directory.find(id), newPin);
    }
    const rates = [
      ...before.rates.filter(rate => !firstDays.includes(rate.firstDay)),
      ...added,
    ];
    const after = { ...before, rates, zone: zone ?? before.zone };
    const since = Math.min(
      ...firstDays.map(firstDay => rateStart(after, firstDay)),
    );
    return { before, after, since: after.zone === before.zone ? since : 0 };
  };

/** A rate takes the place of one with the same first day, and of the one that it `replaces`. */
const savingRate = (id, rate, { replaces = rate, zone } = {}) =>
  changingRates(id, {
    added: [{ usdPerMonth: 0, ...rate }],
    firstDays: [rate.firstDay, replaces.firstDay],
    zone,
  });

const removingRate = (id, firstDay) =>
  changingRates(id, { firstDays: [firstDay] });

/** A place is pinned for as long as it has a name or a rate of the owner's. */
async function readOutcome(reader, edit, now) {
  const pins = await readPins(reader);
  const pinId = Math.max(0, ...pins.map(pin => pin.pinId)) + 1;
  const {
    before,
    after,
    joins,
    since = 0,
  } = await edit(reader, { pins, pinId, now });
  const others = pins.filter(
    pin => pin.pinId !== before.pinId && pin.pinId !== after.pinId,
  );
  const kept = after.ownName !== null || after.rates.length > 0 ? [after] : [];
  const keepsItsSessions =
    !joins && before.rates.length > 0 && after.rates.length > 0;
  return {
    after,
    joins,
    since,
    pins: [...others, ...kept].sort((a, b) => a.pinId - b.pinId),
    commands: [...dropPin(before.pinId), ...kept.flatMap(putPin)],
    scope: keepsItsSessions
      ? SCOPES.atPin(after.pinId, monthAt(after, since).from)
      : SCOPES.near(spotsAround(after)),
  };
}

async function readPreview(reader, edit, now) {
  const { after, joins, since, pins, scope } = await readOutcome(
    reader,
    edit,
    now,
  );
  const { vins, ...effect } = await readEffect(
    reader,
    scope,
    await readPricing(reader, { pins }),
  );
  const [average = null] = await readElectricityPrices(reader, [
    stateAt(after),
  ]);
  return {
    ...effect,
    joins,
    average,
    vehicles: (await readVehicles(reader))
      .filter(({ vin }) => vins.includes(vin))
      .map(vehicle => vehicle.displayName),
    shortfalls: await readUnreadOfFleet(
      reader,
      { ...ALL_TIME, from: since },
      now,
    ),
  };
}

export function createPlaceEdits({ db, clock }) {
  const saving =
    editFor =>
    (...terms) =>
      db.write(async reader => {
        const { commands, scope } = await readOutcome(
          reader,
          editFor(...terms),
          clock.now(),
        );
        return [...commands, reprice(scope)];
      });

  const previewing =
    editFor =>
    (...terms) =>
      db.read(reader => readPreview(reader, editFor(...terms), clock.now()));

  return {
    previewName: previewing(naming),
    rename: saving(naming),
    previewRate: previewing(savingRate),
    saveRate: saving(savingRate),
    previewRemoval: previewing(removingRate),
    removeRate: saving(removingRate),
  };
}
