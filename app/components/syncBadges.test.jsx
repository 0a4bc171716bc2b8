import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../dev/testing/renderScreen";
import { useSyncStore } from "../stores/syncStore";
import PhotoSyncBadge from "./PhotoSyncBadge";
import ReportSyncBadge from "./ReportSyncBadge";

const PHOTO = { reportId: "report-1", originalPath: "originals/1.jpg", syncState: "local" };
const SCOPE_STATUS = { role: "owner", state: "synced", unsentFileCount: 0, missingFileCount: 0 };

async function renderBadge(badge, scopeStatus) {
  const engine = { retry: jest.fn() };
  const scopes = scopeStatus ? { "report-1": { ...SCOPE_STATUS, ...scopeStatus } } : {};
  useSyncStore.setState({ engine, scopes });
  await renderScreen(() => badge);
  return engine;
}

describe("ReportSyncBadge", () => {
  const badge = <ReportSyncBadge reportId="report-1" />;

  test.each([
    ["On this phone", null],
    ["Backed up", {}],
    ["4 queued", { state: "queued", unsentFileCount: 4 }],
    ["Downloading 9", { state: "downloading", missingFileCount: 9 }],
    ["Read-only", { state: "readOnly" }],
    [
      "3 · Uploading 12",
      { state: "uploading", unsentFileCount: 12, isGroupActive: true, memberCount: 3 },
    ],
  ])("shows %s", async (label, scopeStatus) => {
    await renderBadge(badge, scopeStatus);
    expect(screen.getByText(label)).toBeTruthy();
  });

  test("retries a failure", async () => {
    const engine = await renderBadge(badge, { state: "failed" });
    fireEvent.press(screen.getByRole("button", { name: "Failed · Retry" }));
    expect(engine.retry).toHaveBeenCalledTimes(1);
  });
});

describe("PhotoSyncBadge", () => {
  test.each([
    ["Queued", {}],
    ["Uploading", { syncState: "uploading" }],
    ["Failed", { syncState: "failed" }],
    ["Synced", { cloudId: "cloud-1" }],
    ["On its way", { originalPath: null }],
  ])("shows %s", async (label, fields) => {
    await renderBadge(<PhotoSyncBadge photo={{ ...PHOTO, ...fields }} />, {});
    expect(screen.getByLabelText(label)).toBeTruthy();
  });

  test("shows a synced photo as queued again after an edit", async () => {
    const edit = { editId: "edit-1", editedPath: "edits/edit-1.jpg" };
    const photo = { ...PHOTO, ...edit, cloudId: "cloud-1", syncState: "synced" };
    await renderBadge(<PhotoSyncBadge photo={photo} />, {});
    expect(screen.getByLabelText("Queued")).toBeTruthy();
  });

  test("shows nothing in a local report", async () => {
    await renderBadge(<PhotoSyncBadge photo={PHOTO} />, null);
    expect(screen.queryByLabelText("Queued")).toBeNull();
  });
});
