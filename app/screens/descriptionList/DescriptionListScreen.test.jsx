import { fireEvent, screen } from "@testing-library/react-native";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { pressButton } from "../../../dev/testing/screenActions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { createDescriptionList, getDescriptionList } from "../../database/descriptionLists";
import DescriptionListScreen from "./DescriptionListScreen";

async function renderList() {
  const account = await createTestAccount();
  const list = createDescriptionList(account.database, {
    name: "Shots",
    language: "en",
    entries: ["Label", "Seal"],
  });
  await renderScreen(DescriptionListScreen, { account, params: { listId: list.id } });
  return () => getDescriptionList(account.database, list.id).entries;
}

test("pasted lines are added without duplicates", async () => {
  const getEntries = await renderList();
  await pressButton("Add descriptions");
  fireEvent.changeText(screen.getByLabelText("Descriptions"), "Front view\nlabel\nSide view");
  await pressButton("Add");
  expect(getEntries()).toEqual(["Label", "Seal", "Front view", "Side view"]);
});

test("Undo returns a deleted entry to its index", async () => {
  const getEntries = await renderList();
  await pressButton("Label");
  await pressButton(/Delete$/);
  await pressButton("Undo");
  expect(getEntries()).toEqual(["Label", "Seal"]);
});

test("an entry cannot be edited into a duplicate", async () => {
  await renderList();
  await pressButton("Label");
  await pressButton(/Edit$/);
  fireEvent.changeText(screen.getByLabelText("Description"), "seal");
  await pressButton("Save");
  expect(screen.getByText("This list already has that description.")).toBeOnTheScreen();
});
