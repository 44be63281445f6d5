const NETWORK_MODULES = ['http', 'https', 'net', 'node:*'];
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
];
const REACT = ['react', 'react-native*', 'react-redux', '@react-navigation/*'];

// Each of these may be imported in one place only.
const GUARDED = {
  axios: 'src/api/httpClient.js',
  '@op-engineering/op-sqlite': 'src/db/database.js',
  'react-native-keychain': 'src/services/phone/keychain.js',
  '@react-native-community/netinfo': 'src/hooks/sync/useSyncTriggers.js',
  'react-native-maps': 'src/screens/Routes/RouteMap.jsx',
  'react-native-modal': 'src/components/layout/Sheet.jsx',
  'react-native-inappbrowser-reborn': 'src/screens/Setup/openPage.js',
  'react-native-calendars': 'src/components/calendar/MonthGrid.jsx',
  '@react-native-documents/picker': 'src/services/phone/documents.js',
  'react-native-file-access': 'src/services/phone/fileSystem.js',
};

// The folders of src/ that each may import, besides itself.
const MAY_IMPORT = {
  config: [],
  engine: ['config'],
  utils: ['config', 'engine'],
  api: ['config'],
  db: ['config'],
  services: ['config', 'utils', 'engine', 'api', 'db'],
  store: ['config', 'utils', 'services'],
  hooks: ['config', 'utils', 'engine', 'store'],
  components: ['config', 'utils', 'engine', 'hooks'],
  screens: ['config', 'utils', 'engine', 'hooks', 'components'],
  navigation: ['config', 'hooks', 'components', 'screens'],
};
const KNOWS_NO_REACT = ['engine', 'api', 'db', 'services'];

function importRule(folder, allowedPackage) {
  const layers = Object.keys(MAY_IMPORT).filter(
    other => other !== folder && !MAY_IMPORT[folder].includes(other),
  );
  const packages = [
    ...NETWORK_MODULES,
    ...Object.keys(GUARDED),
    ...(KNOWS_NO_REACT.includes(folder) ? REACT : []),
  ];
  const group = [
    ...layers.flatMap(layer => [`@/${layer}/**`, `../**/${layer}/**`]),
    '**/web/**',
    ...packages,
    ...(allowedPackage ? [`!${allowedPackage}`] : []),
  ];
  const message = 'See the import lines in docs/architecture.md.';
  return {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
  };
}

const NOT_IN_HERMES = 'Hermes does not have this.';
const NOT_HERE = 'Only src/api/httpClient.js reaches the network.';

const APP_RULES = {
  'no-console': 'error',
  'no-empty': 'error',
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'crypto'].map(name => ({
      name,
      message: NOT_IN_HERMES,
    })),
    ...[...NETWORK_GLOBALS, 'global', 'globalThis', 'window', 'require'].map(
      name => ({ name, message: NOT_HERE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: NOT_IN_HERMES },
    { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
    { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
  ],
};

const SQL =
  '/\\b(SELECT .+ FROM|INSERT .*INTO|DELETE FROM|UPDATE \\w+ SET)\\b/';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['out/', '!.eslintrc.js', '!.prettierrc.js'],
  env: { es2022: true },
  rules: { 'react/react-in-jsx-scope': 'off', 'no-undef': 'error' },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
    },
    { files: ['src/**', 'App.jsx', 'index.js'], rules: APP_RULES },
    {
      files: ['src/**'],
      excludedFiles: ['src/db/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${SQL}], TemplateElement[value.raw=${SQL}]`,
            message: 'Only src/db holds SQL.',
          },
        ],
      },
    },
    ...Object.keys(MAY_IMPORT).map(folder => ({
      files: [`src/${folder}/**`],
      rules: importRule(folder),
    })),
    ...Object.entries(GUARDED).map(([name, file]) => ({
      files: [file],
      rules: importRule(file.split('/')[1], name),
    })),
    { files: ['scripts/**', 'tests/**', '*.mjs'], env: { node: true } },
    { files: ['web/**', 'tests/browser/**'], env: { browser: true } },
    {
      files: ['tests/**'],
      env: { jest: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
