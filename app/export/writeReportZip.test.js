import { createExportFixture } from "../../dev/testing/export/createExportFixture";
import { createMarkedJpeg, describeMarkedJpeg } from "../../dev/testing/export/testImages";
import { readWordFile, readZipFile } from "../../e2e/support/exportedFiles";

async function exportZip(fixture, options) {
  return readZipFile((await fixture.exportReport(options, { isZip: true })).bytes);
}

test("holds the document and a subdirectory of named photos and videos per item", async () => {
  const fixture = await createExportFixture();
  const videoBytes = Uint8Array.of(1, 2, 3);
  await fixture.addPhoto(fixture.addItem("Thùng carton"), "Trầy xước");
  await fixture.addPhoto(fixture.addItem("Chair"), "Wobble", { kind: "video", bytes: videoBytes });

  const files = await exportZip(fixture);

  expect([...files.keys()]).toEqual([
    "Lot A_2027-01-11.docx",
    "Photos/Thùng carton/Thùng carton_Trầy xước_01.jpg",
    "Photos/Chair/Chair_Wobble_01.mp4",
  ]);
  expect((await readWordFile(files.get("Lot A_2027-01-11.docx"))).photos).toHaveLength(1);
  expect([...files.get("Photos/Chair/Chair_Wobble_01.mp4")]).toEqual([...videoBytes]);
});

test("gives items whose names differ only in forbidden characters distinct directories", async () => {
  const fixture = await createExportFixture();
  const prefix = "x".repeat(77);
  await fixture.addPhoto(fixture.addItem(`${prefix}a/b`), "Side");
  await fixture.addPhoto(fixture.addItem(`${prefix}A:b`), "Side");

  const [, ...paths] = (await exportZip(fixture)).keys();

  expect(paths.map((path) => path.split("/")[1])).toEqual([`${prefix}a-b`, `${prefix}A-b-2`]);
});

test("keeps an item named .. inside the photo directory", async () => {
  const fixture = await createExportFixture();
  await fixture.addPhoto(fixture.addItem(".."), "Side");

  const [, path] = (await exportZip(fixture)).keys();

  expect(path).toMatch(/^Photos\/--\/[^/]+$/);
});

test.each(["email", "standard", "high", "original"])(
  "holds no EXIF, and so no coordinates, at %s quality",
  async (quality) => {
    const fixture = await createExportFixture();
    const bytes = await createMarkedJpeg();
    await fixture.addPhoto(fixture.addItem("Carton"), "Side", { bytes });

    const files = await exportZip(fixture, { quality });

    expect(await describeMarkedJpeg(bytes)).toMatchObject({ hasExif: true });
    expect(await describeMarkedJpeg(files.get("Photos/Carton/Carton_Side_01.jpg"))).toMatchObject({
      hasExif: false,
    });
  },
);

test("holds full-size files beside a document of standard photos", async () => {
  const fixture = await createExportFixture();
  const bytes = await createMarkedJpeg({ width: 3000, height: 2000 });
  await fixture.addPhoto(fixture.addItem("Carton"), "Side", { bytes });

  const [documentBytes, photoBytes] = (await exportZip(fixture, { quality: "original" })).values();

  const { photos } = await readWordFile(documentBytes);
  expect(await describeMarkedJpeg(photos[0].bytes)).toMatchObject({ width: 1280 });
  expect(await describeMarkedJpeg(photoBytes)).toMatchObject({ width: 3000 });
});

test("holds every photo, although the Defect summary shows only defects", async () => {
  const fixture = await createExportFixture();
  await fixture.addPhoto(fixture.addItem("Carton"), "Side");

  const files = await exportZip(fixture, { format: "xlsx", excelLayout: "defectSummary" });

  expect(files.has("Photos/Carton/Carton_Side_01.jpg")).toBe(true);
});
