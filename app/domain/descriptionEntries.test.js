import {
  canAddEntries,
  guessEntryLanguage,
  MAX_LIST_ENTRY_COUNT,
  parseEntryLines,
} from "./descriptionEntries";

test("pasted lines lose blank lines, stray spaces and list markers", () => {
  expect(parseEntryLines("1. Front view\r\n\r\n • Side   view \n- Label")).toEqual([
    "Front view",
    "Side view",
    "Label",
  ]);
});

test("a number that belongs to the description stays", () => {
  expect(parseEntryLines("1.5 m drop test\n3 cartons")).toEqual(["1.5 m drop test", "3 cartons"]);
});

test("a full list takes a duplicate but no new entry", () => {
  const entries = Array.from({ length: MAX_LIST_ENTRY_COUNT }, (_, index) => `View ${index}`);
  expect([canAddEntries(entries, ["view 1"]), canAddEntries(entries, ["Label"])]).toEqual([
    true,
    false,
  ]);
});

test("entries that mostly have diacritics are Vietnamese", () => {
  expect(guessEntryLanguage(["Trầy xước", "Đáy", "Bavia"])).toBe("vi");
});
