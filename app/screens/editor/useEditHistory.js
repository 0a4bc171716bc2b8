import { useState } from "react";

/** Returns the current `edit`, with `commit(edit)` and linear undo and redo. */
export default function useEditHistory(initialEdit) {
  const [{ edits, index }, setHistory] = useState({ edits: [initialEdit], index: 0 });

  function commit(edit) {
    setHistory((history) => ({
      edits: [...history.edits.slice(0, history.index + 1), edit],
      index: history.index + 1,
    }));
  }

  return {
    edit: edits[index],
    commit,
    canUndo: index > 0,
    canRedo: index < edits.length - 1,
    undo: () => setHistory({ edits, index: index - 1 }),
    redo: () => setHistory({ edits, index: index + 1 }),
  };
}
