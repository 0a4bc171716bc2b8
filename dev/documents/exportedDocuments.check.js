/** Opens exports in independent programs, and leaves each page as a PNG in OUTPUT_DIRECTORY. */
import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { COLUMN_COUNTS, EXCEL_LAYOUTS } from "../../app/export/exportOptions";
import { createExportFixture } from "../testing/export/createExportFixture";
import {
  createExtremeInspection,
  createTypicalInspection,
} from "../testing/export/sampleInspections";

const OUTPUT_DIRECTORY = path.join(__dirname, "output");
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const DATA_DESCRIPTOR_FLAG = 0b1000;

async function createVideoInspection() {
  const fixture = await createExportFixture();
  fixture.addItem("Empty");
  const video = { kind: "video", bytes: new Uint8Array(10) };
  await fixture.addPhoto(fixture.addItem("Chair"), "Wobble", video);
  return fixture;
}

const INSPECTIONS = [
  ["typical-en", () => createTypicalInspection("en"), COLUMN_COUNTS, "Crushed corner"],
  ["typical-vi", () => createTypicalInspection("vi"), COLUMN_COUNTS, "Trần Văn Đức"],
  ["extreme-en", () => createExtremeInspection("en"), [3], "=SUM(A1) <b>&"],
  ["extreme-vi", () => createExtremeInspection("vi"), [4], "KHÔNG ĐẠT"],
  ["empty", () => createExportFixture(), [2], "Lot A"],
  ["videos", createVideoInspection, [2], "Chair_Wobble_01.mp4"],
];

function listDocuments(inspectionName, columnCounts) {
  const variants = [
    ...columnCounts.map((columnCount) => ({ format: "docx", columnCount })),
    ...columnCounts.map((columnCount) => ({ format: "pdf", columnCount })),
    ...EXCEL_LAYOUTS.map((excelLayout) => ({ format: "xlsx", excelLayout })),
  ];
  return variants.map((options) => {
    const name = [inspectionName, ...Object.values(options)].join("-");
    const basePath = path.join(OUTPUT_DIRECTORY, name);
    return { name, options, basePath, filePath: `${basePath}.${options.format}` };
  });
}

function convertToPdf(filePaths) {
  // A profile of its own lets this run while LibreOffice is open.
  const profileUrl = pathToFileURL(path.join(OUTPUT_DIRECTORY, "profile"));
  const options = [`-env:UserInstallation=${profileUrl}`, "--headless", "--convert-to", "pdf"];
  execFileSync("soffice", [...options, "--outdir", OUTPUT_DIRECTORY, ...filePaths], {
    stdio: "pipe",
  });
}

/** Walks the local headers by their sizes, as a streaming reader does, and returns their flags. */
function listLocalHeaderFlags(bytes) {
  const flags = [];
  let offset = 0;
  while (bytes.readUInt32LE(offset) === LOCAL_HEADER_SIGNATURE) {
    flags.push(bytes.readUInt16LE(offset + 6));
    const variableLength = bytes.readUInt16LE(offset + 26) + bytes.readUInt16LE(offset + 28);
    offset += 30 + variableLength + bytes.readUInt32LE(offset + 18);
  }
  expect(bytes.readUInt32LE(offset)).toBe(CENTRAL_HEADER_SIGNATURE);
  return flags;
}

beforeAll(() => {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY);
});

describe.each(INSPECTIONS)("%s", (inspectionName, createFixture, columnCounts, expectedText) => {
  const documents = listDocuments(inspectionName, columnCounts);
  const officeDocuments = documents.filter(({ options }) => options.format !== "pdf");

  beforeAll(async () => {
    const fixture = await createFixture();
    for (const { options, filePath } of documents) {
      fs.writeFileSync(
        filePath,
        (await fixture.exportReport({ ...options, stampGps: true })).bytes,
      );
    }
    convertToPdf(officeDocuments.map(({ filePath }) => filePath));
  });

  test.each(officeDocuments)("$name passes the Open XML validator", ({ filePath }) => {
    const { stdout } = spawnSync("ooxml-validator", [filePath], { encoding: "utf8" });

    expect(JSON.parse(stdout).errors).toEqual([]);
  });

  test.each(officeDocuments)("$name uses no data descriptors", ({ filePath }) => {
    const flags = listLocalHeaderFlags(fs.readFileSync(filePath));

    expect(flags.filter((flag) => flag & DATA_DESCRIPTOR_FLAG)).toEqual([]);
  });

  test.each(documents)("$name opens, renders and shows its text", ({ basePath }) => {
    const pdfPath = `${basePath}.pdf`;

    const rendering = spawnSync("pdftoppm", ["-png", "-r", "70", pdfPath, basePath], {
      encoding: "utf8",
    });
    const text = execFileSync("pdftotext", [pdfPath, "-"], { encoding: "utf8" });

    expect(rendering).toMatchObject({ status: 0, stderr: "" });
    expect(text.replace(/\s/g, "")).toContain(expectedText.replace(/\s/g, ""));
  });
});
