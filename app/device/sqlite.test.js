import { readFileSync } from "node:fs";
import { openDatabaseAsync } from "expo-sqlite";
import initializeSqlJs from "sql.js";
import { getRow, insertRow } from "../database/applyLocalChange";
import { openDatabase } from "../database/openDatabase";
import { sqlite } from "./sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const REPORT = { id: "r1", ownerId: "a1", title: "Lô A", date: "2026-10-14", language: "vi" };

/** Opens the app's database through the adapter, with expo-sqlite's statement API on sql.js. */
async function openAdapterDatabase() {
  const wasmBinary = readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm"));
  const engine = new (await initializeSqlJs({ wasmBinary })).Database();
  const openStatements = new Set();

  function prepareSync(source) {
    const statement = engine.prepare(source);
    const createExecute = (readRow) => (parameters) => {
      const rows = [];
      statement.bind(parameters);
      while (statement.step()) rows.push(readRow());
      return { changes: engine.getRowsModified(), getAllSync: () => rows };
    };
    openStatements.add(statement);
    return {
      executeSync: createExecute(() => statement.getAsObject()),
      executeForRawResultSync: createExecute(() => statement.get()),
      finalizeSync: () => openStatements.delete(statement) && statement.free(),
    };
  }

  openDatabaseAsync.mockResolvedValue({ prepareSync, execAsync: async (sql) => engine.run(sql) });
  return { database: await openDatabase("a1", { sqlite }), openStatements };
}

test("reads back a row of the migrated schema", async () => {
  const { database } = await openAdapterDatabase();

  insertRow(database, "report", { ...REPORT, sampling: { lotSize: 1200 } });

  expect(getRow(database, "report", "r1")).toMatchObject({
    ...REPORT,
    sampling: { lotSize: 1200 },
  });
});

test("rolls a failed transaction back", async () => {
  const { database } = await openAdapterDatabase();
  const insertTwice = () => [1, 2].forEach(() => insertRow(database, "report", REPORT));

  expect(() => database.runTransaction(insertTwice)).toThrow();

  expect(getRow(database, "report", "r1")).toBeUndefined();
});

test("finalizes every statement, also one that fails", async () => {
  const { database, openStatements } = await openAdapterDatabase();

  insertRow(database, "report", REPORT);
  expect(() => insertRow(database, "report", REPORT)).toThrow();

  expect(openStatements.size).toBe(0);
});
