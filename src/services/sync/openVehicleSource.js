import ProviderError from '@/api/ProviderError';
import { TESSIE } from '@/api/vehicleSource';
import { readSyncNotes } from '@/db/syncProgress';
import { waitLeft } from './providerGate';

export async function requireToken(secrets) {
  const token = await secrets.get('vehicleToken');
  if (token === null) {
    throw new ProviderError(
      TESSIE,
      'unauthorized',
      'needs a token, and none is saved',
      { lacksToken: true },
    );
  }
  return token;
}

/** For a request outside a sync, which also keeps to a wait that Tessie has asked for. */
export async function openVehicleSource(
  { db, secrets, sources, clock },
  signal,
) {
  const wait = waitLeft((await db.read(readSyncNotes)).tessieWait, clock.now());
  if (wait > 0) {
    throw ProviderError.rateLimited(TESSIE, wait);
  }
  return sources.vehicles(await requireToken(secrets), signal);
}
