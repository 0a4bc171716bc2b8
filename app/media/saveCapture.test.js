import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { addTallies, listDefects, listTallies } from "../database/defects";
import { insertPendingCapture, listPendingCaptures } from "../database/pendingCaptures";
import { deletePhotos, listItemPhotos, restorePhotos } from "../database/photos";
import { openAccount } from "../stores/openAccount";
import { createMediaStorage } from "./createMediaStorage";
import { saveCapture } from "./saveCapture";

const BYTES = Uint8Array.of(1, 2, 3);

let account;
let item;

beforeEach(async () => {
  account = await createTestAccount();
  const [report] = await insertReports(account, [{ title: "Lot A", items: [{ name: "Carton" }] }]);
  [item] = report.items;
});

afterEach(() => jest.restoreAllMocks());

async function createCapture(fields, bytes = BYTES) {
  const sourceUri = `${account.fileSystem.cacheDirectoryUri}${account.database.createId()}.jpg`;
  await account.fileSystem.writeBytes(sourceUri, bytes);
  return {
    sourceUri,
    photoFields: { kind: "photo", itemId: item.id, description: "Side view", ...fields },
  };
}

const shoot = async (fields, bytes) => saveCapture(account, await createCapture(fields, bytes));
const listPhotos = () => listItemPhotos(account.database, item.id);
const listNames = () => listPhotos().map((photo) => photo.name);
const listOriginals = () => account.fileSystem.listFiles(account.mediaStorage.getUri("originals/"));
const readOriginal = (photo) =>
  account.fileSystem.readBytes(account.mediaStorage.getUri(photo.originalPath));

async function restartApp() {
  account = { ...account, ...(await openAccount(account.accountId, account.services)) };
}

/** Starts a save that never resolves inside the move, after `partialMove` has run. */
async function interruptDuringMove(partialMove, fields) {
  const capture = await createCapture(fields);
  await new Promise((resolve) => {
    const move = async (sourceUri, destinationUri) => {
      await partialMove(sourceUri, destinationUri);
      resolve();
      await new Promise(() => {});
    };
    saveCapture({ ...account, fileSystem: { ...account.fileSystem, move } }, capture);
  });
}

test("moves the file into place and names the photo", async () => {
  const photo = await shoot();

  expect(photo).toMatchObject({ name: "Carton_Side view_01", byteSize: 3 });
  expect(await readOriginal(photo)).toEqual(BYTES);
});

describe("after the app is killed", () => {
  test.each([
    ["before the move", () => {}],
    [
      "in the middle of the move",
      (source, destination) => account.fileSystem.writeBytes(destination, BYTES.slice(0, 1)),
    ],
    ["after the move", (source, destination) => account.fileSystem.move(source, destination)],
  ])("%s, the next start completes the photo", async (name, partialMove) => {
    await interruptDuringMove(partialMove);
    await restartApp();

    expect(listNames()).toEqual(["Carton_Side view_01"]);
    expect(await readOriginal(listPhotos()[0])).toEqual(BYTES);
  });

  test("after the commit, the photo exists once", async () => {
    await shoot();
    await restartApp();

    expect(listNames()).toEqual(["Carton_Side view_01"]);
  });

  test("a capture whose temporary file is missing leaves no row", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    await interruptDuringMove((source) => account.fileSystem.remove(source));
    await restartApp();

    expect(listNames()).toEqual([]);
    expect(listPendingCaptures(account.database)).toEqual([]);
  });

  test("a capture that cannot be moved yet is completed by a later start", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    await interruptDuringMove(() => {});
    account.switches.setState({ failingWritePattern: "originals/" });
    await restartApp();
    account.switches.setState({ failingWritePattern: null });
    await restartApp();

    expect(listNames()).toEqual(["Carton_Side view_01"]);
  });

  test("pending captures with one timestamp keep their order", async () => {
    jest.spyOn(Date, "now").mockReturnValue(1000);
    const descriptions = ["E", "B", "D", "A", "C"];
    for (const description of descriptions) {
      insertPendingCapture(account.database, await createCapture({ description }));
    }
    await restartApp();

    expect(listPhotos().map((photo) => photo.description)).toEqual(descriptions);
  });
});

describe.each([
  [
    "the disk is full",
    { switches: { freeBytes: 0, failingWritePattern: "originals/" }, error: { code: "diskFull" } },
  ],
  [
    "the move fails",
    {
      switches: { failingWritePattern: "originals/" },
      error: { message: expect.stringContaining("Input/output") },
    },
  ],
  ["the camera returns an empty file", { bytes: new Uint8Array(), error: { code: "emptyFile" } }],
  [
    "the commit fails",
    { fields: { itemId: "missing" }, error: { message: "No item has id missing" } },
  ],
])("when %s", (name, { switches = {}, bytes, fields, error }) => {
  async function failSave() {
    const capture = await createCapture(fields, bytes);
    const healthySwitches = account.switches.getState();
    account.switches.setState(switches);
    const outcome = await saveCapture(account, capture).catch((rejection) => rejection);
    account.switches.setState(healthySwitches);
    return outcome;
  }

  test("the error names the cause", async () => {
    expect(await failSave()).toMatchObject(error);
  });

  test("no row or file remains", async () => {
    await failSave();

    expect([...listPhotos(), ...listPendingCaptures(account.database), ...listOriginals()]).toEqual(
      [],
    );
  });

  test("no sequence number is used", async () => {
    await failSave();

    expect((await shoot()).name).toBe("Carton_Side view_01");
  });
});

test("deleting _02, shooting again and undoing keeps _02 and _03", async () => {
  await shoot();
  const second = await shoot();
  deletePhotos(account.database, [second.id]);
  await shoot();
  restorePhotos(account.database, [second.id]);

  expect(listNames()).toEqual([
    "Carton_Side view_01",
    "Carton_Side view_02",
    "Carton_Side view_03",
  ]);
});

test("photos open after the document directory has changed", async () => {
  const photo = await shoot();
  const fileSystem = { ...account.fileSystem, documentDirectoryUri: "file:///updated/" };
  const mediaStorage = createMediaStorage({ ...account, fileSystem });
  await fileSystem.move(
    account.mediaStorage.getUri(photo.originalPath),
    mediaStorage.getUri(photo.originalPath),
  );

  expect(mediaStorage.hasCurrentFile(listPhotos()[0])).toBe(true);
});

test("composed and decomposed spellings share one sequence", async () => {
  await shoot({ description: "Trầy xước".normalize("NFC") });
  await shoot({ description: "Trầy xước".normalize("NFD") });

  expect(listNames()).toEqual(["Carton_Trầy xước_01", "Carton_Trầy xước_02"]);
});

describe("a defect", () => {
  const createDefect = (id) => ({
    id,
    reportId: item.reportId,
    itemId: item.id,
    description: "Dent",
    defectClass: "major",
  });

  test("is recorded once however many photos it gets", async () => {
    await shoot({ defect: createDefect("defect-1") });
    await shoot({ defect: createDefect("defect-1") });

    expect(listDefects(account.database, item.reportId)).toMatchObject([
      { quantity: 1, photoCount: 2 },
    ]);
  });

  test("is not recorded when its photo fails", async () => {
    await expect(shoot({ defect: createDefect("defect-1") }, new Uint8Array())).rejects.toThrow();

    expect(listDefects(account.database, item.reportId)).toEqual([]);
  });

  test("that was tallied and then photographed counts once", async () => {
    addTallies(account.database, item.reportId, "major");
    const [tally] = listTallies(account.database, item.reportId);
    await shoot({ defect: createDefect(tally.id) });

    expect(listDefects(account.database, item.reportId)).toMatchObject([
      { description: "Dent", itemId: item.id, quantity: 1, isTally: false },
    ]);
  });
});
