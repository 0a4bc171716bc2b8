import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { pressButton } from "../../../dev/testing/screenActions";
import { createSession, takeOverSession } from "../../api/accounts";
import ApiError from "../../api/ApiError";
import { useSessionStore } from "../../stores/sessionStore";
import SignInScreen from "./SignInScreen";

jest.mock("../../api/accounts");

const SIGN_IN = { token: "token", user: { id: "user-1", email: "qc@example.com" } };

async function submitCredentials(email = "qc@example.com", password = "password") {
  fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}

beforeEach(async () => {
  createSession.mockReset().mockResolvedValue(SIGN_IN);
  takeOverSession.mockReset().mockResolvedValue(SIGN_IN);
  const { services } = await renderScreen(SignInScreen);
  await act(() => useSessionStore.getState().restoreSession(services));
});

test("signs in with the normalized address and leaves the typed text as it is", async () => {
  await submitCredentials(" QC@Example.com ");

  expect(createSession.mock.calls[0][1].email).toBe("qc@example.com");
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(" QC@Example.com ");
});

test("shows each field's error and sends nothing", async () => {
  await submitCredentials("qc", "");

  expect(screen.getAllByRole("alert")).toHaveLength(2);
  expect(createSession).not.toHaveBeenCalled();
});

test("offers Retry when the server is unreachable", async () => {
  createSession.mockRejectedValueOnce(new ApiError({ code: "network_error" }));
  await submitCredentials();

  await pressButton("Retry");

  expect(useSessionStore.getState().status).toBe("signedIn");
});

test.each([
  ["Continue here", "signedIn"],
  ["Cancel", "signedOut"],
])("answering the takeover dialog with %s leaves the phone %s", async (answer, expectedStatus) => {
  createSession.mockRejectedValue(new ApiError({ code: "active_elsewhere", status: 409 }));
  await submitCredentials();

  await pressButton(answer);

  expect(useSessionStore.getState().status).toBe(expectedStatus);
});
