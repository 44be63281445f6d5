import { createHttpSources } from '@/api/httpSources';
import { createLocalTipStore } from '@/api/local/localTipStore';
import { PROVIDER_ORIGINS } from '@/config/providers';
import { systemClock } from './clock';
import { createKeychainSecrets } from './keychain';

/** What the services are handed on a phone. */
export const createPhoneParts = () => ({
  // The native projects keep this folder out of backups.
  location: 'NoBackup',
  secrets: createKeychainSecrets(),
  sources: createHttpSources(PROVIDER_ORIGINS),
  clock: systemClock,
  tipStore: __DEV__ ? createLocalTipStore() : null,
});
