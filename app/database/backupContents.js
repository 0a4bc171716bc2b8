import { and, count, desc, eq, isNull, or } from "drizzle-orm";
import { photos, reports } from "./schema/reportTables";
import { syncScopes } from "./schema/syncTables";

/** Returns the id and title of each non-deleted report that the account owns, newest first. */
export function listOwnReports(database) {
  return database.orm
    .select({ id: reports.id, title: reports.title })
    .from(reports)
    .leftJoin(syncScopes, eq(syncScopes.id, reports.id))
    .where(
      and(isNull(reports.deletedAt), or(isNull(syncScopes.role), eq(syncScopes.role, "owner"))),
    )
    .orderBy(desc(reports.date), desc(reports.createdAt))
    .all();
}

/** Counts the non-deleted photos and videos of the account's own enrolled reports. */
export function countEnrolledPhotos(database) {
  return database.orm
    .select({ photoCount: count() })
    .from(syncScopes)
    .crossJoin(reports)
    .crossJoin(photos)
    .where(
      and(
        eq(syncScopes.role, "owner"),
        eq(reports.id, syncScopes.id),
        isNull(reports.deletedAt),
        eq(photos.reportId, reports.id),
        isNull(photos.deletedAt),
      ),
    )
    .get().photoCount;
}
