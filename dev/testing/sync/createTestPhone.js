import { randomUUID } from "node:crypto";

import axios, { getAdapter } from "axios";

import { createApiClient } from "../../../app/api/createApiClient";
import { createSyncEngine } from "../../../app/sync/createSyncEngine";
import { createTestAccount } from "../createTestAccount";

/** Sends each of the phone's requests, from axios and from the file system, through `intercept`. */
function interceptRequests({ api, fileSystem }, intercept) {
  const sendRequest = getAdapter(api.defaults.adapter);
  api.defaults.adapter = (config) =>
    intercept({ method: config.method.toUpperCase(), url: api.getUri(config) }, () =>
      sendRequest(config),
    );
  return {
    ...fileSystem,
    upload: (request) =>
      intercept({ method: "PUT", ...request }, (changes) =>
        fileSystem.upload({ ...request, ...changes }),
      ),
    download: (request) =>
      intercept({ method: "GET", ...request }, () => fileSystem.download(request)),
  };
}

/**
 * A phone that runs the app's sync engine against `server`, signed in to `account`. It also serves
 * as the context argument of media functions.
 *
 * A test replaces `phone.interceptRequest(request, send)` to drop or change requests, and reads
 * `phone.status` and `phone.requests` ("METHOD /path").
 */
export async function createTestPhone(server, account, { isPro = true } = {}) {
  const deviceId = randomUUID();
  const conditions = { isOnline: true, isForeground: true, isPro };
  let token = null;

  const phone = {
    ...(await createTestAccount({ accountId: account.id })),
    account,
    api: createApiClient({ baseUrl: server.url, getToken: () => token }),
    engine: null,
    status: null,
    requests: [],
    pendingRequestCount: 0,
    isUnauthorized: false,
    interceptRequest: (request, send) => send(),

    setConditions(changes) {
      phone.engine.setConditions(Object.assign(conditions, changes));
    },

    /** Ends the engine wherever it is, and starts a new one on the same database and files. */
    restart() {
      phone.engine?.stop();
      phone.engine = createSyncEngine({
        database: phone.database,
        mediaStorage: phone.mediaStorage,
        imageProcessor: phone.imageProcessor,
        api: phone.api,
        fileSystem,
        getToken: () => token,
        onStatusChange: (status) => Object.assign(phone, { status }),
        onUnauthorized: () => Object.assign(phone, { isUnauthorized: true }),
      });
      phone.setConditions({});
    },

    /** Takes the account's one session from whichever phone has it. */
    async signIn() {
      const { email, password } = account;
      const { data } = await axios.post(`${server.url}/auth/takeover`, {
        email,
        password,
        deviceId,
      });
      token = data.token;
      phone.isUnauthorized = false;
      phone.restart();
    },
  };

  const fileSystem = interceptRequests(phone, async (request, send) => {
    if (!conditions.isOnline) throw new Error("The phone is offline");
    phone.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    phone.pendingRequestCount += 1;
    try {
      return await phone.interceptRequest(request, send);
    } finally {
      phone.pendingRequestCount -= 1;
    }
  });

  await phone.signIn();
  return phone;
}
