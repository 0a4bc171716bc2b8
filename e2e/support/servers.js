// By default Playwright starts its own servers on these ports. With E2E_USE_DEV_SERVERS=1 it uses
// those of a running `npm run dev`, which saves the export of the web build.
const APP_PORT = 8090;
const API_PORT = 5090;

const usesRunningServers = process.env.E2E_USE_DEV_SERVERS === "1";
const appUrl = `http://localhost:${usesRunningServers ? 8081 : APP_PORT}`;
const apiUrl = `http://127.0.0.1:${usesRunningServers ? (process.env.API_PORT ?? 5050) : API_PORT}`;

module.exports = { API_PORT, APP_PORT, apiUrl, appUrl, usesRunningServers };
