import { createContext, useContext, useId, useLayoutEffect } from "react";

export const OverlayContext = createContext(null);

/** Renders `children` in the nearest OverlayHost, above the navigator and the tab bar. */
export default function Overlay({ children }) {
  const id = useId();
  const { setOverlay, removeOverlay } = useContext(OverlayContext);

  useLayoutEffect(() => setOverlay(id, children), [id, children, setOverlay]);
  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

  return null;
}
