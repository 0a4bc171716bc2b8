import { act, fireEvent, screen } from "@testing-library/react-native";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { deletePhotos, getPhoto, reorderPhoto } from "../../database/photos";
import { syncScopes } from "../../database/schema/syncTables";
import ViewerScreen from "./ViewerScreen";

const LABEL = { description: "Label" };

let account;
let photos;

async function renderViewer({ photoFields = [LABEL, LABEL, LABEL], index = 0, plan, role } = {}) {
  account = await createTestAccount();
  // Renditions that finish later would update the screen outside the test's steps.
  jest.spyOn(account.mediaStorage, "findRendition").mockReturnValue("file:///rendition.jpg");
  const [report] = await insertReports(account, [
    { title: "Lot A", items: [{ name: "Carton", photos: photoFields }] },
  ]);
  ({ photos } = report.items[0]);
  if (role)
    account.database.orm.insert(syncScopes).values({ id: report.id, kind: "report", role }).run();
  const params = { reportId: report.id, photoId: photos[index]?.id ?? "unknown" };
  const result = await renderScreen(ViewerScreen, {
    account,
    params,
    plan,
    routeNames: ["Editor"],
  });
  const pager = screen.queryByTestId("viewer-pager");
  if (pager) fireEvent(pager, "layout", { nativeEvent: { layout: { width: 390, height: 560 } } });
  return result;
}

const getButton = (name) => screen.getAllByRole("button", { name }).at(-1);
const press = (name) => act(async () => void fireEvent.press(getButton(name)));
const getTitle = () => screen.getAllByRole("header")[0];

test("opens at the requested photo, with its number and the time where it was taken", async () => {
  await renderViewer({ index: 1 });
  expect(getTitle()).toHaveTextContent("Carton_Label_02");
  expect(screen.getByText("2 of 3 · 14 Oct, 09:15")).toBeOnTheScreen();
});

test("the filmstrip goes to another photo", async () => {
  await renderViewer();
  await press("Carton_Label_03");
  expect(getTitle()).toHaveTextContent("Carton_Label_03");
});

test("stays on its photo when another phone reorders the item", async () => {
  await renderViewer();
  act(() => reorderPhoto(account.database, photos[0].id, 2));
  expect(getTitle()).toHaveTextContent("Carton_Label_01");
});

test("Delete shows the next photo, and Undo returns to the deleted one", async () => {
  await renderViewer({ index: 1 });
  await press("Delete");
  expect(getTitle()).toHaveTextContent("Carton_Label_03");
  await press("Undo");
  expect(getTitle()).toHaveTextContent("Carton_Label_02");
});

test("deleting the only photo leaves the viewer", async () => {
  const { getCurrentRoute } = await renderViewer({ photoFields: [LABEL] });
  await press("Delete");
  expect(getCurrentRoute().name).toBe("Previous");
});

test("an open sheet never applies to the photo that replaced a deleted one", async () => {
  await renderViewer();
  await press("More");
  await press("Rename");
  await press(/Type a name/);
  act(() => deletePhotos(account.database, [photos[0].id]));
  fireEvent.changeText(screen.getByLabelText("Photo name"), "Golden sample");
  await press("Save");
  expect(getPhoto(account.database, photos[1].id).name).toBe("Carton_Label_02");
});

test("says so when the requested photo does not exist", async () => {
  await renderViewer({ index: -1 });
  expect(screen.getByText("This photo is no longer here")).toBeOnTheScreen();
});

test("Details lists the file name and coordinates", async () => {
  await renderViewer({ photoFields: [{ ...LABEL, latitude: 10.9804, longitude: 106.6519 }] });
  await press("More");
  await press("Details");
  expect(screen.getByText("Carton_Label_01.jpg")).toBeOnTheScreen();
  expect(screen.getByText("10.98040, 106.65190")).toBeOnTheScreen();
});

test("Edit opens the editor for a Pro user", async () => {
  const { getCurrentRoute } = await renderViewer();
  await press("Edit");
  expect(getCurrentRoute()).toMatchObject({ name: "Editor", params: { photoId: photos[0].id } });
});

test("Edit shows the upgrade sheet to a free user", async () => {
  const { t, getCurrentRoute } = await renderViewer({ plan: "free" });
  await press("Edit");
  expect(screen.getByText(t("upgrade.triggers.editor.title"))).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("Subject");
});

test("Revert clears the edit after a confirmation, also on the free plan", async () => {
  await renderViewer({ photoFields: [{ ...LABEL, editId: "edit-1" }], plan: "free" });
  await press("Revert");
  expect(getPhoto(account.database, photos[0].id).editId).toBe("edit-1");
  await press("Revert");
  expect(getPhoto(account.database, photos[0].id).editId).toBeNull();
});

test("a video gets a player and no photo tools", async () => {
  await renderViewer({ photoFields: [{ description: "Loading", kind: "video" }] });
  expect(screen.getByTestId("viewer-video")).toBeOnTheScreen();
  expect(screen.queryByText("Edit")).toBeNull();
});

test("a photo whose file has not arrived shows a placeholder and cannot be shared", async () => {
  await renderViewer({ photoFields: [{ ...LABEL, originalPath: null }] });
  expect(screen.getByText("Not on this phone yet")).toBeOnTheScreen();
  expect(getButton("Share")).toBeDisabled();
});

test("a file that was removed from disk is reported as missing", async () => {
  await renderViewer({ photoFields: [{ ...LABEL, originalPath: "originals/missing.jpg" }] });
  expect(screen.getByText("The file is missing")).toBeOnTheScreen();
});

test("a former member's copy has no action that writes", async () => {
  await renderViewer({ photoFields: [{ ...LABEL, editId: "edit-1" }], role: "formerMember" });
  const labels = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(["Back", "Carton_Label_01", "Details", "Share"]);
});
