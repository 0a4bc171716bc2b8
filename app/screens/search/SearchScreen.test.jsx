import { screen } from "@testing-library/react-native";
import { createInspection } from "../../../dev/testing/createInspection";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import SearchScreen from "./SearchScreen";

// The list renders further rows from a timer, which would otherwise fire outside act().
jest.useFakeTimers();

let item, getCurrentRoute;

beforeEach(async () => {
  const inspection = await createInspection({
    items: [
      { name: "Carton", photos: [{ description: "Label", ocrText: "SIZE M\nPO 4512" }] },
      ...[1, 2, 3, 4, 5, 6].map((number) => ({ name: `Mug ${number}` })),
    ],
  });
  ({ item } = inspection);
  ({ getCurrentRoute } = await renderScreen(SearchScreen, {
    account: inspection.account,
    routeNames: ["Viewer"],
  }));
});

const searchText = (text) => fillInput("Search reports, items and photos", text);

it("shows the label line that matched and opens that photo", async () => {
  searchText("4512");
  expect(screen.getByText("“PO 4512”")).toBeOnTheScreen();
  await pressButton(/Carton_Label_01/);

  expect(getCurrentRoute()).toMatchObject({
    name: "Viewer",
    params: { photoId: item.photos[0].id },
  });
});

it("shows more rows of a group on request", async () => {
  searchText("mug");
  expect(screen.queryByText("Mug 6")).toBeNull();
  await pressButton("More items");

  expect(screen.getByText("Mug 6")).toBeOnTheScreen();
});

it("says when nothing matches", () => {
  searchText("towel");

  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
});
