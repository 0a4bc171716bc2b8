import { shareAsync } from "expo-sharing";
import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { uri: "file:///a.pdf", mimeType: "application/pdf" };

const createError = (code) => Object.assign(new Error(code), { code });

test("gives the share sheet the file's type", async () => {
  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith("file:///a.pdf", { mimeType: "application/pdf" });
});

test("a second call while the sheet is open is no error", async () => {
  shareAsync.mockRejectedValueOnce(createError("ERR_SHARING_IN_PROGRESS"));

  await expect(sharing.shareFile(FILE)).resolves.toBeUndefined();
});

test("a file that cannot be shared is an error", async () => {
  shareAsync.mockRejectedValueOnce(createError("ERR_SHARING_FAILED"));

  await expect(sharing.shareFile(FILE)).rejects.toThrow("ERR_SHARING_FAILED");
});
