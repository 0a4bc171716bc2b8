import TextRecognition from "@react-native-ml-kit/text-recognition";
import { textRecognizer } from "./textRecognizer";

jest.mock("./fileSystem", () => ({ fileSystem: { exists: (uri) => uri.includes("label") } }));
jest.mock("@react-native-ml-kit/text-recognition", () => ({
  recognize: jest.fn(async () => ({ text: "PO 4512", blocks: [] })),
}));

beforeEach(() => TextRecognition.recognize.mockClear());

test("returns ML Kit's result", async () => {
  expect(await textRecognizer.recognizeText("file:///label.jpg")).toMatchObject({
    text: "PO 4512",
  });
});

test("rejects a missing file before the native call", async () => {
  await expect(textRecognizer.recognizeText("file:///missing.jpg")).rejects.toThrow("no file");

  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});
