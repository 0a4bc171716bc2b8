import { and, eq, inArray, or } from "drizzle-orm";
import { photos } from "./schema/reportTables";
import { reducedDownloads } from "./schema/syncTables";

export function isReducedDownload(database, cloudId) {
  const hasCloudId = eq(reducedDownloads.cloudId, cloudId);
  return Boolean(database.orm.select().from(reducedDownloads).where(hasCloudId).get());
}

export function insertReducedDownload(database, cloudId) {
  database.orm.insert(reducedDownloads).values({ cloudId }).onConflictDoNothing().run();
}

export function deleteReducedDownload(database, cloudId) {
  database.orm.delete(reducedDownloads).where(eq(reducedDownloads.cloudId, cloudId)).run();
}

/** Whether the server holds a photo of `scopeIds` at a larger size than this phone does. */
export function hasReducedDownloads(database, scopeIds) {
  const cloudIds = database.orm.select().from(reducedDownloads);
  const isReduced = or(inArray(photos.cloudId, cloudIds), inArray(photos.editedCloudId, cloudIds));
  const condition = and(inArray(photos.reportId, scopeIds), isReduced);
  return Boolean(database.orm.select({ id: photos.id }).from(photos).where(condition).get());
}
