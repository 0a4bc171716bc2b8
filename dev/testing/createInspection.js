import { syncScopes } from "../../app/database/schema/syncTables";
import { DEFAULT_SAMPLING } from "../../app/domain/aql";
import { insertReports } from "../seed/seedReports";
import { createTestAccount } from "./createTestAccount";

/** Code letter J, sample 80: Critical Ac 0, Major Ac 5, Minor Ac 7. */
export const SAMPLING = { ...DEFAULT_SAMPLING, lotSize: 1200 };

export const SIGNATURE = {
  name: "Linh Tran",
  strokes: [
    [
      [40, 150],
      [300, 40],
    ],
  ],
};

/** Returns a new account with one report, "Lot A", in the format of sampleReports.js. */
export async function createInspection(reportFields = {}) {
  const account = await createTestAccount();
  const [report] = await insertReports(account, [
    { title: "Lot A", items: [{ name: "Carton" }], ...reportFields },
  ]);
  return {
    account,
    database: account.database,
    report,
    reportId: report.id,
    item: report.items[0],
  };
}

/** Enrols a report with this account as "owner", "member" or "formerMember". */
export function setReportRole(database, reportId, role) {
  database.orm.insert(syncScopes).values({ id: reportId, kind: "report", role }).run();
}
