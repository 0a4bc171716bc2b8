import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Avatar from "../../components/Avatar";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { selectIsAccountDeleted, selectIsPro, useSessionStore } from "../../stores/sessionStore";
import { showUpgradeSheet } from "../../stores/upgradeStore";
import styles from "./AccountScreen.styles";
import DeleteAccountSheet from "./DeleteAccountSheet";
import PlanSection from "./PlanSection";
import useSignOut from "./useSignOut";

export default function AccountScreen() {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  const isPro = useSessionStore(selectIsPro);
  const isDeleted = useSessionStore(selectIsAccountDeleted);
  const confirmSignOut = useSignOut();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  if (!user) return null;

  const footer = !isPro && !isDeleted && (
    <Button label={t("upgrade.purchase")} onPress={() => showUpgradeSheet("plan")} />
  );

  return (
    <Screen header={<StackHeader title={t("account.title")} />} footer={footer}>
      <View style={styles.identity}>
        <Avatar name={user.email} tone={isDeleted ? "neutral" : "accent"} isLarge />
        <AppText variant="rowTitle" isCentered selectable style={styles.email}>
          {user.email}
        </AppText>
        <AppText variant="secondary" isMuted isCentered>
          {isDeleted ? t("account.deleted.status") : t("account.oneDevice")}
        </AppText>
      </View>
      {isDeleted ? (
        <Banner tone="accent" message={t("account.deleted.notice")} />
      ) : (
        <PlanSection isPro={isPro} proExpiresAt={user.proExpiresAt} />
      )}
      <Card style={styles.actions}>
        <ListRow
          icon="log-out-outline"
          title={t("account.signOut.action")}
          subtitle={
            isDeleted ? t("account.deleted.signOutSubtitle") : t("account.signOut.subtitle")
          }
          isDestructive={isDeleted}
          hasChevron={false}
          onPress={confirmSignOut}
        />
        {!isDeleted && (
          <ListRow
            icon="trash-outline"
            title={t("account.deletion.action")}
            subtitle={t("account.deletion.subtitle")}
            isDestructive
            onPress={() => setIsDeletionOpen(true)}
          />
        )}
      </Card>
      {isDeletionOpen && (
        <DeleteAccountSheet isPro={isPro} onClose={() => setIsDeletionOpen(false)} />
      )}
    </Screen>
  );
}
