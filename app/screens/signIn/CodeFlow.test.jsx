import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { pressButton } from "../../../dev/testing/screenActions";
import { confirmReset, confirmSignUp, requestSignUpCode } from "../../api/accounts";
import ApiError from "../../api/ApiError";
import { useSessionStore } from "../../stores/sessionStore";
import ResetPasswordScreen from "./ResetPasswordScreen";
import SignUpScreen from "./SignUpScreen";

jest.mock("../../api/accounts");

const EMAIL = "qc@example.com";
const PASSWORD = "a long password";

async function requestCode(Screen, passwordLabel) {
  const { services } = await renderScreen(Screen, { params: { email: EMAIL } });
  await act(() => useSessionStore.getState().restoreSession(services));
  fireEvent.changeText(screen.getByLabelText(passwordLabel), PASSWORD);
  await pressButton("Send code");
}

test.each([
  ["sign-up", SignUpScreen, "Choose a password", "Create account", confirmSignUp],
  ["reset", ResetPasswordScreen, "New password", "Set password and sign in", confirmReset],
])("%s confirms the code with the password", async (_, Screen, label, action, confirmCode) => {
  confirmCode.mockResolvedValue({ token: "token", user: { id: "user-1", email: EMAIL } });
  await requestCode(Screen, label);

  fireEvent.changeText(screen.getByLabelText("Code"), "012 345");
  await pressButton(action);

  expect(confirmCode.mock.calls[0][1]).toMatchObject({
    email: EMAIL,
    code: "012345",
    password: PASSWORD,
  });
});

test("going back from the code keeps what was typed", async () => {
  await requestCode(SignUpScreen, "Choose a password");

  await pressButton("Back");

  expect(screen.getByLabelText("Choose a password")).toHaveDisplayValue(PASSWORD);
});

test("a refused request stays on the first step and says why", async () => {
  requestSignUpCode.mockRejectedValueOnce(new ApiError({ code: "rate_limited", status: 429 }));

  await requestCode(SignUpScreen, "Choose a password");

  expect(screen.getByRole("alert")).toHaveTextContent(/Too many tries/);
  expect(screen.queryByLabelText("Code")).toBeNull();
});
