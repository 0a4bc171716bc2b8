import {
  addRecentDescription,
  filterPickerSections,
  listChipDescriptions,
  listPickerSections,
} from "./descriptionChoices";

const SOURCES = {
  isDefectMode: false,
  requiredDescriptions: ["Label"],
  recentDescriptions: ["Drop test", "label"],
  ownDescriptions: ["Left armrest", "Dent"],
  industry: "general",
  language: "en",
};

describe("listChipDescriptions", () => {
  test("orders the shot list, recent, own and suggested descriptions without repeats", () => {
    expect(listChipDescriptions(SOURCES).slice(0, 4)).toEqual([
      "Label",
      "Drop test",
      "Left armrest",
      "Front view",
    ]);
  });

  test("offers defects and the user's own entries in defect mode", () => {
    const descriptions = listChipDescriptions({
      ...SOURCES,
      isDefectMode: true,
      recentDescriptions: [],
    });
    expect(descriptions[0]).toBe("Scratch");
    expect(descriptions).toContain("Left armrest");
    expect(descriptions).not.toContain("Label");
  });

  test("keeps the bar short when the user's list has thousands of entries", () => {
    const ownDescriptions = Array.from({ length: 5000 }, (_, index) => `Entry ${index}`);
    expect(listChipDescriptions({ ...SOURCES, ownDescriptions }).length).toBeLessThan(100);
  });
});

test("a reused description moves to the front of the recent ones", () => {
  expect(addRecentDescription(["Label", "Dent"], "Dent")).toEqual(["Dent", "Label"]);
});

test("the picker finds an English description by its unaccented Vietnamese translation", () => {
  const sections = listPickerSections({ lists: [], industry: "general", language: "en" });
  expect(filterPickerSections(sections, "tray xuoc")).toMatchObject([
    { id: "defects", choices: [{ description: "Scratch" }] },
  ]);
});
