import { useTranslation } from "react-i18next";
import Badge from "./Badge";

/** The theme tone of each defect class. */
export const DEFECT_CLASS_TONES = { critical: "danger", major: "major", minor: "minor" };

/** Shows "Major", or "2 Major" when given a `count`. */
export default function DefectClassBadge({ defectClass, count, style }) {
  const { t } = useTranslation();
  const label =
    count === undefined
      ? t(`defects.class.${defectClass}`)
      : t(`defects.classCount.${defectClass}`, { total: count });
  return <Badge label={label} tone={DEFECT_CLASS_TONES[defectClass]} style={style} />;
}
