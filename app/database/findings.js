import { and, desc, eq, isNull, ne, or } from "drizzle-orm";
import { DEFECT_CLASSES } from "../domain/aql";
import { SIGNATURE_FIELDS, evaluateReport, getValidSignatures } from "../domain/reportResult";
import { getRow, updateRow } from "./applyLocalChange";
import { addTallies, getDefectCounts } from "./defects";
import { listItems } from "./items";
import { listReportSeries } from "./measurements";
import { defects, items, measurements, photos, reports } from "./schema/reportTables";
import { syncScopes } from "./schema/syncTables";

/** The tables that `getReportFindings` reads. */
export const FINDINGS_TABLES = [reports, items, photos, defects, measurements];

/** Returns the findings that depend only on the report's row and its defects. */
export function getReportStatus(database, reportId) {
  const report = getRow(database, "report", reportId);
  const defectCounts = getDefectCounts(database, reportId);
  const evaluation = evaluateReport(report, defectCounts);
  return {
    ...defectCounts,
    ...evaluation,
    remarks: report.remarks,
    signatures: getValidSignatures(report, evaluation.signatureKey),
  };
}

function listOutOfToleranceSamples(database, reportId) {
  const seriesList = listReportSeries(database, reportId);
  return listItems(database, reportId).flatMap((item) =>
    seriesList
      .filter((series) => series.itemId === item.id)
      .flatMap((series) =>
        series.samples.map((sample) => ({ itemName: item.name, series, sample })),
      )
      .filter(({ sample }) => sample.isWithinTolerance === false),
  );
}

/** Returns the counts, sampling plan, result, valid signatures and out-of-tolerance values. */
export function getReportFindings(database, reportId) {
  return {
    ...getReportStatus(database, reportId),
    outOfTolerance: listOutOfToleranceSamples(database, reportId),
  };
}

/** Returns the reports that this account can save a plan to, newest first. */
export function listWritableReports(database) {
  const { id, title, client, date, sampling } = reports;
  const isWritable = or(isNull(syncScopes.role), ne(syncScopes.role, "formerMember"));
  return database.orm
    .select({ id, title, client, date, sampling })
    .from(reports)
    .leftJoin(syncScopes, eq(syncScopes.id, reports.id))
    .where(and(isNull(reports.deletedAt), isWritable))
    .orderBy(desc(reports.date), desc(reports.createdAt))
    .all();
}

export function saveSampling(database, reportId, sampling) {
  updateRow(database, "report", reportId, { sampling });
}

/**
 * Saves the calculator's plan to a report. Only the part of `counts` that exceeds the report's own
 * defects is added, as tallies, so that saving twice counts nothing twice.
 */
export function saveCalculation(database, reportId, { sampling, counts }) {
  database.runTransaction(() => {
    const recordedCounts = getReportStatus(database, reportId).counts;
    saveSampling(database, reportId, sampling);
    for (const defectClass of DEFECT_CLASSES) {
      const missingCount = Math.max(0, counts[defectClass] - recordedCounts[defectClass]);
      addTallies(database, reportId, defectClass, missingCount);
    }
  });
}

/** Stores the inspector's decision for the current findings. "pending" withdraws it. */
export function confirmResult(database, reportId, result) {
  const { findingsKey } = getReportStatus(database, reportId);
  const confirmation =
    result === "pending" ? null : { result, confirmedAt: Date.now(), findingsKey };
  updateRow(database, "report", reportId, { confirmation });
}

export function saveRemarks(database, reportId, remarks) {
  updateRow(database, "report", reportId, { remarks: remarks.normalize("NFC").trim() || null });
}

/** Stores the signature of `signer`, "inspector" or "factory", for the current findings and result. */
export function saveSignature(database, reportId, signer, { name, strokes }) {
  const { signatureKey } = getReportStatus(database, reportId);
  updateRow(database, "report", reportId, {
    [SIGNATURE_FIELDS[signer]]: { name, strokes, signedAt: Date.now(), findingsKey: signatureKey },
  });
}

export function clearSignatures(database, reportId, signers = Object.keys(SIGNATURE_FIELDS)) {
  const fields = Object.fromEntries(signers.map((signer) => [SIGNATURE_FIELDS[signer], null]));
  updateRow(database, "report", reportId, fields);
}
