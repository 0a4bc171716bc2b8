import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Platform } from "react-native";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import ZoomablePhoto from "./ZoomablePhoto";

const PHOTO = { id: "1", kind: "photo", name: "Carton_Label_01", originalPath: "originals/1.jpg" };
const FULL_SIZE_URI = "file:///original.jpg";

/** Resolves to the props of the mounted images. A rendition not in `sizes` is never built. */
async function renderImages({ isZoomed = false, sizes = ["thumbnail", "medium"] }) {
  const account = await createTestAccount();
  jest
    .spyOn(account.mediaStorage, "findRendition")
    .mockImplementation((_photo, size) => (sizes.includes(size) ? `file:///${size}.jpg` : null));
  jest.spyOn(account.mediaStorage, "ensureRendition").mockReturnValue(new Promise(() => {}));
  const props = { photo: PHOTO, fullSizeUri: FULL_SIZE_URI, pageSize: { width: 390, height: 560 } };
  await renderScreen(() => <ZoomablePhoto {...props} isZoomed={isZoomed} />, { account });
  fireEvent(screen.UNSAFE_getByType(Image), "load", { source: { width: 1280, height: 960 } });
  return screen.UNSAFE_getAllByType(Image).map((image) => image.props);
}

test("shows only the medium copy until zoomed", async () => {
  expect(await renderImages({})).toMatchObject([{ source: { uri: "file:///medium.jpg" } }]);
});

test("shows the thumbnail while the medium copy is being built", async () => {
  expect(await renderImages({ sizes: ["thumbnail"] })).toMatchObject([
    { source: { uri: "file:///thumbnail.jpg" } },
  ]);
});

test("zooms into the full file, within Android's bitmap limit", async () => {
  const [, fullSizeImage] = await renderImages({ isZoomed: true });

  expect(fullSizeImage).toMatchObject({
    source: { uri: FULL_SIZE_URI },
    contentFit: "fill",
    allowDownscaling: Platform.OS === "android",
  });
});
