import { canAddReport, hasProPlan } from "./planLimits";

test("a cached Pro plan lapses at its expiry", () => {
  const user = { plan: "pro", proExpiresAt: 1000 };

  expect([hasProPlan(user, 999), hasProPlan(user, 1000)]).toEqual([true, false]);
});

test("a clock set back does not revive a plan that the server reported as free", () => {
  expect(hasProPlan({ plan: "free", proExpiresAt: 1000 }, 0)).toBe(false);
});

test.each([
  [false, 4, true],
  [false, 5, false],
  [false, 12, false],
  [true, 500, true],
])("with isPro %s and %d reports, adding one is %s", (isPro, reportCount, expected) => {
  expect(canAddReport({ isPro, reportCount })).toBe(expected);
});
