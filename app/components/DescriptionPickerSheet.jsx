import DescriptionPicker from "./DescriptionPicker";

/**
 * Searches the user's lists and the report's suggestion set, with the suggestion `group` first. A
 * typed description joins the user's list. Calls `onSelect(description)`, then `onClose()`.
 */
export default function DescriptionPickerSheet({ visible, ...pickerProps }) {
  return visible ? <DescriptionPicker {...pickerProps} /> : null;
}
