// Exports the browser preview as a release build and serves it. Arguments: port [outputDirectory].
const { execFileSync } = require("node:child_process");
const path = require("node:path");

const { copyPreviewAssets } = require("./copyPreviewAssets");

function runExpo(...commandArguments) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    stdio: "inherit",
    env: { ...process.env, CI: "1" },
  });
}

const [port, outputDirectory = path.resolve("dev/dist")] = process.argv.slice(2);

copyPreviewAssets();
runExpo("export", "--platform", "web", "--output-dir", outputDirectory, "dev");
runExpo("serve", "--port", port, outputDirectory);
