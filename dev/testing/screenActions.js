import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the button with accessible `name`, and lets the promises that it starts settle. */
export async function pressButton(name) {
  await act(async () => {
    fireEvent.press(screen.getByRole("button", { name }));
  });
}

/** Like `pressButton`, after waiting for the button to appear. */
export async function findAndPressButton(name) {
  await screen.findByRole("button", { name });
  await pressButton(name);
}

/** Replaces the text of the input whose accessibility label is `label`. */
export function fillInput(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
