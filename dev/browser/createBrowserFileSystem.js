import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { Asset } from "expo-asset";
import { createStore, del, entries, set } from "idb-keyval";

import { createMemoryFileSystem } from "../fakes/createMemoryFileSystem";

const MIME_TYPES = { jpg: "image/jpeg", mp4: "video/mp4", pdf: "application/pdf" };

async function readAsset(moduleId) {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  if (!response.ok) throw new Error(`Asset ${response.url} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** A Map from path to bytes that starts from IndexedDB and writes through to it. */
async function loadPersistentFiles(writeTracker) {
  const store = createStore("lotmark-files", "files");
  const files = new Map(await entries(store));
  return {
    get: (path) => files.get(path),
    has: (path) => files.has(path),
    keys: () => files.keys(),
    set(path, bytes) {
      files.set(path, bytes);
      writeTracker.track(set(path, bytes, store));
    },
    delete(path) {
      writeTracker.track(del(path, store));
      return files.delete(path);
    },
  };
}

/** The FileSystem service for the preview. Its files survive a reload. */
export async function createBrowserFileSystem({ switches, writeTracker }) {
  const objectUrls = new WeakMap();

  function createDisplayUri(uri, bytes) {
    if (!objectUrls.has(bytes)) {
      const type = MIME_TYPES[uri.split(".").pop()];
      objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes], { type })));
    }
    return objectUrls.get(bytes);
  }

  return createMemoryFileSystem({
    switches,
    readAsset,
    createDisplayUri,
    computeMd5: (bytes) => bytesToHex(md5(bytes)),
    files: await loadPersistentFiles(writeTracker),
  });
}
