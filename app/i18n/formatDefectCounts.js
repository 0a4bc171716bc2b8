import { DEFECT_CLASSES } from "../domain/aql";
import { joinDetails } from "../utils/text";

/** Returns "0 Critical · 2 Major · 5 Minor" in the language of `t`. */
export function formatDefectCounts(t, counts) {
  return joinDetails(
    ...DEFECT_CLASSES.map((defectClass) =>
      t(`defects.classCount.${defectClass}`, { total: counts[defectClass] }),
    ),
  );
}
