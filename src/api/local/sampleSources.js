import { DAY } from '@/config/constants';
import { createLocalSources } from './localSources';
import { SAMPLE_MODELS, simulateVehicle } from './sampleHistory';
import { SAMPLE_ELECTRICITY, samplePrices } from './samplePrices';

const SAMPLE_LENGTH = 3 * 365 * DAY;

/** Two cars whose history begins three years before `startedAt` and ends today. */
export function createSampleSources(startedAt, clock) {
  const since = startedAt - SAMPLE_LENGTH;
  let simulated = null;
  return createLocalSources({
    getVehicles: async () => {
      if (simulated?.day !== Math.floor(clock.now() / DAY)) {
        // Stored figures are drawn first, since simulating takes a moment.
        await clock.sleep(50);
        const now = clock.now();
        simulated = {
          day: Math.floor(now / DAY),
          vehicles: SAMPLE_MODELS.map(model =>
            simulateVehicle(model, since, now),
          ),
        };
      }
      return simulated.vehicles;
    },
    electricity: SAMPLE_ELECTRICITY,
    getPrices: (region, product) =>
      samplePrices(region, product, since, clock.now()),
  });
}
