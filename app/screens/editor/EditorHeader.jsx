import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import styles from "./EditorHeader.styles";

/** `onUndo`, `onRedo` and `onSave` are undefined while there is nothing to do. */
export default function EditorHeader({ isSaving, onCancel, onUndo, onRedo, onSave }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <Button variant="quiet" label={t("common.cancel")} disabled={isSaving} onPress={onCancel} />
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={t("editor.undo")}
        disabled={isSaving || !onUndo}
        onPress={onUndo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t("editor.redo")}
        disabled={isSaving || !onRedo}
        onPress={onRedo}
      />
      <View style={styles.end}>
        <Button
          isCompact
          label={t("common.save")}
          isLoading={isSaving}
          disabled={!onSave}
          onPress={onSave}
        />
      </View>
    </View>
  );
}
