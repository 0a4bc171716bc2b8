import { SAMPLE_PHOTOS } from "../samplePhotos/samplePhotos";

/** `extractVideoFrame` for the sample video, whose first frame is a sample photo. */
export function createFakeFrameExtractor(fileSystem, transformImage) {
  return async function extractVideoFrame({ sourceUri, outputUri, ...transform }) {
    if (!fileSystem.exists(sourceUri)) throw new Error(`No such file: ${sourceUri}`);
    await fileSystem.writeBytes(
      outputUri,
      await fileSystem.readAsset(SAMPLE_PHOTOS["carton-stack"]),
    );
    return transformImage({ ...transform, sourceUri: outputUri, outputUri });
  };
}
