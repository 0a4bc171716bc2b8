import { act, fireEvent, screen } from "@testing-library/react-native";
import { CHAIR_REPORT } from "../../../dev/seed/sampleReports";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import ReportsScreen from "./ReportsScreen";

test("without reports the screen offers to create the first", async () => {
  const { t, getCurrentRoute } = await renderScreen(ReportsScreen, { routeNames: ["ReportForm"] });
  fireEvent.press(screen.getByRole("button", { name: t("reports.newReport") }));
  expect(getCurrentRoute().name).toBe("ReportForm");
});

test("a card shows the client and the PO", async () => {
  const account = await createTestAccount();
  await insertReports(account, [{ ...CHAIR_REPORT, items: [] }]);
  await renderScreen(ReportsScreen, { account });
  expect(screen.getByText("Northfield Home · PO 4512")).toBeOnTheScreen();
});

test("losing the connection shows a notice", async () => {
  const { t, switches } = await renderScreen(ReportsScreen);
  await act(async () => switches.setState({ isOnline: false }));
  expect(screen.getByText(t("common.offline"))).toBeOnTheScreen();
});
