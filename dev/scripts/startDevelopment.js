// Starts the development server and Metro. Arguments go to dev/server/start_server.py.
const { spawn, spawnSync } = require("node:child_process");
const { setTimeout: sleep } = require("node:timers/promises");

const { copyPreviewAssets } = require("./copyPreviewAssets");

const API_PORT = process.env.API_PORT ?? "5050";
const METRO_PORT = process.env.METRO_PORT ?? "8081";
const POLL_INTERVAL_MS = 200;

const children = new Set();

function stopChildren() {
  for (const child of children) child.kill("SIGTERM");
}

/** Starts a process whose exit stops the others. */
function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.add(child);
  child.on("exit", (exitCode) => {
    children.delete(child);
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

function assertPythonPackages() {
  const { error, status } = spawnSync("poetry", [
    "-C",
    "server",
    "run",
    "python",
    "-c",
    "import flask",
  ]);
  if (status === 0) return;
  console.error(
    error
      ? "Poetry is missing: install it (pipx install poetry), then run poetry -C server install."
      : "The server's Python packages are missing: run poetry -C server install.",
  );
  process.exit(1);
}

/** Resolves to false if the server exits first; it has then printed the reason. */
async function waitForServer() {
  while (children.size > 0) {
    await sleep(POLL_INTERVAL_MS);
    const response = await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null);
    if (response?.ok) return true;
  }
  return false;
}

async function startDevelopment() {
  assertPythonPackages();
  copyPreviewAssets();
  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);

  const serverArguments = [
    "../dev/server/start_server.py",
    "--port",
    API_PORT,
    ...process.argv.slice(2),
  ];
  startChild("poetry", ["-C", "server", "run", "python", ...serverArguments], {
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, PYTHONUNBUFFERED: "1" },
  });
  if (!(await waitForServer())) return;

  console.log(`Browser preview: http://localhost:${METRO_PORT} (logins: dev/server/accounts.json)`);
  const expoArguments = ["start", "--dev-client", "--port", METRO_PORT, "dev"];
  startChild(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    // Metro cannot serve a lazy bundle for a module outside the dev/ project root.
    env: { ...process.env, EXPO_NO_METRO_LAZY: "1", EXPO_PUBLIC_DEV_API_PORT: API_PORT },
  });
}

startDevelopment();
