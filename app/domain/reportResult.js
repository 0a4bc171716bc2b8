import { DEFECT_CLASSES, evaluateSampling, sumCounts } from "./aql";

export const MAX_REMARKS_LENGTH = 5000;
export const MAX_SIGNER_NAME_LENGTH = 80;

/** The report field that stores each signer's signature. */
export const SIGNATURE_FIELDS = { inspector: "inspectorSignature", factory: "factorySignature" };

/** Returns a string that differs whenever the sampling plan or a defect count differs. */
function createFindingsKey(sampling, counts, totalCounts) {
  const classParts = DEFECT_CLASSES.map((defectClass) =>
    [sampling?.aql[defectClass], counts[defectClass], totalCounts[defectClass]].join(":"),
  );
  return [sampling?.lotSize, sampling?.level, ...classParts].join("|");
}

/**
 * Derives the result of `report` from the current defects: `counts` are those that count toward
 * AQL, and `totalCounts` are all. A confirmation applies only while its `findingsKey` is current,
 * so no change, local or synced, leaves a stale Pass. A plain photo report has a null result.
 */
export function evaluateReport({ sampling, confirmation }, { counts, totalCounts }) {
  const aql = sampling ? evaluateSampling(sampling, counts) : null;
  const findingsKey = createFindingsKey(sampling, counts, totalCounts);
  const isForcedFail = aql ? aql.verdict === "fail" : totalCounts.critical > 0;
  const hasResult = aql !== null || sumCounts(totalCounts) > 0;
  const isConfirmed = hasResult && confirmation?.findingsKey === findingsKey;

  let result = null;
  if (isForcedFail) result = "fail";
  else if (isConfirmed) result = confirmation.result;
  else if (hasResult) result = "pending";

  return {
    aql,
    result,
    isForcedFail,
    confirmedAt: isConfirmed ? confirmation.confirmedAt : null,
    findingsKey,
    signatureKey: `${findingsKey}|${result ?? ""}`,
  };
}

/** Returns each signer's signature, or null when it is absent or was given for other findings. */
export function getValidSignatures(report, signatureKey) {
  return Object.fromEntries(
    Object.entries(SIGNATURE_FIELDS).map(([signer, field]) => [
      signer,
      report[field]?.findingsKey === signatureKey ? report[field] : null,
    ]),
  );
}
