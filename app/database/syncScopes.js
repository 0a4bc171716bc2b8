import { eq } from "drizzle-orm";
import { syncScopes } from "./schema/syncTables";

/** Returns the enrolled scope `scopeId`, or undefined while the scope is local. */
export function getSyncScope(database, scopeId) {
  return database.orm.select().from(syncScopes).where(eq(syncScopes.id, scopeId)).get();
}

export function listSyncScopes(database) {
  return database.orm.select().from(syncScopes).all();
}

export function isGroupActive(scope) {
  return scope.role !== "formerMember" && scope.group?.state === "active";
}

export function updateSyncScope(database, scopeId, fields) {
  database.orm.update(syncScopes).set(fields).where(eq(syncScopes.id, scopeId)).run();
  database.markChanged(syncScopes);
}
