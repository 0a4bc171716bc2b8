import {
  createEmailAddress,
  foregroundApp,
  openAccountScreen,
  requestCode,
  signOut,
  submitAccountDeletion,
  submitCode,
} from "./support/accountSteps";
import { expect, test } from "./support/fixtures";

const LOT_A = {
  title: "Lot A",
  items: [{ name: "Carton", photos: [{ description: "Side view", sample: "carton-side" }] }],
};
const TAKEOVER_QUESTION = "Signed in on another device. Continue here?";
const DAY_MS = 24 * 60 * 60 * 1000;

test("acceptance 11: signing in on phone 2 signs phone 1 out, which keeps its data", async ({
  openPhone,
}) => {
  const firstPhone = await openPhone({ reports: [LOT_A] });
  const { account } = firstPhone;
  const secondPhone = await openPhone({ account, isSignedIn: false });

  await secondPhone.submitSignIn(account);
  await expect(secondPhone.getText(TAKEOVER_QUESTION)).toBeVisible();
  await secondPhone.tap("Continue here");
  await expect(secondPhone.page.getByText("No reports yet.")).toBeVisible();

  await foregroundApp(firstPhone);
  await expect(firstPhone.getText("Signed out: account used on another device")).toBeVisible();
  await firstPhone.submitSignIn(account);
  await firstPhone.tap("Continue here");
  await expect(firstPhone.getText("Lot A")).toBeVisible();
});

test("sign-up needs the mailed code", async ({ openPhone, api }) => {
  const phone = await openPhone({ isSignedIn: false });
  const email = createEmailAddress();
  await requestCode(phone, "signUp", {
    email: ` ${email.toUpperCase()}`,
    password: "a long password",
  });
  const { code } = await api.getLatestMail(email);

  await submitCode(phone, "signUp", code === "000000" ? "111111" : "000000");
  await expect(phone.getText(phone.t("errors.invalid_code"))).toBeVisible();
  await submitCode(phone, "signUp", code);

  await phone.openTab("settings");
  await expect(phone.getText(email)).toBeVisible();
});

test("a password reset signs in, and the new password works afterwards", async ({
  openPhone,
  api,
}) => {
  const phone = await openPhone({ reports: [LOT_A], isSignedIn: false });
  const account = { ...phone.account, password: "mật khẩu mới" };

  await requestCode(phone, "reset", account);
  await submitCode(phone, "reset", (await api.getLatestMail(account.email)).code);
  await signOut(phone);
  await phone.signIn(account);

  await expect(phone.getText("Lot A")).toBeVisible();
});

test("an unreachable server shows Retry, which signs in once it is back", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [LOT_A], isSignedIn: false });
  await phone.setOffline(true);
  await phone.submitSignIn(phone.account);
  await expect(phone.getText(phone.t("errors.network_error"))).toBeVisible();

  await phone.setOffline(false);
  await phone.tap("Retry");

  await expect(phone.getText("Lot A")).toBeVisible();
});

test("a signed-in phone starts offline six weeks later, with its reports and plan", async ({
  openPhone,
}) => {
  const phone = await openPhone({ plan: "pro", reports: [LOT_A] });
  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(Date.now() + 42 * DAY_MS);

  await phone.restart();

  await expect(phone.getText("Lot A")).toBeVisible();
  await phone.openTab("settings");
  await expect(phone.page.getByText(/^Pro until/)).toBeVisible();
});

test("another account on the same phone sees none of the first one's data", async ({
  openPhone,
  api,
}) => {
  const phone = await openPhone({ reports: [LOT_A] });
  const firstAccount = phone.account;

  await signOut(phone);
  await phone.signIn(await api.createAccount());
  await expect(phone.page.getByText("No reports yet.")).toBeVisible();
  await expect(phone.page.getByText("Lot A")).toHaveCount(0);

  await signOut(phone);
  await phone.signIn(firstAccount);
  await expect(phone.getText("Lot A")).toBeVisible();
});

test("a deleted account's reports stay exportable until sign-out", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [LOT_A] });
  const { t, account } = phone;
  await openAccountScreen(phone);
  await phone.getText("Delete account").click();
  await submitAccountDeletion(phone, account.password);
  await expect(phone.getText(t("account.deleted.notice"))).toBeVisible();

  await phone.restart();
  await phone.openReport("Lot A");
  await phone.page.getByRole("button", { name: /^Export/ }).click();
  await phone.tap("Generate");
  const file = await phone.receiveSharedFile(() => phone.tap("Share"));
  expect(file.fileName).toMatch(/Lot A.*\.docx$/);

  await phone.restart();
  await openAccountScreen(phone);
  await phone.getText("Sign out").click();
  await phone.tap("Erase and sign out");
  await phone.submitSignIn(account);
  await expect(phone.getText(t("errors.invalid_credentials"))).toBeVisible();
  expect(await phone.queryDatabase("SELECT id FROM reports")).toEqual([]);
});
