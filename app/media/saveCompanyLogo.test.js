import sharp from "sharp";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { getAccountSettings } from "../database/accountSettings";
import { getAttachment } from "../database/attachments";
import { saveCompanyLogo } from "./saveCompanyLogo";

async function saveTransparentLogo(account) {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const bytes = await sharp({ create: { width: 1200, height: 300, channels: 4, background } })
    .png()
    .toBuffer();
  const uri = `${account.fileSystem.cacheDirectoryUri}picked.png`;
  await account.fileSystem.writeBytes(uri, new Uint8Array(bytes));
  await saveCompanyLogo(account, uri);
  return getAttachment(account.database, getAccountSettings(account.database).logoAttachmentId);
}

test("a transparent background becomes white", async () => {
  const account = await createTestAccount();
  const logo = await saveTransparentLogo(account);
  const bytes = await account.fileSystem.readBytes(account.mediaStorage.getUri(logo.originalPath));
  const pixels = await sharp(Buffer.from(bytes)).raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test("a new logo deletes the previous one", async () => {
  const account = await createTestAccount();
  const firstLogo = await saveTransparentLogo(account);
  await saveTransparentLogo(account);
  expect(getAttachment(account.database, firstLogo.id).deletedAt).not.toBeNull();
});
