import { randomBytes } from "node:crypto";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { readZipFile } from "../../../e2e/support/exportedFiles";
import { writeZipArchive } from "./writeZipArchive";

const DATA_DESCRIPTOR_FLAG = 0b1000;

function createEntry(path, bytes) {
  return { path, readBytes: async () => bytes };
}

async function writeArchive(entries, { fileSystem } = createTestServices()) {
  const outputUri = `${fileSystem.cacheDirectoryUri}test.zip`;
  await writeZipArchive({ fileSystem, outputUri, entries });
  return fileSystem.readBytes(outputUri);
}

test("stores empty, small and multi-chunk entries byte for byte", async () => {
  const contents = [0, 10, 2_500_000].map((byteCount) => randomBytes(byteCount));

  const archive = await writeArchive(
    contents.map((bytes, index) => createEntry(`ảnh ${index}`, bytes)),
  );

  const files = await readZipFile(archive);
  expect(contents.map((bytes, index) => bytes.equals(files.get(`ảnh ${index}`)))).toEqual([
    true,
    true,
    true,
  ]);
});

test("writes no data descriptor", async () => {
  const archive = await writeArchive([createEntry("a", randomBytes(10))]);

  expect(archive[6] & DATA_DESCRIPTOR_FLAG).toBe(0);
});

test("reads an entry only after the previous one is on disk", async () => {
  const services = createTestServices();
  let writtenByteCount = 0;
  const { openWriter } = services.fileSystem;
  services.fileSystem.openWriter = async (uri) => {
    const writer = await openWriter(uri);
    const write = async (bytes) => {
      await writer.write(bytes);
      writtenByteCount += bytes.length;
    };
    return { ...writer, write };
  };
  const writtenEntryCounts = [];
  async function readBytes() {
    writtenEntryCounts.push(Math.floor(writtenByteCount / 10_000));
    return randomBytes(10_000);
  }

  await writeArchive(
    ["a", "b", "c"].map((path) => ({ path, readBytes })),
    services,
  );

  expect(writtenEntryCounts).toEqual([0, 1, 2]);
});

test("rejects with the error of a failed read, and reads no further entry", async () => {
  const error = new Error("Read failed");
  const laterEntry = { path: "b", readBytes: jest.fn() };

  const promise = writeArchive([{ path: "a", readBytes: () => Promise.reject(error) }, laterEntry]);

  await expect(promise).rejects.toBe(error);
  expect(laterEntry.readBytes).not.toHaveBeenCalled();
});
