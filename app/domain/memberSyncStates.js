/** A member whose last sync is further behind the leader's than this has probably lost signal. */
const MAX_SYNC_LAG_MS = 20_000;

/**
 * Returns what the leader needs to know before relying on the report: one entry per other member,
 * and per former member whose photos have not arrived. Only server times are compared, so a wrong
 * clock on a phone changes nothing.
 *
 * @param {import("../api/schema").components["schemas"]["Group"]} group
 * @param {Map<string, { absentCount: number }>} photoCounts By author, on the leader's phone.
 */
export function listMemberSyncStates(group, photoCounts) {
  const leader = group.members.find((member) => member.userId === group.leaderId);

  function describeMember(member, isFormer) {
    const absentCount = photoCounts.get(member.userId)?.absentCount ?? 0;
    const isLagging =
      member.lastSyncedAt === null || leader.lastSyncedAt - member.lastSyncedAt > MAX_SYNC_LAG_MS;
    return { ...member, isFormer, absentCount, isUpToDate: !isLagging && absentCount === 0 };
  }

  return [
    ...group.members
      .filter((member) => member !== leader)
      .map((member) => describeMember(member, false)),
    ...group.formerMembers
      .map((member) => describeMember(member, true))
      .filter((member) => member.absentCount > 0),
  ];
}
