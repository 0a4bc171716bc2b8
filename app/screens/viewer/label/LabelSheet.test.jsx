import { act, fireEvent, screen } from "@testing-library/react-native";
import { insertReports } from "../../../../dev/seed/seedReports";
import { createTestAccount } from "../../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { getPhoto } from "../../../database/photos";
import { getReport } from "../../../database/reports";
import { MAX_REMARKS_LENGTH } from "../../../domain/reportResult";
import LabelSheet from "./LabelSheet";

const READ_OPTIONS = { timeout: 20_000 };

async function renderSheet({ report: reportFields, photo: photoFields, services } = {}) {
  const account = await createTestAccount();
  const photos = [{ description: "Label", sample: "carton-label", ...photoFields }];
  const [report] = await insertReports(account, [
    { title: "Lot A", ...reportFields, items: [{ name: "Carton", photos }] },
  ]);
  const [photo] = report.items[0].photos;
  await renderScreen(() => <LabelSheet visible photo={photo} onClose={() => {}} />, {
    account,
    services,
  });
  return {
    readReport: () => getReport(account.database, report.id),
    readPhoto: () => getPhoto(account.database, photo.id),
  };
}

const findButton = (name) => screen.findByRole("button", { name }, READ_OPTIONS);

async function press(name) {
  const button = await findButton(name);
  fireEvent.press(button);
  await act(async () => {});
}

afterEach(() => jest.restoreAllMocks());

test("shows a chip for each value on the label", async () => {
  await renderSheet();

  for (const name of ["PO 4512", "Carton 12", "Colour NAVY", "Size M", "Barcode 2001234567893"]) {
    expect(await findButton(name)).toBeTruthy();
  }
});

test("stores the text where search finds it", async () => {
  const { readPhoto } = await renderSheet();
  await findButton("PO 4512");

  expect(readPhoto().searchText).toContain("made in vietnam");
});

test("offers a code that the live scanner saw", async () => {
  await renderSheet({ photo: { barcodes: [{ type: "code128", data: "TW208-12" }] } });

  expect(await findButton("Barcode TW208-12")).toBeTruthy();
});

test("offers the printed digits when the file scanner finds nothing", async () => {
  await renderSheet({ services: { camera: { scanBarcodes: async () => [] } } });

  expect(await findButton("Barcode 2001234567893")).toBeTruthy();
});

test("fills an empty PO at once", async () => {
  const { readReport } = await renderSheet();
  await press("Use as report PO");

  expect(readReport().po).toBe("4512");
});

test.each([
  ["Keep report PO", "9999"],
  ["Replace report PO", "4512"],
])("asks about a different PO, and %s leaves %s", async (answer, expectedPo) => {
  const { readReport } = await renderSheet({ report: { po: "9999" } });
  await press("Use as report PO");
  await press(answer);

  expect(readReport().po).toBe(expectedPo);
});

test("appends a carton to the opened cartons once", async () => {
  const { readReport } = await renderSheet({ report: { openedCartons: "3, 120" } });
  await press("Carton 12");
  await press("Add to opened cartons");

  expect(readReport().openedCartons).toBe("3, 120, 12");
  expect(screen.queryByRole("button", { name: "Add to opened cartons" })).toBeNull();
});

test("appends a remark in the report's language", async () => {
  const { readReport } = await renderSheet({ report: { language: "vi", remarks: "Đủ số lượng." } });
  await press("Colour NAVY");
  await press("Add to remarks");

  expect(readReport().remarks).toBe("Đủ số lượng.\nMàu trên nhãn: NAVY");
});

test("refuses a remark that would exceed the length limit", async () => {
  const remarks = "x".repeat(MAX_REMARKS_LENGTH);
  const { readReport } = await renderSheet({ report: { remarks } });
  await press("Add to remarks");

  expect(readReport().remarks).toBe(remarks);
});

test("says so when the photo has no text", async () => {
  await renderSheet({ photo: { sample: "chair-front" } });

  expect(await screen.findByText("No text found", {}, READ_OPTIONS)).toBeTruthy();
});

test("offers Retry when recognition fails", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const recognizeText = jest
    .fn()
    .mockRejectedValueOnce(new Error("Text recognition failed"))
    .mockResolvedValue({ text: "PO 77", blocks: [{ lines: [{ text: "PO 77" }] }] });
  await renderSheet({ services: { textRecognizer: { recognizeText } } });
  await press("Retry");

  expect(await findButton("PO 77")).toBeTruthy();
});
