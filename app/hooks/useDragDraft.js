import { useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";

/**
 * Follows one finger from touch to release, and returns `{ gesture, draft }`. The draft is what
 * the drag has made so far, or null. Points are `[x, y]` in the detector's view.
 *
 * @param {object} options
 * @param {(point: number[]) => object | null} options.createDraft Null ignores the touch.
 * @param {(draft: object, point: number[]) => object} options.updateDraft
 * @param {(draft: object) => void} options.onRelease
 */
export default function useDragDraft({ testId, isEnabled, createDraft, updateDraft, onRelease }) {
  const [draft, setDraft] = useState(null);
  // Several touch events can arrive between two renders.
  const latestDraft = useRef(null);

  function storeDraft(nextDraft) {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }

  function handleBegin({ x, y }) {
    storeDraft(createDraft([x, y]));
  }

  function handleUpdate({ x, y }) {
    if (latestDraft.current) storeDraft(updateDraft(latestDraft.current, [x, y]));
  }

  function handleFinalize() {
    if (latestDraft.current) onRelease(latestDraft.current);
    storeDraft(null);
  }

  /* eslint-disable react-hooks/refs -- the builder stores the handlers and does not call them */
  const gesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(handleBegin)
    .onUpdate(handleUpdate)
    .onFinalize(handleFinalize);
  /* eslint-enable react-hooks/refs */

  return { gesture, draft };
}
