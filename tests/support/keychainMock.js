export const entries = new Map();

export const ACCESSIBLE = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
};

export const hasGenericPassword = async ({ service }) => entries.has(service);
export const getGenericPassword = async ({ service }) =>
  entries.get(service) ?? false;
export const resetGenericPassword = async ({ service }) =>
  entries.delete(service);

export async function setGenericPassword(username, password, options) {
  entries.set(options.service, { username, password, ...options });
  return { service: options.service };
}
