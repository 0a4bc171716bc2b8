import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { findAndPressButton } from "../../../dev/testing/screenActions";
import { listAttachments } from "../../database/attachments";
import { getNote } from "../../database/notes";
import { TEXT_LIMITS } from "../../domain/textLimits";
import NoteScreen from "./NoteScreen";

const NOTE_ID = "note-1";

const renderNote = () => renderScreen(NoteScreen, { params: { noteId: NOTE_ID } });
const typeBody = (text) => fireEvent.changeText(screen.getByLabelText("Note text"), text);

async function attachDocument({ switches }, content) {
  switches.setState({ pickedDocument: { name: "Spec 4/5.pdf", base64: btoa(content) } });
  await findAndPressButton("PDF");
}

afterEach(() => jest.restoreAllMocks());

test("saves text as it is typed", async () => {
  const { database } = await renderNote();
  typeBody("Ask for Ms Lan");
  await waitFor(() => expect(getNote(database, NOTE_ID)?.body).toBe("Ask for Ms Lan"));
});

test("saves at once when the screen closes", async () => {
  const { database } = await renderNote();
  typeBody("Ask for Ms Lan");
  screen.unmount();
  expect(getNote(database, NOTE_ID).body).toBe("Ask for Ms Lan");
});

test("creates no note if nothing was entered", async () => {
  const { database } = await renderNote();
  await findAndPressButton("Back");
  expect(getNote(database, NOTE_ID)).toBeUndefined();
});

test("stays open with the text when saving fails, and saves on Retry", async () => {
  const { database, getCurrentRoute } = await renderNote();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(database, "runTransaction").mockImplementationOnce(() => {
    throw new Error("Disk full");
  });
  typeBody("Ask for Ms Lan");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(getCurrentRoute().name).toBe("Subject");

  await findAndPressButton("Retry");
  expect(getNote(database, NOTE_ID).body).toBe("Ask for Ms Lan");
});

test("asks before leaving with a title that is too long to save", async () => {
  await renderNote();
  fireEvent.changeText(screen.getByLabelText("Title"), "a".repeat(TEXT_LIMITS.noteTitle + 1));
  await findAndPressButton("Back");
  expect(await screen.findByText("Discard what you typed?")).toBeTruthy();
});

test("brings a deleted note back on Undo", async () => {
  const { database } = await renderNote();
  typeBody("Ask for Ms Lan");
  await findAndPressButton("Delete note");
  expect(getNote(database, NOTE_ID).deletedAt).not.toBeNull();
  await findAndPressButton("Undo");
  expect(getNote(database, NOTE_ID).deletedAt).toBeNull();
});

test("copies library photos into the account's storage", async () => {
  const { database, mediaStorage, switches } = await renderNote();
  switches.setState({ pickedImages: ["mug-front", "mug-chip"] });
  await findAndPressButton("Library");
  await screen.findByText("Photos · 2");
  const photos = listAttachments(database, NOTE_ID);
  // Lets the thumbnails finish, so that they update no state after the test.
  await act(() => Promise.all(photos.map((row) => mediaStorage.ensureRendition(row, "thumbnail"))));
  expect(photos.map(mediaStorage.hasCurrentFile)).toEqual([true, true]);
});

test("says when a photo cannot be stored", async () => {
  const { switches } = await renderNote();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  switches.setState({ failingWritePattern: "originals/" });
  await findAndPressButton("Library");
  expect(await screen.findByText(/The file could not be added/)).toBeTruthy();
});

test("offers Open settings when the camera is denied", async () => {
  const { switches } = await renderNote();
  switches.setState({ cameraPermission: "blocked" });
  await findAndPressButton("Camera");
  await findAndPressButton("Open settings");
  await waitFor(() => expect(switches.calls).toContainEqual({ name: "openSettings" }));
});

test("previews an attached PDF", async () => {
  const account = await renderNote();
  await attachDocument(account, "%PDF-1.7");
  fireEvent.press(await screen.findByText("Spec 4/5"));
  await waitFor(() => expect(account.switches.calls.at(-1)?.name).toBe("previewPdf"));
});

test("refuses a file that is not a PDF", async () => {
  const account = await renderNote();
  await attachDocument(account, "<html>");
  expect(await screen.findByText(/That file is not a PDF/)).toBeTruthy();
  expect(listAttachments(account.database, NOTE_ID)).toEqual([]);
});
