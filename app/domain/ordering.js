const POSITION_STEP = 1024;

/** Returns the position that follows `lastPosition`, which is null or undefined in an empty list. */
export function getNextPosition(lastPosition) {
  return (lastPosition ?? 0) + POSITION_STEP;
}

/**
 * Returns the `{ id, position }` writes that move `rows[fromIndex]` to `toIndex`. That is one
 * write, unless its new neighbors leave no integer between them and the list is renumbered.
 */
export function getPositionChanges(rows, fromIndex, toIndex) {
  if (fromIndex === toIndex) return [];
  const movedRows = moveElement(rows, fromIndex, toIndex);
  const { id } = movedRows[toIndex];
  const previous = movedRows[toIndex - 1];
  const next = movedRows[toIndex + 1];

  if (!next) return [{ id, position: previous.position + POSITION_STEP }];
  if (!previous) return [{ id, position: next.position - POSITION_STEP }];
  if (next.position - previous.position > 1) {
    return [{ id, position: Math.floor((previous.position + next.position) / 2) }];
  }
  return movedRows.map((row, index) => ({ id: row.id, position: (index + 1) * POSITION_STEP }));
}

/** Returns a copy of `elements` with the element at `fromIndex` moved to `toIndex`. */
export function moveElement(elements, fromIndex, toIndex) {
  const movedElements = [...elements];
  movedElements.splice(toIndex, 0, ...movedElements.splice(fromIndex, 1));
  return movedElements;
}
