import { insertRow } from "../../app/database/applyLocalChange";
import { insertDefect } from "../../app/database/defects";
import { confirmResult, saveSampling } from "../../app/database/findings";
import { insertSeries } from "../../app/database/measurements";
import { openDatabase } from "../../app/database/openDatabase";
import { insertPhoto } from "../../app/database/photos";
import { getNextPosition } from "../../app/domain/ordering";
import { createMediaStorage, getOriginalPath } from "../../app/media/createMediaStorage";
import sampleVideo from "../samplePhotos/carton-stack.mp4";
import { SAMPLE_PHOTOS, getSamplePhotoSize } from "../samplePhotos/samplePhotos";

const UTC_OFFSET_MINUTES = 420;
const SHOT_INTERVAL_MS = 95_000;
const VIDEO_FIELDS = { kind: "video", durationMs: 3000 };

async function seedPhoto(context, item, { sample = "carton-front", defect, ...fields }) {
  const { database, mediaStorage, fileSystem } = context;
  const isVideo = fields.kind === "video";
  const bytes = await fileSystem.readAsset(isVideo ? sampleVideo : SAMPLE_PHOTOS[sample]);
  const id = database.createId();
  const originalPath = getOriginalPath({ id, kind: fields.kind ?? "photo" });
  await fileSystem.writeBytes(mediaStorage.getUri(originalPath), bytes);

  const parent = { reportId: item.reportId, itemId: item.id, description: fields.description };
  return insertPhoto(database, {
    id,
    itemId: item.id,
    originalPath,
    byteSize: bytes.length,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    defectId: defect ? insertDefect(database, { ...parent, ...defect }).id : null,
    ...(isVideo ? VIDEO_FIELDS : getSamplePhotoSize(sample)),
    ...fields,
  });
}

async function seedReport(context, { items = [], sampling, result, ...fields }) {
  const { database } = context;
  const report = insertRow(database, "report", {
    ownerId: database.accountId,
    date: "2026-10-14",
    language: "en",
    ...fields,
  });
  let takenAt = Date.parse(`${report.date}T09:12:00+07:00`);
  const seededItems = [];

  for (const { photos = [], measurements = [], ...itemFields } of items) {
    const position = getNextPosition(seededItems.at(-1)?.position);
    const item = insertRow(database, "item", { reportId: report.id, position, ...itemFields });
    for (const { values, ...series } of measurements) insertSeries(database, item, series, values);
    const seededPhotos = [];
    for (const photo of photos) {
      takenAt += SHOT_INTERVAL_MS;
      seededPhotos.push(await seedPhoto(context, item, { takenAt, ...photo }));
    }
    seededItems.push({ ...item, photos: seededPhotos });
  }

  if (sampling) saveSampling(database, report.id, sampling);
  if (result) confirmResult(database, report.id, result);
  return { ...report, items: seededItems };
}

/**
 * Writes `reports` into an account, through the app's repositories. sampleReports.js shows the
 * format; any column of a report, item or photo may be given. Returns the rows, nested alike.
 *
 * @param {object} account `{ database, mediaStorage, fileSystem }`.
 */
export async function insertReports(account, reports) {
  const rows = [];
  for (const report of reports) rows.push(await seedReport(account, report));
  return rows;
}

/** Opens the account `accountId` of `services` and writes `reports` into it. */
export async function seedReports(services, accountId, reports) {
  const account = {
    database: await openDatabase(accountId, services),
    mediaStorage: createMediaStorage({ accountId, ...services }),
    fileSystem: services.fileSystem,
  };
  return insertReports(account, reports);
}
