import { create } from "zustand";
import { deleteSession, deleteUser, fetchUser } from "../api/accounts";
import { createApiClient } from "../api/createApiClient";
import { hasProPlan } from "../domain/planLimits";

const SESSION_KEY = "session";
const DEVICE_ID_KEY = "deviceId";

/**
 * What secure storage holds. `user` without `token` is a deleted account whose data is still on the
 * phone. `revocation` is `{ code, email }` after the server ended the session.
 */
const EMPTY_SESSION = { token: null, user: null, revocation: null };

export const useSessionStore = create((set, get) => {
  /** Grows with each check and update, so that a slow check cannot overwrite a newer plan. */
  let userRevision = 0;

  function applySession(session) {
    set({ ...session, status: session.user ? "signedIn" : "signedOut" });
  }

  function storeSession(session) {
    return get().services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }

  /** Applies what the server reported. If storing it fails, the next session check repeats it. */
  function replaceSession(session) {
    applySession(session);
    storeSession(session).catch((error) => console.warn("Storing the session failed", error));
  }

  function getApi() {
    return createSessionApi(get().services.apiBaseUrl);
  }

  async function getDeviceId() {
    const { secureStorage, createId } = get().services;
    const deviceId = (await secureStorage.getItem(DEVICE_ID_KEY)) ?? createId();
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  return {
    ...EMPTY_SESSION,
    /** @type {"loading" | "signedOut" | "signedIn"} */
    status: "loading",
    services: null,

    /** Loads the stored session, without a request. */
    async restoreSession(services) {
      set({ services });
      try {
        const storedText = await services.secureStorage.getItem(SESSION_KEY);
        applySession({ ...EMPTY_SESSION, ...JSON.parse(storedText) });
      } catch (error) {
        console.warn("Reading the stored session failed", error);
        applySession(EMPTY_SESSION);
      }
    },

    /** Signs in through `sendRequest`, a function of api/accounts that resolves to a SignIn. */
    async signIn(sendRequest, credentials) {
      const deviceId = await getDeviceId();
      const { token, user } = await sendRequest(getApi(), { ...credentials, deviceId });
      const session = { ...EMPTY_SESSION, token, user };
      await storeSession(session);
      applySession(session);
    },

    /** Works offline. A server session that stays behind ends at the next sign-in or by expiry. */
    async signOut() {
      const { token, services } = get();
      await storeSession(EMPTY_SESSION);
      applySession(EMPTY_SESSION);
      if (!token) return;
      const api = createApiClient({ baseUrl: services.apiBaseUrl, getToken: () => token });
      deleteSession(api).catch(ignoreNetworkError);
    },

    /** Refreshes the cached plan, or learns that the session has ended. Never rejects. */
    async checkSession() {
      if (!get().token) return;
      userRevision += 1;
      const checkRevision = userRevision;
      const user = await fetchUser(getApi()).catch(ignoreNetworkError);
      if (user && checkRevision === userRevision) get().updateUser(user);
    },

    updateUser(user) {
      userRevision += 1;
      const { token, user: cachedUser } = get();
      const isUnchanged = JSON.stringify(user) === JSON.stringify(cachedUser);
      if (!token || user.id !== cachedUser.id || isUnchanged) return;
      replaceSession({ ...EMPTY_SESSION, token, user });
    },

    async deleteAccount(password) {
      try {
        await deleteUser(getApi(), password);
      } catch (error) {
        // An earlier attempt succeeded, and its response was lost.
        if (error.code !== "account_deleted") throw error;
      }
      get().handleRevocation({ code: "account_deleted" });
    },

    handleRevocation({ code }) {
      const { user } = get();
      if (code === "account_deleted") replaceSession({ ...EMPTY_SESSION, user });
      else replaceSession({ ...EMPTY_SESSION, revocation: { code, email: user.email } });
    },
  };
});

/** Returns an API client that uses the current session and reports its revocation to the store. */
export function createSessionApi(baseUrl) {
  return createApiClient({
    baseUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: (error) => useSessionStore.getState().handleRevocation(error),
  });
}

/** For background requests: being offline is normal, and the client itself handles a 401. */
export function ignoreNetworkError(error) {
  if (error.code !== "network_error" && error.status !== 401) {
    console.warn("A background request failed", error);
  }
}

export function selectIsPro({ user }) {
  return user !== null && hasProPlan(user, Date.now());
}

export function selectIsAccountDeleted({ user, token }) {
  return user !== null && token === null;
}
