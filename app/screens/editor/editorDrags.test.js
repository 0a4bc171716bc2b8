import { createEdit } from "../../domain/editGeometry";
import { addMark, createLabel, getLabelCorner } from "../../domain/editMarks";
import { startDrag } from "./editorDrags";

const EMPTY_EDIT = createEdit({ width: 1200, height: 900 });
const LABEL = createLabel(EMPTY_EDIT, {
  layout: { lines: ["Dent"], widthEm: 3 },
  center: [600, 450],
});
const EDIT = addMark(EMPTY_EDIT, LABEL);

const startTextDrag = (point, selectedIndex = null) =>
  startDrag({ edit: EDIT, tool: "text", point, scale: 1 / 3, selectedIndex });

test("a label follows the finger", () => {
  const { marks } = startTextDrag([610, 450]).update([310, 250]);

  expect(marks[0].center).toEqual([300, 250]);
});

test("a tap on a label selects it without an undo step", () => {
  const drag = startTextDrag([600, 450]);

  expect(drag.labelIndex).toBe(0);
  expect(drag.update([602, 451])).toBe(EDIT);
});

test("the selected label's corner resizes it", () => {
  const [x, y] = getLabelCorner(LABEL);

  const { marks } = startTextDrag([x, y], 0).update([2 * x - 600, 2 * y - 450]);

  expect(marks[0].fontSize).toBeCloseTo(2 * LABEL.fontSize);
});

test("an arrow dragged off the photo ends at its edge", () => {
  const drag = startDrag({ edit: EMPTY_EDIT, tool: "arrow", point: [100, 100], scale: 1 });

  expect(drag.update([1500, 100]).marks[0].points.at(-1)).toEqual([1200, 100]);
});

test("a pen ignores a touch outside the photo", () => {
  expect(startDrag({ edit: EMPTY_EDIT, tool: "draw", point: [100, -40], scale: 1 })).toBeNull();
});
