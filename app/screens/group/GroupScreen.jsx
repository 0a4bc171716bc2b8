import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { getReport } from "../../database/reports";
import { reports } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import ActiveGroup from "./ActiveGroup";
import GroupIntroduction from "./GroupIntroduction";
import useGroupActions from "./useGroupActions";

export default function GroupScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const { isOwner, isReadOnly, group } = useReportAccess(reportId);
  const actions = useGroupActions(reportId);
  const header = <StackHeader title={t("group.title")} subtitle={report?.title} />;

  if (isReadOnly) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            variant="secondary"
            icon="qr-code-outline"
            label={t("group.former.joinAgain")}
            onPress={() => navigation.navigate("JoinGroup")}
          />
        }
      >
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t("group.former.title")}
          message={t("group.former.message")}
        />
      </Screen>
    );
  }
  if (group?.state === "active") {
    return <ActiveGroup header={header} group={group} isLeader={isOwner} actions={actions} />;
  }
  return <GroupIntroduction header={header} isClosed={group !== null} actions={actions} />;
}
