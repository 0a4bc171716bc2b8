import { createUniqueName, sanitizeFileName, truncateToBytes } from "./fileNames";

test.each([
  ["Lot A: final/2", "Lot A- final-2"],
  ["Báo cáo kiểm hàng", "Báo cáo kiểm hàng"],
  ["..", "--"],
  [".hidden", "-hidden"],
  ["Acme Inc.", "Acme Inc-"],
  ["nul", "nul-"],
  ["COM1.report", "COM1-.report"],
  ["Console", "Console"],
  ["a\u202egpj.exe", "a-gpj.exe"],
  ["a\ud83d", "a-"],
  ["Box 📦", "Box 📦"],
  ["  ", "-"],
])("sanitizeFileName turns %j into %j", (text, expectedName) => {
  expect(sanitizeFileName(text)).toBe(expectedName);
});

test("truncateToBytes splits no code point", () => {
  expect(truncateToBytes("a📦📦", 8)).toBe("a📦");
});

test("createUniqueName counts up from -2, ignoring case", () => {
  const takenKeys = new Set(["label", "label-2"]);
  expect(createUniqueName("Label", (key) => takenKeys.has(key))).toBe("Label-3");
});
