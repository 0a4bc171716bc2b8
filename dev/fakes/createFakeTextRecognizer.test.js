import { createTestServices } from "../testing/createTestServices";
import { readSamplePhoto } from "../testing/nodeFiles";

async function recognizeReducedSample(name) {
  const { fileSystem, imageProcessor, textRecognizer } = createTestServices();
  const sourceUri = `${fileSystem.cacheDirectoryUri}source.jpg`;
  const outputUri = `${fileSystem.cacheDirectoryUri}reduced.jpg`;
  await fileSystem.writeBytes(sourceUri, readSamplePhoto(name));
  await imageProcessor.transformImage({ sourceUri, outputUri, maxDimension: 600 });
  return textRecognizer.recognizeText(outputUri);
}

test("reads the label of a reduced sample photo", async () => {
  const { blocks } = await recognizeReducedSample("carton-label");

  expect(blocks[0].lines[0].elements.map(({ text }) => text)).toEqual(["PO", "4512"]);
});

test("finds no text on a sample photo without any", async () => {
  expect(await recognizeReducedSample("chair-joint")).toEqual({ text: "", blocks: [] });
});
