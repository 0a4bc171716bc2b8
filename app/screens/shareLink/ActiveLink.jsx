import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import CopyButton from "../../components/CopyButton";
import QrCode from "../../components/QrCode";
import RequestErrorBanner from "../../components/RequestErrorBanner";
import Screen from "../../components/Screen";
import useCloudAction from "../../hooks/useCloudAction";
import useFormatters from "../../hooks/useFormatters";
import styles from "./ActiveLink.styles";

export default function ActiveLink({ header, shareLink, actions, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { url, expiresAt } = shareLink;
  const [sendLink] = useCloudAction(() => Share.share({ message: url }));

  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestErrorBanner error={actions.error} onRetry={actions.revokeLink} />
          <Button icon="share-outline" label={t("sharing.send")} onPress={sendLink} />
          <Button
            variant="dangerLink"
            label={t("sharing.revoke.action")}
            isLoading={actions.isPending}
            onPress={actions.revokeLink}
          />
        </>
      }
    >
      <Card isPadded style={styles.card}>
        <QrCode text={url} label={t("sharing.qrLabel")} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" isCentered>
            {t("sharing.expiry", { time: formatDateTime(expiresAt) })}
          </AppText>
          <AppText variant="secondary" isMuted isCentered selectable style={styles.url}>
            {url}
          </AppText>
          <CopyButton variant="link" text={url} label={t("sharing.copy")} />
        </View>
      </Card>
      {children}
    </Screen>
  );
}
