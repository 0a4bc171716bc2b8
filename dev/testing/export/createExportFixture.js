import { createItem } from "../../../app/database/items";
import { insertPhoto } from "../../../app/database/photos";
import { createReport } from "../../../app/database/reports";
import { getExportFile } from "../../../app/export/exportFiles";
import { runExport } from "../../../app/export/runExport";
import { getOriginalPath } from "../../../app/media/createMediaStorage";
import { createTestAccount } from "../createTestAccount";
import { readSamplePhoto } from "../nodeFiles";

const REPORT_FIELDS = { title: "Lot A", date: "2027-01-11", language: "en" };

/** 09:14 on 11 January 2027 in Vietnam. */
const CAPTURE_FIELDS = { takenAt: Date.UTC(2027, 0, 11, 2, 14), utcOffsetMinutes: 420 };

/** Resolves to a test account with one empty report, and functions that fill and export it. */
export async function createExportFixture(reportFields, accountOptions) {
  const account = await createTestAccount(accountOptions);
  const { database, mediaStorage, fileSystem } = account;
  const report = createReport(database, { ...REPORT_FIELDS, ...reportFields });

  function addItem(name, fields) {
    return createItem(database, report.id, { name, ...fields });
  }

  /** Stores a photo or video whose file holds `bytes`, by default a sample photo. */
  async function addPhoto(item, description, { bytes, kind = "photo", ...fields } = {}) {
    const id = database.createId();
    const originalPath = getOriginalPath({ id, kind });
    const fileBytes = bytes ?? readSamplePhoto("carton-side");
    await fileSystem.writeBytes(mediaStorage.getUri(originalPath), fileBytes);
    return insertPhoto(database, {
      ...CAPTURE_FIELDS,
      id,
      kind,
      description,
      originalPath,
      itemId: item.id,
      byteSize: fileBytes.length,
      ...fields,
    });
  }

  /** Resolves to the result of `runExport` with the file's `bytes`. */
  async function exportReport(options, request) {
    const result = await runExport(account, { reportId: report.id, options, ...request });
    const bytes = await fileSystem.readBytes(getExportFile(mediaStorage, result.job).uri);
    return { ...result, bytes };
  }

  return { ...account, report, addItem, addPhoto, exportReport };
}
