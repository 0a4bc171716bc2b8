import { CHAIR_REPORT } from "../dev/seed/sampleReports";
import { readExcelFile, readPdfFile, readWordFile, readZipFile } from "./support/exportedFiles";
import { expect, test } from "./support/fixtures";

const LOCATED_REPORT = {
  title: "Lot A",
  items: [
    {
      name: "Carton",
      photos: [{ description: "Side view", latitude: 10.98041, longitude: 106.6519 }],
    },
  ],
};

async function openExport(openPhone, report, options) {
  const phone = await openPhone({ reports: [report], ...options });
  await phone.openReport(report.title);
  await phone.tap(/^Export,/);
  return phone;
}

const shareFile = (phone) => phone.receiveSharedFile(() => phone.tap("Share"));

async function generateFile(phone) {
  await phone.tap("Generate");
  return shareFile(phone);
}

test("acceptance 7: denied location turns the GPS stamp off and the export has no coordinates", async ({
  openPhone,
}) => {
  const phone = await openExport(openPhone, LOCATED_REPORT, {
    switches: { locationPermission: "denied" },
  });
  const gpsSwitch = phone.page.getByRole("switch", { name: "GPS location" });
  await gpsSwitch.click();
  await expect(phone.getText(phone.t("capture.notices.locationDenied"))).toBeVisible();
  await expect(gpsSwitch).not.toBeChecked();

  const { text } = await readWordFile((await generateFile(phone)).bytes);
  expect(text).toContain("Carton_Side view_01");
  expect(text).not.toContain("10.98");
});

test("the GPS stamp prints a photo's coordinates", async ({ openPhone }) => {
  const phone = await openExport(openPhone, LOCATED_REPORT);
  const gpsSwitch = phone.page.getByRole("switch", { name: "GPS location" });
  await gpsSwitch.click();
  await expect(gpsSwitch).toBeChecked();
  expect((await readWordFile((await generateFile(phone)).bytes)).text).toContain("10.98041");
});

for (const [format, readFile] of [
  ["Word", readWordFile],
  ["Excel", readExcelFile],
  ["PDF", readPdfFile],
]) {
  test(`a report exports to ${format} while offline`, async ({ openPhone }) => {
    const phone = await openExport(openPhone, CHAIR_REPORT);
    await phone.setOffline(true);
    await phone.page.getByRole("radio", { name: format }).click();
    expect((await readFile((await generateFile(phone)).bytes)).text).toContain(
      "Chair_Side view_01",
    );
  });
}

test("a zip holds the photos under their names", async ({ openPhone }) => {
  const phone = await openExport(openPhone, LOCATED_REPORT);
  await phone.tap("Zip");
  await phone.tap(/^High/);
  const files = await readZipFile((await shareFile(phone)).bytes);
  expect([...files.keys()]).toContainEqual(
    expect.stringMatching(/Carton\/Carton_Side view_01\.jpg$/),
  );
});

test("an earlier export can be shared again after a restart", async ({ openPhone }) => {
  const phone = await openExport(openPhone, LOCATED_REPORT);
  const firstFile = await generateFile(phone);
  await phone.restart();
  await phone.openReport("Lot A");
  await phone.tap(/^Export,/);
  await phone.tap("Earlier exports");
  await phone.getText(firstFile.fileName).click();
  expect((await shareFile(phone)).bytes.equals(firstFile.bytes)).toBe(true);
});

test("a client reads the PDF from its QR link", async ({ openPhone, request }) => {
  const phone = await openExport(openPhone, LOCATED_REPORT, { plan: "pro" });
  await phone.page.getByRole("radio", { name: "PDF" }).click();
  await phone.tap("Generate");
  await phone.getText("Share by QR code").click();
  await phone.tap("Create QR code");

  const response = await request.get(await phone.getText(/^https?:/).innerText());

  expect(response.headers()["content-type"]).toBe("application/pdf");
  expect((await readPdfFile(await response.body())).text).toContain("Carton_Side view_01");
});
