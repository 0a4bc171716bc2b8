import { createFormatters, formatDuration, getWallClockDate } from "./createFormatters";

const english = createFormatters("en");
const vietnamese = createFormatters("vi");

test("a calendar date follows the language", () => {
  expect([english.formatDate("2027-01-11"), vietnamese.formatDate("2027-01-11")]).toEqual([
    "11 Jan 2027",
    "11/01/2027",
  ]);
});

test("number separators follow the language", () => {
  expect([english.formatNumber(1200.5), vietnamese.formatNumber(1200.5)]).toEqual([
    "1,200.5",
    "1.200,5",
  ]);
});

test.each([
  [400, "1 KB"],
  [240_000, "240 KB"],
  [2_450_000, "2.5 MB"],
  [14_200_000, "14 MB"],
  [3.5e9, "3.5 GB"],
])("%d bytes read as %s", (byteCount, expected) => {
  expect(english.formatByteSize(byteCount)).toBe(expected);
});

test("a wall-clock date shows the time at its own UTC offset", () => {
  const date = getWallClockDate(Date.parse("2027-01-10T18:14:00Z"), 420);
  expect(english.formatDateTime(date)).toBe("11 Jan 2027, 01:14");
});

test("a duration has two-digit seconds", () => {
  expect(formatDuration(65_900)).toBe("1:05");
});
