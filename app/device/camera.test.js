import { scanFromURLAsync } from "expo-camera";
import { camera } from "./camera";

jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  scanFromURLAsync: jest.fn(),
}));

test("asks for carton barcodes, since the default is QR alone", async () => {
  scanFromURLAsync.mockResolvedValue([]);

  await camera.scanBarcodes("file:///a.jpg");

  expect(scanFromURLAsync).toHaveBeenCalledWith("file:///a.jpg", expect.arrayContaining(["ean13"]));
});

test.each([
  [32, "ean13"],
  [256, "qr"],
  ["qr", "qr"],
])("reports the native type %p as %p", async (nativeType, type) => {
  scanFromURLAsync.mockResolvedValue([{ type: nativeType, data: "4512", cornerPoints: [] }]);

  expect(await camera.scanBarcodes("file:///a.jpg")).toEqual([{ type, data: "4512" }]);
});
