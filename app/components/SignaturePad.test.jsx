import { fireEvent, screen } from "@testing-library/react-native";
import { fireDrag } from "../../dev/testing/fireDrag";
import { renderScreen } from "../../dev/testing/renderScreen";
import SignaturePad from "./SignaturePad";

async function renderPad(strokes) {
  const onChange = jest.fn();
  await renderScreen(() => <SignaturePad strokes={strokes} onChange={onChange} />);
  const nativeEvent = { layout: { width: 300, height: 100 } };
  fireEvent(screen.getByLabelText("Signature"), "layout", { nativeEvent });
  return onChange;
}

test("adds a stroke in the signature's own coordinates", async () => {
  const onChange = await renderPad([[[1, 1]]]);

  await fireDrag("signature", [
    [10, 20],
    [150, 50],
  ]);

  expect(onChange).toHaveBeenCalledWith([
    [[1, 1]],
    [
      [20, 40],
      [300, 100],
    ],
  ]);
});

test("keeps a stroke that leaves the pad within its box", async () => {
  const onChange = await renderPad([]);

  await fireDrag("signature", [
    [10, 20],
    [900, -50],
  ]);

  expect(onChange.mock.calls[0][0][0].at(-1)).toEqual([600, 0]);
});
