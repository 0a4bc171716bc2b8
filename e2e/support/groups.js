import { expect } from "@playwright/test";

const JOIN_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

/** Presses a tile of the Report screen, whose accessible name continues with its status. */
export function openShortcut({ page, t }, name) {
  return page
    .getByRole("button", { name: new RegExp(`^${t(`reports.shortcuts.${name}`)}`) })
    .filter({ visible: true })
    .click();
}

export function readJoinCode(leader) {
  return leader.page.getByText(JOIN_CODE_PATTERN).innerText();
}

/** Goes from Reports to the Group screen of the first report, and returns the new group's code. */
export async function startGroup(leader) {
  await leader.openReport(leader.reports[0].title);
  await openShortcut(leader, "group");
  await leader.tap(leader.t("group.start.action"));
  return readJoinCode(leader);
}

/** Types `joinCode` on the Join screen, and waits for the report to open. */
export async function submitJoinCode(member, joinCode) {
  await member.page.getByLabel(member.t("group.join.codeLabel")).fill(joinCode);
  await member.tap(member.t("group.join.action"));
  await expect(member.getButton(member.t("common.takePhotos"))).toBeVisible();
}

export async function joinGroup(member, joinCode) {
  await member.tap(member.t("reports.joinGroup"));
  await submitJoinCode(member, joinCode);
}

/** Removes `member` on the leader's Group screen. */
export async function removeMember(leader, member) {
  await leader.tap(leader.t("group.remove.label", { email: member.account.email }));
  await leader.tap(leader.t("common.remove"));
  await expect(leader.getText(member.account.email)).toBeHidden();
}

/** Goes from Reports through a Word export of the first report to the ShareLink screen. */
export async function openShareLink(phone) {
  await phone.openReport(phone.reports[0].title);
  await openShortcut(phone, "export");
  await phone.tap(phone.t("exporting.generate"));
  await phone.getText(phone.t("exporting.shareByQr")).click();
}
