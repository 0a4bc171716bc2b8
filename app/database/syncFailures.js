import { and, eq, inArray, ne } from "drizzle-orm";
import { syncFailures } from "./schema/syncTables";

export function recordSyncFailure(database, fields) {
  const failure = { ...fields, failedAt: Date.now() };
  database.orm
    .insert(syncFailures)
    .values(failure)
    .onConflictDoUpdate({ target: [syncFailures.entityId, syncFailures.stage], set: failure })
    .run();
  database.markChanged(syncFailures);
}

export function clearSyncFailures(database, stage, entityIds) {
  const deletedRows = database.orm
    .delete(syncFailures)
    .where(and(eq(syncFailures.stage, stage), inArray(syncFailures.entityId, entityIds)))
    .returning({ entityId: syncFailures.entityId })
    .all();
  if (deletedRows.length > 0) database.markChanged(syncFailures);
}

export function listRejectedCreates(database) {
  return database.orm.select().from(syncFailures).where(eq(syncFailures.stage, "create")).all();
}

/** Lets the transfers of `stage` that wait for the retry schedule run again. */
export function markWaitingTransfersDue(database, stage) {
  database.orm
    .update(syncFailures)
    .set({ retryState: "due" })
    .where(and(eq(syncFailures.stage, stage), eq(syncFailures.retryState, "waiting")))
    .run();
}

/** Lets every failed transfer run again, also those that the server refused. */
export function markAllTransfersDue(database) {
  database.orm
    .update(syncFailures)
    .set({ retryState: "due" })
    .where(ne(syncFailures.stage, "create"))
    .run();
  database.markChanged(syncFailures);
}
