import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { listDefects } from "../../database/defects";
import { listReportPhotos } from "../../database/photos";
import { syncScopes } from "../../database/schema/syncTables";
import GalleryScreen from "./GalleryScreen";

const FIRST = "Carton_Side view_01";
const SECOND = "Carton_Side view_02";
const ITEMS = [
  {
    name: "Carton",
    photos: [{ description: "Side view" }, { description: "Side view", authorId: "user-2" }],
  },
  {
    name: "Chair",
    photos: [
      { description: "Scratch", defect: { defectClass: "major" } },
      { description: "Loading", kind: "video" },
    ],
  },
];

let account;
let report;

async function renderGallery({ items = ITEMS, scope } = {}) {
  account = await createTestAccount();
  // Thumbnails that finish later would update the screen outside the test's steps.
  jest.spyOn(account.mediaStorage, "findRendition").mockReturnValue("file:///thumbnail.jpg");
  [report] = await insertReports(account, [{ title: "Lot A", items }]);
  if (scope) {
    account.database.orm
      .insert(syncScopes)
      .values({ id: report.id, kind: "report", ...scope })
      .run();
  }
  return renderScreen(GalleryScreen, {
    account,
    params: { reportId: report.id },
    routeNames: ["Viewer", "Capture"],
  });
}

const getButton = (name) => screen.getAllByRole("button", { name }).at(-1);
const press = (name) => act(async () => void fireEvent.press(getButton(name)));
const listTileLabels = () =>
  screen.getAllByTestId("gallery-photo").map((tile) => tile.props.accessibilityLabel);
const listStoredNames = () => listReportPhotos(account.database, report.id).map(({ name }) => name);
const listShareCalls = () => account.switches.calls.filter(({ name }) => name === "shareFile");

async function selectPhotos(...names) {
  await press("Select photos");
  for (const name of names) fireEvent.press(screen.getByRole("checkbox", { name }));
}

describe("browsing", () => {
  test("lists each item's photos with their names, classes and kinds", async () => {
    await renderGallery();
    expect(listTileLabels()).toEqual([
      FIRST,
      SECOND,
      "Chair_Scratch_01, Major",
      "Chair_Loading_01, Video",
    ]);
  });

  test("the Defects filter leaves only defect photos", async () => {
    await renderGallery();
    await press("Defects 1");
    expect(listTileLabels()).toEqual(["Chair_Scratch_01, Major"]);
  });

  test("a press opens the viewer within the current filter", async () => {
    const { getCurrentRoute } = await renderGallery();
    await press("Videos 1");
    await press("Chair_Loading_01, Video");
    expect(getCurrentRoute()).toMatchObject({
      name: "Viewer",
      params: { photoId: report.items[1].photos[1].id, filter: "videos" },
    });
  });

  test("an empty report offers the camera", async () => {
    const { getCurrentRoute } = await renderGallery({ items: [] });
    await press("Take photos");
    expect(getCurrentRoute().name).toBe("Capture");
  });

  test("a group's photos show their author", async () => {
    const group = { members: [], formerMembers: [{ userId: "user-2", email: "minh@example.com" }] };
    await renderGallery({ scope: { role: "owner", group } });
    expect(within(getButton(`${SECOND}, minh@example.com`)).getByText("minh")).toBeOnTheScreen();
  });
});

describe("selection", () => {
  test("a long press selects the photo", async () => {
    await renderGallery();
    fireEvent(getButton(FIRST), "longPress");
    expect(screen.getByRole("checkbox", { name: FIRST })).toBeChecked();
  });

  test("an item's header selects all its photos", async () => {
    await renderGallery();
    await selectPhotos();
    await press("Select photos of Carton");
    expect(screen.getByText("2 selected")).toBeOnTheScreen();
  });

  test("Android's back button leaves selection mode", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderGallery();
    await selectPhotos(FIRST);
    act(() => void addEventListener.mock.lastCall[1]());
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  test("photos that a filter hides are not deleted", async () => {
    await renderGallery();
    await selectPhotos(FIRST, "Chair_Loading_01, Video");
    await press("Videos 1");
    await press("Delete");
    expect(listStoredNames()).toEqual([FIRST, SECOND, "Chair_Scratch_01"]);
  });
});

describe("actions", () => {
  test("Undo brings deleted photos back", async () => {
    await renderGallery();
    await selectPhotos(FIRST, SECOND);
    await press("Delete");
    expect(listTileLabels()).toHaveLength(2);
    await press("Undo");
    expect(listTileLabels()).toHaveLength(4);
  });

  test("a typed name is stored", async () => {
    await renderGallery();
    await selectPhotos(FIRST);
    await press("Rename");
    await press(/Type a name/);
    fireEvent.changeText(screen.getByLabelText("Photo name"), "Golden sample.jpg");
    await press("Save");
    expect(listStoredNames()[0]).toBe("Golden sample");
  });

  test("a name that is too long for a file is refused beside the field", async () => {
    await renderGallery();
    await selectPhotos(FIRST);
    await press("Rename");
    await press(/Type a name/);
    fireEvent.changeText(screen.getByLabelText("Photo name"), "ệ".repeat(80));
    await press("Save");
    expect(screen.getByText("Too long for a file name. Shorten it.")).toBeOnTheScreen();
  });

  test("several photos are renamed by one description", async () => {
    await renderGallery();
    await selectPhotos(FIRST, SECOND);
    await press("Rename");
    await press("Front view");
    expect(listStoredNames().slice(0, 2)).toEqual(["Carton_Front view_01", "Carton_Front view_02"]);
  });

  test("photos can move to a new item", async () => {
    await renderGallery();
    await selectPhotos(SECOND);
    await press("Move");
    await press("New item");
    fireEvent.changeText(screen.getByLabelText("Item name"), "Pallet");
    await press("Move");
    expect(listStoredNames().at(-1)).toBe("Pallet_Side view_01");
  });

  test("two photos marked together count as one defect", async () => {
    const { t } = await renderGallery({
      items: [{ name: "Chair", photos: [{ description: "Scratch" }, { description: "Scratch" }] }],
    });
    await selectPhotos("Chair_Scratch_01", "Chair_Scratch_02");
    await press("Defect");
    await press(t("defects.add"));
    expect(listDefects(account.database, report.id)).toMatchObject([
      { quantity: 1, photoCount: 2 },
    ]);
  });

  test("a library photo is filed under the chosen description", async () => {
    await renderGallery();
    await press("Add photos to Carton");
    await press("Add from photo library");
    await press("Front view");
    expect(await screen.findByText("Carton_Front view_01")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(/^Adding photos/)).toBeNull());
  });

  test("a photo can be reordered without a drag", async () => {
    await renderGallery();
    await press("Reorder Carton");
    fireEvent(getButton(SECOND), "accessibilityAction");
    await press("Move to the start");
    expect(listStoredNames().slice(0, 2)).toEqual([SECOND, FIRST]);
  });

  test("sharing asks before it leaves out a missing photo", async () => {
    const photos = [{ description: "Side view" }, { description: "Side view", originalPath: null }];
    await renderGallery({ items: [{ name: "Carton", photos }] });
    await selectPhotos(FIRST, SECOND);
    await press("Share");
    expect(screen.getByText("1 photo is not on this phone")).toBeOnTheScreen();
    await press("Share the others");
    await waitFor(() => expect(listShareCalls()).toMatchObject([{ mimeType: "image/jpeg" }]));
  });

  test("a share that cannot be written says so", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await renderGallery();
    account.switches.setState({ freeBytes: 0 });
    await selectPhotos(FIRST);
    await press("Share");
    expect(await screen.findByText(/^That could not be shared/)).toBeOnTheScreen();
  });
});

test("a former member can only share", async () => {
  const { t } = await renderGallery({ scope: { role: "formerMember" } });
  expect(screen.getByText(t("common.readOnly"))).toBeOnTheScreen();
  expect(screen.queryByText("Reorder")).toBeNull();
  await selectPhotos(FIRST);
  expect(screen.queryByText("Delete")).toBeNull();
  expect(getButton("Share")).toBeEnabled();
});
