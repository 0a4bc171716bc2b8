import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import ReportSyncBadge from "../../components/ReportSyncBadge";
import ResultBadge from "../../components/ResultBadge";
import Touchable from "../../components/Touchable";
import { getReportSummary, SUMMARY_TABLES } from "../../database/reportSummaries";
import useFormatters from "../../hooks/useFormatters";
import useLiveQuery from "../../hooks/useLiveQuery";
import { formatMediaCounts } from "../../i18n/formatMediaCounts";
import { joinDetails } from "../../utils/text";
import styles from "./ReportCard.styles";

export default function ReportCard({ report, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const summary = useLiveQuery(getReportSummary, [report.id], SUMMARY_TABLES);
  const reference = joinDetails(
    report.client,
    report.po && t("reports.poValue", { po: report.po }),
  );

  // The sync badge can hold a Retry button, so it is a sibling of the card's own button.
  return (
    <View testID="report-card" style={styles.card}>
      <Touchable onPress={onPress}>
        {summary.coverPhotos.length > 0 && (
          <View aria-hidden style={styles.covers}>
            {summary.coverPhotos.map((photo, index) => (
              <PhotoThumbnail
                key={index}
                photo={photo}
                style={index === 0 ? styles.firstCover : styles.cover}
              />
            ))}
          </View>
        )}
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {report.title}
            </AppText>
            <ResultBadge result={summary.result} />
          </View>
          {reference ? (
            <AppText variant="secondary" numberOfLines={1} isMuted>
              {reference}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.footer}>
        <AppText
          variant="caption"
          onPress={onPress}
          suppressHighlighting
          isMuted
          style={styles.counts}
        >
          {joinDetails(formatDate(report.date), formatMediaCounts(t, summary))}
        </AppText>
        <ReportSyncBadge reportId={report.id} />
      </View>
    </View>
  );
}
