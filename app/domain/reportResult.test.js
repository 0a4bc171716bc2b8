import { DEFAULT_SAMPLING, ZERO_COUNTS } from "./aql";
import { evaluateReport } from "./reportResult";

const sampling = { ...DEFAULT_SAMPLING, lotSize: 1200 };

function createCounts(aqlCounts = {}, totalCounts = aqlCounts) {
  return {
    counts: { ...ZERO_COUNTS, ...aqlCounts },
    totalCounts: { ...ZERO_COUNTS, ...totalCounts },
  };
}

function confirmReport(report, defectCounts, result) {
  const { findingsKey } = evaluateReport(report, defectCounts);
  return { ...report, confirmation: { result, confirmedAt: 1, findingsKey } };
}

describe("evaluateReport", () => {
  it("gives a plain photo report no result", () => {
    expect(evaluateReport({}, createCounts()).result).toBeNull();
  });

  it("is pending, not pass, while a passing plan is unconfirmed", () => {
    expect(evaluateReport({ sampling }, createCounts()).result).toBe("pending");
  });

  it("is pending with a defect and no plan", () => {
    expect(evaluateReport({}, createCounts({ major: 9 })).result).toBe("pending");
  });

  it.each(["pass", "fail"])("takes a confirmed %s", (result) => {
    const report = confirmReport({ sampling }, createCounts({ major: 2 }), result);
    expect(evaluateReport(report, createCounts({ major: 2 })).result).toBe(result);
  });

  it("forces fail over an earlier pass when the plan fails", () => {
    const report = confirmReport({ sampling }, createCounts({ major: 5 }), "pass");
    expect(evaluateReport(report, createCounts({ major: 6 })).result).toBe("fail");
  });

  it("forces fail over a pass that was stored for failing counts", () => {
    const report = confirmReport({ sampling }, createCounts({ major: 6 }), "pass");
    expect(evaluateReport(report, createCounts({ major: 6 })).result).toBe("fail");
  });

  it("forces fail for any Critical defect when there is no plan", () => {
    expect(evaluateReport({}, createCounts({}, { critical: 1 })).result).toBe("fail");
  });

  it("leaves a Critical defect to the plan when the plan accepts it", () => {
    const report = { sampling: { ...sampling, aql: { ...sampling.aql, critical: 0.65 } } };
    expect(evaluateReport(report, createCounts({ critical: 1 })).result).toBe("pending");
  });

  it("returns to pending when a count changes after a pass", () => {
    const report = confirmReport({ sampling }, createCounts({ major: 2 }), "pass");
    expect(evaluateReport(report, createCounts({ major: 3 })).result).toBe("pending");
  });

  it("returns to pending when a defect outside AQL is added after a pass", () => {
    const report = confirmReport({ sampling }, createCounts(), "pass");
    expect(evaluateReport(report, createCounts({}, { minor: 1 })).result).toBe("pending");
  });

  it("returns to pending when the plan changes after a pass", () => {
    const report = confirmReport({ sampling }, createCounts(), "pass");
    const changedReport = { ...report, sampling: { ...sampling, level: "I" } };
    expect(evaluateReport(changedReport, createCounts()).result).toBe("pending");
  });
});
