import { createExportFixture } from "../../../dev/testing/export/createExportFixture";
import { createTypicalInspection } from "../../../dev/testing/export/sampleInspections";
import { createMarkedJpeg } from "../../../dev/testing/export/testImages";
import { readWordFile, readZipFile } from "../../../e2e/support/exportedFiles";
import { COLUMN_COUNTS, getImageWidthCm } from "../exportOptions";

const EMUS_PER_CM = 360_000;

async function exportOnePhoto(options) {
  const fixture = await createExportFixture();
  await fixture.addPhoto(fixture.addItem("Carton"), "Side", { bytes: await createMarkedJpeg() });
  return (await fixture.exportReport(options)).bytes;
}

async function readBodyXml(bytes) {
  return (await readZipFile(bytes)).get("word/document.xml").toString();
}

test.each(COLUMN_COUNTS)("lays photos out in %i columns", async (columnCount) => {
  const xml = await readBodyXml(await exportOnePhoto({ columnCount }));

  expect(
    xml
      .split("<w:tbl>")
      .at(-1)
      .match(/<w:tc>/g),
  ).toHaveLength(columnCount);
});

test.each([50, 100])("prints photos at the width announced for %i%%", async (imageWidthPercent) => {
  const options = { columnCount: 2, imageWidthPercent };

  const { photos } = await readWordFile(await exportOnePhoto(options));

  expect(photos[0].width / EMUS_PER_CM).toBeCloseTo(getImageWidthCm(options), 1);
});

test("gives an item a real heading style", async () => {
  const xml = await readBodyXml(await exportOnePhoto());

  expect(xml).toMatch(/<w:pStyle w:val="Heading1"\/>((?!<\/w:p>).)*1\. Carton</);
});

describe("a signed inspection", () => {
  let bytes;
  beforeAll(async () => {
    ({ bytes } = await (await createTypicalInspection()).exportReport());
  });

  test("has the company, client, PO and title in the page margins", async () => {
    expect((await readWordFile(bytes)).marginText.split("\n")).toEqual([
      "Example Inspection Co.",
      "Northfield Home · PO 004512",
      "Oak dining chair, final · 11 Jan 2027",
      expect.stringContaining("Page"),
    ]);
  });

  test("has the logo in the page header", async () => {
    const files = await readZipFile(bytes);

    const [, target] = files
      .get("word/_rels/header1.xml.rels")
      .toString()
      .match(/Target="(.+?)"/);

    expect(files.get(`word/${target}`).readUInt16BE(0)).toBe(0xffd8);
  });

  test("draws both signatures", async () => {
    const { images } = await readWordFile(bytes);

    const pngImages = images.filter((image) => image.bytes.includes("PNG\r\n"));

    expect(pngImages.map(({ name }) => name)).toEqual(["Inspector", "Factory representative"]);
  });
});
