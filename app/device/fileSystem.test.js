import { File } from "expo-file-system";
import { fileSystem } from "./fileSystem";

// jest-expo replaces the native module with expo-file-system's own in-memory one, so these tests
// run the library's real File, Directory and Paths classes.
const DIRECTORY_URI = `${fileSystem.documentDirectoryUri}accounts/1/`;
const FILE_URI = `${DIRECTORY_URI}originals/a.jpg`;
const OTHER_URI = `${DIRECTORY_URI}edits/b.jpg`;

const readValues = async (uri) => [...(await fileSystem.readBytes(uri))];

afterEach(() => {
  jest.restoreAllMocks();
  fileSystem.remove(DIRECTORY_URI);
});

test("writes into a directory that does not exist yet", async () => {
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(1, 2));

  expect(await readValues(FILE_URI)).toEqual([1, 2]);
});

test("moves a file over an existing one", async () => {
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(1));
  await fileSystem.writeBytes(OTHER_URI, Uint8Array.of(2));

  await fileSystem.move(FILE_URI, OTHER_URI);

  expect([fileSystem.exists(FILE_URI), await readValues(OTHER_URI)]).toEqual([false, [1]]);
});

test("copies a file and keeps the source", async () => {
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(1));

  await fileSystem.copy(FILE_URI, OTHER_URI);

  expect([await readValues(FILE_URI), await readValues(OTHER_URI)]).toEqual([[1], [1]]);
});

test("removes a directory with its files", async () => {
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(1));

  fileSystem.remove(`${DIRECTORY_URI}originals/`);

  expect(fileSystem.exists(FILE_URI)).toBe(false);
});

test("treats a missing file or directory as empty", () => {
  expect([fileSystem.getSize(FILE_URI), fileSystem.listFiles(DIRECTORY_URI)]).toEqual([0, []]);
});

test.each(["Lô #1.docx", "Trầy xước 100% [A].jpg", "50%25 (b)+c&d.zip"])(
  'stores the encoded name "%s" and lists it decoded',
  async (name) => {
    await fileSystem.writeBytes(DIRECTORY_URI + encodeURIComponent(name), Uint8Array.of(1));

    expect(fileSystem.listFiles(DIRECTORY_URI)).toEqual([name]);
  },
);

test("a writer replaces a longer file", async () => {
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(9, 9, 9, 9));

  const writer = await fileSystem.openWriter(FILE_URI);
  await writer.write(Uint8Array.of(1));
  await writer.write(Uint8Array.of(2));
  await writer.close();

  expect(await readValues(FILE_URI)).toEqual([1, 2]);
});

describe("with a stand-in for the native handle", () => {
  function mockHandle(writeBytes) {
    const handle = { writeBytes: jest.fn(writeBytes), close: jest.fn() };
    jest.spyOn(File.prototype, "open").mockReturnValue(handle);
    return handle;
  }

  test("passes a view of a Uint8Array subclass as a plain Uint8Array", async () => {
    class Bytes extends Uint8Array {}
    const handle = mockHandle();

    await fileSystem.writeBytes(FILE_URI, Bytes.of(1, 2, 3).subarray(1));

    const [bytes] = handle.writeBytes.mock.calls[0];
    expect([bytes.constructor, [...bytes]]).toEqual([Uint8Array, [2, 3]]);
  });

  test("rejects and closes the file when the disk fills during a write", async () => {
    const handle = mockHandle(() => {
      throw new Error("No space left on device");
    });

    await expect(fileSystem.writeBytes(FILE_URI, Uint8Array.of(1))).rejects.toThrow("No space");

    expect(handle.close).toHaveBeenCalled();
  });
});

test("a reader returns consecutive chunks", async () => {
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(1, 2, 3));

  const reader = await fileSystem.openReader(FILE_URI);

  expect([reader.size, [...(await reader.read(2))], [...(await reader.read(2))]]).toEqual([
    3,
    [1, 2],
    [3],
  ]);
});

test("uploads with PUT in the foreground, and resolves on a refusal", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValue({ status: 413, body: "{}" });

  const result = await fileSystem.upload({ uri: FILE_URI, url: "https://api.example.com/media/1" });

  expect(result).toEqual({ status: 413, body: "{}" });
  expect(upload.mock.calls[0][1]).toMatchObject({ httpMethod: "PUT", sessionType: "foreground" });
});

describe("download", () => {
  const REQUEST = { url: "https://api.example.com/media/1", uri: FILE_URI };

  function mockDownload(errorMessage) {
    jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
      file.write(Uint8Array.of(7));
      if (errorMessage) throw new Error(errorMessage);
    });
  }

  test("puts the finished file at its URI", async () => {
    mockDownload();

    await fileSystem.download(REQUEST);

    expect(await readValues(FILE_URI)).toEqual([7]);
  });

  test("leaves no partial file", async () => {
    mockDownload("unexpected end of stream");

    await expect(fileSystem.download(REQUEST)).rejects.toThrow("unexpected end of stream");

    expect(fileSystem.listFiles(`${DIRECTORY_URI}originals/`)).toEqual([]);
  });

  test.each(["response has status 404", "response has status: 404"])(
    'reads the status from "%s"',
    async (message) => {
      mockDownload(`Unable to download a file: ${message}`);

      await expect(fileSystem.download(REQUEST)).rejects.toMatchObject({ status: 404 });
    },
  );
});
