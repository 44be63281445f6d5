/** What stands before a masked street address. No label that is shown starts with it. */
export const MASK = '\u0001';
