import { findPrintedBarcodes, getUniqueBarcodes } from "./barcodes";
import { createBarcodeHistory } from "./createBarcodeHistory";

describe("findPrintedBarcodes", () => {
  test.each([
    ["2 001234 567893", "ean13", "2001234567893"],
    ["2\t001234\t567893", "ean13", "2001234567893"],
    ['2"001234"567893 >', "ean13", "2001234567893"],
    ["EAN-13: 2001234567893", "ean13", "2001234567893"],
    ["0 36000 29145 2", "upc_a", "036000291452"],
    ["UPC 036000291452", "upc_a", "036000291452"],
    ["9638 5074", "ean8", "96385074"],
    ["(01) 10012345678902", "itf14", "10012345678902"],
    ["(00) 1 0614141 123456789 7", "code128", "106141411234567897"],
  ])("reads %j", (text, type, data) => {
    expect(findPrintedBarcodes(`PO 4512\n${text}`)).toEqual([{ type, data }]);
  });

  test("rejects digits with a wrong check digit", () => {
    expect(findPrintedBarcodes("2 001234 567894")).toEqual([]);
  });

  test("ignores valid digits that belong to another field", () => {
    expect(findPrintedBarcodes("TEL 96385074")).toEqual([]);
  });
});

test("a UPC-A and its EAN-13 spelling are one code", () => {
  const upc = { type: "upc_a", data: "036000291452" };
  expect(getUniqueBarcodes([upc, { type: "ean13", data: "0036000291452" }])).toEqual([upc]);
});

describe("createBarcodeHistory", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("lists once each code seen within the last second", () => {
    const history = createBarcodeHistory();
    history.addBarcode({ type: "qr", data: "previous carton" });
    jest.advanceTimersByTime(600);
    history.addBarcode({ type: "code128", data: "A1" });
    history.addBarcode({ type: "code128", data: "A1" });
    jest.advanceTimersByTime(600);

    expect(history.listRecentBarcodes()).toEqual([{ type: "code128", data: "A1" }]);
  });
});
