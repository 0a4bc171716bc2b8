import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { renderScreen } from "../../dev/testing/renderScreen";
import AndroidDatePicker from "./AndroidDatePicker";
import IosDatePicker from "./IosDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date(2026, 9, 14);
const CHOSEN_DATE = new Date(2026, 9, 20);

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test("iOS reports the date on Done, and not on each change", async () => {
  const onSelect = jest.fn();
  await renderScreen(() => (
    <IosDatePicker value={VALUE} onSelect={onSelect} onDismiss={() => {}} />
  ));

  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, CHOSEN_DATE));
  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onSelect.mock.calls).toEqual([[CHOSEN_DATE]]);
});

test("Android reports the dialog's date", () => {
  const onSelect = jest.fn();
  render(<AndroidDatePicker value={VALUE} onSelect={onSelect} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

  expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
});

test("Android does not reopen the dialog when its parent renders", () => {
  render(<AndroidDatePicker value={VALUE} onSelect={() => {}} />);

  screen.rerender(<AndroidDatePicker value={VALUE} onSelect={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("Android reports a dialog that failed to open as dismissed", () => {
  const onDismiss = jest.fn();
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  render(<AndroidDatePicker value={VALUE} onDismiss={onDismiss} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onError(new Error("No activity"));
  warn.mockRestore();

  expect(onDismiss).toHaveBeenCalled();
});
