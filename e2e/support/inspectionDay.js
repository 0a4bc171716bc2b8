/** The steps of e2e/inspectionDay.spec.js. Each names the screens that it starts and ends on. */
import { createEmailAddress, getField, requestCode, submitCode } from "./accountSteps";
import { selectRadio, takePhoto } from "./camera";
import { expect } from "./fixtures";
import { getTile, selectPhotos } from "./gallery";
import { openShortcut } from "./groups";
import { drawSignature, getInput, getRow } from "./inspectionActions";

const EXPORT_TIMEOUT_MS = 180_000;

export const goBack = (phone) => phone.tap(phone.t("common.back"));

/** Sign-in to Reports. Returns the new account's credentials. */
export async function signUp(phone, api) {
  const account = { email: createEmailAddress(), password: "mật khẩu của Lan" };
  await requestCode(phone, "signUp", account);
  await submitCode(phone, "signUp", (await api.getLatestMail(account.email)).code);
  await expect(phone.getButton(phone.t("reports.newReport"))).toBeVisible();
  return account;
}

/** Reports to Report. */
export async function createReport(phone, { title, templateName, lotSize }) {
  const { t } = phone;
  await phone.tap(t("reports.newReport"));
  await phone.getText(t("reports.source.blank")).click();
  await phone.getText(templateName).click();
  await getField(phone, t("reports.fields.title")).fill(title);
  await phone.tap(t("reports.create"));
  await phone.tap(/^AQL,/);
  await getInput(phone, t("aql.lotSize")).fill(lotSize);
  await phone.tap(t("aql.saveToReport"));
  await goBack(phone);
}

/** On Capture. */
export async function selectItem(phone, itemName) {
  await phone.tap(new RegExp(`^${phone.t("capture.items.active", { name: "" })}`));
  await phone.page.getByRole("dialog").getByText(itemName, { exact: true }).click();
}

/** On Capture, with an item that has no photo. */
export async function takePhotos(phone, description, photoCount) {
  await phone.tap(description);
  for (let count = 1; count <= photoCount; count += 1) await takePhoto(phone, count);
}

/** On Capture, with an item that has no photo. Logs a Major defect on two pieces. */
export async function logDefect(phone, description) {
  const { t } = phone;
  await phone.tap(t("capture.defect.enter"));
  await selectRadio(phone, t("defects.class.major"));
  await phone.tap(description);
  await takePhoto(phone, 1);
  await phone.tap(t("capture.defect.addPiece"));
  await expect(phone.getText(t("capture.defect.quantity", { count: 2 }))).toBeVisible();
  await phone.tap(t("common.done"));
}

/** Report to Report. Of the two samples, the second is out of tolerance. */
export async function measureLength(phone, itemName) {
  const { t } = phone;
  const getSampleInput = (number) =>
    getInput(phone, `${t("item.measurements.sample", { number })} · cm`);
  await phone.getText(itemName).click();
  await getRow(phone, t("item.measurements.add")).click();
  await phone.tap(t("item.measurements.suggestions.length"));
  await getInput(phone, t("item.measurements.specifiedValue")).fill("45");
  await getInput(phone, t("item.measurements.tolerance")).fill("0,5");
  await phone.tap(t("common.save"));
  await getSampleInput(1).fill("45,2");
  await phone.tap(t("item.measurements.addSample"));
  await getSampleInput(2).fill("45,8");
  await phone.tap(t("common.done"));
  await expect(phone.getText(t("item.measurements.outCount", { outCount: 1 }))).toBeVisible();
  await goBack(phone);
}

/** On Gallery. */
export async function renamePhoto(phone, name, newName) {
  const { t } = phone;
  await selectPhotos(phone, [name]);
  await phone.tap(t("common.rename"));
  await phone.getText(t("gallery.typeName")).click();
  await getField(phone, t("gallery.nameLabel")).fill(newName);
  await phone.tap(t("common.save"));
  await expect(getTile(phone, newName)).toBeVisible();
}

/** On Gallery. */
export async function movePhoto(phone, name, itemName) {
  await selectPhotos(phone, [name]);
  await phone.tap(phone.t("gallery.move"));
  await phone.page.getByRole("dialog").getByText(itemName, { exact: true }).click();
  await expect(getTile(phone, name)).toBeHidden();
}

/** On Gallery. */
export async function deleteAndUndo(phone, name) {
  await selectPhotos(phone, [name]);
  await phone.tap(phone.t("common.delete"));
  await expect(getTile(phone, name)).toBeHidden();
  await phone.tap(phone.t("common.undo"));
  await expect(getTile(phone, name)).toBeVisible();
}

/** Report to Result. `signerNames` maps each signer's role to their name. */
export async function confirmAndSign(phone, signerNames) {
  const { t } = phone;
  await getRow(phone, t("reports.resultAndDefects")).click();
  await phone.tap(t("result.confirm.action"));
  await getRow(phone, t("result.confirm.pass")).click();
  for (const [role, name] of Object.entries(signerNames)) {
    await getRow(phone, t(`result.signatures.${role}`)).click();
    await getInput(phone, t("result.signatures.name")).fill(name);
    await drawSignature(phone);
    await phone.tap(t("result.signatures.save"));
    await expect(phone.getText(name)).toBeVisible();
  }
}

/** On Export, once a file is being built. Returns its bytes. */
export async function receiveExport(phone) {
  const { t } = phone;
  await phone.getButton(t("common.share")).waitFor({ timeout: EXPORT_TIMEOUT_MS });
  const { bytes } = await phone.receiveSharedFile(() => phone.tap(t("common.share")));
  await phone.getButton(t("common.close")).click({ position: { x: 10, y: 10 } });
  return bytes;
}

/** On Export. `choices` are the labels of the format and, for Excel, the layout. */
export async function exportFile(phone, ...choices) {
  for (const choice of choices) await selectRadio(phone, choice);
  await phone.tap(phone.t("exporting.generate"));
  return receiveExport(phone);
}

/** Report to Report. */
export async function exportWordFile(phone) {
  await openShortcut(phone, "export");
  const bytes = await exportFile(phone, "Word");
  await goBack(phone);
  return bytes;
}
