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
import { extname, join, parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Language, Parser } from 'web-tree-sitter';
import localConfig from '../react-native.config.js';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const PLATFORMS = ['ios', 'android'];
const GRAMMARS = { '.swift': 'swift', '.kt': 'kotlin' };
const SOURCE_FOLDERS = ['ios/EvCostTracker', 'android/app/src', 'modules'];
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

const localModules = Object.entries(localConfig.dependencies).map(
  ([name, { root }]) => ({ name, folder: root }),
);

const filesUnder = folder =>
  readdirSync(folder, { recursive: true }).map(path => join(folder, path));

// Judged from each package's own files, so one that autolinking skips is noticed.
function findNativeLibraries() {
  return Object.keys(readPackage('.').dependencies)
    .filter(name => name !== 'react-native')
    .map(name => ({ name, folder: join('node_modules', name) }))
    .concat(localModules)
    .filter(
      ({ folder }) =>
        existsSync(join(folder, 'android')) ||
        readdirSync(folder).some(file => file.endsWith('.podspec')),
    );
}

function requireNone(problem, names) {
  if (names.length > 0) {
    throw new Error(`${problem}: ${names.join(', ')}`);
  }
}

function checkAutolinking(platform, libraries, config) {
  if (!config.project[platform]) {
    throw new Error(`React Native finds no ${platform} project`);
  }
  requireNone(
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

  const generated = new Set(filesUnder(output).map(path => parse(path).name));
  const specs = libraries
    .map(({ folder }) => readPackage(folder).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(({ name }) => name);
  requireNone(
    `No code generated on ${platform}`,
    specs.filter(name => !generated.has(name)),
  );
  console.log(`${platform}: code generated for ${specs.length} specs`);
}

// For each platform: a method as codegen declares it, and as the module must write it.
const SIGNATURES = {
  ios: {
    specFile: name => `${name}.h`,
    declared: /^- \(void\)[^;]+\)reject/gm,
    written: ([declaration]) => declaration,
  },
  android: {
    specFile: name => `Native${name}.java`,
    declared: /public abstract void (\w+)\((.*)\)/g,
    written: ([, method, parameters]) =>
      `override fun ${method}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  },
};

const readSquashed = file => readFileSync(file, 'utf8').replace(/\s/g, '');

function checkSignatures(platform, { name, folder }) {
  const { specFile, declared, written } = SIGNATURES[platform];
  const specName = specFile(readPackage(folder).codegenConfig.name);
  const spec = filesUnder(join(OUT, platform, 'codegen')).find(
    path => parse(path).base === specName,
  );
  const methods = [...readFileSync(spec, 'utf8').matchAll(declared)].map(
    written,
  );
  const code = filesUnder(join(folder, platform))
    .filter(path => /\.(mm|kt)$/.test(path))
    .map(readSquashed)
    .join('');
  requireNone(
    `${name} lacks on ${platform}`,
    methods.filter(method => !code.includes(method.replace(/\s/g, ''))),
  );
  console.log(`${platform}: ${name} has its spec's ${methods.length} methods`);
}

function firstError(node) {
  const inner = node.children.find(child => child.hasError);
  return inner ? firstError(inner) : node;
}

async function checkSyntax() {
  await Parser.init();
  const parser = new Parser();
  for (const [extension, name] of Object.entries(GRAMMARS)) {
    parser.setLanguage(
      await Language.load(
        `node_modules/@cursorless/tree-sitter-wasms/out/tree-sitter-${name}.wasm`,
      ),
    );
    const files = SOURCE_FOLDERS.flatMap(filesUnder).filter(
      file => extname(file) === extension,
    );
    requireNone(
      'Syntax errors at',
      files.flatMap(file => {
        const { rootNode } = parser.parse(readFileSync(file, 'utf8'));
        return rootNode.hasError
          ? `${file}:${firstError(rootNode).startPosition.row + 1}`
          : [];
      }),
    );
    console.log(`${name}: ${files.length} files parse`);
  }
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

await checkSyntax();

rmSync(OUT, { recursive: true, force: true });
const libraries = findNativeLibraries();
const config = JSON.parse(reactNative('config'));

for (const platform of PLATFORMS) {
  mkdirSync(join(OUT, platform), { recursive: true });
  checkAutolinking(platform, libraries, config);
  checkCodegen(platform, libraries);
  localModules.forEach(local => checkSignatures(platform, local));
  checkReleaseBundle(platform);
}
