import { MUG_REPORT } from "../../dev/seed/sampleReports";
import {
  createEmailAddress,
  FIVE_REPORTS,
  foregroundApp,
  openAccountScreen,
  requestCode,
  submitAccountDeletion,
  submitCode,
} from "../support/accountSteps";
import { test } from "../support/fixtures";

async function saveState(phone, name, expectedText) {
  await phone.getText(expectedText).first().waitFor();
  await phone.saveScreenshot(`accounts/${name}`);
}

test("signed-out screens", async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: false });
  const { t, account } = phone;
  await saveState(phone, "sign-in", t("account.signIn"));
  await phone.tap(t("account.signIn"));
  await saveState(phone, "sign-in-invalid", t("account.validation.emailRequired"));
  await phone.setOffline(true);
  await phone.submitSignIn(account);
  await saveState(phone, "sign-in-unreachable", t("errors.network_error"));
  await phone.setOffline(false);

  await phone.tap(t("account.forgotPassword"));
  await saveState(phone, "reset", t("account.reset.title"));
  await phone.tap(t("common.back"));
  await requestCode(phone, "signUp", account);
  await submitCode(phone, "signUp", "482913");
  await saveState(phone, "sign-up-wrong-code", t("errors.invalid_code"));
  await phone.tap(t("common.back"));
  await saveState(phone, "sign-up", t("account.signUp.title"));
});

test("takeover", async ({ openPhone }) => {
  const firstPhone = await openPhone();
  const { t, account } = firstPhone;
  const secondPhone = await openPhone({ account, isSignedIn: false });
  await secondPhone.submitSignIn(account);
  await saveState(secondPhone, "takeover", t("account.takeover.title"));
  await secondPhone.tap(t("account.takeover.confirm"));
  await secondPhone.openTab("settings");
  await foregroundApp(firstPhone);
  await saveState(firstPhone, "takeover-signed-out", t("account.revoked.session_replaced"));
});

test("settings and account on Pro, with a long address", async ({ openPhone, api }) => {
  const email = `quality.assurance.department.binh-duong.furniture-factory.${createEmailAddress()}`;
  const response = await api.request.post("/dev/accounts", { data: { plan: "pro", email } });
  const phone = await openPhone({ account: await response.json(), reports: [MUG_REPORT] });
  const { t } = phone;
  await phone.openTab("settings");
  await saveState(phone, "settings-pro", email);
  await openAccountScreen(phone);
  await saveState(phone, "account-pro", t("account.plan.pro"));
  await phone.getText(t("account.signOut.action")).click();
  await saveState(phone, "account-sign-out", t("account.signOut.title"));
  await phone.tap(t("common.cancel"));
  await phone.getText(t("account.deletion.action")).click();
  await submitAccountDeletion(phone, "wrong");
  await saveState(phone, "deletion", t("account.deletion.wrongPassword"));
  await submitAccountDeletion(phone, phone.account.password);
  await saveState(phone, "deletion-done", t("account.deleted.notice"));
  await phone.getText(t("account.signOut.action")).click();
  await saveState(phone, "deletion-sign-out", t("account.deleted.signOutTitle"));
});

test("free plan and upgrade sheet", async ({ openPhone }) => {
  const phone = await openPhone({
    reports: FIVE_REPORTS,
    switches: { purchaseOutcome: "pending" },
  });
  const { t } = phone;
  await phone.tap(t("reports.newReport"));
  await saveState(phone, "upgrade-limit", t("upgrade.purchase"));
  await phone.tap(t("upgrade.purchase"));
  await saveState(phone, "upgrade-pending", t("upgrade.notices.pending"));
  await phone.tap(t("upgrade.dismiss"));
  await phone.openTab("settings");
  await phone.getText(t("settings.recentlyDeleted")).scrollIntoViewIfNeeded();
  await saveState(phone, "settings-free", t("settings.recentlyDeleted"));
  await openAccountScreen(phone);
  await saveState(phone, "account-free", t("account.oneDevice"));
  await phone.setSwitches({ purchaseOutcome: "unavailable" });
  await phone.tap(t("upgrade.purchase"));
  await saveState(phone, "upgrade-unavailable", t("upgrade.notices.unavailable"));
});
