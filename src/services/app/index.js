import { createSampleSources } from '@/api/local/sampleSources';
import { failingAs } from '@/db/connection';
import { putSettings, readSettings } from '@/db/settings';
import StorageError from '@/db/StorageError';
import { createTransferService } from '../backup';
import { planSampleRates } from '../costs/sampleRates';
import { createAppFolder } from './folder';
import { openStoredData } from './upgrade';
import { createWorkspace } from './workspace';

const OWN_FILE = 'ev-cost-tracker.sqlite';
const SAMPLE_FILE = 'sample.sqlite';

// The stand-ins take any key, so sample data never touches the keychain.
const SAMPLE_SECRETS = { has: async () => true, get: async () => 'sample' };

/** Opens, swaps, restores and erases the two workspaces: the owner's, and the sample. */
export function createAppService({
  location,
  fileSystem,
  documents,
  ...parts
}) {
  const { secrets, clock, onChange, onUpgrade } = parts;
  const folder = createAppFolder({ location, fileSystem });
  let ownDb = null;
  let shown = null;
  let workspace = null;

  async function open(name, beforeCreate) {
    await folder.finishReplacement(name).catch(failingAs('unreadable'));
    return openStoredData({
      ...folder.file(name),
      beforeCreate,
      onUpgrade,
      onWrite: onChange,
    });
  }

  // iOS keeps the keychain after an uninstall, so keys without a database are leftovers.
  const openOwn = async () =>
    (ownDb ??= await open(OWN_FILE, () => secrets.clear()));

  async function close() {
    await workspace?.sync.stop();
    const databases = new Set([shown?.db, ownDb].filter(Boolean));
    workspace = shown = ownDb = null;
    for (const db of databases) {
      await db.close();
    }
  }

  async function launch() {
    await close();
    await folder.clearTransit().catch(failingAs('unreadable'));
    const { sampleSince } = await (await openOwn()).read(readSettings);
    const isSample = sampleSince !== null;
    if (!isSample) {
      await folder.erase(SAMPLE_FILE);
    }
    shown = {
      ...parts,
      db: ownDb,
      ownDb,
      sampleSince,
      ...(isSample && {
        db: await open(SAMPLE_FILE),
        secrets: SAMPLE_SECRETS,
        sources: createSampleSources(sampleSince, clock),
        selectsFirstVehicles: true,
      }),
    };
    workspace = createWorkspace(shown);
    return { isSample };
  }

  const showSample = async sampleSince =>
    (await openOwn()).write(() => [putSettings({ sampleSince })]);

  async function enterSample() {
    await close();
    await folder.erase(SAMPLE_FILE);
    const sampleDb = await open(SAMPLE_FILE);
    await sampleDb.write(planSampleRates).finally(sampleDb.close);
    await showSample(clock.now());
    return launch();
  }

  // A backup of sample data comes back as sample data, never over the owner's.
  async function replaceWith(staged, { sampleSince }) {
    if (sampleSince === null) {
      await folder.commitReplacement(OWN_FILE, staged);
    } else {
      await folder.commitReplacement(SAMPLE_FILE, staged);
      await showSample(sampleSince);
    }
  }

  async function eraseFiles() {
    await close();
    await folder.clearTransit();
    await folder.erase(OWN_FILE);
    await folder.erase(SAMPLE_FILE);
  }

  return {
    workspace: () => workspace,
    transfers: createTransferService({
      folder,
      fileSystem,
      documents,
      clock,
      shown: () => shown,
      own: () => ownDb,
      replaceWith,
    }),
    launch,
    close,
    enterSample,
    leaveSample: () => showSample(null).then(launch),

    /** The keys go first. The files go even if the keychain refuses. */
    async eraseEverything() {
      try {
        await secrets.clear().finally(eraseFiles);
      } catch (error) {
        throw new StorageError('undeleted', error);
      }
      return launch();
    },
  };
}
