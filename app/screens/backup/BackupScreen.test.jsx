import { fireEvent, screen } from "@testing-library/react-native";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { findAndPressButton } from "../../../dev/testing/screenActions";
import { deleteBackup, fetchRestorableScopes } from "../../api/backup";
import SyncController from "../../components/SyncController";
import { getAccountSettings } from "../../database/accountSettings";
import { getBackupState, requestBackup } from "../../database/backupState";
import { enrolScope } from "../../database/enrolment";
import { updateFileFields } from "../../database/fileTransfers";
import { insertReducedDownload } from "../../database/reducedDownloads";
import { recordSyncFailure } from "../../database/syncFailures";
import { listSyncScopes, updateSyncScope } from "../../database/syncScopes";
import BackupScreen from "./BackupScreen";

jest.mock("../../api/backup");

const PHOTOS = [{ description: "Side view" }, { description: "Label" }];
const REPORT = { title: "Lot A", items: [{ name: "Carton", photos: PHOTOS }] };

function ScreenWithEngine() {
  return (
    <>
      <SyncController />
      <BackupScreen />
    </>
  );
}

/** Renders the screen on the real engine, offline, after `prepare(database, report)`. */
async function renderBackup({ plan, prepare } = {}) {
  const account = await createTestAccount();
  account.switches.setState({ isOnline: false });
  const [report] = await insertReports(account, [REPORT]);
  prepare?.(account.database, report);
  return renderScreen(ScreenWithEngine, { account, plan });
}

function startBackup(database, report) {
  requestBackup(database);
  enrolScope(database, { id: database.accountId, kind: "account" });
  enrolScope(database, { id: report.id, kind: "report" });
}

test("counts the reports that are not backed up", async () => {
  await renderBackup();
  expect(screen.getByText("1 report not backed up")).toBeTruthy();
});

test("enrols nothing for a free account", async () => {
  const { database } = await renderBackup({ plan: "free" });
  await findAndPressButton("Back up now");
  expect(getBackupState(database)).toBeNull();
  expect(screen.queryByText("Back up your work?")).toBeNull();
});

test("says that the first backup stays current, and queues the photos offline", async () => {
  await renderBackup();
  await findAndPressButton("Back up now");
  expect(await screen.findByText(/stays current and includes new reports/)).toBeTruthy();
  await findAndPressButton("Back up");
  expect(await screen.findByText("0 of 2 photos · 2 queued")).toBeTruthy();
});

test("turns automatic backup off", async () => {
  await renderBackup({ prepare: startBackup });
  fireEvent.press(screen.getByRole("switch", { name: "Keep backup current" }));
  expect(await screen.findByText("Some changes are not backed up")).toBeTruthy();
});

test("pauses when Pro has lapsed", async () => {
  await renderBackup({ plan: "free", prepare: startBackup });
  expect(await screen.findByText("Backup is paused")).toBeTruthy();
});

test("names the limit that refused a file", async () => {
  function prepare(database, report) {
    startBackup(database, report);
    recordSyncFailure(database, {
      entity: "photo",
      entityId: report.items[0].photos[0].id,
      scopeId: report.id,
      stage: "upload",
      code: "storage_quota_exceeded",
      retryState: "refused",
    });
  }
  await renderBackup({ prepare });
  expect(await screen.findByText(/Cloud storage is full/)).toBeTruthy();
});

test("stores the chosen quality", async () => {
  const { database } = await renderBackup();
  await findAndPressButton(/Photo quality/);
  await findAndPressButton(/Medium, 1280 px/);
  expect(getAccountSettings(database).cloudQuality).toBe("medium");
});

test("says when there is no backup to restore", async () => {
  fetchRestorableScopes.mockResolvedValue([]);
  await renderBackup();
  await findAndPressButton(/Restore/);
  expect(await screen.findByText("This account has no backup yet.")).toBeTruthy();
});

test("warns before deleting a cloud copy that this phone has not restored", async () => {
  fetchRestorableScopes.mockResolvedValue([{ id: "report-2", role: "owner", group: null }]);
  deleteBackup.mockResolvedValue(["report-2"]);
  const { database } = await renderBackup({ prepare: startBackup });
  await findAndPressButton(/Delete cloud copy/);
  expect(await screen.findByText("Some of your work is only in the cloud")).toBeTruthy();
  await findAndPressButton("Cancel");
  expect(deleteBackup).not.toHaveBeenCalled();
  expect(listSyncScopes(database)).toHaveLength(2);
});

test("warns before deleting a cloud copy whose photos are larger than this phone's", async () => {
  function prepare(database, report) {
    startBackup(database, report);
    updateSyncScope(database, report.id, { lastSyncedAt: 1 });
    updateFileFields(database, "photo", report.items[0].photos[0].id, { cloudId: "cloud-1" });
    insertReducedDownload(database, "cloud-1");
    fetchRestorableScopes.mockResolvedValue([
      { id: report.id, kind: "report", role: "owner", revision: 0 },
    ]);
  }
  await renderBackup({ prepare });
  await findAndPressButton(/Delete cloud copy/);
  expect(await screen.findByText("The full-size photos are only in the cloud")).toBeTruthy();
  await findAndPressButton("Cancel");
});
