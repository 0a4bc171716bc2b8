import { listMemberSyncStates } from "./memberSyncStates";

const NOW = 1_800_000_000_000;

function listStates({ members = [], formerMembers = [], absentCounts = {} }) {
  const group = {
    leaderId: "leader",
    members: [{ userId: "leader", lastSyncedAt: NOW }, ...members],
    formerMembers,
  };
  const entries = Object.entries(absentCounts).map(([id, absentCount]) => [id, { absentCount }]);
  return listMemberSyncStates(group, new Map(entries));
}

test.each([
  [NOW - 5_000, 0, true],
  [NOW - 5_000, 2, false],
  [NOW - 120_000, 0, false],
  [null, 0, false],
])("last sync %s with %i absent photos is up to date: %s", (lastSyncedAt, count, expected) => {
  const states = listStates({
    members: [{ userId: "b", lastSyncedAt }],
    absentCounts: { b: count },
  });
  expect(states.map((state) => state.isUpToDate)).toEqual([expected]);
});

test("a former member is listed only while their photos are absent", () => {
  const formerMembers = ["b", "c"].map((userId) => ({ userId, lastSyncedAt: NOW }));
  const states = listStates({ formerMembers, absentCounts: { c: 1 } });
  expect(states).toMatchObject([{ userId: "c", isFormer: true }]);
});
