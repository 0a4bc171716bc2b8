import { createTestDatabase } from "../../dev/testing/createTestAccount";
import { deleteNote, listNotes, restoreNote, saveNote } from "./notes";

let database;
const listTitles = (searchText) => listNotes(database, searchText).map((note) => note.title);

beforeEach(async () => {
  database = await createTestDatabase();
  jest.spyOn(Date, "now").mockReturnValue(1);
  saveNote(database, "note-1", { title: "Đóng gói", body: "Thùng carton 5 lớp" });
  Date.now.mockReturnValue(2);
  saveNote(database, "note-2", { title: "Moisture", body: "Below 12% for oak" });
});
afterEach(() => jest.restoreAllMocks());

test("lists the most recently changed note first", () => {
  Date.now.mockReturnValue(3);
  saveNote(database, "note-1", { body: "Changed" });
  expect(listTitles()).toEqual(["Đóng gói", "Moisture"]);
});

test("finds every word in any order, without case or accents", () => {
  expect(listTitles(" THUNG  dong ")).toEqual(["Đóng gói"]);
});

test("treats SQL wildcards in a search as text", () => {
  expect(listTitles("%")).toEqual(["Moisture"]);
});

test("hides a deleted note until it is restored", () => {
  deleteNote(database, "note-2");
  expect(listTitles()).toEqual(["Đóng gói"]);
  restoreNote(database, "note-2");
  expect(listTitles()).toEqual(["Moisture", "Đóng gói"]);
});
