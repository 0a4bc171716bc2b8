import { createComparisonKey, createSearchText, getUniqueTexts } from "../utils/text";
import { findSuggestion, listSuggestions, SUGGESTION_GROUPS } from "./suggestionSets";

const MAX_RECENT_COUNT = 8;

/** An imported list can hold thousands of entries. Search reaches those beyond this count. */
const MAX_OWN_CHIP_COUNT = 30;

/** Returns `recentDescriptions` with `description` moved to the front. */
export function addRecentDescription(recentDescriptions, description) {
  return getUniqueTexts([description, ...recentDescriptions]).slice(0, MAX_RECENT_COUNT);
}

/**
 * Returns the descriptions of the chips bar in order: the shot list, recently used ones, the user's
 * own, then the suggestion set. Defect mode offers the set's defects before the user's own.
 */
export function listChipDescriptions({
  isDefectMode,
  requiredDescriptions,
  recentDescriptions,
  ownDescriptions,
  industry,
  language,
}) {
  const matchesMode = (suggestion) => (suggestion.group === "defects") === isDefectMode;
  const suggested = listSuggestions(industry)
    .filter(matchesMode)
    .map((suggestion) => suggestion[language]);
  const own = ownDescriptions
    .slice(0, MAX_OWN_CHIP_COUNT)
    .filter(
      (description) => !findSuggestion(description) || matchesMode(findSuggestion(description)),
    );
  return getUniqueTexts(
    isDefectMode
      ? [...recentDescriptions, ...suggested, ...own]
      : [...requiredDescriptions, ...recentDescriptions, ...own, ...suggested],
  );
}

/**
 * Returns the picker's `{ id, name, choices }` sections: each of the user's `lists` (with a `name`)
 * and each group of the suggestion set. `firstGroup` leads. A built-in choice's `searchText` also
 * holds its translation.
 */
export function listPickerSections({ lists, industry, language, firstGroup }) {
  const createChoice = (description) => {
    const suggestion = findSuggestion(description);
    return {
      description,
      comparisonKey: createComparisonKey(description),
      searchText: createSearchText(description, suggestion?.en, suggestion?.vi),
    };
  };
  const sections = [
    ...lists.map(({ id, name, entries }) => ({ id, name, choices: entries.map(createChoice) })),
    ...SUGGESTION_GROUPS.map((group) => ({
      id: group,
      name: null,
      choices: listSuggestions(industry)
        .filter((suggestion) => suggestion.group === group)
        .map((suggestion) => createChoice(suggestion[language])),
    })),
  ];
  return [
    ...sections.filter((section) => section.id === firstGroup),
    ...sections.filter((section) => section.id !== firstGroup),
  ];
}

/** Keeps the choices that contain every word of `query`, ignoring case and diacritics. */
export function filterPickerSections(sections, query) {
  const words = createSearchText(query).split(" ");
  return sections
    .map((section) => ({
      ...section,
      choices: section.choices.filter((choice) =>
        words.every((word) => choice.searchText.includes(word)),
      ),
    }))
    .filter((section) => section.choices.length > 0);
}
