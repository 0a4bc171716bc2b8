import sharp from "sharp";

const GPS_TAGS = { GPSLatitudeRef: "N", GPSLatitude: "10/1 58/1 4948/100" };

/** How to store an upright image so that each EXIF orientation shows it upright again. */
const STORAGE_TRANSFORMS = {
  1: { isMirrored: false, rotation: 0 },
  2: { isMirrored: true, rotation: 0 },
  3: { isMirrored: false, rotation: 180 },
  4: { isMirrored: true, rotation: 180 },
  5: { isMirrored: true, rotation: 270 },
  6: { isMirrored: false, rotation: 270 },
  7: { isMirrored: true, rotation: 90 },
  8: { isMirrored: false, rotation: 90 },
};

/**
 * Resolves to a JPEG with GPS tags that, shown upright, is `width` by `height` and white with a
 * black top-left quarter.
 */
export async function createMarkedJpeg({ width = 80, height = 60, orientation = 1 } = {}) {
  const svg = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="white"/><rect width="50%" height="50%"/></svg>`;
  const { isMirrored, rotation } = STORAGE_TRANSFORMS[orientation];
  const mirrored = await sharp(Buffer.from(svg)).flop(isMirrored).png().toBuffer();
  const stored = await sharp(mirrored).rotate(rotation).png().toBuffer();
  const jpeg = sharp(stored).withExif({ IFD3: GPS_TAGS }).withMetadata({ orientation }).jpeg();
  return new Uint8Array(await jpeg.toBuffer());
}

/** Resolves to the stored size of a marked image and the index of its black quarter, 0 to 3. */
export async function describeMarkedJpeg(bytes) {
  const { width, height, exif } = await sharp(bytes).metadata();
  const quarters = await sharp(bytes).resize(2, 2, { fit: "fill" }).greyscale().raw().toBuffer();
  const blackQuarter = quarters.indexOf(Math.min(...quarters));
  return { width, height, blackQuarter, hasExif: Boolean(exif) };
}

/** Resolves to a 1280 px JPEG of noise, which stays large at every quality. */
export async function createNoiseJpeg() {
  const noise = { type: "gaussian", mean: 128, sigma: 40 };
  const image = sharp({ create: { width: 1280, height: 960, channels: 3, noise } });
  return new Uint8Array(await image.jpeg().toBuffer());
}
