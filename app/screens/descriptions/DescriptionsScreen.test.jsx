import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton } from "../../../dev/testing/screenActions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import DescriptionsScreen from "./DescriptionsScreen";

test("the built-in sets can be shown in the other language", async () => {
  await renderScreen(DescriptionsScreen);
  fireEvent.press(screen.getByRole("radio", { name: "Tiếng Việt" }));
  expect(screen.getByText("Nội thất")).toBeOnTheScreen();
});

test("a free account does not reach the Excel import", async () => {
  const { getCurrentRoute } = await renderScreen(DescriptionsScreen, {
    plan: "free",
    routeNames: ["DescriptionImport"],
  });
  await pressButton("Import from Excel");
  expect(getCurrentRoute().name).toBe("Subject");
});
