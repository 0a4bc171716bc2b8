import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../dev/testing/screenActions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { listDescriptionLists } from "../../database/descriptionLists";
import { readWorkbook } from "../../export/workbookImport/readWorkbook";
import DescriptionImportScreen from "./DescriptionImportScreen";

jest.mock("../../export/workbookImport/readWorkbook", () => ({ readWorkbook: jest.fn() }));

function createSheet(name, texts) {
  return {
    name,
    rows: texts.map((text, index) => ({ number: index + 1, cells: [{ column: 1, text }] })),
  };
}

async function pickFile() {
  const view = await renderScreen(DescriptionImportScreen, { routeNames: ["DescriptionList"] });
  view.switches.setState({ pickedDocument: { name: "Shots.xlsx", base64: "" } });
  await pressButton("Choose a file");
  return view;
}

test("the chosen sheet becomes a list named after the file", async () => {
  readWorkbook.mockResolvedValueOnce([
    createSheet("Views", ["Top view", "Side view", "Label"]),
    createSheet("Faults", ["Dent", "Stain"]),
  ]);
  const { database } = await pickFile();
  await pressButton(/Sheet/);
  await pressButton("Faults");
  await pressButton("Import 2 descriptions");
  expect(listDescriptionLists(database)).toMatchObject([
    { name: "Shots", entries: ["Dent", "Stain"] },
  ]);
});

test("a refused file shows its cause", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  readWorkbook.mockRejectedValueOnce({ code: "passwordProtected" });
  await pickFile();
  expect(screen.getByText(/^The file has a password/)).toBeOnTheScreen();
});
