import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { insertAttachment, listAttachments } from "../../database/attachments";
import { saveAttachment } from "../../media/saveAttachment";
import NotePhotoScreen from "./NotePhotoScreen";

const PHOTO_FIELDS = { noteId: "note-1", kind: "photo", name: "Gate 3/4" };

async function renderPhoto() {
  const account = await createTestAccount();
  const { uri } = await account.services.pickers.takePhoto();
  const { id } = await saveAttachment(account, { ...PHOTO_FIELDS, sourceUri: uri });
  return renderScreen(NotePhotoScreen, { account, params: { attachmentId: id } });
}

test("shares the photo under its name, made safe for a file", async () => {
  const { switches } = await renderPhoto();
  fireEvent.press(screen.getByRole("button", { name: "Share" }));
  await waitFor(() => expect(switches.calls.at(-1)?.uri).toMatch(/\/Gate%203[^/]+4\.jpg$/));
});

test("removes the photo and goes back", async () => {
  const { database, getCurrentRoute } = await renderPhoto();
  fireEvent.press(screen.getByRole("button", { name: "Remove" }));
  expect(listAttachments(database, "note-1")).toEqual([]);
  expect(getCurrentRoute().name).toBe("Previous");
});

test("explains a photo that has not been downloaded yet", async () => {
  const account = await createTestAccount();
  const { id } = insertAttachment(account.database, PHOTO_FIELDS);
  await renderScreen(NotePhotoScreen, { account, params: { attachmentId: id } });
  expect(screen.getByText("This file is not on this phone yet")).toBeTruthy();
});
