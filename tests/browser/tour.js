/** Opens every screen and sheet, calling `look` on each. It ends on the Dashboard. */
export default async function tour(
  phone,
  { hasHistory, look = async () => {} },
) {
  async function visit(open, text, close) {
    await open();
    await phone.see(text);
    await look(text);
    if (close) {
      await phone.tap(close);
    }
  }
  const tab = name => () => phone.tab(name);
  const tap = name => () => phone.tap(name);

  await visit(tap('Forever'), 'Lifetime efficiency');
  await visit(tap('Choose dates'), 'Last month', 'Close');
  await visit(tab('Savings'), 'EV cost by month');
  await visit(tap(/^How this was worked out/), /fuel only/);
  if (hasHistory) {
    await visit(tap('See it week by week'), 'Copy for a spreadsheet', 'Back');
  }
  await phone.tap('Back');
  await visit(tap(/^SUV, 30 MPG/), 'Edit car', 'Close');
  await visit(async () => {}, /priced on its own/, 'Back');
  await visit(
    tab('Routes'),
    hasHistory ? 'Charging, last 90 days' : /^No drives/,
  );
  if (hasHistory) {
    await visit(tap(/^Pick a day/), 'Pick a day', 'Close');
    await visit(
      () => phone.tapFirst(/\d+ sessions · latest/),
      /sessions here/,
      'Close',
    );
  }
  await visit(tab('Drives'), hasHistory ? /min · .*kWh/ : /^No drives/);
  await visit(tab('Charges'), hasHistory ? /\d→\d/ : /^No charging/);
  if (hasHistory) {
    await visit(() => phone.tapFirst(/kWh · \d+→/), 'Energy added');
    await visit(tap('Override cost'), /Use 0 for free/, 'Cancel');
    await visit(tap(/^Set (home rate|a rate here)/), 'Add a time window');
    await visit(tap('Add a time window'), /^Type times/);
    await visit(tap('Only in some months'), 'Dec', 'Close');
  }
  await visit(() => phone.tap('Places', 'tab'), 'All places');
  if (hasHistory) {
    await visit(tap(/^(Home|San Francisco), \d+ sessions/), 'Rates');
    await visit(tap('Name this place'), /Leave it empty/, 'Cancel');
    await phone.tap('Back');
  }
  await visit(tap('Settings'), 'Fuel grade');
  await visit(
    tap(/^Default electricity price/),
    /To match your utility bill/,
    'Back',
  );
  await visit(tap(/^Fast-charging price/), /has a bill for/, 'Back');
  await visit(tap(/^Fuel region/), 'US average', 'Back');
  await visit(tap(/^Vehicles/), 'Choose vehicles', 'Back');
  await visit(tap('Support the app'), 'Tip $9.99', 'Close');
  await visit(tap('Delete all data'), 'Delete everything', 'Cancel');
  await visit(tap('About'), /not affiliated/, 'Back');
  await phone.tap('Back');
  await phone.tab('Dashboard');
}
