import { and, count, eq, isNull } from "drizzle-orm";
import { photos } from "./schema/reportTables";

/**
 * Counts a report's non-deleted photos and videos by author id. `absentCount` is the number whose
 * file is not on this phone.
 *
 * @returns {Map<string, { photoCount: number, absentCount: number }>}
 */
export function countPhotosByAuthor(database, reportId) {
  const rows = database.orm
    .select({ authorId: photos.authorId, total: count(), present: count(photos.originalPath) })
    .from(photos)
    .where(and(eq(photos.reportId, reportId), isNull(photos.deletedAt)))
    .groupBy(photos.authorId)
    .all();
  return new Map(
    rows.map(({ authorId, total, present }) => [
      authorId,
      { photoCount: total, absentCount: total - present },
    ]),
  );
}
