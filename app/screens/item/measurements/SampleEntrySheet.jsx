import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Icon from "../../../components/Icon";
import IconButton from "../../../components/IconButton";
import Sheet from "../../../components/Sheet";
import TextField from "../../../components/TextField";
import { addSample, setSampleValue } from "../../../database/measurements";
import {
  MAX_SAMPLE_COUNT,
  evaluateSample,
  findNextEmptySample,
  formatDeviation,
  formatSpecification,
  formatValueForInput,
} from "../../../domain/measurements";
import useWrite from "../../../hooks/useWrite";
import { confirmDiscard } from "../../../stores/dialogStore";
import { joinDetails } from "../../../utils/text";
import NumberKeys from "./NumberKeys";
import SampleChips from "./SampleChips";
import styles from "./SampleEntrySheet.styles";
import { getToleranceAppearance } from "./toleranceAppearance";
import useMeasurementParser from "./useMeasurementParser";

/**
 * Enters the value of sample `sampleId` of `series`, or of a new sample when that is null. One
 * input serves every sample, so the keyboard stays open. Each way of leaving stores the value.
 */
export default function SampleEntrySheet({
  seriesList,
  series,
  sampleId,
  onSelectSample,
  onDeleteSample,
  onEditSpecification,
  onClose,
}) {
  const { t, i18n } = useTranslation();
  const runWrite = useWrite();
  const parseValue = useMeasurementParser();
  const [typedText, setTypedText] = useState(null);
  const [error, setError] = useState(null);

  const { seriesId, samples } = series;
  const sample = samples.find(({ id }) => id === sampleId);
  const text = typedText ?? formatValueForInput(sample?.value ?? null);
  const { value = null, errorMessage } = parseValue(text);
  const { deviation, isWithinTolerance } = evaluateSample(value, series);
  const appearance = getToleranceAppearance(isWithinTolerance);
  const specification = formatSpecification(series, i18n.language);
  const nextSample = findNextEmptySample(seriesList, { seriesId, sampleId: sample?.id });
  const sampleNumber = (sample ? samples.indexOf(sample) : samples.length) + 1;

  function changeText(newText) {
    setTypedText(newText);
    setError(null);
  }

  /** Stores the typed value, then calls `proceed`. Invalid text stays, with its error. */
  function saveAndProceed(proceed) {
    if (errorMessage) return setError(errorMessage);
    if (typedText !== null && sample && !runWrite(setSampleValue, sample.id, value)) return;
    if (value !== null && !sample && !runWrite(addSample, series, value)) return;
    changeText(null);
    proceed();
  }

  function goToNextSample() {
    saveAndProceed(() => (nextSample ? onSelectSample(nextSample) : onClose()));
  }

  function startNewSample() {
    if (Math.max(samples.length, sampleNumber) >= MAX_SAMPLE_COUNT) {
      setError(t("item.measurements.error.tooManySamples", { limit: MAX_SAMPLE_COUNT }));
    } else {
      saveAndProceed(() => onSelectSample({ seriesId, sampleId: null }));
    }
  }

  function deleteSample() {
    changeText(null);
    onDeleteSample(sample);
  }

  async function requestClose() {
    if (!errorMessage) saveAndProceed(onClose);
    else if (await confirmDiscard(t)) onClose();
  }

  const status = appearance && (
    <View accessible accessibilityLabel={t(appearance.labelKey)} style={styles.status}>
      {!isWithinTolerance && (
        <AppText variant="control" color={appearance.color} isTabular>
          {t("item.measurements.outBy", { deviation: formatDeviation(deviation, i18n.language) })}
        </AppText>
      )}
      <Icon name={appearance.icon} color={appearance.color} />
    </View>
  );

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t("item.measurements.addSample")}
        onPress={startNewSample}
        style={styles.action}
      />
      <Button
        label={t(nextSample ? "common.next" : "common.done")}
        onPress={goToNextSample}
        style={styles.action}
      />
    </View>
  );

  return (
    <Sheet
      visible
      title={series.label}
      subtitle={specification && t("item.measurements.specification", { specification })}
      footer={footer}
      onClose={requestClose}
    >
      <TextField
        label={joinDetails(t("item.measurements.sample", { number: sampleNumber }), series.unit)}
        value={text}
        error={error}
        right={status}
        keyboardType="decimal-pad"
        submitBehavior="submit"
        autoFocus
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={goToNextSample}
      />
      <NumberKeys text={text} onChangeText={changeText}>
        <IconButton
          icon="trash-outline"
          label={t("item.measurements.deleteSample")}
          disabled={!sample || samples.length === 1}
          onPress={deleteSample}
        />
        <IconButton
          icon="create-outline"
          label={t("item.measurements.edit")}
          onPress={() => saveAndProceed(onEditSpecification)}
        />
      </NumberKeys>
      {(samples.length > 1 || !sample) && (
        <SampleChips
          samples={samples}
          selectedSampleId={sample?.id}
          onSelect={(id) => saveAndProceed(() => onSelectSample({ seriesId, sampleId: id }))}
        />
      )}
    </Sheet>
  );
}
