const resolveWithWorklets = require("react-native-worklets/jest/resolver");

/**
 * Jest's resolver for the native projects. It loads the drag list from its source, as Metro does:
 * the package's prebuilt files hold worklets that the installed Reanimated cannot read.
 */
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      manifest.name === "react-native-draggable-flatlist"
        ? { ...manifest, main: manifest["react-native"] }
        : manifest,
  });
