import { createExportFixture } from "../../dev/testing/export/createExportFixture";
import { createNoiseJpeg } from "../../dev/testing/export/testImages";
import { readWordFile } from "../../e2e/support/exportedFiles";
import { insertExportJob, listExportJobs } from "../database/exportJobs";
import { exportJobs } from "../database/schema/exportTables";
import { reports } from "../database/schema/reportTables";
import { getRenditionPath } from "../media/createMediaStorage";
import { deleteExport, getExportFile, getExportPath, recoverExports } from "./exportFiles";
import { MAX_EMAIL_BYTES } from "./sizeLimits";

const FORMATS = ["docx", "xlsx", "pdf"];

async function createFixture(reportFields) {
  const fixture = await createExportFixture(reportFields);
  const item = fixture.addItem("Carton");
  const photos = [];
  for (const description of ["Front", "Side", "Top"]) {
    photos.push(await fixture.addPhoto(item, description));
  }
  return { ...fixture, item, photos };
}

function expectNothingLeft({ database, fileSystem, mediaStorage }) {
  expect(database.orm.select().from(exportJobs).all()).toEqual([]);
  expect(fileSystem.listFiles(mediaStorage.getUri("exports/"))).toEqual([]);
  expect(fileSystem.listFiles(`${fileSystem.cacheDirectoryUri}exports/`)).toEqual([]);
}

/** Makes the file of `photo` seem to have `byteSize`, without allocating it. */
function fakeFileSize({ fileSystem }, photo, byteSize) {
  const { getSize } = fileSystem;
  fileSystem.getSize = (uri) => (uri.endsWith(photo.originalPath) ? byteSize : getSize(uri));
}

describe("a finished export", () => {
  test("is named from the title, PO and date", async () => {
    const fixture = await createFixture({ title: "Ghế 100%: final #2", po: "45/12" });

    const { job } = await fixture.exportReport();

    expect(fixture.fileSystem.listFiles(fixture.mediaStorage.getUri(`exports/${job.id}/`))).toEqual(
      ["Ghế 100%- final #2_PO 45-12_2027-01-11.docx"],
    );
  });

  test("keeps the PO and date in its name when the title is long", async () => {
    const fixture = await createExportFixture({ title: "ế".repeat(120), po: "PO-4512" });

    const { job } = await fixture.exportReport();

    expect(job.fileName).toMatch(/^ế+_PO-4512_2027-01-11\.docx$/);
  });

  test("is listed with its size", async () => {
    const fixture = await createFixture();

    const { bytes } = await fixture.exportReport();

    expect(listExportJobs(fixture.database, fixture.report.id)).toMatchObject([
      { state: "done", byteSize: bytes.length },
    ]);
  });

  test("has the MIME type of a zip when it is zipped", async () => {
    const fixture = await createExportFixture();

    const { job } = await fixture.exportReport({ format: "pdf" }, { isZip: true });

    expect(getExportFile(fixture.mediaStorage, job).mimeType).toBe("application/zip");
  });

  test("can be deleted with its file", async () => {
    const fixture = await createFixture();
    const { job } = await fixture.exportReport();

    deleteExport(fixture, job);

    expectNothingLeft(fixture);
  });

  test("skips and names the photos whose file is missing or is no image", async () => {
    const fixture = await createFixture();
    const [missingUri, emptyUri] = fixture.photos.map(({ originalPath }) =>
      fixture.mediaStorage.getUri(originalPath),
    );
    fixture.fileSystem.remove(missingUri);
    await fixture.fileSystem.writeBytes(emptyUri, new Uint8Array(0));

    const { skippedNames, bytes } = await fixture.exportReport();

    expect(skippedNames).toEqual(["Carton_Front_01", "Carton_Side_01"]);
    expect((await readWordFile(bytes)).text).toContain("1. Carton_Top_01");
  });

  test("skips and names a photo whose image data is damaged", async () => {
    const fixture = await createFixture();
    const uri = fixture.mediaStorage.getUri(fixture.photos[0].originalPath);
    await fixture.fileSystem.writeBytes(
      uri,
      (await fixture.fileSystem.readBytes(uri)).slice(0, 2000),
    );
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    expect((await fixture.exportReport()).skippedNames).toEqual(["Carton_Front_01"]);
  });

  test("neither decodes nor reads an original at the default quality", async () => {
    const fixture = await createFixture();
    for (const photo of fixture.photos) await fixture.mediaStorage.prepareRenditions(photo);
    const transformImage = jest.spyOn(fixture.imageProcessor, "transformImage");
    fixture.switches.setState({ failingReadPattern: "originals/" });

    const { skippedNames } = await fixture.exportReport();

    expect(skippedNames).toEqual([]);
    expect(transformImage).not.toHaveBeenCalled();
  });
});

describe.each(FORMATS)("a running %s export", (format) => {
  test("reports each photo, and lets timers run between photos", async () => {
    const fixture = await createFixture();
    const events = [];
    function onProgress({ stage, completedCount, totalCount }) {
      if (stage !== "writing" || completedCount === 0) return;
      events.push(`${completedCount} of ${totalCount}`);
      setTimeout(() => events.push("timer"), 0);
    }

    await fixture.exportReport({ format }, { onProgress });

    expect(events).toEqual(["1 of 3", "timer", "2 of 3", "timer", "3 of 3", "timer"]);
  });

  test.each(["preparing", "writing", "zipping"])(
    "leaves nothing when it is cancelled while %s",
    async (cancelledStage) => {
      const fixture = await createFixture();
      const controller = new AbortController();
      function onProgress({ stage, completedCount }) {
        if (stage === cancelledStage && completedCount === 2) controller.abort();
      }

      const request = { isZip: true, signal: controller.signal, onProgress };

      await expect(fixture.exportReport({ format }, request)).rejects.toMatchObject({
        code: "cancelled",
      });
      expectNothingLeft(fixture);
    },
  );

  test("leaves nothing when the disk fills up", async () => {
    const fixture = await createFixture();
    function onProgress({ stage, completedCount }) {
      if (stage === "writing" && completedCount === 2) fixture.switches.setState({ freeBytes: 0 });
    }

    await expect(fixture.exportReport({ format }, { onProgress })).rejects.toMatchObject({
      code: "diskFull",
    });
    expectNothingLeft(fixture);
  });

  test("leaves nothing when a read fails", async () => {
    const fixture = await createFixture();
    const failingReadPattern = getRenditionPath(fixture.photos[1], "medium");
    function onProgress({ stage }) {
      if (stage === "writing") fixture.switches.setState({ failingReadPattern });
    }

    await expect(fixture.exportReport({ format }, { onProgress })).rejects.toThrow(
      failingReadPattern,
    );
    expectNothingLeft(fixture);
  });
});

describe("size limits", () => {
  async function createFixtureWithVideo(byteSize) {
    const fixture = await createFixture();
    const video = { kind: "video", bytes: new Uint8Array(1) };
    fakeFileSize(fixture, await fixture.addPhoto(fixture.item, "Drop test", video), byteSize);
    return fixture;
  }

  test("refuses a zip over 3.5 GB before writing it", async () => {
    const fixture = await createFixtureWithVideo(3.6e9);

    await expect(fixture.exportReport({}, { isZip: true })).rejects.toMatchObject({
      code: "zipTooLarge",
    });
    expectNothingLeft(fixture);
  });

  test("refuses a Word file over 512 MB, which Word would not open", async () => {
    const fixture = await createFixture();
    fakeFileSize(fixture, await fixture.addPhoto(fixture.item, "Top"), 520e6);

    await expect(fixture.exportReport({ quality: "original" })).rejects.toMatchObject({
      code: "wordTooLarge",
    });
    expectNothingLeft(fixture);
  });

  test("refuses a file that is larger than the free space", async () => {
    const fixture = await createFixtureWithVideo(100e6);
    fixture.switches.setState({ freeBytes: 50e6 });

    await expect(fixture.exportReport({}, { isZip: true })).rejects.toMatchObject({
      code: "diskFull",
    });
  });

  test("says that a zip with a long video cannot fit in an e-mail", async () => {
    const fixture = await createFixtureWithVideo(25e6);

    await expect(fixture.exportReport({ quality: "email" }, { isZip: true })).rejects.toMatchObject(
      {
        code: "emailSizeUnreachable",
      },
    );
    expectNothingLeft(fixture);
  });

  test("reduces photos until the file fits in an e-mail", async () => {
    const fixture = await createExportFixture();
    const item = fixture.addItem("Carton");
    const bytes = await createNoiseJpeg();
    for (let index = 0; index < 40; index += 1) {
      const photo = await fixture.addPhoto(item, "Side", { bytes });
      const renditionUri = fixture.mediaStorage.getUri(getRenditionPath(photo, "medium"));
      await fixture.fileSystem.writeBytes(renditionUri, bytes);
    }

    const result = await fixture.exportReport({ quality: "email" });

    expect(bytes.length * 40).toBeGreaterThan(MAX_EMAIL_BYTES);
    expect(result.bytes.length).toBeLessThan(MAX_EMAIL_BYTES);
    expect((await readWordFile(result.bytes)).photos).toHaveLength(40);
  });

  test("leaves photos as they are when they already fit in an e-mail", async () => {
    const fixture = await createFixture();
    const readPhotos = async (quality) =>
      (await readWordFile((await fixture.exportReport({ quality })).bytes)).photos;

    expect(await readPhotos("email")).toEqual(await readPhotos("standard"));
  });
});

describe("recovery at start-up", () => {
  test("removes the job and the partial file of a killed export", async () => {
    const fixture = await createExportFixture();
    const fields = { reportId: fixture.report.id, format: "docx", options: {}, fileName: "a.docx" };
    const uri = fixture.mediaStorage.getUri(
      getExportPath(insertExportJob(fixture.database, fields)),
    );
    await fixture.fileSystem.writeBytes(uri, new Uint8Array(10));

    recoverExports(fixture);

    expectNothingLeft(fixture);
  });

  test("removes the exports of a purged report", async () => {
    const fixture = await createExportFixture();
    await fixture.exportReport();
    fixture.database.orm.delete(reports).run();

    recoverExports(fixture);

    expectNothingLeft(fixture);
  });

  test("keeps a finished export", async () => {
    const fixture = await createExportFixture();
    const { job } = await fixture.exportReport();

    recoverExports(fixture);

    expect(listExportJobs(fixture.database, fixture.report.id)).toEqual([job]);
  });
});
