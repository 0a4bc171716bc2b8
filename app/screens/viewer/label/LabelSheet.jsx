import LabelReader from "./LabelReader";

/** Reads the label on `photo` when it opens, and offers what it finds. */
export default function LabelSheet({ visible, photo, onClose }) {
  return visible ? <LabelReader key={photo.id} photo={photo} onClose={onClose} /> : null;
}
