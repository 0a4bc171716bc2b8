import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import SearchField from "../../components/SearchField";
import Sheet from "../../components/Sheet";
import { getReport } from "../../database/reports";
import useAccountContext from "../../hooks/useAccountContext";
import useFormatters from "../../hooks/useFormatters";
import { createSearchText, joinDetails } from "../../utils/text";

/** Older reports are reached by searching. */
const MAX_ROW_COUNT = 20;

export default function EarlierReportSheet({ reports, onSelect, onClose }) {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const { formatDate } = useFormatters();
  const [query, setQuery] = useState("");
  const searchText = createSearchText(query);
  const matches = reports
    .filter((report) => report.searchText.includes(searchText))
    .slice(0, MAX_ROW_COUNT);

  function selectReport(reportId) {
    onSelect(getReport(database, reportId));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t("reports.source.earlier")}
      subtitle={t("reports.source.earlierHint")}
      onClose={onClose}
    >
      <SearchField placeholder={t("reports.source.search")} value={query} onChangeText={setQuery} />
      {matches.length > 0 ? (
        <Card>
          {matches.map((report) => (
            <ListRow
              key={report.id}
              title={report.title}
              subtitle={joinDetails(formatDate(report.date), report.client, report.po)}
              subtitleLines={1}
              onPress={() => selectReport(report.id)}
            />
          ))}
        </Card>
      ) : (
        <AppText isMuted isCentered>
          {t("reports.source.noMatch")}
        </AppText>
      )}
    </Sheet>
  );
}
