import { randomUUID } from "node:crypto";

import sharp from "sharp";

import { createDeviceSwitches } from "../fakes/createDeviceSwitches";
import { createFakeDevices } from "../fakes/createFakeDevices";
import { createMemoryFileSystem } from "../fakes/createMemoryFileSystem";
import {
  FINGERPRINT_SIZE,
  createSamplePhotoIdentifier,
} from "../fakes/createSamplePhotoIdentifier";
import { createNodeSqlite } from "./createNodeSqlite";
import { createSharpImageProcessor } from "./createSharpImageProcessor";
import { computeMd5, readAsset, readSamplePhoto } from "./nodeFiles";

function computeFingerprint(bytes) {
  return sharp(bytes).resize(FINGERPRINT_SIZE, FINGERPRINT_SIZE, { fit: "fill" }).raw().toBuffer();
}

function createMemorySecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/**
 * The services of one fake phone in Node, plus its `switches` (see createDeviceSwitches.js).
 *
 * @param {object} [overrides] Services to use instead of the fakes.
 * @returns {import("../../app/device/services").Services & { switches: object }}
 */
export function createTestServices(overrides = {}) {
  const switches = createDeviceSwitches();
  const fileSystem =
    overrides.fileSystem ?? createMemoryFileSystem({ switches, computeMd5, readAsset });
  const environment = { switches, fileSystem, readSamplePhoto, createId: randomUUID };
  const identifySamplePhoto = createSamplePhotoIdentifier({ ...environment, computeFingerprint });

  return {
    ...createFakeDevices({ ...environment, identifySamplePhoto }),
    switches,
    fileSystem,
    apiBaseUrl: "http://api.invalid",
    createId: randomUUID,
    sqlite: createNodeSqlite(),
    secureStorage: createMemorySecureStorage(),
    imageProcessor: createSharpImageProcessor(fileSystem),
    ...overrides,
  };
}
