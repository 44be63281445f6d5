import { createSampleSources } from '@/api/local/sampleSources';
import { putSettings, readSettings } from '@/db/settings';
import { openStoredData } from './upgrade';
import { createWorkspace } from './workspace';

const OWN_FILE = 'ev-cost-tracker.sqlite';
const SAMPLE_FILE = 'sample.sqlite';

// The stand-ins take any key, so sample data never touches the keychain.
const SAMPLE_SECRETS = { has: async () => true, get: async () => 'sample' };

/** Opens, swaps and erases the two workspaces: the owner's, and the sample. */
export function createAppService({
  location,
  secrets,
  sources,
  clock,
  tipStore,
  onChange,
  onSyncStatus,
}) {
  let ownDb = null;
  let sampleDb = null;
  let workspace = null;

  const open = (name, beforeCreate) =>
    openStoredData({ name, location, beforeCreate, onWrite: onChange });

  // iOS keeps the keychain after an uninstall, and erasing may have been
  // interrupted. Either way, keys without a database are leftovers.
  const openOwn = () => open(OWN_FILE, () => secrets.clear());

  async function close() {
    await workspace?.sync.stop();
    const databases = [sampleDb, ownDb].filter(Boolean);
    workspace = sampleDb = ownDb = null;
    for (const db of databases) {
      await db.close();
    }
  }

  async function launch() {
    await close();
    ownDb = await openOwn();
    const { sampleSince } = await ownDb.read(readSettings);
    const isSample = sampleSince !== null;
    sampleDb = isSample ? await open(SAMPLE_FILE) : null;
    workspace = createWorkspace({
      ...(isSample
        ? {
            db: sampleDb,
            secrets: SAMPLE_SECRETS,
            sources: createSampleSources(sampleSince, clock),
            selectsFirstVehicles: true,
          }
        : { db: ownDb, secrets, sources }),
      clock,
      tipStore,
      onChange,
      onSyncStatus,
    });
    return { isSample };
  }

  async function eraseSample() {
    await close();
    await (await open(SAMPLE_FILE)).erase();
    await (await open(SAMPLE_FILE)).close();
  }

  async function launchWithSample(sampleSince) {
    ownDb = await openOwn();
    await ownDb.write(() => [putSettings({ sampleSince })]);
    return launch();
  }

  return {
    workspace: () => workspace,
    launch,
    close,

    async enterSample() {
      await eraseSample();
      return launchWithSample(clock.now());
    },

    async leaveSample() {
      await eraseSample();
      return launchWithSample(null);
    },

    /** After the one commit that drops the data, any launch finishes the job. */
    async eraseEverything() {
      if (sampleDb) {
        await eraseSample();
      }
      await close();
      await (await openOwn()).erase();
      return launch();
    },
  };
}
