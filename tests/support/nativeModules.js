jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-keychain', () => require('./keychainMock'));
jest.mock('react-native-inappbrowser-reborn', () => ({
  isAvailable: jest.fn(async () => true),
  open: jest.fn(async () => ({ type: 'cancel' })),
}));
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock('@react-native-documents/picker', () =>
  require('./documentPickerMock'),
);
jest.mock('react-native-file-access', () => require('./fileAccessMock'));
