import sharp from "sharp";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { getAccountSettings } from "../database/accountSettings";
import { getAttachment } from "../database/attachments";
import { saveCompanyLogo } from "./saveCompanyLogo";

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const NAVY = { r: 0, g: 0, b: 128, alpha: 1 };

async function saveLogo(account, background) {
  const bytes = await sharp({ create: { width: 1200, height: 300, channels: 4, background } })
    .png()
    .toBuffer();
  const uri = `${account.fileSystem.cacheDirectoryUri}picked.png`;
  await account.fileSystem.writeBytes(uri, new Uint8Array(bytes));
  await saveCompanyLogo(account, uri);
  return getAttachment(account.database, getAccountSettings(account.database).logoAttachmentId);
}

async function getSavedColor(background) {
  const account = await createTestAccount();
  const logo = await saveLogo(account, background);
  const bytes = await account.fileSystem.readBytes(account.mediaStorage.getUri(logo.originalPath));
  const pixels = await sharp(Buffer.from(bytes)).raw().toBuffer();
  return [...pixels.subarray(0, 3)];
}

test("a transparent background becomes white", async () => {
  expect(await getSavedColor(TRANSPARENT)).toEqual([255, 255, 255]);
});

test("an opaque color is kept", async () => {
  // JPEG compression shifts a channel by a few levels.
  const expectedColor = [NAVY.r, NAVY.g, NAVY.b].map((level) => expect.closeTo(level, -1));
  expect(await getSavedColor(NAVY)).toEqual(expectedColor);
});

test("a new logo deletes the previous one", async () => {
  const account = await createTestAccount();
  const firstLogo = await saveLogo(account, NAVY);
  await saveLogo(account, NAVY);
  expect(getAttachment(account.database, firstLogo.id).deletedAt).not.toBeNull();
});
