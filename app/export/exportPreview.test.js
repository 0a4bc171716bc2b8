import { createExportFixture } from "../../dev/testing/export/createExportFixture";
import { insertDefect } from "../database/defects";
import { confirmResult } from "../database/findings";
import { insertPhoto } from "../database/photos";
import { estimateExportSizes } from "./estimateExportSize";
import { getExportWarnings } from "./exportWarnings";

describe("getExportWarnings", () => {
  const getWarnings = ({ database, report }, options = {}) =>
    getExportWarnings(database, report.id, options);

  test("counts the planned shots that are missing", async () => {
    const fixture = await createExportFixture();
    const item = fixture.addItem("Carton", { requiredDescriptions: ["Front", "Side", "Top"] });
    await fixture.addPhoto(item, "Side");

    expect(getWarnings(fixture)).toEqual([{ code: "missingShots", count: 2 }]);
  });

  test("points out a result until it is confirmed", async () => {
    const fixture = await createExportFixture();
    const reportId = fixture.report.id;
    insertDefect(fixture.database, { reportId, description: "Dent", defectClass: "minor" });
    expect(getWarnings(fixture)).toEqual([{ code: "unconfirmedResult" }]);

    confirmResult(fixture.database, reportId, "pass");

    expect(getWarnings(fixture)).toEqual([]);
  });

  test("counts photos without coordinates only while the GPS stamp is on", async () => {
    const fixture = await createExportFixture();
    const item = fixture.addItem("Carton");
    await fixture.addPhoto(item, "Side");
    await fixture.addPhoto(item, "Side", { latitude: 0, longitude: 0 });

    expect(getWarnings(fixture, { stampGps: true })).toEqual([
      { code: "missingCoordinates", count: 1 },
    ]);
    expect(getWarnings(fixture, { stampGps: false })).toEqual([]);
  });
});

describe("estimateExportSizes", () => {
  async function estimateSizes(count, photoFields, request) {
    const { database, report, addItem } = await createExportFixture();
    const itemId = addItem("Carton").id;
    for (let index = 0; index < count; index += 1) {
      insertPhoto(database, { itemId, description: "Side", ...photoFields });
    }
    return estimateExportSizes(database, report.id, { options: {}, ...request }).sizes;
  }

  test("grows with the quality, and keeps an e-mail within 20 MB", async () => {
    const { email, standard, high, original } = await estimateSizes(150, { byteSize: 3e6 });

    expect(
      [email, standard, high, original].map(({ byteSize }) => Math.round(byteSize / 1e6)),
    ).toEqual([20, 31, 79, 451]);
  });

  test("says that videos in a zip cannot fit in an e-mail", async () => {
    const sizes = await estimateSizes(1, { kind: "video", byteSize: 30e6 }, { isZip: true });

    expect(sizes.email.errorCode).toBe("emailSizeUnreachable");
  });

  test("rules out only the qualities at which a zip would pass 3.5 GB", async () => {
    const sizes = await estimateSizes(100, { byteSize: 40e6 }, { isZip: true });

    expect([sizes.high.errorCode, sizes.original.errorCode]).toEqual([null, "zipTooLarge"]);
  });

  test.each([
    ["docx", "wordTooLarge"],
    ["pdf", null],
  ])("gives 600 MB of originals in a %s the error code %s", async (format, expectedCode) => {
    const sizes = await estimateSizes(200, { byteSize: 3e6 }, { options: { format } });

    expect(sizes.original.errorCode).toBe(expectedCode);
  });

  test("allows 600 MB of originals in a zip, whose Word file holds Standard photos", async () => {
    const sizes = await estimateSizes(200, { byteSize: 3e6 }, { isZip: true });

    expect(sizes.original.errorCode).toBeNull();
  });
});
