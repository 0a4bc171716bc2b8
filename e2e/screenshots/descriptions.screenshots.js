import { getSuggestionSet } from "../../app/domain/suggestionSets";
import { createWorkbook } from "../support/createWorkbook";
import { test } from "../support/fixtures";

const ROWS = [
  ["Northfield shots"],
  ["No.", "English", "Tiếng Việt"],
  [1, "Front view", "Mặt trước"],
  [2, "Dent", "Cấn móp"],
  [3, "Seal", "Niêm phong"],
];

test("description lists", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro" });
  const { page, t, language } = phone;
  await phone.openTab("descriptions");
  await phone.saveScreenshot("descriptions/tab");
  await phone.getText(getSuggestionSet("furniture").name[language]).click();
  await phone.saveScreenshot("descriptions/built-in");
  await phone.tap(t("descriptions.editCopy"));
  await phone.saveScreenshot("descriptions/list");
  await phone.tap(t("descriptions.addEntries"));
  await page.getByRole("textbox").fill("Seal\nFloor");
  await phone.saveScreenshot("descriptions/add");
  await phone.tap(t("common.add"));
  await phone.tap(t("common.more"));
  await phone.saveScreenshot("descriptions/menu");
  await phone.getText(t("descriptions.import.title")).click();
  await phone.saveScreenshot("descriptions/import-intro");
  await phone.setPickedDocument("Shots.xls", [0xd0, 0xcf, 0x11, 0xe0]);
  await phone.tap(t("descriptions.import.chooseFile"));
  await phone.saveScreenshot("descriptions/import-refused");
  await phone.setPickedDocument("Shots.xlsx", await createWorkbook({ Views: ROWS, Defects: ROWS }));
  await phone.tap(t("descriptions.import.chooseAnother"));
  await phone.getText(t("descriptions.import.preview")).waitFor();
  await phone.saveScreenshot("descriptions/import-preview");
});
