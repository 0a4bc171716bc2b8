import { expect, test } from "./support/fixtures";
import { getTile } from "./support/gallery";
import {
  joinGroup,
  openShortcut,
  readJoinCode,
  removeMember,
  startGroup,
  submitJoinCode,
} from "./support/groups";

const REPORT = {
  title: "Lot A",
  items: [{ name: "Carton", photos: [{ description: "Side view", sample: "carton-side" }] }],
};
const PHOTO_NAME = "Carton_Side view_01";
const SYNC_TIMEOUT_MS = 10_000;
/** Longer than the polling interval, so that a phone which still synced would have pulled. */
const QUIET_PERIOD_MS = 6_000;

const goBack = (phone) => phone.tap(phone.t("common.back"));

/** Renames a photo from the gallery, and returns there. */
async function renamePhoto(phone, name, newName) {
  const { page, t } = phone;
  await getTile(phone, name).click();
  await phone.tap(t("common.more"));
  await phone.tap(t("common.rename"));
  await phone.getText(t("gallery.typeName")).click();
  await page.getByLabel(t("gallery.nameLabel")).fill(newName);
  await phone.tap(t("common.save"));
  await goBack(phone);
}

async function openGroup(openPhone) {
  const leader = await openPhone({ plan: "pro", reports: [REPORT] });
  const member = await openPhone({ plan: "free" });
  await joinGroup(member, await startGroup(leader));
  return { leader, member };
}

test("acceptance 10: a rename reaches the leader, and a removed member stops updating", async ({
  openPhone,
}) => {
  const { leader, member } = await openGroup(openPhone);
  await goBack(leader);
  await openShortcut(leader, "gallery");
  await openShortcut(member, "gallery");

  await renamePhoto(member, PHOTO_NAME, "Renamed by B");
  await expect(getTile(leader, "Renamed by B")).toBeVisible({ timeout: SYNC_TIMEOUT_MS });

  await goBack(leader);
  await openShortcut(leader, "group");
  await removeMember(leader, member);
  await goBack(leader);
  await openShortcut(leader, "gallery");
  const push = leader.page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes("Renamed after removal")),
  );
  await renamePhoto(leader, "Renamed by B", "Renamed after removal");
  expect((await push).status()).toBe(200);

  await member.page.waitForTimeout(QUIET_PERIOD_MS);
  await expect(getTile(member, "Renamed by B")).toBeVisible();
  await goBack(member);
  await expect(member.getText(member.t("common.readOnly"))).toBeVisible();
});

test("a scanned code joins the group", async ({ openPhone }) => {
  const leader = await openPhone({ plan: "pro", reports: [REPORT] });
  const joinCode = await startGroup(leader);
  const liveBarcode = { type: "qr", data: `Lotmark group ${joinCode}` };
  const member = await openPhone({ plan: "free", switches: { liveBarcode } });
  await member.tap(member.t("reports.joinGroup"));
  await expect(member.getButton(member.t("common.takePhotos"))).toBeVisible();
  await expect(leader.getText(member.account.email)).toBeVisible();
});

test("closing the group leaves the member a read-only copy", async ({ openPhone }) => {
  const { leader, member } = await openGroup(openPhone);
  await leader.tap(leader.t("group.close.action"));
  await expect(leader.page.getByText(/^Last synced/)).toBeVisible();
  await leader.tap(leader.t("group.close.action"));
  await expect(leader.getText(leader.t("group.closed.title"))).toBeVisible();
  await expect(member.getText(member.t("common.readOnly"))).toBeVisible();
});

test("a member who leaves disappears from the leader's list", async ({ openPhone }) => {
  const { leader, member } = await openGroup(openPhone);
  await expect(leader.getText(member.account.email)).toBeVisible();
  await openShortcut(member, "group");
  await member.tap(member.t("group.leave.action"));
  await member.tap(member.t("group.leave.confirm"));
  await expect(member.getText(member.t("group.former.title"))).toBeVisible();
  await expect(leader.getText(member.account.email)).toBeHidden();
});

test("a removed member's offline rename arrives when they join again", async ({ openPhone }) => {
  const { leader, member } = await openGroup(openPhone);
  await member.setOffline(true);
  await openShortcut(member, "gallery");
  await renamePhoto(member, PHOTO_NAME, "Renamed offline");
  await removeMember(leader, member);

  await member.setOffline(false);
  await goBack(member);
  await openShortcut(member, "group");
  await member.tap(member.t("group.former.joinAgain"));
  await submitJoinCode(member, await readJoinCode(leader));

  await goBack(leader);
  await openShortcut(leader, "gallery");
  await expect(getTile(leader, "Renamed offline")).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
});
