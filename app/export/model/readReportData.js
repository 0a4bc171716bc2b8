import { getAccountSettings } from "../../database/accountSettings";
import { getRow } from "../../database/applyLocalChange";
import { listDefects } from "../../database/defects";
import { getReportFindings } from "../../database/findings";
import { listItems } from "../../database/items";
import { listReportSeries } from "../../database/measurements";
import { listReportPhotos } from "../../database/photos";
import { photos } from "../../database/schema/reportTables";
import { getSyncScope } from "../../database/syncScopes";

/** A third of the table's columns, which makes a large report faster to read. */
const PHOTO_COLUMNS = {
  id: photos.id,
  itemId: photos.itemId,
  defectId: photos.defectId,
  kind: photos.kind,
  name: photos.name,
  description: photos.description,
  takenAt: photos.takenAt,
  utcOffsetMinutes: photos.utcOffsetMinutes,
  latitude: photos.latitude,
  longitude: photos.longitude,
  originalPath: photos.originalPath,
  editId: photos.editId,
  editedPath: photos.editedPath,
};

/** Reads everything that an export shows, synchronously, so that a sync cannot change it midway. */
export function readReportData(database, reportId) {
  const report = getRow(database, "report", reportId);
  if (!report) throw new Error(`No report has id ${reportId}`);
  const { companyName, logoAttachmentId } = getAccountSettings(database);
  return {
    report,
    items: listItems(database, reportId),
    photos: listReportPhotos(database, reportId, PHOTO_COLUMNS),
    defects: listDefects(database, reportId),
    seriesList: listReportSeries(database, reportId),
    findings: getReportFindings(database, reportId),
    companyName,
    logoAttachment: logoAttachmentId ? getRow(database, "attachment", logoAttachmentId) : null,
    // The final export of a shared report is its leader's.
    isDraft: (getSyncScope(database, reportId)?.role ?? "owner") !== "owner",
  };
}
