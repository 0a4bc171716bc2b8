import { createFileTransfers } from "./createFileTransfers";

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The decoded path of `uri`. As on a phone, "#" and "?" end the path unless they are encoded. */
function getPath(uri) {
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, "");
}

/**
 * The FileSystem service over `files`, a Map from path to bytes.
 *
 * @param {object} options
 * @param {object} options.switches Its `freeBytes` and failing patterns inject faults.
 * @param {(bytes: Uint8Array) => string} options.computeMd5
 * @param {(moduleId: unknown) => Promise<Uint8Array>} options.readAsset
 * @param {(uri: string, bytes: Uint8Array) => string} [options.createDisplayUri]
 * @returns {import("../../app/device/services").FileSystem}
 */
export function createMemoryFileSystem({
  switches,
  computeMd5,
  readAsset,
  createDisplayUri = (uri) => uri,
  files = new Map(),
}) {
  const findFile = (uri) => files.get(getPath(uri));

  function listDescendants(uri) {
    const prefix = `${getPath(uri)}/`;
    return [...files.keys()].filter((path) => path.startsWith(prefix));
  }

  function readFile(uri) {
    const { failingReadPattern } = switches.getState();
    if (failingReadPattern !== null && uri.includes(failingReadPattern)) {
      throw new Error(`Input/output error reading ${uri}`);
    }
    const bytes = findFile(uri);
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  }

  function assertWritable(uri, byteCount) {
    const { failingWritePattern, freeBytes } = switches.getState();
    if (failingWritePattern !== null && uri.includes(failingWritePattern)) {
      throw new Error(`Input/output error writing ${uri}`);
    }
    if (byteCount > freeBytes) throw new Error(`ENOSPC: No space left on device for ${uri}`);
  }

  const readBytes = async (uri) => readFile(uri).slice();

  async function writeBytes(uri, bytes) {
    assertWritable(uri, bytes.length);
    files.set(getPath(uri), new Uint8Array(bytes));
  }

  return {
    documentDirectoryUri: "file:///documents/",
    cacheDirectoryUri: "file:///cache/",
    exists: (uri) => files.has(getPath(uri)) || listDescendants(uri).length > 0,
    getSize: (uri) => findFile(uri)?.length ?? 0,
    getMd5: (uri) => (findFile(uri) ? computeMd5(findFile(uri)) : null),
    getFreeBytes: () => switches.getState().freeBytes,
    getDisplayUri: (uri) => (findFile(uri) ? createDisplayUri(uri, findFile(uri)) : uri),
    readAsset,
    readBytes,
    writeBytes,
    ...createFileTransfers({ readBytes, writeBytes }),

    listFiles(directoryUri) {
      const nameStart = getPath(directoryUri).length + 1;
      const paths = listDescendants(directoryUri);
      return [...new Set(paths.map((path) => path.slice(nameStart).split("/")[0]))];
    },

    remove(uri) {
      if (files.delete(getPath(uri))) return;
      listDescendants(uri).forEach((path) => files.delete(path));
    },

    copy: async (sourceUri, destinationUri) => writeBytes(destinationUri, readFile(sourceUri)),

    async move(sourceUri, destinationUri) {
      const bytes = readFile(sourceUri);
      assertWritable(destinationUri, 0);
      files.delete(getPath(sourceUri));
      files.set(getPath(destinationUri), bytes);
    },

    async openWriter(uri) {
      const chunks = [];
      let byteCount = 0;
      await writeBytes(uri, new Uint8Array());
      return {
        async write(bytes) {
          byteCount += bytes.length;
          assertWritable(uri, byteCount);
          chunks.push(new Uint8Array(bytes));
        },
        async close() {
          if (findFile(uri)) files.set(getPath(uri), concatenateChunks(chunks));
        },
      };
    },

    async openReader(uri) {
      const bytes = readFile(uri);
      let offset = 0;
      return {
        size: bytes.length,
        async read(length) {
          const chunk = bytes.slice(offset, offset + length);
          offset += chunk.length;
          return chunk;
        },
        async close() {},
      };
    },
  };
}
