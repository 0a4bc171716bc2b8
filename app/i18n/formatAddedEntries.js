import { joinDetails } from "../utils/text";

/** Returns "Added 12 descriptions", followed by the number of skipped duplicates if any. */
export function formatAddedEntries(t, { addedCount, duplicateCount }) {
  return joinDetails(
    t("descriptions.added", { count: addedCount }),
    duplicateCount > 0 && t("descriptions.duplicatesSkipped", { count: duplicateCount }),
  );
}
