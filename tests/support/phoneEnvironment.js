const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const withTimeZone = require('./withTimeZone');

module.exports = class extends withTimeZone(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit({});
  }
};
