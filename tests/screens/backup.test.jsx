import { readFileSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { DAY } from '@/config/constants';
import { sheets } from '../support/documentPickerMock';
import { charge, daysAgo, drive } from '../support/records';
import { OWN_FILE, RELEASE_1_0 } from '../support/testApp';
import {
  gone,
  see,
  setUpPhone,
  syncEnds,
  tab,
  tap,
  type,
} from '../support/testPhone';

const phone = setUpPhone();

let documents;
beforeEach(async () => {
  documents = await mkdtemp(join(tmpdir(), 'documents-'));
  Object.assign(sheets, { saveIn: documents, pick: null, lastSaved: null });
});
afterEach(() => rm(documents, { recursive: true }));

const SUGGESTION = /Your edits are only on this phone/;

const connect = () =>
  phone.connect({
    charges: [charge(daysAgo(2), 40, { cost: 5 })],
    drives: [drive(daysAgo(1), 300)],
  });

async function typeACost() {
  await tab('Charges');
  await tap(/40\.0 kWh/);
  await tap('Override cost');
  await type('Cost in dollars', '12.34');
  await tap('Save');
  await see('$12.34');
  await tap('Close');
  await tab('Dashboard');
}

async function damageTheFile() {
  await phone.quit();
  writeFileSync(join(phone.folder, OWN_FILE), 'not a database '.repeat(999));
  await phone.launch();
  await see('Your data could not be opened');
}

test('a backup is suggested once there is an edit, and never again after “No thanks”', async () => {
  await connect();
  await see('$5.00');
  expect(screen.queryByText(SUGGESTION)).toBeNull();
  await typeACost();
  await see(SUGGESTION);
  await tap('No thanks');
  await gone(SUGGESTION);
  await phone.launch();
  await syncEnds();
  await see('$12.34');
  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

test('the Dashboard asks nothing while a notice is above it', async () => {
  await connect();
  await typeACost();
  await see(SUGGESTION);
  phone.setConnected(false);
  await see(/^Offline/);
  expect(screen.queryByText(SUGGESTION)).toBeNull();
  phone.setConnected(true);
  await see(SUGGESTION);
});

test('a save that fails says so, and one that works shows in Settings', async () => {
  await connect();
  await typeACost();
  sheets.saveIn = join(documents, 'no such folder');
  await tap('Save a backup');
  await see(/The file was not saved/);
  sheets.saveIn = documents;
  await tap('Save a backup');
  await gone(SUGGESTION);
  await tap('Settings');
  await see('Last saved Jun 30, 2026, 8:00 AM');
});

test('Settings refuses another file, and shows both sides before it restores', async () => {
  await connect();
  await tap('Settings');
  sheets.pick = __filename;
  await tap(/^Restore/);
  await see('That file is not a backup from this app. Nothing was changed.');
  sheets.pick = join(RELEASE_1_0, 'edits', OWN_FILE);
  await tap(/^Restore/);
  await see('Car 2: 8 drives, 8 charges');
  await see('Edits: 4 typed costs, 4 rates');
  await see('Blue: 1 drive, 1 charge');
  await tap('Cancel');
  await gone('Restore this backup?');
  await see('Blue');
});

test('a file that cannot be opened can be restored over', async () => {
  await damageTheFile();
  sheets.pick = join(RELEASE_1_0, 'edits', OWN_FILE);
  await tap('Restore a backup');
  await see('The data that could not be opened.');
  await tap('Replace and restore');
  await tap('Forever');
  await see('$157.47');
  expect(phone.providers.requests).toEqual([]);
});

test('a file that cannot be opened can be deleted, with the keys', async () => {
  await connect();
  await damageTheFile();
  await tap('Delete all data');
  await tap('Delete everything');
  await see('Try with sample data');
  expect(phone.keychain.size).toBe(0);
});

test('a period that stops short says so before it is exported', async () => {
  await connect();
  await tab('Charges');
  await tap('Export charges');
  await waitFor(() => expect(sheets.lastSaved).toMatch(/charges-.*\.csv$/));

  phone.clock.time += 3 * DAY;
  phone.setConnected(false);
  await phone.launch();
  await tab('Drives');
  await tap('Export drives');
  await see(/Read only through Jun 30, 2026/);
  expect(sheets.lastSaved).not.toMatch(/drives-/);
  await tap('Export anyway');
  await waitFor(() => expect(sheets.lastSaved).toMatch(/drives-.*\.csv$/));
  expect(readFileSync(sheets.lastSaved, 'utf8')).toContain(',300,75,');
});
