import { getGalleryButton, openCamera, openLabelSheet, takePhoto } from "./support/camera";
import { expect, test } from "./support/fixtures";

const LABEL_PHOTO = { description: "Label", sample: "carton-label" };
const REPORT = { title: "Lot A", items: [{ name: "Carton", photos: [LABEL_PHOTO] }] };

test("acceptance 12: the PO read from a label is copied to the report", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await openLabelSheet(phone, REPORT.title, "Carton_Label_01");

  await phone.tap("PO 4512");
  await phone.tap("Use as report PO");
  await expect(phone.getText("Matches report PO")).toBeVisible();
  await phone.restart();

  await expect(phone.getText("PO 4512")).toBeVisible();
});

test("a chip is copied to the clipboard", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await openLabelSheet(phone, REPORT.title, "Carton_Label_01");

  await phone.tap("Barcode 2001234567893");
  await phone.tap("Copy");

  await expect(phone.getButton("Copied")).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe("2001234567893");
});

test("a code in the viewfinder stays with the photo", async ({ openPhone }) => {
  const switches = {
    samplePhoto: "carton-front",
    liveBarcode: { type: "code128", data: "TW208-12" },
  };
  const phone = await openPhone({ reports: [REPORT], switches });
  await openCamera(phone, REPORT.title);
  // The fake scanner reports the code every 250 ms.
  await phone.page.waitForTimeout(1000);

  await takePhoto(phone, 2);
  await getGalleryButton(phone, 2).click();
  await phone.page.getByRole("button", { name: "Carton_Front view_01" }).click();
  await phone.tap("Read label");

  await expect(phone.getButton("Barcode TW208-12")).toBeVisible();
});
