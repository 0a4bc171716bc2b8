import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createNodeFileSystem } from "./createNodeFileSystem";
import { createTestServices } from "./createTestServices";

const rootDirectory = mkdtempSync(path.join(tmpdir(), "lotmark-files-"));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe.each([
  ["memory", () => createTestServices().fileSystem],
  ["disk", () => createNodeFileSystem(mkdtempSync(path.join(rootDirectory, "phone-")))],
])("the %s file system", (_name, createFileSystem) => {
  test("reads in chunks what a writer appended", async () => {
    const fileSystem = createFileSystem();
    const uri = `${fileSystem.cacheDirectoryUri}exports/report.zip`;
    const writer = await fileSystem.openWriter(uri);
    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(3));
    await writer.close();

    const reader = await fileSystem.openReader(uri);
    const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];
    await reader.close();

    expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
  });

  test("lists an encoded name decoded", async () => {
    const fileSystem = createFileSystem();
    const directoryUri = `${fileSystem.documentDirectoryUri}exports/`;
    await fileSystem.writeBytes(directoryUri + encodeURIComponent("Lô #1.docx"), Uint8Array.of(1));

    expect(fileSystem.listFiles(directoryUri)).toEqual(["Lô #1.docx"]);
  });

  test("removes a directory with its files", async () => {
    const fileSystem = createFileSystem();
    const directoryUri = `${fileSystem.documentDirectoryUri}photos/`;
    await fileSystem.writeBytes(`${directoryUri}a.jpg`, Uint8Array.of(1));

    fileSystem.remove(directoryUri);

    expect(fileSystem.exists(`${directoryUri}a.jpg`)).toBe(false);
  });
});
