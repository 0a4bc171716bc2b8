import { useTranslation } from "react-i18next";
import Badge from "./Badge";
import { RESULT_APPEARANCE } from "./resultAppearance";

/** `result` is "pass", "fail" or "pending". A plain photo report's null renders nothing. */
export default function ResultBadge({ result, style }) {
  const { t } = useTranslation();
  if (!result) return null;
  const label = t(`result.value.${result}`).toUpperCase();
  return <Badge label={label} {...RESULT_APPEARANCE[result]} style={style} />;
}
