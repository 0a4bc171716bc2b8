import { getNextMissingShot, getShotListProgress } from "./shotList";

const REQUIRED = ["Front view", "Side view", "Left armrest"];

describe("getShotListProgress", () => {
  test("counts a shot once however many photos it has", () => {
    expect(getShotListProgress(REQUIRED, ["Side view", "side  VIEW", "Label"])).toMatchObject({
      takenCount: 1,
      requiredCount: 3,
      missingDescriptions: ["Front view", "Left armrest"],
    });
  });

  test("accepts a photo described in the other language", () => {
    expect(getShotListProgress(["Front view"], ["Mặt trước"]).takenCount).toBe(1);
  });
});

describe("getNextMissingShot", () => {
  test("skips shots that are already taken", () => {
    expect(getNextMissingShot(REQUIRED, ["Side view"], "Front view")).toBe("Left armrest");
  });

  test("wraps to the start of the list", () => {
    expect(getNextMissingShot(REQUIRED, [], "Left armrest")).toBe("Front view");
  });

  test("returns the first missing shot after an unplanned description", () => {
    expect(getNextMissingShot(REQUIRED, ["Front view"], "Label")).toBe("Side view");
  });

  test("returns null when the current shot completes the list", () => {
    expect(getNextMissingShot(REQUIRED, ["Front view", "Side view"], "Left armrest")).toBeNull();
  });
});
