import { randomUUID } from "expo-crypto";
import { Linking } from "react-native";
import billing from "./billing";
import { camera } from "./camera";
import { createNetwork } from "./createNetwork";
import { fileSystem } from "./fileSystem";
import { imageProcessor } from "./imageProcessor";
import { location } from "./location";
import { pickers } from "./pickers";
import { printing } from "./printing";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { sqlite } from "./sqlite";
import { textRecognizer } from "./textRecognizer";

/** @returns {import("./services").Services} */
export function createDeviceServices({ apiBaseUrl }) {
  return {
    apiBaseUrl,
    createId: randomUUID,
    billing,
    camera,
    fileSystem,
    imageProcessor,
    location,
    network: createNetwork(),
    pickers,
    printing,
    secureStorage,
    sharing,
    sqlite,
    system: { openSettings: () => Linking.openSettings() },
    textRecognizer,
  };
}
