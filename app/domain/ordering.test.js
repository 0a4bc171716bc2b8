import fc from "fast-check";
import { getPositionChanges, moveElement } from "./ordering";

const createRows = (positions) =>
  positions.map((position, index) => ({ id: `row-${index}`, position }));

test("a move between spaced rows writes one row", () => {
  expect(getPositionChanges(createRows([1024, 2048, 3072]), 2, 1)).toEqual([
    { id: "row-2", position: 1536 },
  ]);
});

test("a move to the same index writes nothing", () => {
  expect(getPositionChanges(createRows([1024, 2048]), 1, 1)).toEqual([]);
});

test("sorting by the written positions gives the dragged order", () => {
  const positions = fc.uniqueArray(fc.integer({ min: -5, max: 20 }), { minLength: 1 });
  const property = fc.property(positions, fc.nat(), fc.nat(), (unsortedPositions, from, to) => {
    const rows = createRows([...unsortedPositions].sort((first, second) => first - second));
    const [fromIndex, toIndex] = [from % rows.length, to % rows.length];
    const changes = getPositionChanges(rows, fromIndex, toIndex);
    const sortedRows = rows
      .map((row) => changes.find((change) => change.id === row.id) ?? row)
      .sort((first, second) => first.position - second.position);
    expect(sortedRows.map((row) => row.id)).toEqual(
      moveElement(rows, fromIndex, toIndex).map((row) => row.id),
    );
  });
  fc.assert(property, { seed: 1 });
});
