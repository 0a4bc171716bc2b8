import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { deleteRow, insertRow } from "../../database/applyLocalChange";
import { usePreferencesStore } from "../../stores/preferencesStore";
import SettingsScreen from "./SettingsScreen";

test.each([
  ["free", "Free plan"],
  ["pro", /^Pro until/],
])("shows the %s plan", async (plan, expectedText) => {
  await renderScreen(SettingsScreen, { plan });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("remembers the chosen language", async () => {
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole("radio", { name: "Tiếng Việt" }));

  expect(usePreferencesStore.getState().uiLanguage).toBe("vi");
});

test("counts a report as soon as it is deleted", async () => {
  const { database, accountId } = await renderScreen(SettingsScreen);
  const fields = { title: "Lot A", date: "2027-01-11", language: "en", ownerId: accountId };

  act(() => void deleteRow(database, "report", insertRow(database, "report", fields).id));

  expect(screen.getByRole("button", { name: /Recently deleted/ })).toHaveTextContent(/1/);
});

test("the GPS stamp stays off when location is denied", async () => {
  const { switches } = await renderScreen(SettingsScreen);
  switches.setState({ locationPermission: "denied" });

  await act(async () => fireEvent.press(screen.getByRole("switch", { name: "GPS stamp" })));

  expect(screen.getByRole("switch", { name: "GPS stamp" })).not.toBeChecked();
});
