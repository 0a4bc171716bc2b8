import { sql } from "drizzle-orm";

/** Deletes every row, and rewrites the file so that it keeps no trace. Subscribers are not told. */
export function eraseDatabase(database) {
  const tables = database.orm.all(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name != '__drizzle_migrations'`,
  );
  database.runTransaction(() => {
    for (const { name } of tables) database.orm.run(sql`DELETE FROM ${sql.identifier(name)}`);
  });
  database.orm.run(sql`VACUUM`);
}
