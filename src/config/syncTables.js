// What a sync writes even when it finds no new record. Screens do not read again for each such write.
export const SYNC_BOOKKEEPING_TABLES = [
  'vehicles',
  'snapshots',
  'read_stretches',
  'sync_notes',
  'fuel_progress',
];
