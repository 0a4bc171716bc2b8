import { fireEvent, screen } from "@testing-library/react-native";
import { createInspection } from "../../../dev/testing/createInspection";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { pressButton } from "../../../dev/testing/screenActions";
import { getItem } from "../../database/items";
import ShotListScreen from "./ShotListScreen";

// The list renders further rows from a timer, which would otherwise fire outside act().
jest.useFakeTimers();

let getDescriptions;

beforeEach(async () => {
  const { account, database, item } = await createInspection({
    items: [{ name: "Carton", requiredDescriptions: ["Front view", "Label"] }],
  });
  getDescriptions = () => getItem(database, item.id).requiredDescriptions;
  await renderScreen(ShotListScreen, { account, params: { itemId: item.id } });
});

it("undoes a removal at the same index", async () => {
  await pressButton("Remove Front view");
  expect(getDescriptions()).toEqual(["Label"]);
  await pressButton("Undo");

  expect(getDescriptions()).toEqual(["Front view", "Label"]);
});

it("stores a new order", () => {
  fireEvent(screen.getByLabelText("Drag to reorder Label"), "accessibilityAction", {
    nativeEvent: { actionName: "moveUp" },
  });

  expect(getDescriptions()).toEqual(["Label", "Front view"]);
});
