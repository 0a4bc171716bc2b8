const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** From the top. A directory imports only from those below it and those on its own row. */
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["stores"],
  ["export", "sync"],
  ["media"],
  ["database", "api"],
  ["domain"],
  ["utils", "i18n", "theme.js"],
];

const TEST_FILES = ["**/*.test.{js,jsx}", "dev/documents/**", "**/testing/**", "**/fixtures/**"];

const getAppPaths = (names) => names.map((name) => `./app/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getAppPaths(layer),
  from: getAppPaths(LAYERS.slice(0, index + 1).flat()),
  message: "Imports point down the layers in docs/architecture.md.",
}));

const boundaryZones = [
  {
    target: getAppPaths([...LAYERS.flat(), "App.jsx", "createApp.jsx"]),
    from: "./app/device",
    message: "Only the entry points import app/device. Use useServices() or an argument.",
  },
  {
    target: ["./app", "./index.js"],
    from: ["./dev", "./e2e", "./benchmarks"],
    message: "The app does not import development code.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "android/",
    "ios/",
    "**/dist/",
    "dev/public/",
    "app/api/schema.d.ts",
    "app/database/migrations/",
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    // Parsing every dependency for its exports would take minutes.
    settings: { "import/ignore": ["node_modules", "\\.(json|sql|ttf|jpg|png|mp4)$"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  {
    files: ["app/**", "index.js"],
    ignores: TEST_FILES,
    rules: {
      // These exist in Node or a browser, and so in tests and the preview, but not on a phone.
      "no-restricted-globals": ["error", "Buffer", "crypto", "document", "localStorage", "window"],
    },
  },
  {
    files: ["app/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { "import/no-restricted-paths": "off" },
  },
  {
    files: ["*.config.js", "dev/*.config.js", "dev/scripts/**", "e2e/**", "benchmarks/**"],
    languageOptions: { globals: globals.node },
  },
]);
