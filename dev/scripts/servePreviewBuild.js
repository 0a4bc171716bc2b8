// Exports the browser preview as a release build and serves it on the port in the first argument.
const { execFileSync } = require("node:child_process");

const { copyPreviewAssets } = require("./copyPreviewAssets");

function runExpo(...commandArguments) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    stdio: "inherit",
    env: { ...process.env, CI: "1" },
  });
}

copyPreviewAssets();
runExpo("export", "--platform", "web", "--output-dir", "dist", "dev");
runExpo("serve", "--port", process.argv[2], "dev/dist");
