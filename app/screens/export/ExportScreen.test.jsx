import { fireEvent, screen } from "@testing-library/react-native";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { getAccountSettings } from "../../database/accountSettings";
import { runExport } from "../../export/runExport";
import ExportScreen from "./ExportScreen";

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
  runExport.mockImplementationOnce(
    (_, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", () => reject({ code: "cancelled" })),
      ),
  );
  await renderExport();
  await pressButton("Generate");
  await pressButton("Cancel");
  expect(screen.getByRole("button", { name: "Generate" })).toBeOnTheScreen();
});

test("Retry after a full disk finishes the export", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  runExport
    .mockRejectedValueOnce({ code: "diskFull" })
    .mockResolvedValueOnce({ job: JOB, skippedNames: [] });
  await renderExport();
  await pressButton("Generate");
  await pressButton("Retry");
  expect(screen.getByText("Your report is ready")).toBeOnTheScreen();
});
