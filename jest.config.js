const commonOptions = {
  roots: ["<rootDir>/app", "<rootDir>/dev"],
  modulePathIgnorePatterns: ["<rootDir>/dev/dist/", "<rootDir>/dev/package.json"],
};

const ASSET_TRANSFORMER = "<rootDir>/dev/testing/assetPathTransformer.js";

/** Modules without React Native: module syntax is the only thing to transform. */
const nodeProject = {
  ...commonOptions,
  displayName: "node",
  testMatch: ["**/*.test.js"],
  testPathIgnorePatterns: ["<rootDir>/app/device/"],
  testEnvironment: "<rootDir>/dev/testing/CanvasKitEnvironment.js",
  setupFiles: ["<rootDir>/dev/testing/setUpSkia.js", "<rootDir>/dev/testing/setUpPdfKit.js"],
  transform: {
    "\\.(ttf|jpg|mp4)$": ASSET_TRANSFORMER,
    "\\.js$": [
      "babel-jest",
      {
        configFile: false,
        plugins: [
          ["inline-import", { extensions: [".sql"] }],
          "@babel/plugin-transform-export-namespace-from",
          "@babel/plugin-transform-dynamic-import",
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
  },
};

/** Screens, components, hooks and device adapters, under jest-expo's preset for `platform`. */
function createNativeProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.jsx", "<rootDir>/app/device/*.test.js"],
    testEnvironment: "<rootDir>/dev/testing/CanvasKitEnvironment.js",
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    resolver: "<rootDir>/dev/testing/resolveNativeModule.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup",
      "<rootDir>/dev/testing/setUpNativeModules.js",
    ],
    transform: { "\\.(ttf|mp4)$|samplePhotos.+\\.jpg$": ASSET_TRANSFORMER },
    transformIgnorePatterns: [
      "/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@shopify|standard-navigation))",
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [nodeProject, createNativeProject("ios"), createNativeProject("android")],
  // The first render of a test file also transforms the React Native modules that it loads.
  testTimeout: 120_000,
  // A worker does not free all the memory of the test files that it has run.
  workerIdleMemoryLimit: "1500MB",
};
