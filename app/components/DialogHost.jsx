import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import useBackHandler from "../hooks/useBackHandler";
import { cancelDialog, useDialogStore } from "../stores/dialogStore";
import AppText from "./AppText";
import Button from "./Button";
import styles from "./DialogHost.styles";
import Overlay from "./Overlay";

/** Shows the dialog that `showConfirmDialog` requested. */
export default function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);

  useBackHandler(dialog !== null, cancelDialog);
  // A session can end under an open dialog, whose action must not outlive its account.
  useEffect(() => cancelDialog, []);

  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive } = dialog;
  return (
    <Overlay>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.group}>
            <AppText variant="heading" accessibilityRole="header">
              {title}
            </AppText>
            {message ? <AppText isMuted>{message}</AppText> : null}
          </ScrollView>
          <View style={styles.group}>
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => dialog.close(true)}
            />
            {cancelLabel ? (
              <Button variant="secondary" label={cancelLabel} onPress={() => dialog.close(false)} />
            ) : null}
          </View>
        </View>
      </View>
    </Overlay>
  );
}
