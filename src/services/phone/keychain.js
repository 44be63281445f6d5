import * as Keychain from 'react-native-keychain';
import { KEY_NAMES } from '@/config/providers';
import { ExpectedError } from '@/utils/wording/failures';

const entry = name => ({ service: `com.evcosttracker.${name}` });

const TROUBLES = {
  get: 'could not be read from this phone’s keychain. Enter it again under Keys.',
  set: 'could not be saved to this phone’s keychain. Please try again.',
  remove: 'could not be removed from this phone’s keychain. Please try again.',
};

// The keychain's own messages name ciphers and status codes.
const failing = (action, name) => cause => {
  throw new ExpectedError(`The ${KEY_NAMES[name]} ${TROUBLES[action]}`, {
    kind: 'keychain',
    cause,
  });
};

/** The secrets, by name. Only whether a key is there is kept in memory. */
export function createKeychainSecrets() {
  const present = new Map();

  async function get(name) {
    const credentials = await Keychain.getGenericPassword(entry(name)).catch(
      failing('get', name),
    );
    return credentials ? credentials.password : null;
  }

  async function remove(name) {
    await Keychain.resetGenericPassword(entry(name)).catch(
      failing('remove', name),
    );
    present.set(name, false);
  }

  return {
    get,
    remove,

    async has(name) {
      if (!present.has(name)) {
        try {
          present.set(name, await Keychain.hasGenericPassword(entry(name)));
        } catch {
          // It may well be there. History stays on show, and `get` says what is wrong.
          return true;
        }
      }
      return present.get(name);
    },

    async set(name, key) {
      const fail = failing('set', name);
      const saved = await Keychain.setGenericPassword(name, key, {
        ...entry(name),
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }).catch(fail);
      if (!saved) {
        fail();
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
