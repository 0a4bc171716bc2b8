import { getRow, insertRow, updateRow } from "./applyLocalChange";

const DEFAULT_SETTINGS = {
  companyName: "",
  logoAttachmentId: null,
  inspectorName: "",
  stampDate: true,
  stampTime: true,
  stampGps: false,
  cloudQuality: "high",
  exportOptions: {},
};

export function getAccountSettings(database) {
  const row = getRow(database, "accountSettings", database.accountId);
  return Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([field, value]) => [field, row?.[field] ?? value]),
  );
}

export function updateAccountSettings(database, fields) {
  const id = database.accountId;
  database.runTransaction(() => {
    // Every phone uses the same row id, and the server ignores a second create for it. The fields
    // therefore travel in an update, which merges with the backed-up row.
    if (!getRow(database, "accountSettings", id)) insertRow(database, "accountSettings", { id });
    updateRow(database, "accountSettings", id, fields);
  });
}
