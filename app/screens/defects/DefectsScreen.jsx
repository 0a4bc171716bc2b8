import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import DefectRow from "../../components/defects/DefectRow";
import EmptyState from "../../components/EmptyState";
import { LIST_WINDOW_SIZE } from "../../components/listWindowSize";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { listDefects } from "../../database/defects";
import { getReportStatus } from "../../database/findings";
import { defects, items, photos, reports } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import { formatDefectCounts } from "../../i18n/formatDefectCounts";
import DefectSheet from "./DefectSheet";
import styles from "./DefectsScreen.styles";

export default function DefectsScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { isReadOnly } = useReportAccess(reportId);
  const rows = useLiveQuery(listDefects, [reportId], [defects, items, photos]);
  const { totalCounts } = useLiveQuery(getReportStatus, [reportId], [reports, defects]);
  const [openDefect, setOpenDefect] = useState(null);

  const addButton = (
    <Button icon="add" label={t("defects.add")} onPress={() => setOpenDefect({})} />
  );
  const emptyState = (
    <EmptyState
      icon="flag-outline"
      title={t("defects.emptyTitle")}
      message={isReadOnly ? null : t("defects.emptyMessage")}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t("defects.title")}
          subtitle={rows.length > 0 ? formatDefectCounts(t, totalCounts) : null}
        />
      }
      footer={isReadOnly ? null : addButton}
      isScrollable={false}
    >
      <FlatList
        data={rows}
        keyExtractor={(defect) => defect.id}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          isReadOnly ? <Banner icon="lock-closed" message={t("common.readOnly")} /> : null
        }
        ListEmptyComponent={emptyState}
        renderItem={({ item: defect }) => (
          <Card>
            <DefectRow defect={defect} onPress={isReadOnly ? null : () => setOpenDefect(defect)} />
          </Card>
        )}
      />
      {openDefect && (
        <DefectSheet
          reportId={reportId}
          defect={openDefect}
          onNavigate={navigation.navigate}
          onClose={() => setOpenDefect(null)}
        />
      )}
    </Screen>
  );
}
