import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Banner from "../../components/Banner";
import EmptyState from "../../components/EmptyState";
import FloatingButton from "../../components/FloatingButton";
import IconButton from "../../components/IconButton";
import RestoreOffer from "../../components/RestoreOffer";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import TabHeader from "../../components/TabHeader";
import { listReports } from "../../database/reports";
import { reports } from "../../database/schema/reportTables";
import useIsOnline from "../../hooks/useIsOnline";
import useLiveQuery from "../../hooks/useLiveQuery";
import usePlanGate from "../../hooks/usePlanGate";
import ReportCard from "./ReportCard";
import styles from "./ReportsScreen.styles";

/** A new report goes on top, where it must be seen; the default keeps the old first card in place. */
const KEEP_SCROLL_OFFSET = { disabled: true };

export default function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requireReportSlot } = usePlanGate();
  const reportRows = useLiveQuery(listReports, [], [reports]);
  const hasReports = reportRows.length > 0;

  function openNewReport() {
    if (requireReportSlot(openNewReport)) navigation.navigate("ReportForm");
  }

  const header = (
    <>
      <TabHeader
        title={t("common.tabs.reports")}
        right={
          <IconButton
            icon="qr-code-outline"
            label={t("reports.joinGroup")}
            onPress={() => navigation.navigate("JoinGroup")}
          />
        }
      />
      <View style={styles.notices}>
        {hasReports && (
          <SearchField
            placeholder={t("reports.search")}
            onPress={() => navigation.navigate("Search")}
          />
        )}
        {!isOnline && <Banner icon="cloud-offline-outline" message={t("common.offline")} />}
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {hasReports ? (
        <>
          <FlashList
            data={reportRows}
            keyExtractor={(report) => report.id}
            renderItem={({ item }) => (
              <ReportCard
                report={item}
                onPress={() => navigation.navigate("Report", { reportId: item.id })}
              />
            )}
            maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
            contentContainerStyle={styles.list}
          />
          <FloatingButton label={t("reports.newReport")} onPress={openNewReport} />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <RestoreOffer />
          <EmptyState
            icon="albums-outline"
            title={t("reports.emptyTitle")}
            message={t("reports.emptyMessage")}
            actionIcon="add"
            actionLabel={t("reports.newReport")}
            onAction={openNewReport}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
