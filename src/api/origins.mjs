// An .mjs file, so that the demo command can use it without a build.

const SECURE = /^https:\/\/[a-z0-9.-]+(:\d+)?$/i;
const LOOPBACK = /^https?:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/i;

/** A key may travel over HTTPS, or in the clear only within this machine. */
export function safeOrigin(address) {
  const origin = address.trim().replace(/\/$/, '');
  if (!SECURE.test(origin) && !LOOPBACK.test(origin)) {
    throw new Error(
      'A provider address must be an https:// origin with no path, or http:// on loopback.',
    );
  }
  return origin;
}
