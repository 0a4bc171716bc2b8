import { createExportFixture } from "../../../dev/testing/export/createExportFixture";
import {
  createExtremeInspection,
  createTypicalInspection,
} from "../../../dev/testing/export/sampleInspections";
import { createMarkedJpeg } from "../../../dev/testing/export/testImages";
import { readPdfFile } from "../../../e2e/support/exportedFiles";
import { insertDefect } from "../../database/defects";
import { saveRemarks } from "../../database/findings";
import { insertSeries } from "../../database/measurements";

async function exportPdf(fixture, options) {
  return readPdfFile((await fixture.exportReport({ format: "pdf", ...options })).bytes);
}

describe("a typical inspection", () => {
  let pdf;
  beforeAll(async () => {
    pdf = await exportPdf(await createTypicalInspection("vi"));
  });

  test("has a bookmark per item", () => {
    expect(pdf.bookmarks.slice(-2)).toEqual(["1. Thùng carton", "2. Ngoại quan"]);
  });

  test("numbers every page", () => {
    expect(pdf.text.match(/Trang \d+ \/ \d+/g)).toEqual([
      "Trang 1 / 3",
      "Trang 2 / 3",
      "Trang 3 / 3",
    ]);
  });

  test("embeds the logo and the cover photo only once", () => {
    expect(pdf.images).toHaveLength(10 + 1);
  });
});

test("repeats the header of a defect table on each page that it reaches", async () => {
  const { pages } = await exportPdf(await createExtremeInspection());

  for (const page of pages.slice(0, 4)) {
    expect(page).toContain("Item Description Critical Major Minor Photos");
  }
});

test("continues the longest remarks on the next page", async () => {
  const fixture = await createExportFixture();
  const lines = Array.from({ length: 120 }, (_, index) => `Remark ${index}.`);
  saveRemarks(fixture.database, fixture.report.id, lines.join("\n"));

  const { text } = await exportPdf(fixture);

  expect(text.match(/Remark \d+\./g)).toEqual(lines);
});

test("prints every value of a series that is longer than a page", async () => {
  const fixture = await createExportFixture();
  const values = Array.from({ length: 200 }, (_, index) => 10_000.125 + index);
  insertSeries(fixture.database, fixture.addItem("Rod"), { label: "Length", unit: "mm" }, values);

  const { text } = await exportPdf(fixture);

  expect(text.match(/\d+\.125/g).map(Number)).toEqual(values);
});

test("continues a list of photo numbers that is longer than a page", async () => {
  const fixture = await createExportFixture();
  const item = fixture.addItem("Rod");
  const defect = { reportId: fixture.report.id, itemId: item.id, defectClass: "minor" };
  const { id } = insertDefect(fixture.database, { ...defect, description: "Burr" });
  const bytes = await createMarkedJpeg();
  for (let number = 1; number <= 400; number += 1) {
    await fixture.addPhoto(item, "Side", { bytes, defectId: number % 3 === 0 ? null : id });
  }

  const { pages } = await exportPdf(fixture, { columnCount: 4 });

  expect(pages[0]).toMatch(/Burr 1, 2, 4, 5,/);
  expect(pages[1]).toMatch(/398,\s400\n(Item .*\n)?Total/);
});

test("never leaves an item's heading without its first photo", async () => {
  const fixture = await createExportFixture();
  const names = ["A", "B", "C", "D", "E", "F"];
  for (const name of names) await fixture.addPhoto(fixture.addItem(name), "Side");

  const { pages } = await exportPdf(fixture);

  names.forEach((name, index) => {
    const headingPage = pages.find((page) => page.includes(`${index + 1}. ${name}\n`));
    expect(headingPage).toContain(`${name}_Side_01`);
  });
});

describe("characters that the font lacks", () => {
  async function exportRemarks(remarks) {
    const fixture = await createExportFixture();
    saveRemarks(fixture.database, fixture.report.id, remarks);
    const { bytes, unsupportedCharacters } = await fixture.exportReport({ format: "pdf" });
    return { text: (await readPdfFile(bytes)).text, unsupportedCharacters };
  }

  test("leave a visible mark each", async () => {
    expect((await exportRemarks("东莞 logo ❌")).text).toContain("□□ logo □");
  });

  test("are returned once each", async () => {
    const { unsupportedCharacters } = await exportRemarks("东莞, 东 ❌");
    expect(unsupportedCharacters).toEqual(["东", "莞", "❌"]);
  });

  test("take their compatibility form if the font has it", async () => {
    const { text, unsupportedCharacters } = await exportRemarks("６０㎝，⚠\ufe0f 2 m²");
    expect(text).toContain("60cm,⚠ 2 m²");
    expect(unsupportedCharacters).toEqual([]);
  });

  test("do not include any of a Vietnamese report", async () => {
    const fixture = await createTypicalInspection("vi");
    expect((await fixture.exportReport({ format: "pdf" })).unsupportedCharacters).toEqual([]);
  });
});
