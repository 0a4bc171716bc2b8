import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import IosDatePicker from "./IosDatePicker";

/** The system's calendar. Android shows it as a dialog of its own, in the phone's language. */
export default function DatePicker({ value, locale, onSelect, onDismiss }) {
  if (Platform.OS === "ios") {
    return (
      <IosDatePicker value={value} locale={locale} onSelect={onSelect} onDismiss={onDismiss} />
    );
  }
  return (
    <DateTimePicker
      mode="date"
      value={value}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}
