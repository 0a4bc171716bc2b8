import { readdirSync } from "node:fs";
import path from "node:path";
import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { i18n } from "./i18n";

const mockEvaluatedModules = [];

function mockRecordEvaluation(moduleName) {
  mockEvaluatedModules.push(moduleName);
  return new Proxy({}, { get: () => jest.fn() });
}

jest.mock("docx", () => mockRecordEvaluation("docx"));
jest.mock("exceljs/dist/exceljs.bare.min.js", () => mockRecordEvaluation("exceljs"));
jest.mock("fflate", () => mockRecordEvaluation("fflate"));
jest.mock("fontkit", () => mockRecordEvaluation("fontkit"));
jest.mock("jszip", () => mockRecordEvaluation("jszip"));
jest.mock("pdfkit", () => mockRecordEvaluation("pdfkit"));
jest.mock("./screens/report/ReportScreen", () => mockRecordEvaluation("ReportScreen"));

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("@react-native-documents/picker", () => ({ errorCodes: {}, types: {} }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("./api/accounts", () => ({ fetchUser: () => new Promise(() => {}) }));

// The adapters are evaluated as on a phone, and then replaced by fakes with a stored session.
jest.mock("./device/createDeviceServices", () => {
  jest.requireActual("./device/createDeviceServices");
  const services = require("../dev/testing/createTestServices").createTestServices();
  const user = { id: "account-1", email: "an@example.com", plan: "free" };
  services.secureStorage.setItem("session", JSON.stringify({ token: "token", user }));
  services.switches.setState({ isOnline: false });
  return { createDeviceServices: () => services };
});

test("start-up evaluates no document library and no unopened screen", async () => {
  require("../index");
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);
  await screen.findByText(i18n.t("reports.emptyTitle"), {}, { timeout: 60_000 });

  expect(mockEvaluatedModules).toEqual([]);
});

test("no screen evaluates a document library on import", () => {
  const screenDirectory = path.join(__dirname, "screens");
  const screenPaths = readdirSync(screenDirectory, { recursive: true }).filter((filePath) =>
    filePath.endsWith("Screen.jsx"),
  );

  for (const filePath of screenPaths) jest.requireActual(path.join(screenDirectory, filePath));

  expect(screenPaths).toContain(path.join("export", "ExportScreen.jsx"));
  expect(mockEvaluatedModules).toEqual([]);
});

// Guards the tests above against a library that is imported by a path that is not mocked.
test("the document writers and the workbook parser evaluate every mocked library", () => {
  require("./export/word/writeWordDocument");
  require("./export/excel/writeExcelDocument");
  require("./export/pdf/writePdfDocument");
  require("./export/writeReportZip");
  require("./export/workbookImport/parseWorkbook");

  expect(mockEvaluatedModules.sort()).toEqual([
    "docx",
    "exceljs",
    "fflate",
    "fontkit",
    "jszip",
    "pdfkit",
  ]);
});
