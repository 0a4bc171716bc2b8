import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { openShareLink } from "./support/groups";

const REPORT = {
  title: "Ghế sồi & bàn + 50%",
  items: [{ name: "Carton", photos: [{ description: "Side view", sample: "carton-side" }] }],
};

async function createLink(openPhone) {
  const phone = await openPhone({ plan: "pro", reports: [REPORT] });
  await openShareLink(phone);
  await phone.tap(phone.t("sharing.create.action"));
  await phone.tap(phone.t("sharing.copy"));
  await expect(phone.getText(phone.t("common.copied"))).toBeVisible();
  return { phone, url: await phone.page.evaluate(() => navigator.clipboard.readText()) };
}

test("a client without an account downloads the export from its link", async ({
  openPhone,
  page: clientPage,
}) => {
  const { phone, url } = await createLink(openPhone);
  const [job] = await phone.queryDatabase("SELECT file_name, file_path FROM export_jobs");

  await clientPage.setContent(`<a href="${url}">Report</a>`);
  const downloadEvent = clientPage.waitForEvent("download");
  await clientPage.getByRole("link").click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(job.file_name);
  expect(await readFile(await download.path())).toEqual(await phone.readAccountFile(job.file_path));
});

test("a link that was turned off tells the client so", async ({ openPhone, page: clientPage }) => {
  const { phone, url } = await createLink(openPhone);
  await phone.tap(phone.t("sharing.revoke.action"));
  await phone.tap(phone.t("sharing.revoke.confirm"));
  await expect(phone.getButton(phone.t("sharing.create.action"))).toBeVisible();

  await clientPage.goto(url);
  await expect(clientPage.getByText("This link is no longer available")).toBeVisible();
});
