import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { renderScreen } from "../../dev/testing/renderScreen";
import { fetchUser, updateUserLanguage } from "../api/accounts";
import { submitReceipt } from "../api/billing";
import { selectIsPro, useSessionStore } from "../stores/sessionStore";
import SessionController from "./SessionController";

jest.mock("../api/accounts");
jest.mock("../api/billing");

const getUser = () => useSessionStore.getState().user;
let account;
let appStateListeners;

function changeAppState(appState) {
  AppState.currentState = appState;
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

beforeEach(async () => {
  appStateListeners = new Set();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  fetchUser.mockReset().mockImplementation(async () => getUser());
  // Stays pending, so that it adds no session check of its own.
  updateUserLanguage.mockReturnValue(new Promise(() => {}));
  account = await createTestAccount();
  useSessionStore.setState({ services: account.services });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test("checks the session on start and on each return to the foreground", async () => {
  await renderScreen(SessionController, { account });

  await changeAppState("background");
  await changeAppState("active");

  expect(fetchUser).toHaveBeenCalledTimes(2);
});

test("checks every minute, only in the foreground", async () => {
  await renderScreen(SessionController, { account });

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await changeAppState("background");
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(fetchUser).toHaveBeenCalledTimes(2);
});

test("sends nothing until the network returns", async () => {
  account.switches.setState({ isOnline: false });
  await renderScreen(SessionController, { account });
  expect(fetchUser).not.toHaveBeenCalled();

  await act(async () => account.switches.setState({ isOnline: true }));

  expect(fetchUser).toHaveBeenCalledTimes(1);
});

test("reports the interface language", async () => {
  await renderScreen(SessionController, { account, language: "vi" });

  expect(updateUserLanguage).toHaveBeenLastCalledWith(expect.anything(), "vi");
});

test("redeems a pending purchase once the store has completed it", async () => {
  submitReceipt.mockImplementation(async () => ({ ...getUser(), plan: "pro", proExpiresAt: 1e13 }));
  account.switches.setState({ purchaseOutcome: "pending" });
  const { services } = await renderScreen(SessionController, { account, plan: "free" });
  await services.billing.purchase(account.accountId);

  account.switches.setState({ purchaseOutcome: "purchased" });
  await changeAppState("active");

  expect(selectIsPro(useSessionStore.getState())).toBe(true);
});
