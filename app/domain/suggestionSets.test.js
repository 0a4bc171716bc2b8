import { getUniqueTexts } from "../utils/text";
import { getTemplateItems } from "./reportTemplates";
import {
  SUGGESTION_GROUPS,
  SUGGESTION_SETS,
  findSuggestion,
  getSuggestionSet,
  listSuggestions,
  listSuggestionTexts,
  translateDescription,
} from "./suggestionSets";

describe.each(SUGGESTION_SETS.map((set) => set.id))("the %s set", (industry) => {
  test("has at least 40 entries", () => {
    expect(listSuggestions(industry).length).toBeGreaterThanOrEqual(40);
  });

  test("has entries in every group", () => {
    const groups = new Set(listSuggestions(industry).map((entry) => entry.group));
    expect([...groups]).toEqual(SUGGESTION_GROUPS);
  });

  test.each(["en", "vi"])("has unique, normalized texts in %s", (language) => {
    const texts = listSuggestionTexts(industry, language);
    expect(getUniqueTexts(texts)).toEqual(texts);
  });

  test("translates and groups each entry as the other sets do", () => {
    const entries = listSuggestions(industry);
    expect(entries.map((entry) => findSuggestion(entry.en))).toEqual(entries);
    expect(entries.map((entry) => findSuggestion(entry.vi))).toEqual(entries);
  });

  test.each(["en", "vi"])("holds every shot of its template in %s", (language) => {
    const shots = getTemplateItems(industry, language).flatMap((item) => item.requiredDescriptions);
    expect(shots.length).toBeGreaterThan(10);
    expect(listSuggestionTexts(industry, language)).toEqual(expect.arrayContaining(shots));
  });
});

test("an unknown industry gets the general set", () => {
  expect(getSuggestionSet("toys").id).toBe("general");
});

test("translates a built-in description typed in another case and composition", () => {
  expect(translateDescription("trầy xước".normalize("NFD"), "en")).toBe("Scratch");
});

test("leaves the user's own description untranslated", () => {
  expect(translateDescription("Left armrest", "vi")).toBe("Left armrest");
});
