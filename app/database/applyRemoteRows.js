import { getTableColumns, inArray, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { splitIntoChunks } from "../utils/splitIntoChunks";
import { getQueuedFields } from "./changeEvents";
import { ENTITIES, SERVER_FIELDS } from "./entities";

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_UPSERT = 200;

/** Server fields that describe a writable field, and are out of date while that one is queued. */
const SOURCE_FIELDS = { purgedAt: "deletedAt", editedCloudId: "editId" };

function getAcceptedFields(entity, remoteFields, queuedFields = new Set()) {
  const { table, writableFields } = ENTITIES[entity];
  return Object.fromEntries(
    Object.entries(remoteFields).filter(
      ([field]) =>
        (writableFields.includes(field) || (SERVER_FIELDS.includes(field) && field in table)) &&
        !queuedFields.has(SOURCE_FIELDS[field] ?? field),
    ),
  );
}

function hasDifferences(storedRow, fields) {
  return Object.entries(fields).some(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(storedRow[field]),
  );
}

function getFileFields(storedRow, fields) {
  const fileFields = {};
  if ("cloudId" in fields && fields.cloudId !== storedRow.cloudId) {
    fileFields.syncState = fields.cloudId ? "synced" : "local";
  }
  if ("editId" in fields && fields.editId !== storedRow.editId) fileFields.editedPath = null;
  return fileFields;
}

function upsertRows(database, table, rows) {
  const assignments = Object.keys(getTableColumns(table)).map((field) => [
    field,
    sql`excluded.${sql.identifier(toSnakeCase(field))}`,
  ]);
  const set = Object.fromEntries(assignments);
  for (const chunk of splitIntoChunks(rows, ROWS_PER_UPSERT)) {
    database.orm.insert(table).values(chunk).onConflictDoUpdate({ target: table.id, set }).run();
    database.markChanged(table);
  }
}

function applyEntityRows(database, entity, remoteRows) {
  const { table, deriveFields } = ENTITIES[entity];
  const ids = remoteRows.map((row) => row.id);
  const storedRows = database.orm.select().from(table).where(inArray(table.id, ids)).all();
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const queuedFieldsById = getQueuedFields(database, ids);

  const changes = remoteRows.flatMap(({ id, fields: remoteFields }) => {
    const storedRow = storedRowsById.get(id) ?? {};
    const fields = getAcceptedFields(entity, remoteFields, queuedFieldsById.get(id));
    if (!hasDifferences(storedRow, fields)) return [];
    const row = { ...storedRow, ...fields, ...getFileFields(storedRow, fields), id };
    return [{ previousRow: storedRow, row: { ...row, ...deriveFields(row) } }];
  });
  const changedRows = changes.map((change) => change.row);
  upsertRows(database, table, changedRows);
  return changes;
}

/**
 * Merges pulled rows into the database by id, without writing events. A field that still has a
 * queued event keeps its local value. Returns `{ previousRow, row }` for each row that changed;
 * `previousRow` is empty for a new row.
 */
export function applyRemoteRows(database, remoteRows) {
  return database.runTransaction(() =>
    Object.keys(ENTITIES).flatMap((entity) => {
      const entityRows = remoteRows.filter((row) => row.entity === entity);
      return entityRows.length > 0 ? applyEntityRows(database, entity, entityRows) : [];
    }),
  );
}
