import {
  SAMPLING,
  SIGNATURE,
  createInspection,
  setReportRole,
} from "../../dev/testing/createInspection";
import { ZERO_COUNTS } from "../domain/aql";
import { applyRemoteRows } from "./applyRemoteRows";
import { addTallies, insertDefect } from "./defects";
import {
  confirmResult,
  getReportFindings,
  listWritableReports,
  saveCalculation,
  saveRemarks,
  saveSignature,
} from "./findings";
import { deleteItem } from "./items";
import { insertSeries } from "./measurements";

let database, reportId, item;

beforeEach(async () => {
  ({ database, reportId, item } = await createInspection({ sampling: SAMPLING }));
});

const getFindings = () => getReportFindings(database, reportId);

describe("a confirmed and signed Pass", () => {
  beforeEach(() => {
    confirmResult(database, reportId, "pass");
    saveSignature(database, reportId, "inspector", SIGNATURE);
  });

  it("has the signature of its signer only", () => {
    expect(getFindings()).toMatchObject({
      result: "pass",
      signatures: { inspector: { ...SIGNATURE, signedAt: expect.any(Number) }, factory: null },
    });
  });

  it("loses both when a member's defect arrives by sync", () => {
    const fields = {
      createdAt: 1,
      reportId,
      description: "Dent",
      defectClass: "minor",
      quantity: 1,
      countsTowardAql: true,
      isTally: false,
    };
    applyRemoteRows(database, [{ entity: "defect", id: "remote-defect", fields }]);
    expect(getFindings()).toMatchObject({ result: "pending", signatures: { inspector: null } });
  });

  it("turns to Fail at the rejection number", () => {
    addTallies(database, reportId, "major", 6);
    expect(getFindings()).toMatchObject({ result: "fail", isForcedFail: true });
  });

  it.each(["fail", "pending"])("loses the signature when the result becomes %s", (result) => {
    confirmResult(database, reportId, result);
    expect(getFindings()).toMatchObject({ result, signatures: { inspector: null } });
  });

  it("keeps both when the remarks change", () => {
    saveRemarks(database, reportId, " Repack carton 12. ");
    expect(getFindings()).toMatchObject({
      result: "pass",
      remarks: "Repack carton 12.",
      signatures: { inspector: SIGNATURE },
    });
  });
});

describe("saveCalculation", () => {
  const calculation = { sampling: SAMPLING, counts: { ...ZERO_COUNTS, major: 3, minor: 1 } };

  it("counts nothing twice when it is saved twice", () => {
    saveCalculation(database, reportId, calculation);
    saveCalculation(database, reportId, calculation);
    expect(getFindings().counts).toEqual(calculation.counts);
  });

  it("keeps recorded defects that exceed the calculator's", () => {
    insertDefect(database, { reportId, defectClass: "minor", quantity: 4 });
    saveCalculation(database, reportId, calculation);
    expect(getFindings().counts).toEqual({ critical: 0, major: 3, minor: 4 });
  });
});

describe("out-of-tolerance values", () => {
  beforeEach(() => {
    const limits = { specifiedValue: 12.5, lowerTolerance: 0.5, upperTolerance: 0.5 };
    insertSeries(database, item, { label: "Weight", unit: "kg", ...limits }, [13, 13.3, null]);
  });

  it("are listed with their item and deviation", () => {
    expect(getFindings().outOfTolerance).toMatchObject([
      { itemName: "Carton", series: { label: "Weight" }, sample: { value: 13.3, deviation: 0.8 } },
    ]);
  });

  it("leave with their item", () => {
    deleteItem(database, item.id);
    expect(getFindings().outOfTolerance).toEqual([]);
  });
});

it("offers no read-only report to save a plan to", () => {
  expect(listWritableReports(database)).toHaveLength(1);
  setReportRole(database, reportId, "formerMember");
  expect(listWritableReports(database)).toEqual([]);
});
