// fontkit and pdfkit's other dependencies are ES modules that Jest cannot load, so Node's own
// loader loads the real packages.
const mockRequire = process.getBuiltinModule("module").createRequire(__filename);

jest.mock("pdfkit", () => mockRequire("pdfkit"));
jest.mock("fontkit", () => mockRequire("fontkit"));
