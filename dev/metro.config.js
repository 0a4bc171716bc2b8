const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const repositoryDirectory = path.resolve(__dirname, "..");

config.watchFolders = ["app", "assets", "dev", "node_modules"].map((directory) =>
  path.join(repositoryDirectory, directory),
);
// drizzle's migrations are .sql files.
config.resolver.sourceExts.push("sql");
// The preview never runs expo-sqlite, but Metro still resolves the .wasm file of its web build.
config.resolver.assetExts.push("wasm");

module.exports = config;
