import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import axios from "axios";

const SERVER_DIRECTORY = path.join(__dirname, "..", "..", "..", "server");
const SCRIPT_PATH = path.join(SERVER_DIRECTORY, "..", "dev", "server", "start_server.py");
const SERVER_ARGUMENTS = ["--host", "127.0.0.1", "--port", "0", "--temporary-database"];

async function readPort(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const port = line.match(/listening on http:\/\/localhost:(\d+)/)?.[1];
    if (port) return port;
  }
  throw new Error("The test server exited before it was listening; see its output above");
}

/**
 * Starts the real server on a free port, with a PostgreSQL database that is dropped when it stops.
 * `settings` override its configuration.
 */
export async function startTestServer(settings = {}) {
  const child = spawn("poetry", ["run", "python", SCRIPT_PATH, ...SERVER_ARGUMENTS], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  await once(child, "spawn");
  const url = `http://127.0.0.1:${await readPort(child)}`;
  child.stdout.resume();

  return {
    url,
    createAccount: async (plan) => (await axios.post(`${url}/dev/accounts`, { plan })).data,
    setPlan: (account, plan) => axios.put(`${url}/dev/accounts/${account.id}/plan`, { plan }),
    setFaults: (faults) => axios.put(`${url}/dev/faults`, faults),
    async stop() {
      child.kill();
      await once(child, "exit");
    },
  };
}
