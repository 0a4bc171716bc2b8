import { expect } from "./fixtures";

const TRANSFER_TIMEOUT_MS = 60_000;

/** Starts the phone's first backup from Settings. */
export async function startBackup(phone) {
  await phone.openTab("settings");
  await phone.getText(phone.t("backup.backUpNow")).click();
  await phone.tap(phone.t("backup.first.confirm"));
}

/** Waits until the text of `key` in the `backup` translations is on the screen. */
export function waitForBackupText(phone, key) {
  return expect(phone.getText(phone.t(`backup.${key}`)).first()).toBeVisible({
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export async function backUp(phone) {
  await startBackup(phone);
  await waitForBackupText(phone, "phases.complete");
}

/** Signs `phone` in to an account that is in use on another phone. */
export async function takeOverAccount(phone, account) {
  await phone.submitSignIn(account);
  await phone.tap(phone.t("account.takeover.confirm"));
}

/** Answers each of the phone's uploads with the server's refusal `code`, until `unrouteAll`. */
export function refuseUploads({ page }, code) {
  const headers = { "Access-Control-Allow-Origin": "*" };
  return page.route("**/media/**", (route) =>
    route.fulfill({ status: 413, headers, json: { code } }),
  );
}
