import { createFakeFrameExtractor } from "../fakes/createFakeFrameExtractor";
import { FINGERPRINT_SIZE } from "../fakes/createSamplePhotoIdentifier";

const decodeImage = (bytes) => createImageBitmap(new Blob([bytes]));

function createContext(width, height) {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  context.imageSmoothingQuality = "high";
  return context;
}

export async function computeFingerprint(bytes) {
  const context = createContext(FINGERPRINT_SIZE, FINGERPRINT_SIZE);
  context.drawImage(await decodeImage(bytes), 0, 0, FINGERPRINT_SIZE, FINGERPRINT_SIZE);
  return context.getImageData(0, 0, FINGERPRINT_SIZE, FINGERPRINT_SIZE).data;
}

/** @returns {import("../../app/device/services").ImageProcessor} */
export function createBrowserImageProcessor(fileSystem) {
  async function transformImage(transform) {
    const { sourceUri, outputUri, maxDimension = Infinity, quality = 0.9 } = transform;
    const { rotation = 0 } = transform;
    const image = await decodeImage(await fileSystem.readBytes(sourceUri));
    const rotatedSize =
      rotation % 180 === 0
        ? { width: image.width, height: image.height }
        : { width: image.height, height: image.width };
    const crop = transform.crop ?? { x: 0, y: 0, ...rotatedSize };
    const scale = Math.min(1, maxDimension / Math.max(crop.width, crop.height));
    const width = Math.round(crop.width * scale);
    const height = Math.round(crop.height * scale);

    const context = createContext(width, height);
    context.scale(width / crop.width, height / crop.height);
    context.translate(rotatedSize.width / 2 - crop.x, rotatedSize.height / 2 - crop.y);
    context.rotate((rotation * Math.PI) / 180);
    context.drawImage(image, -image.width / 2, -image.height / 2);
    image.close();

    const blob = await context.canvas.convertToBlob({ type: "image/jpeg", quality });
    await fileSystem.writeBytes(outputUri, new Uint8Array(await blob.arrayBuffer()));
    return { width, height };
  }

  return {
    transformImage,
    extractVideoFrame: createFakeFrameExtractor(fileSystem, transformImage),
  };
}
