import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import ProgressBar from "../../components/ProgressBar";
import Section from "../../components/Section";
import { countOwnReports } from "../../database/reports";
import { reports } from "../../database/schema/reportTables";
import { FREE_REPORT_LIMIT } from "../../domain/planLimits";
import useFormatters from "../../hooks/useFormatters";
import useLiveQuery from "../../hooks/useLiveQuery";
import styles from "./PlanSection.styles";

export default function PlanSection({ isPro, proExpiresAt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const reportCount = useLiveQuery(countOwnReports, [], [reports]);
  const usageText = t("account.plan.usage", { used: reportCount, limit: FREE_REPORT_LIMIT });

  return (
    <Section title={t("account.plan.title")}>
      <Card>
        {isPro ? (
          <ListRow
            icon="star-outline"
            title={t("account.plan.pro")}
            subtitle={t("account.plan.proUntil", { date: formatDate(proExpiresAt) })}
            right={<Badge tone="accent" label={t("account.plan.proBadge")} />}
          />
        ) : (
          <ListRow icon="albums-outline" title={t("account.plan.free")} subtitle={usageText}>
            <ProgressBar
              progress={reportCount / FREE_REPORT_LIMIT}
              label={usageText}
              style={styles.usageBar}
            />
          </ListRow>
        )}
      </Card>
      {proExpiresAt !== null && (
        <AppText variant="secondary" isMuted style={styles.note}>
          {isPro
            ? t("account.plan.manage")
            : t("account.plan.proEnded", { date: formatDate(proExpiresAt) })}
        </AppText>
      )}
    </Section>
  );
}
