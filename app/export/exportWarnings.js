import { getReportStatus } from "../database/findings";
import { listReportPhotos } from "../database/photos";
import { photos } from "../database/schema/reportTables";
import { listMissingShots } from "../database/shotLists";
import { sumBy } from "../utils/sumBy";

function countMissingCoordinates(database, reportId) {
  const rows = listReportPhotos(database, reportId, {
    kind: photos.kind,
    latitude: photos.latitude,
  });
  return rows.filter(({ kind, latitude }) => kind === "photo" && latitude === null).length;
}

/** Returns what the inspector may want to fix before exporting, as `{ code, count? }` entries. */
export function getExportWarnings(database, reportId, { stampGps }) {
  const { result, confirmedAt } = getReportStatus(database, reportId);
  const missingShots = listMissingShots(database, reportId);
  const shotCount = sumBy(missingShots, ({ descriptions }) => descriptions.length);
  const coordinateCount = stampGps ? countMissingCoordinates(database, reportId) : 0;

  return [
    shotCount > 0 && { code: "missingShots", count: shotCount },
    result !== null && confirmedAt === null && { code: "unconfirmedResult" },
    coordinateCount > 0 && { code: "missingCoordinates", count: coordinateCount },
  ].filter(Boolean);
}
