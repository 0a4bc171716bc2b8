import { drizzle } from "drizzle-orm/sql-js";
import { createStore, get, set } from "idb-keyval";
import initializeSqlJs from "sql.js/dist/sql-wasm-browser.js";

const SAVE_DELAY_MS = 100;
const ENABLE_FOREIGN_KEYS = "PRAGMA foreign_keys = ON";

/**
 * The Sqlite service on sql.js. A database is saved to IndexedDB shortly after each write.
 *
 * @returns {Promise<import("../../app/device/services").Sqlite>}
 */
export async function createBrowserSqlite(writeTracker) {
  const { Database } = await initializeSqlJs({ locateFile: (fileName) => `/${fileName}` });
  const store = createStore("lotmark-databases", "databases");
  const databases = new Map();

  async function loadDatabase(name) {
    const client = new Database(await get(name, store)).run(ENABLE_FOREIGN_KEYS);
    let isSaveScheduled = false;

    async function saveAfterDelay() {
      isSaveScheduled = true;
      await new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS));
      isSaveScheduled = false;
      const bytes = client.export();
      // export() reopens the connection, which resets its pragmas.
      client.run(ENABLE_FOREIGN_KEYS);
      await set(name, bytes, store);
    }

    function logQuery(query) {
      if (!isSaveScheduled && !/^\s*select/i.test(query)) writeTracker.track(saveAfterDelay());
    }

    return drizzle(client, { casing: "snake_case", logger: { logQuery } });
  }

  return {
    openDatabase(name) {
      if (!databases.has(name)) databases.set(name, loadDatabase(name));
      return databases.get(name);
    },
  };
}
