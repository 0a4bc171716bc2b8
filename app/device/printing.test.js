import { printAsync } from "expo-print";
import { printing } from "./printing";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const createError = (code) => Object.assign(new Error(code), { code });

test("closing the preview is no error", async () => {
  printAsync.mockRejectedValue(createError("ERR_PRINT_INCOMPLETE"));

  await expect(printing.previewPdf("file:///a.pdf")).resolves.toBeUndefined();
});

test("a file that cannot be shown is an error", async () => {
  printAsync.mockRejectedValue(createError("ERR_INVALID_URL"));

  await expect(printing.previewPdf("file:///a.pdf")).rejects.toThrow("ERR_INVALID_URL");
});
