// Bundles the production entry for Android and iOS, and checks what a release would contain.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const { readFileSync, readdirSync } = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["android", "ios"];
const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|benchmarks)\/|\.test\.jsx?$|node_modules\/(sql\.js|canvaskit-wasm|idb-keyval|react-native-web)\//;

// As configured. Libraries' own manifests add permissions that need no consent.
const ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.RECORD_AUDIO",
  "android.permission.VIBRATE",
  // expo-image-picker does not open the system camera without it on Android 9 and earlier.
  "android.permission.WRITE_EXTERNAL_STORAGE",
];
// expo-dev-client adds this one, and removes it from a release build.
const IOS_DEVELOPMENT_PERMISSION = "NSLocalNetworkUsageDescription";

function runExpo(commandArguments) {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
    maxBuffer: 64 * 1024 * 1024,
    env: { ...process.env, CI: "1", LOTMARK_API_URL: "https://api.example.com" },
  });
}

function checkPermissions() {
  const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
  const { android, ios } = config._internal.modResults;

  const androidPermissions = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  assert.deepEqual(androidPermissions.sort(), ANDROID_PERMISSIONS);

  const iosTexts = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith("UsageDescription") && key !== IOS_DEVELOPMENT_PERMISSION,
  );
  const englishTexts = require("../../assets/locales/en.json").ios;
  assert.deepEqual(Object.fromEntries(iosTexts), englishTexts);
  assert.deepEqual(
    Object.keys(require("../../assets/locales/vi.json").ios),
    Object.keys(englishTexts),
  );
  console.log("The Android and iOS permissions are as intended.");
}

function checkBundle(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, "_expo", "static", "js", platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);

  assert.ok(
    sources.some((source) => /^\/?app\/device\/camera\.js$/.test(source)),
    `The ${platform} source map does not list app/device/camera.js`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, and no development code.`);
}

checkPermissions();

const outputDirectory = "dist";
const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// Expo ships no Hermes compiler for Linux on Arm.
const bytecodeArguments =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
runExpo([
  "export",
  ...platformArguments,
  ...bytecodeArguments,
  "--source-maps",
  "--output-dir",
  outputDirectory,
]);
for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
