import { and, eq, isNull } from "drizzle-orm";
import { insertRow } from "../database/applyLocalChange";
import { ENTITIES } from "../database/entities";
import { listItems } from "../database/items";
import { createReport, getReport } from "../database/reports";
import { getEditedPath, getOriginalPath } from "./createMediaStorage";

function listLiveRows(database, entity, reportId) {
  const { table } = ENTITIES[entity];
  return database.orm
    .select()
    .from(table)
    .where(and(eq(table.reportId, reportId), isNull(table.deletedAt)))
    .all();
}

/** Returns a function that maps each id of the source to one new id. */
function createIdMapper(database) {
  const newIds = new Map();
  return function mapId(id) {
    if (!newIds.has(id)) newIds.set(id, database.createId());
    return newIds.get(id);
  };
}

/**
 * Copies a report with its photos, measurements and defects into a new, local report of this
 * account. The result and signatures are not copied. Resolves to `{ report, skippedCount }`, where
 * `skippedCount` counts the photos whose file is not on this phone.
 */
export async function duplicateReport({ database, mediaStorage, fileSystem }, reportId, title) {
  const mapId = createIdMapper(database);
  const hasFile = (path) => Boolean(path) && fileSystem.exists(mediaStorage.getUri(path));
  const copiedPaths = [];

  async function copyFile(sourcePath, targetPath) {
    copiedPaths.push(targetPath);
    await fileSystem.copy(mediaStorage.getUri(sourcePath), mediaStorage.getUri(targetPath));
    return targetPath;
  }

  async function copyPhoto(photo, defectIds) {
    const id = mapId(photo.id);
    const editId = hasFile(photo.editedPath) ? mapId(photo.editId) : null;
    return {
      ...photo,
      authorId: database.accountId,
      defectId: defectIds.has(photo.defectId) ? mapId(photo.defectId) : null,
      originalPath: await copyFile(photo.originalPath, getOriginalPath({ id, kind: photo.kind })),
      editId,
      editedPath: editId && (await copyFile(photo.editedPath, getEditedPath(editId))),
      cloudId: null,
      editedCloudId: null,
      syncState: "local",
    };
  }

  function insertCopies(entity, rows) {
    for (const row of rows) {
      insertRow(database, entity, {
        ...row,
        id: mapId(row.id),
        reportId: mapId(reportId),
        itemId: row.itemId && mapId(row.itemId),
        seriesId: row.seriesId && mapId(row.seriesId),
        deletedAt: null,
      });
    }
  }

  const source = getReport(database, reportId);
  const items = listItems(database, reportId);
  const defects = listLiveRows(database, "defect", reportId);
  const defectIds = new Set(defects.map((defect) => defect.id));
  // A group member can measure an item that someone else has deleted.
  const measurements = listLiveRows(database, "measurement", reportId).filter(({ itemId }) =>
    items.some((item) => item.id === itemId),
  );
  const photos = listLiveRows(database, "photo", reportId);
  try {
    const photoCopies = [];
    for (const photo of photos) {
      if (hasFile(photo.originalPath)) photoCopies.push(await copyPhoto(photo, defectIds));
    }
    return database.runTransaction(() => {
      const report = createReport(database, {
        ...source,
        id: mapId(reportId),
        title,
        createdAt: Date.now(),
        deletedAt: null,
        confirmation: null,
        inspectorSignature: null,
        factorySignature: null,
      });
      insertCopies("item", items);
      insertCopies("defect", defects);
      insertCopies("measurement", measurements);
      insertCopies("photo", photoCopies);
      return { report, skippedCount: photos.length - photoCopies.length };
    });
  } catch (error) {
    for (const path of copiedPaths) fileSystem.remove(mediaStorage.getUri(path));
    throw error;
  }
}
