/**
 * @typedef {import("./schema").components["schemas"]} Schemas
 */

/** @returns {Promise<Schemas["Scope"]>} */
export async function registerReport({ api, signal }, reportId) {
  const { data } = await api.post("/reports", { id: reportId }, { signal });
  return data;
}

/** @returns {Promise<Schemas["Scope"][]>} Every scope that the account can reach. */
export async function fetchScopes({ api, signal }) {
  const { data } = await api.get("/reports", { signal });
  return data.accountScope ? [data.accountScope, ...data.reports] : data.reports;
}

/** @returns {Promise<Schemas["EventResult"][]>} One result per event, in order. */
export async function sendChangeEvents({ api, signal }, scopeId, events) {
  const body = { scope: scopeId, sentAt: Date.now(), events };
  const { data } = await api.post("/sync/changes", body, { signal });
  return data.results;
}

/** @returns {Promise<Schemas["PullResponse"]>} */
export async function fetchChangedRows({ api, signal }, scopeId, since) {
  const { data } = await api.get("/sync/changes", { params: { scope: scopeId, since }, signal });
  return data;
}

export async function requestPurge({ api, signal }, scopeId, entityIds) {
  await api.post("/sync/purge", { scope: scopeId, entityIds }, { signal });
}
