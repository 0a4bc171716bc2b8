const { execFileSync } = require("node:child_process");

const { defineConfig } = require("@playwright/test");

const { API_PORT, APP_PORT, apiUrl, appUrl, usesRunningServers } = require("./e2e/support/servers");

const SCREEN_SIZES = { small: { width: 360, height: 640 }, large: { width: 390, height: 844 } };

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync("sh", ["-c", "command -v chromium"], { encoding: "utf8" }).trim();

const screenshotProjects = ["en", "vi"].flatMap((language) =>
  Object.entries(SCREEN_SIZES).map(([sizeName, viewport]) => ({
    name: `${language}-${sizeName}`,
    testMatch: "screenshots/*.screenshots.js",
    use: { language, viewport, deviceScaleFactor: 2 },
  })),
);

const webServers = [
  {
    command: `node dev/scripts/servePreviewBuild.js ${APP_PORT}`,
    url: appUrl,
    timeout: 900_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5_000 },
  },
  {
    command: `poetry -C server run python ../dev/server/start_server.py --port ${API_PORT} --temporary-database`,
    url: `${apiUrl}/health`,
    timeout: 120_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
  },
];

module.exports = defineConfig({
  testDir: "e2e",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: appUrl,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath, args: ["--enable-unsafe-swiftshader"] },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.js", use: { viewport: SCREEN_SIZES.large } },
    ...screenshotProjects,
  ],
  webServer: usesRunningServers ? [] : webServers,
});
