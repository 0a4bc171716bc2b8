import { CHAIR_REPORT } from "../dev/seed/sampleReports";
import { expect, test } from "./support/fixtures";

test("reports and photos survive a restart", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [CHAIR_REPORT] });
  const [photo] = phone.reports[0].items[0].photos;

  await phone.restart();

  await expect(phone.getText(CHAIR_REPORT.title)).toBeVisible();
  expect(await phone.readAccountFile(photo.originalPath)).toHaveLength(photo.byteSize);
});
