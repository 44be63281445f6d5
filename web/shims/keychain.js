// A browser has no keychain, so keys last only as long as the tab.
const storage = window.sessionStorage;

export const ACCESSIBLE = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
};

export const hasGenericPassword = async ({ service }) =>
  storage.getItem(service) !== null;

export const getGenericPassword = async ({ service }) =>
  storage.getItem(service) !== null && { password: storage.getItem(service) };

export async function setGenericPassword(_username, password, { service }) {
  storage.setItem(service, password);
  return { service };
}

export const resetGenericPassword = async ({ service }) =>
  storage.removeItem(service);
