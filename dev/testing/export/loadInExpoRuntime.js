import path from "node:path";
import vm from "node:vm";
import { buildSync } from "esbuild";

const ROOT_DIRECTORY = path.join(__dirname, "..", "..", "..");

/** Expo's UTF-8-only TextDecoder replaces the engine's before any app code runs. */
const PRELUDE = `globalThis.TextDecoder = require("./node_modules/expo/src/winter/TextDecoder").TextDecoder;`;

/** What Hermes and React Native add to the language. There is no Buffer, crypto or Node module. */
const GLOBALS_SOURCE = `
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  globalThis.process = { env: {} };
  globalThis.navigator = { product: "ReactNative" };
  globalThis.setImmediate = (callback, ...values) => queueMicrotask(() => callback(...values));
  globalThis.clearImmediate = () => {};
  globalThis.TextEncoder = class {
    encode(text = "") { return Uint8Array.from(encodeUtf8(text)); }
  };
  delete globalThis.WebAssembly;
`;

/**
 * Bundles `modulePath` (relative to the repository) with the package builds that Metro selects,
 * and evaluates it in a new context that has only a phone's globals. Returns its exports with the
 * context's `Uint8Array`. An imported font is its path relative to assets/fonts.
 */
export function loadInExpoRuntime(modulePath) {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `${PRELUDE} globalThis.moduleExports = require("./${modulePath}");`,
      resolveDir: ROOT_DIRECTORY,
    },
    bundle: true,
    write: false,
    outdir: "unused",
    platform: "browser",
    format: "iife",
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
    external: ["@shopify/react-native-skia"],
    loader: { ".ttf": "file" },
    assetNames: "[name]",
    logLevel: "error",
  });
  const encodeUtf8 = (text) => new TextEncoder().encode(text);
  const context = vm.createContext({
    setTimeout,
    clearTimeout,
    queueMicrotask,
    atob,
    btoa,
    URL,
    console,
    encodeUtf8,
  });
  vm.runInContext(GLOBALS_SOURCE, context);
  vm.runInContext(outputFiles.find((file) => file.path.endsWith(".js")).text, context);
  return { ...context.moduleExports, Uint8Array: vm.runInContext("Uint8Array", context) };
}
