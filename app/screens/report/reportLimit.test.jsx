import { act, screen } from "@testing-library/react-native";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import { countOwnReports, createReport } from "../../database/reports";
import { FREE_REPORT_LIMIT } from "../../domain/planLimits";
import { hideUpgradeSheet } from "../../stores/upgradeStore";
import ReportFormScreen from "../reportForm/ReportFormScreen";
import ReportScreen from "./ReportScreen";

let account;
let reportId;

function addReport() {
  return createReport(account.database, { title: "Lot A", date: "2027-01-11", language: "en" });
}

const takeFreeSlot = () => act(() => void addReport());

function renderAsFreeUser(Component, params) {
  return renderScreen(Component, { account, params, plan: "free" });
}

function expectRefusal() {
  expect(screen.getByText("You have used all 5 free reports")).toBeOnTheScreen();
  expect(countOwnReports(account.database)).toBe(FREE_REPORT_LIMIT);
}

beforeEach(async () => {
  hideUpgradeSheet();
  account = await createTestAccount();
  reportId = Array.from({ length: FREE_REPORT_LIMIT - 1 }, addReport)[0].id;
});

test.each([/Duplicate/, /re-inspection/i])("%s is refused at the limit", async (actionName) => {
  addReport();
  await renderAsFreeUser(ReportScreen, { reportId });
  await pressButton("More");
  await pressButton(actionName);
  expectRefusal();
});

test("a duplicate is refused if the last slot is taken while it is named", async () => {
  await renderAsFreeUser(ReportScreen, { reportId });
  await pressButton("More");
  await pressButton(/Duplicate/);
  takeFreeSlot();
  await pressButton("Create report");
  expectRefusal();
});

test("a new report is refused if the last slot is taken while the form is open", async () => {
  await renderAsFreeUser(ReportFormScreen);
  fillInput("Title", "Lot B");
  takeFreeSlot();
  await pressButton("Create report");
  expectRefusal();
});

test("Undo of a deletion is refused if the freed slot is taken", async () => {
  addReport();
  await renderAsFreeUser(ReportScreen, { reportId });
  await pressButton("More");
  await pressButton(/Delete report/);
  takeFreeSlot();
  await pressButton("Undo");
  expectRefusal();
});
