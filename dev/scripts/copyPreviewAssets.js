const { copyFileSync, mkdirSync } = require("node:fs");
const path = require("node:path");

const PUBLIC_DIRECTORY = path.join(__dirname, "..", "public");
const ASSETS = [
  "canvaskit-wasm/bin/full/canvaskit.js",
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "sql.js/dist/sql-wasm-browser.wasm",
];

/** Puts the WebAssembly builds of Skia and SQLite where the browser preview loads them from. */
function copyPreviewAssets() {
  mkdirSync(PUBLIC_DIRECTORY, { recursive: true });
  for (const asset of ASSETS) {
    copyFileSync(require.resolve(asset), path.join(PUBLIC_DIRECTORY, path.basename(asset)));
  }
}

module.exports = { copyPreviewAssets };
