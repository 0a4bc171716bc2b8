import { createExportFixture } from "../../dev/testing/export/createExportFixture";
import { EXPORT_VARIANTS } from "../../dev/testing/export/exportVariants";
import { createTypicalInspection, HOSTILE_TEXT } from "../../dev/testing/export/sampleInspections";
import { createMarkedJpeg, describeMarkedJpeg } from "../../dev/testing/export/testImages";
import { insertDefect } from "../database/defects";
import { reorderPhoto } from "../database/photos";
import { syncScopes } from "../database/schema/syncTables";
import { i18n } from "../i18n";

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

describe.each(EXPORT_VARIANTS)("$name", ({ options, readFile }) => {
  /** Every photo belongs to a defect, so that the Defect summary shows it too. */
  async function createFixture(reportFields) {
    const fixture = await createExportFixture(reportFields);
    const item = fixture.addItem("Carton");
    const defect = { reportId: fixture.report.id, itemId: item.id, defectClass: "minor" };
    const defectId = insertDefect(fixture.database, { ...defect, description: "Dent" }).id;
    const addMarkedPhoto = async (imageOptions, fields) =>
      fixture.addPhoto(item, "Dent", {
        bytes: await createMarkedJpeg(imageOptions),
        defectId,
        ...fields,
      });
    return { ...fixture, addMarkedPhoto };
  }

  async function readExport(fixture, otherOptions) {
    const file = await readFile(
      (await fixture.exportReport({ ...options, ...otherOptions })).bytes,
    );
    const photos = file.photos ?? file.images;
    const pixels = await Promise.all(photos.map(({ bytes }) => describeMarkedJpeg(bytes)));
    return { ...file, photos, pixels };
  }

  test("shows the photos in the user's order", async () => {
    const fixture = await createFixture();
    await fixture.addMarkedPhoto({ width: 100 });
    await fixture.addMarkedPhoto({ width: 200 });
    const lastPhoto = await fixture.addMarkedPhoto({ width: 300 });
    reorderPhoto(fixture.database, lastPhoto.id, 0);

    const { pixels, text } = await readExport(fixture);

    expect(pixels.map(({ width }) => width)).toEqual([300, 100, 200]);
    expect(text.match(/Dent_0\d/g)).toEqual(["Dent_03", "Dent_01", "Dent_02"]);
  });

  test.each(["standard", "original"])(
    "stores EXIF orientations 1 to 8 upright and without EXIF at %s quality",
    async (quality) => {
      const fixture = await createFixture();
      for (const orientation of ORIENTATIONS) await fixture.addMarkedPhoto({ orientation });

      const { pixels } = await readExport(fixture, { quality });

      const upright = { width: 80, height: 60, blackQuarter: 0, hasExif: false };
      expect(pixels).toEqual(ORIENTATIONS.map(() => upright));
    },
  );

  test("keeps the aspect ratio of portrait and landscape photos", async () => {
    const fixture = await createFixture();
    await fixture.addMarkedPhoto({ width: 90, height: 160, orientation: 6 });
    await fixture.addMarkedPhoto({ width: 160, height: 40 });

    const { photos } = await readExport(fixture);

    expect(photos.map(({ width, height }) => width / height)).toEqual([
      expect.closeTo(9 / 16),
      expect.closeTo(4),
    ]);
  });

  test("shows an edited copy instead of its original", async () => {
    const fixture = await createFixture();
    const editedPath = "edits/edit-1.jpg";
    const editedBytes = await createMarkedJpeg({ width: 40 });
    await fixture.fileSystem.writeBytes(fixture.mediaStorage.getUri(editedPath), editedBytes);
    await fixture.addMarkedPhoto({ width: 80 }, { editId: "edit-1", editedPath });

    const { pixels } = await readExport(fixture);

    expect(pixels.map(({ width }) => width)).toEqual([40]);
  });

  test.each([true, false])("prints coordinates only if stampGps (%s)", async (stampGps) => {
    const fixture = await createFixture();
    await fixture.addMarkedPhoto({}, { latitude: 10.98041, longitude: 106.65191 });

    const { text } = await readExport(fixture, { stampGps });

    expect(text.match(/10\.98041|106\.65191/g)).toEqual(
      stampGps ? ["10.98041", "106.65191"] : null,
    );
  });

  test("keeps markup, formulas and leading zeros as typed, and drops control characters", async () => {
    const fixture = await createFixture({ factory: HOSTILE_TEXT, po: "004512" });

    const { text } = await readExport(fixture);

    const emoji = options.format === "pdf" ? "□ " : "😀 ";
    expect(text).toContain(`=SUM(A1) <b>& ${emoji}ab _x0041_`);
    expect(text).toContain("004512");
  });

  test("exports an empty report", async () => {
    const { text, photos } = await readExport(await createExportFixture());

    expect(text).toContain("Lot A");
    expect(photos).toEqual([]);
  });

  test("lists the videos of a report that has only videos and an empty item", async () => {
    const fixture = await createExportFixture();
    fixture.addItem("Empty");
    const video = { kind: "video", bytes: new Uint8Array(10) };
    await fixture.addPhoto(fixture.addItem("Chair"), "Wobble", video);

    const { text } = await readExport(fixture);

    expect(text).toContain("Chair_Wobble_01.mp4");
  });

  test("is in the report's language, whatever the interface language is", async () => {
    const { bytes } = await (await createTypicalInspection("vi")).exportReport(options);

    const { text } = await readFile(bytes);

    expect(i18n.language).toBe("en");
    for (const expectedText of ["BÁO CÁO KIỂM HÀNG", "ĐẠT", "Trầy xước", "Lệch (+0,8)"]) {
      expect(text).toContain(expectedText);
    }
    expect(text).not.toContain("document.");
  });

  test("names each signer with the date of the signature", async () => {
    const { bytes } = await (await createTypicalInspection()).exportReport(options);

    const { text } = await readFile(bytes);

    expect(text).toMatch(/Nguyễn Thị Hương · \d+ \w+ \d{4}/);
    expect(text).toMatch(/Trần Văn Đức · \d+ \w+ \d{4}/);
  });

  test("keeps the signature lines of an unsigned report", async () => {
    const { text } = await readExport(await createExportFixture());

    expect(text).toMatch(/Inspector.*Factory representative/s);
  });

  test("marks the export of a group member as a draft", async () => {
    const fixture = await createExportFixture();
    const scope = { id: fixture.report.id, kind: "report", role: "member" };
    fixture.database.orm.insert(syncScopes).values(scope).run();

    const { job, bytes } = await fixture.exportReport(options);

    expect((await readFile(bytes)).text).toContain("DRAFT");
    expect(job.fileName).toBe(`DRAFT_Lot A_2027-01-11.${options.format}`);
  });
});
