import { useTranslation } from "react-i18next";
import VerdictCard from "../../components/aql/VerdictCard";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import useFormatters from "../../hooks/useFormatters";
import { formatVerdictReason } from "../../i18n/formatAqlTexts";

export default function ResultStatus({ findings, isOwner }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { result, isForcedFail, aql, confirmedAt } = findings;

  function getReason() {
    if (isForcedFail) return aql ? formatVerdictReason(t, aql) : t("result.status.criticalDefect");
    if (confirmedAt) return t("result.status.confirmed", { date: formatDateTime(confirmedAt) });
    return t(isOwner ? "result.status.pending" : "result.status.pendingForMember");
  }

  if (result) return <VerdictCard result={result} reason={getReason()} />;
  return (
    <Card>
      <ListRow
        icon="images-outline"
        title={t("result.status.noneTitle")}
        subtitle={t("result.status.none")}
      />
    </Card>
  );
}
