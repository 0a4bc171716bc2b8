import fc from "fast-check";
import { createTestDatabase } from "../../dev/testing/createTestAccount";
import { updateRow } from "./applyLocalChange";
import { deleteDefect, insertDefect } from "./defects";
import { createItem, deleteItem, renameItem, restoreItem } from "./items";
import {
  countReportPhotos,
  deletePhotos,
  getLatestPhoto,
  getNextPhotoName,
  getPhoto,
  insertPhoto,
  listGalleryPhotos,
  listItemPhotos,
  listReportPhotos,
  movePhotos,
  reorderPhoto,
  restorePhotos,
  revertPhotoFiling,
  setPhotoName,
  setPhotosDescription,
} from "./photos";
import { createReport } from "./reports";
import { changeEvents, syncScopes } from "./schema/syncTables";

let database;
let report;
let carton;
let chair;

function setUpReport() {
  report = createReport(database, { title: "Lot A", date: "2027-01-11", language: "en" });
  carton = createItem(database, report.id, { name: "Carton" });
  chair = createItem(database, report.id, { name: "Chair" });
}

function addPhoto(item = carton, description = "Side view", fields = {}) {
  return insertPhoto(database, { itemId: item.id, description, ...fields });
}

function enrolReport(role) {
  database.orm.insert(syncScopes).values({ id: report.id, kind: "report", role }).run();
}

const listNames = () => listReportPhotos(database, report.id).map((photo) => photo.name);

beforeEach(async () => {
  database = await createTestDatabase();
  setUpReport();
});

describe("sequence numbers", () => {
  test("count up within an item and a description", () => {
    addPhoto();
    addPhoto(carton, "Label");
    addPhoto();
    addPhoto(chair);
    expect(listNames()).toEqual([
      "Carton_Side view_01",
      "Carton_Label_01",
      "Carton_Side view_02",
      "Chair_Side view_01",
    ]);
  });

  test("are shared by photos and videos", () => {
    addPhoto();
    expect(addPhoto(carton, "Side view", { kind: "video" }).name).toBe("Carton_Side view_02");
  });

  test("are shared by composed and decomposed spellings", () => {
    addPhoto(carton, "Trầy xước".normalize("NFC"));
    const photo = addPhoto(carton, "Trầy xước".normalize("NFD"));
    expect(photo.name).toBe("Carton_Trầy xước_02".normalize("NFC"));
  });

  test("are not reused after a delete, so Undo brings _02 back beside _03", () => {
    addPhoto();
    const second = addPhoto();
    deletePhotos(database, [second.id]);
    addPhoto();
    restorePhotos(database, [second.id]);
    expect(listNames()).toEqual([
      "Carton_Side view_01",
      "Carton_Side view_02",
      "Carton_Side view_03",
    ]);
  });

  test("are not used up by a preview of the next name", () => {
    const preview = getNextPhotoName(database, { itemId: carton.id, description: "Side view" });
    expect(addPhoto().name).toBe(preview.name);
  });
});

describe("unique names", () => {
  test("a collision gets -2 and then -3, ignoring case", () => {
    addPhoto();
    addPhoto(createItem(database, report.id, { name: "CARTON" }));
    addPhoto(createItem(database, report.id, { name: "carton" }));
    expect(listNames()).toEqual([
      "Carton_Side view_01",
      "CARTON_Side view_01-2",
      "carton_Side view_01-3",
    ]);
  });

  test("descriptions that sanitize to the same text stay distinct", () => {
    addPhoto(carton, "L/W");
    expect(addPhoto(carton, "L:W").name).toBe("Carton_L-W_01-2");
  });

  test("another report can use the same name", () => {
    addPhoto();
    setUpReport();
    expect(addPhoto().name).toBe("Carton_Side view_01");
  });

  test("a restored photo yields its name to the photo that took it", () => {
    const [first, second] = [addPhoto(), addPhoto()];
    deletePhotos(database, [first.id]);
    setPhotoName(database, second.id, first.name);
    restorePhotos(database, [first.id]);
    expect(listNames()).toEqual(["Carton_Side view_01-2", "Carton_Side view_01"]);
  });

  test("a restored item's photos yield their names too", () => {
    addPhoto();
    deleteItem(database, carton.id);
    addPhoto(createItem(database, report.id, { name: "Carton" }));
    restoreItem(database, carton.id);
    expect(listNames()).toEqual(["Carton_Side view_01-2", "Carton_Side view_01"]);
  });

  test("no sequence of operations gives two photos one name", () => {
    const texts = fc.constantFrom("A", "a", "A_B", "B", "A_B_01", "A_B_01-2");
    const operationNames = [
      "add",
      "add",
      "type",
      "describe",
      "move",
      "delete",
      "restore",
      "rename",
    ];
    const operation = fc.record({
      name: fc.constantFrom(...operationNames),
      index: fc.nat(),
      text: texts,
    });
    const property = fc.property(
      fc.array(operation, { minLength: 10, maxLength: 30 }),
      (operations) => {
        setUpReport();
        const ids = [addPhoto().id];
        for (const { name, index, text } of operations) {
          const id = ids[index % ids.length];
          const item = index % 2 ? carton : chair;
          const applyOperation = {
            add: () => ids.push(addPhoto(item, text).id),
            type: () => setPhotoName(database, id, text),
            describe: () => setPhotosDescription(database, [id], text),
            move: () => movePhotos(database, [id], item.id),
            delete: () => deletePhotos(database, [id]),
            restore: () => restorePhotos(database, [id]),
            rename: () => renameItem(database, item.id, text),
          }[name];
          applyOperation();
        }
        const keys = listNames().map((name) => name.toLowerCase());
        expect(new Set(keys).size).toBe(keys.length);
      },
    );
    fc.assert(property, { seed: 20270111, numRuns: 60 });
  });
});

describe("renaming", () => {
  test("another description continues that description's sequence", () => {
    addPhoto(carton, "Label");
    setPhotosDescription(database, [addPhoto().id, addPhoto().id], "Label");
    expect(listNames()).toEqual(["Carton_Label_01", "Carton_Label_02", "Carton_Label_03"]);
  });

  test("the same description replaces a typed name and keeps the number", () => {
    const photo = addPhoto();
    setPhotoName(database, photo.id, "Golden sample");
    setPhotosDescription(database, [photo.id], "Side view");
    expect(listNames()).toEqual(["Carton_Side view_01"]);
  });

  test("renaming an item renames its photos, except those with a typed name", () => {
    addPhoto();
    setPhotoName(database, addPhoto().id, "Golden sample");
    renameItem(database, carton.id, "Box");
    expect(listNames()).toEqual(["Box_Side view_01", "Golden sample"]);
  });

  test("a photo deleted before its item was renamed returns under the new name", () => {
    const photo = addPhoto();
    deletePhotos(database, [photo.id]);
    renameItem(database, carton.id, "Box");
    expect(restorePhotos(database, [photo.id])[0].name).toBe("Box_Side view_01");
  });
});

describe("moving", () => {
  test("appends the photo to the item under a matching name", () => {
    const photo = addPhoto();
    addPhoto(chair);
    movePhotos(database, [photo.id], chair.id);
    expect(listItemPhotos(database, chair.id).map(({ name }) => name)).toEqual([
      "Chair_Side view_01",
      "Chair_Side view_02",
    ]);
  });

  test("keeps a typed name", () => {
    const photo = setPhotoName(database, addPhoto().id, "Golden sample");
    expect(movePhotos(database, [photo.id], chair.id)[0].name).toBe("Golden sample");
  });

  test("leaves a photo that is already in the item unchanged", () => {
    const photo = addPhoto();
    addPhoto();
    expect(movePhotos(database, [photo.id], carton.id)).toEqual([photo]);
  });

  test("is undone to the same item, position and name", () => {
    const [first] = [addPhoto(), addPhoto()];
    movePhotos(database, [first.id], chair.id);
    revertPhotoFiling(database, [first]);
    expect(getPhoto(database, first.id)).toEqual(first);
  });
});

describe("reordering", () => {
  test("changes the order and no name", () => {
    const [, , third] = [addPhoto(), addPhoto(), addPhoto()];
    reorderPhoto(database, third.id, 0);
    expect(listNames()).toEqual([
      "Carton_Side view_03",
      "Carton_Side view_01",
      "Carton_Side view_02",
    ]);
  });

  test("queues one event in an enrolled report", () => {
    const [first] = [addPhoto(), addPhoto(), addPhoto()];
    enrolReport("owner");
    reorderPhoto(database, first.id, 1);
    expect(database.orm.select().from(changeEvents).all()).toMatchObject([
      { entityId: first.id, operation: "move" },
    ]);
  });

  test("separates photos that two phones gave one position", () => {
    const photos = [addPhoto(), addPhoto(), addPhoto()];
    for (const { id } of photos) updateRow(database, "photo", id, { position: 1024 });
    const [first, second, third] = listItemPhotos(database, carton.id);
    reorderPhoto(database, third.id, 1);
    expect(listNames()).toEqual([first.name, third.name, second.name]);
  });

  test("ignores a photo that was deleted during the drag", () => {
    const [first] = [addPhoto(), addPhoto()];
    deletePhotos(database, [first.id]);
    reorderPhoto(database, first.id, 1);
    expect(getPhoto(database, first.id).position).toBe(first.position);
  });
});

describe("lists", () => {
  test("a photo loses its class when its defect is deleted", () => {
    const defect = insertDefect(database, {
      reportId: report.id,
      itemId: carton.id,
      description: "Dent",
      defectClass: "major",
    });
    addPhoto(carton, "Dent", { defectId: defect.id });
    expect(listGalleryPhotos(database, report.id)[0].defectClass).toBe("major");
    deleteDefect(database, defect.id);
    expect(listGalleryPhotos(database, report.id)[0].defectClass).toBeNull();
  });

  test("the latest photo is the last one added that is not deleted", () => {
    addPhoto(carton, "Label", { createdAt: 1 });
    const expectedPhoto = addPhoto(chair, "Label", { createdAt: 2 });
    deletePhotos(database, [addPhoto(carton, "Label", { createdAt: 3 }).id]);
    expect(getLatestPhoto(database, report.id)).toEqual(expectedPhoto);
  });

  test("counts leave out deleted photos", () => {
    addPhoto();
    addPhoto(carton, "Loading", { kind: "video" });
    deletePhotos(database, [addPhoto().id]);
    expect(countReportPhotos(database, report.id)).toEqual({ photoCount: 1, videoCount: 1 });
  });
});

test("a former member's copy refuses a delete and keeps every photo", () => {
  const ids = [addPhoto().id, addPhoto().id];
  enrolReport("formerMember");
  expect(() => deletePhotos(database, ids)).toThrow("read-only");
  expect(listNames()).toHaveLength(2);
});
