import ExcelJS from "exceljs/dist/exceljs.bare.min.js";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { readSamplePhoto } from "../../../dev/testing/nodeFiles";
import { loadInExpoRuntime } from "../../../dev/testing/export/loadInExpoRuntime";
import { countHeaderRows, findLongestSheet, listEntryColumns } from "../../domain/descriptionTable";
import { readWorkbook } from "./readWorkbook";

const ENTRIES = ["Front view", "Side view", "Trầy xước"];
const ENTRY_ROWS = ENTRIES.map((entry) => [entry]);
const NUMBERED_ROWS = ENTRIES.map((entry, index) => [index + 1, entry]);
const COMPOUND_FILE_HEADER = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];

async function createWorkbook(rows, customizeSheet = () => {}) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet("List");
  rows.forEach((row) => sheet.addRow(row));
  customizeSheet(sheet, workbook);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

async function readSheets(bytes) {
  const { fileSystem } = createTestServices();
  const uri = `${fileSystem.cacheDirectoryUri}picked.xlsx`;
  await fileSystem.writeBytes(uri, bytes);
  return readWorkbook(fileSystem, uri);
}

async function readColumns(bytes) {
  const { rows } = findLongestSheet(await readSheets(bytes));
  return listEntryColumns(rows, countHeaderRows(rows));
}

async function readEntries(rows, customizeSheet) {
  return (await readColumns(await createWorkbook(rows, customizeSheet)))[0].entries;
}

test.each([
  ["no header", ENTRY_ROWS],
  ["a header", [["Description"], ...ENTRY_ROWS]],
  ["a title above the header", [["Shots for Northfield"], ["Mô tả"], ...ENTRY_ROWS]],
  ["a title and an empty row", [["Shots for Northfield"], [], ...ENTRY_ROWS]],
  ["a numbering column", [["STT", "Cần chụp"], ...NUMBERED_ROWS]],
  ["a numbering column and no header", NUMBERED_ROWS],
  ["a title over a numbered table", [["Northfield"], ["Spring order"], ...NUMBERED_ROWS]],
  ["empty rows between entries", [[ENTRIES[0]], [], [ENTRIES[1]], [], [ENTRIES[2]]]],
  ["empty leading columns", ENTRIES.map((entry) => [null, null, entry])],
  [
    "a category column",
    [["Group", "Description"], ...ENTRIES.map((entry) => [`${entry} group`, entry])],
  ],
  [
    "stray spaces and decomposed accents",
    ENTRIES.map((entry) => [` ${entry.normalize("NFD").replace(" ", "\u00a0 ")}\n`]),
  ],
  [
    "rich text",
    ENTRIES.map((entry) => [
      { richText: [{ text: entry.slice(0, 2), font: { bold: true } }, { text: entry.slice(2) }] },
    ]),
  ],
  ["formulas", ENTRIES.map((result) => [{ formula: "B1", result }])],
  ["an error cell", [...ENTRY_ROWS, [{ error: "#N/A" }]]],
  ["hyperlinks", ENTRIES.map((text) => [{ text, hyperlink: "https://example.com" }])],
])("a sheet with %s gives its entries", async (_, rows) => {
  expect(await readEntries(rows)).toEqual(ENTRIES);
});

test("an entry that starts with a header's word is kept", async () => {
  const entries = ["Front view", "Name plate", "Seal"];
  expect(await readEntries(entries.map((entry) => [entry]))).toEqual(entries);
});

test("a workbook is read with only Expo's globals", async () => {
  const runtime = loadInExpoRuntime("app/export/workbookImport/parseWorkbook");
  const bytes = new runtime.Uint8Array(await createWorkbook(ENTRY_ROWS));
  const [sheet] = await runtime.parseWorkbook(bytes);
  expect(sheet.rows.map((row) => row.cells[0].text)).toEqual(ENTRIES);
});

test("a bold first row is a header whatever it says", async () => {
  const makeBold = (sheet) => Object.assign(sheet.getCell("A1"), { font: { bold: true } });
  expect(await readEntries([["To shoot"], ...ENTRY_ROWS], makeBold)).toEqual(ENTRIES);
});

test("a cell merged over several rows is read once", async () => {
  const rows = [[ENTRIES[0]], [ENTRIES[1]], [], [ENTRIES[2]]];
  expect(await readEntries(rows, (sheet) => sheet.mergeCells("A2:A3"))).toEqual(ENTRIES);
});

test("a heading merged across a table is not an entry", async () => {
  const rows = [
    ["Description", "Note"],
    [ENTRIES[0], "Close up"],
    ["Defects on arrival"],
    [ENTRIES[1]],
    [ENTRIES[2]],
  ];
  expect(await readEntries(rows, (sheet) => sheet.mergeCells("A3:B3"))).toEqual(ENTRIES);
});

test("numbers read as the sheet shows them", async () => {
  const padCell = (sheet) => Object.assign(sheet.getCell("A2"), { numFmt: "000000" });
  expect(await readEntries([["Label"], [4512], [0.1 + 0.2]], padCell)).toEqual([
    "Label",
    "004512",
    "0.3",
  ]);
});

test("images, comments and tables are ignored", async () => {
  const addExtras = (sheet, workbook) => {
    sheet.addTable({
      name: "Shots",
      ref: "A1",
      columns: [{ name: "Description" }],
      rows: ENTRY_ROWS,
    });
    sheet.getCell("A2").note = "Ask the client";
    sheet.addImage(
      workbook.addImage({ buffer: readSamplePhoto("mug-front"), extension: "jpeg" }),
      "C1:D4",
    );
  };
  expect(await readEntries([], addExtras)).toEqual(ENTRIES);
});

test("XML with a namespace prefix is read", async () => {
  const parts = unzipSync(await createWorkbook(ENTRY_ROWS));
  for (const name of ["xl/workbook.xml", "xl/sharedStrings.xml", "xl/worksheets/sheet1.xml"]) {
    parts[name] = strToU8(strFromU8(parts[name]).replace(/<(\/?)(?=\w)/g, "<$1x:"));
  }
  expect((await readColumns(zipSync(parts)))[0].entries).toEqual(ENTRIES);
});

test("each text column is offered under its header", async () => {
  const columns = await readColumns(
    await createWorkbook([
      ["No.", "English", "Tiếng Việt"],
      [1, "Dent", "Cấn móp"],
    ]),
  );
  expect(columns.map(({ header }) => header)).toEqual(["English", "Tiếng Việt"]);
});

test("a cell over the description limit is counted and left out", async () => {
  const [column] = await readColumns(await createWorkbook([...ENTRY_ROWS, ["x".repeat(81)]]));
  expect(column).toMatchObject({ entries: ENTRIES, tooLongCount: 1 });
});

test("a short cover sheet is passed over", async () => {
  const addList = (_, workbook) => workbook.addWorksheet("Shots").addRows(ENTRY_ROWS);
  expect(await readEntries([["Exported on Monday"]], addList)).toEqual(ENTRIES);
});

test("row numbers without descriptions give no column", async () => {
  expect(await readColumns(await createWorkbook([["No.", "Description"], [1], [2]]))).toEqual([]);
});

test("hidden and empty sheets are not offered", async () => {
  const bytes = await createWorkbook(ENTRY_ROWS, (_, workbook) => {
    workbook.addWorksheet("Empty");
    workbook.addWorksheet("Lookup", { state: "hidden" }).addRow(["Yes"]);
  });
  expect((await readSheets(bytes)).map(({ name }) => name)).toEqual(["List"]);
});

test.each([
  ["oldFormat", () => Uint8Array.from(COMPOUND_FILE_HEADER)],
  [
    "passwordProtected",
    () => Uint8Array.from([...COMPOUND_FILE_HEADER, ...Buffer.from("EncryptedPackage", "utf16le")]),
  ],
  ["damaged", async () => (await createWorkbook(ENTRY_ROWS)).slice(0, 2000)],
  ["empty", () => createWorkbook([])],
  ["fileTooLarge", () => new Uint8Array(10e6 + 1)],
  [
    "unpackedTooLarge",
    () => zipSync({ "xl/workbook.xml": new Uint8Array(50e6 + 1) }, { level: 1 }),
  ],
  [
    "tooManyRows",
    () => createWorkbook(Array.from({ length: 5200 }, (_, index) => [`View ${index}`])),
  ],
])("a workbook is refused as %s", async (code, createBytes) => {
  await expect(readSheets(await createBytes())).rejects.toMatchObject({ code });
});
