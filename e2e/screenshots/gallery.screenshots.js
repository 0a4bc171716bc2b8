import { CHAIR_REPORT } from "../../dev/seed/sampleReports";
import { test } from "../support/fixtures";
import {
  createPhotos,
  getCenter,
  getTile,
  openGallery,
  openRecentlyDeleted,
  selectPhotos,
} from "../support/gallery";
import { joinGroup, openShortcut, removeMember, startGroup } from "../support/groups";

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_NAME = "Bộ bàn ghế ăn gỗ sồi mở rộng sáu chỗ ngồi, hoàn thiện dầu lau màu óc chó nhạt";

const closeSheet = (phone) => phone.page.mouse.click(180, 8);

/** Makes a service's method never settle, which keeps its progress state on the screen. */
function suspendService(phone, serviceName, methodName) {
  return phone.page.evaluate(
    ([service, method]) => {
      window.preview.services[service][method] = () => new Promise(() => {});
    },
    [serviceName, methodName],
  );
}

test("gallery", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [CHAIR_REPORT] });
  const { t, page } = phone;
  await openGallery(phone, CHAIR_REPORT.title);
  await page.waitForTimeout(1500);
  await phone.saveScreenshot("gallery/01-grid");

  await selectPhotos(phone, ["Carton_Front view_01", "Carton_Side view_01"]);
  await phone.saveScreenshot("gallery/02-selecting");
  await phone.tap(t("gallery.move"));
  await phone.saveScreenshot("gallery/03-move");
  await closeSheet(phone);
  await phone.tap(t("common.delete"));
  await phone.saveScreenshot("gallery/04-deleted");
  await phone.tap(t("common.undo"));

  await phone.tap(t("gallery.reorder.startItem", { item: "Carton" }));
  await phone.saveScreenshot("gallery/05-reorder");
  await getTile(phone, "Carton_Stacking_01", { isReordering: true }).click();
  await phone.saveScreenshot("gallery/06-reorder-menu");
  await closeSheet(phone);
  await phone.tap(t("common.done"));

  await phone.tap(t("gallery.add.toItem", { item: "Carton" }));
  await phone.saveScreenshot("gallery/07-add");
  await closeSheet(phone);
  await page.getByRole("button", { name: new RegExp(`^${t("gallery.filters.defects")} `) }).click();
  await phone.saveScreenshot("gallery/08-defects");
});

test("viewer", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [CHAIR_REPORT] });
  const { t, page } = phone;
  await openGallery(phone, CHAIR_REPORT.title);
  await getTile(phone, "Carton_Crushed corner_01").click();
  await page.waitForTimeout(1500);
  await phone.saveScreenshot("viewer/01-photo");

  const center = await getCenter(page.getByTestId("viewer-pager"));
  await page.mouse.dblclick(center.x, center.y, { delay: 30 });
  await phone.saveScreenshot("viewer/02-zoomed");
  await phone.tap(t("common.more"));
  await phone.saveScreenshot("viewer/03-menu");
  await phone.tap(t("viewer.details"));
  await phone.saveScreenshot("viewer/04-details");
  await closeSheet(phone);

  await phone.tap("Carton_Label_01");
  await phone.tap(t("viewer.readLabel"));
  await phone.saveScreenshot("viewer/05-label");
  await closeSheet(phone);
  await phone.tap(t("common.more"));
  await phone.tap(t("common.rename"));
  await phone.saveScreenshot("viewer/06-rename");
  await phone.getText(t("gallery.typeName")).click();
  await page.getByRole("textbox").last().fill("ệ".repeat(80));
  await phone.tap(t("common.save"));
  await phone.saveScreenshot("viewer/07-name-error");
  await page.getByRole("textbox").last().fill(LONG_NAME);
  await phone.tap(t("common.save"));
  await phone.saveScreenshot("viewer/08-long-name");
  await phone.tap("Carton_Loading_01");
  await phone.saveScreenshot("viewer/09-video");
});

test("empty, long and large galleries", async ({ openPhone }) => {
  const longPhotos = [
    {
      description: "Trầy xước mặt bàn",
      sample: "chair-scratch",
      defect: { defectClass: "critical" },
    },
    { description: "Mặt trước", originalPath: null },
    { description: "Mặt bên", sample: "chair-side" },
  ];
  const reports = [
    { title: "Empty", items: [{ name: "Carton" }] },
    {
      title: "Long",
      items: [
        { name: LONG_NAME, photos: longPhotos },
        { name: "Chair" },
        { name: "Carton", photos: createPhotos(95) },
      ],
    },
  ];
  const phone = await openPhone({ plan: "pro", reports });
  const { t, page } = phone;
  await openGallery(phone, "Empty");
  await phone.saveScreenshot("gallery/09-empty");
  await phone.tap(t("common.back"));
  await phone.tap(t("common.back"));

  await openGallery(phone, "Long");
  await page.waitForTimeout(1500);
  await phone.saveScreenshot("gallery/10-long-names");
  await getTile(phone, "Mặt trước").click();
  await phone.saveScreenshot("viewer/10-not-arrived");
  await phone.tap(t("common.back"));
  await phone.tap(t("gallery.reorder.startItem", { item: "Carton" }));
  await phone.saveScreenshot("gallery/11-reorder-large");
  await phone.tap(t("common.done"));
  await page.getByRole("button", { name: new RegExp(`^${t("gallery.filters.videos")} `) }).click();
  await phone.saveScreenshot("gallery/12-no-videos");
});

test("import, sharing and unreadable files", async ({ openPhone }) => {
  const photos = [...createPhotos(4), { description: "Loading", kind: "video" }];
  const reports = [{ title: "Lot A", items: [{ name: "Carton", photos }] }];
  const phone = await openPhone({ plan: "pro", reports });
  const { t, page } = phone;
  const [firstPhoto, , , , video] = phone.reports[0].items[0].photos;
  await openGallery(phone, "Lot A");
  await getTile(phone, video.name).locator("img").waitFor();

  await page.evaluate(
    ([videoPath, photoPath]) => {
      const { fileSystem } = window.preview.services;
      fileSystem.remove(fileSystem.documentDirectoryUri + photoPath);
      return fileSystem.writeBytes(fileSystem.documentDirectoryUri + videoPath, Uint8Array.of(0));
    },
    [video, firstPhoto].map(({ originalPath }) => `accounts/${phone.account.id}/${originalPath}`),
  );
  await getTile(phone, video.name).click();
  await phone.getText(t("viewer.videoFailedTitle")).waitFor();
  await phone.saveScreenshot("viewer/13-video-failed");
  await phone.tap(firstPhoto.name);
  await phone.saveScreenshot("viewer/14-file-missing");
  await phone.tap(t("common.back"));

  await phone.tap(t("gallery.selectPhotos"));
  await phone.tap(t("gallery.selectAll"));
  await suspendService(phone, "fileSystem", "openReader");
  await phone.tap(t("common.share"));
  await phone.saveScreenshot("gallery/15-share-skipped");
  await phone.tap(t("gallery.share.shareOthers"));
  await phone.getText(t("gallery.share.preparing")).waitFor();
  await phone.saveScreenshot("gallery/16-share-progress");

  await phone.restart();
  await openGallery(phone, "Lot A");
  await suspendService(phone, "pickers", "pickImages");
  await phone.tap(t("gallery.add.toItem", { item: "Carton" }));
  await phone.getText(t("gallery.add.fromLibrary")).click();
  await phone.getText("Side view").last().click();
  await phone.getText(t("gallery.add.inProgress")).waitFor();
  await phone.saveScreenshot("gallery/17-importing");
});

test("recently deleted", async ({ openPhone }) => {
  const getDaysAgo = (dayCount) => Date.now() - dayCount * DAY_MS;
  const itemDeletedAt = getDaysAgo(6);
  const reports = [
    {
      title: LONG_NAME,
      deletedAt: getDaysAgo(28),
      items: [{ name: "Bàn", photos: createPhotos(4) }],
    },
    {
      title: "Oak dining chair, final",
      items: [
        {
          name: "Carton",
          photos: [{ description: "Label", sample: "carton-label", deletedAt: getDaysAgo(0) }],
        },
        {
          name: "Chair",
          deletedAt: itemDeletedAt,
          photos: createPhotos(2, { deletedAt: itemDeletedAt }),
        },
      ],
    },
  ];
  const phone = await openPhone({ plan: "pro", reports });
  await openRecentlyDeleted(phone);
  await phone.saveScreenshot("recently-deleted/01-list");
  await phone.tap(phone.t("trash.empty"));
  await phone.saveScreenshot("recently-deleted/02-confirm");
  await phone.tap(phone.t("trash.confirm"));
  await phone.saveScreenshot("recently-deleted/03-empty");
});

test("group gallery", async ({ openPhone }) => {
  const leader = await openPhone({ plan: "pro", reports: [CHAIR_REPORT] });
  const member = await openPhone({ plan: "free" });
  await joinGroup(member, await startGroup(leader));
  await openShortcut(member, "gallery");
  await getTile(member, "Carton_Crushed corner_01").locator("img").waitFor();
  await member.saveScreenshot("gallery/13-group");
  await getTile(member, "Carton_Crushed corner_01").click();
  await member.saveScreenshot("viewer/11-group");

  await removeMember(leader, member);
  await member.getText(member.t("viewer.readOnly")).waitFor();
  await member.saveScreenshot("viewer/12-read-only");
  await member.tap(member.t("common.back"));
  await selectPhotos(member, ["Carton_Front view_01"]);
  await member.saveScreenshot("gallery/14-read-only");
});
