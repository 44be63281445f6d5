import ProviderError from '@/api/ProviderError';
import { putSettings } from '@/db/settings';
import {
  dropSyncNotes,
  makeRereadDue,
  noteNewToken,
  putSyncNote,
  readSyncNotes,
} from '@/db/syncProgress';
import { readVehicles } from '@/db/vehicles';
import { storeAccountVehicles } from '../sync/accountSync';

// Another account may hold other records for the same car.
const planNewToken = () => [makeRereadDue(), noteNewToken()];

async function planNewAccount(reader, listed, now) {
  const known = (await readVehicles(reader)).filter(
    vehicle => vehicle.inAccount,
  );
  const vins = vehicles =>
    vehicles
      .map(vehicle => vehicle.vin)
      .sort()
      .join();
  return [
    storeAccountVehicles(listed, now),
    ...planNewToken(),
    putSettings(
      vins(known) === vins(listed) ? {} : { needsVehicleChoice: true },
    ),
  ];
}

export const createKeyService = ({
  db,
  secrets,
  sources,
  clock,
  sync,
  onChange,
}) => ({
  /**
   * Tries each key that is given, and saves them only if all work. Resolves to
   * the failures by key name: none when they were saved.
   */
  async verifyAndSave({ vehicleToken, fuelKey }, signal) {
    const failures = {};
    const noting = name => error => {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      failures[name] = { kind: error.kind, message: error.message };
    };
    const [listed] = await Promise.all([
      vehicleToken &&
        sources
          .vehicles(vehicleToken, signal)
          .listVehicles()
          .catch(noting('vehicleToken')),
      fuelKey &&
        sources.fuel(fuelKey, signal).verify().catch(noting('fuelKey')),
    ]);
    if (signal.aborted || Object.keys(failures).length > 0) {
      return failures;
    }
    await sync.pausedFor(async () => {
      if (fuelKey) {
        await secrets.set('fuelKey', fuelKey);
      }
      if (vehicleToken) {
        await secrets.set('vehicleToken', vehicleToken);
      }
      await db.write(async reader => [
        ...(vehicleToken
          ? await planNewAccount(reader, listed, clock.now())
          : []),
        // A wait that held for the old key may not hold for this one.
        dropSyncNotes(),
        putSettings(fuelKey ? { fuelKeyRefused: false } : {}),
      ]);
    });
    return failures;
  },

  /** For a token that is not saved here, as the report command's. `mark` differs from one token to the next. */
  noticeToken: mark =>
    db.write(async reader => {
      const { tokenMark = mark } = await readSyncNotes(reader);
      return [
        putSyncNote('tokenMark', mark),
        ...(tokenMark === mark ? [] : planNewToken()),
      ];
    }),

  async remove(name) {
    await sync.pausedFor(() => secrets.remove(name));
    onChange?.();
  },
});
