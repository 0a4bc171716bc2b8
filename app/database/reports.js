import { and, count, desc, eq, isNotNull, isNull, max } from "drizzle-orm";
import { deleteRow, getRow, insertRow, restoreRow, updateRow } from "./applyLocalChange";
import { copyItem, createItem, listItems } from "./items";
import { reports } from "./schema/reportTables";

const isLiveReport = isNull(reports.deletedAt);

/** Returns the report `reportId`, deleted or not, or undefined. */
export function getReport(database, reportId) {
  return getRow(database, "report", reportId);
}

/** Returns the headline fields of the non-deleted reports, newest first. */
export function listReports(database) {
  const { id, title, client, po, date, searchText } = reports;
  return database.orm
    .select({ id, title, client, po, date, searchText })
    .from(reports)
    .where(isLiveReport)
    .orderBy(desc(reports.date), desc(reports.createdAt))
    .all();
}

/** Counts the reports that use a slot of the free plan. A joined report does not. */
export function countOwnReports(database) {
  return database.orm
    .select({ reportCount: count() })
    .from(reports)
    .where(and(isLiveReport, eq(reports.ownerId, database.accountId)))
    .get().reportCount;
}

/** Returns the distinct earlier values of a text `field`, the most recently used first. */
export function listFieldValues(database, field) {
  return database.orm
    .select({ value: reports[field] })
    .from(reports)
    .where(and(isLiveReport, isNotNull(reports[field])))
    .groupBy(reports[field])
    .orderBy(desc(max(reports.createdAt)))
    .all()
    .map((row) => row.value);
}

/** Creates a report with `templateItems`, each `{ name, requiredDescriptions }`. */
export function createReport(database, fields, templateItems = []) {
  return database.runTransaction(() => {
    const report = insertRow(database, "report", { ...fields, ownerId: database.accountId });
    for (const item of templateItems) createItem(database, report.id, item);
    return report;
  });
}

/** Creates a report with the items, shot lists and specifications of `sourceReportId`. */
export function createReinspection(database, fields, sourceReportId) {
  return database.runTransaction(() => {
    const report = createReport(database, fields);
    for (const item of listItems(database, sourceReportId)) {
      copyItem(database, item, { reportId: report.id });
    }
    return report;
  });
}

export function updateReport(database, reportId, fields) {
  return updateRow(database, "report", reportId, fields);
}

export function deleteReport(database, reportId) {
  deleteRow(database, "report", reportId);
}

export function restoreReport(database, reportId) {
  restoreRow(database, "report", reportId);
}
