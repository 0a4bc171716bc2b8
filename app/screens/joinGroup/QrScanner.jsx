import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import useCameraPermission from "../../hooks/useCameraPermission";
import useIsForeground from "../../hooks/useIsForeground";
import useServices from "../../hooks/useServices";
import styles from "./QrScanner.styles";

const BARCODE_SETTINGS = { barcodeTypes: ["qr"] };

/** A viewfinder that calls `onScan(text)` repeatedly while a QR code is in view. */
export default function QrScanner({ onScan }) {
  const { t } = useTranslation();
  const { camera, system } = useServices();
  const permission = useCameraPermission();
  const isForeground = useIsForeground();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === "denied" || hasFailed) {
    return (
      <Card isPadded style={styles.notice}>
        <IconTile icon="camera-outline" isLarge />
        <AppText isMuted isCentered>
          {t(hasFailed ? "group.join.cameraFailed" : "group.join.cameraDenied")}
        </AppText>
        <Button
          variant="link"
          label={t(hasFailed ? "common.retry" : "common.openSettings")}
          onPress={() => (hasFailed ? setHasFailed(false) : system.openSettings())}
        />
      </Card>
    );
  }

  return (
    <View style={styles.viewfinder}>
      {permission === "granted" && isForeground && (
        <camera.CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setHasFailed(true)}
        />
      )}
      <View style={styles.target} />
      <View style={styles.caption}>
        <AppText variant="secondary" isCentered>
          {t("group.join.scanHint")}
        </AppText>
      </View>
    </View>
  );
}
