/** The Pickers service, without `DatePicker`. It returns what the switches say the user chose. */
export function createFakePickers({ switches, fileSystem, createId, readSamplePhoto }) {
  async function writeTemporaryFile(fileName, bytes) {
    const uri = `${fileSystem.cacheDirectoryUri}picker/${createId()}/${encodeURIComponent(fileName)}`;
    await fileSystem.writeBytes(uri, bytes);
    return uri;
  }

  async function copyPickedImage(image) {
    const { name, exif = null } = typeof image === "string" ? { name: image } : image;
    return { uri: await writeTemporaryFile(`${name}.jpg`, await readSamplePhoto(name)), exif };
  }

  function pickImages({ allowsMultiple }) {
    const { pickedImages } = switches.getState();
    return Promise.all(pickedImages.slice(0, allowsMultiple ? undefined : 1).map(copyPickedImage));
  }

  return {
    pickImages,

    async takePhoto() {
      if (switches.getState().cameraPermission !== "granted") {
        throw new Error("Camera permission is not granted");
      }
      const [image] = await pickImages({ allowsMultiple: false });
      return image ? { uri: image.uri } : null;
    },

    async pickDocument() {
      const { pickedDocument } = switches.getState();
      if (!pickedDocument) return null;
      const { name, base64 } = pickedDocument;
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      return { uri: await writeTemporaryFile(name, bytes), name, size: bytes.length };
    },
  };
}
