import { and, count, eq, exists, isNull, max, or } from "drizzle-orm";
import { getNextPosition, getPositionChanges } from "../domain/ordering";
import { getUniqueTexts, normalizeText } from "../utils/text";
import { deleteRow, getRow, insertRow, restoreRow, updateRow } from "./applyLocalChange";
import { ENTITIES } from "./entities";
import { copySpecifications } from "./measurements";
import { renameItemPhotos } from "./photos";
import { defects, items, photos } from "./schema/reportTables";

const CHILD_ENTITIES = ["photo", "defect", "measurement"];

/**
 * Returns the condition for an item that users see: not deleted, or deleted while a group member
 * added a photo or a defect to it.
 */
export function createVisibleItemCondition(database) {
  const hasLiveRow = (table) =>
    exists(
      database.orm
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.itemId, items.id), isNull(table.deletedAt))),
    );
  return or(isNull(items.deletedAt), hasLiveRow(photos), hasLiveRow(defects));
}

/** Returns the item `itemId`, deleted or not, or undefined. */
export function getItem(database, itemId) {
  return getRow(database, "item", itemId);
}

/** Returns the visible items of a report in order. It reads items, photos and defects. */
export function listItems(database, reportId) {
  return database.orm
    .select()
    .from(items)
    .where(and(eq(items.reportId, reportId), createVisibleItemCondition(database)))
    .orderBy(items.position, items.id)
    .all();
}

/** Returns `{ itemId, description, kind, rowCount }` for each description that a report has shot. */
export function countPhotosByDescription(database, reportId) {
  return database.orm
    .select({
      itemId: photos.itemId,
      description: photos.description,
      kind: photos.kind,
      rowCount: count(),
    })
    .from(photos)
    .where(and(eq(photos.reportId, reportId), isNull(photos.deletedAt)))
    .groupBy(photos.itemId, photos.descriptionKey, photos.kind)
    .all();
}

export function createItem(database, reportId, { name, requiredDescriptions = [] }) {
  const { lastPosition } = database.orm
    .select({ lastPosition: max(items.position) })
    .from(items)
    .where(eq(items.reportId, reportId))
    .get();
  return insertRow(database, "item", {
    reportId,
    name: normalizeText(name),
    position: getNextPosition(lastPosition),
    requiredDescriptions: getUniqueTexts(requiredDescriptions),
  });
}

/** Appends a copy of `item` to a report, with its shot list and specifications and nothing else. */
export function copyItem(database, item, { reportId = item.reportId, name = item.name }) {
  return database.runTransaction(() => {
    const copy = createItem(database, reportId, { ...item, name });
    copySpecifications(database, item.id, copy);
    return copy;
  });
}

/** Renames an item, and those of its photos whose names were not typed. */
export function renameItem(database, itemId, name) {
  database.runTransaction(() => {
    updateRow(database, "item", itemId, { name: normalizeText(name) });
    renameItemPhotos(database, itemId);
  });
}

export function setRequiredDescriptions(database, itemId, descriptions) {
  updateRow(database, "item", itemId, { requiredDescriptions: getUniqueTexts(descriptions) });
}

/** Moves `orderedItems[fromIndex]` to `toIndex`. */
export function reorderItem(database, orderedItems, fromIndex, toIndex) {
  database.runTransaction(() => {
    for (const { id, position } of getPositionChanges(orderedItems, fromIndex, toIndex)) {
      updateRow(database, "item", id, { position });
    }
  });
}

function listChildIds(database, entity, itemId, deletedAt) {
  const { table } = ENTITIES[entity];
  const hasDeletedAt =
    deletedAt === null ? isNull(table.deletedAt) : eq(table.deletedAt, deletedAt);
  return database.orm
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.itemId, itemId), hasDeletedAt))
    .all()
    .map((row) => row.id);
}

/** Deletes an item and the rows in it. They share one `deletedAt`, by which restoreItem finds them. */
export function deleteItem(database, itemId) {
  const deletedAt = Date.now();
  database.runTransaction(() => {
    deleteRow(database, "item", itemId, deletedAt);
    for (const entity of CHILD_ENTITIES) {
      for (const id of listChildIds(database, entity, itemId, null)) {
        deleteRow(database, entity, id, deletedAt);
      }
    }
  });
}

export function restoreItem(database, itemId) {
  database.runTransaction(() => {
    const { deletedAt } = getItem(database, itemId);
    restoreRow(database, "item", itemId);
    for (const entity of CHILD_ENTITIES) {
      for (const id of listChildIds(database, entity, itemId, deletedAt)) {
        restoreRow(database, entity, id);
      }
    }
    renameItemPhotos(database, itemId);
  });
}
