import { MAX_RECORD_LIMIT } from '@/config/syncLimits';
import { TESSIE_PATHS } from './paths';
import ProviderError from './ProviderError';
import { readCharges, readDrives, readPath } from './tessieRecords';
import {
  hasVin,
  readHealth,
  readSnapshot,
  readVehicle,
} from './tessieVehicles';

export const TESSIE = 'Tessie';

const secondsBetween = (since, until) => ({
  from: Math.floor(since / 1000),
  to: Math.ceil(until / 1000),
});

/**
 * A reply as `read` sorts it, whose `joinedWith` gives one reply that also
 * holds whatever is new in further ones.
 */
function asReply(entries, read) {
  const identity = entry => entry?.id ?? JSON.stringify(entry);
  const reply = {
    ...read(entries),
    entries,
    joinedWith(others) {
      const extra = new Map(
        others
          .flatMap(other => other.entries)
          .map(entry => [identity(entry), entry]),
      );
      entries.forEach(entry => extra.delete(identity(entry)));
      return extra.size === 0
        ? reply
        : asReply([...entries, ...extra.values()], read);
    },
  };
  return reply;
}

// Only a refusal of the vehicle list says anything about the token.
function blameVehicle(error) {
  throw error.kind === 'unauthorized'
    ? new ProviderError(
        TESSIE,
        'failed',
        `refused access to this vehicle (${error.status})`,
        { status: error.status, refused: true },
      )
    : error;
}

/** The VehicleSource, over a function that GETs Tessie's JSON. Times are in ms. */
export function createVehicleSource(getJson) {
  let listed = null;

  async function getList(path, query) {
    const reply = await getJson(path, query);
    if (!Array.isArray(reply?.results)) {
      throw ProviderError.unreadable(TESSIE);
    }
    return reply.results;
  }

  async function listVehicles() {
    const list = await getList(TESSIE_PATHS.vehicles);
    const byVin = new Map(list.filter(hasVin).map(one => [one.vin, one]));
    listed = [...byVin.values()];
    if (list.length > 0 && listed.length === 0) {
      throw ProviderError.unreadable(TESSIE);
    }
    return listed.map(readVehicle);
  }

  const historyOf = (pathOf, read) => async (vin, since, until, limit) => {
    const entries = await getList(pathOf(vin), {
      ...secondsBetween(since, until),
      limit,
      distance_format: 'mi',
    }).catch(blameVehicle);
    if (entries.length > MAX_RECORD_LIMIT) {
      throw new ProviderError(
        TESSIE,
        'failed',
        'sent far more records than were asked for',
      );
    }
    return asReply(entries, read);
  };

  return {
    listVehicles,

    /** The list holds each car's cached state, so no car is ever woken. */
    async getSnapshot(vin) {
      if (!listed) {
        await listVehicles();
      }
      const vehicle = listed.find(candidate => candidate.vin === vin);
      return vehicle ? readSnapshot(vehicle) : null;
    },

    getBatteryHealth: async () =>
      (await getList(TESSIE_PATHS.batteryHealth))
        .filter(hasVin)
        .map(readHealth),

    getDrives: historyOf(TESSIE_PATHS.drives, readDrives),

    getCharges: historyOf(TESSIE_PATHS.charges, readCharges),

    getPath: async (vin, since, until) =>
      readPath(
        await getList(TESSIE_PATHS.path(vin), secondsBetween(since, until)),
      ),
  };
}
