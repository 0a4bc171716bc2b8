const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } =
  require("../app.json").expo;

// This project only serves bundles. The native app is built from the repository root.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
};
