// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join, parse } from 'node:path';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const PLATFORMS = ['ios', 'android'];
const OUT = 'out/native';
const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function run(command, args) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const readPackage = folder =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

// Judged from each package's own files, so one that autolinking skips is noticed.
function findNativeLibraries() {
  return Object.keys(readPackage('.').dependencies)
    .filter(name => name !== 'react-native')
    .map(name => ({ name, folder: join('node_modules', name) }))
    .filter(
      ({ folder }) =>
        existsSync(join(folder, 'android')) ||
        readdirSync(folder).some(file => file.endsWith('.podspec')),
    );
}

function requireNoneMissing(problem, names) {
  if (names.length > 0) {
    throw new Error(`${problem}: ${names.join(', ')}`);
  }
}

function checkAutolinking(platform, libraries, config) {
  if (!config.project[platform]) {
    throw new Error(`React Native finds no ${platform} project`);
  }
  requireNoneMissing(
    `Not linked on ${platform}`,
    libraries
      .map(({ name }) => name)
      .filter(name => !config.dependencies[name]?.platforms[platform]),
  );
  console.log(`${platform}: ${libraries.length} libraries link`);
}

function checkCodegen(platform, libraries) {
  const output = join(OUT, platform, 'codegen');
  reactNative('codegen', '--platform', platform, '--outputPath', output);

  const generated = new Set(
    readdirSync(output, { recursive: true }).map(path => parse(path).name),
  );
  const specs = libraries
    .map(({ folder }) => readPackage(folder).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(({ name }) => name);
  requireNoneMissing(
    `No code generated on ${platform}`,
    specs.filter(name => !generated.has(name)),
  );
  console.log(`${platform}: code generated for ${specs.length} specs`);
}

function checkReleaseBundle(platform) {
  const bundle = join(OUT, platform, 'index.js');
  const bytecode = join(OUT, platform, 'index.hbc');
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Phone builds leave minifying to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${join(OUT, platform, 'assets')}`,
  );
  run(HERMESC, ['-w', '-O', '-emit-binary', '-out', bytecode, bundle]);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: release bundle compiles to ${megabytes} MB`);
}

rmSync(OUT, { recursive: true, force: true });
const libraries = findNativeLibraries();
const config = JSON.parse(reactNative('config'));

for (const platform of PLATFORMS) {
  mkdirSync(join(OUT, platform), { recursive: true });
  checkAutolinking(platform, libraries, config);
  checkCodegen(platform, libraries);
  checkReleaseBundle(platform);
}
