import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../components/Button";
import Sheet from "../components/Sheet";
import { colors } from "../theme";
import styles from "./IosDatePicker.styles";

/** iOS's calendar is a plain view that also reports month changes, so it needs a Done button. */
export default function IosDatePicker({ value, locale, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <Sheet
      visible
      onClose={onDismiss}
      footer={<Button label={t("common.done")} onPress={() => onSelect(date)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        locale={locale}
        value={date}
        onValueChange={(_event, changedDate) => setDate(changedDate)}
        style={styles.calendar}
      />
    </Sheet>
  );
}
