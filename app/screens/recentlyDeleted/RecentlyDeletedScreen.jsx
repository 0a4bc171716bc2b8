import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { listRecentlyDeleted, RECENTLY_DELETED_TABLES } from "../../database/recentlyDeleted";
import { RETENTION_DAYS } from "../../domain/retention";
import useLiveQuery from "../../hooks/useLiveQuery";
import DeletedEntryRow from "./DeletedEntryRow";
import styles from "./RecentlyDeletedScreen.styles";
import useEntryRestore from "./useEntryRestore";
import usePurge from "./usePurge";

const isMemberEntry = (entry) => entry.role === "member";

export default function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const entries = useLiveQuery(listRecentlyDeleted, [], RECENTLY_DELETED_TABLES);
  const restoreEntry = useEntryRestore();
  const { purgeEntries, isPurging } = usePurge(entries);
  const [now] = useState(Date.now);
  const header = <StackHeader title={t("trash.title")} />;
  const retentionText = t("trash.retention", { days: RETENTION_DAYS });

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="trash-outline" title={t("trash.emptyTitle")} message={retentionText} />
      </Screen>
    );
  }

  const footer = !entries.every(isMemberEntry) && (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t("trash.empty")}
      isLoading={isPurging}
      onPress={purgeEntries}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.entity}
        renderItem={({ item }) => (
          <DeletedEntryRow entry={item} now={now} onRestore={restoreEntry} />
        )}
        ListHeaderComponent={
          <View style={styles.notices}>
            <AppText variant="secondary" isMuted style={styles.retention}>
              {retentionText}
            </AppText>
            {entries.some(isMemberEntry) && (
              <Banner icon="people" message={t("trash.leaderOnly")} />
            )}
          </View>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}
