import { listReportPhotos } from "../database/photos";
import { photos as photoTable } from "../database/schema/reportTables";
import { sumBy } from "../utils/sumBy";
import { DEFAULT_EXPORT_OPTIONS, getDocumentQuality, isPhotoInDocument } from "./exportOptions";
import {
  EMAIL_STEPS,
  estimateOverheadBytes,
  findSizeErrorCode,
  MAX_EMAIL_BYTES,
} from "./sizeLimits";

const ESTIMATE_COLUMNS = { kind: photoTable.kind, byteSize: photoTable.byteSize };

const TYPICAL_BYTES = {
  email: EMAIL_STEPS.at(-1).typicalBytes,
  standard: 200e3,
  high: 520e3,
  original: 3e6,
};

function estimatePhotoBytes({ byteSize }, quality) {
  if (!byteSize) return TYPICAL_BYTES[quality];
  return quality === "original" ? byteSize : Math.min(byteSize, TYPICAL_BYTES[quality]);
}

/**
 * Returns `{ byteSize, errorCode }` for each photo quality, from the database alone. `errorCode` is
 * null, or the ExportError code with which an export of that size would be refused.
 */
export function estimateExportSizes(database, reportId, { options, isZip = false }) {
  const rows = listReportPhotos(database, reportId, ESTIMATE_COLUMNS);
  const photos = rows.filter(({ kind }) => kind === "photo");
  const videos = rows.filter(({ kind }) => kind === "video");
  const completeOptions = { ...DEFAULT_EXPORT_OPTIONS, ...options };
  const documentPhotos = photos.filter((photo) => isPhotoInDocument(photo, completeOptions));

  function estimateSize(quality) {
    const documentQuality = getDocumentQuality(quality, isZip);
    const documentBytes =
      estimateOverheadBytes(photos.length) +
      sumBy(documentPhotos, (photo) => estimatePhotoBytes(photo, documentQuality));
    const fileBytes =
      sumBy(photos, (photo) => estimatePhotoBytes(photo, quality)) +
      sumBy(videos, (video) => video.byteSize ?? 0);
    const outputBytes = documentBytes + (isZip ? fileBytes : 0);
    const { format } = completeOptions;
    return {
      byteSize: outputBytes,
      errorCode: findSizeErrorCode({ format, documentBytes, outputBytes }),
    };
  }

  function estimateEmailSize(standardBytes) {
    const { byteSize } = estimateSize("email");
    if (byteSize >= MAX_EMAIL_BYTES) return { byteSize, errorCode: "emailSizeUnreachable" };
    return { byteSize: Math.min(standardBytes, MAX_EMAIL_BYTES), errorCode: null };
  }

  const standard = estimateSize("standard");
  return {
    photoCount: photos.length,
    videoCount: videos.length,
    sizes: {
      email: estimateEmailSize(standard.byteSize),
      standard,
      high: estimateSize("high"),
      original: estimateSize("original"),
    },
  };
}
