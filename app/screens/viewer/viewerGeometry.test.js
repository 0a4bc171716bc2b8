import {
  clampTransform,
  getFittedSize,
  getSwipeTargetIndex,
  MAX_SCALE,
  zoomTransform,
} from "./viewerGeometry";

const PAGE_SIZE = { width: 400, height: 600 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

test.each([
  [2, { width: 400, height: 200 }],
  [0.5, { width: 300, height: 600 }],
])("an image with aspect ratio %d fits the page as %j", (aspectRatio, expectedSize) => {
  expect(getFittedSize(aspectRatio, PAGE_SIZE)).toEqual(expectedSize);
});

test("zooming keeps the point under the fingers in place", () => {
  expect(zoomTransform(IDENTITY, 2, { x: 300, y: 300 }, PAGE_SIZE)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

test.each([
  [0.2, 1],
  [50, MAX_SCALE],
])("a requested scale of %d is limited to %d", (requestedScale, expectedScale) => {
  expect(zoomTransform(IDENTITY, requestedScale, { x: 0, y: 0 }, PAGE_SIZE).scale).toBe(
    expectedScale,
  );
});

test("panning stops at the image's edge, and an axis that fits stays centered", () => {
  const transform = clampTransform(
    { scale: 2, x: 900, y: 900 },
    { width: 400, height: 200 },
    PAGE_SIZE,
  );
  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  ["a short, slow drag stays", { index: 1, translationX: -60, velocityX: 0 }, 1],
  ["a long drag advances", { index: 1, translationX: -250, velocityX: 0 }, 2],
  ["a flick goes back one page only", { index: 2, translationX: 40, velocityX: 9000 }, 1],
  ["the last page has no next", { index: 3, translationX: -390, velocityX: 0 }, 3],
])("swipe: %s", (_, swipe, expectedIndex) => {
  expect(getSwipeTargetIndex({ pageCount: 4, pageWidth: 400, ...swipe })).toBe(expectedIndex);
});
