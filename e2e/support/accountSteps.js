import { randomUUID } from "node:crypto";

export const FIVE_REPORTS = ["A", "B", "C", "D", "E"].map((letter) => ({
  title: `Lot ${letter}`,
  items: [],
}));

export function createEmailAddress() {
  return `lan.${randomUUID().slice(0, 8)}@example.com`;
}

export function getField({ page }, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Opens the sign-up or reset screen, by its `flow` key in the translations, and asks for a code. */
export async function requestCode(phone, flow, { email, password }) {
  const { t } = phone;
  await phone.tap(t(flow === "signUp" ? "account.createFreeAccount" : "account.forgotPassword"));
  await getField(phone, t(`account.${flow}.password`)).fill(password);
  await getField(phone, t("account.email")).last().fill(email);
  await phone.tap(t("account.code.send"));
  await getField(phone, t("account.code.label")).waitFor();
}

export async function submitCode(phone, flow, code) {
  await getField(phone, phone.t("account.code.label")).fill(code);
  await phone.tap(phone.t(`account.${flow}.confirm`));
}

export async function openAccountScreen(phone) {
  await phone.openTab("settings");
  await phone.getText(phone.account.email).click();
}

export async function signOut(phone) {
  await openAccountScreen(phone);
  await phone.getText(phone.t("account.signOut.action")).click();
  await phone.tap(phone.t("account.signOut.action"));
  await phone.getButton(phone.t("account.signIn")).waitFor();
}

export async function submitAccountDeletion(phone, password) {
  await getField(phone, phone.t("account.password")).fill(password);
  await phone.tap(phone.t("account.deletion.action"));
}

/** Makes the app see a return to the foreground. */
export function foregroundApp({ page }) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
