import { startStubServer } from "../../dev/testing/startStubServer";
import { parseApiError } from "./ApiError";
import { createApiClient } from "./createApiClient";

const REVOCATION = [401, { code: "session_replaced", message: "Revoked" }];

let server;
let token;
let onUnauthorized;
let api;

beforeEach(async () => {
  server = await startStubServer();
  token = "first-token";
  onUnauthorized = jest.fn();
  api = createApiClient({ baseUrl: server.baseUrl, getToken: () => token, onUnauthorized });
});

afterEach(() => server.close());

test("sends the current token as a bearer token", async () => {
  server.handlers["GET /account"] = ({ authorization }) => [200, { authorization }];
  token = "second-token";

  expect((await api.get("/account")).data.authorization).toBe("Bearer second-token");
});

test("rejects with the server's code and status", async () => {
  server.handlers["GET /account"] = () => [403, { code: "plan_required", message: "Needs pro" }];

  await expect(api.get("/account")).rejects.toMatchObject({ code: "plan_required", status: 403 });
});

test("rejects with server_error for a proxy's error page", async () => {
  server.handlers["GET /account"] = () => [502, "<html>Bad Gateway</html>"];

  await expect(api.get("/account")).rejects.toMatchObject({ code: "server_error", status: 502 });
});

test("rejects with network_error when the connection drops", async () => {
  await expect(api.get("/account")).rejects.toMatchObject({ code: "network_error", status: null });
});

test("rejects with cancelled when the request is aborted", async () => {
  const request = api.get("/account", { signal: AbortSignal.abort() });

  await expect(request).rejects.toMatchObject({ code: "cancelled" });
});

test("reports a 401 for the current token", async () => {
  server.handlers["GET /account"] = () => REVOCATION;

  await expect(api.get("/account")).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized.mock.calls).toMatchObject([[{ code: "session_replaced" }]]);
});

test("does not report a late 401 for an earlier session's token", async () => {
  server.handlers["GET /account"] = () => {
    token = "second-token";
    return REVOCATION;
  };

  await expect(api.get("/account")).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  [400, '{"code":"checksum_mismatch","message":"MD5 differs"}', "checksum_mismatch"],
  [413, "<html>Too large</html>", "request_too_large"],
  [500, "", "server_error"],
])("parseApiError reads status %d with the text %j as %s", (status, body, expectedCode) => {
  expect(parseApiError(status, body).code).toBe(expectedCode);
});
