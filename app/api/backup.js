/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Scope"]>} */
export async function registerAccountScope({ api, signal }) {
  const { data } = await api.post("/backup", undefined, { signal });
  return data;
}

/** @returns {Promise<Schemas["Scope"][]>} The account scope first, then reports, newest first. */
export async function fetchRestorableScopes({ api, signal }) {
  const { data } = await api.post("/backup/restore", undefined, { signal });
  return data.scopes;
}

/** @returns {Promise<string[]>} The deleted scopes' ids. A report with an active group stays. */
export async function deleteBackup({ api, signal }) {
  const { data } = await api.delete("/backup", { signal });
  return data.deletedScopeIds;
}
