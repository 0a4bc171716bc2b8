import { and, asc, eq, isNull } from "drizzle-orm";
import { getSpecification, groupIntoSeries } from "../domain/measurements";
import { getNextPosition } from "../domain/ordering";
import { deleteRow, insertRow, restoreRow, updateRow } from "./applyLocalChange";
import { measurements } from "./schema/reportTables";

function listRows(database, condition) {
  return database.orm
    .select()
    .from(measurements)
    .where(and(condition, isNull(measurements.deletedAt)))
    .orderBy(asc(measurements.position), asc(measurements.id))
    .all();
}

function listSeriesRows(database, { itemId, seriesId }) {
  return listRows(
    database,
    and(eq(measurements.itemId, itemId), eq(measurements.seriesId, seriesId)),
  );
}

export function listItemSeries(database, itemId) {
  return groupIntoSeries(listRows(database, eq(measurements.itemId, itemId)));
}

export function listReportSeries(database, reportId) {
  return groupIntoSeries(listRows(database, eq(measurements.reportId, reportId)));
}

/**
 * Appends a series to `item` with one sample per element of `values`, and returns its rows. Its
 * samples take consecutive positions, so they stay together when one is added or deleted.
 */
export function insertSeries(database, item, specification, values = [null]) {
  return database.runTransaction(() => {
    const lastRow = listRows(database, eq(measurements.itemId, item.id)).at(-1);
    const firstPosition = getNextPosition(lastRow?.position);
    const seriesId = database.createId();
    return values.map((value, index) =>
      insertRow(database, "measurement", {
        ...getSpecification(specification),
        reportId: item.reportId,
        itemId: item.id,
        seriesId,
        position: firstPosition + index,
        value,
      }),
    );
  });
}

export function updateSeries(database, series, specification) {
  database.runTransaction(() => {
    for (const { id } of listSeriesRows(database, series)) {
      updateRow(database, "measurement", id, getSpecification(specification));
    }
  });
}

export function addSample(database, series, value) {
  const { reportId, itemId, seriesId, position } = listSeriesRows(database, series).at(-1);
  return insertRow(database, "measurement", {
    ...getSpecification(series),
    reportId,
    itemId,
    seriesId,
    position: position + 1,
    value,
  });
}

export function setSampleValue(database, sampleId, value) {
  return updateRow(database, "measurement", sampleId, { value });
}

export function deleteSamples(database, sampleIds) {
  database.runTransaction(() => {
    for (const sampleId of sampleIds) deleteRow(database, "measurement", sampleId);
  });
}

export function restoreSamples(database, sampleIds) {
  database.runTransaction(() => {
    for (const sampleId of sampleIds) restoreRow(database, "measurement", sampleId);
  });
}

/** Gives `targetItem` the series of another item, each with as many samples and no values. */
export function copySpecifications(database, sourceItemId, targetItem) {
  database.runTransaction(() => {
    for (const series of listItemSeries(database, sourceItemId)) {
      const emptyValues = series.samples.map(() => null);
      insertSeries(database, targetItem, series, emptyValues);
    }
  });
}
