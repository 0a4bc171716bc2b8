import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { getAccountSettings, updateAccountSettings } from "../database/accountSettings";
import { deleteAttachment } from "../database/attachments";
import { documentColors } from "../theme";
import { saveAttachment } from "./saveAttachment";

const MAX_LOGO_DIMENSION = 600;

/** Returns the image as PNG bytes on white. JPEG has no alpha, and would turn transparency black. */
function flattenImage(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error("The logo is not a decodable image");
  const scale = Math.min(1, MAX_LOGO_DIMENSION / Math.max(image.width(), image.height()));
  const surface = Skia.Surface.Make(
    Math.ceil(image.width() * scale),
    Math.ceil(image.height() * scale),
  );
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(documentColors.paper));
  canvas.scale(scale, scale);
  canvas.drawImageCubic(image, 0, 0, 1 / 3, 1 / 3);
  const pngBytes = surface.makeImageSnapshot().encodeToBytes(ImageFormat.PNG);
  image.dispose();
  surface.dispose();
  return pngBytes;
}

/** Makes `attachmentId`, or null for none, the company logo, and deletes the previous one. */
export function setCompanyLogo(database, attachmentId) {
  database.runTransaction(() => {
    const { logoAttachmentId } = getAccountSettings(database);
    if (logoAttachmentId) deleteAttachment(database, logoAttachmentId);
    updateAccountSettings(database, { logoAttachmentId: attachmentId });
  });
}

export async function saveCompanyLogo(context, sourceUri) {
  const { database, fileSystem } = context;
  const flattenedUri = `${fileSystem.cacheDirectoryUri}logo-${database.createId()}.png`;
  try {
    await fileSystem.writeBytes(flattenedUri, flattenImage(await fileSystem.readBytes(sourceUri)));
    const logo = await saveAttachment(context, {
      sourceUri: flattenedUri,
      kind: "photo",
      name: "logo",
    });
    setCompanyLogo(database, logo.id);
  } finally {
    fileSystem.remove(flattenedUri);
  }
}
