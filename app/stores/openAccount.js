import { openDatabase } from "../database/openDatabase";
import { createMediaStorage } from "../media/createMediaStorage";
import { completePendingCaptures } from "../media/saveCapture";

/** Opens an account's database and files, and finishes the work that a killed process left. */
export async function openAccount(accountId, services) {
  const { fileSystem, imageProcessor } = services;
  const database = await openDatabase(accountId, services);
  const mediaStorage = createMediaStorage({ accountId, fileSystem, imageProcessor });
  await completePendingCaptures({ database, fileSystem, mediaStorage });
  return { accountId, database, mediaStorage };
}
