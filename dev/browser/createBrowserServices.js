import { randomUUID } from "expo-crypto";

import { addFakeComponents } from "../fakes/addFakeComponents";
import createFakeBilling from "../fakes/createFakeBilling";
import { createFakeDevices } from "../fakes/createFakeDevices";
import { createSamplePhotoIdentifier } from "../fakes/createSamplePhotoIdentifier";
import { SAMPLE_PHOTOS } from "../samplePhotos/samplePhotos";
import { createBrowserFileSystem } from "./createBrowserFileSystem";
import { computeFingerprint, createBrowserImageProcessor } from "./createBrowserImageProcessor";
import { createBrowserSqlite } from "./createBrowserSqlite";

const secureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

async function downloadFile(fileSystem, { uri, mimeType }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([await fileSystem.readBytes(uri)], { type: mimeType }));
  link.download = decodeURIComponent(uri.split("/").pop());
  link.click();
}

/** @returns {Promise<import("../../app/device/services").Services>} */
export async function createBrowserServices({ apiBaseUrl, switches, writeTracker }) {
  const [fileSystem, sqlite] = await Promise.all([
    createBrowserFileSystem({ switches, writeTracker }),
    createBrowserSqlite(writeTracker),
  ]);
  const readSamplePhoto = (name) => fileSystem.readAsset(SAMPLE_PHOTOS[name]);
  const environment = { switches, fileSystem, readSamplePhoto, createId: randomUUID };
  const identifySamplePhoto = createSamplePhotoIdentifier({ ...environment, computeFingerprint });
  const devices = createFakeDevices({ ...environment, identifySamplePhoto });

  const services = {
    ...devices,
    apiBaseUrl,
    createId: randomUUID,
    sqlite,
    secureStorage,
    fileSystem,
    imageProcessor: createBrowserImageProcessor(fileSystem),
    billing: createFakeBilling(switches),
    sharing: {
      async shareFile(file) {
        await devices.sharing.shareFile(file);
        await downloadFile(fileSystem, file);
      },
    },
    printing: {
      async previewPdf(uri) {
        await devices.printing.previewPdf(uri);
        window.open(fileSystem.getDisplayUri(uri));
      },
    },
  };
  return addFakeComponents(services, environment);
}
