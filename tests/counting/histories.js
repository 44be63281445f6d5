/** The same records under new ids, 7 s later. */
export function importedAgain({ drives, charges }) {
  const again = record => ({
    ...record,
    id: record.id + 1e6,
    started_at: record.started_at + 7,
    ended_at: record.ended_at + 7,
  });
  return { drives: drives.map(again), charges: charges.map(again) };
}
