import sharp from "sharp";
import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { importPhotos } from "./importPhotos";

let account;
let filing;

beforeEach(async () => {
  account = await createTestAccount();
  const [report] = await insertReports(account, [{ title: "Lot A", items: [{ name: "Carton" }] }]);
  filing = { itemId: report.items[0].id, description: "Label" };
});

const createImage = () =>
  sharp({ create: { width: 40, height: 20, channels: 3, background: "navy" } });

async function pickImage(bytes, exif = null) {
  const uri = `${account.fileSystem.cacheDirectoryUri}${account.database.createId()}`;
  await account.fileSystem.writeBytes(uri, bytes);
  return { uri, exif };
}

async function importAndInspect(bytes) {
  const { photos } = await importPhotos(account, [await pickImage(bytes)], filing);
  const uri = account.mediaStorage.getUri(photos[0].originalPath);
  return sharp(await account.fileSystem.readBytes(uri)).metadata();
}

test("stores a PNG as a JPEG", async () => {
  expect((await importAndInspect(await createImage().png().toBuffer())).format).toBe("jpeg");
});

test("drops the coordinates held in EXIF", async () => {
  const bytes = await createImage()
    .withExif({ IFD3: { GPSLatitude: "10/1 58/1 0/1" } })
    .jpeg()
    .toBuffer();

  expect((await importAndInspect(bytes)).exif).toBeUndefined();
});

test("keeps an image's own time, and gives none to an image without one", async () => {
  const bytes = await createImage().jpeg().toBuffer();
  const exif = { DateTimeOriginal: "2026:12:01 08:00:00", OffsetTimeOriginal: "+07:00" };
  const { photos } = await importPhotos(
    account,
    [await pickImage(bytes, exif), await pickImage(bytes)],
    filing,
  );

  expect(photos.map((photo) => photo.takenAt)).toEqual([Date.parse("2026-12-01T01:00:00Z"), null]);
});

test("a damaged image is reported and uses no sequence number", async () => {
  const images = [
    await pickImage(Uint8Array.of(1)),
    await pickImage(await createImage().jpeg().toBuffer()),
  ];
  const { photos, errors } = await importPhotos(account, images, filing);

  expect(errors).toHaveLength(1);
  expect(photos).toMatchObject([{ name: "Carton_Label_01" }]);
});
