/** @typedef {import("./schema").components["schemas"]} Schemas */

function getGroupPath(groupId) {
  return `/groups/${encodeURIComponent(groupId)}`;
}

/** @returns {Promise<Schemas["Scope"]>} */
export async function startGroup(api, reportId) {
  const { data } = await api.post("/groups", { reportId });
  return data;
}

/** @returns {Promise<Schemas["Scope"]>} */
export async function joinGroup(api, joinCode) {
  const { data } = await api.post("/groups/join", { joinCode });
  return data;
}

/** Leaves the group. The leader leaving closes it. */
export async function leaveGroup(api, groupId) {
  await api.post(`${getGroupPath(groupId)}/leave`);
}

export async function removeMember(api, groupId, userId) {
  await api.delete(`${getGroupPath(groupId)}/members/${encodeURIComponent(userId)}`);
}

/** Makes the members who are online sync now, which refreshes their last sync time. */
export async function requestMemberSync(api, groupId) {
  await api.post(`${getGroupPath(groupId)}/sync-requests`);
}
