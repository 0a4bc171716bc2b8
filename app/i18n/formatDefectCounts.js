import { joinDetails } from "../utils/text";

/** Returns "0 Critical · 2 Major · 5 Minor" in the language of `t`, in the key order of `counts`. */
export function formatDefectCounts(t, counts) {
  return joinDetails(
    ...Object.entries(counts).map(([defectClass, total]) =>
      t(`defects.classCount.${defectClass}`, { total }),
    ),
  );
}
