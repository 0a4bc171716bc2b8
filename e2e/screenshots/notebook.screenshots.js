import { getField } from "../support/accountSteps";
import { test } from "../support/fixtures";
import { attachPdf, writeNote } from "../support/notebook";

const LONG_TITLE = "Quy cách đóng gói và nhãn vận chuyển của khách hàng Northfield Home, mùa thu";
const PDF_NAME = "Northfield packing specification, revision 7";

test("notebook", async ({ openPhone }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.openTab("notebook");
  await phone.saveScreenshot("notebook/empty");
  await phone.tap(t("notebook.newNote"));
  await phone.saveScreenshot("notebook/new");
  await phone.tap(t("common.back"));

  await writeNote(phone, { title: "", body: "Song Be Wood, gate 3\nAsk for Ms Lan in QA." });
  await phone.tap(t("common.back"));
  await writeNote(phone, {
    title: LONG_TITLE,
    body: "Five-ply cartons, corner guards on all eight corners.\nShipping mark on two long sides.",
  });
  await phone.setSwitches({ pickedImages: ["carton-label", "carton-stack", "carton-side"] });
  await phone.tap(t("notebook.library"));
  await phone.getText(t("notebook.photos", { count: 3 })).waitFor();
  await attachPdf(phone, PDF_NAME);
  await phone.saveScreenshot("notebook/note");
  await phone.tap(t("notebook.attachmentActions", { name: PDF_NAME }));
  await phone.saveScreenshot("notebook/pdf-actions");
  await phone.getText(t("common.remove")).click();
  await phone.tap(t("common.undo"));
  await phone.tap(new RegExp(`^${t("notebook.openPhoto", { name: "" })}`));
  await phone.saveScreenshot("notebook/photo");
  await phone.tap(t("common.back"));

  await getField(phone, t("notebook.titleLabel")).fill(LONG_TITLE.repeat(2));
  await phone.saveScreenshot("notebook/too-long");
  await getField(phone, t("notebook.titleLabel")).fill(LONG_TITLE);
  await phone.tap(t("common.back"));
  await phone.saveScreenshot("notebook/list");
  await getField(phone, t("notebook.search")).fill("teak");
  await phone.saveScreenshot("notebook/no-results");
});
