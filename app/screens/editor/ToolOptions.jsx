import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import ColorPicker from "./ColorPicker";
import styles from "./ToolOptions.styles";

const RESIZE_FACTOR = 1.2;

/** Two rows of a fixed height, so that the photo keeps its size when the tool changes. */
export default function ToolOptions({ editor }) {
  const { t } = useTranslation();
  const { tool, selectedLabel } = editor;

  return (
    <View style={styles.options}>
      <View style={styles.row}>
        {selectedLabel ? (
          <>
            <IconButton
              icon="create-outline"
              label={t("editor.label.edit")}
              onPress={editor.editSelectedLabel}
            />
            <IconButton
              icon="remove"
              label={t("editor.label.smaller")}
              onPress={() => editor.scaleSelectedLabel(1 / RESIZE_FACTOR)}
            />
            <IconButton
              icon="add"
              label={t("editor.label.larger")}
              onPress={() => editor.scaleSelectedLabel(RESIZE_FACTOR)}
            />
            <IconButton
              icon="trash-outline"
              label={t("editor.label.delete")}
              onPress={editor.deleteSelectedLabel}
            />
          </>
        ) : (
          <AppText variant="secondary" numberOfLines={2} isMuted isCentered style={styles.hint}>
            {t(`editor.hints.${tool}`)}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        {tool === "crop" ? (
          <>
            <Button
              variant="secondary"
              isCompact
              label={t("editor.resetCrop")}
              disabled={!editor.isCropped}
              onPress={editor.resetCrop}
            />
            <Button
              variant="secondary"
              isCompact
              icon="checkmark"
              label={t("editor.applyCrop")}
              onPress={editor.finishCrop}
            />
          </>
        ) : (
          <ColorPicker color={editor.color} onChange={editor.selectColor} />
        )}
      </View>
    </View>
  );
}
