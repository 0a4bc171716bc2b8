import { expect, test } from "./support/fixtures";
import { getCenter } from "./support/gallery";

const REPORT = { title: "Lot A", items: [{ name: "Carton" }, { name: "Chair" }] };

test("a deleted report returns with Undo", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await phone.openReport("Lot A");
  await phone.tap("More");
  await phone.tap("Delete report");
  await expect(phone.page.getByText("No reports yet.")).toBeVisible();
  await phone.tap("Undo");
  await expect(phone.getText("Lot A")).toBeVisible();
});

test("an item dragged by its handle keeps its new position", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await phone.openReport("Lot A");
  const from = await getCenter(phone.getButton("Drag to reorder Chair"));
  const to = await getCenter(phone.getButton("Drag to reorder Carton"));
  await phone.drag(from, { ...to, y: to.y - 10 }, { holdMs: 700 });
  await expect
    .poll(() => phone.queryDatabase("SELECT name FROM items ORDER BY position"))
    .toEqual([{ name: "Chair" }, { name: "Carton" }]);
});

test("an edited title shows on the report's card", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await phone.openReport("Lot A");
  await phone.tap("Edit details");
  await phone.page.getByLabel("Title", { exact: true }).fill("Lot B");
  await phone.tap("Save");
  await phone.tap("Back");
  await expect(phone.page.getByTestId("report-card")).toContainText("Lot B");
});

test("closing the re-inspection form returns to the earlier report", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await phone.openReport("Lot A");
  await phone.tap("More");
  await phone.getText(phone.t("reports.reinspect")).click();
  await phone.tap("Close");
  await expect(phone.getButton("Take photos")).toBeVisible();
});

test("a re-inspection opens in place of the earlier report", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  await phone.openReport("Lot A");
  await phone.tap("More");
  await phone.getText(phone.t("reports.reinspect")).click();
  await phone.page.getByLabel("Title", { exact: true }).fill("Lot B");
  await phone.tap("Create report");
  await expect(phone.page.getByRole("heading", { name: "Lot B" })).toBeVisible();
  await phone.tap("Back");
  await expect(phone.page.getByTestId("report-card")).toHaveCount(2);
});

test("a duplicate opens with its name prompt focused, and has the same items", async ({
  openPhone,
}) => {
  const phone = await openPhone({ reports: [REPORT] });
  await phone.openReport("Lot A");
  await phone.tap("More");
  await phone.getText("Duplicate report").click();
  await expect(phone.page.getByLabel("Title", { exact: true })).toBeFocused();
  await phone.page.getByLabel("Title", { exact: true }).fill("Lot B");
  await phone.tap("Create report");
  await expect(phone.page.getByRole("heading", { name: "Lot B" })).toBeVisible();
  await expect(phone.getText("Chair")).toBeVisible();
});
