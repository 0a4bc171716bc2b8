import { act, fireEvent, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { pressButton } from "../../../dev/testing/screenActions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { getAccountSettings, updateAccountSettings } from "../../database/accountSettings";
import { runExport } from "../../export/runExport";
import ExportScreen from "./ExportScreen";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("../../export/runExport", () => ({ runExport: jest.fn() }));

const JOB = {
  id: "job",
  format: "docx",
  fileName: "Lot A.docx",
  filePath: "exports/job/Lot%20A.docx",
  byteSize: 9000,
  createdAt: 0,
  shareLink: null,
};

async function renderExport() {
  const account = await createTestAccount();
  const [report] = await insertReports(account, [
    { title: "Lot A", items: [{ name: "Carton", requiredDescriptions: ["Label", "Side view"] }] },
  ]);
  return renderScreen(ExportScreen, { account, params: { reportId: report.id } });
}

function rejectOnAbort(_, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject({ code: "cancelled" })),
  );
}

/** Makes the next export reject with `code`, and the one after it succeed. */
function failNextExport(code) {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  runExport.mockRejectedValueOnce({ code }).mockResolvedValueOnce({ job: JOB, skippedNames: [] });
}

const getLastRequest = () => runExport.mock.lastCall[1];

beforeEach(() => {
  runExport.mockReset();
  useKeepAwake.mockClear();
});

test("missing planned shots are pointed out before generating", async () => {
  await renderExport();
  expect(screen.getByText("2 planned shots are missing")).toBeOnTheScreen();
});

test("the chosen format is remembered", async () => {
  const { database } = await renderExport();
  fireEvent.press(screen.getByRole("radio", { name: "Excel" }));
  expect(getAccountSettings(database).exportOptions).toEqual({ format: "xlsx" });
});

test("skipped photos are listed by name", async () => {
  runExport.mockResolvedValueOnce({ job: JOB, skippedNames: ["Carton_Label_01"] });
  await renderExport();
  await pressButton("Generate");
  expect(screen.getByText("Carton_Label_01")).toBeOnTheScreen();
});

test("Cancel aborts the export and offers Generate again", async () => {
  runExport.mockImplementationOnce(rejectOnAbort);
  await renderExport();
  await pressButton("Generate");
  await pressButton("Cancel");
  expect(screen.getByRole("button", { name: "Generate" })).toBeOnTheScreen();
});

test("the screen stays awake while an export is building", async () => {
  runExport.mockImplementationOnce(rejectOnAbort);
  await renderExport();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await pressButton("Generate");
  expect(useKeepAwake).toHaveBeenCalled();
});

test("Retry after a full disk finishes the export", async () => {
  failNextExport("diskFull");
  await renderExport();
  await pressButton("Generate");
  await pressButton("Retry");
  expect(screen.getByText("Your report is ready")).toBeOnTheScreen();
});

test("Retry uses the settings that changed since the failure", async () => {
  failNextExport("diskFull");
  const { database } = await renderExport();
  await pressButton("Generate");
  const exportOptions = { format: "pdf", quality: "email" };
  act(() => {
    updateAccountSettings(database, { exportOptions });
  });
  await pressButton("Retry");
  expect(getLastRequest().options).toMatchObject(exportOptions);
});

test("Retry of a zip keeps the quality that was chosen for it", async () => {
  failNextExport("diskFull");
  await renderExport();
  await pressButton("Zip");
  await pressButton(/^Original/);
  await pressButton("Retry");
  expect(getLastRequest()).toMatchObject({ isZip: true, options: { quality: "original" } });
});

test("choosing another quality removes a size error", async () => {
  failNextExport("wordTooLarge");
  const { t } = await renderExport();
  await pressButton("Generate");
  await pressButton("Change");
  await pressButton(/^High/);
  expect(screen.queryByText(t("exporting.errors.wordTooLarge"))).toBeNull();
});
