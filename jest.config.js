const esModules = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@op-engineering',
  'd3-[^/]+',
  'internmap',
  'immer',
  'react-redux',
  '@reduxjs',
];

const shared = {
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${esModules.join('|')})/)`,
    '<rootDir>/out/',
  ],
  setupFilesAfterEnv: ['./tests/support/quietConsole.js'],
  moduleNameMapper: {
    '^better-sqlite3$': '<rootDir>/out/phone-sqlite/lib/index.js',
    '^@op-engineering/op-sqlite$':
      '<rootDir>/node_modules/@op-engineering/op-sqlite/node/dist/index.js',
  },
};

const screensOn = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testEnvironment: './tests/support/phoneEnvironment.js',
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    './tests/support/nativeModules.js',
  ],
  testMatch: [testMatch],
});

module.exports = {
  globalSetup: './tests/support/phoneSqlite.mjs',
  testTimeout: 120000,
  // Jest would leave a core idle, and its own process does little.
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: './tests/support/nodeEnvironment.js',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
    },
    screensOn('ios', '<rootDir>/tests/screens/*.test.jsx'),
    screensOn('android', '<rootDir>/tests/screens/acceptance.test.jsx'),
  ],
};
