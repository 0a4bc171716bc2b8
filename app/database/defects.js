import { and, asc, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import { ZERO_COUNTS } from "../domain/aql";
import { getDefectDescription } from "../domain/defectDescription";
import { deleteRow, getRow, insertRow, restoreRow, updateRow } from "./applyLocalChange";
import { defects, items, photos } from "./schema/reportTables";

export const MAX_DEFECT_QUANTITY = 99_999;

const OLDEST_FIRST = [asc(defects.createdAt), sql`${defects}.rowid`];
const quantitySum = sql`coalesce(sum(${defects.quantity}), 0)`.mapWith(Number);

function isInReport(reportId) {
  return and(eq(defects.reportId, reportId), isNull(defects.deletedAt));
}

/** Returns the defect with `defectId`, deleted or not, or undefined. */
export function getDefect(database, defectId) {
  return getRow(database, "defect", defectId);
}

/** Returns the report's defects, oldest first, each with `itemName` and `photoCount`. */
export function listDefects(database, reportId) {
  const photoCount = database.orm.$count(
    photos,
    and(eq(photos.defectId, defects.id), isNull(photos.deletedAt)),
  );
  return database.orm
    .select({ ...getTableColumns(defects), itemName: items.name, photoCount })
    .from(defects)
    .leftJoin(items, eq(items.id, defects.itemId))
    .where(isInReport(reportId))
    .orderBy(...OLDEST_FIRST)
    .all();
}

export function listDefectPhotos(database, defectId) {
  return database.orm
    .select()
    .from(photos)
    .where(and(eq(photos.defectId, defectId), isNull(photos.deletedAt)))
    .orderBy(asc(photos.position), asc(photos.id))
    .all();
}

/** Returns the records that the AQL stepper added and nobody has completed, oldest first. */
export function listTallies(database, reportId, defectClass) {
  const isInClass = defectClass ? eq(defects.defectClass, defectClass) : undefined;
  return database.orm
    .select()
    .from(defects)
    .where(and(isInReport(reportId), eq(defects.isTally, true), isInClass))
    .orderBy(...OLDEST_FIRST)
    .all();
}

/** Returns the number of tallies per class. */
export function countTallies(database, reportId) {
  const counts = { ...ZERO_COUNTS };
  for (const { defectClass } of listTallies(database, reportId)) counts[defectClass] += 1;
  return counts;
}

export function insertDefect(database, fields) {
  return insertRow(database, "defect", fields);
}

/** Any edit turns a tally into an ordinary record, which the AQL stepper cannot remove. */
export function updateDefect(database, defectId, fields) {
  return updateRow(database, "defect", defectId, { ...fields, isTally: false });
}

/** Its photos keep their `defectId`, so that `restoreDefect` brings the links back. */
export function deleteDefect(database, defectId) {
  return deleteRow(database, "defect", defectId);
}

export function restoreDefect(database, defectId) {
  return restoreRow(database, "defect", defectId);
}

/** A defect without an item or a description, such as a tally, takes them from the first photo. */
export function attachPhotos(database, defectId, photoIds) {
  database.runTransaction(() => {
    const [firstPhoto] = photoIds.map((id) => updateRow(database, "photo", id, { defectId }));
    const { itemId, description } = getDefect(database, defectId);
    updateDefect(database, defectId, {
      itemId: itemId ?? firstPhoto.itemId,
      description: description || getDefectDescription(firstPhoto),
    });
  });
}

export function detachPhotos(database, photoIds) {
  database.runTransaction(() => {
    for (const photoId of photoIds) updateRow(database, "photo", photoId, { defectId: null });
  });
}

/** Inserts one defect that all of `photoIds` show. */
export function insertDefectWithPhotos(database, fields, photoIds) {
  return database.runTransaction(() => {
    const defect = insertDefect(database, fields);
    attachPhotos(database, defect.id, photoIds);
    return defect;
  });
}

export function addTallies(database, reportId, defectClass, count = 1) {
  database.runTransaction(() => {
    for (let index = 0; index < count; index += 1) {
      insertDefect(database, { reportId, defectClass, isTally: true });
    }
  });
}

export function removeLatestTally(database, reportId, defectClass) {
  const tally = listTallies(database, reportId, defectClass).at(-1);
  if (tally) deleteDefect(database, tally.id);
}

/** Returns the sum of the quantities of the item's defects. */
export function countItemDefects(database, itemId) {
  return database.orm
    .select({ quantitySum })
    .from(defects)
    .where(and(eq(defects.itemId, itemId), isNull(defects.deletedAt)))
    .get().quantitySum;
}

/** Returns a Map from item id to that item's quantities per class. */
export function getDefectCountsByItem(database, reportId) {
  const rows = database.orm
    .select({ itemId: defects.itemId, defectClass: defects.defectClass, quantitySum })
    .from(defects)
    .where(isInReport(reportId))
    .groupBy(defects.itemId, defects.defectClass)
    .all();
  const countsByItemId = new Map(rows.map(({ itemId }) => [itemId, { ...ZERO_COUNTS }]));
  for (const row of rows) countsByItemId.get(row.itemId)[row.defectClass] = row.quantitySum;
  return countsByItemId;
}

/** Returns a report's quantities per class: `counts` toward AQL, and `totalCounts` of all defects. */
export function getDefectCounts(database, reportId) {
  const { defectClass, countsTowardAql } = defects;
  const rows = database.orm
    .select({ defectClass, countsTowardAql, quantitySum })
    .from(defects)
    .where(isInReport(reportId))
    .groupBy(defectClass, countsTowardAql)
    .all();
  const counts = { ...ZERO_COUNTS };
  const totalCounts = { ...ZERO_COUNTS };
  for (const row of rows) {
    totalCounts[row.defectClass] += row.quantitySum;
    if (row.countsTowardAql) counts[row.defectClass] += row.quantitySum;
  }
  return { counts, totalCounts };
}
