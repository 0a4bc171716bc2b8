import { Buffer } from "node:buffer";
import { expect, test } from "./support/fixtures";
import { attachPdf, PDF_TEXT, writeNote } from "./support/notebook";

test("a note and its attachments survive a restart", async ({ openPhone }) => {
  const phone = await openPhone();
  await writeNote(phone, { title: "Đóng gói", body: "Five-ply cartons" });
  await phone.tap("Camera");
  await expect(phone.getText("Photos · 1")).toBeVisible();
  await attachPdf(phone, "Packing spec");
  await phone.tap("Back");

  await phone.restart();
  await phone.openTab("notebook");
  await phone.page.getByLabel("Search notes").fill("dong goi");
  await expect(phone.page.getByText("1 photo · 1 PDF")).toBeVisible();
  await phone.getText("Đóng gói").click();
  await expect(phone.page.getByLabel("Note text")).toHaveValue("Five-ply cartons");
});

test("a PDF is shared unchanged under its name", async ({ openPhone }) => {
  const phone = await openPhone();
  await writeNote(phone, { title: "Specs", body: "" });
  await attachPdf(phone, "Quy cách đóng gói");
  await phone.tap("Actions for Quy cách đóng gói");
  expect(await phone.receiveSharedFile(() => phone.getText("Share").click())).toEqual({
    fileName: "Quy cách đóng gói.pdf",
    bytes: Buffer.from(PDF_TEXT),
  });
});

test("Undo brings a deleted note back", async ({ openPhone }) => {
  const phone = await openPhone();
  await writeNote(phone, { title: "Gate 3", body: "Ask for Ms Lan" });
  await phone.tap("Delete note");
  await expect(phone.getText("No notes yet")).toBeVisible();
  await phone.tap("Undo");
  await expect(phone.getText("Ask for Ms Lan")).toBeVisible();
});
