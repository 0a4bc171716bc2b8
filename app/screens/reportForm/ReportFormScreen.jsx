import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import SegmentedControl from "../../components/SegmentedControl";
import TextField from "../../components/TextField";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import usePlanGate from "../../hooks/usePlanGate";
import { LANGUAGE_OPTIONS } from "../../i18n";
import DateField from "./DateField";
import DetailFields from "./DetailFields";
import styles from "./ReportFormScreen.styles";
import { DETAIL_FIELDS } from "./reportFormValues";
import SourcePicker from "./SourcePicker";
import SuggestingField from "./SuggestingField";
import useReportForm from "./useReportForm";

/** Edits the header of `reportId`, or creates a report, optionally from `sourceReportId`. */
export default function ReportFormScreen({ navigation, route }) {
  const { reportId, sourceReportId } = route.params ?? {};
  const { t } = useTranslation();
  const { requireReportSlot } = usePlanGate();
  const form = useReportForm({ reportId, sourceReportId });
  const allowLeaving = useDiscardGuard(form.hasChanges);
  const scrollRef = useRef(null);
  const [areDetailsShown, setAreDetailsShown] = useState(Boolean(reportId));

  function showInvalidFields(invalidFields) {
    if (invalidFields.some((field) => DETAIL_FIELDS.includes(field))) setAreDetailsShown(true);
    if (invalidFields.every((field) => DETAIL_FIELDS.includes(field)))
      scrollRef.current.scrollToEnd();
    else scrollRef.current.scrollTo({ y: 0 });
  }

  function submitForm() {
    if (!reportId && !requireReportSlot()) return;
    const { report, invalidFields } = form.saveForm();
    if (!report) {
      if (invalidFields.length > 0) showInvalidFields(invalidFields);
      return;
    }
    allowLeaving();
    if (reportId) navigation.goBack();
    else navigation.popTo("Report", { reportId: report.id });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader isClose title={reportId ? t("reports.editDetails") : t("reports.newReport")} />
      }
      footer={
        <Button label={reportId ? t("common.save") : t("reports.create")} onPress={submitForm} />
      }
    >
      {!reportId && <SourcePicker source={form.source} onChange={form.setSource} />}
      <TextField {...form.getFieldProps("title")} placeholder={t("reports.titlePlaceholder")} />
      <SuggestingField field="client" {...form.getFieldProps("client")} />
      <View style={styles.row}>
        <TextField
          {...form.getFieldProps("po")}
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.column}
        />
        <DateField
          value={form.values.date}
          onChange={(date) => form.setValue("date", date)}
          style={styles.dateColumn}
        />
      </View>
      <SuggestingField field="factory" {...form.getFieldProps("factory")} />
      <View style={styles.field}>
        <AppText variant="secondary" isMuted style={styles.label}>
          {t("reports.fields.language")}
        </AppText>
        <SegmentedControl
          label={t("reports.fields.language")}
          options={LANGUAGE_OPTIONS}
          value={form.values.language}
          onChange={(language) => form.setValue("language", language)}
        />
      </View>
      <Button
        variant="link"
        icon={areDetailsShown ? "chevron-up" : "chevron-down"}
        label={t("reports.moreDetails")}
        aria-expanded={areDetailsShown}
        onPress={() => setAreDetailsShown(!areDetailsShown)}
        style={styles.detailsToggle}
      />
      {areDetailsShown && <DetailFields form={form} />}
    </Screen>
  );
}
