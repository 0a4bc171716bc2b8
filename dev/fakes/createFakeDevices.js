import { PRINTED_TEXT } from "../samplePhotos/printedText";
import { createFakeCamera } from "./createFakeCamera";
import { createFakeLocation } from "./createFakeLocation";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakePickers } from "./createFakePickers";
import { createFakeTextRecognizer } from "./createFakeTextRecognizer";

/**
 * The fake services that the browser preview and the tests share. They hold no component, so they
 * load in plain Node.
 *
 * @param {object} environment
 * @param {(name: string) => Promise<Uint8Array>} environment.readSamplePhoto
 * @param {(uri: string) => Promise<string | undefined>} environment.identifySamplePhoto
 */
export function createFakeDevices(environment) {
  const { switches, identifySamplePhoto } = environment;
  const findPrintedText = async (uri) => PRINTED_TEXT[await identifySamplePhoto(uri)];
  const recordCall = async (name, details) => {
    switches.calls.push({ name, ...details });
  };

  return {
    camera: createFakeCamera({ switches, findPrintedText }),
    textRecognizer: createFakeTextRecognizer({ switches, findPrintedText }),
    location: createFakeLocation(switches),
    network: createFakeNetwork(switches),
    pickers: createFakePickers(environment),
    sharing: { shareFile: (file) => recordCall("shareFile", file) },
    printing: { previewPdf: (uri) => recordCall("previewPdf", { uri }) },
    system: { openSettings: () => recordCall("openSettings") },
  };
}
