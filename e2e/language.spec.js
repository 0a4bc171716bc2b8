import { getTranslator } from "../app/i18n";
import { expect, test } from "./support/fixtures";

const LOT_A = {
  title: "Lot A",
  date: "2027-01-11",
  items: [{ name: "Carton", photos: [{ description: "Side view", sample: "carton-side" }] }],
};

test("acceptance 8: switching to Vietnamese changes the menus at once, and no photo name", async ({
  openPhone,
}) => {
  const phone = await openPhone({ reports: [LOT_A] });
  const { page } = phone;
  await expect(page.getByText(/11 Jan/)).toBeVisible();
  await phone.openTab("settings");

  await page.getByRole("radio", { name: "Tiếng Việt" }).click();

  for (const text of ["Ngôn ngữ", "Công ty và logo", "Gói miễn phí", "Mô tả", "Sổ tay"]) {
    await expect(phone.getText(text).first()).toBeVisible();
  }
  await page.getByLabel("Báo cáo", { exact: true }).last().click();
  await expect(page.getByText(/11\/01/)).toBeVisible();
  await phone.openReport("Lot A");
  await phone.getText(getTranslator("vi")("reports.shortcuts.gallery")).click();
  await expect(page.getByText("Side view_01").filter({ visible: true })).toBeVisible();
  expect(await phone.queryDatabase("SELECT name FROM photos")).toEqual([
    { name: "Carton_Side view_01" },
  ]);
});

test("the language chosen before signing in survives a restart", async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: false });

  await phone.page.getByRole("radio", { name: "Tiếng Việt" }).click();
  await phone.restart();

  await expect(phone.getButton("Đăng nhập")).toBeVisible();
});
