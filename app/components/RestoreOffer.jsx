import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import useCloudAction from "../hooks/useCloudAction";
import useIsOnline from "../hooks/useIsOnline";
import useSyncEngine from "../hooks/useSyncEngine";
import { showToast } from "../stores/showToast";
import { useSyncStore } from "../stores/syncStore";
import Button from "./Button";
import Card from "./Card";
import ListRow from "./ListRow";
import styles from "./RestoreOffer.styles";

/** Offers Restore if the server holds something of this account that this phone does not. */
export default function RestoreOffer({ style }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const [remoteScopeIds, setRemoteScopeIds] = useState([]);
  const isRestorable = useSyncStore(({ scopes }) => remoteScopeIds.some((id) => !scopes[id]));
  const hasScopes = useSyncStore(({ backup }) => backup.scopeCount > 0);
  const [restoreBackup, isRestoring] = useCloudAction(async () => {
    await engine.restore();
    showToast(t("backup.restoring.started"));
  });

  // `hasScopes` changes when the cloud copy is deleted, which makes the list out of date.
  useEffect(() => {
    if (!engine || !isOnline) return;
    engine.listRestorableScopes().then(
      (scopes) => setRemoteScopeIds(scopes.map((scope) => scope.id)),
      // Without an answer there is nothing to offer. Restore stays available in Settings.
      () => setRemoteScopeIds([]),
    );
  }, [engine, isOnline, hasScopes]);

  if (!isRestorable) return null;
  return (
    <Card style={[styles.offer, style]}>
      <ListRow
        icon="cloud-download-outline"
        title={t("backup.offer.title")}
        subtitle={t("backup.offer.message")}
        right={
          <Button
            variant="link"
            label={t("backup.restore")}
            isLoading={isRestoring}
            onPress={restoreBackup}
          />
        }
      />
    </Card>
  );
}
