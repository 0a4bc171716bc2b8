import { isNull } from "drizzle-orm";
import { getUniqueTexts, normalizeText } from "../utils/text";
import { deleteRow, getRow, insertRow, restoreRow, updateRow } from "./applyLocalChange";
import { descriptionLists } from "./schema/accountTables";

export function listDescriptionLists(database) {
  return database.orm
    .select()
    .from(descriptionLists)
    .where(isNull(descriptionLists.deletedAt))
    .orderBy(descriptionLists.createdAt, descriptionLists.id)
    .all();
}

export function getDescriptionList(database, listId) {
  return getRow(database, "descriptionList", listId);
}

export function createDescriptionList(database, { name, entries = [], ...fields }) {
  return insertRow(database, "descriptionList", {
    ...fields,
    name: normalizeText(name),
    entries: getUniqueTexts(entries),
  });
}

/** Returns the user's copy of the built-in set for `fields.industry` and `fields.language`. */
export function getOrCreateSetCopy(database, fields) {
  const existingCopy = listDescriptionLists(database).find(
    ({ industry, language }) => industry === fields.industry && language === fields.language,
  );
  return existingCopy ?? createDescriptionList(database, fields);
}

export function renameDescriptionList(database, listId, name) {
  updateRow(database, "descriptionList", listId, { name: normalizeText(name) });
}

export function setDescriptionListLanguage(database, listId, language) {
  updateRow(database, "descriptionList", listId, { language });
}

export function setDescriptionEntries(database, listId, entries) {
  return updateRow(database, "descriptionList", listId, { entries: getUniqueTexts(entries) });
}

export function insertDescriptionEntry(database, listId, entry, index) {
  const { entries } = getDescriptionList(database, listId);
  setDescriptionEntries(database, listId, [
    ...entries.slice(0, index),
    entry,
    ...entries.slice(index),
  ]);
}

/** Appends the `entries` that the list lacks, and returns how many were added and skipped. */
export function addDescriptionEntries(database, listId, entries) {
  const storedEntries = getDescriptionList(database, listId).entries;
  const list = setDescriptionEntries(database, listId, [...storedEntries, ...entries]);
  const addedCount = list.entries.length - storedEntries.length;
  return { addedCount, duplicateCount: entries.length - addedCount };
}

/** Adds `description` to the default list for `language`, creating it as `defaultListName`. */
export function addTypedDescription(database, { description, language, defaultListName }) {
  database.runTransaction(() => {
    const list =
      listDescriptionLists(database).find((list) => list.isDefault && list.language === language) ??
      createDescriptionList(database, { name: defaultListName, language, isDefault: true });
    addDescriptionEntries(database, list.id, [description]);
  });
}

export function deleteDescriptionList(database, listId) {
  deleteRow(database, "descriptionList", listId);
}

export function restoreDescriptionList(database, listId) {
  restoreRow(database, "descriptionList", listId);
}
