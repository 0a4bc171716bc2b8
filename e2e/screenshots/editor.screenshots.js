import { SCRATCH_REPORT, addLabel, dragOnPhoto, openEditor, selectTool } from "../support/editor";
import { expect, test } from "../support/fixtures";

const LABELS = { en: "Scratch, 45 mm", vi: "Vết xước dài 45 mm" };

test("editor", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [SCRATCH_REPORT] });
  const { page, t } = phone;
  await openEditor(phone);
  await expect(phone.getText(t("editor.hints.draw"))).toBeVisible();
  await phone.saveScreenshot("editor/01-opened");

  await addLabel(phone, LABELS[phone.language]);
  await dragOnPhoto(phone, [0.5, 0.5], [0.28, 0.14]);
  await phone.saveScreenshot("editor/02-text-selected");

  await selectTool(phone, "arrow");
  await dragOnPhoto(phone, [0.2, 0.22], [0.33, 0.38]);
  await selectTool(phone, "highlight");
  await dragOnPhoto(phone, [0.35, 0.77], [0.75, 0.85]);
  await selectTool(phone, "circle");
  await dragOnPhoto(phone, [0.28, 0.33], [0.8, 0.68]);
  await phone.saveScreenshot("editor/03-marks");

  await selectTool(phone, "crop");
  await dragOnPhoto(phone, [1, 1], [0.85, 0.9], { isCropping: true });
  await phone.saveScreenshot("editor/04-crop");

  await selectTool(phone, "rotate");
  await phone.tap(t("editor.applyCrop"));
  await selectTool(phone, "text");
  await addLabel(phone, "划痕");
  await phone.saveScreenshot("editor/05-unsupported-text");

  await page.getByRole("textbox").last().fill(`${LABELS.vi}. `.repeat(5));
  await phone.tap(t("common.done"));
  await phone.saveScreenshot("editor/06-rotated-long-text");

  await phone.tap(t("common.cancel"));
  await phone.saveScreenshot("editor/07-discard");
  await phone.tap(t("common.keepEditing"));

  await phone.setSwitches({ freeBytes: 0 });
  await phone.tap(t("common.save"));
  await expect(phone.getText(t("common.saveFailed"))).toBeVisible();
  await phone.saveScreenshot("editor/08-save-failed");

  await phone.setSwitches({ freeBytes: 10 ** 9 });
  await phone.tap(t("common.save"));
  await expect(phone.getText(t("viewer.edited"))).toBeVisible();
  await phone.saveScreenshot("editor/09-saved");

  await phone.setSwitches({ failingReadPattern: "edits/" });
  await phone.tap(t("common.edit"));
  await expect(phone.getText(t("editor.openFailedTitle"))).toBeVisible();
  await phone.saveScreenshot("editor/10-open-failed");
});
