import { createComparisonKey } from "../utils/text";
import { translateDescription } from "./suggestionSets";

/** Returns a key that is equal for all spellings, and both languages, of one description. */
export function createShotKey(description) {
  return createComparisonKey(translateDescription(description, "en"));
}

/**
 * Compares an item's shot list with the descriptions of its photos.
 *
 * @param {string[]} requiredDescriptions
 * @param {string[]} takenDescriptions May contain repeats.
 */
export function getShotListProgress(requiredDescriptions, takenDescriptions) {
  const takenKeys = new Set(takenDescriptions.map(createShotKey));
  const shots = requiredDescriptions.map((description) => ({
    description,
    isTaken: takenKeys.has(createShotKey(description)),
  }));
  const missingDescriptions = shots.filter((shot) => !shot.isTaken).map((shot) => shot.description);
  return {
    shots,
    missingDescriptions,
    requiredCount: shots.length,
    takenCount: shots.length - missingDescriptions.length,
  };
}

/**
 * Returns the first missing shot after `currentDescription`, wrapping to the start of the list, or
 * null when none is missing. `currentDescription` counts as taken.
 */
export function getNextMissingShot(requiredDescriptions, takenDescriptions, currentDescription) {
  const { shots } = getShotListProgress(requiredDescriptions, [
    ...takenDescriptions,
    currentDescription,
  ]);
  const currentKey = createShotKey(currentDescription);
  const startIndex = shots.findIndex((shot) => createShotKey(shot.description) === currentKey) + 1;
  const rotatedShots = [...shots.slice(startIndex), ...shots.slice(0, startIndex)];
  return rotatedShots.find((shot) => !shot.isTaken)?.description ?? null;
}

/**
 * Returns `{ description, photoCount }` for each of `descriptions`, summing the rows of
 * `descriptionCounts` over all spellings of it.
 */
export function countShots(descriptions, descriptionCounts) {
  const countsByKey = new Map();
  for (const { description, photoCount } of descriptionCounts) {
    const key = createShotKey(description);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + photoCount);
  }
  return descriptions.map((description) => ({
    description,
    photoCount: countsByKey.get(createShotKey(description)) ?? 0,
  }));
}
