const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

// Compiled once per worker process and shared by its test files.
const canvasKitPromise = initializeCanvasKit();

/** Sets `global.CanvasKit`, on which Skia's Jest mock draws real pixels. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
