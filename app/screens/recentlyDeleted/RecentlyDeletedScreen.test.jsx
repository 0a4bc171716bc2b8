import { act, fireEvent, screen } from "@testing-library/react-native";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { deleteItem } from "../../database/items";
import { deletePhotos, listReportPhotos } from "../../database/photos";
import { countOwnReports, deleteReport } from "../../database/reports";
import { syncScopes } from "../../database/schema/syncTables";
import { useSyncStore } from "../../stores/syncStore";
import RecentlyDeletedScreen from "./RecentlyDeletedScreen";

let account;
let database;
let report;
let photo;
let engine;

const press = (name) =>
  act(async () => void fireEvent.press(screen.getAllByRole("button", { name }).at(-1)));
const renderList = (plan) => renderScreen(RecentlyDeletedScreen, { account, plan });
const hasFile = () => account.mediaStorage.hasCurrentFile(photo);

function enrolReport(role) {
  database.orm.insert(syncScopes).values({ id: report.id, kind: "report", role }).run();
}

beforeEach(async () => {
  account = await createTestAccount();
  ({ database } = account);
  // Thumbnails that finish later would update the screen outside the test's steps.
  jest.spyOn(account.mediaStorage, "findRendition").mockReturnValue("file:///thumbnail.jpg");
  [report] = await insertReports(account, [
    { title: "Lot A", items: [{ name: "Carton", photos: [{ description: "Label" }] }] },
  ]);
  [photo] = report.items[0].photos;
  engine = { purgeDeleted: jest.fn() };
  useSyncStore.setState({ engine });
});

test("says so when nothing was deleted", async () => {
  await renderList();
  expect(screen.getByText("Nothing deleted")).toBeOnTheScreen();
});

test("shows how long an entry is kept", async () => {
  deletePhotos(database, [photo.id]);
  await renderList();
  expect(screen.getByText("30 days left")).toBeOnTheScreen();
});

test("restoring an item brings its photos back", async () => {
  deleteItem(database, photo.itemId);
  await renderList();
  await press("Restore Carton");
  expect(listReportPhotos(database, report.id)).toHaveLength(1);
});

test("a free user under the cap restores a report", async () => {
  deleteReport(database, report.id);
  await renderList("free");
  await press("Restore Lot A");
  expect(countOwnReports(database)).toBe(1);
});

test("a free user at the cap gets the upgrade sheet instead", async () => {
  deleteReport(database, report.id);
  await insertReports(account, Array(5).fill({ title: "Lot B" }));
  await renderList("free");
  await press("Restore Lot A");
  expect(screen.getByText("You have used all 5 free reports")).toBeOnTheScreen();
  expect(countOwnReports(database)).toBe(5);
});

test("cancelling Empty keeps the files", async () => {
  deletePhotos(database, [photo.id]);
  await renderList();
  await press("Empty");
  await press("Cancel");
  expect(hasFile()).toBe(true);
});

test("Empty removes a local report's files without a request", async () => {
  deletePhotos(database, [photo.id]);
  await renderList();
  await press("Empty");
  await press("Delete for good");
  await screen.findByText("Deleted for good");
  expect(hasFile()).toBe(false);
  expect(engine.purgeDeleted).not.toHaveBeenCalled();
});

test("Empty leaves an enrolled report to the server", async () => {
  deletePhotos(database, [photo.id]);
  enrolReport("owner");
  await renderList();
  await press("Empty");
  await press("Delete for good");
  await screen.findByText("Deleted for good");
  expect(engine.purgeDeleted).toHaveBeenCalledWith([report.id]);
  expect(hasFile()).toBe(true);
});

test("emptying an enrolled report offline says that it needs a connection", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  engine.purgeDeleted.mockRejectedValue({ code: "network_error" });
  deletePhotos(database, [photo.id]);
  enrolReport("owner");
  const { t } = await renderList();
  await press("Empty");
  await press("Delete for good");
  expect(await screen.findByText(t("trash.needsConnection"))).toBeOnTheScreen();
});

test("a group member can restore but not empty", async () => {
  deletePhotos(database, [photo.id]);
  enrolReport("member");
  await renderList();
  expect(screen.getByRole("button", { name: "Restore Carton_Label_01" })).toBeOnTheScreen();
  expect(screen.queryByText("Empty")).toBeNull();
});
