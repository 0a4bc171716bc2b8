import { fireEvent, screen } from "@testing-library/react-native";
import { createInspection } from "../../dev/testing/createInspection";
import { renderScreen } from "../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../dev/testing/screenActions";
import { addTallies, insertDefectWithPhotos, listDefects } from "../database/defects";
import MarkDefectSheet from "./MarkDefectSheet";

let account, database, reportId, photoIds;

beforeEach(async () => {
  const photos = [{ description: "Front view" }, { description: "Side view" }];
  const inspection = await createInspection({ items: [{ name: "Chair", photos }] });
  ({ account, database, reportId } = inspection);
  photoIds = inspection.item.photos.map((photo) => photo.id);
});

function renderSheet() {
  const Subject = () => (
    <MarkDefectSheet visible reportId={reportId} photoIds={photoIds} onClose={jest.fn()} />
  );
  return renderScreen(Subject, { account });
}

it("marks several photos as one defect", async () => {
  await renderSheet();
  fillInput("Description", "Crack");
  await pressButton("Add defect");

  expect(listDefects(database, reportId)).toMatchObject([
    { description: "Crack", itemName: "Chair", quantity: 1, photoCount: 2 },
  ]);
});

it("attaches photos to a tally without changing the count", async () => {
  addTallies(database, reportId, "major", 2);
  await renderSheet();
  fireEvent.press(screen.getByRole("radio", { name: "Already counted" }));
  await pressButton(/Counted on the AQL screen/);

  expect(listDefects(database, reportId)).toMatchObject([
    { description: "", photoCount: 2, isTally: false },
    { photoCount: 0, isTally: true },
  ]);
});

it("removes the mark and keeps the defect", async () => {
  insertDefectWithPhotos(
    database,
    { reportId, description: "Crack", defectClass: "major" },
    photoIds,
  );
  await renderSheet();
  await pressButton("Remove defect mark");

  expect(listDefects(database, reportId)).toMatchObject([{ quantity: 1, photoCount: 0 }]);
});
