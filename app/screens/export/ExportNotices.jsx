import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner";
import GroupSyncSummary from "../../components/GroupSyncSummary";
import { SUMMARY_TABLES } from "../../database/reportSummaries";
import { getExportWarnings } from "../../export/exportWarnings";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";

/** Warnings that the Result screen explains and resolves. */
const REVIEWABLE_CODES = ["missingShots", "unconfirmedResult"];

/** What the inspector should know before generating. */
export default function ExportNotices({ reportId, options, sizeErrorCode, onChooseQuality }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useReportAccess(reportId);
  const warnings = useLiveQuery(
    getExportWarnings,
    [reportId, { stampGps: options.stampGps }],
    SUMMARY_TABLES,
  );
  const openResult = () => navigation.navigate("Result", { reportId });

  return (
    <>
      {!isOwner && <Banner icon="information-circle" message={t("exporting.draftNotice")} />}
      {warnings.map(({ code, count }) => (
        <Banner
          key={code}
          tone="accent"
          message={t(`exporting.warnings.${code}`, { count })}
          actionLabel={t("exporting.review")}
          onAction={REVIEWABLE_CODES.includes(code) ? openResult : undefined}
        />
      ))}
      {sizeErrorCode && (
        <Banner
          tone="danger"
          message={t(`exporting.errors.${sizeErrorCode}`)}
          actionLabel={t("exporting.change")}
          onAction={onChooseQuality}
        />
      )}
      <GroupSyncSummary reportId={reportId} />
    </>
  );
}
