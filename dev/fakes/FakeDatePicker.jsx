import { isValid } from "date-fns/isValid";
import { useState } from "react";
import { Button, Modal, StyleSheet, TextInput, View } from "react-native";

import { formatCalendarDate, parseDate } from "../../app/i18n/createFormatters";
import { colors, radii, spacing, typography } from "../../app/theme";

/** Stands in for the system's date picker: the date is typed as YYYY-MM-DD. */
export default function FakeDatePicker({ value, onSelect, onDismiss }) {
  const [text, setText] = useState(formatCalendarDate(value));
  const date = parseDate(text);

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <TextInput
            accessibilityLabel="YYYY-MM-DD"
            style={styles.input}
            value={text}
            onChangeText={setText}
          />
          <Button title="OK" disabled={!isValid(date)} onPress={() => onSelect(date)} />
          <Button title="Cancel" color={colors.handle} onPress={onDismiss} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "center", padding: spacing.xxl, backgroundColor: colors.scrim },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  input: { ...typography.heading, color: colors.text, textAlign: "center" },
});
