import { execFile } from 'node:child_process';
import { copyFileSync, cpSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual, promisify } from 'node:util';
import { carToEdit, makeEveryEdit, readFigures } from '../support/everyEdit';
import {
  OWN_FILE,
  RELEASE_1_0,
  RELEASE_1_1,
  setUpApps,
} from '../support/testApp';

// A process starts for each step.
jest.setTimeout(600000);

const world = setUpApps();

async function figuresAt(location) {
  const phone = world.newPhone({ location });
  await phone.launch();
  expect(phone.files()).toEqual([OWN_FILE]);
  return readFigures(phone.workspace());
}

/** Resolves to the folders that the kills left, and last the one of a run that finished. */
async function killAtEachStep(scene) {
  await promisify(execFile)(process.execPath, [
    'scripts/run.mjs',
    'tests/support/killAtEachStep.js',
    scene,
    world.folder,
  ]);
  return readdirSync(world.folder)
    .filter(name => /^\d+$/.test(name))
    .sort((a, b) => a - b)
    .map(name => join(world.folder, name));
}

const startFrom = (fixture, name = 'start') => {
  cpSync(join(fixture, OWN_FILE), join(world.folder, name, OWN_FILE));
  return join(world.folder, name);
};

test.each([
  ['1.0', join(RELEASE_1_0, 'edits')],
  ['1.1', join(RELEASE_1_1, 'misjudged')],
])(
  'an upgrade from %s that is killed at any step is finished by the next launch',
  async (_name, fixture) => {
    const whole = await figuresAt(startFrom(fixture, 'undisturbed'));
    startFrom(fixture);
    const folders = await killAtEachStep('launch');
    const halfWritten = folders.filter(folder =>
      existsSync(join(folder, `${OWN_FILE}-journal`)),
    );
    expect(halfWritten.length).toBeGreaterThan(20);
    for (const folder of folders) {
      expect(await figuresAt(folder)).toEqual(whole);
    }
  },
);

test('a restore that is killed at any step leaves the old data or the new, whole', async () => {
  const car = carToEdit();
  const source = world.newPhone();
  await source.connect([car]);
  await source.workspace().sync.run();
  await makeEveryEdit(source.workspace(), car);
  copyFileSync(await source.saveBackup(), join(world.folder, 'backup'));
  const restored = await readFigures(source.workspace());
  const old = await figuresAt(startFrom(join(RELEASE_1_0, 'edits')));

  let outcomes = '';
  for (const folder of await killAtEachStep('restore')) {
    const figures = await figuresAt(folder);
    const isOld = isDeepStrictEqual(figures, old);
    expect(figures).toEqual(isOld ? old : restored);
    outcomes += isOld ? 'o' : 'n';
  }
  expect(outcomes).toMatch(/^o{8,}n{4,}$/);
});
