import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the button with the accessible `name` and flushes the microtasks that this starts. */
export async function pressButton(name) {
  await act(async () => {
    fireEvent.press(screen.getByRole("button", { name }));
  });
}
