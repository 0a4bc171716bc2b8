import { syncScopes } from "../database/schema/syncTables";
import { getSyncScope } from "../database/syncScopes";
import useLiveQuery from "./useLiveQuery";

/** Returns what this account may do in a report. Only its owner confirms, signs or deletes it. */
export default function useReportAccess(reportId) {
  const scope = useLiveQuery(getSyncScope, [reportId], [syncScopes]);
  const role = scope?.role ?? "owner";
  return {
    isOwner: role === "owner",
    isReadOnly: role === "formerMember",
    group: scope?.group ?? null,
  };
}
