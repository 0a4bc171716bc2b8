import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import en from "./en";
import vi from "./vi";

function flattenStrings(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const englishStrings = new Map(flattenStrings(en));
const vietnameseStrings = new Map(flattenStrings(vi));

function listVariables(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== "count").sort();
}

function listLiteralKeys() {
  const appDirectory = path.join(__dirname, "..");
  return readdirSync(appDirectory, { recursive: true })
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap((file) => [
      ...readFileSync(path.join(appDirectory, file), "utf8").matchAll(/\bt\(\s*"([\w.]+)"/g),
    ])
    .map((match) => match[1]);
}

test("English and Vietnamese have the same keys", () => {
  expect([...vietnameseStrings.keys()].sort()).toEqual([...englishStrings.keys()].sort());
});

test("a translation uses the variables of its English string", () => {
  const mismatchedKeys = [...englishStrings.keys()].filter(
    (key) =>
      String(listVariables(englishStrings.get(key))) !==
      String(listVariables(vietnameseStrings.get(key) ?? "")),
  );
  expect(mismatchedKeys).toEqual([]);
});

test("every key that the source names exists", () => {
  const missingKeys = listLiteralKeys().filter(
    (key) => !englishStrings.has(key) && !englishStrings.has(`${key}_other`),
  );
  expect(missingKeys).toEqual([]);
});
