import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

/**
 * Android's date dialog, in the phone's language. It opens once: the library's component reopens
 * it, losing the user's choice, whenever a handler prop changes.
 */
export default function AndroidDatePicker({ value, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
      onError: (error) => {
        console.warn("Opening the date dialog failed", error);
        onDismiss();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss("date");
    };
  }, []);

  return null;
}
