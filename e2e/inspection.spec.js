import { CHAIR_REPORT } from "../dev/seed/sampleReports";
import { readWordFile } from "./support/exportedFiles";
import { expect, test } from "./support/fixtures";
import { getCenter } from "./support/gallery";
import { joinGroup, startGroup } from "./support/groups";
import {
  addDefects,
  drawSignature,
  getInput,
  getRow,
  openResult,
} from "./support/inspectionActions";

const LOT_A = { title: "Lot A", items: [{ name: "Carton" }] };
const PASSED_LOT_A = { ...LOT_A, sampling: CHAIR_REPORT.sampling, result: "pass" };

const getReportCard = (phone) => phone.page.getByTestId("report-card");

test("acceptance 5: lot 1200, level II, Major 2.5 and 6 Major defects show J, 80, Ac 5/Re 6 and FAIL", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.openTab("aql");
  await getInput(phone, "Lot size").fill("1200");
  await expect(phone.page.getByRole("radio", { name: "II", exact: true })).toBeChecked();
  await addDefects(phone, "major", 5);
  await expect(phone.getText("PASS")).toBeVisible();
  await addDefects(phone, "major", 1);

  await expect(phone.getText("J")).toBeVisible();
  await expect(phone.getText("80")).toBeVisible();
  await expect(getRow(phone, "AQL 2.5")).toContainText("Ac 5 / Re 6");
  await expect(phone.getText("FAIL")).toBeVisible();
  await expect(phone.getText("6 Major found. The limit is 5.")).toBeVisible();
});

test("a plan saved from the calculator leaves the report Pending until Pass is confirmed", async ({
  openPhone,
}) => {
  const phone = await openPhone({ reports: [LOT_A] });
  await phone.openTab("aql");
  await getInput(phone, "Lot size").fill("1,200");
  await addDefects(phone, "minor", 2);
  await phone.tap("Save to report");
  await getRow(phone, "Lot A").click();
  await phone.tap("Review result");
  await expect(phone.getText("PENDING")).toBeVisible();

  await phone.tap("Confirm result");
  await getRow(phone, "Confirm Pass").click();
  await phone.restart();
  await expect(getReportCard(phone)).toContainText("PASS");
});

test("six Major defects from the camera turn a passed report's card to FAIL", async ({
  openPhone,
}) => {
  const phone = await openPhone({ reports: [PASSED_LOT_A] });
  await expect(getReportCard(phone)).toContainText("PASS");
  await phone.openReport("Lot A");
  await phone.tap("Take photos");
  await phone.tap("Defect");
  await phone.page.getByRole("radio", { name: "Major" }).click();
  await phone.tap("Scratch");
  await phone.tap("Take photo");
  for (let quantity = 2; quantity <= 6; quantity += 1) {
    await phone.tap("+1 piece");
    await expect(phone.getText(`${quantity} pieces`)).toBeVisible();
  }
  await phone.tap("Close");
  await phone.tap("Back");

  await expect(getReportCard(phone)).toContainText("FAIL");
});

test("an out-of-tolerance sample is flagged with its deviation", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [LOT_A] });
  await phone.openReport("Lot A");
  await phone.getText("Carton").click();
  await getRow(phone, "Add measurement").click();
  await phone.tap("Length");
  await getInput(phone, "Spec (optional)").fill("10.1");
  await getInput(phone, "Tolerance ±").fill("0,2");
  await phone.tap("Save");
  await getInput(phone, "Sample 1 · cm").fill("10.3");
  await phone.tap("Add sample");
  await getInput(phone, "Sample 2 · cm").fill("10 1/2");
  await phone.tap("Done");

  await expect(phone.getText("1 out")).toBeVisible();
  await phone.tap("Back");
  await getRow(phone, "Result and defects").click();
  await expect(phone.getText("10.5 cm (+0.4)")).toBeVisible();
});

test("a planned shot is missing until it is taken", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [LOT_A] });
  await phone.openReport("Lot A");
  await phone.getText("Carton").click();
  await getRow(phone, "Plan the shots").click();
  await phone.tap("Add shot");
  await getRow(phone, "Side view").click();
  await phone.tap("Back");
  await expect(phone.getText("Shot list · 0 of 1")).toBeVisible();

  await getRow(phone, "Side view").click();
  await phone.tap("Take photo");
  await expect(phone.getButton("Open gallery, 1 photo")).toBeVisible();
  await phone.tap("Close");
  await expect(phone.getText("Shot list · 1 of 1")).toBeVisible();
});

async function signAsFactory(phone) {
  await getRow(phone, "Factory representative").click();
  await getInput(phone, "Full name").fill("Nguyễn Văn Đức");
  await drawSignature(phone);
  await phone.tap("Save signature");
  await expect(phone.getText("Nguyễn Văn Đức")).toBeVisible();
}

test("a signer's name reaches the Word report", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [PASSED_LOT_A] });
  await openResult(phone, "Lot A");
  await signAsFactory(phone);
  await phone.tap("Export report");
  await phone.tap("Generate");
  const { bytes } = await phone.receiveSharedFile(() => phone.tap("Share"));

  expect((await readWordFile(bytes)).text).toContain("Nguyễn Văn Đức");
});

test("changing a count after signing asks first and clears the signature", async ({
  openPhone,
}) => {
  const phone = await openPhone({ reports: [PASSED_LOT_A] });
  await openResult(phone, "Lot A");
  await signAsFactory(phone);
  await getRow(phone, "Sampling plan").click();
  await addDefects(phone, "minor", 1);
  await phone.tap("Clear and continue");
  await phone.tap("Review result");

  await expect(phone.getText("PENDING")).toBeVisible();
  await expect(phone.getText("Not signed")).toHaveCount(2);
});

test("a member's defect withdraws the leader's Pass and signature", async ({ openPhone }) => {
  const leader = await openPhone({ plan: "pro", reports: [PASSED_LOT_A] });
  const member = await openPhone();
  await joinGroup(member, await startGroup(leader));
  await leader.tap("Back");
  for (const phone of [leader, member]) await getRow(phone, "Result and defects").click();
  await signAsFactory(leader);
  await expect(member.getText("Nguyễn Văn Đức")).toBeVisible();

  await getRow(member, "Sampling plan").click();
  await addDefects(member, "minor", 1);
  await member.tap("Clear and continue");

  await expect(leader.getText("PENDING")).toBeVisible();
  await expect(leader.getText("Not signed")).toHaveCount(2);
});

test("a search without diacritics opens the exact photo", async ({ openPhone }) => {
  const photos = [{ description: "Mặt trước" }, { description: "Trầy xước" }];
  const phone = await openPhone({ reports: [{ title: "Lô A", items: [{ name: "Ghế", photos }] }] });
  await phone.tap("Search reports, items and photos");
  await getInput(phone, "Search reports, items and photos").fill("tray xuoc");
  await getRow(phone, "Ghế_Trầy xước_01").click();

  await expect(phone.page.getByRole("heading", { name: "Ghế_Trầy xước_01" })).toBeVisible();
});

test("the AQL verdict is in view on a small phone without scrolling", async ({ openPhone }) => {
  const phone = await openPhone({ contextOptions: { viewport: { width: 360, height: 640 } } });
  await phone.openTab("aql");
  await getInput(phone, "Lot size").fill("1200");

  await expect(phone.getText("PASS")).toBeInViewport({ ratio: 1 });
});

test("a shot dragged to the top of the shot list is the camera's first", async ({ openPhone }) => {
  const item = { name: "Carton", requiredDescriptions: ["Front view", "Side view", "Label"] };
  const phone = await openPhone({ reports: [{ title: "Lot A", items: [item] }] });
  await phone.openReport("Lot A");
  await phone.getText("Carton").click();
  await phone.tap("Edit");
  await phone.getButton("Drag to reorder Label").hover();
  const from = await getCenter(phone.getButton("Drag to reorder Label"));
  const to = await getCenter(phone.getButton("Drag to reorder Front view"));
  await phone.drag(from, { ...to, y: to.y - 10 }, { holdMs: 700 });
  await expect
    .poll(() => phone.queryDatabase("select required_descriptions as shots from items"))
    .toEqual([{ shots: JSON.stringify(["Label", "Front view", "Side view"]) }]);

  await phone.tap("Back");
  await phone.tap("Take photos");
  await expect(phone.page.getByLabel("Next file: Carton_Label_01.jpg")).toBeVisible();
});
