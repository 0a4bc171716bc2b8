import { and, count, desc, eq, getTableColumns, isNull, max, ne } from "drizzle-orm";
import { createUniqueName } from "../domain/fileNames";
import { getNextPosition, getPositionChanges } from "../domain/ordering";
import { formatPhotoName } from "../domain/photoNaming";
import { createComparisonKey, normalizeText } from "../utils/text";
import { deleteRow, getRow, insertRow, restoreRow, updateRow } from "./applyLocalChange";
import { defects, items, photos } from "./schema/reportTables";

const GALLERY_COLUMNS = {
  id: photos.id,
  reportId: photos.reportId,
  itemId: photos.itemId,
  authorId: photos.authorId,
  kind: photos.kind,
  name: photos.name,
  durationMs: photos.durationMs,
  syncState: photos.syncState,
  originalPath: photos.originalPath,
  cloudId: photos.cloudId,
  editId: photos.editId,
  editedPath: photos.editedPath,
  editedCloudId: photos.editedCloudId,
};

const isLivePhoto = isNull(photos.deletedAt);
const joinsLiveDefect = and(eq(defects.id, photos.defectId), isNull(defects.deletedAt));

/** Returns the photo `id`, deleted or not, or undefined. */
export function getPhoto(database, id) {
  return getRow(database, "photo", id);
}

export function listItemPhotos(database, itemId, { limit = -1 } = {}) {
  return database.orm
    .select()
    .from(photos)
    .where(and(eq(photos.itemId, itemId), isLivePhoto))
    .orderBy(photos.position, photos.id)
    .limit(limit)
    .all();
}

/**
 * Returns a report's photos and videos by item, then by position. `defectClass` is null unless the
 * photo belongs to a non-deleted defect. Fewer `columns` make a large report faster to read.
 */
export function listReportPhotos(database, reportId, columns = getTableColumns(photos)) {
  return database.orm
    .select({ ...columns, defectClass: defects.defectClass })
    .from(photos)
    .innerJoin(items, eq(items.id, photos.itemId))
    .leftJoin(defects, joinsLiveDefect)
    .where(and(eq(photos.reportId, reportId), isLivePhoto))
    .orderBy(items.position, items.id, photos.position, photos.id)
    .all();
}

/** Like `listReportPhotos`, with only the columns that a thumbnail and its badges read. */
export function listGalleryPhotos(database, reportId) {
  return listReportPhotos(database, reportId, GALLERY_COLUMNS);
}

/** Returns the report's most recently added photo or video, or undefined. */
export function getLatestPhoto(database, reportId) {
  return database.orm
    .select()
    .from(photos)
    .where(and(eq(photos.reportId, reportId), isLivePhoto))
    .orderBy(desc(photos.createdAt), desc(photos.position))
    .limit(1)
    .get();
}

export function countReportPhotos(database, reportId) {
  const rows = database.orm
    .select({ kind: photos.kind, rowCount: count() })
    .from(photos)
    .where(and(eq(photos.reportId, reportId), isLivePhoto))
    .groupBy(photos.kind)
    .all();
  const countKind = (kind) => rows.find((row) => row.kind === kind)?.rowCount ?? 0;
  return { photoCount: countKind("photo"), videoCount: countKind("video") };
}

function getRequiredItem(database, itemId) {
  const item = getRow(database, "item", itemId);
  if (!item) throw new Error(`No item has id ${itemId}`);
  return item;
}

function getMaximum(database, column, condition) {
  return database.orm
    .select({ maximum: max(column) })
    .from(photos)
    .where(condition)
    .get().maximum;
}

/** Deleted and purged rows count too, so a deleted photo's number is never reused. */
function getNextSequenceNumber(database, itemId, description) {
  const isInSequence = and(
    eq(photos.itemId, itemId),
    eq(photos.descriptionKey, createComparisonKey(description)),
  );
  return (getMaximum(database, photos.sequenceNumber, isInSequence) ?? 0) + 1;
}

/** Deleted rows count too, so a restored photo returns to its position. */
function getNextPhotoPosition(database, itemId) {
  return getNextPosition(getMaximum(database, photos.position, eq(photos.itemId, itemId)));
}

/**
 * Returns the name of `photo` in `item`: its typed name, or the one that follows from its fields,
 * with a suffix if another non-deleted photo of the report has it.
 */
function resolveName(database, item, photo) {
  const isKeyTaken = (nameKey) =>
    database.orm
      .select({ id: photos.id })
      .from(photos)
      .where(
        and(
          eq(photos.reportId, item.reportId),
          eq(photos.nameKey, nameKey),
          isLivePhoto,
          photo.id ? ne(photos.id, photo.id) : undefined,
        ),
      )
      .get() !== undefined;
  const name = photo.isNameTyped ? photo.name : formatPhotoName({ ...photo, itemName: item.name });
  return createUniqueName(name, isKeyTaken);
}

/** Returns the `{ name, sequenceNumber }` that the next photo of this description would get. */
export function getNextPhotoName(database, { itemId, description }) {
  const sequenceNumber = getNextSequenceNumber(database, itemId, description);
  const name = resolveName(database, getRequiredItem(database, itemId), {
    description,
    sequenceNumber,
  });
  return { name, sequenceNumber };
}

/** Names a photo or video, stores it as the last of its item, and returns its row. */
export function insertPhoto(database, { itemId, description, kind = "photo", ...fields }) {
  return database.runTransaction(() => {
    const normalizedDescription = normalizeText(description);
    return insertRow(database, "photo", {
      authorId: database.accountId,
      ...fields,
      ...getNextPhotoName(database, { itemId, description: normalizedDescription }),
      reportId: getRequiredItem(database, itemId).reportId,
      itemId,
      kind,
      description: normalizedDescription,
      position: getNextPhotoPosition(database, itemId),
    });
  });
}

/** Writes `fields` and the name that follows from them. */
function updateNamedPhoto(database, photo, fields) {
  const updatedPhoto = { ...photo, ...fields };
  const name = resolveName(database, getRequiredItem(database, updatedPhoto.itemId), updatedPhoto);
  return updateRow(database, "photo", photo.id, { ...fields, name });
}

function mapPhotos(database, ids, writePhoto) {
  return database.runTransaction(() => ids.map((id) => writePhoto(getPhoto(database, id))));
}

/** Gives the photo a typed name, which later moves and item renames keep. Returns its row. */
export function setPhotoName(database, id, name) {
  return updateNamedPhoto(database, getPhoto(database, id), { name, isNameTyped: true });
}

/** Files the photos under `description`, numbered in the order of `ids`. Returns their rows. */
export function setPhotosDescription(database, ids, description) {
  return mapPhotos(database, ids, (photo) =>
    updateNamedPhoto(database, photo, {
      description: normalizeText(description),
      isNameTyped: false,
      sequenceNumber:
        photo.descriptionKey === createComparisonKey(description)
          ? photo.sequenceNumber
          : getNextSequenceNumber(database, photo.itemId, description),
    }),
  );
}

/** Appends the photos to `itemId` in the order of `ids`. Returns their rows. */
export function movePhotos(database, ids, itemId) {
  return mapPhotos(database, ids, (photo) => {
    if (photo.itemId === itemId) return photo;
    return updateNamedPhoto(database, photo, {
      itemId,
      position: getNextPhotoPosition(database, itemId),
      sequenceNumber: getNextSequenceNumber(database, itemId, photo.description),
    });
  });
}

/** Undoes a rename or a move. `previousPhotos` are the rows from before it. */
export function revertPhotoFiling(database, previousPhotos) {
  database.runTransaction(() => {
    for (const previousPhoto of previousPhotos) {
      const { id, itemId, position, description, sequenceNumber, name, isNameTyped } =
        previousPhoto;
      const fields = { itemId, position, description, sequenceNumber, name, isNameTyped };
      updateNamedPhoto(database, getPhoto(database, id), fields);
    }
  });
}

/** Updates the names of an item's photos after the item was renamed or restored. */
export function renameItemPhotos(database, itemId) {
  database.runTransaction(() => {
    for (const photo of listItemPhotos(database, itemId)) updateNamedPhoto(database, photo, {});
  });
}

/** Moves the photo to `toIndex` within its item. No name changes. */
export function reorderPhoto(database, id, toIndex) {
  database.runTransaction(() => {
    const siblings = database.orm
      .select({ id: photos.id, position: photos.position })
      .from(photos)
      .where(and(eq(photos.itemId, getPhoto(database, id).itemId), isLivePhoto))
      .orderBy(photos.position, photos.id)
      .all();
    // A group member can delete photos during the drag, this one included.
    const fromIndex = siblings.findIndex((sibling) => sibling.id === id);
    if (fromIndex === -1) return;
    const changes = getPositionChanges(siblings, fromIndex, Math.min(toIndex, siblings.length - 1));
    for (const change of changes) {
      updateRow(database, "photo", change.id, { position: change.position });
    }
  });
}

export function deletePhotos(database, ids) {
  const deletedAt = Date.now();
  mapPhotos(database, ids, (photo) => deleteRow(database, "photo", photo.id, deletedAt));
}

/** Restores the photos under names that match their items and are unique. Returns their rows. */
export function restorePhotos(database, ids) {
  return mapPhotos(database, ids, (photo) => {
    const name = resolveName(database, getRequiredItem(database, photo.itemId), photo);
    return restoreRow(database, "photo", photo.id, { name });
  });
}
