import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import ProgressBar from "../../components/ProgressBar";
import RequestErrorBanner from "../../components/RequestErrorBanner";
import Screen from "../../components/Screen";
import useIsOnline from "../../hooks/useIsOnline";

/** Offers to upload the export. `shareLink` is its expired link, if it had one. */
export default function LinkCreation({ header, shareLink, actions, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPending, error, progress, createLink, cancelUpload } = actions;
  const progressLabel = t("sharing.uploading", { percent: Math.floor(progress * 100) });
  const textKey = shareLink ? "sharing.expired" : "sharing.create";

  const uploadFooter = (
    <>
      <Card isPadded>
        <AppText variant="control" isTabular>
          {progressLabel}
        </AppText>
        <ProgressBar progress={progress} label={progressLabel} />
        <AppText variant="secondary" isMuted>
          {t("sharing.uploadHint")}
        </AppText>
      </Card>
      <Button variant="secondary" label={t("common.cancel")} onPress={cancelUpload} />
    </>
  );
  const idleFooter = (
    <>
      {isOnline ? (
        <RequestErrorBanner error={error} onRetry={createLink} />
      ) : (
        <Banner icon="cloud-offline-outline" message={t("sharing.offline")} />
      )}
      <Button
        icon="cloud-upload"
        label={t(`${textKey}.action`)}
        disabled={!isOnline}
        onPress={createLink}
      />
    </>
  );

  return (
    <Screen header={header} footer={isPending ? uploadFooter : idleFooter}>
      {children}
      <EmptyState
        icon={shareLink ? "time-outline" : "qr-code-outline"}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
    </Screen>
  );
}
