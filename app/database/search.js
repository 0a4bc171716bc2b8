import { and, desc, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import { createSearchText } from "../utils/text";
import { createVisibleItemCondition } from "./items";
import { items, photos, reports } from "./schema/reportTables";

export const MAX_SEARCH_LENGTH = 200;

/** How many rows of each group a search returns unless asked for more. */
export const DEFAULT_SEARCH_LIMITS = { reports: 5, items: 5, photos: 20 };

/** Returns the condition that every one of `words` occurs in the `searchText` of `table`. */
function containsWords(table, words) {
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
  return and(...patterns.map((pattern) => sql`${table.searchText} like ${pattern} escape '\\'`));
}

function selectReports(database, words) {
  const { id, title, client, po, factory, date } = reports;
  return database.orm
    .select({ id, title, client, po, factory, date })
    .from(reports)
    .where(and(isNull(reports.deletedAt), containsWords(reports, words)))
    .orderBy(desc(reports.date), desc(reports.createdAt));
}

function selectItems(database, words) {
  return database.orm
    .select({
      id: items.id,
      name: items.name,
      reportTitle: reports.title,
      reportDate: reports.date,
    })
    .from(items)
    .innerJoin(reports, eq(reports.id, items.reportId))
    .where(
      and(
        isNull(reports.deletedAt),
        containsWords(items, words),
        createVisibleItemCondition(database),
      ),
    )
    .orderBy(desc(reports.date), desc(reports.createdAt), items.position);
}

/**
 * The cross join makes SQLite scan photos in its outer loop. In rowid order, newest first, the scan
 * needs no sort and stops at the limit. A non-deleted photo keeps its item visible.
 */
function selectPhotos(database, words) {
  return database.orm
    .select({ ...getTableColumns(photos), reportTitle: reports.title })
    .from(photos)
    .crossJoin(reports)
    .where(
      and(
        eq(reports.id, photos.reportId),
        isNull(reports.deletedAt),
        isNull(photos.deletedAt),
        containsWords(photos, words),
      ),
    )
    .orderBy(desc(sql`${photos}.rowid`));
}

/** Returns the words of `text` as they are compared: in lower case and without diacritics. */
export function getSearchWords(text) {
  return createSearchText(text).split(" ").filter(Boolean);
}

/**
 * Returns the `reports`, `items` and `photos` that contain every word of `text`, each group as
 * `{ rows, hasMore }` with at most its number in `limits`. Blank text matches nothing.
 */
export function searchReports(database, text, limits = DEFAULT_SEARCH_LIMITS) {
  const words = getSearchWords(text);

  function readGroup(selectRows, limit) {
    if (words.length === 0) return { rows: [], hasMore: false };
    const rows = selectRows(database, words)
      .limit(limit + 1)
      .all();
    return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
  }

  return {
    reports: readGroup(selectReports, limits.reports),
    items: readGroup(selectItems, limits.items),
    photos: readGroup(selectPhotos, limits.photos),
  };
}
