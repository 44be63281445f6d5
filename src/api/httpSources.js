import { createFuelSource, EIA } from './fuelSource';
import { createJsonGetter } from './httpClient';
import { createVehicleSource, TESSIE } from './vehicleSource';

/** The real providers. Each key is handed to its own provider's client alone. */
export const createHttpSources = (origins, timeouts) => ({
  vehicles: (token, signal) =>
    createVehicleSource(
      createJsonGetter({
        provider: TESSIE,
        origin: origins.tessie,
        headers: { Authorization: `Bearer ${token}` },
        signal,
        timeouts,
      }),
    ),
  fuel: (key, signal) =>
    createFuelSource(
      createJsonGetter({
        provider: EIA,
        origin: origins.eia,
        params: { api_key: key },
        signal,
        timeouts,
      }),
    ),
});
