import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import SyncLabel from "../../components/SyncLabel";
import { countPhotosByAuthor } from "../../database/authorPhotoCounts";
import { photos } from "../../database/schema/reportTables";
import useAccountContext from "../../hooks/useAccountContext";
import useLiveQuery from "../../hooks/useLiveQuery";
import { useSyncStore } from "../../stores/syncStore";
import { joinDetails } from "../../utils/text";
import styles from "./MemberList.styles";

const AVATAR_TONES = ["accent", "minor", "success", "major"];

export default function MemberList({ group, isLeader, actions }) {
  const { t } = useTranslation();
  const { accountId } = useAccountContext();
  const isLive = useSyncStore((state) => state.isSocketConnected);
  const photoCounts = useLiveQuery(countPhotosByAuthor, [group.reportId], [photos]);

  function formatDetails({ userId, missingPhotoCount }) {
    return joinDetails(
      userId === accountId && t("group.members.you"),
      t("common.photoCount", { count: photoCounts.get(userId)?.photoCount ?? 0 }),
      missingPhotoCount > 0 && t("group.members.unsent", { count: missingPhotoCount }),
    );
  }

  function renderControl(member) {
    if (member.userId === group.leaderId) {
      return <Badge label={t("group.members.leader")} style={styles.badge} />;
    }
    if (!isLeader) return null;
    return (
      <Button
        variant="dangerLink"
        label={t("common.remove")}
        accessibilityLabel={t("group.remove.label", { email: member.email })}
        isLoading={actions.pendingAction === member.userId}
        disabled={actions.isDisabled}
        onPress={() => actions.remove(member)}
      />
    );
  }

  return (
    <Section
      title={t("group.members.count", { count: group.members.length })}
      right={isLive && <SyncLabel icon="radio-outline" tone="success" label={t("group.live")} />}
    >
      <Card>
        {group.members.map((member, index) => (
          <ListRow
            key={member.userId}
            title={member.email}
            titleLines={1}
            subtitle={formatDetails(member)}
            left={<Avatar name={member.email} tone={AVATAR_TONES[index % AVATAR_TONES.length]} />}
            right={renderControl(member)}
          />
        ))}
      </Card>
    </Section>
  );
}
