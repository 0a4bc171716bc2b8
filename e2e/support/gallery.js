/** Opens the gallery of the report `title` from the Reports tab. */
export async function openGallery(phone, title) {
  await phone.openReport(title);
  const name = new RegExp(`^${phone.t("reports.shortcuts.gallery")}`);
  await phone.page.getByRole("button", { name }).click();
}

/** The mounted tiles of the gallery, or with `isReordering` those of the reorder view. */
export function getTiles(phone, { isReordering = false } = {}) {
  return phone.page.getByTestId(isReordering ? "reorder-photo" : "gallery-photo");
}

export function getTile(phone, name, options) {
  return getTiles(phone, options).filter({ hasText: name }).filter({ visible: true });
}

export async function selectPhotos(phone, names) {
  await phone.tap(phone.t("gallery.selectPhotos"));
  for (const name of names) await getTile(phone, name).click();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function openRecentlyDeleted(phone) {
  await phone.openTab("settings");
  await phone.page.getByRole("button", { name: new RegExp(phone.t("trash.title")) }).click();
}

/** Returns `photoCount` photos for a seeded item. */
export function createPhotos(photoCount, fields = {}) {
  return Array.from({ length: photoCount }, () => ({ description: "Side view", ...fields }));
}
