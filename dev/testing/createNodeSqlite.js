import { readFileSync } from "node:fs";

import { drizzle } from "drizzle-orm/sql-js";
import initializeSqlJs from "sql.js";

/**
 * The Sqlite service on sql.js. Reopening a name gives the same data, as a restart does.
 *
 * @returns {import("../../app/device/services").Sqlite}
 */
export function createNodeSqlite() {
  const clients = new Map();
  return {
    async openDatabase(name) {
      const { Database } = await initializeSqlJs({
        wasmBinary: readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm")),
      });
      if (!clients.has(name)) clients.set(name, new Database().run("PRAGMA foreign_keys = ON"));
      return drizzle(clients.get(name), { casing: "snake_case" });
    },
  };
}
