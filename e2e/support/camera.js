import { expect } from "@playwright/test";

/** Opens Capture from the report list. */
export async function openCamera(phone, reportTitle) {
  await phone.openReport(reportTitle);
  await phone.tap(phone.t("common.takePhotos"));
}

export function getGalleryButton(phone, photoCount) {
  return phone.getButton(phone.t("capture.openGallery", { count: photoCount }));
}

/** Presses the shutter and waits until the active item holds `expectedPhotoCount` photos. */
export async function takePhoto(phone, expectedPhotoCount) {
  await phone.tap(phone.t("capture.takePhoto"));
  await expect(getGalleryButton(phone, expectedPhotoCount)).toBeVisible();
}

export function selectRadio(phone, name) {
  return phone.page.getByRole("radio", { name, exact: true }).last().click();
}

/** Opens the label sheet of the photo `photoName`, starting from the report list. */
export async function openLabelSheet(phone, reportTitle, photoName) {
  await phone.openReport(reportTitle);
  await phone.getText(phone.t("reports.shortcuts.gallery")).click();
  await phone.page.getByRole("button", { name: photoName }).click();
  await phone.tap(phone.t("viewer.readLabel"));
}
