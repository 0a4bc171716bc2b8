import { countShots, createShotKey } from "../domain/shotList";
import { getItem, setRequiredDescriptions } from "./items";
import { getItemShots, listItemsWithProgress } from "./itemShots";

/** Returns each required description of an item as `{ description, photoCount }`. */
export function listShots(database, itemId) {
  const { descriptionCounts } = getItemShots(database, itemId);
  return countShots(getItem(database, itemId).requiredDescriptions, descriptionCounts);
}

/** Returns `{ item, descriptions }` for each item of a report that lacks required descriptions. */
export function listMissingShots(database, reportId) {
  return listItemsWithProgress(database, reportId)
    .map((item) => ({ item, descriptions: item.progress.missingDescriptions }))
    .filter(({ descriptions }) => descriptions.length > 0);
}

/** Inserts `description` at `index`, or last. Returns `{ isDuplicate }`; a duplicate is not added. */
export function addShot(database, itemId, description, index = Infinity) {
  const descriptions = [...getItem(database, itemId).requiredDescriptions];
  const isDuplicate = descriptions.map(createShotKey).includes(createShotKey(description));
  if (!isDuplicate) {
    descriptions.splice(index, 0, description);
    setRequiredDescriptions(database, itemId, descriptions);
  }
  return { isDuplicate };
}

export function removeShot(database, itemId, description) {
  const { requiredDescriptions } = getItem(database, itemId);
  const remainingDescriptions = requiredDescriptions.filter((entry) => entry !== description);
  setRequiredDescriptions(database, itemId, remainingDescriptions);
}
