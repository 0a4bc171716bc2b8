import { backUp } from "./support/backup";
import { expect, test } from "./support/fixtures";
import {
  createPhotos,
  getTile,
  openGallery,
  openRecentlyDeleted,
  selectPhotos,
} from "./support/gallery";

const PHOTO_NAME = "Carton_Side view_02";
const LOT_A = { title: "Lot A", items: [{ name: "Carton", photos: createPhotos(2) }] };

async function deletePhoto(phone) {
  await openGallery(phone, "Lot A");
  await selectPhotos(phone, [PHOTO_NAME]);
  await phone.tap("Delete");
  await expect(getTile(phone, PHOTO_NAME)).toHaveCount(0);
  await phone.tap("Back");
  await phone.tap("Back");
}

test("a deleted photo can be restored after a restart", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [LOT_A] });
  await deletePhoto(phone);
  await phone.restart();

  await openRecentlyDeleted(phone);
  await phone.tap(`Restore ${PHOTO_NAME}`);
  await phone.tap("Back");
  await phone.openTab("reports");
  await openGallery(phone, "Lot A");
  await expect(getTile(phone, PHOTO_NAME).locator("img")).toBeVisible();
});

test("a backed-up photo keeps its file until the server has purged it", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [LOT_A] });
  const [keptPhoto, deletedPhoto] = phone.reports[0].items[0].photos;
  const hasFile = (photo) =>
    phone.readAccountFile(photo.originalPath).then(
      () => true,
      () => false,
    );
  await backUp(phone);
  await phone.restart();
  await deletePhoto(phone);
  await openRecentlyDeleted(phone);

  await phone.setOffline(true);
  await phone.tap("Empty");
  await phone.tap("Delete for good");
  await expect(phone.getText(phone.t("trash.needsConnection"))).toBeVisible();
  expect(await hasFile(deletedPhoto)).toBe(true);

  await phone.setOffline(false);
  await phone.tap("Empty");
  await phone.tap("Delete for good");
  await expect(phone.getText("Nothing deleted")).toBeVisible();
  await expect.poll(() => hasFile(deletedPhoto)).toBe(false);
  expect(await hasFile(keptPhoto)).toBe(true);
});
