import { useTranslation } from "react-i18next";
import { DEFECT_CLASSES, INSPECTION_LEVELS, evaluateSampling } from "../../domain/aql";
import { formatSamplingNotes } from "../../i18n/formatAqlTexts";
import Banner from "../Banner";
import Card from "../Card";
import Section from "../Section";
import SegmentedControl from "../SegmentedControl";
import DefectClassRow from "./DefectClassRow";
import LotSizeField from "./LotSizeField";
import PlanSummary from "./PlanSummary";

const LEVEL_OPTIONS = INSPECTION_LEVELS.map((level) => ({ value: level, label: level }));

/**
 * The body of both AQL screens. `form` comes from useSamplingForm. `counts` are the defects found
 * per class, and `removableCounts` the part of them that the steppers may take away.
 */
export default function AqlForm({
  form,
  counts,
  removableCounts = counts,
  isReadOnly = false,
  onIncrement,
  onDecrement,
  onOpenDefects,
}) {
  const { t } = useTranslation();
  const { values, updateValues, sampling } = form;
  const evaluation = sampling && evaluateSampling(sampling, counts);
  const notes = evaluation ? formatSamplingNotes(t, evaluation) : [];

  return (
    <>
      <LotSizeField
        value={values.lotSizeText}
        error={form.lotSizeError}
        readOnly={isReadOnly}
        onChangeText={(lotSizeText) => updateValues({ lotSizeText })}
      />
      <Section title={t("aql.level")}>
        <SegmentedControl
          label={t("aql.level")}
          options={LEVEL_OPTIONS}
          value={values.level}
          disabled={isReadOnly}
          onChange={(level) => updateValues({ level })}
        />
      </Section>
      <PlanSummary evaluation={evaluation} />
      {notes.length > 0 && (
        <Banner tone="accent" icon="information-circle" message={notes.join("\n")} />
      )}
      <Section
        title={t("aql.defectsFound")}
        actionLabel={t("aql.viewDefects")}
        onAction={onOpenDefects}
      >
        <Card>
          {DEFECT_CLASSES.map((defectClass, index) => (
            <DefectClassRow
              key={defectClass}
              defectClass={defectClass}
              aql={values.aql[defectClass]}
              plan={evaluation?.classes[index]}
              hasOwnSampleSize={evaluation?.classes[index].sampleSize !== evaluation?.sampleSize}
              isReadOnly={isReadOnly}
              onChangeAql={(aql) => updateValues({ aql: { ...values.aql, [defectClass]: aql } })}
              value={counts[defectClass]}
              canIncrement={!isReadOnly}
              canDecrement={!isReadOnly && removableCounts[defectClass] > 0}
              onIncrement={() => onIncrement(defectClass)}
              onDecrement={() => onDecrement(defectClass)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
