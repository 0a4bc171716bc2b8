import { clamp } from "../../utils/clamp";

export const MAX_SCALE = 6;
export const DOUBLE_TAP_SCALE = 2.5;

/** Seconds of the release velocity that count toward a swipe, so that a flick turns the page. */
const VELOCITY_PROJECTION_SECONDS = 0.25;

/** Returns the largest size with `aspectRatio` (width over height) that fits in `bounds`. */
export function getFittedSize(aspectRatio, bounds) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns `{ scale, x, y }` with the offsets limited so that no edge is dragged into the page. */
export function clampTransform({ scale, x, y }, imageSize, pageSize) {
  "worklet";
  const maxX = Math.max(0, (imageSize.width * scale - pageSize.width) / 2);
  const maxY = Math.max(0, (imageSize.height * scale - pageSize.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns `transform` at `requestedScale`, with the image point under `focalPoint` kept there. */
export function zoomTransform(transform, requestedScale, focalPoint, pageSize) {
  "worklet";
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - pageSize.width / 2;
  const focalY = focalPoint.y - pageSize.height / 2;
  return {
    scale,
    x: focalX - (focalX - transform.x) * ratio,
    y: focalY - (focalY - transform.y) * ratio,
  };
}

/** Returns the page that a swipe ends on: `index` or one of its neighbors. */
export function getSwipeTargetIndex({ index, pageCount, pageWidth, translationX, velocityX }) {
  "worklet";
  const projectedDistance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
  const step = clamp(Math.round(-projectedDistance / pageWidth), -1, 1);
  return clamp(index + step, 0, pageCount - 1);
}
