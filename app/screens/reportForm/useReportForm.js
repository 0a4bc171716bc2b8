import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getAccountSettings, updateAccountSettings } from "../../database/accountSettings";
import { createReinspection, createReport, getReport, updateReport } from "../../database/reports";
import { getTemplateItems } from "../../domain/reportTemplates";
import useAccountContext from "../../hooks/useAccountContext";
import useAccountPreference from "../../hooks/useAccountPreference";
import useQuantityParser from "../../hooks/useQuantityParser";
import useWrite from "../../hooks/useWrite";
import { formatCalendarDate } from "../../i18n/createFormatters";
import { createFormValues, getReinspectionHeader, parseFormValues } from "./reportFormValues";

function createReportFromSource(database, fields, source) {
  if (source.report) {
    const { id, industry } = source.report;
    return createReinspection(database, { ...fields, industry }, id);
  }
  if (source.industry) {
    const { industry } = source;
    return createReport(
      database,
      { ...fields, industry },
      getTemplateItems(industry, fields.language),
    );
  }
  return createReport(database, fields);
}

/**
 * The state of the form for `reportId`, or for a new report without it. A new report's `source`
 * is `{}` (blank), `{ industry }` (a template) or `{ report }` (a re-inspection).
 */
export default function useReportForm({ reportId, sourceReportId }) {
  const { t, i18n } = useTranslation();
  const { database } = useAccountContext();
  const runWrite = useWrite();
  const parseQuantity = useQuantityParser();
  const [lastLanguage, setLastLanguage] = useAccountPreference("reportLanguage", i18n.language);
  const [source, setSource] = useState(() =>
    sourceReportId ? { report: getReport(database, sourceReportId) } : {},
  );
  const [baseReport] = useState(() =>
    reportId
      ? getReport(database, reportId)
      : {
          date: formatCalendarDate(new Date()),
          language: lastLanguage,
          inspector: getAccountSettings(database).inspectorName,
        },
  );
  // Kept apart from the base values, so that a change of source never replaces typed text and
  // saving never overwrites a field that a group member changed meanwhile.
  const [editedValues, setEditedValues] = useState({});
  const [errors, setErrors] = useState({});

  const sourceHeader = source.report ? getReinspectionHeader(source.report) : {};
  const baseValues = createFormValues({ ...baseReport, ...sourceHeader });
  const values = { ...baseValues, ...editedValues };
  const changedFields = Object.keys(editedValues).filter(
    (field) => values[field] !== baseValues[field],
  );

  function setValue(field, value) {
    setEditedValues((current) => ({ ...current, [field]: value }));
    setErrors((current) => ({ ...current, [field]: undefined }));
  }

  function writeReport(_database, fields) {
    if (changedFields.includes("inspector")) {
      updateAccountSettings(database, { inspectorName: fields.inspector });
    }
    if (!reportId) return createReportFromSource(database, fields, source);
    return updateReport(
      database,
      reportId,
      Object.fromEntries(changedFields.map((field) => [field, fields[field]])),
    );
  }

  /** Returns `{ report }` once saved, and `{ invalidFields }` otherwise. */
  function saveForm() {
    const parsed = parseFormValues(values, { t, parseQuantity });
    const invalidFields = Object.keys(parsed.errors);
    setErrors(parsed.errors);
    const report = invalidFields.length === 0 && runWrite(writeReport, parsed.fields);
    if (report && !reportId) setLastLanguage(report.language);
    return report ? { report } : { invalidFields };
  }

  /** Returns the props that bind a TextField to `field`. */
  function getFieldProps(field) {
    return {
      label: t(`reports.fields.${field}`),
      value: values[field],
      error: errors[field],
      onChangeText: (text) => setValue(field, text),
    };
  }

  return {
    values,
    setValue,
    getFieldProps,
    source,
    setSource,
    hasChanges: changedFields.length > 0,
    saveForm,
  };
}
