import { createContext, useContext, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";

export const OverlayContext = createContext(null);

/** Renders `children` in the nearest OverlayHost, above the navigator and the tab bar. */
export default function Overlay({ children }) {
  const id = useId();
  const { setOverlay, removeOverlay } = useContext(OverlayContext);

  // A covered input must not keep the focus. `children` mount one commit later, so their own
  // autoFocus still applies.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  useLayoutEffect(() => setOverlay(id, children), [id, children, setOverlay]);
  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

  return null;
}
