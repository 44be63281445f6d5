import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createHttpSources } from '@/api/httpSources';
import { createAppService } from '@/services/app';
import { systemDocuments } from '@/services/phone/documents';
import { sheets } from './documentPickerMock';
import { FileSystem } from './fileAccessMock';
import { FUEL_KEY, TOKEN } from './providerServer';
import { memorySecrets, setUpWorld, testClock } from './testOwner';

jest.mock('@react-native-documents/picker', () =>
  require('./documentPickerMock'),
);

export const FIXTURES = join(__dirname, '../fixtures');
export const RELEASE_1_0 = join(FIXTURES, 'release-1.0');
export const RELEASE_1_1 = join(FIXTURES, 'release-1.1');
export const OWN_FILE = 'ev-cost-tracker.sqlite';

/** Gives a test file phones: the app service on a real folder, with no screens. */
export function setUpApps() {
  const apps = [];
  // Declared first, so that the apps close before their folders go.
  afterEach(() => Promise.all(apps.splice(0).map(app => app.close())));
  const world = setUpWorld();
  beforeEach(() =>
    Object.assign(sheets, {
      saveIn: world.folder,
      pick: null,
      lastSaved: null,
    }),
  );

  world.newPhone = ({
    location = join(world.folder, `phone-${apps.length}`),
  } = {}) => {
    mkdirSync(location, { recursive: true });
    const secrets = memorySecrets();
    const app = createAppService({
      location,
      secrets,
      fileSystem: FileSystem,
      documents: systemDocuments,
      sources: createHttpSources(world.providers.origins),
      clock: testClock(),
    });
    apps.push(app);
    return {
      ...app,
      location,
      secrets,
      ownPath: join(location, OWN_FILE),
      files: () => readdirSync(location, { recursive: true }),

      async connect(vehicles) {
        world.providers.vehicles = vehicles;
        await app.launch();
        await app
          .workspace()
          .keys.verifyAndSave(
            { vehicleToken: TOKEN, fuelKey: FUEL_KEY },
            new AbortController().signal,
          );
        await app
          .workspace()
          .vehicles.select(vehicles.map(vehicle => vehicle.vin));
      },

      async saveBackup() {
        await app.transfers.saveBackup();
        return sheets.lastSaved;
      },

      pick(path) {
        sheets.pick = path;
        return app.transfers.pickBackup();
      },

      async restore(path) {
        await app.transfers.restore((await this.pick(path)).contents);
        return app.launch();
      },
    };
  };
  return world;
}
