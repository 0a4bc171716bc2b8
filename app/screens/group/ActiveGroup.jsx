import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Screen from "../../components/Screen";
import useIsOnline from "../../hooks/useIsOnline";
import CloseGroupSheet from "./CloseGroupSheet";
import InvitationCard from "./InvitationCard";
import MemberList from "./MemberList";

export default function ActiveGroup({ header, group, isLeader, actions }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isClosing, setIsClosing] = useState(false);

  function closeGroup() {
    setIsClosing(false);
    actions.close();
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="danger"
          label={t(isLeader ? "group.close.action" : "group.leave.action")}
          isLoading={actions.pendingAction === "leave"}
          disabled={actions.isDisabled}
          onPress={isLeader ? () => setIsClosing(true) : actions.leave}
        />
      }
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("group.offline")} />}
      {isLeader && <InvitationCard joinCode={group.joinCode} />}
      <MemberList group={group} isLeader={isLeader} actions={actions} />
      {!isLeader && <Banner icon="information-circle-outline" message={t("group.memberHint")} />}
      <CloseGroupSheet
        visible={isClosing}
        reportId={group.reportId}
        onConfirm={closeGroup}
        onClose={() => setIsClosing(false)}
      />
    </Screen>
  );
}
