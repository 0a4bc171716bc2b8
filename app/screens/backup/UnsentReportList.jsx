import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import ReportSyncBadge from "../../components/ReportSyncBadge";
import Section from "../../components/Section";

const MAX_LISTED_REPORT_COUNT = 4;

export default function UnsentReportList({ reports }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (reports.length === 0) return null;

  const unlistedCount = reports.length - MAX_LISTED_REPORT_COUNT;
  return (
    <Section title={t("backup.unsentReportsTitle", { count: reports.length })}>
      <Card>
        {reports.slice(0, MAX_LISTED_REPORT_COUNT).map(({ id, title }) => (
          <ListRow
            key={id}
            title={title}
            onPress={() => navigation.navigate("Report", { reportId: id })}
          >
            <ReportSyncBadge reportId={id} canRetry={false} />
          </ListRow>
        ))}
      </Card>
      {unlistedCount > 0 && (
        <AppText variant="secondary" isMuted isCentered>
          {t("backup.moreReports", { count: unlistedCount })}
        </AppText>
      )}
    </Section>
  );
}
