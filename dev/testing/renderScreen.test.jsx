import { fireEvent, screen } from "@testing-library/react-native";

import Button from "../../app/components/Button";
import { renderScreen } from "./renderScreen";

function ExampleScreen({ navigation, route }) {
  return <Button label="Open" onPress={() => navigation.navigate("Report", route.params)} />;
}

test("reports the route that a screen navigates to", async () => {
  const params = { reportId: "report-1" };
  const { getCurrentRoute } = await renderScreen(ExampleScreen, { params, routeNames: ["Report"] });

  fireEvent.press(screen.getByRole("button", { name: "Open" }));

  expect(getCurrentRoute()).toMatchObject({ name: "Report", params });
});
