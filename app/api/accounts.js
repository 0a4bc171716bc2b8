/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["CodeRequest"]} request */
export async function requestSignUpCode(api, request) {
  await api.post("/auth/signup", request);
}

/**
 * @param {Schemas["CodeConfirmation"]} confirmation
 * @returns {Promise<Schemas["SignIn"]>}
 */
export async function confirmSignUp(api, confirmation) {
  return (await api.post("/auth/signup/confirm", confirmation)).data;
}

/** @param {Schemas["CodeRequest"]} request */
export async function requestResetCode(api, request) {
  await api.post("/auth/reset", request);
}

/**
 * @param {Schemas["CodeConfirmation"]} confirmation
 * @returns {Promise<Schemas["SignIn"]>}
 */
export async function confirmReset(api, confirmation) {
  return (await api.post("/auth/reset/confirm", confirmation)).data;
}

/**
 * Rejects with the code "active_elsewhere" while another device holds the session.
 *
 * @param {Schemas["Credentials"]} credentials
 * @returns {Promise<Schemas["SignIn"]>}
 */
export async function createSession(api, credentials) {
  return (await api.post("/auth/login", credentials)).data;
}

/**
 * @param {Schemas["Credentials"]} credentials
 * @returns {Promise<Schemas["SignIn"]>}
 */
export async function takeOverSession(api, credentials) {
  return (await api.post("/auth/takeover", credentials)).data;
}

export async function deleteSession(api) {
  await api.post("/auth/logout");
}

/** @returns {Promise<Schemas["User"]>} */
export async function fetchUser(api) {
  return (await api.get("/account")).data;
}

export async function updateUserLanguage(api, uiLanguage) {
  await api.patch("/account", { uiLanguage });
}

export async function deleteUser(api, password) {
  await api.post("/account/delete", { password });
}
