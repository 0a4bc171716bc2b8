import fc from "fast-check";
import {
  createEdit,
  dragCrop,
  findCropHandle,
  getRotatedBounds,
  getRotatedPoint,
  getSourcePoint,
  getViewport,
  hasChanges,
  rotateEdit,
} from "./editGeometry";

const EDIT = createEdit({ width: 400, height: 300 });
const CROPPED_EDIT = { ...EDIT, crop: { x: 100, y: 50, width: 200, height: 100 } };

const getCropCenter = ({ crop }) => [crop.x + crop.width / 2, crop.y + crop.height / 2];

describe("rotateEdit", () => {
  test("moves the source's bottom left corner to the top left", () => {
    expect(getSourcePoint(rotateEdit(EDIT), [0, 0])).toEqual([0, 300]);
  });

  test("keeps the same part of the photo in the crop", () => {
    const edit = rotateEdit(CROPPED_EDIT);

    expect(getSourcePoint(edit, getCropCenter(edit))).toEqual(getCropCenter(CROPPED_EDIT));
  });

  test("leaves nothing to save after a full turn", () => {
    expect(hasChanges(rotateEdit(rotateEdit(rotateEdit(rotateEdit(EDIT)))))).toBe(false);
  });
});

test("the middle of the view is the middle of the shown region", () => {
  const viewport = getViewport(CROPPED_EDIT.crop, { width: 400, height: 600 }, 0);

  expect(getRotatedPoint(viewport, [200, 300])).toEqual([200, 100]);
});

test.each([
  ["a corner", [95, 55], { horizontal: "start", vertical: "start" }],
  ["an edge", [305, 100], { horizontal: "end", vertical: "inside" }],
  ["the middle", [200, 100], { horizontal: "inside", vertical: "inside" }],
  ["nothing outside the frame", [20, 100], null],
])("findCropHandle finds %s", (_name, point, expectedHandle) => {
  expect(findCropHandle(CROPPED_EDIT.crop, point, 10)).toEqual(expectedHandle);
});

describe("dragCrop", () => {
  test("moves only the dragged edge", () => {
    const { crop } = dragCrop(CROPPED_EDIT, { horizontal: "start", vertical: "inside" }, [30, 30]);

    expect(crop).toEqual({ x: 130, y: 50, width: 170, height: 100 });
  });

  test("stops a moved frame at the photo's edge", () => {
    const { crop } = dragCrop(CROPPED_EDIT, { horizontal: "inside", vertical: "inside" }, [900, 0]);

    expect(crop).toEqual({ x: 200, y: 50, width: 200, height: 100 });
  });

  test("keeps the crop in whole pixels within the photo, whatever is dragged or rotated", () => {
    const edge = fc.constantFrom("start", "end", "inside");
    const offset = fc.double({ min: -1000, max: 1000, noNaN: true });
    const step = fc.record({
      handle: fc.record({ horizontal: edge, vertical: edge }),
      offset: fc.tuple(offset, offset),
      isRotated: fc.boolean(),
    });
    const applyStep = (edit, { handle, offset: vector, isRotated }) =>
      dragCrop(isRotated ? rotateEdit(edit) : edit, handle, vector);

    const property = fc.property(fc.array(step), (steps) => {
      const edit = steps.reduce(applyStep, EDIT);
      const { x, y, width, height } = edit.crop;
      const bounds = getRotatedBounds(edit);
      expect(Object.values(edit.crop).every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + width - bounds.width, y + height - bounds.height)).toBeLessThanOrEqual(0);
    });
    fc.assert(property, { seed: 1 });
  });
});
