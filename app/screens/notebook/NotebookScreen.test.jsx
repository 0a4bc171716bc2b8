import { fireEvent, screen } from "@testing-library/react-native";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { saveNote } from "../../database/notes";
import NotebookScreen from "./NotebookScreen";

async function renderNotes() {
  const account = await createTestAccount();
  saveNote(account.database, "note-1", { title: "Moisture", body: "Below 12% for oak" });
  saveNote(account.database, "note-2", { body: "Gate 3\nAsk for Ms Lan" });
  return renderScreen(NotebookScreen, { account, routeNames: ["Note"] });
}

test("offers the first note when there is none", async () => {
  const { getCurrentRoute } = await renderScreen(NotebookScreen, { routeNames: ["Note"] });
  fireEvent.press(screen.getByRole("button", { name: "New note" }));
  expect(getCurrentRoute().name).toBe("Note");
});

test("opens a note without a title by its first line", async () => {
  const { getCurrentRoute } = await renderNotes();
  fireEvent.press(screen.getByText("Gate 3"));
  expect(getCurrentRoute().params).toEqual({ noteId: "note-2" });
});

test("shows only the notes that match the search", async () => {
  await renderNotes();
  fireEvent.changeText(screen.getByLabelText("Search notes"), "oak");
  expect(screen.getByText("Moisture")).toBeTruthy();
  expect(screen.queryByText("Gate 3")).toBeNull();
});

test("says when nothing matches", async () => {
  await renderNotes();
  fireEvent.changeText(screen.getByLabelText("Search notes"), "teak");
  expect(screen.getByText("No notes found")).toBeTruthy();
});
