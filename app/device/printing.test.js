import { printAsync } from "expo-print";
import { printing } from "./printing";

jest.mock("./fileSystem", () => ({ fileSystem: { exists: (uri) => !uri.includes("missing") } }));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const createError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => printAsync.mockReset());

test("closing the preview is no error", async () => {
  printAsync.mockRejectedValue(createError("ERR_PRINT_INCOMPLETE"));

  await expect(printing.previewPdf("file:///a.pdf")).resolves.toBeUndefined();
});

test("a file that cannot be shown is an error", async () => {
  printAsync.mockRejectedValue(createError("ERR_INVALID_URL"));

  await expect(printing.previewPdf("file:///a.pdf")).rejects.toThrow("ERR_INVALID_URL");
});

test("rejects a missing file before the native call", async () => {
  await expect(printing.previewPdf("file:///missing.pdf")).rejects.toThrow("no file");

  expect(printAsync).not.toHaveBeenCalled();
});

test("a double tap opens one preview", async () => {
  await Promise.all([printing.previewPdf("file:///a.pdf"), printing.previewPdf("file:///a.pdf")]);

  expect(printAsync).toHaveBeenCalledTimes(1);
});
