import { createHttpSources } from '@/api/httpSources';
import { PROVIDER_ORIGINS } from '@/config/providers';
import { systemClock } from './clock';
import { systemDocuments } from './documents';
import { phoneFileSystem } from './fileSystem';
import { createKeychainSecrets } from './keychain';
import { createPhoneTipStore } from './tipStore';

/** What the services are handed on a phone. */
export const createPhoneParts = () => ({
  // The native projects keep this folder out of backups.
  location: 'NoBackup',
  fileSystem: phoneFileSystem,
  documents: systemDocuments,
  secrets: createKeychainSecrets(),
  sources: createHttpSources(PROVIDER_ORIGINS),
  clock: systemClock,
  tipStore: createPhoneTipStore(),
});
