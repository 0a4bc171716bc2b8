import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { OverlayContext } from "./Overlay";
import styles from "./OverlayHost.styles";

/**
 * Stacks sheets and dialogs above `children`. They are ordinary views and not native modals, which
 * on iOS cannot open while another one closes, and which would cover toasts.
 */
export default function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState(new Map());
  const actions = useMemo(
    () => ({
      setOverlay: (id, element) => setOverlays((current) => new Map(current).set(id, element)),
      removeOverlay: (id) =>
        setOverlays((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );

  return (
    <OverlayContext value={actions}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, element], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
    </OverlayContext>
  );
}
