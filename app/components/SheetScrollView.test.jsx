import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import SheetScrollView from "./SheetScrollView";

const VISIBLE_HEIGHT = 200;

/** Focuses an input at `top` with `height`, shrinks the view, and returns the scrollTo offsets. */
function getScrollOffsets({ top, height }) {
  render(
    <SheetScrollView>
      <View testID="input" />
    </SheetScrollView>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = scrollView.instance;
  scrollTo.mockClear();
  const target = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height) };
  fireEvent(screen.getByTestId("input"), "focus", { target });
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: VISIBLE_HEIGHT } } });
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

test("an input below the visible area is scrolled into it", () => {
  expect(getScrollOffsets({ top: 400, height: 50 })).toEqual([298]);
});

test("an input taller than the visible area is aligned by its top", () => {
  expect(getScrollOffsets({ top: 400, height: 220 })).toEqual([400]);
});

test("a visible input causes no scrolling", () => {
  expect(getScrollOffsets({ top: 20, height: 50 })).toEqual([]);
});
