import { act, screen } from "@testing-library/react-native";
import { createInspection } from "../../../dev/testing/createInspection";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../../dev/testing/screenActions";
import { deleteItem } from "../../database/items";
import { listItemSeries } from "../../database/measurements";
import ItemScreen from "./ItemScreen";

const LIMITS = { unit: "cm", specifiedValue: 60, lowerTolerance: 1, upperTolerance: 1 };

let database, item, getCurrentRoute;

beforeEach(async () => {
  const inspection = await createInspection({
    items: [
      {
        name: "Carton",
        requiredDescriptions: ["Front view", "Shipping mark"],
        photos: [{ description: "Front view" }],
        measurements: [
          { label: "Length", ...LIMITS, values: [null] },
          { label: "Width", ...LIMITS, values: [60] },
          { label: "Depth", ...LIMITS, values: [null] },
        ],
      },
    ],
  });
  ({ database, item } = inspection);
  ({ getCurrentRoute } = await renderScreen(ItemScreen, {
    account: inspection.account,
    params: { itemId: item.id },
    routeNames: ["Capture"],
  }));
});

const listValues = () =>
  listItemSeries(database, item.id).map(({ samples }) => samples.map((sample) => sample.value));

it("moves to the next empty value", async () => {
  await pressButton(/Length/);
  fillInput("Sample 1 · cm", "60,4");
  await pressButton("Next");
  fillInput("Sample 1 · cm", "61 1/2");
  await pressButton("Done");

  expect(listValues()).toEqual([[60.4], [60], [61.5]]);
  expect(screen.getByText("61.5 cm (+1.5)")).toBeOnTheScreen();
});

it("adds samples without retyping the label", async () => {
  await pressButton(/Width/);
  await pressButton("Add sample");
  fillInput("Sample 2 · cm", "59");
  await pressButton("Add sample");
  fillInput("Sample 3 · cm", "3");
  await pressButton("Fraction bar");
  expect(screen.getByDisplayValue("3/")).toBeOnTheScreen();
  fillInput("Sample 3 · cm", "3/8");
  await pressButton("Next");

  expect(listValues()[1]).toEqual([60, 59, 0.375]);
});

it("stores a typed value when the sheet is dismissed", async () => {
  await pressButton(/Length/);
  fillInput("Sample 1 · cm", "60.2");
  await pressButton("Close");

  expect(listValues()[0]).toEqual([60.2]);
});

it('asks about "1,200" instead of guessing', async () => {
  await pressButton(/Length/);
  fillInput("Sample 1 · cm", "1,200");
  await pressButton("Next");

  expect(screen.getByText("This can be read two ways. Type 1200 or 1.2.")).toBeOnTheScreen();
  expect(listValues()[0]).toEqual([null]);
});

it("refuses a tolerance without a specified value", async () => {
  await pressButton("Add");
  await pressButton("Gross weight");
  fillInput("Tolerance ±", "0.5");
  await pressButton("Save");

  expect(screen.getByText("A tolerance needs a spec.")).toBeOnTheScreen();
});

it("undoes the deletion of a measurement", async () => {
  await pressButton(/Width/);
  await pressButton("Edit measurement");
  await pressButton("Delete measurement");
  expect(listValues()).toHaveLength(2);
  await pressButton("Undo");

  expect(listValues()).toEqual([[null], [60], [null]]);
});

it("opens the camera on a missing shot", async () => {
  expect(screen.getByText("Shot list · 1 of 2")).toBeOnTheScreen();
  await pressButton(/Shipping mark/);

  expect(getCurrentRoute().params).toMatchObject({ itemId: item.id, description: "Shipping mark" });
});

it("says when the item is deleted while it is open", () => {
  act(() => deleteItem(database, item.id));

  expect(screen.getByText("This item was deleted")).toBeOnTheScreen();
});
