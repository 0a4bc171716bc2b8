import { eq } from "drizzle-orm";
import { queueChangeEvent } from "./changeEvents";
import { ENTITIES, getScopeId } from "./entities";
import { getSyncScope } from "./syncScopes";

export class ReadOnlyScopeError extends Error {
  code = "read_only";

  constructor(scopeId) {
    super(`Scope ${scopeId} is read-only because this account is no longer a member`);
  }
}

/** Returns the row of `entity` with `id`, deleted or not, or undefined. */
export function getRow(database, entity, id) {
  const { table } = ENTITIES[entity];
  return database.orm.select().from(table).where(eq(table.id, id)).get();
}

function getChangedFields(row, fields) {
  const changedEntries = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(row[field]),
  );
  return Object.fromEntries(changedEntries);
}

function writeNewRow(database, entity, entityId, fields) {
  const { table, deriveFields } = ENTITIES[entity];
  const values = { ...fields, ...deriveFields(fields), id: entityId };
  const [row] = database.orm.insert(table).values(values).returning().all();
  return { row, changedFields: row };
}

function writeExistingRow(database, entity, entityId, fields) {
  const { table, deriveFields } = ENTITIES[entity];
  const storedRow = getRow(database, entity, entityId);
  if (!storedRow) throw new Error(`No ${entity} has id ${entityId}`);
  const changedFields = getChangedFields(storedRow, fields);
  if (Object.keys(changedFields).length === 0) return { row: storedRow, changedFields: null };
  const values = { ...changedFields, ...deriveFields({ ...storedRow, ...changedFields }) };
  database.orm.update(table).set(values).where(eq(table.id, entityId)).run();
  return { row: { ...storedRow, ...values }, changedFields };
}

/**
 * Writes one row and, if its scope is enrolled, its change event, in one transaction. Every change
 * that the user makes to a synced table goes through here. Returns the stored row.
 */
export function applyLocalChange(database, { entity, entityId, operation, fields }) {
  return database.runTransaction(() => {
    const writeRow = operation === "create" ? writeNewRow : writeExistingRow;
    const { row, changedFields } = writeRow(database, entity, entityId, fields);
    if (!changedFields) return row;

    const scope = getSyncScope(database, getScopeId(database, entity, row));
    if (scope?.role === "formerMember") throw new ReadOnlyScopeError(scope.id);
    if (scope) {
      queueChangeEvent(database, scope, { entity, entityId, operation, fields: changedFields });
    }
    database.markChanged(ENTITIES[entity].table);
    return row;
  });
}

export function insertRow(database, entity, { id = database.createId(), ...fields }) {
  return applyLocalChange(database, {
    entity,
    entityId: id,
    operation: "create",
    fields: { createdAt: Date.now(), ...fields },
  });
}

export function updateRow(database, entity, entityId, fields) {
  const operation = "position" in fields ? "move" : "update";
  return applyLocalChange(database, { entity, entityId, operation, fields });
}

export function deleteRow(database, entity, entityId, deletedAt = Date.now()) {
  return applyLocalChange(database, {
    entity,
    entityId,
    operation: "delete",
    fields: { deletedAt },
  });
}

export function restoreRow(database, entity, entityId, fields = {}) {
  return updateRow(database, entity, entityId, { ...fields, deletedAt: null, purgedAt: null });
}
