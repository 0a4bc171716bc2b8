import { getReportFindings } from "../database/findings";
import { listItems } from "../database/items";
import { listReportPhotos } from "../database/photos";
import { getShotListProgress } from "../domain/shotList";
import { sumBy } from "../utils/sumBy";

function countMissingShots(items, photos) {
  return sumBy(items, (item) => {
    const descriptions = photos
      .filter(({ itemId }) => itemId === item.id)
      .map(({ description }) => description);
    return getShotListProgress(item.requiredDescriptions, descriptions).missingDescriptions.length;
  });
}

/** Returns what the inspector may want to fix before exporting, as `{ code, count? }` entries. */
export function getExportWarnings(database, reportId, { stampGps }) {
  const photos = listReportPhotos(database, reportId);
  const { result, confirmedAt } = getReportFindings(database, reportId);
  const missingShotCount = countMissingShots(listItems(database, reportId), photos);
  const missingCoordinateCount = photos.filter(
    ({ kind, latitude }) => kind === "photo" && latitude === null,
  ).length;

  return [
    missingShotCount > 0 && { code: "missingShots", count: missingShotCount },
    result !== null && confirmedAt === null && { code: "unconfirmedResult" },
    stampGps &&
      missingCoordinateCount > 0 && { code: "missingCoordinates", count: missingCoordinateCount },
  ].filter(Boolean);
}
