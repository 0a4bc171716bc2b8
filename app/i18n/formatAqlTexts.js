function getClassName(t, { defectClass }) {
  return t(`defects.class.${defectClass}`);
}

/** Returns the reason for the verdict of an `evaluateSampling` result, a line per failed class. */
export function formatVerdictReason(t, evaluation) {
  if (evaluation.verdict === "pass") return t("aql.reason.pass");
  return evaluation.classes
    .filter((plan) => plan.verdict === "fail")
    .map((plan) =>
      t(plan.acceptanceNumber === 0 ? "aql.reason.notAllowed" : "aql.reason.overLimit", {
        ...plan,
        name: getClassName(t, plan),
      }),
    )
    .join("\n");
}

/** Returns a sentence for each way in which a plan departs from its code letter's sample. */
export function formatSamplingNotes(t, { lotSize, sampleSize, isOutsideTable, classes }) {
  if (isOutsideTable) return [t("aql.note.outsideTable")];
  const classNotes = classes
    .filter((plan) => plan.sampleSize !== sampleSize)
    .map((plan) =>
      t(plan.sampleSize === lotSize ? "aql.note.classWholeLot" : "aql.note.classSample", {
        name: getClassName(t, plan),
        lotSize,
        sampleSize: plan.sampleSize,
        letterSampleSize: sampleSize,
      }),
    );
  return sampleSize === lotSize ? [t("aql.note.wholeLot", { lotSize }), ...classNotes] : classNotes;
}
