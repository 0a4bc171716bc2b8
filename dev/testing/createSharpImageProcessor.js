import sharp from "sharp";

import { createFakeFrameExtractor } from "../fakes/createFakeFrameExtractor";

/**
 * The ImageProcessor service in Node, reading and writing through `fileSystem`.
 *
 * @returns {import("../../app/device/services").ImageProcessor}
 */
export function createSharpImageProcessor(fileSystem) {
  async function transformImage({
    sourceUri,
    outputUri,
    maxDimension,
    quality = 0.9,
    rotation,
    crop,
  }) {
    const image = sharp(await fileSystem.readBytes(sourceUri)).autoOrient();
    if (rotation) image.rotate(rotation);
    if (crop) image.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
    if (maxDimension) {
      image.resize(maxDimension, maxDimension, { fit: "inside", withoutEnlargement: true });
    }
    const { data, info } = await image
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer({ resolveWithObject: true });
    await fileSystem.writeBytes(outputUri, data);
    return { width: info.width, height: info.height };
  }

  return {
    transformImage,
    extractVideoFrame: createFakeFrameExtractor(fileSystem, transformImage),
  };
}
