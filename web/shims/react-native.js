export * from 'react-native-web';

// react-native-modal needs both. The first is gone from react-native-web, and the second logs an error.
export const InteractionManager = {
  createInteractionHandle: () => 1,
  clearInteractionHandle() {},
};
export const BackHandler = {
  addEventListener: () => ({ remove() {} }),
  exitApp() {},
};
