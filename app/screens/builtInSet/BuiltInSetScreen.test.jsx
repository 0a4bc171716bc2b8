import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { listDescriptionLists } from "../../database/descriptionLists";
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
