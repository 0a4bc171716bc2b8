import { FIVE_REPORTS, foregroundApp } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";

const LIMIT_TITLE = "You have used all 5 free reports";

test("acceptance 2: a free user with 5 reports gets the upgrade sheet, and no report is created", async ({
  openPhone,
}) => {
  const phone = await openPhone({ plan: "free", reports: FIVE_REPORTS });

  await phone.tap("New report");

  await expect(phone.getText(LIMIT_TITLE)).toBeVisible();
  await phone.tap("Not now");
  expect(await phone.queryDatabase("SELECT id FROM reports")).toHaveLength(5);
});

test("a purchase that the server verified lifts the cap", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "free", reports: FIVE_REPORTS });
  await phone.tap("New report");

  await phone.tap("Upgrade to Pro");
  await expect(phone.getText(phone.t("upgrade.activated"))).toBeVisible();
  await phone.restart();
  await phone.tap("New report");

  await expect(phone.getButton("Back").or(phone.getButton("Close")).first()).toBeVisible();
  await expect(phone.getText(LIMIT_TITLE)).toHaveCount(0);
});

test("when Pro lapses, reports beyond the cap stay", async ({ openPhone, api }) => {
  const reports = [...FIVE_REPORTS, { title: "Lot F", items: [] }];
  const phone = await openPhone({ plan: "pro", reports });

  await api.request.put(`/dev/accounts/${phone.account.id}/plan`, { data: { plan: "free" } });
  await foregroundApp(phone);
  await phone.openTab("settings");
  await phone.getText("Free plan").click();

  await expect(phone.getText("6 of 5 reports used")).toBeVisible();
});
