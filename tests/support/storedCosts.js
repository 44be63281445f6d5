/** Every cost that lists and totals read must be what the sheet works out afresh. */
export async function expectStoredCostsToBeCurrent(owner) {
  const stored = await owner.db.read(reader =>
    reader.all(
      `SELECT vin, id, cost_cents AS cents, cost_origin AS origin
      FROM charge_sessions WHERE left_out = 0`,
    ),
  );
  const recomputed = [];
  for (const { vin, id } of stored) {
    const { cents, origin } = (await owner.lists.session({ vin, id })).cost;
    recomputed.push({ vin, id, cents, origin });
  }
  expect(stored.map(row => ({ ...row }))).toEqual(recomputed);
}
