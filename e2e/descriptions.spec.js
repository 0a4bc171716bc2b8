import { createWorkbook } from "./support/createWorkbook";
import { expect, test } from "./support/fixtures";

test("an Excel import skips and counts duplicates", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro" });
  const rows = [
    ["Northfield shots"],
    ["No.", "Description"],
    [1, "Seal"],
    [2, "Trầy xước"],
    [3, "seal"],
  ];
  await phone.setPickedDocument("Shots.xlsx", await createWorkbook({ List: rows }));
  await phone.openTab("descriptions");
  await phone.tap("Import from Excel");
  await phone.tap("Choose a file");
  await phone.tap("Import 3 descriptions");
  await expect(phone.getText("Added 2 descriptions · 1 duplicate skipped")).toBeVisible();
  await expect(phone.getText("Trầy xước")).toBeVisible();
});
