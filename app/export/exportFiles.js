import { deleteExportJob, listStaleExportJobs } from "../database/exportJobs";
import { sanitizeFileName, truncateToBytes } from "../domain/fileNames";

const MIME_TYPES = {
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  pdf: "application/pdf",
  zip: "application/zip",
};

// With these limits a long title never pushes the PO or the date out of the name.
const MAX_TITLE_BYTES = 110;
const MAX_PO_BYTES = 40;

/** Returns the file name without its extension: "Oak chair_PO 4512_2027-01-11". */
export function formatExportName({ title, po, date }, { isDraft, t }) {
  const parts = [
    isDraft && t("document.draft"),
    truncateToBytes(title, MAX_TITLE_BYTES),
    po && truncateToBytes(formatPo(po), MAX_PO_BYTES),
    date,
  ];
  return sanitizeFileName(parts.filter(Boolean).join("_"));
}

/** Returns `po` with the prefix "PO", unless the user typed it. */
export function formatPo(po) {
  return /^p\.?\/?o(?![a-z])/i.test(po) ? po : `PO ${po}`;
}

/** Returns the account-relative path of a job's file. A directory per job lets names repeat. */
export function getExportPath(job) {
  return `exports/${job.id}/${encodeURIComponent(job.fileName)}`;
}

/** Returns the directory for files that exist only while `job` is building. */
export function getTemporaryDirectoryUri(fileSystem, job) {
  return `${fileSystem.cacheDirectoryUri}exports/${job.id}/`;
}

/** Returns `{ uri, mimeType }` of a finished job, for sharing. */
export function getExportFile(mediaStorage, job) {
  return {
    uri: mediaStorage.getUri(job.filePath),
    mimeType: MIME_TYPES[job.isZip ? "zip" : job.format],
  };
}

/** Removes a job's files, then its row, so that an interruption leaves no untracked file. */
export function deleteExport({ database, mediaStorage, services: { fileSystem } }, job) {
  fileSystem.remove(getTemporaryDirectoryUri(fileSystem, job));
  fileSystem.remove(mediaStorage.getUri(`exports/${job.id}/`));
  deleteExportJob(database, job.id);
}

/** Removes what a killed export left, and the exports of purged reports. Call at start-up. */
export function recoverExports(context) {
  for (const job of listStaleExportJobs(context.database)) deleteExport(context, job);
}
