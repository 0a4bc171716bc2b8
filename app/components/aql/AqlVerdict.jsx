import { useTranslation } from "react-i18next";
import { evaluateSampling } from "../../domain/aql";
import { formatVerdictReason } from "../../i18n/formatAqlTexts";
import AppText from "../AppText";
import VerdictCard from "./VerdictCard";

/** The verdict of `sampling` for `counts`, sized for a screen's footer, where it is always visible. */
export default function AqlVerdict({ sampling, counts }) {
  const { t } = useTranslation();
  if (!sampling) {
    return (
      <AppText variant="secondary" isMuted isCentered>
        {t("aql.enterLotSize")}
      </AppText>
    );
  }
  const evaluation = evaluateSampling(sampling, counts);
  return (
    <VerdictCard
      result={evaluation.verdict}
      reason={formatVerdictReason(t, evaluation)}
      isCompact
    />
  );
}
