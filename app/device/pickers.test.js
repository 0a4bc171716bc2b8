import { keepLocalCopy, pick } from "@react-native-documents/picker";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { pickers } from "./pickers";

jest.mock("./AndroidDatePicker", () => jest.fn());
jest.mock("./IosDatePicker", () => jest.fn());
jest.mock("./fileSystem", () => ({ fileSystem: { getSize: () => 2048 } }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("@react-native-documents/picker", () => ({
  ...jest.requireActual("../../node_modules/@react-native-documents/picker/src/errors"),
  ...jest.requireActual("../../node_modules/@react-native-documents/picker/src/fileTypes"),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const CANCELED_RESULT = { canceled: true, assets: null };

test("returns each picked image with its EXIF", async () => {
  const exif = { DateTimeOriginal: "2026:10:14 09:12:00" };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "a", exif }, { uri: "b" }] });

  expect(await pickers.pickImages({ allowsMultiple: true })).toEqual([
    { uri: "a", exif },
    { uri: "b", exif: null },
  ]);
});

test("omits a file that Android did not copy because it is no image", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "content://1", type: null }] });

  expect(await pickers.pickImages({ allowsMultiple: true })).toEqual([]);
});

test("returns no images when the library is closed", async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await pickers.pickImages({ allowsMultiple: true })).toEqual([]);
});

test("returns no photo when the camera is closed", async () => {
  launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await pickers.takePhoto()).toBeNull();
});

test("returns a local copy of a document, with its own name and the copy's size", async () => {
  pick.mockResolvedValue([{ uri: "content://1", name: "Spec.pdf", size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: "success", localUri: "file:///cache/1/document" }]);

  expect(await pickers.pickDocument({ kind: "pdf" })).toEqual({
    uri: "file:///cache/1/document",
    name: "Spec.pdf",
    size: 2048,
  });
});

test("returns no document when the picker is closed", async () => {
  pick.mockRejectedValue(Object.assign(new Error("Canceled"), { code: "OPERATION_CANCELED" }));

  expect(await pickers.pickDocument({ kind: "excel" })).toBeNull();
});

test("returns no document to a second call while the picker is open", async () => {
  pick.mockRejectedValue(Object.assign(new Error("Busy"), { code: "ASYNC_OP_IN_PROGRESS" }));

  expect(await pickers.pickDocument({ kind: "excel" })).toBeNull();
});

test("rejects when a document cannot be copied", async () => {
  pick.mockResolvedValue([{ uri: "content://1", name: "Spec.pdf" }]);
  keepLocalCopy.mockResolvedValue([{ status: "error", copyError: "Provider is offline" }]);

  await expect(pickers.pickDocument({ kind: "pdf" })).rejects.toThrow("Provider is offline");
});
