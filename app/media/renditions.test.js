import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";

async function createPhoto(fields) {
  const account = await createTestAccount();
  const items = [{ name: "Carton", photos: [{ description: "Loading", ...fields }] }];
  const [report] = await insertReports(account, [{ title: "Lot A", items }]);
  return { ...account, photo: report.items[0].photos[0] };
}

test("a video's thumbnail is a JPEG frame", async () => {
  const { mediaStorage, fileSystem, photo } = await createPhoto({ kind: "video" });
  const bytes = await fileSystem.readBytes(await mediaStorage.ensureRendition(photo, "thumbnail"));
  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test("a rendition whose request was aborted while it waited is not built", async () => {
  const { mediaStorage, photo } = await createPhoto();
  const controller = new AbortController();
  const request = mediaStorage.ensureRendition(photo, "thumbnail", { signal: controller.signal });
  controller.abort();
  await request;
  expect(mediaStorage.findRendition(photo, "thumbnail")).toBeNull();
});
