import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** Drags through `points`, each `[x, y]`, on the pan gesture with `testId`. */
export async function fireDrag(testId, points) {
  const events = points.map(([x, y]) => ({ x, y, state: State.ACTIVE }));
  // A gesture takes its new handlers in a macrotask after the render.
  await act(() => new Promise(setImmediate));
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events,
      { ...events.at(-1), state: State.END },
    ]),
  );
}
