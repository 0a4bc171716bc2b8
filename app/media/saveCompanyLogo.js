import { FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";
import { getAccountSettings, updateAccountSettings } from "../database/accountSettings";
import { deleteAttachment } from "../database/attachments";
import { documentColors } from "../theme";
import { decodeImage, renderImage } from "./renderImage";
import { saveAttachment } from "./saveAttachment";

const MAX_LOGO_DIMENSION = 600;

/** Returns the image as PNG bytes on white. JPEG has no alpha, and would turn transparency black. */
function flattenImage(bytes) {
  const image = decodeImage(bytes);
  const scale = Math.min(1, MAX_LOGO_DIMENSION / Math.max(image.width(), image.height()));
  const size = {
    width: Math.ceil(image.width() * scale),
    height: Math.ceil(image.height() * scale),
  };
  try {
    return renderImage({ ...size, format: ImageFormat.PNG }, (canvas) => {
      canvas.clear(Skia.Color(documentColors.paper));
      canvas.scale(scale, scale);
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    });
  } finally {
    image.dispose();
  }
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
