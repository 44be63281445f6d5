import ProviderError from '@/api/ProviderError';
import { TESSIE } from '@/api/vehicleSource';
import { putSyncNote, readSyncNotes } from '@/db/syncProgress';
import { waitAfter, waitLeft } from './providerGate';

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

/** One request outside a sync. It shares with syncs any wait that Tessie asks for. */
export async function askTessie({ db, secrets, sources, clock }, signal, ask) {
  const wait = waitLeft((await db.read(readSyncNotes)).tessieWait, clock.now());
  if (wait > 0) {
    throw ProviderError.rateLimited(TESSIE, wait);
  }
  const source = sources.vehicles(await requireToken(secrets), signal);
  return ask(source).catch(async error => {
    if (error.kind === 'rate-limited') {
      const note = { from: clock.now(), duration: waitAfter(error) };
      await db.write(() => [putSyncNote('tessieWait', note)]);
    }
    throw error;
  });
}
