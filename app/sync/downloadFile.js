import { downloadMedia, fetchMediaMetadata } from "../api/media";
import { getRow } from "../database/applyLocalChange";
import { updateFileFields, VARIANT_FIELDS } from "../database/fileTransfers";
import {
  deleteReducedDownload,
  insertReducedDownload,
  isReducedDownload,
} from "../database/reducedDownloads";
import { getEditedPath, getOriginalPath } from "../media/createMediaStorage";
import SyncError from "./SyncError";
import { getTransferQuality } from "./uploadFile";

/** Downloads leave this much free, so that the camera and the database can still write. */
const RESERVED_BYTE_COUNT = 100_000_000;

async function downloadVerifiedFile(context, { cloudId, quality, destinationUri }) {
  const { database, fileSystem } = context;
  const { md5, byteSize, isReduced } = await fetchMediaMetadata(context, { cloudId, quality });
  if (fileSystem.getFreeBytes() < byteSize + RESERVED_BYTE_COUNT) {
    throw new SyncError("device_storage_full", `No space for ${byteSize} bytes`);
  }
  const uri = `${fileSystem.cacheDirectoryUri}downloads/${database.createId()}`;
  try {
    await downloadMedia(context, { cloudId, quality, uri });
    if (fileSystem.getMd5(uri) !== md5) {
      throw new SyncError("checksum_mismatch", `The MD5 of download ${cloudId} is not ${md5}`);
    }
    // In this order, a killed process never leaves a reduced file that counts as full-size.
    if (isReduced) insertReducedDownload(database, cloudId);
    await fileSystem.move(uri, destinationUri);
    if (!isReduced) deleteReducedDownload(database, cloudId);
  } finally {
    fileSystem.remove(uri);
  }
}

/** Fetches one variant of a row's file. The only file that it replaces is a reduced download. */
export async function downloadFile(context, { entity, row, variant }) {
  const { database, fileSystem, mediaStorage } = context;
  const { pathField, cloudIdField } = VARIANT_FIELDS[variant];
  const path = variant === "edited" ? getEditedPath(row.editId) : getOriginalPath(row);
  const destinationUri = mediaStorage.getUri(path);
  const cloudId = row[cloudIdField];
  if (!fileSystem.exists(destinationUri) || isReducedDownload(database, cloudId)) {
    const quality = getTransferQuality(database, entity, row);
    await downloadVerifiedFile(context, { cloudId, quality, destinationUri });
    mediaStorage.removeRenditions(variant === "edited" ? row : { ...row, editId: null });
  }

  // During the download the photo may have been edited, purged or removed.
  const currentRow = getRow(database, entity, row.id);
  const isObsolete =
    !currentRow ||
    (currentRow.deletedAt && currentRow.purgedAt) ||
    (variant === "edited" && currentRow.editId !== row.editId);
  if (isObsolete) fileSystem.remove(destinationUri);
  else updateFileFields(database, entity, row.id, { [pathField]: path });
}
