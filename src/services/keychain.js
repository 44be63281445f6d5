import * as Keychain from 'react-native-keychain';
import { KEY_NAMES } from '@/config/providers';

const entry = name => ({ service: `com.evcosttracker.${name}` });

/** The secrets, by name. Only whether a key is there is kept in memory. */
export function createKeychainSecrets() {
  const present = new Map();

  async function get(name) {
    const credentials = await Keychain.getGenericPassword(entry(name));
    return credentials ? credentials.password : null;
  }

  async function remove(name) {
    await Keychain.resetGenericPassword(entry(name));
    present.set(name, false);
  }

  return {
    get,
    remove,

    async has(name) {
      if (!present.has(name)) {
        present.set(name, await Keychain.hasGenericPassword(entry(name)));
      }
      return present.get(name);
    },

    async set(name, key) {
      const saved = await Keychain.setGenericPassword(name, key, {
        ...entry(name),
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      });
      if (!saved) {
        throw new Error(
          `The ${KEY_NAMES[name]} could not be saved to the keychain.`,
        );
      }
      present.set(name, true);
    },

    async clear() {
      for (const name of Object.keys(KEY_NAMES)) {
        await remove(name);
      }
    },
  };
}
