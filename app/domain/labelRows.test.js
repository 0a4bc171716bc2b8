import { rebuildRows } from "./labelRows";

/** A line of 200 x 30 pixels whose top edge rises by `slope`. */
function createLine(text, left, levelTop, slope = 0) {
  const top = levelTop + slope * left;
  return {
    text,
    frame: { left, top, width: 200, height: 30 + slope * 200 },
    cornerPoints: [
      { x: left, y: top },
      { x: left + 200, y: top + slope * 200 },
    ],
  };
}

function createColumns(slope) {
  return {
    blocks: [
      { lines: [createLine("PO NO.", 0, 0, slope), createLine("COLOUR", 0, 50, slope)] },
      { lines: [createLine("4512", 400, 4, slope), createLine("NAVY", 400, 47, slope)] },
    ],
  };
}

test("joins a keyword with the value printed beside it", () => {
  expect(rebuildRows(createColumns(0))).toBe("PO NO.\t4512\nCOLOUR\tNAVY");
});

test("follows the rows of a label photographed at a tilt", () => {
  expect(rebuildRows(createColumns(0.12))).toBe("PO NO.\t4512\nCOLOUR\tNAVY");
});

test("keeps ML Kit's order when a line has no frame", () => {
  expect(rebuildRows({ text: "PO 1", blocks: [{ lines: [{ text: "PO 1" }] }] })).toBe("PO 1");
});
