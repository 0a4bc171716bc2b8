import { openDatabase } from "../database/openDatabase";
import { recoverExports } from "../export/exportFiles";
import { createMediaStorage } from "../media/createMediaStorage";
import { purgeExpiredRows } from "../media/purgeDeleted";
import { completePendingCaptures } from "../media/saveCapture";

async function removeStaleFiles({ database, mediaStorage, services }) {
  recoverExports({ database, mediaStorage, services });
  await purgeExpiredRows({ database, mediaStorage, fileSystem: services.fileSystem });
}

/** Opens an account's database and files, and finishes the work that a killed process left. */
export async function openAccount(accountId, services) {
  const { fileSystem, imageProcessor } = services;
  const database = await openDatabase(accountId, services);
  const mediaStorage = createMediaStorage({ accountId, fileSystem, imageProcessor });
  await completePendingCaptures({ database, fileSystem, mediaStorage });
  // Not awaited: the first screen does not wait for file removal, and the next start retries it.
  removeStaleFiles({ database, mediaStorage, services }).catch((error) => {
    console.warn("Removing stale files failed", error);
  });
  return { accountId, database, mediaStorage };
}
