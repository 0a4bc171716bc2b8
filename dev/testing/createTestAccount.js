import { openDatabase } from "../../app/database/openDatabase";
import { createMediaStorage } from "../../app/media/createMediaStorage";
import { createTestServices } from "./createTestServices";

/**
 * One account on a fake phone, with an empty, migrated database. The result serves as the context
 * argument of media, export and sync functions.
 */
export async function createTestAccount({
  accountId = "account-1",
  services = createTestServices(),
} = {}) {
  const { fileSystem, imageProcessor, switches } = services;
  return {
    accountId,
    database: await openDatabase(accountId, services),
    mediaStorage: createMediaStorage({ accountId, fileSystem, imageProcessor }),
    services,
    fileSystem,
    imageProcessor,
    switches,
  };
}

/** An empty, migrated database. */
export async function createTestDatabase(accountId) {
  return (await createTestAccount({ accountId })).database;
}
