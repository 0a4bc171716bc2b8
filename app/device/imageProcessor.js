import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { fileSystem } from "./fileSystem";

const FRAME_POLL_INTERVAL_MS = 50;
const MAX_FRAME_ATTEMPT_COUNT = 60;

// iOS rounds a rotated image's size down, and rejects a crop that exceeds it.
function clampCrop({ x, y, width, height }, image) {
  return {
    originX: x,
    originY: y,
    width: Math.min(width, image.width - x),
    height: Math.min(height, image.height - y),
  };
}

function getReducedSize({ width, height }, maxDimension) {
  const scale = maxDimension / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** `source` is a file's URI or a native image. */
async function writeImage(source, { outputUri, maxDimension, quality = 0.9, rotation, crop }) {
  const context = ImageManipulator.manipulate(source);
  let image;

  // The context keeps its result, so a later render applies only the steps added since.
  async function renderImage() {
    const previousImage = image;
    image = await context.renderAsync();
    previousImage?.release();
  }

  try {
    if (rotation) context.rotate(rotation);
    await renderImage();
    if (crop) {
      context.crop(clampCrop(crop, image));
      await renderImage();
    }
    if (maxDimension && Math.max(image.width, image.height) > maxDimension) {
      context.resize(getReducedSize(image, maxDimension));
      await renderImage();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    await fileSystem.move(result.uri, outputUri);
    return { width: result.width, height: result.height };
  } finally {
    image?.release();
    context.release();
  }
}

/**
 * iOS returns no frame until the player has its item. It sets the item later on the main thread,
 * after even `replaceAsync` has resolved.
 */
async function waitForFirstFrame(player) {
  for (let attempt = 0; attempt < MAX_FRAME_ATTEMPT_COUNT; attempt += 1) {
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (frame) return frame;
    await new Promise((resolve) => setTimeout(resolve, FRAME_POLL_INTERVAL_MS));
  }
  return null;
}

async function extractVideoFrame({ sourceUri, ...transform }) {
  const player = createVideoPlayer({ uri: sourceUri });
  let frame;
  try {
    frame = await waitForFirstFrame(player);
    if (!frame) throw new Error(`No frame could be read from ${sourceUri}`);
    return await writeImage(frame, transform);
  } finally {
    frame?.release();
    player.release();
  }
}

/** @type {import("./services").ImageProcessor} */
export const imageProcessor = {
  transformImage: ({ sourceUri, ...transform }) => writeImage(sourceUri, transform),
  extractVideoFrame,
};
