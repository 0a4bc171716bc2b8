import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { getReport } from "./reports";
import { photos } from "./schema/reportTables";

function hasUnsentPhoto(database, reportId) {
  const isUnsent = and(isNotNull(photos.originalPath), isNull(photos.cloudId));
  const photo = database.orm
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.reportId, reportId), isNull(photos.deletedAt), isUnsent))
    .get();
  return photo !== undefined;
}

/**
 * Returns whether a pulled row purges a report that this phone never saw as deleted and in which it
 * holds the only copy of a photo. Whoever purged the report cannot have seen that photo.
 */
export function isUnsafePurge(database, { entity, id, fields }) {
  if (entity !== "report" || !fields.purgedAt) return false;
  return getReport(database, id)?.deletedAt === null && hasUnsentPhoto(database, id);
}
