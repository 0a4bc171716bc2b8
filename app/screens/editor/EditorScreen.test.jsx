import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { fireDrag } from "../../../dev/testing/fireDrag";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { pressButton } from "../../../dev/testing/screenActions";
import { getRow } from "../../database/applyLocalChange";
import EditorScreen from "./EditorScreen";

const IMAGE_WAIT = { timeout: 60_000 };

const getButton = (name) => screen.getByRole("button", { name });

async function renderEditor(switches = {}) {
  const account = await createTestAccount();
  const items = [{ name: "Chair", photos: [{ sample: "chair-scratch", description: "Scratch" }] }];
  const [report] = await insertReports(account, [{ title: "Lot A", items }]);
  const photoId = report.items[0].photos[0].id;
  account.switches.setState(switches);
  const rendered = await renderScreen(EditorScreen, { account, params: { photoId } });
  return { ...rendered, getPhoto: () => getRow(account.database, "photo", photoId) };
}

/** Shows the 1200 x 900 photo in a view of 400 x 300 points. */
async function openEditor() {
  const rendered = await renderEditor();
  const canvas = await screen.findByLabelText("Photo being edited", {}, IMAGE_WAIT);
  fireEvent(canvas, "layout", { nativeEvent: { layout: { width: 400, height: 300 } } });
  return rendered;
}

async function addLabel(text) {
  await pressButton("Text");
  fireEvent.changeText(screen.getByPlaceholderText("Scratch, 45 mm"), text);
  await pressButton("Done");
}

const drawLine = () =>
  fireDrag("editor", [
    [100, 100],
    [200, 150],
  ]);

afterEach(() => jest.restoreAllMocks());

test("saves a rotation and goes back", async () => {
  const { getPhoto, getCurrentRoute } = await openEditor();

  await pressButton("Rotate");
  // Awaiting the handler's promise keeps the navigation that follows the save inside act().
  await act(async () => fireEvent.press(getButton("Save")));

  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"), IMAGE_WAIT);
  expect(getPhoto()).toMatchObject({ editedWidth: 900, editedHeight: 1200 });
});

test("has nothing to save once the only mark is undone", async () => {
  await openEditor();
  await drawLine();

  await pressButton("Undo");

  expect(getButton("Save")).toBeDisabled();
});

test("brings an undone mark back with Redo", async () => {
  await openEditor();
  await drawLine();

  await pressButton("Undo");
  await pressButton("Redo");

  expect(getButton("Save")).toBeEnabled();
});

test("drops what could be redone after a new mark", async () => {
  await openEditor();
  await drawLine();
  await pressButton("Undo");

  await drawLine();

  expect(getButton("Redo")).toBeDisabled();
});

test("asks before discarding a mark", async () => {
  const { getCurrentRoute } = await openEditor();
  await drawLine();

  await pressButton("Cancel");

  expect(await screen.findByText("Discard your edits?")).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("Subject");
});

test("offers to resize a Vietnamese label once it is added", async () => {
  await openEditor();

  await addLabel("Vết xước ở mặt ghế");

  expect(await screen.findByRole("button", { name: "Larger text" })).toBeOnTheScreen();
});

test("names a character that cannot be drawn", async () => {
  await openEditor();

  await addLabel("Scratch 划");

  expect(await screen.findByText(/“划” cannot be written/)).toBeOnTheScreen();
});

test("keeps the marks and says so when the disk is full", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const { switches, t } = await openEditor();
  await drawLine();
  switches.setState({ freeBytes: 0 });

  await pressButton("Save");

  expect(await screen.findByText(t("common.saveFailed"), {}, IMAGE_WAIT)).toBeOnTheScreen();
  expect(getButton("Save")).toBeEnabled();
});

test("opens the photo on Retry after a read error", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const { switches } = await renderEditor({ failingReadPattern: "originals/" });
  await screen.findByText("This photo cannot be opened");
  switches.setState({ failingReadPattern: null });

  await pressButton("Retry");

  expect(await screen.findByLabelText("Photo being edited", {}, IMAGE_WAIT)).toBeOnTheScreen();
});
