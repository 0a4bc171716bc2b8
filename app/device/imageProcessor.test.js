import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { fileSystem } from "./fileSystem";
import { imageProcessor } from "./imageProcessor";

jest.mock("./fileSystem", () => ({ fileSystem: { move: jest.fn() } }));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const URIS = { sourceUri: "file:///a.jpg", outputUri: "file:///b.jpg" };

/** A context that tracks the size of a 4000 x 3000 image, and the objects it has handed out. */
function mockContext({ saveError } = {}) {
  let size = { width: 4000, height: 3000 };
  const images = [];
  const context = {
    images,
    release: jest.fn(),
    rotate: () => (size = { width: size.height, height: size.width }),
    crop: ({ width, height }) => (size = { width, height }),
    resize: (newSize) => (size = newSize),
    async renderAsync() {
      const result = { uri: "file:///cache/result.jpg", ...size };
      const saveAsync = () => (saveError ? Promise.reject(saveError) : Promise.resolve(result));
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  ["reduces the longer side", { maxDimension: 1280 }, [1280, 960]],
  ["does not enlarge", { maxDimension: 5000 }, [4000, 3000]],
  ["reduces after rotating", { rotation: 90, maxDimension: 400 }, [300, 400]],
  [
    "crops after rotating and before reducing",
    { rotation: 90, crop: { x: 0, y: 0, width: 1000, height: 4000 }, maxDimension: 400 },
    [100, 400],
  ],
  ["keeps a crop within the image", { crop: { x: 1, y: 0, width: 4000, height: 10 } }, [3999, 10]],
])("%s", async (_name, transform, [width, height]) => {
  mockContext();

  expect(await imageProcessor.transformImage({ ...URIS, ...transform })).toEqual({ width, height });
});

test("moves the result out of the cache", async () => {
  mockContext();

  await imageProcessor.transformImage(URIS);

  expect(fileSystem.move).toHaveBeenLastCalledWith("file:///cache/result.jpg", URIS.outputUri);
});

test("releases every native object once when saving fails", async () => {
  const context = mockContext({ saveError: new Error("Disk full") });

  await expect(imageProcessor.transformImage({ ...URIS, maxDimension: 400 })).rejects.toThrow();

  const objects = [context, ...context.images];
  expect(objects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

describe("extractVideoFrame", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function mockPlayer(frames) {
    const player = { generateThumbnailsAsync: jest.fn(async () => frames), release: jest.fn() };
    createVideoPlayer.mockReturnValue(player);
    return player;
  }

  test("writes the video's first frame", async () => {
    const frame = { release: jest.fn() };
    mockPlayer([frame]);
    mockContext();

    await imageProcessor.extractVideoFrame(URIS);

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
  });

  test("waits for a player that has not loaded its video yet", async () => {
    const frame = { release: jest.fn() };
    mockPlayer([frame]).generateThumbnailsAsync.mockResolvedValueOnce([]);
    mockContext();

    await Promise.all([imageProcessor.extractVideoFrame(URIS), jest.runAllTimersAsync()]);

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
  });

  test("rejects and releases the player when there is no frame", async () => {
    const player = mockPlayer([]);

    await Promise.all([
      expect(imageProcessor.extractVideoFrame(URIS)).rejects.toThrow("No frame"),
      jest.runAllTimersAsync(),
    ]);

    expect(player.release).toHaveBeenCalled();
  });
});
