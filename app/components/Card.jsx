import { Children, Fragment } from "react";
import { View } from "react-native";
import styles from "./Card.styles";

/** A rounded surface. It separates its children with rules, or pads them if `isPadded`. */
export default function Card({ isPadded = false, style, children }) {
  if (isPadded) return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.rule} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
