import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { pressButton } from "../../../dev/testing/screenActions";
import { insertExportJob } from "../../database/exportJobs";
import ShareLinkScreen from "./ShareLinkScreen";

const LINK = {
  id: "link-1",
  url: "https://example.com/s/token",
  expiresAt: addDays(new Date(), 7).getTime(),
};
const SUCCESS_RESPONSE = { status: 200, body: JSON.stringify(LINK) };

const upload = jest.fn();

async function renderShareLink({ plan, shareLink = null, hasFile = true } = {}) {
  const account = await createTestAccount();
  const job = insertExportJob(account.database, {
    reportId: "report-1",
    format: "pdf",
    options: {},
    state: "done",
    fileName: "Lot A.pdf",
    filePath: "exports/report.pdf",
    byteSize: 100,
    shareLink,
  });
  const uri = account.mediaStorage.getUri(job.filePath);
  if (hasFile) await account.fileSystem.writeBytes(uri, new Uint8Array(job.byteSize));
  const services = { fileSystem: { ...account.fileSystem, upload } };
  await renderScreen(ShareLinkScreen, { account, plan, services, params: { exportJobId: job.id } });
}

function waitForAbort({ signal }) {
  return new Promise((_, reject) => {
    signal.addEventListener("abort", () => reject(new Error("Aborted")));
  });
}

beforeEach(() => upload.mockReset().mockResolvedValue(SUCCESS_RESPONSE));

test("an upload ends in the link and its expiry", async () => {
  await renderShareLink();
  await pressButton("Create QR code");
  expect(screen.getByText(LINK.url)).toBeOnTheScreen();
  expect(screen.getByText(/^Works until/)).toBeOnTheScreen();
});

test("an upload shows its progress", async () => {
  upload.mockImplementation(waitForAbort);
  await renderShareLink();
  await pressButton("Create QR code");
  act(() => upload.mock.calls[0][0].onProgress({ bytesSent: 40, totalBytes: 100 }));
  expect(screen.getByText("Uploading, 40%")).toBeOnTheScreen();
});

test("Cancel stops the upload without an error", async () => {
  upload.mockImplementation(waitForAbort);
  await renderShareLink();
  await pressButton("Create QR code");
  await pressButton("Cancel");
  expect(screen.getByRole("button", { name: "Create QR code" })).toBeEnabled();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("Retry after a lost response asks for the same link", async () => {
  upload.mockRejectedValueOnce(new Error("Connection lost"));
  await renderShareLink();
  await pressButton("Create QR code");
  await pressButton("Retry");
  const [[firstRequest], [secondRequest]] = upload.mock.calls;
  expect(secondRequest.url).toBe(firstRequest.url);
});

test("the server's refusal is shown with its cause", async () => {
  upload.mockResolvedValue({ status: 413, body: JSON.stringify({ code: "file_too_large" }) });
  await renderShareLink();
  await pressButton("Create QR code");
  expect(screen.getByText("This file is too large to upload.")).toBeOnTheScreen();
});

test("a missing file is reported", async () => {
  await renderShareLink({ hasFile: false });
  await pressButton("Create QR code");
  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
});

test("a free account uploads nothing", async () => {
  await renderShareLink({ plan: "free" });
  await pressButton("Create QR code");
  expect(upload).not.toHaveBeenCalled();
});

test("an expired link is not shown", async () => {
  await renderShareLink({ shareLink: { ...LINK, expiresAt: 1 } });
  expect(screen.getByText("This link has expired")).toBeOnTheScreen();
  expect(screen.queryByText(LINK.url)).toBeNull();
});
