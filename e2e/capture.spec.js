import { getGalleryButton, openCamera, selectRadio, takePhoto } from "./support/camera";
import { expect, test } from "./support/fixtures";

const REPORT = { title: "Lot A", items: [{ name: "Carton" }] };

test("acceptance 1: two shots of a description are numbered in the gallery", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.tap("New report");
  await page.getByRole("textbox", { name: "Title" }).fill("Lot A");
  await phone.tap("Create report");
  await phone.tap("Take photos");
  await page.getByRole("textbox", { name: "Item name" }).fill("Carton");
  await phone.tap("Add");

  await phone.tap("Side view");
  await takePhoto(phone, 1);
  await takePhoto(phone, 2);
  await getGalleryButton(phone, 2).click();

  await expect(phone.getText("Carton_Side view_01")).toBeVisible();
  await expect(phone.getText("Carton_Side view_02")).toBeVisible();
});

test("acceptance 6: a denied camera shows the permission card", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT], switches: { cameraPermission: "denied" } });
  await openCamera(phone, REPORT.title);

  await expect(phone.getText("Allow camera access")).toBeVisible();
  await phone.tap("Open settings");
  expect(await phone.getCalls()).toContainEqual({ name: "openSettings" });
});

test("six Major defects logged from the camera turn the report's card to FAIL", async ({
  openPhone,
}) => {
  const sampling = { lotSize: 1200, level: "II", aql: { critical: 0, major: 2.5, minor: 4 } };
  const phone = await openPhone({ reports: [{ ...REPORT, sampling }] });
  await expect(phone.getText(/^pending$/i)).toBeVisible();
  await openCamera(phone, REPORT.title);

  await phone.tap("Defect");
  await selectRadio(phone, "Major");
  for (const [index, description] of ["Scratch", "Dent", "Stain", "Crack"].entries()) {
    await phone.tap(description);
    await takePhoto(phone, index + 1);
  }
  await phone.tap("+1 piece");
  await phone.tap("+1 piece");
  await phone.tap("Close");
  await expect(phone.getText("0 Critical · 6 Major · 0 Minor")).toBeVisible();
  await phone.tap("Back");

  await expect(phone.getText(/^fail$/i)).toBeVisible();
});

test("a confirmed photo survives a restart, and its sequence continues", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await openCamera(phone, REPORT.title);
  await takePhoto(phone, 1);

  await phone.restart();
  await openCamera(phone, REPORT.title);

  await expect(phone.page.getByLabel("Next file: Carton_Front view_02.jpg")).toBeVisible();
  const [photo] = await phone.queryDatabase("select original_path, byte_size from photos");
  expect(await phone.readAccountFile(photo.original_path)).toHaveLength(photo.byte_size);
});

test("a video is recorded with a timer and filed like a photo", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await openCamera(phone, REPORT.title);

  await phone.tap("Record video");
  await expect(phone.page.getByRole("timer")).toHaveText(/0:0[1-9]/);
  await phone.tap("Stop recording");
  await getGalleryButton(phone, 1).click();

  await expect(phone.getText("Carton_Front view_01")).toBeVisible();
  expect(await phone.getCalls()).toContainEqual({ name: "recordVideo", mute: false });
});

test("a denied microphone records without sound and says so", async ({ openPhone }) => {
  const phone = await openPhone({
    reports: [REPORT],
    switches: { microphonePermission: "denied" },
  });
  await openCamera(phone, REPORT.title);

  await phone.tap("Record video");
  await expect(phone.getText(phone.t("capture.notices.microphoneDenied"))).toBeVisible();
  await phone.tap("Stop and save video");

  await expect(getGalleryButton(phone, 1)).toBeVisible();
  expect(await phone.getCalls()).toContainEqual({ name: "recordVideo", mute: true });
});

test("a denied location leaves the GPS stamp off and the photo without coordinates", async ({
  openPhone,
}) => {
  const phone = await openPhone({ reports: [REPORT], switches: { locationPermission: "denied" } });
  const gpsSwitch = phone.page.getByRole("switch", { name: "GPS stamp" });
  await openCamera(phone, REPORT.title);

  await phone.tap("Camera options");
  await gpsSwitch.click();
  await expect(phone.getText(phone.t("capture.notices.locationDenied"))).toBeVisible();
  await takePhoto(phone, 1);
  await phone.tap("Camera options");

  await expect(gpsSwitch).not.toBeChecked();
  expect(await phone.queryDatabase("select latitude from photos")).toEqual([{ latitude: null }]);
});
