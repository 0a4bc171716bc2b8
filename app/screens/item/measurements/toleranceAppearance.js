import { colors } from "../../../theme";

/** Returns the icon, color and string key for a sample's `isWithinTolerance`, or null for null. */
export function getToleranceAppearance(isWithinTolerance) {
  if (isWithinTolerance === null) return null;
  return isWithinTolerance
    ? { icon: "checkmark-circle", color: colors.success, labelKey: "item.measurements.within" }
    : { icon: "alert-circle", color: colors.danger, labelKey: "item.measurements.out" };
}
