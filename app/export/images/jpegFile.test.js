import fc from "fast-check";
import sharp from "sharp";
import { createMarkedJpeg } from "../../../dev/testing/export/testImages";
import { parseJpegHeader, removeJpegMetadata } from "./jpegFile";

test("reads the stored size and the EXIF orientation", async () => {
  const bytes = await createMarkedJpeg({ width: 80, height: 60, orientation: 6 });

  expect(parseJpegHeader(bytes)).toEqual({ width: 60, height: 80, orientation: 6 });
});

test("returns null for a file that is not a JPEG", () => {
  expect(parseJpegHeader(new TextEncoder().encode("not an image"))).toBeNull();
});

test("never throws on a truncated or damaged header", async () => {
  const original = await createMarkedJpeg();
  const offsets = fc.nat(original.length - 1);

  fc.assert(
    fc.property(offsets, fc.nat(300), fc.nat(255), (length, damagedOffset, value) => {
      const bytes = original.slice(0, length);
      bytes[damagedOffset] = value;
      expect(() => parseJpegHeader(bytes)).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("removes EXIF and XMP without changing a pixel", async () => {
  const xmp = '<x:xmpmeta xmlns:x="adobe:ns:meta/">10.98041</x:xmpmeta>';
  const original = await sharp(await createMarkedJpeg())
    .keepExif()
    .withXmp(xmp)
    .toBuffer();

  const cleaned = removeJpegMetadata(Uint8Array.from(original));

  expect(Object.keys(await sharp(original).metadata())).toEqual(
    expect.arrayContaining(["exif", "xmp"]),
  );
  expect(Buffer.from(cleaned).toString("latin1")).not.toMatch(/Exif|10\.98041/);
  expect(await sharp(cleaned).raw().toBuffer()).toEqual(await sharp(original).raw().toBuffer());
});
