import { and, desc, eq, isNotNull, isNull, ne, or } from "drizzle-orm";
import { exportJobs } from "./schema/exportTables";
import { reports } from "./schema/reportTables";

export function getExportJob(database, id) {
  return database.orm.select().from(exportJobs).where(eq(exportJobs.id, id)).get();
}

/** Returns the finished exports of a report, newest first. */
export function listExportJobs(database, reportId) {
  return database.orm
    .select()
    .from(exportJobs)
    .where(and(eq(exportJobs.reportId, reportId), eq(exportJobs.state, "done")))
    .orderBy(desc(exportJobs.createdAt))
    .all();
}

/** Returns `{ id }` of each job that never finished or whose report was purged. */
export function listStaleExportJobs(database) {
  return database.orm
    .select({ id: exportJobs.id })
    .from(exportJobs)
    .leftJoin(reports, eq(reports.id, exportJobs.reportId))
    .where(
      or(
        ne(exportJobs.state, "done"),
        isNull(reports.id),
        and(isNotNull(reports.deletedAt), isNotNull(reports.purgedAt)),
      ),
    )
    .all();
}

export function insertExportJob(database, fields) {
  const id = database.createId();
  database.orm
    .insert(exportJobs)
    .values({ id, state: "building", createdAt: Date.now(), ...fields })
    .run();
  database.markChanged(exportJobs);
  return getExportJob(database, id);
}

export function updateExportJob(database, id, fields) {
  database.orm.update(exportJobs).set(fields).where(eq(exportJobs.id, id)).run();
  database.markChanged(exportJobs);
  return getExportJob(database, id);
}

export function deleteExportJob(database, id) {
  database.orm.delete(exportJobs).where(eq(exportJobs.id, id)).run();
  database.markChanged(exportJobs);
}
