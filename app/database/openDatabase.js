import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { createDatabase } from "./createDatabase";
import migrations from "./migrations/migrations";

/** Opens and migrates the database of `accountId`. Each account has a file of its own. */
export async function openDatabase(accountId, { sqlite, createId }) {
  const orm = await sqlite.openDatabase(`account-${accountId}.db`);
  await migrate(orm, migrations);
  return createDatabase({ orm, accountId, createId });
}
