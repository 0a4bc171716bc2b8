import { isToday } from "date-fns/isToday";
import { useTranslation } from "react-i18next";
import { countPhotosByAuthor } from "../database/authorPhotoCounts";
import { photos } from "../database/schema/reportTables";
import { listMemberSyncStates } from "../domain/memberSyncStates";
import useFormatters from "../hooks/useFormatters";
import useGroupRefresh from "../hooks/useGroupRefresh";
import useLiveQuery from "../hooks/useLiveQuery";
import { colors } from "../theme";
import AppText from "./AppText";
import Banner from "./Banner";
import Card from "./Card";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Section from "./Section";

/** Each member's last sync time and absent photos, for the leader of the active `group`. */
export default function MemberSyncList({ group }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const photoCounts = useLiveQuery(countPhotosByAuthor, [group.reportId], [photos]);
  const refreshStatus = useGroupRefresh(group.id);
  const members = listMemberSyncStates(group, photoCounts);
  if (members.length === 0) return null;

  function formatLastSync({ isFormer, lastSyncedAt }) {
    if (isFormer) return t("group.summary.former");
    if (lastSyncedAt === null) return t("group.summary.neverSynced");
    const time = isToday(lastSyncedAt) ? formatTime(lastSyncedAt) : formatDateTime(lastSyncedAt);
    return t("group.summary.lastSynced", { time });
  }

  function formatWarning({ absentCount, isUpToDate }) {
    if (absentCount > 0) return t("group.summary.absent", { count: absentCount });
    return isUpToDate || refreshStatus === "pending" ? null : t("group.summary.lagging");
  }

  function renderMember(member) {
    const warning = formatWarning(member);
    const isConfirmed = refreshStatus === "current" && member.isUpToDate;
    return (
      <ListRow
        key={member.userId}
        title={member.email}
        titleLines={1}
        subtitle={formatLastSync(member)}
        right={
          <Icon
            name={isConfirmed ? "checkmark-circle" : "time-outline"}
            color={isConfirmed ? colors.success : colors.accent}
          />
        }
      >
        {warning ? (
          <AppText variant="secondary" color={colors.accent}>
            {warning}
          </AppText>
        ) : null}
      </ListRow>
    );
  }

  return (
    <>
      <Section title={t("group.summary.title")}>
        <Card>{members.map(renderMember)}</Card>
      </Section>
      {refreshStatus === "failed" && (
        <Banner icon="cloud-offline-outline" message={t("group.summary.outdated")} />
      )}
    </>
  );
}
