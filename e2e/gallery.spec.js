import { RENDITIONS } from "../app/media/createMediaStorage";
import { readWordFile, readZipFile } from "./support/exportedFiles";
import { expect, test } from "./support/fixtures";
import {
  createPhotos,
  getCenter,
  getTile,
  getTiles,
  openGallery,
  selectPhotos,
} from "./support/gallery";

const DRAG_OPTIONS = { holdMs: 700, stepCount: 20 };
const REORDERING = { isReordering: true };
const FIRST = "Carton_Side view_01";
const SECOND = "Carton_Side view_02";

const LOT_A = {
  title: "Lot A",
  items: [
    {
      name: "Carton",
      photos: [
        { description: "Side view", sample: "carton-side" },
        { description: "Side view", sample: "chair-front" },
      ],
    },
    { name: "Chair", photos: [{ description: "Loading", kind: "video" }] },
  ],
};

async function openLotA(openPhone, report = LOT_A) {
  const phone = await openPhone({ reports: [report] });
  await openGallery(phone, report.title);
  return phone;
}

function createLargeReport(photoCount) {
  const photos = createPhotos(photoCount, { sample: "mug-front" });
  return { title: "Lot A", items: [{ name: "Carton", photos }] };
}

async function dragPhoto(phone, name, targetName) {
  await phone.tap("Reorder Carton");
  await expect(getTile(phone, targetName, REORDERING)).toBeVisible();
  // The grid measures its cells before it accepts a drag.
  await phone.page.waitForTimeout(DRAG_OPTIONS.holdMs);
  const from = await getCenter(getTile(phone, name, REORDERING));
  const to = await getCenter(getTile(phone, targetName, REORDERING));
  await phone.drag(from, to, DRAG_OPTIONS);
}

async function listStoredNames(phone) {
  const rows = await phone.queryDatabase(
    "select name from photos where kind = 'photo' order by position",
  );
  return rows.map((row) => row.name);
}

const getHeading = (phone, name) => phone.page.getByRole("heading", { name });

/** Resolves to the current page's image once the 1280 px copy has replaced the thumbnail. */
async function waitForViewerImage(phone) {
  const images = phone.page.getByTestId("viewer-current-page").locator("img");
  const getWidths = () =>
    images.evaluateAll((elements) => elements.map((image) => image.naturalWidth));
  await expect
    .poll(async () => (await getWidths()).map((width) => width > RENDITIONS.thumbnail.maxDimension))
    .toEqual([true]);
  await expect(images).toBeVisible();
  return images.first();
}

test("acceptance 3: a photo dragged before another comes first in the Word export", async ({
  openPhone,
}) => {
  const phone = await openLotA(openPhone);
  await dragPhoto(phone, SECOND, FIRST);
  await expect.poll(() => listStoredNames(phone)).toEqual([SECOND, FIRST]);
  await phone.tap("Done");
  await phone.tap("Back");

  await phone.page.getByRole("button", { name: /^Export/ }).click();
  await phone.tap("Generate");
  const file = await phone.receiveSharedFile(() => phone.tap("Share"));
  const { photos } = await readWordFile(file.bytes);

  expect(photos.map((photo) => photo.name)).toEqual([SECOND, FIRST]);
  const [firstRow, secondRow] = phone.reports[0].items[0].photos;
  for (const [index, row] of [secondRow, firstRow].entries()) {
    const expectedBytes = await phone.readAccountFile(`renditions/medium/${row.id}.jpg`);
    expect(photos[index].bytes.subarray(-4096).equals(expectedBytes.subarray(-4096))).toBe(true);
  }
});

test("an item too large for the grid is reordered in a virtualized list", async ({ openPhone }) => {
  const phone = await openLotA(openPhone, createLargeReport(200));
  await dragPhoto(phone, "Carton_Side view_03", FIRST);
  await expect.poll(async () => (await listStoredNames(phone))[0]).toBe("Carton_Side view_03");
  expect(await getTiles(phone, REORDERING).count()).toBeLessThan(100);
});

test("a 1,000-photo gallery mounts only the cells near the screen", async ({ openPhone }) => {
  test.slow();
  const phone = await openLotA(openPhone, createLargeReport(1000));
  await expect(getTile(phone, FIRST)).toBeVisible();
  expect(await getTiles(phone).count()).toBeLessThan(60);

  await getTile(phone, FIRST).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 100_000);
    await expect(getTile(phone, "Carton_Side view_1000")).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await getTiles(phone).count()).toBeLessThan(60);
  await expect(getTile(phone, "Carton_Side view_1000").locator("img")).toBeVisible();
});

test("moved photos take their new item's name and keep it after a restart", async ({
  openPhone,
}) => {
  const phone = await openLotA(openPhone);
  await selectPhotos(phone, [SECOND]);
  await phone.tap("Move");
  await phone.page.getByRole("dialog").getByText("Chair").click();
  await expect(getTile(phone, "Chair_Side view_01")).toBeVisible();

  await phone.restart();
  await openGallery(phone, "Lot A");
  await expect(getTiles(phone)).toContainText([FIRST, "Chair_Loading_01", "Chair_Side view_01"]);
});

test("several photos are shared as one zip of named files", async ({ openPhone }) => {
  const phone = await openLotA(openPhone);
  await selectPhotos(phone, [FIRST, "Chair_Loading_01"]);
  const file = await phone.receiveSharedFile(() => phone.tap("Share"));
  expect(file.fileName).toBe("Lot A photos.zip");
  expect([...(await readZipFile(file.bytes)).keys()]).toEqual([
    `${FIRST}.jpg`,
    "Chair_Loading_01.mp4",
  ]);
});

test("a swipe in the viewer shows the next photo", async ({ openPhone }) => {
  const phone = await openLotA(openPhone);
  await getTile(phone, FIRST).click();
  const { x, y } = await getCenter(phone.page.getByTestId("viewer-pager"));
  await phone.drag({ x: x + 140, y }, { x: x - 140, y });
  await expect(getHeading(phone, SECOND)).toBeVisible();
  await expect(await waitForViewerImage(phone)).toBeInViewport({ ratio: 1 });
});

test("after a double tap, a drag pans the zoomed photo instead of turning the page", async ({
  openPhone,
}) => {
  const phone = await openLotA(openPhone);
  await getTile(phone, FIRST).click();
  const image = await waitForViewerImage(phone);
  const { x, y } = await getCenter(phone.page.getByTestId("viewer-pager"));
  const fittedWidth = (await image.boundingBox()).width;

  await phone.page.mouse.dblclick(x, y, { delay: 30 });
  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeCloseTo(fittedWidth * 2.5, 0);
  await phone.drag({ x: x + 140, y }, { x: x - 140, y });

  await expect.poll(async () => (await getCenter(image)).x).toBeLessThan(x - 100);
  await expect(getHeading(phone, FIRST)).toBeVisible();
});

test("a pinch zooms the photo", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [LOT_A], contextOptions: { hasTouch: true } });
  await openGallery(phone, "Lot A");
  await getTile(phone, FIRST).click();
  const image = await waitForViewerImage(phone);
  const { x, y } = await getCenter(phone.page.getByTestId("viewer-pager"));
  const fittedWidth = (await image.boundingBox()).width;

  const session = await phone.page.context().newCDPSession(phone.page);
  const dispatchTouch = (type, distance) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: distance
        ? [
            { x: x - distance, y },
            { x: x + distance, y },
          ]
        : [],
    });
  await dispatchTouch("touchStart", 30);
  for (let distance = 35; distance <= 140; distance += 5)
    await dispatchTouch("touchMove", distance);
  await dispatchTouch("touchEnd");

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(fittedWidth * 2);
  await expect(getHeading(phone, FIRST)).toBeVisible();
});

test("a video plays in the viewer", async ({ openPhone }) => {
  const phone = await openLotA(openPhone);
  await getTile(phone, "Chair_Loading_01").click();
  const video = phone.page.locator("video");
  await video.press("Space");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
});
