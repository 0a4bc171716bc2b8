import { eq } from "drizzle-orm";
import { syncScopes } from "./schema/syncTables";

/** Returns the enrolled scope `scopeId`, or undefined while the scope is local. */
export function getSyncScope(database, scopeId) {
  return database.orm.select().from(syncScopes).where(eq(syncScopes.id, scopeId)).get();
}
