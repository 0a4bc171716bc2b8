import { getTableColumns } from "drizzle-orm";
import { createComparisonKey, createSearchText } from "../utils/text";
import { accountSettings, attachments, descriptionLists, notes } from "./schema/accountTables";
import { defects, items, measurements, photos, reports } from "./schema/reportTables";

/** Fields that only the server writes in an enrolled scope. */
export const SERVER_FIELDS = ["ownerId", "authorId", "cloudId", "editedCloudId", "purgedAt"];

/** Fields that never leave this phone. */
const LOCAL_FIELDS = [
  "originalPath",
  "editedPath",
  "syncState",
  "nameKey",
  "descriptionKey",
  "searchText",
];

function defineEntity(table, scopeKind, deriveFields = () => ({})) {
  const writableFields = Object.keys(getTableColumns(table)).filter(
    (field) => field !== "id" && !SERVER_FIELDS.includes(field) && !LOCAL_FIELDS.includes(field),
  );
  return { table, scopeKind, writableFields, deriveFields };
}

/**
 * The synced entities, parents first. `writableFields` are the fields that a change event may
 * carry, and `deriveFields(row)` computes the row's local lookup columns.
 */
export const ENTITIES = {
  report: defineEntity(reports, "report", (report) => ({
    searchText: createSearchText(
      report.title,
      report.client,
      report.po,
      report.factory,
      report.product,
    ),
  })),
  item: defineEntity(items, "report", (item) => ({ searchText: createSearchText(item.name) })),
  defect: defineEntity(defects, "report"),
  measurement: defineEntity(measurements, "report"),
  photo: defineEntity(photos, "report", (photo) => ({
    nameKey: createComparisonKey(photo.name),
    descriptionKey: createComparisonKey(photo.description),
    searchText: createSearchText(
      photo.name,
      photo.description,
      photo.ocrText,
      ...(photo.barcodes ?? []).map((barcode) => barcode.data),
    ),
  })),
  descriptionList: defineEntity(descriptionLists, "account"),
  note: defineEntity(notes, "account", (note) => ({
    searchText: createSearchText(note.title, note.body),
  })),
  attachment: defineEntity(attachments, "account"),
  accountSettings: defineEntity(accountSettings, "account"),
};

/** Returns the id of the scope that holds `row`: its report's id, or the account id. */
export function getScopeId(database, entity, row) {
  if (ENTITIES[entity].scopeKind === "account") return database.accountId;
  return entity === "report" ? row.id : row.reportId;
}
