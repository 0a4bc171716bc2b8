import electronics from "../../assets/data/suggestionSets/electronics.json";
import food from "../../assets/data/suggestionSets/food.json";
import furniture from "../../assets/data/suggestionSets/furniture.json";
import general from "../../assets/data/suggestionSets/general.json";
import hardline from "../../assets/data/suggestionSets/hardline.json";
import textiles from "../../assets/data/suggestionSets/textiles.json";
import { createComparisonKey } from "../utils/text";

/** The built-in sets: `{ id, name: { en, vi }, groups: { [group]: [{ en, vi }] } }`. */
export const SUGGESTION_SETS = [furniture, textiles, hardline, electronics, food, general];

export const SUGGESTION_GROUPS = ["views", "packing", "labels", "tests", "defects"];

const ENTRIES_BY_KEY = new Map(
  SUGGESTION_SETS.flatMap((set) => listSuggestions(set.id)).flatMap((entry) => [
    [createComparisonKey(entry.en), entry],
    [createComparisonKey(entry.vi), entry],
  ]),
);

/** Returns the set with id `industry`, or the general set for an id that this version lacks. */
export function getSuggestionSet(industry) {
  return SUGGESTION_SETS.find((set) => set.id === industry) ?? general;
}

/** Returns a set's entries in display order, each as `{ en, vi, group }`. */
export function listSuggestions(industry) {
  const { groups } = getSuggestionSet(industry);
  return SUGGESTION_GROUPS.flatMap((group) => groups[group].map((entry) => ({ ...entry, group })));
}

/** Returns a set's descriptions in `language`, in display order. */
export function listSuggestionTexts(industry, language) {
  return listSuggestions(industry).map((entry) => entry[language]);
}

/** Returns the built-in `{ en, vi, group }` that `description` spells in either language, or null. */
export function findSuggestion(description) {
  return ENTRIES_BY_KEY.get(createComparisonKey(description)) ?? null;
}

/** Returns a built-in `description` in `language`, and any other description unchanged. */
export function translateDescription(description, language) {
  return findSuggestion(description)?.[language] ?? description;
}

/** Returns a built-in `description` in `language` if that reads differently, and null otherwise. */
export function getTranslationHint(description, language) {
  const translation = translateDescription(description, language);
  return createComparisonKey(translation) === createComparisonKey(description) ? null : translation;
}
