import { useState } from "react";
import { useTranslation } from "react-i18next";
import SelectField from "../../components/SelectField";
import useFormatters from "../../hooks/useFormatters";
import useServices from "../../hooks/useServices";
import { formatCalendarDate, parseDate } from "../../i18n/createFormatters";

/** `value` is a calendar date as YYYY-MM-DD. */
export default function DateField({ value, onChange, style }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices().pickers;
  const { formatDate } = useFormatters();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectDate(date) {
    setIsChoosing(false);
    onChange(formatCalendarDate(date));
  }

  return (
    <>
      <SelectField
        label={t("reports.fields.date")}
        value={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsChoosing(true)}
        style={style}
      />
      {isChoosing && (
        <DatePicker
          value={parseDate(value)}
          locale={i18n.language}
          onSelect={selectDate}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
