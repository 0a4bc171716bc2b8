import { insertExportJob, updateExportJob } from "../database/exportJobs";
import { getTranslator } from "../i18n";
import { sumBy } from "../utils/sumBy";
import { createProgressTracker } from "./createProgressTracker";
import { ExportError } from "./ExportError";
import {
  deleteExport,
  formatExportName,
  getExportPath,
  getTemporaryDirectoryUri,
} from "./exportFiles";
import { DEFAULT_EXPORT_OPTIONS } from "./exportOptions";
import { getMediaBytes, prepareMedia } from "./images/prepareMedia";
import { createReportDocument } from "./model/createReportDocument";
import { readReportData } from "./model/readReportData";
import {
  estimateOverheadBytes,
  findSizeErrorCode,
  isDiskFull,
  MAX_EMAIL_BYTES,
} from "./sizeLimits";

// The writers' libraries are megabytes of code, so each is evaluated when it is first used.
const WRITER_LOADERS = {
  docx: () => require("./word/writeWordDocument").writeWordDocument,
  xlsx: () => require("./excel/writeExcelDocument").writeExcelDocument,
  pdf: () => require("./pdf/writePdfDocument").writePdfDocument,
  zip: () => require("./writeReportZip").writeReportZip,
};

/** Refuses, before anything is written, a file that is too large for its format or the disk. */
function checkCapacity(fileSystem, mediaEntries, { format, isZip }) {
  const overheadBytes = estimateOverheadBytes(mediaEntries.length);
  const outputBytes = getMediaBytes(mediaEntries) + overheadBytes;
  const documentBytes = sumBy(mediaEntries, ({ image }) => image?.byteSize ?? 0) + overheadBytes;
  const errorCode = findSizeErrorCode({ format, documentBytes, outputBytes });
  if (errorCode) {
    const sizes = `documentBytes ${documentBytes}, outputBytes ${outputBytes}`;
    throw new ExportError(errorCode, `The export is too large for format ${format}: ${sizes}`);
  }
  const requiredBytes = outputBytes + (isZip ? documentBytes : 0);
  if (requiredBytes > fileSystem.getFreeBytes()) {
    throw new ExportError("diskFull", `The export needs ${requiredBytes} free bytes`);
  }
}

function classifyError(error, fileSystem) {
  if (error instanceof ExportError || !isDiskFull(fileSystem)) return error;
  return new ExportError("diskFull", "A write failed on a full disk", { cause: error });
}

/** Writes the file of `job`, and resolves to `{ byteSize, skippedNames, unsupportedCharacters }`. */
async function buildFile(context, { job, data, baseName, t, progress }) {
  const { options, isZip } = job;
  const { fileSystem } = context.services;
  const outputUri = context.mediaStorage.getUri(getExportPath(job));
  const temporaryDirectoryUri = getTemporaryDirectoryUri(fileSystem, job);

  const { entries, skippedNames, logo } = await prepareMedia(context, {
    photos: data.photos,
    logoAttachment: data.logoAttachment,
    options,
    isZip,
    temporaryDirectoryUri,
    progress,
  });
  checkCapacity(fileSystem, entries, job);

  const documentUri = isZip ? `${temporaryDirectoryUri}document.${job.format}` : outputUri;
  await progress.startStage("writing", entries.filter(({ image }) => image).length);
  const reportDocument = createReportDocument({ ...data, mediaEntries: entries, logo, options, t });
  const writeDocument = WRITER_LOADERS[job.format]();
  const output = { fileSystem, outputUri: documentUri, options, progress };
  const { unsupportedCharacters = [] } = (await writeDocument(reportDocument, output)) ?? {};

  if (isZip) {
    const writeZip = WRITER_LOADERS.zip();
    const contents = {
      items: data.items,
      mediaEntries: entries,
      documentFile: { name: `${baseName}.${job.format}`, uri: documentUri },
      directoryName: t("document.photos"),
    };
    await writeZip(contents, { fileSystem, outputUri, progress });
  }
  await progress.yieldControl();
  fileSystem.remove(temporaryDirectoryUri);

  const byteSize = fileSystem.getSize(outputUri);
  if (options.quality === "email" && byteSize >= MAX_EMAIL_BYTES) {
    throw new ExportError("emailSizeUnreachable", `${byteSize} bytes exceed ${MAX_EMAIL_BYTES}`);
  }
  return { byteSize, skippedNames, unsupportedCharacters };
}

/**
 * Exports a report in its own language. Resolves to `{ job, skippedNames, unsupportedCharacters }`,
 * whose last two list the photos and the characters that the file lacks. After a rejection, which
 * is an ExportError for every expected cause, no file and no job remain.
 *
 * @param {{ database: object, mediaStorage: object, services: object }} context
 * @param {object} request
 * @param {Partial<typeof DEFAULT_EXPORT_OPTIONS>} [request.options]
 * @param {AbortSignal} [request.signal]
 * @param {(progress: { stage: "preparing" | "writing" | "zipping", completedCount: number,
 *   totalCount: number }) => void} [request.onProgress]
 */
export async function runExport(context, { reportId, options, isZip = false, signal, onProgress }) {
  const { database } = context;
  const completeOptions = { ...DEFAULT_EXPORT_OPTIONS, ...options };
  const data = readReportData(database, reportId);
  const t = getTranslator(data.report.language);
  const baseName = formatExportName(data.report, { isDraft: data.isDraft, t });
  const job = insertExportJob(database, {
    reportId,
    format: completeOptions.format,
    isZip,
    options: completeOptions,
    fileName: `${baseName}.${isZip ? "zip" : completeOptions.format}`,
  });

  try {
    const progress = createProgressTracker({ signal, onProgress });
    const { byteSize, ...omissions } = await buildFile(context, {
      job,
      data,
      baseName,
      t,
      progress,
    });
    const fields = { state: "done", filePath: getExportPath(job), byteSize };
    return { job: updateExportJob(database, job.id, fields), ...omissions };
  } catch (error) {
    // Classified first, because the cleanup frees the space that the partial file took.
    const classifiedError = classifyError(error, context.services.fileSystem);
    deleteExport(context, job);
    throw classifiedError;
  }
}
