import { act, renderHook } from "@testing-library/react-native";
import { showToast } from "../../../stores/showToast";
import useNotice from "./useNotice";

jest.mock("../../../stores/showToast");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a persistent notice returns after a later timed notice expires", () => {
  const { result } = renderHook(useNotice);
  act(() => result.current.displayNotice("Not saved", { isPersistent: true }));
  act(() => result.current.displayNotice("Low space"));
  expect(result.current.notice.message).toBe("Low space");

  act(() => jest.runOnlyPendingTimers());
  expect(result.current.notice.message).toBe("Not saved");
});

test("a notice after the screen has closed is shown as a toast", () => {
  const { result, unmount } = renderHook(useNotice);
  unmount();
  result.current.displayNotice("Not added", { tone: "danger" });

  expect(showToast).toHaveBeenCalledWith("Not added", { tone: "danger" });
});
