import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { AWKWARD_NAME, readFigures } from '../support/everyEdit';
import { VIN } from '../support/records';
import {
  FIXTURES,
  OWN_FILE,
  RELEASE_1_0,
  RELEASE_1_1,
  setUpApps,
} from '../support/testApp';

// Each release wrote its own folders, and the figures.json in them.

const world = setUpApps();

const figuresOf1_0 = name =>
  JSON.parse(
    readFileSync(join(RELEASE_1_0, name, 'figures.json'), 'utf8').replaceAll(
      ' owner"',
      ' override"',
    ),
  );

async function upgraded(name, release = RELEASE_1_0) {
  const phone = world.newPhone();
  cpSync(join(release, name), phone.location, { recursive: true });
  await phone.launch();
  return phone;
}

async function summaryOf(phone) {
  const { sessionsToReview, vehicles, ...figures } = await readFigures(
    phone.workspace(),
  );
  return {
    ...figures,
    needingReview: sessionsToReview.map(session => session.id),
    vehicles: vehicles.map(({ report, sessions, ...vehicle }) => ({
      ...vehicle,
      ...report,
      gasCents: report.cars.map(car => car.gasCents),
      placeNames: [...new Set(sessions.map(each => each.placeName))].sort(),
      sessions: Object.fromEntries(
        sessions.map(({ id, costCents, costOrigin }) => [
          id,
          `${costCents} ${costOrigin}`,
        ]),
      ),
    })),
  };
}

async function expectFiguresOf1_0(phone, name) {
  const expected = figuresOf1_0(name);
  // The starting price was never the owner's, and is now Automatic.
  if (expected.settings.defaultKwhPrice === 0.15) {
    expected.settings.defaultKwhPrice = null;
  }
  for (const vehicle of expected.vehicles) {
    vehicle.miles = expect.closeTo(vehicle.miles, 6);
  }
  expect(await summaryOf(phone)).toMatchObject(expected);
  expect(world.providers.requests).toEqual([]);
}

test.each(['edits', 'half-synced', 'sample'])(
  '1.0’s %s data opens offline with 1.0’s figures',
  async name => {
    await expectFiguresOf1_0(await upgraded(name), name);
  },
);

test('no cost of 1.0’s changes when the upgrade happens in another time zone', async () => {
  setTimeZone('Asia/Tokyo');
  const { vehicles } = await summaryOf(await upgraded('edits'));
  expect(vehicles.map(vehicle => vehicle.sessions)).toEqual(
    figuresOf1_0('edits').vehicles.map(vehicle => vehicle.sessions),
  );
});

test('a database of 1.0’s restores with 1.0’s figures', async () => {
  const phone = world.newPhone();
  await phone.launch();
  await phone.restore(join(RELEASE_1_0, 'edits', OWN_FILE));
  await expectFiguresOf1_0(phone, 'edits');
});

test.each([
  [
    'drives',
    'vin, id, started_at, ended_at, distance_mi, energy_used_kwh, end_odometer_mi, end_lat',
  ],
  [
    'charge_sessions',
    'vin, id, started_at, ended_at, lat, lon, energy_added_kwh, source_cost',
  ],
  ['cost_overrides', '*'],
  ['drive_paths', '*'],
  ['skipped_records', 'vin, key, dated_at'],
  ['snapshots', 'vin, taken_at, odometer_mi'],
  ['tip_purchases', 'product_id, purchased_at'],
])('every row of 1.0’s %s is kept', async (table, columns) => {
  const rowsIn = path => {
    const db = new Sqlite(path, { readonly: true });
    const rows = db
      .prepare(`SELECT ${columns} FROM ${table} ORDER BY 1, 2`)
      .all();
    db.close();
    return rows;
  };
  const before = rowsIn(join(RELEASE_1_0, 'edits', OWN_FILE));
  expect(before).not.toEqual([]);
  expect(rowsIn((await upgraded('edits')).ownPath)).toEqual(before);
});

test('a merge that 1.0 flagged still shows what was typed', async () => {
  const { lists } = (await upgraded('edits')).workspace();
  expect(
    (await lists.session({ vin: VIN, id: 'merged' })).reviews,
  ).toMatchObject([{ overrideCents: 900 }]);
});

const figuresOf1_1 = name =>
  JSON.parse(readFileSync(join(RELEASE_1_1, name, 'figures.json'), 'utf8'));

async function restored(name) {
  const phone = world.newPhone();
  await phone.launch();
  await phone.restore(join(RELEASE_1_1, name, 'backup.sqlite'));
  return phone;
}

test('1.1’s half-synced data keeps its progress, and a price of $0.15 that the owner set', async () => {
  expect(
    await summaryOf(await upgraded('half-synced', RELEASE_1_1)),
  ).toMatchObject(figuresOf1_1('half-synced'));
});

describe.each([
  ['database', name => upgraded(name, RELEASE_1_1)],
  ['backup', restored],
])('a %s of 1.1’s', (_name, open) => {
  test('opens offline with every edit, and 1.1’s figures', async () => {
    const phone = await open('edits');
    const expected = figuresOf1_1('edits');
    // Its other place is now two: a fast charger and a slow one.
    expected.vehicles[0].placeNames = expect.arrayContaining([AWKWARD_NAME]);
    expect(await summaryOf(phone)).toMatchObject(expected);
    const { places } = phone.workspace();
    expect((await places.one(await places.homeId())).rates).toMatchObject([
      { firstDay: null, usdPerKwh: 0.3, windows: [] },
      {
        firstDay: '2026-06-20',
        usdPerKwh: 0.412345,
        windows: [{ usdPerKwh: 0.1, fromMinute: 1380, toMinute: 420 }],
      },
    ]);
    expect(world.providers.requests).toEqual([]);
  });

  test('counts what 1.1 misjudged, keeps every name and rate, and holds no address', async () => {
    expect(figuresOf1_1('misjudged').vehicles).toMatchObject([
      { miles: 2, evCents: 20960 },
    ]);
    const phone = await open('misjudged');
    const [car] = (await summaryOf(phone)).vehicles;
    expect(car).toMatchObject({
      miles: 302,
      // 23 Supercharges: all but one that was deleted, and a twin.
      evCents: 23 * 2500 + 300 + 600 + 2800 + 360,
      leftOut: 2,
      sessions: {
        open: '300 rate',
        garage: '600 rate',
        work: '0 rate',
        'next-door': '2800 source',
        plan: '360 rate',
      },
      placeNames: expect.arrayContaining(['House / Garage', 'Depot', 'Work']),
    });
    expect(readFileSync(phone.ownPath, 'latin1')).not.toMatch(/Secret|Hidden/);
  });
});

test.each([2, 3])('a database of format %d opens whole', async format => {
  const phone = world.newPhone();
  cpSync(join(FIXTURES, `format-${format}.sqlite`), phone.ownPath);
  await phone.launch();
  const figures = await summaryOf(phone);
  expect(figures).toMatchObject({
    settings: {
      units: 'km',
      fuelGrade: 'premium',
      fuelRegion: 'STX',
      defaultKwhPrice: 0.21,
      fastKwhPrice: 0.45,
    },
    cars: [{ label: 'Old van', mpg: 17.5 }, {}, {}, {}],
    needingReview: ['merged'],
    vehicles: [
      {
        complete: true,
        drives: 40,
        miles: 400,
        leftOut: 4,
        gasCents: [8000, 4375, 2917, 4667],
        sessions: {
          home: '100 rate',
          typed: '1234 override',
          fast: '900 estimated',
          refund: '-125 source',
          estimated: '420 estimated',
        },
      },
    ],
  });
  const home = await phone.workspace().lists.session({ vin: VIN, id: 'home' });
  expect(home.placeName).toBe(AWKWARD_NAME);
});
