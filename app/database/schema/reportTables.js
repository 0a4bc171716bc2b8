import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { createFileColumns, createSyncedColumns } from "./syncedColumns";

const IS_DELETED_CONDITION = sql.raw("deleted_at is not null");

export const reports = sqliteTable(
  "reports",
  {
    ...createSyncedColumns(),
    ownerId: text().notNull(),
    title: text().notNull(),
    client: text(),
    po: text(),
    factory: text(),
    /** Calendar date as YYYY-MM-DD. */
    date: text().notNull(),
    language: text({ enum: ["en", "vi"] }).notNull(),
    /** Id of the suggestion set that Capture offers. */
    industry: text().notNull().default("general"),
    inspectionType: text({
      enum: ["preProduction", "duringProduction", "preShipment", "loading", "reinspection"],
    }),
    product: text(),
    inspector: text(),
    orderedQuantity: integer(),
    packedQuantity: integer(),
    cartonCount: integer(),
    openedCartons: text(),
    /** `{ lotSize, level, aql: { critical, major, minor } }`. The plan and verdict are derived. */
    sampling: text({ mode: "json" }),
    /** The inspector's confirmation: `{ result, confirmedAt, findingsKey }`. */
    confirmation: text({ mode: "json" }),
    remarks: text(),
    /** `{ name, strokes, signedAt, findingsKey }`. */
    inspectorSignature: text({ mode: "json" }),
    factorySignature: text({ mode: "json" }),
    searchText: text().notNull().default(""),
  },
  (table) => [index("reports_by_date").on(table.deletedAt, table.date, table.createdAt)],
);

export const items = sqliteTable(
  "items",
  {
    ...createSyncedColumns(),
    reportId: text().notNull(),
    name: text().notNull(),
    position: integer().notNull(),
    requiredDescriptions: text({ mode: "json" }).notNull().default([]),
    searchText: text().notNull().default(""),
  },
  (table) => [
    index("items_by_report").on(table.reportId, table.position),
    index("items_deleted").on(table.purgedAt, table.deletedAt).where(IS_DELETED_CONDITION),
  ],
);

/** Selects the photos whose original or edited copy is on only one of phone and server. */
export const PENDING_TRANSFER_CONDITION = sql.raw(
  "((cloud_id is null) <> (original_path is null) or (edited_cloud_id is null) <> (edited_path is null))",
);

export const photos = sqliteTable(
  "photos",
  {
    ...createSyncedColumns(),
    ...createFileColumns(),
    reportId: text().notNull(),
    itemId: text().notNull(),
    authorId: text().notNull(),
    kind: text({ enum: ["photo", "video"] }).notNull(),
    /** File name without its extension. */
    name: text().notNull(),
    isNameTyped: integer({ mode: "boolean" }).notNull().default(false),
    description: text().notNull(),
    sequenceNumber: integer().notNull(),
    position: integer().notNull(),
    takenAt: integer(),
    /** Minutes east of UTC at `takenAt`: 420 in Vietnam. */
    utcOffsetMinutes: integer(),
    latitude: real(),
    longitude: real(),
    durationMs: integer(),
    defectId: text(),
    ocrText: text(),
    /** `[{ type, data }]`. */
    barcodes: text({ mode: "json" }),
    editId: text(),
    editedWidth: integer(),
    editedHeight: integer(),
    editedCloudId: text(),
    /** Path of the file for the current `editId`; null while this phone lacks that file. */
    editedPath: text(),
    nameKey: text().notNull().default(""),
    descriptionKey: text().notNull().default(""),
    searchText: text().notNull().default(""),
  },
  (table) => [
    index("photos_by_report").on(table.reportId, table.deletedAt, table.kind),
    index("photos_by_name").on(table.reportId, table.nameKey),
    index("photos_by_item").on(table.itemId, table.deletedAt, table.position),
    index("photos_by_sequence").on(table.itemId, table.descriptionKey, table.sequenceNumber),
    index("photos_deleted").on(table.purgedAt, table.deletedAt).where(IS_DELETED_CONDITION),
    index("photos_by_defect").on(table.defectId),
    index("photos_pending_transfer").on(table.reportId).where(PENDING_TRANSFER_CONDITION),
  ],
);

/** One row per sample. Rows with the same `seriesId` share a label and a specification. */
export const measurements = sqliteTable(
  "measurements",
  {
    ...createSyncedColumns(),
    reportId: text().notNull(),
    itemId: text().notNull(),
    seriesId: text().notNull(),
    position: integer().notNull(),
    label: text().notNull(),
    unit: text().notNull().default(""),
    value: real(),
    specifiedValue: real(),
    /** Tolerances are non-negative distances from `specifiedValue`. */
    lowerTolerance: real(),
    upperTolerance: real(),
  },
  (table) => [
    index("measurements_by_report").on(table.reportId),
    index("measurements_by_item").on(table.itemId, table.position),
  ],
);

export const defects = sqliteTable(
  "defects",
  {
    ...createSyncedColumns(),
    reportId: text().notNull(),
    /** Null for a tally that has no item yet. */
    itemId: text(),
    description: text().notNull().default(""),
    defectClass: text({ enum: ["critical", "major", "minor"] }).notNull(),
    quantity: integer().notNull().default(1),
    countsTowardAql: integer({ mode: "boolean" }).notNull().default(true),
    /** True for a record that the AQL stepper added and nobody has described or photographed. */
    isTally: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [
    index("defects_by_report").on(table.reportId, table.deletedAt),
    index("defects_by_item").on(table.itemId),
  ],
);
