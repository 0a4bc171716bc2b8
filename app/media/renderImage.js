import { Skia } from "@shopify/react-native-skia";

/** Returns the Skia image of encoded `bytes`, upright. The caller disposes of it. */
export function decodeImage(bytes) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error(`Cannot decode an image of ${bytes.length} bytes`);
  return image;
}

/** Calls `draw(canvas)` on a bitmap of `width` x `height` and returns its encoded bytes. */
export function renderImage({ width, height, format, quality = 100 }, draw) {
  // A CPU surface: a GPU one is limited to the phone's largest texture.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} x ${height}`);
  let snapshot;
  try {
    draw(surface.getCanvas());
    snapshot = surface.makeImageSnapshot();
    return snapshot.encodeToBytes(format, quality);
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}
