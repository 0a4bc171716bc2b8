import { enrolScope } from "../../app/database/enrolment";
import { insertReports } from "../seed/seedReports";
import { createTestAccount } from "./createTestAccount";

const TEST_JOIN_CODE = "K7M29QXD4TPA";

const REPORT = { title: "Lot A", items: [{ name: "Carton", photos: [] }] };

/**
 * Returns an account with one report. With a `role`, the report has an active group of two: the
 * account, and "colleague@example.com", whose member fields `colleague` overrides.
 */
export async function createTestGroup({ role, colleague } = {}) {
  const account = await createTestAccount();
  const [report] = await insertReports(account, [REPORT]);
  const memberFields = { joinedAt: 1, lastSyncedAt: Date.now(), missingPhotoCount: 0 };
  const isLeader = role === "owner";
  const group = {
    id: report.id,
    reportId: report.id,
    leaderId: isLeader ? account.accountId : "colleague",
    state: "active",
    joinCode: isLeader ? TEST_JOIN_CODE : null,
    members: [
      { ...memberFields, userId: account.accountId, email: "inspector@example.com" },
      { ...memberFields, userId: "colleague", email: "colleague@example.com", ...colleague },
    ],
    formerMembers: [],
  };
  if (role)
    enrolScope(account.database, { id: report.id, kind: "report", role, epoch: "1", group });
  return { account, report };
}
