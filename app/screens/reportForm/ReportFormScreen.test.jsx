import { act, fireEvent, screen } from "@testing-library/react-native";
import { CHAIR_REPORT } from "../../../dev/seed/sampleReports";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { pressButton } from "../../../dev/testing/screenActions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { getAccountSettings } from "../../database/accountSettings";
import { listItems } from "../../database/items";
import { getReport, listReports, updateReport } from "../../database/reports";
import { formatCalendarDate } from "../../i18n/createFormatters";
import ReportFormScreen from "./ReportFormScreen";

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function renderForm(getParams = () => undefined) {
  const account = await createTestAccount();
  const [earlierReport] = await insertReports(account, [
    { ...CHAIR_REPORT, items: [{ name: "Chair" }] },
  ]);
  const view = await renderScreen(ReportFormScreen, {
    account,
    params: getParams(earlierReport),
    routeNames: ["Report"],
  });
  const getCreatedReport = () => getReport(view.database, view.getCurrentRoute().params.reportId);
  return { ...view, earlierReport, getCreatedReport };
}

test("a title alone creates a report", async () => {
  const { getCreatedReport } = await renderForm();
  fillField("Title", "  Lot A ");
  await pressButton("Create report");
  expect(getCreatedReport()).toMatchObject({ title: "Lot A", client: null });
});

test.each([
  ["", "Fill this in to continue."],
  ["x".repeat(121), "Too long. Use 120 characters or fewer."],
])("an invalid title creates nothing and says why (%#)", async (title, message) => {
  const { database } = await renderForm();
  fillField("Title", title);
  await pressButton("Create report");
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listReports(database)).toHaveLength(1);
});

test("an earlier client fills the field in one tap", async () => {
  await renderForm();
  await pressButton(/Northfield Home/);
  expect(screen.getByLabelText("Client")).toHaveDisplayValue("Northfield Home");
});

test("the inspector's name is remembered", async () => {
  const { database } = await renderForm();
  fillField("Title", "Lot A");
  await pressButton("More details");
  fillField("Inspector", "Minh Pham");
  await pressButton("Create report");
  expect(getAccountSettings(database).inspectorName).toBe("Minh Pham");
});

test("a template gives the report items with shot lists", async () => {
  const { database, getCreatedReport } = await renderForm();
  await pressButton(/Blank report/);
  await pressButton(/Furniture/);
  fillField("Title", "Lot A");
  await pressButton("Create report");
  expect(listItems(database, getCreatedReport().id)[0].requiredDescriptions).not.toEqual([]);
});

test("a re-inspection has the earlier header with today's date and no counts", async () => {
  const { getCreatedReport } = await renderForm((report) => ({ sourceReportId: report.id }));
  await pressButton("Create report");
  expect(getCreatedReport()).toMatchObject({
    po: "4512",
    date: formatCalendarDate(new Date()),
    packedQuantity: null,
    remarks: null,
  });
});

test("saving keeps a field that changed elsewhere while the form was open", async () => {
  const { database, earlierReport } = await renderForm((report) => ({ reportId: report.id }));
  fillField("Title", "Lot B");
  act(() => void updateReport(database, earlierReport.id, { po: "9000" }));
  await pressButton("Save");
  expect(getReport(database, earlierReport.id)).toMatchObject({ title: "Lot B", po: "9000" });
});

test("closing with typed text asks first", async () => {
  await renderForm();
  fillField("Title", "Lot A");
  await pressButton("Close");
  expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen();
});
