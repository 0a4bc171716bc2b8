import { updateRow } from "../../../app/database/applyLocalChange";
import { insertDefect } from "../../../app/database/defects";
import { createItem, deleteItem, renameItem, restoreItem } from "../../../app/database/items";
import { insertSeries } from "../../../app/database/measurements";
import {
  deletePhotos,
  movePhotos,
  reorderPhoto,
  restorePhotos,
  setPhotoName,
} from "../../../app/database/photos";
import { updateReport } from "../../../app/database/reports";
import { listScopeRows } from "../../../app/database/scopeRows";
import { createEdit, rotateEdit } from "../../../app/domain/editGeometry";
import { revertPhotoEdit, savePhotoEdit } from "../../../app/media/savePhotoEdit";
import { getFileMd5, takePhoto } from "./syncHelpers";

/** Few names, so that phones often choose the same one. */
const NAMES = ["Front", "Side", "Label", "Góc móp"];

const isLive = (row) => !row.deletedAt;
const isRestorable = (row) => row.deletedAt && !row.purgedAt;

/** Returns a seeded generator (Park and Miller's) with `getFraction()` and `pick(values)`. */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus;
  function getFraction() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return { getFraction, pick: (values) => values[Math.floor(getFraction() * values.length)] };
}

/**
 * Returns what a user can do in the report, as `{ weight, run }`. `run` does nothing if the phone
 * has no suitable row. Each new photo's MD5 goes into `history.md5ByPhotoId`, and the id of each
 * photo that is deleted into `history.deletedPhotoIds`.
 */
export function listUserOperations({ phone, reportId, random, history }) {
  const { database } = phone;
  const listRows = (entity) =>
    listScopeRows(database, { id: reportId, kind: "report" }, [entity]).map(({ row }) => row);

  function withRow(entity, isSuitable, operation) {
    return () => {
      const row = random.pick(listRows(entity).filter(isSuitable));
      return row && operation(row);
    };
  }
  const withItem = (operation) => withRow("item", isLive, operation);
  const withPhoto = (operation) => withRow("photo", isLive, operation);
  const pickName = () => random.pick(NAMES);
  const pickNumber = () => random.pick([1, 2, 3, 4, 5]);

  async function capturePhoto(item) {
    const photo = await takePhoto(phone, item, { description: pickName() });
    history.md5ByPhotoId.set(photo.id, getFileMd5(phone, photo.originalPath));
  }

  function deletePhoto(photo) {
    history.deletedPhotoIds.add(photo.id);
    deletePhotos(database, [photo.id]);
  }

  function deleteItemWithPhotos(item) {
    for (const photo of listRows("photo")) {
      if (photo.itemId === item.id) history.deletedPhotoIds.add(photo.id);
    }
    deleteItem(database, item.id);
  }

  const canEdit = (photo) => isLive(photo) && !photo.editId && photo.originalPath;
  const editPhoto = (photo) => savePhotoEdit(phone, photo, rotateEdit(createEdit(photo)));
  const movePhoto = (photo) => withItem((item) => movePhotos(database, [photo.id], item.id))();
  const addDefect = ({ id }) =>
    insertDefect(database, { reportId, itemId: id, description: pickName(), defectClass: "major" });
  const addSeries = (item) => insertSeries(database, item, { label: pickName() }, [pickNumber()]);
  const changeValue = ({ id }) => updateRow(database, "measurement", id, { value: pickNumber() });

  return [
    [10, withItem(capturePhoto)],
    [4, withPhoto((photo) => setPhotoName(database, photo.id, pickName()))],
    [3, withPhoto(movePhoto)],
    [2, withPhoto((photo) => reorderPhoto(database, photo.id, 0))],
    [3, withPhoto(deletePhoto)],
    [2, withRow("photo", isRestorable, (photo) => restorePhotos(database, [photo.id]))],
    [3, withRow("photo", canEdit, editPhoto)],
    [2, withPhoto((photo) => revertPhotoEdit(phone, photo.id))],
    [2, () => createItem(database, reportId, { name: pickName() })],
    [2, withItem((item) => renameItem(database, item.id, pickName()))],
    [1, withItem(deleteItemWithPhotos)],
    [1, withRow("item", isRestorable, (item) => restoreItem(database, item.id))],
    [1, withItem(addDefect)],
    [1, withItem(addSeries)],
    [1, withRow("measurement", isLive, changeValue)],
    [2, () => updateReport(database, reportId, { [random.pick(["client", "po"])]: pickName() })],
  ].map(([weight, run]) => ({ weight, run }));
}
