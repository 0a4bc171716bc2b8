import { getRemainingDays } from "./retention";

const DAY_MS = 24 * 60 * 60 * 1000;

test.each([
  [0, 30],
  [1, 29],
  [29.5, 1],
  [45, 1],
  [-365, 30],
])("a row deleted %d days ago has %i days left", (elapsedDays, expectedDays) => {
  const now = Date.UTC(2027, 0, 11);
  expect(getRemainingDays(now - elapsedDays * DAY_MS, now)).toBe(expectedDays);
});
