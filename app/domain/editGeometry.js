import { clamp } from "../utils/clamp";

/**
 * An edit is `{ width, height, rotation, crop, marks }`. The size and the marks are in pixels of
 * the upright source photo, so marks stay on what they point at through any crop or rotation.
 * `crop` is in pixels of the rotated photo. Points are `[x, y]`.
 */

const MIN_CROP_FRACTION = 0.08;

export function getDistance([firstX, firstY], [secondX, secondY]) {
  return Math.hypot(secondX - firstX, secondY - firstY);
}

/** Returns the rectangle of the whole photo after the edit's rotation. */
export function getRotatedBounds({ width, height, rotation }) {
  const isSideways = rotation % 180 !== 0;
  return { x: 0, y: 0, width: isSideways ? height : width, height: isSideways ? width : height };
}

export function createEdit({ width, height }) {
  return { width, height, rotation: 0, crop: { x: 0, y: 0, width, height }, marks: [] };
}

export function isCropped(edit) {
  const bounds = getRotatedBounds(edit);
  return edit.crop.width < bounds.width || edit.crop.height < bounds.height;
}

export function hasChanges(edit) {
  return edit.rotation !== 0 || isCropped(edit) || edit.marks.length > 0;
}

/** Rotates by 90 degrees clockwise. The crop keeps showing the same part of the photo. */
export function rotateEdit(edit) {
  const { x, y, width, height } = edit.crop;
  return {
    ...edit,
    rotation: (edit.rotation + 90) % 360,
    crop: { x: getRotatedBounds(edit).height - y - height, y: x, width: height, height: width },
  };
}

/** Rotates the vector `[x, y]` clockwise by `degrees`, a multiple of 90. */
export function rotateVector([x, y], degrees) {
  const cosine = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((degrees * Math.PI) / 180));
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Maps a point of the rotated photo to the source photo. */
export function getSourcePoint(edit, [x, y]) {
  const bounds = getRotatedBounds(edit);
  const offset = rotateVector([x - bounds.width / 2, y - bounds.height / 2], -edit.rotation);
  return [offset[0] + edit.width / 2, offset[1] + edit.height / 2];
}

/** Returns `{ scale, x, y }` that centers `region` in `viewSize`: view = rotated * scale + x, y. */
export function getViewport(region, viewSize, padding) {
  const scale = Math.min(
    (viewSize.width - 2 * padding) / region.width,
    (viewSize.height - 2 * padding) / region.height,
  );
  return {
    scale,
    x: viewSize.width / 2 - (region.x + region.width / 2) * scale,
    y: viewSize.height / 2 - (region.y + region.height / 2) * scale,
  };
}

/** Maps a point of the view to the rotated photo. */
export function getRotatedPoint(viewport, [x, y]) {
  return [(x - viewport.x) / viewport.scale, (y - viewport.y) / viewport.scale];
}

function findEdge(position, start, length, reach) {
  const startDistance = Math.abs(position - start);
  const endDistance = Math.abs(position - start - length);
  // A small frame keeps its middle third for moving.
  const isInside = position > start && position < start + length;
  const limit = isInside ? Math.min(reach, length / 3) : reach;
  if (Math.min(startDistance, endDistance) > limit) return isInside ? "inside" : "outside";
  return startDistance < endDistance ? "start" : "end";
}

/**
 * Returns the part of `crop` within `reach` of `point`, as `{ horizontal, vertical }`, each
 * "start", "end" or "inside". Returns null if the point is outside the frame.
 */
export function findCropHandle(crop, [x, y], reach) {
  const horizontal = findEdge(x, crop.x, crop.width, reach);
  const vertical = findEdge(y, crop.y, crop.height, reach);
  return horizontal === "outside" || vertical === "outside" ? null : { horizontal, vertical };
}

function dragSpan({ start, length, limit }, edge, offset) {
  const minimumLength = Math.ceil(limit * MIN_CROP_FRACTION);
  const end = start + length;
  if (edge === "frame") return [clamp(start + offset, 0, limit - length), length];
  if (edge === "end") return [start, clamp(length + offset, minimumLength, limit - start)];
  if (edge === "inside") return [start, length];
  const draggedStart = clamp(start + offset, 0, end - minimumLength);
  return [draggedStart, end - draggedStart];
}

/** Drags the crop's `handle` by `[offsetX, offsetY]`. The crop stays in whole pixels of the photo. */
export function dragCrop(edit, handle, [offsetX, offsetY]) {
  const { crop } = edit;
  const bounds = getRotatedBounds(edit);
  const isMove = handle.horizontal === "inside" && handle.vertical === "inside";
  const [x, width] = dragSpan(
    { start: crop.x, length: crop.width, limit: bounds.width },
    isMove ? "frame" : handle.horizontal,
    Math.round(offsetX),
  );
  const [y, height] = dragSpan(
    { start: crop.y, length: crop.height, limit: bounds.height },
    isMove ? "frame" : handle.vertical,
    Math.round(offsetY),
  );
  return { ...edit, crop: { x, y, width, height } };
}
