import { act, fireEvent, screen } from "@testing-library/react-native";
import { MUG_REPORT } from "../../../dev/seed/sampleReports";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { deleteSession, deleteUser } from "../../api/accounts";
import ApiError from "../../api/ApiError";
import { countOwnReports } from "../../database/reports";
import { usePreferencesStore } from "../../stores/preferencesStore";
import { useSessionStore } from "../../stores/sessionStore";
import AccountScreen from "./AccountScreen";

jest.mock("../../api/accounts");

let account;
let photoUri;

/** Presses the topmost button whose name starts with `name`. */
function pressButton(name) {
  const buttons = screen.getAllByRole("button", { name: new RegExp(`^${name}`) });
  return act(async () => void fireEvent.press(buttons.at(-1)));
}

async function submitDeletion() {
  await pressButton("Delete account");
  fireEvent.changeText(screen.getByLabelText("Password"), "password");
  await pressButton("Delete account");
}

function getLocalData() {
  return {
    reportCount: countOwnReports(account.database),
    hasPhotoFile: account.fileSystem.exists(photoUri),
  };
}

beforeEach(async () => {
  deleteSession.mockResolvedValue();
  account = await createTestAccount();
  const [report] = await insertReports(account, [MUG_REPORT]);
  photoUri = account.mediaStorage.getUri(report.items[0].photos[0].originalPath);
  useSessionStore.setState({ services: account.services });
  await renderScreen(AccountScreen, { account, plan: "free" });
});

test("shows how many free reports are used", () => {
  expect(screen.getByText("1 of 5 reports used")).toBeOnTheScreen();
});

test("signing out keeps the reports and photos", async () => {
  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(useSessionStore.getState().status).toBe("signedOut");
  expect(getLocalData()).toEqual({ reportCount: 1, hasPhotoFile: true });
});

test("a wrong password is shown beside the field and deletes nothing", async () => {
  deleteUser.mockRejectedValueOnce(new ApiError({ code: "invalid_credentials", status: 403 }));

  await submitDeletion();

  expect(screen.getByRole("alert")).toHaveTextContent(/not your password/);
  expect(useSessionStore.getState().token).not.toBeNull();
});

test("a deleted account's data stays on the phone", async () => {
  await submitDeletion();

  expect(screen.getByText("Account deleted")).toBeOnTheScreen();
  expect(getLocalData()).toEqual({ reportCount: 1, hasPhotoFile: true });
});

test("signing out of a deleted account erases its data", async () => {
  await submitDeletion();

  await pressButton("Sign out");
  await pressButton("Erase and sign out");

  expect(getLocalData()).toEqual({ reportCount: 0, hasPhotoFile: false });
});

test("signing out of a deleted account erases its preferences", async () => {
  const { setAccountPreference } = usePreferencesStore.getState();
  setAccountPreference(account.accountId, "recentDescriptions", ["Seal"]);
  await submitDeletion();

  await pressButton("Sign out");
  await pressButton("Erase and sign out");

  expect(usePreferencesStore.getState().preferencesByAccountId).toEqual({});
});
