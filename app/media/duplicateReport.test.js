import { CHAIR_REPORT } from "../../dev/seed/sampleReports";
import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { deleteDefect } from "../database/defects";
import { getReportStatus } from "../database/findings";
import { getPhoto, listReportPhotos } from "../database/photos";
import { listReports } from "../database/reports";
import { duplicateReport } from "./duplicateReport";

let account;
let source;

const duplicateSource = () => duplicateReport(account, source.id, "Copy");
const listPhotos = (report) => listReportPhotos(account.database, report.id);
const getOriginalUri = (photo) => account.mediaStorage.getUri(photo.originalPath);

beforeEach(async () => {
  account = await createTestAccount();
  [source] = await insertReports(account, [CHAIR_REPORT]);
});

test("the copy has the same photos, order and defect classes", async () => {
  const { report } = await duplicateSource();
  const describePhoto = ({ name, defectClass }) => ({ name, defectClass });
  expect(listPhotos(report).map(describePhoto)).toEqual(listPhotos(source).map(describePhoto));
});

test("the copy keeps its files when the source's are removed", async () => {
  const { report } = await duplicateSource();
  for (const photo of listPhotos(source)) account.fileSystem.remove(getOriginalUri(photo));
  expect(listPhotos(report).filter((photo) => !account.mediaStorage.hasCurrentFile(photo))).toEqual(
    [],
  );
});

test("the copy's result is not confirmed", async () => {
  const { report } = await duplicateSource();
  expect(getReportStatus(account.database, report.id).result).toBe("pending");
});

test("a photo without a file is counted as skipped", async () => {
  account.fileSystem.remove(getOriginalUri(listPhotos(source)[0]));
  expect((await duplicateSource()).skippedCount).toBe(1);
});

test("a full disk leaves no partial report", async () => {
  account.switches.setState({ freeBytes: 0 });
  await expect(duplicateSource()).rejects.toThrow();
  expect(listReports(account.database)).toHaveLength(1);
});

test("a photo of a deleted defect is copied without a defect id", async () => {
  const { name, defectId } = listPhotos(source).find((photo) => photo.defectId);
  deleteDefect(account.database, defectId);
  const { report } = await duplicateSource();
  const { id } = listPhotos(report).find((photo) => photo.name === name);
  expect(getPhoto(account.database, id).defectId).toBeNull();
});
