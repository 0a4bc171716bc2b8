/**
 * Streams a zip archive to disk with jszip, holding one entry in memory at a time.
 *
 * jszip reads a stream entry only when the archive reaches it, and takes any object with `on`,
 * `pause` and `resume` as a stream. Each entry here is such an object, which reads its file on the
 * first `resume`, after everything before it has been written. jszip's version is pinned, and the
 * tests of this module fail if that behavior changes.
 */
import "./installBuffer";
import JSZip from "jszip";
import { yieldToEventLoop } from "../../utils/yieldToEventLoop";
import { ExportError } from "../ExportError";
import { MAX_ARCHIVE_BYTES } from "../sizeLimits";

/** The most bytes that are checksummed between two yields: about 40 ms on Hermes. */
const CHUNK_BYTES = 1024 * 1024;

/** Returns a stream for jszip that runs `produceChunks(emitChunk)` when it is first resumed. */
function createLazyStream(produceChunks) {
  const listeners = {};
  let isStarted = false;
  const stream = {
    on(eventName, listener) {
      listeners[eventName] = listener;
      return stream;
    },
    // jszip pauses a stream only before its first resume, because the output is never paused.
    pause: () => stream,
    resume() {
      if (!isStarted) {
        isStarted = true;
        produceChunks(listeners.data).then(listeners.end).catch(listeners.error);
      }
      return stream;
    },
  };
  return stream;
}

/**
 * Writes `zip` with `entries` added to `outputUri`, uncompressed, since deflating photos is slow
 * and saves under 1%. An entry replaces one of the same path.
 * The caller removes the partial file after a rejection.
 *
 * @param {object} parameters
 * @param {{ path: string, readBytes: () => Promise<Uint8Array>, date?: Date }[]} parameters.entries
 *   The archive stores the UTC fields of `date` as the file's local time.
 * @param {() => Promise<void>} [parameters.yieldControl] Awaited within a large entry. A rejection
 *   stops the archive, as one from `readBytes` does.
 */
export async function writeZipArchive({
  fileSystem,
  outputUri,
  entries,
  zip = new JSZip(),
  yieldControl = yieldToEventLoop,
}) {
  const writer = await fileSystem.openWriter(outputUri);
  const pendingChunks = [];
  let byteCount = 0;

  async function writePendingChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      if (byteCount > MAX_ARCHIVE_BYTES) {
        throw new ExportError("zipTooLarge", `Archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
      }
      await writer.write(chunk);
      if (chunk.length === CHUNK_BYTES) await yieldControl();
    }
  }

  async function produceEntry(entry, emitChunk) {
    await writePendingChunks();
    const bytes = await entry.readBytes();
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      if (offset > 0) await yieldControl();
      emitChunk(bytes.subarray(offset, offset + CHUNK_BYTES));
    }
  }

  try {
    for (const entry of entries) {
      const stream = createLazyStream((emitChunk) => produceEntry(entry, emitChunk));
      zip.file(entry.path, stream, { createFolders: false, date: entry.date });
    }
    await new Promise((resolve, reject) => {
      // `streamFiles: true` would write data descriptors, which LibreOffice and Java reject.
      zip
        .generateInternalStream({ type: "uint8array", compression: "STORE", streamFiles: false })
        .on("data", (chunk) => pendingChunks.push(chunk))
        .on("error", reject)
        .on("end", resolve)
        .resume();
    });
    await writePendingChunks();
  } finally {
    await writer.close();
  }
}
