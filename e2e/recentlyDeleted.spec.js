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
