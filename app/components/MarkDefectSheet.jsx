import MarkDefectForm from "./defects/MarkDefectForm";

/**
 * Marks `photoIds` as one new defect, or attaches them to a defect that is already counted.
 * `onSaved` is called before `onClose` when something was stored.
 */
export default function MarkDefectSheet({ visible, ...formProps }) {
  return visible && formProps.photoIds.length > 0 ? <MarkDefectForm {...formProps} /> : null;
}
