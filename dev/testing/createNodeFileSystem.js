import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { createFileTransfers } from "../fakes/createFileTransfers";
import { computeMd5, readAsset } from "./nodeFiles";

function prepareOutputPath(uri) {
  const outputPath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

const exists = (uri) => fs.existsSync(fileURLToPath(uri));
async function readBytes(uri) {
  const { buffer, byteOffset, length } = fs.readFileSync(fileURLToPath(uri));
  return new Uint8Array(buffer, byteOffset, length);
}

const writeBytes = async (uri, bytes) => fs.writeFileSync(prepareOutputPath(uri), bytes);

/**
 * The FileSystem service on the real disk, under `rootDirectory`.
 *
 * @returns {import("../../app/device/services").FileSystem}
 */
export function createNodeFileSystem(rootDirectory) {
  const rootUri = pathToFileURL(rootDirectory).href;
  return {
    documentDirectoryUri: `${rootUri}/documents/`,
    cacheDirectoryUri: `${rootUri}/cache/`,
    exists,
    getSize: (uri) => (exists(uri) ? fs.statSync(fileURLToPath(uri)).size : 0),
    getMd5: (uri) => (exists(uri) ? computeMd5(fs.readFileSync(fileURLToPath(uri))) : null),
    listFiles: (uri) => (exists(uri) ? fs.readdirSync(fileURLToPath(uri)) : []),
    remove: (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    getDisplayUri: (uri) => uri,
    readAsset,
    readBytes,
    writeBytes,
    ...createFileTransfers({ readBytes, writeBytes }),

    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },

    async move(sourceUri, destinationUri) {
      fs.renameSync(fileURLToPath(sourceUri), prepareOutputPath(destinationUri));
    },

    async copy(sourceUri, destinationUri) {
      fs.copyFileSync(fileURLToPath(sourceUri), prepareOutputPath(destinationUri));
    },

    async openWriter(uri) {
      const descriptor = fs.openSync(prepareOutputPath(uri), "w");
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), "r");
      return {
        size: fs.fstatSync(descriptor).size,
        async read(length) {
          const chunk = new Uint8Array(length);
          return chunk.subarray(0, fs.readSync(descriptor, chunk));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}
