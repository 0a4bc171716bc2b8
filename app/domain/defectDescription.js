import { findSuggestion } from "./suggestionSets";

/** Returns the description of `photo` if it is a built-in defect, such as "Scratch", or else "". */
export function getDefectDescription({ description }) {
  return findSuggestion(description)?.group === "defects" ? description : "";
}
