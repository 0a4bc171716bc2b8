// Draws the app icon, the adaptive icon and the splash image from assets/images/mark.svg.
const path = require("node:path");

const sharp = require("sharp");

const IMAGE_DIRECTORY = path.join(__dirname, "..", "..", "assets", "images");
const IMAGE_SIZE = 1024;
const MARK_DENSITY = 1400;

// Android masks an adaptive icon and the splash image to a circle, so their marks are smaller.
const IMAGES = [
  { fileName: "icon.png", markSize: 660, isOpaque: true },
  { fileName: "adaptive-icon.png", markSize: 460, isOpaque: false },
  { fileName: "splash.png", markSize: 680, isOpaque: false },
];

async function writeImage({ fileName, markSize, isOpaque }) {
  const margin = (IMAGE_SIZE - markSize) / 2;
  const image = sharp(path.join(IMAGE_DIRECTORY, "mark.svg"), { density: MARK_DENSITY })
    .resize(markSize)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: "#00000000" });
  // The App Store refuses an icon with an alpha channel.
  if (isOpaque) image.flatten({ background: "#000000" }).removeAlpha();
  await image.png().toFile(path.join(IMAGE_DIRECTORY, fileName));
}

Promise.all(IMAGES.map(writeImage));
