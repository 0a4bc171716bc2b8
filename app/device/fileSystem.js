import { Asset } from "expo-asset";
import { Directory, File, FileMode, Paths } from "expo-file-system";

// iOS reports "response has status 404", and Android "response has status: 404".
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function createOutputFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function remove(uri) {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

async function move(sourceUri, destinationUri) {
  await new File(sourceUri).move(createOutputFile(destinationUri), { overwrite: true });
}

async function openWriter(uri) {
  const file = new File(uri);
  // iOS opens only a file that exists.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    // The native side goes by the constructor's name, so it refuses a subclass such as Buffer.
    write: async ({ buffer, byteOffset, byteLength }) =>
      handle.writeBytes(new Uint8Array(buffer, byteOffset, byteLength)),
    close: async () => handle.close(),
  };
}

// Android's File.write ignores a partial write, so a full disk would truncate the file silently.
async function writeBytes(uri, bytes) {
  const writer = await openWriter(uri);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
}

async function download({ url, uri, headers }) {
  // Android leaves a partial file when a download fails.
  const partialUri = `${uri}.part`;
  try {
    await File.downloadFileAsync(url, createOutputFile(partialUri), { headers, idempotent: true });
  } catch (error) {
    remove(partialUri);
    const status = DOWNLOAD_STATUS_PATTERN.exec(error.message)?.[1];
    throw status ? Object.assign(error, { status: Number(status) }) : error;
  }
  await move(partialUri, uri);
}

/** @type {import("./services").FileSystem} */
export const fileSystem = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,
  exists: (uri) => Paths.info(uri).exists,
  getSize: (uri) => new File(uri).size ?? 0,
  getMd5: (uri) => new File(uri).md5,
  getFreeBytes: () => Paths.availableDiskSpace,
  getDisplayUri: (uri) => uri,
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes,
  openWriter,
  remove,
  move,
  download,

  listFiles(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async copy(sourceUri, destinationUri) {
    await new File(sourceUri).copy(createOutputFile(destinationUri), { overwrite: true });
  },

  async readAsset(moduleId) {
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    return new File(localUri).bytes();
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      read: async (length) => handle.readBytes(length),
      close: async () => handle.close(),
    };
  },

  async upload({ uri, url, headers, signal, onProgress }) {
    // iOS's default background session waits for a connection instead of failing, which would
    // bypass the caller's retry schedule.
    const options = { httpMethod: "PUT", sessionType: "foreground", headers, signal, onProgress };
    const { status, body } = await new File(uri).upload(url, options);
    return { status, body };
  },
};
