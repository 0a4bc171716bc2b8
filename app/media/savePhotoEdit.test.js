import sharp from "sharp";
import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { getRow } from "../database/applyLocalChange";
import { createEdit, getSourcePoint, rotateEdit } from "../domain/editGeometry";
import { addMark, createLabel, getLabelSize } from "../domain/editMarks";
import { annotationColors } from "../theme";
import { layOutLabel, loadLabelFont } from "./labelFont";
import { decodeImage } from "./renderImage";
import { revertPhotoEdit, savePhotoEdit } from "./savePhotoEdit";

const SIZE = { width: 800, height: 600 };
const EDIT = createEdit(SIZE);
const CROP = { x: 100, y: 200, width: 300, height: 400 };

const PALETTE = {
  gray: [128, 128, 128],
  green: [0, 160, 0],
  red: [255, 59, 48],
  white: [255, 255, 255],
  yellowTint: [179, 162, 81],
};

/** A gray photo with a green square from (200, 300) to (240, 340). */
function createSourceImage() {
  const square = { create: { width: 40, height: 40, channels: 3, background: "#00A000" } };
  return sharp({ create: { ...SIZE, channels: 3, background: "#808080" } })
    .composite([{ input: square, left: 200, top: 300 }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

async function setUpPhoto(bytes) {
  const account = await createTestAccount();
  const items = [{ name: "Chair", photos: [{ description: "Scratch" }] }];
  const [report] = await insertReports(account, [{ title: "Lot A", items }]);
  const [photo] = report.items[0].photos;
  const originalUri = account.mediaStorage.getUri(photo.originalPath);
  await account.fileSystem.writeBytes(originalUri, bytes ?? (await createSourceImage()));
  return { account, photo, originalUri };
}

/** Saves `edit`, and returns the copy's size, pixels and `getColorName(x, y)`. */
async function renderEdit(edit, sourceBytes) {
  const { account, photo } = await setUpPhoto(sourceBytes);
  const { editedPath } = await savePhotoEdit(account, photo, edit);
  const bytes = await account.fileSystem.readBytes(account.mediaStorage.getUri(editedPath));
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });

  function getColorName(x, y) {
    const offset = (Math.round(y) * info.width + Math.round(x)) * info.channels;
    const isClose = (color) => color.every((value, at) => Math.abs(value - data[offset + at]) < 24);
    return Object.keys(PALETTE).find((name) => isClose(PALETTE[name]));
  }
  return { width: info.width, height: info.height, data, getColorName };
}

function addShape(edit, type, points, color = annotationColors.red) {
  return addMark(edit, { type, color, strokeWidth: 12, points });
}

async function addLabel(edit, text) {
  const font = await loadLabelFont((await createTestAccount()).fileSystem);
  const layout = layOutLabel(font, text);
  return addMark(
    edit,
    createLabel(edit, { layout, color: annotationColors.red, center: [400, 150] }),
  );
}

describe("the edited copy", () => {
  test("keeps the source's resolution", async () => {
    expect(await renderEdit(addShape(EDIT, "draw", [[10, 10]]))).toMatchObject(SIZE);
  });

  test("shows the cropped part of the rotated photo", async () => {
    const copy = await renderEdit({ ...rotateEdit(EDIT), crop: CROP });

    expect([copy.width, copy.height, copy.getColorName(180, 20)]).toEqual([300, 400, "green"]);
  });

  test.each([0, 1, 2, 3])(
    "has a mark at the same position in the photo after a crop and %i quarter turns",
    async (turnCount) => {
      let edit = addShape({ ...EDIT, crop: CROP }, "draw", [[220, 320]]);
      for (let turn = 0; turn < turnCount; turn += 1) edit = rotateEdit(edit);
      const [x, y] = [
        [120, 120],
        [280, 120],
        [180, 280],
        [120, 180],
      ][turnCount];

      const { getColorName } = await renderEdit(edit);

      expect([getColorName(x, y), getColorName(x + 13, y), getColorName(x, y - 13)]).toEqual([
        "red",
        "green",
        "green",
      ]);
    },
  );

  test("has a mark made after a rotation and a crop where it was shown", async () => {
    const edit = { ...rotateEdit(EDIT), crop: CROP };
    const point = getSourcePoint(edit, [CROP.x + 50, CROP.y + 350]);

    const { getColorName } = await renderEdit(addShape(edit, "draw", [point]));

    expect(getColorName(50, 350)).toBe("red");
  });

  test("has a mark at its position on a photo stored sideways with an EXIF orientation", async () => {
    const sideways = await sharp(await createSourceImage())
      .rotate(270)
      .toBuffer();
    const bytes = new Uint8Array(await sharp(sideways).withMetadata({ orientation: 6 }).toBuffer());
    const image = decodeImage(bytes);
    const edit = createEdit({ width: image.width(), height: image.height() });

    const { getColorName } = await renderEdit(addShape(edit, "draw", [[220, 320]]), bytes);

    expect([getColorName(220, 320), getColorName(233, 320)]).toEqual(["red", "green"]);
  });

  test("has a circle's outline without a fill", async () => {
    const points = [
      [600, 400],
      [400, 200],
    ];
    const { getColorName } = await renderEdit(addShape(EDIT, "circle", points));

    expect([getColorName(500, 200), getColorName(500, 300)]).toEqual(["red", "gray"]);
  });

  test("has an arrow's head where the drag ended", async () => {
    const points = [
      [300, 100],
      [700, 100],
    ];
    const { getColorName } = await renderEdit(addShape(EDIT, "arrow", points));

    expect([getColorName(648, 130), getColorName(352, 130)]).toEqual(["red", "gray"]);
  });

  test("shows the photo through a highlight", async () => {
    const edit = addShape(EDIT, "highlight", [[500, 100]], annotationColors.yellow);

    expect((await renderEdit(edit)).getColorName(500, 100)).toBe("yellowTint");
  });

  test("has a label's text on a box of its color", async () => {
    const edit = await addLabel(EDIT, "I");
    const { width } = getLabelSize(edit.marks[0]);

    const { getColorName } = await renderEdit(edit);

    expect([getColorName(400, 150), getColorName(400 - width / 2 + 6, 150)]).toEqual([
      "white",
      "red",
    ]);
  });

  test("draws decomposed Vietnamese exactly as composed", async () => {
    const composed = await renderEdit(await addLabel(EDIT, "Vết xước".normalize("NFC")));
    const decomposed = await renderEdit(await addLabel(EDIT, "Vết xước".normalize("NFD")));

    expect(decomposed.data.equals(composed.data)).toBe(true);
  });
});

describe("savePhotoEdit", () => {
  const ROTATION = rotateEdit(EDIT);
  const listEdits = ({ fileSystem, mediaStorage }) =>
    fileSystem.listFiles(mediaStorage.getUri("edits/"));

  test("leaves the original's bytes unchanged", async () => {
    const { account, photo, originalUri } = await setUpPhoto();
    const originalMd5 = account.fileSystem.getMd5(originalUri);

    await savePhotoEdit(account, photo, addShape(ROTATION, "draw", [[10, 10]]));

    expect(account.fileSystem.getMd5(originalUri)).toBe(originalMd5);
  });

  test("gives the photo a thumbnail of the edited copy", async () => {
    const { account, photo } = await setUpPhoto();
    await account.mediaStorage.prepareRenditions(photo);

    const editedPhoto = await savePhotoEdit(account, photo, ROTATION);
    const uri = await account.mediaStorage.ensureRendition(editedPhoto, "thumbnail");

    const thumbnail = await sharp(await account.fileSystem.readBytes(uri)).metadata();
    expect(thumbnail.height).toBeGreaterThan(thumbnail.width);
  });

  test("replaces the file of an earlier edit", async () => {
    const { account, photo } = await setUpPhoto();

    const firstVersion = await savePhotoEdit(account, photo, ROTATION);
    const { editId } = await savePhotoEdit(account, firstVersion, ROTATION);

    expect(listEdits(account)).toEqual([`${editId}.jpg`]);
  });

  test("keeps the earlier edit and leaves no file when drawing fails", async () => {
    const { account, photo } = await setUpPhoto();
    const firstVersion = await savePhotoEdit(account, photo, ROTATION);
    jest.spyOn(account.fileSystem, "readAsset").mockRejectedValue(new Error("Out of memory"));

    const save = savePhotoEdit(account, firstVersion, addShape(EDIT, "draw", [[10, 10]]));

    await expect(save).rejects.toThrow("Out of memory");
    expect(getRow(account.database, "photo", photo.id)).toEqual(firstVersion);
    expect(listEdits(account)).toEqual([`${firstVersion.editId}.jpg`]);
  });

  test("is undone completely by revertPhotoEdit", async () => {
    const { account, photo } = await setUpPhoto();
    await savePhotoEdit(account, photo, ROTATION);

    expect(revertPhotoEdit(account, photo.id)).toEqual(photo);
    expect(listEdits(account)).toEqual([]);
  });
});
