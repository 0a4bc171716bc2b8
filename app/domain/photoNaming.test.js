import fc from "fast-check";
import { getByteLength } from "./fileNames";
import { formatPhotoName, getPhotoFileName, parseTypedPhotoName } from "./photoNaming";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const textArbitrary = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 120, size: "max" }),
  fc.string({ unit: fc.constantFrom(...'aệ đ.<>:"/\\|?*\n'), maxLength: 120, size: "max" }),
);
const namePartsArbitrary = fc.record({
  itemName: textArbitrary,
  description: textArbitrary,
  sequenceNumber: fc.integer({ min: 1, max: 99999 }),
});

describe("formatPhotoName", () => {
  test.each([
    ["Carton", "Side view", 1, "Carton_Side view_01"],
    ["Carton", "Side view", 100, "Carton_Side view_100"],
    ["Ghế gỗ", "Trầy xước", 7, "Ghế gỗ_Trầy xước_07"],
    ['Table 24"', "L/W: top?", 2, "Table 24-_L-W- top-_02"],
    [" Carton ", " Label ", 3, "Carton_Label_03"],
    ["../Carton", "Label", 3, "-.-Carton_Label_03"],
  ])("formats %j, %j, %i as %j", (itemName, description, sequenceNumber, expectedName) => {
    expect(formatPhotoName({ itemName, description, sequenceNumber })).toBe(expectedName);
  });

  test("composes decomposed letters", () => {
    const description = "Trầy xước".normalize("NFD");
    expect(formatPhotoName({ itemName: "A", description, sequenceNumber: 1 })).toBe(
      "A_Trầy xước_01".normalize("NFC"),
    );
  });

  test("keeps a short description whole when the item name is too long", () => {
    const parts = { itemName: "ệ".repeat(80), description: "Side view", sequenceNumber: 4 };
    expect(formatPhotoName(parts)).toMatch(/^ệ+_Side view_04$/);
  });

  test("stays within 200 bytes with a collision suffix and an extension", () => {
    const property = fc.property(namePartsArbitrary, (parts) => {
      expect(getByteLength(`${formatPhotoName(parts)}-99999.jpg`)).toBeLessThanOrEqual(200);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("always ends with the sequence number", () => {
    const property = fc.property(namePartsArbitrary, (parts) => {
      expect(Number(formatPhotoName(parts).split("_").at(-1))).toBe(parts.sequenceNumber);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("never contains a forbidden character or a leading dot", () => {
    const property = fc.property(namePartsArbitrary, (parts) => {
      expect(formatPhotoName(parts)).not.toMatch(/^\.|[<>:"/\\|?*\u0000-\u001f]/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("is always in NFC", () => {
    const property = fc.property(namePartsArbitrary, (parts) => {
      const name = formatPhotoName(parts);
      expect(name).toBe(name.normalize("NFC"));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("getPhotoFileName", () => {
  test.each([
    [{ name: "Carton_Label_01", kind: "photo" }, "Carton_Label_01.jpg"],
    [{ name: "Carton_Drop test_01", kind: "video" }, "Carton_Drop test_01.mp4"],
    [{ name: "a/b", kind: "photo" }, "a-b.jpg"],
  ])("names %j as %j", (photo, expectedName) => {
    expect(getPhotoFileName(photo)).toBe(expectedName);
  });
});

describe("parseTypedPhotoName", () => {
  test.each([
    ["  Golden sample ", { name: "Golden sample" }],
    ["Golden sample.JPG", { name: "Golden sample" }],
    ["PO 45/12", { name: "PO 45-12" }],
    ["   ", { error: "empty" }],
    [".jpg", { error: "empty" }],
    ["ệ".repeat(80), { error: "tooLong" }],
  ])("parses %j", (text, expectedResult) => {
    expect(parseTypedPhotoName(text)).toEqual(expectedResult);
  });
});
