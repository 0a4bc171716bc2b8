import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { getReport } from "../../database/reports";
import { reports } from "../../database/schema/reportTables";
import { DEFECT_CLASSES } from "../../domain/aql";
import { getSuggestionSet } from "../../domain/suggestionSets";
import useLiveQuery from "../../hooks/useLiveQuery";
import { createSearchText } from "../../utils/text";
import Card from "../Card";
import Chip from "../Chip";
import ChipScroller from "../ChipScroller";
import IconButton from "../IconButton";
import SegmentedControl from "../SegmentedControl";
import SwitchRow from "../SwitchRow";
import TextField from "../TextField";

/**
 * Returns the report's built-in defect descriptions in which `text` occurs, in either language.
 * Once `text` is one of them, it returns all, so that another can be picked.
 */
function listMatchingSuggestions(report, text) {
  const entries = getSuggestionSet(report.industry).groups.defects;
  if (entries.some((entry) => entry[report.language] === text)) return entries;
  const searchText = createSearchText(text);
  return entries.filter((entry) => createSearchText(entry.en, entry.vi).includes(searchText));
}

/** The inputs of a defect. `form` comes from useDefectForm; `children` go before the quantity. */
export default function DefectFields({ reportId, form, children }) {
  const { t, i18n } = useTranslation();
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const { values, quantity, errors, updateValues } = form;
  const suggestions = listMatchingSuggestions(report, values.description);
  const quantityLabel = t("defects.form.quantity");

  function changeQuantity(step) {
    selectionAsync();
    updateValues({ quantityText: String((quantity ?? 0) + step) });
  }

  return (
    <>
      <SegmentedControl
        label={t("defects.form.defectClass")}
        options={DEFECT_CLASSES.map((value) => ({ value, label: t(`defects.class.${value}`) }))}
        value={values.defectClass}
        onChange={(defectClass) => updateValues({ defectClass })}
      />
      <TextField
        label={t("defects.form.description")}
        placeholder={t("defects.form.descriptionPlaceholder")}
        value={values.description}
        error={errors.description}
        returnKeyType="done"
        onChangeText={(description) => updateValues({ description })}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((entry) => (
            <Chip
              key={entry.en}
              label={entry[report.language]}
              caption={report.language === i18n.language ? null : entry[i18n.language]}
              isSelected={entry[report.language] === values.description}
              onPress={() => updateValues({ description: entry[report.language] })}
            />
          ))}
        </ChipScroller>
      )}
      {children}
      <TextField
        label={quantityLabel}
        value={values.quantityText}
        error={errors.quantity}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(quantityText) => updateValues({ quantityText })}
        right={
          <>
            <IconButton
              icon="remove"
              label={t("common.decrease", { label: quantityLabel })}
              isPlain
              disabled={!(quantity > 1)}
              onPress={() => changeQuantity(-1)}
            />
            <IconButton
              icon="add"
              label={t("common.increase", { label: quantityLabel })}
              isPlain
              onPress={() => changeQuantity(1)}
            />
          </>
        }
      />
      <Card>
        <SwitchRow
          title={t("defects.form.countsTowardAql")}
          subtitle={t("defects.form.countsTowardAqlHint")}
          value={values.countsTowardAql}
          onValueChange={(countsTowardAql) => updateValues({ countsTowardAql })}
        />
      </Card>
    </>
  );
}
