import { createComparisonService } from '../comparison';
import { createCostEditService } from '../costs';
import { createPlaceService } from '../places';
import { createCountingService } from '../counting';
import { createKeyService } from '../keys';
import { createListService } from '../lists';
import { readOverview } from './overview';
import { createReportService } from '../reports';
import { createRouteService } from '../routes';
import { createSettingsService } from '../settings';
import { createSyncService } from '../sync';
import { createTipService } from '../tips';
import { createVehicleService } from '../vehicles';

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
