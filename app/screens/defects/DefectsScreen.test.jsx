import { fireEvent, screen } from "@testing-library/react-native";
import { SIGNATURE, createInspection } from "../../../dev/testing/createInspection";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import { insertDefect, listDefects } from "../../database/defects";
import { getReportStatus, saveSignature } from "../../database/findings";
import DefectsScreen from "./DefectsScreen";

let account, database, reportId;

beforeEach(async () => {
  ({ account, database, reportId } = await createInspection());
});

const renderDefects = () =>
  renderScreen(DefectsScreen, { account, params: { reportId }, routeNames: ["Capture"] });

const insertDent = () =>
  insertDefect(database, { reportId, description: "Dented lid", defectClass: "major" });

it("adds a defect without a photo", async () => {
  await renderDefects();
  await pressButton("Add defect");
  fireEvent.press(screen.getByRole("radio", { name: "Minor" }));
  fillInput("Description", "Loose thread");
  fillInput("Pieces with this defect", "3");
  await pressButton("Carton");
  await pressButton("Save");

  expect(listDefects(database, reportId)).toMatchObject([
    { description: "Loose thread", defectClass: "minor", quantity: 3, itemName: "Carton" },
  ]);
  expect(screen.getByText("0 Critical · 0 Major · 3 Minor")).toBeOnTheScreen();
});

it("refuses a quantity of zero", async () => {
  insertDent();
  await renderDefects();
  await pressButton(/Dented lid/);
  fillInput("Pieces with this defect", "0");
  await pressButton("Save");

  expect(screen.getByText("Type 1 or more.")).toBeOnTheScreen();
  expect(listDefects(database, reportId)[0].quantity).toBe(1);
});

it("undoes a deletion", async () => {
  insertDent();
  await renderDefects();
  await pressButton(/Dented lid/);
  await pressButton("Delete defect");
  expect(screen.getByText("No defects recorded")).toBeOnTheScreen();
  await pressButton("Undo");

  expect(screen.getByText("Dented lid")).toBeOnTheScreen();
});

it("keeps the signatures when only the description changes", async () => {
  insertDent();
  saveSignature(database, reportId, "inspector", SIGNATURE);
  await renderDefects();
  await pressButton(/Dented lid/);
  fillInput("Description", "Dented base");
  await pressButton("Save");

  expect(screen.getByText("Dented base")).toBeOnTheScreen();
  expect(getReportStatus(database, reportId).signatures.inspector).not.toBeNull();
});

it("opens the camera attached to a defect", async () => {
  const defect = insertDent();
  const { getCurrentRoute } = await renderDefects();
  await pressButton(/Dented lid/);
  await pressButton("Take photo");

  expect(getCurrentRoute()).toMatchObject({ name: "Capture", params: { defectId: defect.id } });
});
