import { screen } from "@testing-library/react-native";
import { SAMPLING, createInspection } from "../../../dev/testing/createInspection";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import { getReportStatus } from "../../database/findings";
import AqlCalculatorScreen from "./AqlCalculatorScreen";

it("gives no verdict for a lot size that is not a whole number", async () => {
  await renderScreen(AqlCalculatorScreen);
  fillInput("Lot size", "12.5");

  expect(screen.getByText("Type a whole number, such as 1200.")).toBeOnTheScreen();
  expect(screen.queryByText("PASS")).toBeNull();
  expect(screen.getByRole("button", { name: "Save to report" })).toBeDisabled();
});

it("applies the AQL chosen for a class", async () => {
  await renderScreen(AqlCalculatorScreen);
  fillInput("Lot size", "1 200");
  await pressButton(/^Major · AQL 2.5/);
  await pressButton("0.40");

  expect(screen.getByText("Ac 1 / Re 2 · Sample 125")).toBeOnTheScreen();
});

it("saves the plan and the counts to the chosen report", async () => {
  const { account, database, reportId } = await createInspection();
  const { getCurrentRoute } = await renderScreen(AqlCalculatorScreen, {
    account,
    routeNames: ["ReportAql"],
  });
  fillInput("Lot size", "1.200");
  await pressButton("Increase Minor");
  await pressButton("Save to report");
  await pressButton(/Lot A/);

  expect(getReportStatus(database, reportId)).toMatchObject({
    aql: { lotSize: 1200 },
    counts: { minor: 1 },
    result: "pending",
  });
  expect(getCurrentRoute()).toMatchObject({ name: "ReportAql", params: { reportId } });
});

it("keeps a report's plan when its replacement is cancelled", async () => {
  const { account, database, reportId } = await createInspection({ sampling: SAMPLING });
  await renderScreen(AqlCalculatorScreen, { account });
  fillInput("Lot size", "90");
  await pressButton("Save to report");
  await pressButton(/Lot A/);
  await pressButton("Cancel");

  expect(getReportStatus(database, reportId).aql.lotSize).toBe(1200);
});
