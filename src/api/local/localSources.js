import { createFuelSource, EIA } from '../fuelSource';
import { EIA_ELECTRICITY_PATH } from '../paths';
import ProviderError from '../ProviderError';
import { createVehicleSource, TESSIE } from '../vehicleSource';
import { answerAsEia, answerOnElectricity } from './eiaReplies';
import { answerAsTessie } from './replies';

// A fault is an HTTP status, 'timeout' or 'no-network'.
function raise(provider, fault) {
  if (fault === 'timeout') {
    throw ProviderError.timeout(provider);
  }
  if (fault) {
    throw typeof fault === 'number'
      ? ProviderError.fromStatus(provider, fault)
      : ProviderError.offline(provider);
  }
}

/**
 * Stand-ins for both providers that never touch the network. They answer in the
 * wire formats, so the real adapters read their replies. `faults` may hold a
 * fault for `tessie` and one for `eia`, and may be changed at any time.
 */
export const createLocalSources = ({
  getVehicles,
  getPrices,
  electricity = [],
  faults = {},
}) => ({
  vehicles: () =>
    createVehicleSource(async (path, query) => {
      raise(TESSIE, faults.tessie);
      return answerAsTessie(await getVehicles(), path, query);
    }),
  fuel: () =>
    createFuelSource(async (path, query) => {
      raise(EIA, faults.eia);
      return path === EIA_ELECTRICITY_PATH
        ? answerOnElectricity(electricity)
        : answerAsEia(getPrices, query);
    }),
});
