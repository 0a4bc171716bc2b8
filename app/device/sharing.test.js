import { shareAsync } from "expo-sharing";
import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("gives the share sheet the file's type", async () => {
  await sharing.shareFile({ uri: "file:///a.pdf", mimeType: "application/pdf" });

  expect(shareAsync).toHaveBeenCalledWith("file:///a.pdf", { mimeType: "application/pdf" });
});
