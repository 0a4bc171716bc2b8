import { createTestServices } from "../../dev/testing/createTestServices";
import { startStubServer } from "../../dev/testing/startStubServer";
import { createSession } from "../api/accounts";
import { selectIsAccountDeleted, selectIsPro, useSessionStore } from "./sessionStore";

const USER = { id: "user-1", email: "qc@example.com", plan: "free", proExpiresAt: null };
const PRO_USER = { ...USER, plan: "pro", proExpiresAt: Date.now() + 1e9 };

const { getState } = useSessionStore;
let server;
let services;

function signIn() {
  return getState().signIn(createSession, { email: USER.email, password: "password" });
}

function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  return getState().restoreSession(services);
}

beforeEach(async () => {
  server = await startStubServer();
  server.handlers["POST /auth/login"] = () => [200, { token: "token-1", user: USER }];
  services = createTestServices({ apiBaseUrl: server.baseUrl });
  await restartApp();
});

afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

test("a new installation is signed out", () => {
  expect(getState().status).toBe("signedOut");
});

test("the session survives a restart without the server", async () => {
  await signIn();

  await restartApp();
  await getState().checkSession();

  expect(getState()).toMatchObject({ status: "signedIn", token: "token-1", user: USER });
});

test("every sign-in of one phone sends the same device id", async () => {
  const deviceIds = [];
  server.handlers["POST /auth/login"] = ({ body }) => {
    deviceIds.push(body.deviceId);
    return [200, { token: "token-1", user: USER }];
  };

  await signIn();
  await restartApp();
  await signIn();

  expect(deviceIds).toEqual([expect.any(String), deviceIds[0]]);
});

test("a sign-in that cannot be stored fails and leaves the phone signed out", async () => {
  jest.spyOn(services.secureStorage, "setItem").mockResolvedValueOnce().mockRejectedValue("locked");

  await expect(signIn()).rejects.toBe("locked");
  expect(getState().status).toBe("signedOut");
});

test("unreadable secure storage starts signed out", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error("Keystore failure"));

  await restartApp();

  expect(getState().status).toBe("signedOut");
});

test("a new plan is cached across a restart", async () => {
  await signIn();
  server.handlers["GET /account"] = () => [200, PRO_USER];

  await getState().checkSession();
  await restartApp();

  expect(selectIsPro(getState())).toBe(true);
});

test("a check that started before a purchase does not undo it", async () => {
  await signIn();
  server.handlers["GET /account"] = () => {
    getState().updateUser(PRO_USER);
    return [200, USER];
  };

  await getState().checkSession();

  expect(selectIsPro(getState())).toBe(true);
});

test("a late response for another user is ignored", async () => {
  await signIn();

  getState().updateUser({ ...PRO_USER, id: "user-2" });

  expect(getState().user).toEqual(USER);
});

test("a revoked session signs out, and its reason survives a restart", async () => {
  await signIn();
  server.handlers["GET /account"] = () => [401, { code: "session_replaced" }];

  await getState().checkSession();
  await restartApp();

  expect(getState()).toMatchObject({
    status: "signedOut",
    token: null,
    revocation: { code: "session_replaced", email: USER.email },
  });
});

test.each([
  ["a server error", [500, { code: "server_error" }]],
  ["a Wi-Fi login page that answers 401", [401, "<html>Log in to use this network</html>"]],
  ["a Wi-Fi login page that answers 200", [200, "<html>Log in to use this network</html>"]],
])("%s leaves the session as it was", async (_, response) => {
  jest.spyOn(console, "warn").mockImplementation();
  await signIn();
  server.handlers["GET /account"] = () => response;

  await getState().checkSession();

  expect(getState()).toMatchObject({ status: "signedIn", user: USER });
});

test("sign-out clears the stored session without waiting for the server", async () => {
  await signIn();
  const logoutRequest = new Promise((resolve) => {
    server.handlers["POST /auth/logout"] = (request) => {
      resolve({ ...request, status: getState().status });
      return [204];
    };
  });

  await getState().signOut();

  expect(await logoutRequest).toMatchObject({
    authorization: "Bearer token-1",
    status: "signedOut",
  });
  expect(await services.secureStorage.getItem("session")).not.toContain("token-1");
});

test.each([
  ["succeeds", [204]],
  ["repeats one whose response was lost", [401, { code: "account_deleted" }]],
])("a deletion that %s keeps the local data open, without a token", async (_, response) => {
  await signIn();
  server.handlers["POST /account/delete"] = () => response;

  await getState().deleteAccount("password");
  await restartApp();

  expect([getState().status, selectIsAccountDeleted(getState())]).toEqual(["signedIn", true]);
});
