import { and, count, desc, eq, isNull } from "drizzle-orm";
import { getShotListProgress } from "../domain/shotList";
import { sumBy } from "../utils/sumBy";
import { countPhotosByDescription, listItems } from "./items";
import { photos } from "./schema/reportTables";

/** Returns an item's last photo or video, and how many it has of each description. */
export function getItemShots(database, itemId) {
  const isInItem = and(eq(photos.itemId, itemId), isNull(photos.deletedAt));
  return {
    lastPhoto: database.orm
      .select()
      .from(photos)
      .where(isInItem)
      .orderBy(desc(photos.position))
      .limit(1)
      .get(),
    descriptionCounts: database.orm
      .select({ description: photos.description, photoCount: count() })
      .from(photos)
      .where(isInItem)
      .groupBy(photos.description)
      .all(),
  };
}

/** Returns a report's items, each with its `photoCount` and shot list `progress`. */
export function listItemsWithProgress(database, reportId) {
  const countRows = countPhotosByDescription(database, reportId);
  return listItems(database, reportId).map((item) => {
    const rows = countRows.filter((row) => row.itemId === item.id);
    return {
      ...item,
      photoCount: sumBy(rows, (row) => row.rowCount),
      progress: getShotListProgress(
        item.requiredDescriptions,
        rows.map((row) => row.description),
      ),
    };
  });
}
