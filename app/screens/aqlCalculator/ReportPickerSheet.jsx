import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Banner from "../../components/Banner";
import ListRow from "../../components/ListRow";
import { LIST_WINDOW_SIZE } from "../../components/listWindowSize";
import Sheet from "../../components/Sheet";
import { listWritableReports } from "../../database/findings";
import { reports } from "../../database/schema/reportTables";
import { syncScopes } from "../../database/schema/syncTables";
import useFormatters from "../../hooks/useFormatters";
import useLiveQuery from "../../hooks/useLiveQuery";
import { joinDetails } from "../../utils/text";

/** Lists the reports that a plan can be saved to. Mount it only while it is open. */
export default function ReportPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const writableReports = useLiveQuery(listWritableReports, [], [reports, syncScopes]);

  return (
    <Sheet
      visible
      title={t("aql.saveToReport")}
      subtitle={writableReports.length > 0 ? t("aql.saveHint") : null}
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        data={writableReports}
        keyExtractor={(report) => report.id}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Banner icon="albums-outline" message={t("aql.noReports")} />}
        renderItem={({ item: report }) => (
          <ListRow
            icon="albums-outline"
            title={report.title}
            subtitle={joinDetails(report.client, formatDate(report.date))}
            subtitleLines={1}
            onPress={() => onSelect(report)}
          />
        )}
      />
    </Sheet>
  );
}
