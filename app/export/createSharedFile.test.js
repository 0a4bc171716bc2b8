import sharp from "sharp";
import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { readZipFile } from "../../e2e/support/exportedFiles";
import { createSharedFile } from "./createSharedFile";

let account;
let photo;
let otherPhoto;
let video;

const getFileName = ({ uri }) => decodeURIComponent(uri.split("/").at(-1));
const listSharedFiles = () =>
  account.fileSystem.listFiles(`${account.fileSystem.cacheDirectoryUri}shared/`);
const readMetadata = async ({ uri }) => sharp(await account.fileSystem.readBytes(uri)).metadata();

/** Writes a 40 x 20 JPEG with GPS tags to the account-relative `path`. */
async function writeTaggedImage(path, orientation = 1) {
  const bytes = await sharp({ create: { width: 40, height: 20, channels: 3, background: "gray" } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "10/1 48/1 0/1" } })
    .jpeg()
    .toBuffer();
  await account.fileSystem.writeBytes(account.mediaStorage.getUri(path), new Uint8Array(bytes));
}

beforeEach(async () => {
  account = await createTestAccount();
  const photos = [
    { description: "Trầy xước #1 50%" },
    { description: "Label" },
    { description: "Loading", kind: "video" },
  ];
  const [report] = await insertReports(account, [
    { title: "Lot A", items: [{ name: "Carton", photos }] },
  ]);
  [photo, otherPhoto, video] = report.items[0].photos;
});

test("one photo is shared as a JPEG under its name", async () => {
  const file = await createSharedFile(account, [photo]);
  expect([getFileName(file), file.mimeType]).toEqual([
    "Carton_Trầy xước #1 50%_01.jpg",
    "image/jpeg",
  ]);
});

test("one video is shared unchanged under its name", async () => {
  const file = await createSharedFile(account, [video]);
  const { fileSystem, mediaStorage } = account;
  expect(getFileName(file)).toBe("Carton_Loading_01.mp4");
  expect(fileSystem.getMd5(file.uri)).toBe(
    fileSystem.getMd5(mediaStorage.getUri(video.originalPath)),
  );
});

test("a shared photo has no EXIF", async () => {
  await writeTaggedImage(photo.originalPath);
  expect((await readMetadata(await createSharedFile(account, [photo]))).exif).toBeUndefined();
});

test("removing the EXIF leaves the stored original unchanged", async () => {
  await writeTaggedImage(photo.originalPath);
  const getOriginalMd5 = () =>
    account.fileSystem.getMd5(account.mediaStorage.getUri(photo.originalPath));
  const expectedMd5 = getOriginalMd5();
  await createSharedFile(account, [photo]);
  expect(getOriginalMd5()).toBe(expectedMd5);
});

test("a photo that relies on its orientation tag is turned upright", async () => {
  await writeTaggedImage(photo.originalPath, 6);
  expect(await readMetadata(await createSharedFile(account, [photo]))).toMatchObject({
    width: 20,
    height: 40,
  });
});

test("an edited photo is shared as edited", async () => {
  await writeTaggedImage("edits/edit-1.jpg");
  const file = await createSharedFile(account, [
    { ...photo, editId: "edit-1", editedPath: "edits/edit-1.jpg" },
  ]);
  expect((await readMetadata(file)).width).toBe(40);
});

test("several files become one zip with unique names", async () => {
  const photos = [otherPhoto, { ...photo, name: otherPhoto.name }, video];
  const file = await createSharedFile(account, photos, { archiveName: "Lot A/B photos" });
  const entries = await readZipFile(await account.fileSystem.readBytes(file.uri));
  expect(getFileName(file)).toBe("Lot A-B photos.zip");
  expect([...entries.keys()]).toEqual([
    "Carton_Label_01.jpg",
    "Carton_Label_01-2.jpg",
    "Carton_Loading_01.mp4",
  ]);
});

test("the photos in a zip have no EXIF", async () => {
  await writeTaggedImage(otherPhoto.originalPath);
  const file = await createSharedFile(account, [otherPhoto, video], { archiveName: "Lot A" });
  const entries = await readZipFile(await account.fileSystem.readBytes(file.uri));
  expect((await sharp(entries.get("Carton_Label_01.jpg")).metadata()).exif).toBeUndefined();
});

test("a cancelled zip leaves no file", async () => {
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 2 && controller.abort();
  const options = { archiveName: "Lot A", signal: controller.signal, onProgress };
  await expect(
    createSharedFile(account, [photo, otherPhoto, video], options),
  ).rejects.toMatchObject({ code: "cancelled" });
  expect(listSharedFiles()).toEqual([]);
});

test("a new share removes the previous one's file", async () => {
  await createSharedFile(account, [photo]);
  await createSharedFile(account, [otherPhoto]);
  expect(listSharedFiles()).toEqual(["Carton_Label_01.jpg"]);
});
