import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import styles from "./AttachmentBar.styles";

export default function AttachmentBar({ pickers }) {
  const { t } = useTranslation();
  const actions = [
    { icon: "camera-outline", label: t("notebook.camera"), onPress: pickers.attachCameraPhoto },
    { icon: "images-outline", label: t("notebook.library"), onPress: pickers.attachLibraryPhotos },
    { icon: "document-attach-outline", label: t("notebook.pdf"), onPress: pickers.attachPdf },
  ];
  return (
    <View accessibilityRole="toolbar" style={styles.bar}>
      {actions.map((action) => (
        <Button
          key={action.icon}
          variant="secondary"
          isCompact
          disabled={pickers.isAttaching}
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}
