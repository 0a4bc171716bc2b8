import Overlay from "./Overlay";
import SheetPanel from "./SheetPanel";

/**
 * A bottom sheet with an optional `title`, `subtitle` and `footer`. Its content is mounted only
 * while `visible`, above the navigator: use `useNavigation` in the parent, not in the content.
 * Pass `isScrollable={false}` when the content is a list of its own.
 */
export default function Sheet({ visible, ...panelProps }) {
  if (!visible) return null;
  return (
    <Overlay>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
