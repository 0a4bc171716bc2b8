// pdfkit's dependencies are ES modules that Jest cannot load, so Node's own loader loads the real
// package.
jest.mock("pdfkit", () => process.getBuiltinModule("module").createRequire(__filename)("pdfkit"));
