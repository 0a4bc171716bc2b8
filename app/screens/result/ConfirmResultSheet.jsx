import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import { confirmResult } from "../../database/findings";
import useFindingsGuard from "../../hooks/useFindingsGuard";
import useWrite from "../../hooks/useWrite";
import { formatDefectCounts } from "../../i18n/formatDefectCounts";
import { joinDetails } from "../../utils/text";

const RESULT_ICONS = {
  pass: "checkmark-circle-outline",
  fail: "close-circle-outline",
  pending: "time-outline",
};

/** Offers each result other than the current one, under a summary of the findings. */
export default function ConfirmResultSheet({ reportId, findings, missingShots, ...sheetProps }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const confirmFindingsChange = useFindingsGuard(reportId);
  const outCount = findings.outOfTolerance.length;
  const missingCount = missingShots.flatMap(({ descriptions }) => descriptions).length;
  const warnings = joinDetails(
    outCount > 0 && t("result.confirm.outOfTolerance", { count: outCount }),
    missingCount > 0 && t("result.confirm.missingShots", { count: missingCount }),
  );

  async function storeResult(result) {
    if (await confirmFindingsChange()) runWrite(confirmResult, reportId, result);
  }

  const actions = Object.entries(RESULT_ICONS)
    .filter(([result]) => result !== findings.result)
    .map(([result, icon]) => ({
      icon,
      label: t(`result.confirm.${result}`),
      subtitle: result === "pass" ? warnings : null,
      isDestructive: result === "fail",
      onPress: () => storeResult(result),
    }));

  return (
    <ActionSheet
      title={t("result.confirm.action")}
      subtitle={formatDefectCounts(t, findings.totalCounts)}
      actions={actions}
      {...sheetProps}
    />
  );
}
