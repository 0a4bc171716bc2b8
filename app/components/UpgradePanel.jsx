import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FREE_REPORT_LIMIT } from "../domain/planLimits";
import useProPurchase from "../hooks/useProPurchase";
import { selectIsPro, useSessionStore } from "../stores/sessionStore";
import { showToast } from "../stores/showToast";
import AppText from "./AppText";
import Banner from "./Banner";
import Button from "./Button";
import IconTile from "./IconTile";
import Logo from "./Logo";
import Sheet from "./Sheet";
import styles from "./UpgradePanel.styles";

const BENEFIT_ICONS = {
  reports: "infinite-outline",
  editor: "brush-outline",
  backup: "cloud-done-outline",
  sharing: "qr-code-outline",
  excelImport: "grid-outline",
};

export default function UpgradePanel({ trigger, onUpgraded, onClose }) {
  const { t } = useTranslation();
  const isPro = useSessionStore(selectIsPro);
  const { offer, notice, isBlocked, pendingAction, purchasePro, restorePro } = useProPurchase();
  const title = t(`upgrade.triggers.${trigger}.title`, { limit: FREE_REPORT_LIMIT });
  const isStoreReady = Boolean(offer) && pendingAction === null;

  useEffect(() => {
    if (!isPro) return;
    onClose();
    showToast(t("upgrade.activated"), { tone: "success" });
    onUpgraded?.();
  }, [isPro, onUpgraded, onClose, t]);

  const footer = (
    <>
      {notice && <Banner icon="information-circle" {...notice} />}
      {offer && !notice && (
        <AppText variant="secondary" isMuted isCentered>
          {t(`upgrade.price.${offer.period}`, { price: offer.priceText })}
        </AppText>
      )}
      {isBlocked ? (
        <Button variant="secondary" label={t("upgrade.dismiss")} onPress={onClose} />
      ) : (
        <>
          <Button
            label={t("upgrade.purchase")}
            isLoading={offer === undefined || pendingAction === "purchase"}
            disabled={!isStoreReady}
            onPress={purchasePro}
          />
          <View style={styles.links}>
            <Button
              variant="quiet"
              label={t("upgrade.restore")}
              isLoading={pendingAction === "restore"}
              disabled={!isStoreReady}
              onPress={restorePro}
            />
            <Button variant="quiet" label={t("upgrade.dismiss")} onPress={onClose} />
          </View>
        </>
      )}
    </>
  );

  return (
    <Sheet visible accessibilityLabel={title} onClose={onClose} footer={footer}>
      <Logo size={42} />
      <View style={styles.heading}>
        <AppText variant="heading" accessibilityRole="header">
          {title}
        </AppText>
        <AppText isMuted>{t(`upgrade.triggers.${trigger}.message`)}</AppText>
      </View>
      <View style={styles.benefits}>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <View key={benefit} style={styles.benefit}>
            <IconTile icon={icon} />
            <AppText variant="rowLabel" style={styles.benefitLabel}>
              {t(`upgrade.benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
