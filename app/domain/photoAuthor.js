/** Returns the e-mail address of the photo's author in `group`, or null if it is not known. */
export function getAuthorEmail(group, authorId) {
  if (!group) return null;
  const people = [...group.members, ...(group.formerMembers ?? [])];
  return people.find((person) => person.userId === authorId)?.email ?? null;
}

/** Returns the part of `email` before the "@", which is all that fits on a tile or a badge. */
export function formatAuthorName(email) {
  return email.split("@")[0];
}
