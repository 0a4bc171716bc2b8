import { sumBy } from "../../utils/sumBy";
import { ExportError } from "../ExportError";
import { EMAIL_STEPS } from "../sizeLimits";

/** Skips the steps that are very unlikely to fit, since each attempt encodes an image. */
function listCandidateSteps(image, allowedBytes) {
  const longestSide = Math.max(image.width, image.height);
  const estimateBytes = ({ maxDimension }) =>
    image.byteSize * Math.min(1, maxDimension / longestSide) ** 2 * 0.8;
  const steps = EMAIL_STEPS.filter((step) => estimateBytes(step) <= allowedBytes);
  return steps.length > 0 ? steps : EMAIL_STEPS.slice(-1);
}

async function reduceImage(imageSource, { photo, image }, allowedBytes) {
  let reducedImage = image;
  for (const step of listCandidateSteps(image, allowedBytes)) {
    if (reducedImage.byteSize <= allowedBytes) break;
    reducedImage = await imageSource.createCopy(photo, image.uri, step);
  }
  return reducedImage;
}

/**
 * Returns an image for each of `sources` (`{ photo, image, copyCount }`) such that all copies fit
 * in `budgetBytes`. Each photo gets a share of the remaining budget in proportion to its size.
 */
export async function fitImagesInEmail(sources, { budgetBytes, imageSource, progress }) {
  let remainingBudget = budgetBytes;
  let remainingSourceBytes = sumBy(sources, ({ image, copyCount }) => image.byteSize * copyCount);
  if (remainingSourceBytes <= budgetBytes) return sources.map(({ image }) => image);

  await progress.startStage("preparing", sources.length);
  const images = [];
  for (const source of sources) {
    if (remainingBudget < 0) break;
    const allowedBytes = (source.image.byteSize * remainingBudget) / remainingSourceBytes;
    const image = await reduceImage(imageSource, source, allowedBytes);
    images.push(image);
    remainingBudget -= image.byteSize * source.copyCount;
    remainingSourceBytes -= source.image.byteSize * source.copyCount;
    await progress.completeStep();
  }
  if (remainingBudget < 0) {
    throw new ExportError("emailSizeUnreachable", `Photos exceed budgetBytes ${budgetBytes}`);
  }
  return images;
}
