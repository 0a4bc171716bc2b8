import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import ResultBadge from "../../components/ResultBadge";
import Section from "../../components/Section";
import { getReportStatus } from "../../database/findings";
import { defects, reports } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import { formatDefectCounts } from "../../i18n/formatDefectCounts";
import ReportDetailsCard from "./ReportDetailsCard";
import styles from "./ReportOverview.styles";
import ReportShortcuts from "./ReportShortcuts";

/** Everything above a report's item list. */
export default function ReportOverview({ report, onAddItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useReportAccess(report.id);
  const status = useLiveQuery(getReportStatus, [report.id], [reports, defects]);
  const openScreen = (routeName) => navigation.navigate(routeName, { reportId: report.id });

  return (
    <View style={styles.overview}>
      <AppText variant="heading" accessibilityRole="header" style={styles.title}>
        {report.title}
      </AppText>
      {isReadOnly && <Banner tone="accent" icon="lock-closed" message={t("common.readOnly")} />}
      <ReportDetailsCard
        report={report}
        onEdit={isReadOnly ? undefined : () => openScreen("ReportForm")}
      />
      <ReportShortcuts reportId={report.id} aqlVerdict={status.aql?.verdict} onOpen={openScreen} />
      <Card>
        <ListRow
          icon={status.result ? undefined : "flag-outline"}
          left={<ResultBadge result={status.result} />}
          title={t("reports.resultAndDefects")}
          subtitle={
            status.result ? formatDefectCounts(t, status.totalCounts) : t("reports.noDefects")
          }
          onPress={() => openScreen("Result")}
        />
      </Card>
      <Section
        title={t("reports.items")}
        actionIcon="add"
        actionLabel={t("reports.item.add")}
        onAction={isReadOnly ? undefined : onAddItem}
      />
    </View>
  );
}
