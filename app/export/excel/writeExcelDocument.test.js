import { createExportFixture } from "../../../dev/testing/export/createExportFixture";
import { createTypicalInspection } from "../../../dev/testing/export/sampleInspections";
import { readExcelFile } from "../../../e2e/support/exportedFiles";
import { EXCEL_LAYOUTS } from "../exportOptions";

async function exportWorkbook(fixture, excelLayout, options) {
  const { bytes } = await fixture.exportReport({ format: "xlsx", excelLayout, ...options });
  return (await readExcelFile(bytes)).workbook;
}

const getSheetNames = (workbook) => workbook.worksheets.map(({ name }) => name);
const getRowValues = (sheet, rowNumber) => sheet.getRow(rowNumber).values.slice(1);

describe("a typical inspection", () => {
  const workbooks = {};
  beforeAll(async () => {
    const fixture = await createTypicalInspection();
    for (const layout of EXCEL_LAYOUTS) {
      workbooks[layout] = await exportWorkbook(fixture, layout, { stampGps: true });
    }
  });

  test.each([
    ["photoGrid", ["Summary", "1. Carton", "2. Workmanship", "Measurements"]],
    ["itemTable", ["Summary", "Photos", "Measurements"]],
    ["defectSummary", ["Summary", "Major defects", "Minor defects"]],
  ])("has the sheets of the %s layout", (layout, expectedNames) => {
    expect(getSheetNames(workbooks[layout])).toEqual(expectedNames);
  });

  test.each(EXCEL_LAYOUTS)("freezes each header and prints one page wide in %s", (layout) => {
    for (const { views, pageSetup } of workbooks[layout].worksheets) {
      expect(views[0].state).toBe("frozen");
      expect(pageSetup).toMatchObject({ fitToPage: true, fitToWidth: 1, fitToHeight: 0 });
    }
  });

  test("stores a photo's stamps as dates and numbers", () => {
    expect(getRowValues(workbooks.itemTable.getWorksheet("Photos"), 2).slice(-4)).toEqual([
      new Date("2027-01-11T00:00:00Z"),
      new Date("1899-12-30T09:14:00Z"),
      10.98041,
      106.6519,
    ]);
  });

  test("stores each measured value as a number", () => {
    expect(getRowValues(workbooks.itemTable.getWorksheet("Measurements"), 4)).toEqual([
      ...["Carton", "Gross weight", 1, "kg"],
      ...[12.5, 0.5, 0.5, 13.3, 0.8, "Out (+0.8)"],
    ]);
  });

  test("shows the logo, both signatures and only the photos of defects in the Defect summary", () => {
    const { worksheets } = workbooks.defectSummary;

    expect(worksheets.map((sheet) => sheet.getImages().length)).toEqual([3, 2, 1]);
  });
});

test("gives long item names with forbidden characters valid, distinct sheet names", async () => {
  const fixture = await createExportFixture();
  const prefix = "Table/desk: [oak] it's ".repeat(4).slice(0, 79);
  fixture.addItem(`${prefix}A`);
  fixture.addItem(`${prefix}B`);

  expect(getSheetNames(await exportWorkbook(fixture, "photoGrid"))).toEqual([
    "Summary",
    "1. Table-desk- -oak- it’s…",
    "2. Table-desk- -oak- it’s…",
  ]);
});

test("keeps an ampersand from acting as a code in the page footer", async () => {
  const workbook = await exportWorkbook(await createExportFixture({ title: "R&D" }), "photoGrid");

  expect(workbook.worksheets[0].headerFooter.oddFooter).toContain("R&&D");
});
