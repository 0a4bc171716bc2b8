import {
  and,
  count,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  notExists,
  or,
  sql,
} from "drizzle-orm";
import { ENTITIES } from "./entities";
import { PENDING_TRANSFER_CONDITION, photos } from "./schema/reportTables";
import { changeEvents, syncFailures, syncScopes } from "./schema/syncTables";

/** The entities whose rows own files. */
export const FILE_ENTITIES = ["photo", "attachment"];

/** The fields that locate each variant of a row's file on the phone and on the server. */
export const VARIANT_FIELDS = {
  edited: { pathField: "editedPath", cloudIdField: "editedCloudId" },
  original: { pathField: "originalPath", cloudIdField: "cloudId" },
};

/** Returns the field that is set and the field that is null while a transfer is pending. */
function getTransferFields(direction, variant) {
  const { pathField, cloudIdField } = VARIANT_FIELDS[variant];
  return direction === "upload" ? [pathField, cloudIdField] : [cloudIdField, pathField];
}

/** Returns the variants of `row` that wait for `direction`: "upload" or "download". */
export function getPendingVariants(row, direction) {
  return Object.keys(VARIANT_FIELDS).filter((variant) => {
    const [sourceField, destinationField] = getTransferFields(direction, variant);
    return row[sourceField] && !row[destinationField];
  });
}

function getScopeIdColumn(database, table) {
  return table === photos ? photos.reportId : sql`${database.accountId}`;
}

/** The SQL counterpart of getPendingVariants, for the unpurged rows of `scopeIds`. */
function createPendingCondition(database, table, direction, scopeIds) {
  const variantConditions = Object.keys(VARIANT_FIELDS)
    .map((variant) => getTransferFields(direction, variant))
    .filter(([sourceField]) => sourceField in table)
    .map(([source, destination]) => and(isNotNull(table[source]), isNull(table[destination])));
  return and(
    inArray(getScopeIdColumn(database, table), scopeIds),
    // Repeating the index's condition lets SQLite skip the photos that are already transferred.
    table === photos ? PENDING_TRANSFER_CONDITION : undefined,
    or(...variantConditions),
    isNull(table.purgedAt),
  );
}

function createFailureJoin(table, direction) {
  return and(eq(syncFailures.entityId, table.id), eq(syncFailures.stage, direction));
}

/** A file is sent only after the server has accepted every change to its row. */
function createRowSentCondition({ orm }, table) {
  const isRejected = and(eq(syncFailures.entityId, table.id), eq(syncFailures.stage, "create"));
  return and(
    notExists(orm.select().from(changeEvents).where(eq(changeEvents.entityId, table.id))),
    notExists(orm.select().from(syncFailures).where(isRejected)),
  );
}

/**
 * Returns `{ entity, row }` for a row whose transfer can start now, or undefined: one that has not
 * failed, or with `isRetry` the due one that failed longest ago.
 */
export function findReadyTransfer(database, { direction, scopeIds, isRetry }) {
  for (const entity of FILE_ENTITIES) {
    const { table } = ENTITIES[entity];
    const condition = and(
      createPendingCondition(database, table, direction, scopeIds),
      isRetry ? eq(syncFailures.retryState, "due") : isNull(syncFailures.entityId),
      direction === "upload" ? createRowSentCondition(database, table) : undefined,
    );
    const row = database.orm
      .select(getTableColumns(table))
      .from(table)
      .leftJoin(syncFailures, createFailureJoin(table, direction))
      .where(condition)
      .orderBy(...(isRetry ? [syncFailures.failedAt] : []))
      .limit(1)
      .get();
    if (row) return { entity, row };
  }
  return undefined;
}

/**
 * Counts the rows that wait for `direction`, as `{ scopeId, code, retryState, fileCount }`.
 * `code` and `retryState` are null for the rows that have not failed.
 */
export function countPendingTransfers(database, direction, scopeIds) {
  return FILE_ENTITIES.flatMap((entity) => {
    const { table } = ENTITIES[entity];
    const scopeId = getScopeIdColumn(database, table);
    const { code, retryState } = syncFailures;
    return database.orm
      .select({ scopeId, code, retryState, fileCount: count() })
      .from(table)
      .leftJoin(syncFailures, createFailureJoin(table, direction))
      .where(createPendingCondition(database, table, direction, scopeIds))
      .groupBy(scopeId, code, retryState)
      .all();
  });
}

/** Writes transfer results, which are not the user's changes and so queue no event. */
export function updateFileFields(database, entity, id, fields) {
  const { table } = ENTITIES[entity];
  database.orm.update(table).set(fields).where(eq(table.id, id)).run();
  database.markChanged(table);
}

/** Clears the "uploading" state that a killed process left. No upload may be running. */
export function resetInterruptedUploads(database) {
  const enrolledScopeIds = database.orm.select({ id: syncScopes.id }).from(syncScopes);
  for (const entity of FILE_ENTITIES) {
    const { table } = ENTITIES[entity];
    const isPending = createPendingCondition(database, table, "upload", enrolledScopeIds);
    const interruptedRows = database.orm
      .select({ id: table.id })
      .from(table)
      .where(and(isPending, eq(table.syncState, "uploading")))
      .all();
    for (const { id } of interruptedRows) {
      updateFileFields(database, entity, id, { syncState: "local" });
    }
  }
}
