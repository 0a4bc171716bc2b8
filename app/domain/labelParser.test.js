import fc from "fast-check";
import cartonLabels from "./fixtures/cartonLabels.json";
import moreCartonLabels from "./fixtures/moreCartonLabels.json";
import { parseLabelText } from "./labelParser";

const LABELS = [...cartonLabels, ...moreCartonLabels];

test.each(LABELS.map(({ text, expected }) => [text, expected]))("reads %j", (text, expected) => {
  expect(parseLabelText(text)).toEqual(expected);
});

test("reads decomposed Vietnamese and Windows line ends", () => {
  const text = "Màu sắc: Đỏ đô\r\nThùng số: 42".normalize("NFD");
  expect(parseLabelText(text)).toMatchObject({ color: ["Đỏ đô"], cartonNumber: ["42"] });
});

test("does not read size S as the plural keyword", () => {
  expect(parseLabelText("SIZE S").size).toEqual(["S"]);
});

test("keeps a value that starts with its own keyword", () => {
  expect(parseLabelText("PO NO.\nPO4512").po).toEqual(["PO4512"]);
});

test("keeps an order number printed in digit groups whole", () => {
  expect(parseLabelText("PO: 4500 731862").po).toEqual(["4500 731862"]);
});

test("keeps a colour that contains a homograph of the size keyword", () => {
  expect(parseLabelText("MÀU: XANH CỎ").color).toEqual(["XANH CỎ"]);
});

test("ends a table at a line that is not one of its rows", () => {
  const text = "COLOR SIZE QTY\nBLACK M 40\nLINH TRUNG 2 ZONE";
  expect(parseLabelText(text).color).toEqual(["BLACK"]);
});

test("returns only text that is printed, for any mix of label lines", () => {
  const lines = LABELS.flatMap((label) => label.text.split("\n"));
  const lineArbitrary = fc.oneof(fc.constantFrom(...lines), fc.string());
  const normalizeSeparators = (text) => text.normalize("NFKC").replace(/\s+/g, " ");
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 8 }), (labelLines) => {
      const text = labelLines.join("\n");
      for (const value of Object.values(parseLabelText(text)).flat()) {
        expect(normalizeSeparators(text)).toContain(normalizeSeparators(value));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("does not read the first letter of a Vietnamese word as a size code", () => {
  expect(parseLabelText("Kích cỡ: số đo ghi bên trong").size).toEqual([]);
});
