import { createComparisonService } from './comparisonService';
import { createCostEditService } from './costs/costEditService';
import { createPlaceService } from './costs/placeService';
import { createCountingService } from './countingService';
import { createKeyService } from './keyService';
import { createListService } from './listService';
import { readOverview } from './overviewService';
import { createReportService } from './reportService';
import { createRouteService } from './routeService';
import { createSettingsService } from './settingsService';
import { createSyncService } from './sync/syncService';
import { createTipService } from './tipService';
import { createVehicleService } from './vehicleService';

/**
 * Every service over one database. It is handed `db`, `secrets`, `sources`,
 * `clock` and `tipStore`, so the phone, the preview, the tests and the scripts
 * all run the same code.
 */
export function createWorkspace(parts) {
  const sync = createSyncService(parts);
  return {
    sync,
    keys: createKeyService({ ...parts, sync }),
    overview: () => readOverview(parts),
    vehicles: createVehicleService({ ...parts, sync }),
    settings: createSettingsService(parts),
    comparison: createComparisonService(parts),
    reports: createReportService(parts),
    costEdits: createCostEditService(parts),
    places: createPlaceService(parts),
    counting: createCountingService(parts),
    lists: createListService(parts),
    routes: createRouteService(parts),
    tips: createTipService(parts),
  };
}
