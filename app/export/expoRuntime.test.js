/** Node's globals hide failures that a phone would have, such as fontkit's crash on import. */
import path from "node:path";
import { createExportFixture } from "../../dev/testing/export/createExportFixture";
import { EXPORT_VARIANTS } from "../../dev/testing/export/exportVariants";
import { loadInExpoRuntime } from "../../dev/testing/export/loadInExpoRuntime";
import { getExportFile } from "./exportFiles";

const FONT_DIRECTORY = path.join(__dirname, "..", "..", "assets", "fonts");

/** Returns `fileSystem` with its results in the typed arrays of `runtime`. */
function adaptFileSystem(fileSystem, runtime) {
  return {
    ...fileSystem,
    readBytes: async (uri) => new runtime.Uint8Array(await fileSystem.readBytes(uri)),
    readAsset: async (name) =>
      new runtime.Uint8Array(await fileSystem.readAsset(path.join(FONT_DIRECTORY, name))),
  };
}

test.each(EXPORT_VARIANTS)(
  "writes $name with only Expo's globals",
  async ({ options, readFile }) => {
    const runtime = loadInExpoRuntime("app/export/runExport");
    const fixture = await createExportFixture({ language: "vi", title: "Ghế gỗ sồi" });
    await fixture.addPhoto(fixture.addItem("Thùng"), "Trầy xước");
    const services = {
      ...fixture.services,
      fileSystem: adaptFileSystem(fixture.fileSystem, runtime),
    };

    const { job } = await runtime.runExport(
      { ...fixture, services },
      { reportId: fixture.report.id, options },
    );

    const bytes = await fixture.fileSystem.readBytes(getExportFile(fixture.mediaStorage, job).uri);
    const { text, images } = await readFile(bytes);
    expect(text).toContain("Ghế gỗ sồi");
    expect(images.every((image) => image.bytes.length > 10_000)).toBe(true);
  },
);
