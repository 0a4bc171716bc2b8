import { CHAIR_REPORT } from "../../dev/seed/sampleReports";
import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { insertRow } from "./applyLocalChange";
import { getReportStatus } from "./findings";
import { listItems } from "./items";
import { listReportSeries } from "./measurements";
import { listReportPhotos } from "./photos";
import {
  countOwnReports,
  createReinspection,
  createReport,
  deleteReport,
  listFieldValues,
  listReports,
} from "./reports";

const HEADER = { title: "Lot A", date: "2027-01-11", language: "en" };

let account;
let database;

beforeEach(async () => {
  account = await createTestAccount();
  database = account.database;
});

test("reports are listed by date, newest first", () => {
  createReport(database, HEADER);
  createReport(database, { ...HEADER, title: "Older", date: "2026-12-01" });
  expect(listReports(database).map((report) => report.title)).toEqual(["Lot A", "Older"]);
});

test("a deleted report frees its slot", () => {
  deleteReport(database, createReport(database, HEADER).id);
  expect(countOwnReports(database)).toBe(0);
});

test("a joined report uses no slot", () => {
  insertRow(database, "report", { ...HEADER, ownerId: "leader" });
  expect(countOwnReports(database)).toBe(0);
});

test("earlier clients are suggested once each, the latest first", () => {
  ["Linden", "Harbor", "Harbor", null].forEach((client, createdAt) =>
    createReport(database, { ...HEADER, client, createdAt }),
  );
  expect(listFieldValues(database, "client")).toEqual(["Harbor", "Linden"]);
});

describe("a re-inspection", () => {
  let source;
  let report;

  beforeEach(async () => {
    [source] = await insertReports(account, [CHAIR_REPORT]);
    report = createReinspection(database, HEADER, source.id);
  });

  test("has the items and shot lists of its source", () => {
    const describeItem = ({ name, requiredDescriptions }) => ({ name, requiredDescriptions });
    expect(listItems(database, report.id).map(describeItem)).toEqual(
      source.items.map(describeItem),
    );
  });

  test("has the specifications without their values", () => {
    const series = listReportSeries(database, report.id).find(
      ({ label }) => label === "Seat height",
    );
    expect(series.specifiedValue).toBe(45);
    expect(series.samples.filter(({ value }) => value !== null)).toEqual([]);
  });

  test("has no photos and no result", () => {
    expect([
      listReportPhotos(database, report.id),
      getReportStatus(database, report.id).result,
    ]).toEqual([[], null]);
  });
});
