import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';
import { addSeal, checkSeal } from '@/services/backup/seal';
import { carToEdit } from '../support/everyEdit';
import { FileSystem } from '../support/fileAccessMock';
import { OWN_FILE, setUpApps } from '../support/testApp';

const FLIPS = Number(process.env.BACKUP_FLIPS ?? 40);
const SEAL_BYTES = 98;
const PIECE_BYTES = 384 * 1024;

const world = setUpApps();

let phone;
let backup;
let path;

beforeEach(async () => {
  phone = world.newPhone();
  await phone.connect([carToEdit(500)]);
  await phone.workspace().sync.run();
  backup = readFileSync(await phone.saveBackup());
  path = join(world.folder, 'picked');
});
afterEach(() => jest.restoreAllMocks());

function outcomeOf(bytes) {
  writeFileSync(path, bytes);
  return phone.pick(path).then(
    () => 'accepted',
    error => error.kind,
  );
}

/** The bits whose flip is not refused as damage. */
async function unnoticed(bits) {
  const missed = [];
  for (const bit of bits) {
    const bytes = Buffer.from(backup);
    // eslint-disable-next-line no-bitwise
    bytes[bit >> 3] ^= 1 << (bit % 8);
    if ((await outcomeOf(bytes)) !== 'damaged') {
      missed.push(bit);
    }
  }
  return missed;
}

const aBitOfEach = (from, to) => range(from, to).map(at => at * 8 + (at % 8));

test(
  'a flipped bit anywhere is refused, and the phone’s data stays as it is',
  async () => {
    const before = readFileSync(phone.ownPath);
    const anyBit = randomInt.source(randomLcg(1))(backup.length * 8);
    expect(await outcomeOf(backup)).toBe('accepted');
    expect(await unnoticed(range(FLIPS).map(anyBit))).toEqual([]);
    expect(phone.files()).toEqual([OWN_FILE]);
    expect(readFileSync(phone.ownPath).equals(before)).toBe(true);
  },
  30000 + FLIPS * 200,
);

test('no flip in the header, in the seal or between two pieces gets round the checksum', async () => {
  expect(backup.length).toBeGreaterThan(PIECE_BYTES + SEAL_BYTES);
  expect(
    await unnoticed([
      ...aBitOfEach(0, 100),
      ...aBitOfEach(PIECE_BYTES - 1, PIECE_BYTES + 1),
      ...aBitOfEach(backup.length - SEAL_BYTES - 1, backup.length),
    ]),
  ).toEqual([]);
});

test('one damaged change counter does not pass for a later write', async () => {
  writeFileSync(path, backup.fill(0xff, 24, 28));
  await expect(
    checkSeal(FileSystem, path, backup.length),
  ).rejects.toMatchObject({ kind: 'damaged' });
});

test('a backup that is cut within its seal is refused', async () => {
  expect(await outcomeOf(backup.subarray(0, -1))).toBe('damaged');
});

test('a disk that fills during the check does not get the backup called damaged', async () => {
  jest
    .spyOn(FileSystem, 'writeFile')
    .mockRejectedValue(new Error('No space left on device'));
  expect(await outcomeOf(backup)).toBe('uncopied');
});

test('a backup is not saved if a full disk silently drops its seal', async () => {
  jest.spyOn(FileSystem, 'concatFiles').mockResolvedValue(SEAL_BYTES);
  await expect(phone.saveBackup()).rejects.toThrow('The file was not saved');
});

test('the seal keeps the form that saved backups have', async () => {
  writeFileSync(path, 'a'.repeat(PIECE_BYTES + 4096));
  await addSeal(FileSystem, path);
  // Worked out with base64 and sha256sum.
  expect(readFileSync(path, 'utf8').slice(PIECE_BYTES + 4096)).toBe(
    'EV Cost Tracker YWFhYQ== ccb0c89c39968540993f31caf6f975cac846b36826dee4577587434de57fdb85 YWFhYQ==',
  );
});
