import { openCamera, openLabelSheet, selectRadio, takePhoto } from "../support/camera";
import { expect, test } from "../support/fixtures";

const LONG_NAME = "Bộ bàn ăn gỗ sồi sáu ghế, mặt đá tự nhiên, chân tiện tròn, sơn PU màu óc chó mờ";

const REPORT = {
  title: "Lot A",
  po: "4511",
  sampling: { lotSize: 1200, level: "II", aql: { critical: 0, major: 2.5, minor: 4 } },
  items: [
    { name: LONG_NAME, requiredDescriptions: [LONG_NAME, "Joint"] },
    {
      name: "Carton",
      requiredDescriptions: ["Front view", "Side view", "Shipping mark", "Label", "Open carton"],
      photos: [
        { description: "Front view", sample: "carton-front" },
        { description: "Label", sample: "carton-label" },
        { description: "Overview", sample: "chair-front" },
        { description: "Dimensions", sample: "carton-side" },
      ],
    },
  ],
};

async function openSeededCamera(openPhone, switches) {
  const phone = await openPhone({
    reports: [REPORT],
    switches: { samplePhoto: "carton-side", ...switches },
  });
  await openCamera(phone, REPORT.title);
  return phone;
}

test("photo mode and its sheets", async ({ openPhone }) => {
  const phone = await openSeededCamera(openPhone);
  const { page, t } = phone;
  await takePhoto(phone, 5);
  await phone.saveScreenshot("capture/photo");

  await phone.tap(t("capture.options.title"));
  await phone.saveScreenshot("capture/options");
  await page.getByRole("switch", { name: t("capture.options.gpsStamp") }).click();
  await page.mouse.click(10, 10);

  await phone.tap(t("capture.picker.placeholder"));
  await phone.saveScreenshot("capture/picker");
  await page.getByPlaceholder(t("capture.picker.placeholder")).fill("Left armrest");
  await phone.saveScreenshot("capture/picker-typed");
  await phone.tap(t("capture.picker.useTyped", { text: "Left armrest" }));

  await page.getByLabel(t("capture.items.active", { name: "Carton" })).click();
  await phone.saveScreenshot("capture/items");
  await page.getByRole("dialog").getByText(LONG_NAME).click();
  await phone.saveScreenshot("capture/long-names");

  await phone.setSwitches({ freeBytes: 1e6 });
  await phone.tap(t("capture.takePhoto"));
  await phone.saveScreenshot("capture/disk-full");
});

test("defect mode", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT], switches: { samplePhoto: "carton-dent" } });
  const { page, t } = phone;
  await phone.openReport(REPORT.title);
  await phone.getText("AQL").click();
  await phone.tap(t("common.increase", { label: t("defects.class.major") }));
  await phone.tap(t("common.back"));
  await phone.tap(t("common.takePhotos"));

  await phone.tap(t("capture.defect.enter"));
  await phone.saveScreenshot("capture/defect-start");
  await selectRadio(phone, t("defects.class.major"));
  await phone.tap("Dent");
  await page.getByRole("checkbox").click();
  await phone.saveScreenshot("capture/defect-tally");
  await takePhoto(phone, 5);
  await phone.tap(t("capture.defect.addPiece"));
  await phone.saveScreenshot("capture/defect-recorded");
});

test("video", async ({ openPhone }) => {
  const phone = await openSeededCamera(openPhone, { microphonePermission: "denied" });
  const { t } = phone;
  await selectRadio(phone, t("capture.mode.video"));
  await phone.saveScreenshot("capture/video");
  await phone.tap(t("capture.startRecording"));
  await phone.saveScreenshot("capture/video-silent");
  await expect(phone.page.getByRole("timer")).toBeVisible();
  await phone.saveScreenshot("capture/video-recording");
});

test("blocked states", async ({ openPhone }) => {
  const phone = await openSeededCamera(openPhone, { cameraPermission: "denied" });
  await expect(phone.getText(phone.t("capture.permission.title"))).toBeVisible();
  await phone.saveScreenshot("capture/denied");

  await phone.tap(phone.t("common.close"));
  await phone.setSwitches({ cameraPermission: "granted", hasCameraMountError: true });
  await phone.tap(phone.t("common.takePhotos"));
  await expect(phone.getText(phone.t("capture.unavailable.title"))).toBeVisible();
  await phone.saveScreenshot("capture/unavailable");
});

test("notices", async ({ openPhone }) => {
  const phone = await openSeededCamera(openPhone, {
    freeBytes: 320e6,
    locationPermission: "denied",
  });
  const { page, t } = phone;
  await phone.saveScreenshot("capture/low-space");

  await phone.tap(t("capture.options.title"));
  await page.getByRole("switch", { name: t("capture.options.gpsStamp") }).click();
  await expect(phone.getText(t("capture.notices.locationDenied"))).toBeVisible();
  await phone.saveScreenshot("capture/location-denied");
});

for (const { name, titleKey, query } of [
  {
    name: "read-only",
    titleKey: "capture.readOnlyTitle",
    query:
      "insert into sync_scopes (id, kind, role) select id, 'report', 'formerMember' from reports",
  },
  {
    name: "deleted-report",
    titleKey: "capture.deletedTitle",
    query: "update reports set deleted_at = 1",
  },
]) {
  test(name, async ({ openPhone }) => {
    const phone = await openPhone({ reports: [REPORT] });
    await phone.openReport(REPORT.title);
    await expect(phone.getButton(phone.t("common.takePhotos"))).toBeVisible();
    // A direct write notifies no open screen, so the button stays.
    await phone.queryDatabase(query);
    await phone.tap(phone.t("common.takePhotos"));
    await expect(phone.getText(phone.t(titleKey))).toBeVisible();
    await phone.saveScreenshot(`capture/${name}`);
  });
}

test("label reading without a result", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  const { page, t } = phone;
  await page.evaluate(() => {
    window.preview.services.textRecognizer.recognizeText = () =>
      new Promise((resolve, reject) => Object.assign(window, { rejectRecognition: reject }));
  });
  await openLabelSheet(phone, REPORT.title, "Carton_Label_01");
  await page.waitForFunction(() => window.rejectRecognition);
  await phone.saveScreenshot("label/reading");

  await page.evaluate(() => window.rejectRecognition(new Error("Recognition failed")));
  await expect(phone.getText(t("label.failed.title"))).toBeVisible();
  await phone.saveScreenshot("label/failed");

  await page.mouse.click(10, 10);
  await page.evaluate((accountId) => {
    const { fileSystem } = window.preview.services;
    fileSystem.remove(`${fileSystem.documentDirectoryUri}accounts/${accountId}/originals/`);
  }, phone.account.id);
  await phone.tap(t("viewer.readLabel"));
  await expect(phone.getText(t("label.missing.title"))).toBeVisible();
  await phone.saveScreenshot("label/missing-file");
});

test("label reading", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  const { page, t } = phone;
  await openLabelSheet(phone, REPORT.title, "Carton_Label_01");
  await expect(phone.getButton("PO 4512")).toBeVisible();
  await phone.saveScreenshot("label/values");
  await phone.tap(t("label.actions.po"));
  await phone.saveScreenshot("label/replace-po");
  await phone.tap(t("label.replacePo.confirm"));
  await phone.tap(t("label.showText"));
  await phone.saveScreenshot("label/full-text");

  for (const [name, photoName, title] of [
    ["no-text", "Carton_Overview_01", "label.empty.title"],
    ["no-values", "Carton_Dimensions_01", "label.noValues.title"],
  ]) {
    await page.mouse.click(10, 10);
    await phone.tap(t("common.back"));
    await page.getByRole("button", { name: photoName }).click();
    await phone.tap(t("viewer.readLabel"));
    await expect(phone.getText(t(title))).toBeVisible();
    await phone.saveScreenshot(`label/${name}`);
  }
});
