import { screen } from "@testing-library/react-native";
import {
  SAMPLING,
  SIGNATURE,
  createInspection,
  setReportRole,
} from "../../../dev/testing/createInspection";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import { addTallies } from "../../database/defects";
import { getReportStatus, saveSignature } from "../../database/findings";
import ResultScreen from "./ResultScreen";

function renderResult({ account, reportId }) {
  return renderScreen(ResultScreen, { account, params: { reportId } });
}

it("lists out-of-tolerance values and missing shots before a Pass is confirmed", async () => {
  const limits = { specifiedValue: 12.5, lowerTolerance: 0.5, upperTolerance: 0.5 };
  const measurements = [{ label: "Weight", unit: "kg", ...limits, values: [13.3] }];
  const items = [{ name: "Carton", requiredDescriptions: ["Shipping mark"], measurements }];
  await renderResult(await createInspection({ sampling: SAMPLING, items }));

  expect(screen.getByText("PENDING")).toBeOnTheScreen();
  expect(screen.getByText("13.3 kg (+0.8)")).toBeOnTheScreen();
  expect(screen.getByText("Shipping mark")).toBeOnTheScreen();
  await pressButton("Confirm result");
  await pressButton(/Confirm Pass/);
  expect(screen.getByText("PASS")).toBeOnTheScreen();
});

it("shows a measurement's out-of-tolerance values in one row", async () => {
  const limits = { specifiedValue: 12.5, lowerTolerance: 0.5, upperTolerance: 0.5 };
  const measurements = [{ label: "Weight", unit: "kg", ...limits, values: [13.3, 12.5, 13.4] }];
  await renderResult(await createInspection({ items: [{ name: "Carton", measurements }] }));

  expect(screen.getByText("13.3 kg (+0.8) · 13.4 kg (+0.9)")).toBeOnTheScreen();
});

it("reveals the missing shots beyond the tenth item on request", async () => {
  const items = Array.from({ length: 11 }, (_, index) => ({
    name: `Carton ${index + 1}`,
    requiredDescriptions: ["Label"],
  }));
  await renderResult(await createInspection({ items }));
  expect(screen.queryByText("Carton 11")).toBeNull();

  await pressButton(/Show all 11/);

  expect(screen.getByText("Carton 11")).toBeOnTheScreen();
});

it("offers no confirmation over a failed plan", async () => {
  const inspection = await createInspection({ sampling: SAMPLING, result: "pass" });
  addTallies(inspection.database, inspection.reportId, "major", 6);
  await renderResult(inspection);

  expect(screen.getByText("6 Major found. The limit is 5.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /(Confirm|Change) result/ })).toBeNull();
});

it("gives a plain photo report no result", async () => {
  await renderResult(await createInspection());

  expect(screen.getByText("Photo report")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Confirm result" })).toBeNull();
});

it("lets a member neither confirm nor sign", async () => {
  const inspection = await createInspection({ sampling: SAMPLING });
  setReportRole(inspection.database, inspection.reportId, "member");
  await renderResult(inspection);

  expect(screen.getByText("Only the group leader collects signatures.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Confirm result|Inspector/ })).toBeNull();
});

it("refuses a signature without strokes", async () => {
  await renderResult(await createInspection({ inspector: "Linh Tran" }));
  await pressButton(/Inspector/);
  expect(screen.getByDisplayValue("Linh Tran")).toBeOnTheScreen();
  await pressButton("Save signature");

  expect(screen.getByText("Sign in the box with a finger.")).toBeOnTheScreen();
});

it("explains a signature that later counts made stale", async () => {
  const inspection = await createInspection({ sampling: SAMPLING });
  saveSignature(inspection.database, inspection.reportId, "factory", SIGNATURE);
  addTallies(inspection.database, inspection.reportId, "minor");
  await renderResult(inspection);

  expect(screen.getByText("The findings changed after signing. Sign again.")).toBeOnTheScreen();
  expect(screen.queryByText(SIGNATURE.name)).toBeNull();
});

it("clears the remarks", async () => {
  const inspection = await createInspection({ remarks: "Repack carton 12." });
  await renderResult(inspection);
  await pressButton("Edit");
  fillInput("What the client should know", "");
  await pressButton("Save");

  expect(getReportStatus(inspection.database, inspection.reportId).remarks).toBeNull();
});
