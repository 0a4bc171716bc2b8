import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Toast from "react-native-toast-message";
import { renderScreen } from "../../dev/testing/renderScreen";
import { fillInput, pressButton } from "../../dev/testing/screenActions";
import { showConfirmDialog, useDialogStore } from "../stores/dialogStore";
import PromptSheet from "./PromptSheet";

function renderPrompt(props) {
  return renderScreen(() => <PromptSheet visible label="Name" {...props} />);
}

test("a sheet dismisses the keyboard before its own input mounts", async () => {
  const events = [];
  jest.spyOn(Keyboard, "dismiss").mockImplementationOnce(() => events.push("dismiss"));
  await renderPrompt({ ref: (input) => void (input && events.push("mount")) });
  expect(events.slice(0, 2)).toEqual(["dismiss", "mount"]);
});

test("a prompt stays open while its submission is pending", async () => {
  const onClose = jest.fn();
  await renderPrompt({ initialValue: "Copy", onSubmit: () => new Promise(() => {}), onClose });
  await pressButton("Save");
  await pressButton("Close");
  expect(onClose).not.toHaveBeenCalled();
});

test("a prompt with typed text asks before it closes", async () => {
  await renderPrompt({ onClose: jest.fn() });
  fillInput("Name", "Carton");
  await act(async () => void fireEvent.press(screen.getByLabelText("Close")));
  expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen();
});

test("an open dialog is cancelled when its host unmounts", async () => {
  await renderScreen(() => null);
  const onResult = jest.fn();
  act(() => void showConfirmDialog({ title: "Delete?", confirmLabel: "Delete" }).then(onResult));
  await screen.unmountAsync();
  expect(onResult).toHaveBeenCalledWith(false);
  expect(useDialogStore.getState().dialog).toBeNull();
});

test("a toast is positioned above an open keyboard", async () => {
  const height = 300;
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height }));
  await renderScreen(() => null);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(height);
});
