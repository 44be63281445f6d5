const INVISIBLE =
  /[\u00AD\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// A joiner stays inside a name, where it binds emoji, but is no name by itself.
const JOINERS_AT_ENDS = /^[\u200D ]+|[\u200D ]+$/g;

/** Typed or pasted text on one line, without what cannot be seen. */
export const plainText = typed =>
  typed
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .replace(JOINERS_AT_ENDS, '');
