import { dropPin, putPin, readMiddleOfSpot, readPins } from '@/db/places';
import { SCOPES } from '@/db/sessionCosts';
import {
  isLocatedSpot,
  positionOfSpot,
  spotOf,
  spotsAround,
} from '@/engine/cost/places';
import { dayAt, rateStart } from '@/engine/cost/tariffs';
import { ALL_TIME } from '@/engine/periods';
import { ExpectedError } from '@/utils/wording/failures';
import { readDirectory, readNames } from '../places/names';
import { readUnreadOfFleet } from '../totals';
import { readEffect, readPricing, reprice } from './pricing';

/** A place as its page and the rate editor show it, or null. `today` is the place's own. */
export async function readPlace(reader, id, now) {
  const place = (await readDirectory(reader)).find(id);
  if (!place) {
    return null;
  }
  const [name] = await readNames(reader, [place]);
  const hasPosition = isLocatedSpot(place.id);
  return {
    id: place.id,
    name,
    ownName: place.ownName,
    isSupercharger: place.isSupercharger,
    rates: place.rates,
    hasPosition,
    today: hasPosition ? dayAt(positionOfSpot(place.id), now) : null,
  };
}

async function readAsPin(reader, pins, id) {
  const place =
    pins.find(pin => spotOf(pin) === id) ??
    (await readDirectory(reader)).find(id);
  if (!place || !isLocatedSpot(id)) {
    throw new ExpectedError(
      'No session that counts is at this place any more.',
    );
  }
  return place.pinId === null
    ? {
        ...place,
        ...(await readMiddleOfSpot(reader, place.id)),
        pinId: Math.max(0, ...pins.map(pin => pin.pinId)) + 1,
      }
    : place;
}

/** A place is pinned for as long as it has a name or a rate of the owner's. */
async function readEdit(reader, id, { change, firstDay = null }) {
  const stored = await readPins(reader);
  const before = await readAsPin(reader, stored, id);
  const pin = { ...before, ...change(before) };
  const others = stored.filter(other => other.pinId !== pin.pinId);
  const wasPinned = others.length < stored.length;
  const isPinned = pin.ownName !== null || pin.rates.length > 0;
  return {
    pins: isPinned
      ? [...others, pin].sort((a, b) => a.pinId - b.pinId)
      : others,
    range: { ...ALL_TIME, from: rateStart(pin, firstDay) },
    commands: isPinned ? putPin(pin) : dropPin(pin.pinId),
    scope:
      wasPinned && isPinned
        ? SCOPES.atPin(pin.pinId, rateStart(pin, firstDay))
        : SCOPES.near(spotsAround(pin)),
  };
}

const withoutRate = (rates, firstDay) =>
  rates.filter(rate => rate.firstDay !== firstDay);

const savingRate = rate => ({
  firstDay: rate.firstDay,
  change: ({ rates }) => ({
    rates: [...withoutRate(rates, rate.firstDay), rate],
  }),
});

const removingRate = firstDay => ({
  firstDay,
  change: ({ rates }) => ({ rates: withoutRate(rates, firstDay) }),
});

/** A rate takes the place of one there with the same first day. */
export function createPlaceEdits({ db, clock }) {
  const save = (id, edit) =>
    db.write(async reader => {
      const { commands, scope } = await readEdit(reader, id, edit);
      return [...commands, reprice(scope)];
    });
  const preview = (id, edit) =>
    db.read(async reader => {
      const { pins, scope, range } = await readEdit(reader, id, edit);
      return {
        ...(await readEffect(reader, scope, await readPricing(reader, pins))),
        shortfalls: await readUnreadOfFleet(reader, range, clock.now()),
      };
    });
  return {
    rename: (id, ownName) => save(id, { change: () => ({ ownName }) }),
    previewRate: (id, rate) => preview(id, savingRate(rate)),
    saveRate: (id, rate) => save(id, savingRate(rate)),
    previewRemoval: (id, firstDay) => preview(id, removingRate(firstDay)),
    removeRate: (id, firstDay) => save(id, removingRate(firstDay)),
  };
}
