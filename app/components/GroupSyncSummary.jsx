import useReportAccess from "../hooks/useReportAccess";
import MemberSyncList from "./MemberSyncList";

/** Shows the leader of an active group whose work has arrived. Anyone else sees nothing. */
export default function GroupSyncSummary({ reportId }) {
  const { isOwner, group } = useReportAccess(reportId);
  return isOwner && group?.state === "active" ? <MemberSyncList group={group} /> : null;
}
