import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import ChipScroller from "../../../components/ChipScroller";
import Sheet from "../../../components/Sheet";
import SwitchRow from "../../../components/SwitchRow";
import TextField from "../../../components/TextField";
import { confirmDiscard } from "../../../stores/dialogStore";
import NumberKeys from "./NumberKeys";
import styles from "./SpecificationSheet.styles";
import useSpecificationForm from "./useSpecificationForm";

const SUGGESTED_UNITS = {
  length: "cm",
  width: "cm",
  height: "cm",
  thickness: "mm",
  netWeight: "kg",
  grossWeight: "kg",
  moisture: "%",
};

const EMPTY_SERIES = {
  label: "",
  unit: "",
  specifiedValue: null,
  lowerTolerance: null,
  upperTolerance: null,
};

/**
 * Edits the label, unit and limits of `series`, or of a new one. Suggested labels are in
 * `reportLanguage`, since they are printed. Mount it only while it is open.
 */
export default function SpecificationSheet({ series, reportLanguage, onSave, onDelete, onClose }) {
  const { t, i18n } = useTranslation();
  const form = useSpecificationForm(series ?? EMPTY_SERIES);
  const { values, errors, updateValues } = form;
  const [numberField, setNumberField] = useState(null);

  function getFieldProps(field, labelKey = field) {
    return {
      label: t(`item.measurements.${labelKey}`),
      value: values[field],
      error: errors[field],
      returnKeyType: "done",
      onChangeText: (text) => updateValues({ [field]: text }),
      onFocus: () => setNumberField(null),
    };
  }

  function getNumberFieldProps(field, labelKey) {
    return {
      ...getFieldProps(field, labelKey),
      keyboardType: "decimal-pad",
      onFocus: () => setNumberField(field),
      style: styles.field,
    };
  }

  function renderSuggestion([name, unit]) {
    const key = `item.measurements.suggestions.${name}`;
    const label = t(key, { lng: reportLanguage });
    return (
      <Chip
        key={name}
        label={label}
        caption={reportLanguage === i18n.language ? null : t(key)}
        isSelected={label === values.label}
        onPress={() => updateValues({ label, unit })}
      />
    );
  }

  function changeSymmetry(hasSeparateTolerances) {
    setNumberField(null);
    form.setIsSymmetric(!hasSeparateTolerances);
  }

  function saveSpecification() {
    const specification = form.getValidSpecification();
    if (specification) onSave(specification);
  }

  async function requestClose() {
    if (!form.isEdited || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet
      visible
      title={t(series ? "item.measurements.edit" : "item.measurements.add")}
      footer={<Button label={t("common.save")} onPress={saveSpecification} />}
      onClose={requestClose}
    >
      {!series && (
        <ChipScroller>{Object.entries(SUGGESTED_UNITS).map(renderSuggestion)}</ChipScroller>
      )}
      <View style={styles.fields}>
        <TextField {...getFieldProps("label")} style={styles.wideField} />
        <TextField
          {...getFieldProps("unit")}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.field}
        />
      </View>
      <View style={styles.fields}>
        <TextField {...getNumberFieldProps("specifiedValue")} />
        {values.isSymmetric && (
          <TextField {...getNumberFieldProps("upperTolerance", "tolerance")} />
        )}
      </View>
      {!values.isSymmetric && (
        <View style={styles.fields}>
          {["lowerTolerance", "upperTolerance"].map((field) => (
            <TextField
              key={field}
              {...getNumberFieldProps(field)}
              placeholder={t("item.measurements.noLimit")}
            />
          ))}
        </View>
      )}
      {numberField && (
        <NumberKeys
          text={values[numberField]}
          onChangeText={(text) => updateValues({ [numberField]: text })}
        />
      )}
      <Card>
        <SwitchRow
          title={t("item.measurements.separateTolerances")}
          value={!values.isSymmetric}
          onValueChange={changeSymmetry}
        />
      </Card>
      {series ? (
        <Button variant="dangerLink" label={t("item.measurements.delete")} onPress={onDelete} />
      ) : null}
    </Sheet>
  );
}
