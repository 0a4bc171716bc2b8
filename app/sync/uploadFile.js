import { uploadMedia } from "../api/media";
import { getAccountSettings } from "../database/accountSettings";
import { getRow } from "../database/applyLocalChange";
import { getScopeId } from "../database/entities";
import { updateFileFields, VARIANT_FIELDS } from "../database/fileTransfers";
import { getSyncScope } from "../database/syncScopes";
import { RENDITIONS } from "../media/createMediaStorage";
import SyncError from "./SyncError";

/** Only a report's photos are reduced. Videos and attachments travel as they are. */
export function getTransferQuality(database, entity, row) {
  const isReducible = entity === "photo" && row.kind === "photo";
  return isReducible ? getAccountSettings(database).cloudQuality : "original";
}

async function uploadReducedCopy(context, request) {
  const { database, fileSystem, imageProcessor } = context;
  const outputUri = `${fileSystem.cacheDirectoryUri}uploads/${database.createId()}.jpg`;
  try {
    await imageProcessor
      .transformImage({ sourceUri: request.uri, outputUri, ...RENDITIONS[request.quality] })
      .catch((cause) => {
        throw new SyncError("file_unreadable", `Cannot reduce ${request.uri}`, { cause });
      });
    return await uploadMedia(context, { ...request, uri: outputUri });
  } finally {
    fileSystem.remove(outputUri);
  }
}

/** Sends one variant of a row's file, and stores its cloud id if the row still refers to it. */
export async function uploadFile(context, { entity, row, variant }) {
  const { database, fileSystem, mediaStorage } = context;
  const { pathField, cloudIdField } = VARIANT_FIELDS[variant];
  const uri = mediaStorage.getUri(row[pathField]);
  if (!fileSystem.exists(uri)) throw new SyncError("file_missing", `No file is at ${uri}`);

  const quality = getTransferQuality(database, entity, row);
  const editId = variant === "edited" ? row.editId : undefined;
  const getEpoch = () => getSyncScope(database, getScopeId(database, entity, row))?.epoch;
  const epoch = getEpoch();
  const sendFile = quality === "original" ? uploadMedia : uploadReducedCopy;
  const cloudId = await sendFile(context, { entityId: row.id, uri, quality, variant, editId });

  // During the upload the photo may have been edited or purged, or the cloud copy deleted.
  const currentRow = getRow(database, entity, row.id);
  const isCurrent = currentRow?.[pathField] === row[pathField] && !currentRow.purgedAt;
  if (isCurrent && getEpoch() === epoch) {
    updateFileFields(database, entity, row.id, { [cloudIdField]: cloudId });
  }
}
