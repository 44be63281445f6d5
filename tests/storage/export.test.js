import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { sum } from 'd3-array';
import Papa from 'papaparse';
import { readCsv } from '@/services/export';
import { sheets } from '../support/documentPickerMock';
import { AWKWARD_NAME, carToEdit, makeEveryEdit } from '../support/everyEdit';
import { FileSystem } from '../support/fileAccessMock';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  flatPrices,
  numberedVehicle,
  stateOf,
  VIN,
} from '../support/records';
import { OWN_FILE, setUpApps } from '../support/testApp';

const world = setUpApps();
afterEach(() => jest.restoreAllMocks());

const rowsOf = csv =>
  Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const exported = async (owner, kind, choice = 'forever', vins = [VIN]) =>
  rowsOf(await readCsv(owner, kind, vins, choice));

async function editedOwner() {
  const weeks = flatPrices(3)().map(([week], index) => [
    week,
    3 + (index % 11) / 8,
  ]);
  const owner = await world.synced(carToEdit(130), { prices: () => weeks });
  await makeEveryEdit(owner, world.car);
  return owner;
}

test.each(['3M', 'forever', { firstDay: '2026-05-12', lastDay: '2026-06-24' }])(
  'the columns add up to the report for %j, to the cent',
  async choice => {
    const owner = await editedOwner();
    const report = await owner.report(choice);
    const charges = await exported(owner, 'charges', choice);
    const drives = await exported(owner, 'drives', choice);
    expect([charges.length, drives.length]).toEqual([
      report.sessions,
      report.drives,
    ]);
    expect(sum(charges, row => Math.round(row.cost_usd * 100))).toBe(
      report.evCents,
    );
    expect(sum(drives, row => row.miles)).toBeCloseTo(report.miles, 6);
    const gasCents = ({ mpg }) =>
      Math.round(
        (100 * sum(drives, row => row.miles * row.pump_price_usd)) / mpg,
      );
    expect(report.cars.map(gasCents)).toEqual(
      report.cars.map(car => car.gasCents),
    );
  },
);

test('each file has its columns, a byte-order mark, clock times and plain numbers', async () => {
  const owner = await world.synced({
    drives: [
      drive('2026-06-21T23:59:00-07:00', 10.25, {
        energy_used: -0.5,
        starting_odometer: 1000,
        ending_odometer: 1010.25,
      }),
    ],
    charges: [
      charge('2026-01-05T22:00:00-08:00', 40, {
        energy_used: null,
        cost: -1.25,
        odometer: 990.5,
        saved_location: 'Home',
      }),
    ],
  });
  expect(await readCsv(owner, 'charges', [VIN], 'forever')).toBe(
    '\uFEFFvehicle,vin,start,end,place,odometer_mi,energy_added_kwh,energy_from_wall_kwh,cost_usd,cost_origin,energy_kwh\r\n' +
      `Blue,${VIN},2026-01-05 22:00:00,2026-01-06 00:00:00,Home,990.5,40,,-1.25,source,40\r\n`,
  );
  expect(await readCsv(owner, 'drives', [VIN], 'forever')).toBe(
    '\uFEFFvehicle,vin,start,end,start_odometer_mi,end_odometer_mi,miles,energy_kwh,week,region,pump_price_usd\r\n' +
      `Blue,${VIN},2026-06-21 23:59:00,2026-06-22 00:29:00,1000,1010.25,10.25,-0.5,2026-06-15,SCA,3.5\r\n`,
  );
});

test('energy_kwh adds up to the app’s kWh, also where Tessie has no wall energy', async () => {
  const charges = [44, null, 0, 99999].map((energy_used, day) =>
    charge(daysAgo(day + 1), 40, { energy_used }),
  );
  const owner = await world.synced({ charges });
  expect(sum(await exported(owner, 'charges'), row => row.energy_kwh)).toBe(
    164,
  );
  expect((await owner.places.list(VIN, 'forever')).total.kwh).toBe(164);
});

test('a place’s name that a spreadsheet would run stays text', async () => {
  const places = (await exported(await editedOwner(), 'charges')).map(
    row => row.place,
  );
  expect(places).toContain(`'${AWKWARD_NAME}`);
});

test.each(['+1', '-1', '@SUM(A1)', '=1\n+1'])(
  'so does a vehicle called %j',
  async name => {
    const owner = await world.synced({
      ...dailyHistory(1),
      last_state: stateOf({ name }),
    });
    const [{ displayName }] = (await owner.overview()).vehicles;
    expect((await exported(owner, 'drives'))[0].vehicle).toBe(
      `'${displayName}`,
    );
  },
);

test('several vehicles share one header, oldest first, and one with no history adds nothing', async () => {
  const cars = [
    numberedVehicle(1, dailyHistory(20)),
    numberedVehicle(2, dailyHistory(40)),
    numberedVehicle(3),
  ];
  world.providers.vehicles = cars;
  const owner = await world.owner();
  await owner.sync.run();
  const starts = (
    await exported(
      owner,
      'charges',
      'forever',
      cars.map(car => car.vin),
    )
  ).map(row => row.start);
  expect(starts).toHaveLength(60);
  expect(starts).toEqual([...starts].sort());
  expect(await exported(owner, 'drives', 'forever', [cars[2].vin])).toEqual([]);
});

describe('on the phone', () => {
  let phone;
  beforeEach(async () => {
    phone = world.newPhone();
    await phone.connect([carToEdit()]);
    await phone.workspace().sync.run();
  });

  test('the file starts with the mark’s bytes, and no copy stays behind', async () => {
    await phone.transfers.saveExport('charges', VIN, '3M');
    expect(basename(sheets.lastSaved)).toBe('charges-000001-3M-2026-06-30.csv');
    expect(readFileSync(sheets.lastSaved, 'latin1')).toMatch(
      /^\xEF\xBB\xBFvehicle,/,
    );
    expect(rowsOf(readFileSync(sheets.lastSaved, 'utf8'))).toHaveLength(28);
    expect(phone.files()).toEqual([OWN_FILE]);
  });

  test('a filtered list is exported as it is shown', async () => {
    const dates = { firstDay: '2026-06-22', lastDay: '2026-06-24' };
    const { placeId } = await phone
      .workspace()
      .lists.session({ vin: VIN, id: 'refund' });
    const originsOf = async filter => {
      await phone.transfers.saveExport('charges', VIN, dates, filter);
      return rowsOf(readFileSync(sheets.lastSaved, 'utf8')).map(
        row => row.cost_origin,
      );
    };

    expect(await originsOf({ placeId })).toEqual([
      'estimated',
      'estimated',
      'source',
    ]);
    expect(await originsOf({ estimated: true })).toEqual(
      Array(5).fill('estimated'),
    );
    expect(basename(sheets.lastSaved)).toBe(
      'charges-estimated-000001-2026-06-22-to-2026-06-24.csv',
    );
  });

  test('a file that was cut short is not offered', async () => {
    jest.spyOn(FileSystem, 'concatFiles').mockResolvedValue(1000);
    await expect(
      phone.transfers.saveExport('drives', VIN, '3M'),
    ).rejects.toThrow('free space');
    expect([sheets.lastSaved, phone.files()]).toEqual([null, [OWN_FILE]]);
  });
});
