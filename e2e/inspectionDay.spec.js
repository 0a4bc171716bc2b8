import { takeOverAccount } from "./support/backup";
import { selectRadio } from "./support/camera";
import { readExcelFile, readPdfFile, readWordFile, readZipFile } from "./support/exportedFiles";
import { expect, test } from "./support/fixtures";
import { getTile } from "./support/gallery";
import { joinGroup, openShortcut, readJoinCode } from "./support/groups";
import * as steps from "./support/inspectionDay";

/** Set INSPECTION_DAY_PHOTO_COUNT=300 for a full day. */
const PHOTO_COUNT = Number(process.env.INSPECTION_DAY_PHOTO_COUNT ?? 8);
const TRANSFER_TIMEOUT_MS = 60_000 + PHOTO_COUNT * 1000;
const REPORT = { title: "Ghế gỗ sồi, kiểm final", templateName: "Nội thất", lotSize: "1200" };
const SIGNER_NAMES = { inspector: "Trần Thị Lan", factory: "Nguyễn Văn Đức" };
const CARTON_PHOTO_COUNT = 4;
const PRODUCT_PHOTO_COUNT = PHOTO_COUNT - CARTON_PHOTO_COUNT - 1;

const formatName = (stem, sequence) => `${stem}_${String(sequence).padStart(2, "0")}`;
const getCartonName = (sequence) => formatName("Thùng carton_Chồng thùng", sequence);
const TYPED_NAME = "Thùng số 17 bị ướt";
const DEFECT_PHOTO_NAME = "Ngoại quan_Trầy xước_01";
/** The report's photos in order, after the corrections. */
const EXPECTED_NAMES = [
  TYPED_NAME,
  getCartonName(3),
  getCartonName(4),
  "Đóng gói_Chồng thùng_01",
  ...Array.from({ length: PRODUCT_PHOTO_COUNT }, (_, index) =>
    formatName("Sản phẩm_Mặt trước", index + 1),
  ),
  DEFECT_PHOTO_NAME,
];
const NAME_PATTERN = new RegExp(`(?:${EXPECTED_NAMES.join("|")})(?!\\d)`, "g");

const listPhotoNames = (text) => text.replaceAll("\n", " ").match(NAME_PATTERN);
const listWordPhotoNames = async (bytes) =>
  (await readWordFile(bytes)).photos.map((photo) => photo.name);

function waitForTransfer(phone, key) {
  return phone.getText(phone.t(key)).first().waitFor({ timeout: TRANSFER_TIMEOUT_MS });
}

test.use({ language: "vi", viewport: { width: 360, height: 640 } });

test("a new user's inspection day, from sign-up to a group on a restored phone", async ({
  openPhone,
  api,
}) => {
  test.setTimeout(240_000 + PHOTO_COUNT * 3000);
  const phone = await openPhone({ isSignedIn: false });
  const { t } = phone;
  const account = await test.step("sign up", () => steps.signUp(phone, api));
  await phone.setOffline(true);
  await test.step("start from a template", () => steps.createReport(phone, REPORT));

  await test.step("take photos and log a defect", async () => {
    await phone.tap(t("common.takePhotos"));
    await steps.takePhotos(phone, "Chồng thùng", CARTON_PHOTO_COUNT);
    await steps.selectItem(phone, "Sản phẩm");
    await steps.takePhotos(phone, "Mặt trước", PRODUCT_PHOTO_COUNT);
    await steps.selectItem(phone, "Ngoại quan");
    await steps.logDefect(phone, "Trầy xước");
    await phone.tap(t("common.close"));
  });

  await test.step("measure", () => steps.measureLength(phone, "Sản phẩm"));

  await test.step("correct mistakes", async () => {
    await openShortcut(phone, "gallery");
    await steps.renamePhoto(phone, getCartonName(1), TYPED_NAME);
    await steps.movePhoto(phone, getCartonName(2), "Đóng gói");
    await steps.deleteAndUndo(phone, getCartonName(3));
    await steps.goBack(phone);
  });

  await test.step("confirm and sign", () => steps.confirmAndSign(phone, SIGNER_NAMES));
  await phone.tap(t("result.export"));

  await test.step("export Word", async () => {
    const { text, photos } = await readWordFile(await steps.exportFile(phone, "Word"));
    expect(photos.map((photo) => photo.name)).toEqual(EXPECTED_NAMES);
    for (const expectedText of [...Object.values(SIGNER_NAMES), "45,8"]) {
      expect(text).toContain(expectedText);
    }
  });

  for (const [layout, expectedNames] of [
    ["photoGrid", EXPECTED_NAMES],
    ["itemTable", EXPECTED_NAMES],
    ["defectSummary", [DEFECT_PHOTO_NAME]],
  ]) {
    await test.step(`export Excel as ${layout}`, async () => {
      const bytes = await steps.exportFile(phone, "Excel", t(`exporting.layouts.${layout}`));
      const { text, images } = await readExcelFile(bytes);
      expect(listPhotoNames(text)).toEqual(expectedNames);
      expect(images).toHaveLength(expectedNames.length + Object.keys(SIGNER_NAMES).length);
    });
  }

  await test.step("export PDF", async () => {
    const bytes = await steps.exportFile(phone, "PDF");
    expect(listPhotoNames((await readPdfFile(bytes)).text)).toEqual(EXPECTED_NAMES);
  });

  await test.step("export a zip", async () => {
    await selectRadio(phone, "Word");
    await phone.tap(t("exporting.zip"));
    await phone.tap(new RegExp(`^${t("exporting.qualities.original")}`));
    const files = await readZipFile(await steps.receiveExport(phone));
    const paths = [...files.keys()];
    const document = files.get(paths.find((path) => path.endsWith(".docx")));
    expect(listPhotoNames(paths.join("\n"))).toEqual(EXPECTED_NAMES);
    expect(await listWordPhotoNames(document)).toEqual(EXPECTED_NAMES);
  });

  await test.step("upgrade and back up", async () => {
    await phone.setOffline(false);
    await phone.restart();
    await phone.openTab("settings");
    await phone.getText(t("backup.backUpNow")).click();
    await phone.tap(t("upgrade.purchase"));
    await expect(phone.getText(t("upgrade.activated"))).toBeVisible();
    await phone.tap(t("backup.first.confirm"));
    await waitForTransfer(phone, "backup.phases.complete");
  });

  const leader = await openPhone({ isSignedIn: false });
  await test.step("restore on a second phone", async () => {
    await takeOverAccount(leader, account);
    await leader.tap(t("backup.restore"));
    await waitForTransfer(leader, "backup.badge.backedUp");
    await leader.openReport(REPORT.title);
    expect(await listWordPhotoNames(await steps.exportWordFile(leader))).toEqual(EXPECTED_NAMES);
  });

  const member = await openPhone();
  await test.step("work in a group with a third phone", async () => {
    await openShortcut(leader, "group");
    await leader.tap(t("group.start.action"));
    await joinGroup(member, await readJoinCode(leader));
    await member.tap(t("common.takePhotos"));
    await steps.selectItem(member, "Thử nghiệm tại chỗ");
    await steps.takePhotos(member, "Kích thước", 1);
    await member.tap(t("common.close"));
    await openShortcut(member, "gallery");
    await steps.renamePhoto(member, getCartonName(4), "Thùng số 20");

    await steps.goBack(leader);
    await openShortcut(leader, "gallery");
    await expect(getTile(leader, "Thùng số 20")).toBeVisible({ timeout: TRANSFER_TIMEOUT_MS });
    await steps.goBack(leader);
    await leader.getText("Thử nghiệm tại chỗ").click();
    await expect(leader.getButton("Thử nghiệm tại chỗ_Kích thước_01")).toBeVisible();
  });
});
