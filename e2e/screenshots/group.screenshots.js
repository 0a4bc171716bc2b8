import { CHAIR_REPORT } from "../../dev/seed/sampleReports";
import { expect, test } from "../support/fixtures";
import {
  openShareLink,
  openShortcut,
  readJoinCode,
  removeMember,
  submitJoinCode,
} from "../support/groups";

const REPORT = {
  title: "Bộ bàn ghế ăn gỗ sồi mở rộng sáu chỗ ngồi, hoàn thiện dầu lau màu óc chó nhạt",
  items: [CHAIR_REPORT.items[1]],
};

test("group", async ({ openPhone }) => {
  const leader = await openPhone({ plan: "pro", reports: [REPORT] });
  const member = await openPhone({ plan: "free" });
  const { t } = leader;
  await leader.openReport(REPORT.title);
  await openShortcut(leader, "group");
  await leader.saveScreenshot("group/01-start");
  await leader.setOffline(true);
  await leader.saveScreenshot("group/02-start-offline");
  await leader.setOffline(false);
  await leader.tap(t("group.start.action"));
  const joinCode = await readJoinCode(leader);

  await member.tap(t("reports.joinGroup"));
  await member.saveScreenshot("group/03-join");
  await member.page.getByLabel(t("group.join.codeLabel")).fill("0000-0000-0000");
  await member.tap(t("group.join.action"));
  await member.saveScreenshot("group/04-join-refused");
  await submitJoinCode(member, joinCode);
  await openShortcut(member, "group");
  await member.saveScreenshot("group/05-member");
  await member.tap(t("group.leave.action"));
  await member.saveScreenshot("group/06-leave");
  await member.tap(t("common.cancel"));

  await leader.saveScreenshot("group/07-leader");
  await leader.tap(t("common.back"));
  await openShortcut(leader, "export");
  await leader.saveScreenshot("group/07-export-summary");
  await leader.tap(t("common.back"));
  await openShortcut(leader, "group");
  await leader.tap(t("group.close.action"));
  await leader.saveScreenshot("group/08-close");
  await leader.setOffline(true);
  await leader.saveScreenshot("group/09-close-offline");
  await leader.tap(t("group.close.cancel"));
  await leader.saveScreenshot("group/10-leader-offline");
  await leader.setOffline(false);

  await removeMember(leader, member);
  await expect(member.getText(t("group.former.title"))).toBeVisible();
  await member.saveScreenshot("group/11-former-member");
  await member.setSwitches({ cameraPermission: "blocked" });
  await member.tap(t("group.former.joinAgain"));
  await member.tap(t("group.join.action"));
  await member.saveScreenshot("group/12-join-without-camera");

  await leader.tap(t("group.close.action"));
  await leader.tap(t("group.close.action"));
  await expect(leader.getText(t("group.closed.title"))).toBeVisible();
  await leader.saveScreenshot("group/13-closed");
});

test("share link", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [REPORT] });
  const { t, page } = phone;
  await openShareLink(phone);
  await phone.saveScreenshot("sharing/01-create");

  const heldRoute = new Promise((resolve) => page.route("**/shares/**", resolve));
  await phone.tap(t("sharing.create.action"));
  await phone.saveScreenshot("sharing/02-uploading");
  await (await heldRoute).abort();
  await phone.saveScreenshot("sharing/03-failed");
  await page.unroute("**/shares/**");

  await phone.tap(t("common.retry"));
  await expect(phone.getButton(t("sharing.send"))).toBeVisible();
  await phone.saveScreenshot("sharing/04-link");
  await phone.tap(t("sharing.revoke.action"));
  await phone.saveScreenshot("sharing/05-revoke");
});
