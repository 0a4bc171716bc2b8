import { getShotListProgress } from "../domain/shotList";
import { sumBy } from "../utils/sumBy";
import { getDefectCountsByItem } from "./defects";
import { getReportStatus } from "./findings";
import { countPhotosByDescription, listItems } from "./items";
import { countReportPhotos, listItemPhotos } from "./photos";
import { defects, items, photos, reports } from "./schema/reportTables";

/** The tables that the queries of this module read. */
export const SUMMARY_TABLES = [reports, items, photos, defects];

const COVER_COUNT = 3;

/** Returns up to three photos that stand for a report, from different items where possible. */
function listCoverPhotos(database, reportId) {
  const firstPhotos = [];
  const otherPhotos = [];
  for (const item of listItems(database, reportId)) {
    const [first, ...others] = listItemPhotos(database, item.id, { limit: COVER_COUNT });
    if (first) firstPhotos.push(first);
    otherPhotos.push(...others);
    if (firstPhotos.length === COVER_COUNT) break;
  }
  return [...firstPhotos, ...otherPhotos].slice(0, COVER_COUNT);
}

/** Returns what a report's card shows. Only the cards on screen run this query. */
export function getReportSummary(database, reportId) {
  return {
    ...countReportPhotos(database, reportId),
    coverPhotos: listCoverPhotos(database, reportId),
    result: getReportStatus(database, reportId).result,
  };
}

/** Returns a report's items, each with its counts, cover photo and shot list progress. */
export function listItemSummaries(database, reportId) {
  const descriptionCounts = countPhotosByDescription(database, reportId);
  const defectCountsByItemId = getDefectCountsByItem(database, reportId);
  return listItems(database, reportId).map((item) => {
    const itemCounts = descriptionCounts.filter((row) => row.itemId === item.id);
    const countKind = (kind) => sumBy(itemCounts, (row) => (row.kind === kind ? row.rowCount : 0));
    const takenDescriptions = itemCounts.map((row) => row.description);
    return {
      ...item,
      photoCount: countKind("photo"),
      videoCount: countKind("video"),
      coverPhoto:
        itemCounts.length > 0 ? listItemPhotos(database, item.id, { limit: 1 })[0] : undefined,
      shotList: getShotListProgress(item.requiredDescriptions, takenDescriptions),
      defectCounts: defectCountsByItemId.get(item.id),
    };
  });
}
