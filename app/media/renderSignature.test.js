import sharp from "sharp";
import { renderSignaturePng } from "./renderSignature";

async function getOpacity(strokes, [left, top]) {
  const pixel = sharp(renderSignaturePng(strokes).bytes).extract({
    left,
    top,
    width: 1,
    height: 1,
  });
  return (await pixel.raw().toBuffer())[3];
}

const LINE = [
  [100, 50],
  [300, 50],
];

test("writes a PNG of the size that it reports", async () => {
  const { bytes, width, height } = renderSignaturePng([LINE]);

  expect(await sharp(bytes).metadata()).toMatchObject({ format: "png", width, height });
});

test("draws a stroke at twice its coordinates", async () => {
  expect(await getOpacity([LINE], [400, 100])).toBe(255);
});

test("leaves the paper transparent", async () => {
  expect(await getOpacity([LINE], [400, 300])).toBe(0);
});

test("draws a single point as a dot", async () => {
  expect(await getOpacity([[[50, 150]]], [100, 300])).toBe(255);
});
