import { fireEvent, screen } from "@testing-library/react-native";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { createDescriptionList, listDescriptionLists } from "../../database/descriptionLists";
import { listSuggestionTexts } from "../../domain/suggestionSets";
import BuiltInSetScreen from "./BuiltInSetScreen";

test("editing a built-in set makes the user's own copy", async () => {
  const params = { industry: "food", language: "vi" };
  const { database } = await renderScreen(BuiltInSetScreen, {
    params,
    routeNames: ["DescriptionList"],
  });
  fireEvent.press(screen.getByRole("button", { name: "Edit my own copy" }));
  expect(listDescriptionLists(database)).toMatchObject([
    { ...params, entries: listSuggestionTexts("food", "vi") },
  ]);
});

test("editing a built-in set again opens the existing copy", async () => {
  const params = { industry: "food", language: "vi" };
  const account = await createTestAccount();
  const copy = createDescriptionList(account.database, { ...params, name: "Thực phẩm" });
  const { getCurrentRoute } = await renderScreen(BuiltInSetScreen, {
    account,
    params,
    routeNames: ["DescriptionList"],
  });
  fireEvent.press(screen.getByRole("button", { name: "Edit my own copy" }));
  expect(getCurrentRoute().params).toEqual({ listId: copy.id });
});
