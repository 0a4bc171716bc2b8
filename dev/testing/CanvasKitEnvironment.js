const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { TestEnvironment } = require("jest-environment-node");

// Environment modules are cached, so each Jest worker compiles the WebAssembly once.
const canvasKitPromise = initializeCanvasKit();

/** Node environment in which Skia draws real pixels through CanvasKit. */
module.exports = class CanvasKitEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
