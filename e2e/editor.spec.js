import { createHash } from "node:crypto";

import sharp from "sharp";

import { SCRATCH_REPORT, dragOnPhoto, openEditor, selectTool } from "./support/editor";
import { expect, test } from "./support/fixtures";

const computeHash = (bytes) => createHash("sha256").update(bytes).digest("hex");

function getShownAspectRatio({ page }) {
  const image = page.getByTestId("viewer-current-page").locator("img").last();
  return image.evaluate((element) => element.naturalWidth / element.naturalHeight);
}

async function saveEdit(phone) {
  await phone.tap(phone.t("common.save"));
  await expect(phone.getText(phone.t("viewer.edited"))).toBeVisible();
  const [{ edited_path: editedPath }] = await phone.queryDatabase("SELECT edited_path FROM photos");
  return editedPath;
}

test("acceptance 4: a crop is shown, and Revert restores the unchanged original", async ({
  openPhone,
}) => {
  const phone = await openPhone({ plan: "pro", reports: [SCRATCH_REPORT] });
  const { originalPath } = phone.reports[0].items[0].photos[0];
  const originalHash = computeHash(await phone.readAccountFile(originalPath));
  await openEditor(phone);

  await selectTool(phone, "crop");
  await dragOnPhoto(phone, [1, 0.5], [0.5, 0.5], { isCropping: true });
  const editedPath = await saveEdit(phone);

  await expect.poll(() => getShownAspectRatio(phone)).toBeCloseTo(600 / 900, 1);

  await phone.tap(phone.t("viewer.revert"));
  await expect(phone.getText(phone.t("viewer.revertTitle"))).toBeVisible();
  await phone.tap(phone.t("viewer.revert"));

  await expect.poll(() => getShownAspectRatio(phone)).toBeCloseTo(1200 / 900);
  expect(computeHash(await phone.readAccountFile(originalPath))).toBe(originalHash);
  await expect(phone.readAccountFile(editedPath)).rejects.toThrow("No such file");
});

test("a line drawn on a rotated photo is saved where the finger drew it", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [SCRATCH_REPORT] });
  await openEditor(phone);

  await selectTool(phone, "rotate");
  await phone.page.getByRole("radio", { name: phone.t("editor.colors.blue") }).click();
  await dragOnPhoto(phone, [0.2, 0.25], [0.6, 0.25], { aspectRatio: 3 / 4 });
  const editedBytes = await phone.readAccountFile(await saveEdit(phone));

  const pixel = { left: 0.4 * 900, top: 0.25 * 1200, width: 1, height: 1 };
  const [red, , blue] = await sharp(editedBytes).extract(pixel).raw().toBuffer();
  expect(blue - red).toBeGreaterThan(200);
});
