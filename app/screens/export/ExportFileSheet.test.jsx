import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { pressButton } from "../../../dev/testing/screenActions";
import { getExportJob, insertExportJob } from "../../database/exportJobs";
import { getExportPath } from "../../export/exportFiles";
import ExportFileSheet from "./ExportFileSheet";

const createLink = (dayCount) => ({
  id: "link",
  expiresAt: addDays(new Date(), dayCount).getTime(),
});

async function renderSheet({ jobFields, sheetProps, ...screenOptions } = {}) {
  const account = await createTestAccount();
  const insertedJob = insertExportJob(account.database, {
    reportId: "report",
    format: "pdf",
    options: {},
    state: "done",
    fileName: "Lot A.pdf",
    byteSize: 1,
    ...jobFields,
  });
  const job = { ...insertedJob, filePath: getExportPath(insertedJob) };
  const uri = account.mediaStorage.getUri(job.filePath);
  await account.fileSystem.writeBytes(uri, new Uint8Array(1));
  const result = await renderScreen(
    () => <ExportFileSheet job={job} onClose={() => {}} {...sheetProps} />,
    { account, routeNames: ["ShareLink"], ...screenOptions },
  );
  return { ...result, job, uri };
}

test("a PDF opens in the print preview", async () => {
  const { switches, uri } = await renderSheet();
  await pressButton(/Preview or print/);
  expect(switches.calls).toContainEqual(expect.objectContaining({ name: "previewPdf", uri }));
});

test.each([{ format: "docx" }, { isZip: true }])("%j has no print preview", async (jobFields) => {
  await renderSheet({ jobFields });
  expect(screen.queryByText("Preview or print")).toBeNull();
});

test("a failed print preview is reported", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const previewPdf = () => Promise.reject(new Error("No print service"));
  const { t } = await renderSheet({ services: { printing: { previewPdf } } });
  await pressButton(/Preview or print/);
  expect(screen.getByText(t("exporting.errors.fileAction"))).toBeOnTheScreen();
});

test("characters that the PDF lacks are named before it is shared", async () => {
  await renderSheet({ sheetProps: { skippedNames: [], unsupportedCharacters: ["东", "莞"] } });
  expect(screen.getByText(/characters such as 东 莞\./)).toBeOnTheScreen();
});

test("an active link stays reachable on the free plan", async () => {
  const jobFields = { shareLink: createLink(1) };
  const { getCurrentRoute } = await renderSheet({ jobFields, plan: "free" });
  await pressButton(/Link works until/);
  expect(getCurrentRoute().name).toBe("ShareLink");
});

test("replacing an expired link needs Pro", async () => {
  const jobFields = { shareLink: createLink(-1) };
  const { getCurrentRoute } = await renderSheet({ jobFields, plan: "free" });
  await pressButton(/Share by QR code/);
  expect(getCurrentRoute().name).not.toBe("ShareLink");
});

test.each([
  ["an active", 1, "exporting.deleteLinkedMessage"],
  ["an expired", -1, "exporting.deleteMessage"],
])("deleting a file with %s link states the consequence", async (_, dayCount, messageKey) => {
  const { t } = await renderSheet({ jobFields: { shareLink: createLink(dayCount) } });
  await pressButton(/Delete file/);
  expect(screen.getByText(t(messageKey))).toBeOnTheScreen();
});

test("a confirmed deletion removes the file and its job", async () => {
  const { database, services, job, uri } = await renderSheet();
  await pressButton(/Delete file/);
  await pressButton("Delete");
  expect([services.fileSystem.exists(uri), getExportJob(database, job.id)]).toEqual([
    false,
    undefined,
  ]);
});
