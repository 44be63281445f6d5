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
    listed = list.filter(hasVin);
    if (list.length > 0 && listed.length === 0) {
      throw ProviderError.unreadable(TESSIE);
    }
    return listed.map(readVehicle);
  }

  const getWindow = (path, since, until, limit) =>
    getList(path, {
      ...secondsBetween(since, until),
      limit,
      distance_format: 'mi',
    });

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

    getDrives: async (vin, since, until, limit) =>
      readDrives(
        await getWindow(TESSIE_PATHS.drives(vin), since, until, limit),
      ),

    getCharges: async (vin, since, until, limit) =>
      readCharges(
        await getWindow(TESSIE_PATHS.charges(vin), since, until, limit),
      ),

    getPath: async (vin, since, until) =>
      readPath(
        await getList(TESSIE_PATHS.path(vin), secondsBetween(since, until)),
      ),
  };
}
