import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { getAccountSettings } from "../../database/accountSettings";
import CompanyProfileScreen from "./CompanyProfileScreen";

test("the company name is saved as it is typed", async () => {
  const { database } = await renderScreen(CompanyProfileScreen);
  fireEvent.changeText(screen.getByLabelText("Company name"), "Delta QC ");
  expect(getAccountSettings(database).companyName).toBe("Delta QC");
});

test("saving does not rewrite the text being typed", async () => {
  await renderScreen(CompanyProfileScreen);
  const typedText = "Kiểm định ".normalize("NFD");
  fireEvent.changeText(screen.getByLabelText("Company name"), typedText);
  expect(screen.getByLabelText("Company name").props.value).toBe(typedText);
});
