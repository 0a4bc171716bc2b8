/**
 * Lets plain Node load the app's modules. A benchmark's entry requires this file first:
 *
 *   require("../../dev/testing/registerNodeLoader");
 *   require("./measure"); // may use `import`, and import from app/ and dev/
 */
const { readFileSync } = require("node:fs");
const Module = require("node:module");
const path = require("node:path");

const { transformSync } = require("esbuild");

const loadJavaScript = Module._extensions[".js"];

Module._extensions[".js"] = (module, filePath) => {
  if (filePath.includes(`${path.sep}node_modules${path.sep}`)) {
    return loadJavaScript(module, filePath);
  }
  const { code } = transformSync(readFileSync(filePath, "utf8"), {
    format: "cjs",
    sourcefile: filePath,
    supported: { "dynamic-import": false },
  });
  return module._compile(code, filePath);
};

Module._extensions[".sql"] = (module, filePath) => {
  module.exports = readFileSync(filePath, "utf8");
};

// As under Jest, an imported asset is its absolute path.
for (const extension of [".ttf", ".jpg", ".mp4"]) {
  Module._extensions[extension] = (module, filePath) => {
    module.exports = filePath;
  };
}
