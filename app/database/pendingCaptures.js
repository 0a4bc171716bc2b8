import { eq, sql } from "drizzle-orm";
import { getDefect, insertDefect, updateDefect } from "./defects";
import { insertPhoto } from "./photos";
import { pendingCaptures } from "./schema/captureTables";

export function insertPendingCapture(database, { sourceUri, photoFields }) {
  const pendingCapture = { id: database.createId(), sourceUri, photoFields, createdAt: Date.now() };
  database.orm.insert(pendingCaptures).values(pendingCapture).run();
  return pendingCapture;
}

/** Returns the pending captures in insertion order, which `createdAt` cannot tell for ties. */
export function listPendingCaptures(database) {
  return database.orm
    .select()
    .from(pendingCaptures)
    .orderBy(sql`rowid`)
    .all();
}

export function deletePendingCapture(database, id) {
  database.orm.delete(pendingCaptures).where(eq(pendingCaptures.id, id)).run();
}

/** Creates the defect at its first photo, or gives a tally its item and description. */
function ensureDefect(database, defect) {
  const storedDefect = getDefect(database, defect.id);
  if (!storedDefect) {
    insertDefect(database, defect);
  } else if (storedDefect.isTally || !storedDefect.description || !storedDefect.itemId) {
    updateDefect(database, defect.id, { itemId: defect.itemId, description: defect.description });
  }
}

/** Replaces a pending capture with its photo, and its defect if any, in one transaction. */
export function commitPendingCapture(database, { id, photoFields }, fileFields) {
  const { defect, ...fields } = photoFields;
  return database.runTransaction(() => {
    deletePendingCapture(database, id);
    if (defect) ensureDefect(database, defect);
    return insertPhoto(database, { ...fields, ...fileFields, id, defectId: defect?.id ?? null });
  });
}
