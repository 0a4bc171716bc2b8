import { createEdit, rotateEdit } from "./editGeometry";
import {
  createLabel,
  createShape,
  extendShape,
  findLabelIndex,
  getLabelSize,
  isShapeVisible,
  resizeLabel,
  wrapLabelText,
} from "./editMarks";

const EDIT = createEdit({ width: 4000, height: 3000 });
const LABEL_FIELDS = { layout: { lines: ["Scratch"], widthEm: 10 }, center: [2000, 1500] };

test("an arrow keeps only its first and latest points", () => {
  const arrow = createShape(EDIT, { type: "arrow", point: [0, 0] });

  expect(extendShape(extendShape(arrow, [5, 5]), [900, 900]).points).toEqual([
    [0, 0],
    [900, 900],
  ]);
});

test.each([
  ["draw", true],
  ["arrow", false],
  ["circle", false],
])("a tap with %s leaves a mark: %s", (type, isVisible) => {
  expect(isShapeVisible(createShape(EDIT, { type, point: [10, 10] }))).toBe(isVisible);
});

test("long text wraps between words", () => {
  expect(wrapLabelText("Deep scratch across the front of the seat")).toEqual([
    "Deep scratch across the front",
    "of the seat",
  ]);
});

test.each([
  ["an upright", EDIT, 4000],
  ["a rotated", rotateEdit(EDIT), 3000],
])("a label cannot grow wider than %s photo", (_name, edit, shownWidth) => {
  const label = resizeLabel(edit, createLabel(edit, LABEL_FIELDS), 10_000);

  expect(getLabelSize(label).width).toBeCloseTo(shownWidth);
});

test("a label placed on a rotated photo is hit along its own direction", () => {
  const marks = [createLabel(rotateEdit(EDIT), LABEL_FIELDS)];

  expect([findLabelIndex(marks, [2000, 2200], 0), findLabelIndex(marks, [2700, 1500], 0)]).toEqual([
    0, -1,
  ]);
});

test("a label added in a corner moves in until all of it shows", () => {
  const label = createLabel(EDIT, { ...LABEL_FIELDS, center: [0, 3000] });
  const { width, height } = getLabelSize(label);

  expect(label.center).toEqual([expect.closeTo(width / 2), expect.closeTo(3000 - height / 2)]);
});
