import { screen } from "@testing-library/react-native";
import {
  SAMPLING,
  SIGNATURE,
  createInspection,
  setReportRole,
} from "../../../dev/testing/createInspection";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import { insertDefect } from "../../database/defects";
import { getReportStatus, saveSignature } from "../../database/findings";
import { getReport } from "../../database/reports";
import ReportAqlScreen from "./ReportAqlScreen";

function renderReportAql({ account, reportId }) {
  return renderScreen(ReportAqlScreen, { account, params: { reportId } });
}

it("proposes the packed quantity as the lot size", async () => {
  const inspection = await createInspection({ packedQuantity: 3000 });
  await renderReportAql(inspection);
  await pressButton("Save to report");

  expect(getReport(inspection.database, inspection.reportId).sampling.lotSize).toBe(3000);
});

it("lets the stepper remove only what it added", async () => {
  const inspection = await createInspection({ sampling: SAMPLING });
  const { database, reportId } = inspection;
  insertDefect(database, { reportId, description: "Dent", defectClass: "major", quantity: 5 });
  await renderReportAql(inspection);

  await pressButton("Increase Major");
  expect(screen.getByText("FAIL")).toBeOnTheScreen();
  await pressButton("Decrease Major");
  expect(screen.getByText("PASS")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Decrease Major" })).toBeDisabled();
});

it("asks before leaving with an unsaved plan", async () => {
  await renderReportAql(await createInspection({ sampling: SAMPLING }));
  fillInput("Lot size", "500");
  await pressButton("Back");

  expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen();
});

it("disables the steppers of a read-only copy", async () => {
  const inspection = await createInspection({ sampling: SAMPLING });
  setReportRole(inspection.database, inspection.reportId, "formerMember");
  await renderReportAql(inspection);

  expect(screen.getByRole("button", { name: "Increase Major" })).toBeDisabled();
});

describe("a signed report", () => {
  async function changeCount(role, answer) {
    const inspection = await createInspection({ sampling: SAMPLING });
    const { database, reportId } = inspection;
    saveSignature(database, reportId, "factory", SIGNATURE);
    setReportRole(database, reportId, role);
    await renderReportAql(inspection);
    await pressButton("Increase Minor");
    await pressButton(answer);
    const { factorySignature } = getReport(database, reportId);
    return { ...getReportStatus(database, reportId), factorySignature };
  }

  it("keeps its counts and signature when the question is cancelled", async () => {
    expect(await changeCount("owner", "Cancel")).toMatchObject({
      counts: { minor: 0 },
      signatures: { factory: SIGNATURE },
    });
  });

  it("loses its signature when the leader continues", async () => {
    expect(await changeCount("owner", "Clear and continue")).toMatchObject({
      counts: { minor: 1 },
      factorySignature: null,
    });
  });

  it("has a stale signature, which a member does not write, when a member continues", async () => {
    expect(await changeCount("member", "Clear and continue")).toMatchObject({
      signatures: { factory: null },
      factorySignature: SIGNATURE,
    });
  });
});
