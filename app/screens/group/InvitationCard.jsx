import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import CopyButton from "../../components/CopyButton";
import QrCode from "../../components/QrCode";
import { formatJoinCode, formatJoinQrText } from "../../domain/joinCodes";
import styles from "./InvitationCard.styles";

export default function InvitationCard({ joinCode }) {
  const { t } = useTranslation();
  const formattedCode = formatJoinCode(joinCode);
  return (
    <Card isPadded style={styles.card}>
      <QrCode text={formatJoinQrText(joinCode)} label={t("group.invitation.qrLabel")} />
      <View style={styles.texts}>
        <AppText variant="heading" isCentered isTabular style={styles.code}>
          {formattedCode}
        </AppText>
        <AppText variant="secondary" isMuted isCentered>
          {t("group.invitation.hint")}
        </AppText>
        <CopyButton variant="link" text={formattedCode} label={t("group.invitation.copy")} />
      </View>
    </Card>
  );
}
