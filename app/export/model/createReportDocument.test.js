import { createExportFixture } from "../../../dev/testing/export/createExportFixture";
import { createTypicalInspection } from "../../../dev/testing/export/sampleInspections";
import { deleteDefect, insertDefect } from "../../database/defects";
import { getTranslator } from "../../i18n";
import { DEFAULT_EXPORT_OPTIONS } from "../exportOptions";
import { createReportDocument } from "./createReportDocument";
import { formatNumberRanges, truncateText } from "./documentText";
import { readReportData } from "./readReportData";

function createDocument({ database, report }, options) {
  const data = readReportData(database, report.id);
  return createReportDocument({
    ...data,
    mediaEntries: data.photos.map((photo) => ({ photo, image: null })),
    options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
    t: getTranslator(report.language),
  });
}

function formatRows({ rows }) {
  return rows.map((cells) => cells.map(({ text }) => text).join("|"));
}

function getSectionRows({ sections }, heading) {
  return formatRows(sections.find((section) => section.heading === heading).table);
}

async function createDefectFixture() {
  const fixture = await createExportFixture();
  const item = fixture.addItem("Chair");
  const addDefect = (description, defectClass, fields) =>
    insertDefect(fixture.database, {
      reportId: fixture.report.id,
      itemId: item.id,
      description,
      defectClass,
      ...fields,
    });
  return { ...fixture, item, addDefect };
}

describe("stamps", () => {
  async function getStampParts(photoFields, options) {
    const fixture = await createExportFixture();
    await fixture.addPhoto(fixture.addItem("Carton"), "Side", photoFields);
    return createDocument(fixture, options).items[0].photos[0].stamps.parts;
  }

  test.each([
    [420, "12 Jan 2027 03:30"],
    [-480, "11 Jan 2027 12:30"],
    [345, "12 Jan 2027 02:15"],
  ])(
    "show the local time of a photo taken at UTC offset %i",
    async (utcOffsetMinutes, expected) => {
      const takenAt = Date.UTC(2027, 0, 11, 20, 30);

      expect(await getStampParts({ takenAt, utcOffsetMinutes })).toEqual([expected]);
    },
  );

  test("leave out a stamp that is off", async () => {
    expect(await getStampParts({}, { stampDate: false })).toEqual(["09:14"]);
  });

  test("are empty for an import without a time or coordinates", async () => {
    expect(await getStampParts({ takenAt: null }, { stampGps: true })).toEqual([]);
  });
});

describe("defects", () => {
  test("sums like defects, and lists the numbers of their photos", async () => {
    const fixture = await createDefectFixture();
    const first = fixture.addDefect("Scratch", "major", { quantity: 2 });
    const second = fixture.addDefect("scratch", "major");
    fixture.addDefect("Scratch", "minor");
    for (const defectId of [null, first.id, first.id, second.id]) {
      await fixture.addPhoto(fixture.item, "Side", { defectId });
    }

    expect(getSectionRows(createDocument(fixture), "Defects")).toEqual([
      "Chair|Scratch||3||2–4",
      "Chair|Scratch|||1|",
      "Total||0|3|1|",
    ]);
  });

  test("lists the defects outside AQL apart from the totals", async () => {
    const fixture = await createDefectFixture();
    fixture.addDefect("Dent", "minor");
    fixture.addDefect("Dent", "minor", { quantity: 7, countsTowardAql: false });

    const reportDocument = createDocument(fixture);

    expect(getSectionRows(reportDocument, "Defects").at(-1)).toBe("Total||0|0|1|");
    expect(getSectionRows(reportDocument, "Defects not counted toward AQL")[0]).toBe(
      "Chair|Dent|||7|",
    );
  });

  test("leaves out a deleted defect, and the class of its photo", async () => {
    const fixture = await createDefectFixture();
    const defect = fixture.addDefect("Dent", "minor");
    await fixture.addPhoto(fixture.item, "Dent", { defectId: defect.id });
    deleteDefect(fixture.database, defect.id);

    const { sections, items } = createDocument(fixture);

    expect(sections).toEqual([]);
    expect(items[0].photos[0].classCell).toBeNull();
  });
});

describe("a typical inspection", () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createTypicalInspection();
  });

  test("has the sampling plan with the counts and verdict of each class", () => {
    expect(getSectionRows(createDocument(fixture), "Sampling")).toEqual([
      "Critical|Not allowed|80|0|1|0|Pass",
      "Major|2.5|80|5|6|2|Pass",
      "Minor|4.0|80|7|8|5|Pass",
    ]);
  });

  test("has each item's measurements with their verdicts", () => {
    expect(formatRows(createDocument(fixture).items[0].measurementTable)).toEqual([
      "Length|60 cm|± 1|60.4; 59.8 cm|OK",
      "Gross weight|12.5 kg|± 0.5|13.3 kg|Out (+0.8)",
    ]);
  });

  test("lists out-of-tolerance values on the first page", () => {
    expect(getSectionRows(createDocument(fixture), "Out of tolerance")).toEqual([
      "Carton|Gross weight|12.5 kg|± 0.5|13.3 kg|Out (+0.8)",
    ]);
  });

  test("sets each class's total against Ac and Re in the Defect summary", () => {
    const reportDocument = createDocument(fixture, {
      format: "xlsx",
      excelLayout: "defectSummary",
    });

    expect(getSectionRows(reportDocument, "Major defects")).toEqual([
      "Workmanship|Scratch|2||||9, 10",
      "Total||2|5|6|Pass|",
    ]);
  });
});

test("a plain photo report has no result and no findings", async () => {
  expect(createDocument(await createExportFixture())).toMatchObject({ result: null, sections: [] });
});

test("formatNumberRanges joins only runs of three or more", () => {
  expect(formatNumberRanges([4, 60, 61, 63, 64, 65])).toBe("4, 60, 61, 63–65");
});

test("truncateText never splits a surrogate pair", () => {
  expect(truncateText("ab😀cd", 4)).toBe("ab…");
});
