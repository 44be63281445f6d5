import { maskedIfAddress, unlessStreet } from '@/api/address';
import { openDatabase } from '@/db/database';
import { putPin, readCleaning, readPins } from '@/db/places';
import { dropBlocks } from '@/db/regionBlocks';
import { putSettings, readSettings } from '@/db/settings';
import { readVehicles } from '@/db/vehicles';
import { phoneZone } from '@/engine/calendar';
import { startingZone } from '@/engine/places/placeZones';
import { repriceAll } from '../costs/pricing';
import { recountAll } from '../counting/recount';

// Raise this with any change to a rule whose results are stored.
const RULES_VERSION = 2;

const giveZones = async reader =>
  (await readPins(reader))
    .filter(pin => pin.zone === null)
    .flatMap(pin =>
      putPin({ ...pin, zone: startingZone(pin, phoneZone(), Date.now()) }),
    );

const maskAddresses = reader =>
  Promise.all([
    readCleaning(reader, 'saved_location', maskedIfAddress),
    readCleaning(reader, 'town', unlessStreet),
  ]);

const REBUILDS = [
  maskAddresses,
  giveZones,
  repriceAll,
  dropBlocks(),
  recountAll,
];

const isCurrent = async reader =>
  (await readSettings(reader)).rulesVersion === RULES_VERSION;

/** Works out again all that is stored and derived, unless today's rules wrote it. */
export const planUpgrade = async reader =>
  (await isCurrent(reader))
    ? []
    : [...REBUILDS, putSettings({ rulesVersion: RULES_VERSION })];

/** Opens a database, in today's format and by today's rules. */
export async function openStoredData({ onUpgrade, ...file }) {
  const db = await openDatabase(file);
  try {
    if (!(await db.read(isCurrent))) {
      if ((await db.read(readVehicles)).length > 0) {
        onUpgrade?.();
      }
      const hadAddresses = (await db.read(maskAddresses)).some(
        ([, rows]) => rows.length > 0,
      );
      await db.write(planUpgrade);
      if (hadAddresses) {
        // Pages can keep scraps of an address that was masked.
        await db.compact();
      }
    }
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
