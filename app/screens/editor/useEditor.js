import { useState } from "react";
import {
  createEdit,
  getRotatedBounds,
  getSourcePoint,
  isCropped,
  rotateEdit,
} from "../../domain/editGeometry";
import { addMark, createLabel, removeMark, replaceMark, resizeLabel } from "../../domain/editMarks";
import { layOutLabel } from "../../media/labelFont";
import { annotationColors } from "../../theme";
import useEditHistory from "./useEditHistory";

const INITIAL_TOOL = "draw";

/** The editor's state and actions for `source`, from useEditorSource. */
export default function useEditor({ size, font }) {
  const history = useEditHistory(createEdit(size));
  const { edit, commit } = history;
  const [tool, setTool] = useState(INITIAL_TOOL);
  const [inkColor, setInkColor] = useState(annotationColors.red);
  const [highlightColor, setHighlightColor] = useState(annotationColors.yellow);
  const [selectedIndex, setSelectedIndex] = useState(null);
  // `{ center }` for a new label, or `{ text }` for the selected one.
  const [labelPrompt, setLabelPrompt] = useState(null);
  const selectedLabel = edit.marks[selectedIndex];
  const toolColor = tool === "highlight" ? highlightColor : inkColor;

  const replaceSelectedLabel = (label) => commit(replaceMark(edit, selectedIndex, label));

  function selectTool(nextTool) {
    const { x, y, width, height } = edit.crop;
    const hasLabels = edit.marks.some(({ type }) => type === "text");
    setTool(nextTool);
    setSelectedIndex(null);
    if (nextTool === "text" && (tool === "text" || !hasLabels)) {
      setLabelPrompt({ center: getSourcePoint(edit, [x + width / 2, y + height / 2]) });
    }
  }

  function selectColor(color) {
    (tool === "highlight" ? setHighlightColor : setInkColor)(color);
    if (selectedLabel) replaceSelectedLabel({ ...selectedLabel, color });
  }

  function finishDrag(drag) {
    if (drag.edit !== edit) commit(drag.edit);
    if (drag.emptyPoint && !selectedLabel) setLabelPrompt({ center: drag.emptyPoint });
    setSelectedIndex(drag.labelIndex ?? null);
  }

  function submitLabel(text) {
    const layout = layOutLabel(font, text);
    if (labelPrompt.center) {
      commit(addMark(edit, createLabel(edit, { layout, color: inkColor, ...labelPrompt })));
      setSelectedIndex(edit.marks.length);
    } else {
      replaceSelectedLabel(
        resizeLabel(edit, { ...selectedLabel, ...layout }, selectedLabel.fontSize),
      );
    }
  }

  // After undo, redo or a delete, the selected index could name another mark.
  function withoutSelection(action) {
    return () => {
      setSelectedIndex(null);
      action();
    };
  }

  return {
    edit,
    tool,
    color: selectedLabel?.color ?? toolColor,
    selectedIndex,
    selectedLabel,
    labelPrompt,
    isCropped: isCropped(edit),
    undo: history.canUndo ? withoutSelection(history.undo) : undefined,
    redo: history.canRedo ? withoutSelection(history.redo) : undefined,
    selectTool,
    selectColor,
    finishDrag,
    submitLabel,
    rotate: () => commit(rotateEdit(edit)),
    resetCrop: () => commit({ ...edit, crop: getRotatedBounds(edit) }),
    finishCrop: () => selectTool(INITIAL_TOOL),
    closeLabelPrompt: () => setLabelPrompt(null),
    editSelectedLabel: () => setLabelPrompt({ text: selectedLabel.text }),
    deleteSelectedLabel: withoutSelection(() => commit(removeMark(edit, selectedIndex))),
    scaleSelectedLabel: (factor) =>
      replaceSelectedLabel(resizeLabel(edit, selectedLabel, selectedLabel.fontSize * factor)),
  };
}
