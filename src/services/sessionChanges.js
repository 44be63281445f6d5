/** A plan for what follows from sessions in `range` that were added, moved or left out. */
export const afterSessionsChange = (_vin, _range) => () => [];
