import { listReportPhotos } from "../database/photos";
import { photos as photoTable } from "../database/schema/reportTables";
import { sumBy } from "../utils/sumBy";
import { DEFAULT_EXPORT_OPTIONS, getDocumentQuality, isPhotoInDocument } from "./exportOptions";
import {
  EMAIL_STEPS,
  estimateOverheadBytes,
  MAX_ARCHIVE_BYTES,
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

/** Returns `{ byteSize, isPossible }` for each photo quality, from the database alone. */
export function estimateExportSizes(database, reportId, { options, isZip = false }) {
  const rows = listReportPhotos(database, reportId, ESTIMATE_COLUMNS);
  const photos = rows.filter(({ kind }) => kind === "photo");
  const videos = rows.filter(({ kind }) => kind === "video");
  const completeOptions = { ...DEFAULT_EXPORT_OPTIONS, ...options };
  const documentPhotos = photos.filter((photo) => isPhotoInDocument(photo, completeOptions));

  function estimateBytes(quality) {
    const documentQuality = getDocumentQuality(quality, isZip);
    const documentBytes =
      estimateOverheadBytes(photos.length) +
      sumBy(documentPhotos, (photo) => estimatePhotoBytes(photo, documentQuality));
    if (!isZip) return documentBytes;
    return (
      documentBytes +
      sumBy(photos, (photo) => estimatePhotoBytes(photo, quality)) +
      sumBy(videos, (video) => video.byteSize ?? 0)
    );
  }

  function estimateSize(quality) {
    const byteSize = estimateBytes(quality);
    return { byteSize, isPossible: byteSize <= MAX_ARCHIVE_BYTES };
  }

  function estimateEmailSize() {
    const smallestBytes = estimateBytes("email");
    if (smallestBytes >= MAX_EMAIL_BYTES) return { byteSize: smallestBytes, isPossible: false };
    return { byteSize: Math.min(estimateBytes("standard"), MAX_EMAIL_BYTES), isPossible: true };
  }

  return {
    photoCount: photos.length,
    videoCount: videos.length,
    sizes: {
      email: estimateEmailSize(),
      standard: estimateSize("standard"),
      high: estimateSize("high"),
      original: estimateSize("original"),
    },
  };
}
